{{define "title"}}{{t "nav.import"}}{{end}}

{{define "head"}}
<link rel="stylesheet" href="/console/static/import.css">
<script type="module" src="/console/static/import.js"></script>
{{end}}

{{define "actions"}}
{{range .Schemas}}<a class="chip" href="{{buildPath "import" .Name}}" {{if eq .Name $.Schema.Name}}aria-current="page"{{end}}>{{t (print "nav." .Name)}}</a>{{end}}
{{end}}

{{define "content"}}
{{$name := .Schema.Name}}
{{with .ErrorMessage}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{.}}</p>{{end}}
<div class="import-steps">
  <form class="card stack" method="post" action="{{buildPath "import" $name}}" enctype="multipart/form-data">
    <h2>{{t (print "import.upload." $name)}}</h2>
    <div class="file-field">
      <span class="tile">{{template "icon" "import"}}</span>
      <label for="file">{{t "import.file"}}</label>
      <input id="file" name="file" type="file" accept=".xlsx,.csv,.tsv,.txt" required aria-describedby="file-help"
        data-max-bytes="{{.MaxFileBytes}}" data-too-large-message="{{.TooLargeMessage}}">
      <p class="text-secondary" id="file-help">{{t "import.limits" "MaxMegabytes" .MaxMegabytes "MaxRows" (formatNumber .MaxRowCount)}}</p>
    </div>
    <div class="actions">
      <button class="button primary">{{t "import.showPreview"}}</button>
      <span class="text-secondary">{{t "import.nothingSavedYet"}}</span>
    </div>
  </form>
  <section class="card stack">
    <h2>{{t "import.templates"}}</h2>
    <ul class="import-rules">
      <li>{{template "icon" "check"}}{{t (print "import.rule." $name)}}</li>
      <li>{{template "icon" "check"}}{{t "import.rule.ids"}}</li>
      <li>{{template "icon" "check"}}{{t "import.rule.headers"}}</li>
      <li>{{template "icon" "check"}}{{t "import.rule.missingColumns"}}</li>
    </ul>
    <div class="actions">
      <a class="button" href="{{buildPath "import" $name "template.xlsx"}}" download>{{template "icon" "download"}}{{t "import.template.xlsx"}}</a>
      <a class="button" href="{{buildPath "import" $name "template.csv"}}" download>{{template "icon" "download"}}{{t "import.template.csv"}}</a>
    </div>
  </section>
</div>
<section class="card table-card">
  <header><h2>{{t "import.columns"}}</h2></header>
  <table>
    <thead>
      <tr><th>{{t "import.header"}}</th><th>{{t "import.fieldName"}}</th><th>{{t "import.content"}}</th></tr>
    </thead>
    <tbody>
      {{range .Schema.Columns}}
      <tr>
        <td class="nowrap"><strong>{{.GetLabel getLocale}}</strong>{{if .IsRequired}} <span class="badge">{{t "import.required"}}</span>{{end}}</td>
        <td class="text-secondary"><code>{{.Field}}</code></td>
        {{$hint := t (print "import.hint." $name "." .Field)}}
        <td>{{with .ListChoiceLabels getLocale}}{{range .}}<span class="badge secondary">{{.}}</span> {{end}}<small>{{$hint}}</small>{{else}}{{$hint}}{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{end}}
