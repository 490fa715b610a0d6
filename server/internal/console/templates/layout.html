<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{template "title" .Page}} · Tallyroute</title>
  <link rel="icon" href="/console/static/logo.svg">
  <link rel="stylesheet" href="/console/static/layout.css">
  <link rel="stylesheet" href="/console/static/components.css">
  <link rel="stylesheet" href="/console/static/tables.css">
  <link rel="stylesheet" href="/console/static/forms.css">
  <script type="module" src="/console/static/console.js"></script>
  {{block "head" .Page}}{{end}}
</head>
{{if .Actor.Role}}
<body class="office">
  <a class="skip-link button" href="#content">{{t "nav.skip"}}</a>
  <aside class="sidebar">
    {{template "brand"}}
    <nav aria-label="{{t "nav.label"}}">
      {{range .Sections}}
      <a href="{{.Path}}" {{if eq .Name $.CurrentSection}}aria-current="page"{{end}}>{{template "icon" .Name}}{{t (print "nav." .Name)}}</a>
      {{end}}
    </nav>
    <footer>
      <strong>{{.Actor.DisplayName}}</strong>
      <form method="post" action="/console/logout"><button class="link">{{t "session.signOut"}}</button></form>
      {{template "languageSwitch" .}}
    </footer>
  </aside>
  <main id="content">
    <header class="page-header">
      <div>
        <h1>{{template "title" .Page}}</h1>
        <p class="subtitle">{{block "subtitle" .Page}}{{end}}</p>
      </div>
      <div class="actions">{{block "actions" .Page}}{{end}}</div>
    </header>
    {{template "notice" .Notice}}
    {{template "content" .Page}}
  </main>
</body>
{{else}}
<body class="public">
  <main>
    {{template "brand"}}
    <h1>{{template "title" .Page}}</h1>
    {{template "notice" .Notice}}
    {{template "content" .Page}}
    {{block "publicFooter" .}}{{template "languageSwitch" .}}{{end}}
  </main>
</body>
{{end}}
</html>

{{define "brand"}}<a class="brand" href="/console"><img src="/console/static/logo.svg" alt="">Tallyroute</a>{{end}}

{{define "notice"}}{{with .}}<p class="banner success screen-only" role="status">{{template "icon" "check"}}{{.}}</p>{{end}}{{end}}

{{define "languageSwitch"}}
<form method="post" action="/console/language">
  <input type="hidden" name="next" value="{{.PageURL}}">
  {{if eq .Language "en"}}<button class="link" name="language" value="it" lang="it">Italiano</button>
  {{else}}<button class="link" name="language" value="en" lang="en">English</button>{{end}}
</form>
{{end}}
