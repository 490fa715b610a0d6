{{define "title"}}{{t "nav.overview"}}{{end}}

{{define "head"}}
<link rel="stylesheet" href="/console/static/visits.css">
<link rel="stylesheet" href="/console/static/overview.css">
{{end}}

{{define "subtitle"}}{{t "setup.subtitle"}}{{end}}

{{define "content"}}
<section class="card table-card setup">
  <header><h2>{{t "setup.title"}}</h2></header>
  <ol class="item-list">
    {{range .ListSetupSteps}}
    <li>
      {{if .IsDone}}{{template "doneTile"}}{{else}}<span class="tile">{{template "icon" .Name}}</span>{{end}}
      <div><h3>{{t (print "setup." .Name ".title")}}</h3><p>{{t (print "setup." .Name ".text")}}</p></div>
      {{if .IsDone}}
      {{template "doneBadge"}}
      {{else}}
      {{if .IsImportable}}<a class="button" href="{{buildPath "import" .Name}}">{{t "setup.import"}}</a>{{end}}
      <a class="button primary" href="{{.Path}}">{{t (print "setup." .Name ".action")}}</a>
      {{end}}
    </li>
    {{end}}
    <li>
      {{if .Setup.HasPhone}}{{template "doneTile"}}{{else}}<span class="tile">{{template "icon" "phone"}}</span>{{end}}
      <div>
        <h3>{{t "setup.phone.title"}}</h3>
        <p>{{t "setup.phone.text"}}</p>
        <code class="selectable">{{.ServerURL}}</code>
        {{if .IsServerURLLoopback}}<p>{{t "setup.phone.loopback"}}</p>{{end}}
        {{if ne .ServerURL.Scheme "https"}}<p>{{t "setup.phone.https"}}</p>{{end}}
      </div>
      {{if .Setup.HasPhone}}{{template "doneBadge"}}{{end}}
    </li>
  </ol>
</section>
{{end}}

{{define "doneTile"}}<span class="tile success">{{template "icon" "check"}}</span>{{end}}

{{define "doneBadge"}}<span class="badge success">{{t "setup.done"}}</span>{{end}}
