{{define "title"}}{{t "labels.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="/console/static/labels.css">{{end}}

{{define "subtitle"}}{{with .Rows}}{{t "labels.count" "Count" (len .)}}{{end}}{{end}}

{{define "actions"}}{{if .Rows}}{{template "printButton"}}{{end}}{{end}}

{{define "content"}}
{{if .Rows}}
<p class="banner screen-only">{{template "icon" "print"}}<span>{{t "labels.paper"}}{{if .NextURL}} {{t "labels.more"}}{{end}}</span></p>
<form class="label-position screen-only">
  {{range $name, $text := .Filter.Values}}{{if and $text (ne $name "firstPosition")}}<input type="hidden" name="{{$name}}" value="{{$text}}">{{end}}{{end}}
  <label for="firstPosition">{{t "labels.firstPosition"}}</label>
  <div class="field"><input id="firstPosition" name="firstPosition" type="number" min="1" max="{{.LabelsPerSheet}}" value="{{.FirstPosition}}" required></div>
  <button class="button">{{t "labels.update"}}</button>
</form>
{{template "pager" .}}
{{range .Sheets}}
<ul class="label-sheet">
  {{range .}}
  {{if .ID}}
  <li>
    <svg viewBox="0 0 {{.QRModuleCount}} {{.QRModuleCount}}" role="img" aria-label="{{t "labels.qrCode" "Code" .Code}}" shape-rendering="crispEdges"><path d="{{.QRPath}}"/></svg>
    <div>
      <strong {{if gt (len .Code) 8}}class="long-code"{{end}}>{{.Code}}</strong>
      <span>{{t (print "kind." .Kind)}}</span>
      <span>{{.Serial}}</span>
      <small>{{$.CompanyName}}</small>
    </div>
  </li>
  {{else}}<li aria-hidden="true"></li>{{end}}
  {{end}}
</ul>
{{end}}
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "machines"}}</span>
  <h2>{{t "labels.empty"}}</h2>
  <a class="button" href="/console/machines">{{t "labels.showMachines"}}</a>
</section>
{{end}}
{{end}}
