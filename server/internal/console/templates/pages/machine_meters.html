{{define "title"}}{{t "machines.meters.title" "Name" .Machine.Code}}{{end}}

{{define "content"}}
{{with .Form}}
<form class="form" method="post">
  {{template "formHeader" .}}
  {{template "hiddenField" .Field "requestId"}}
  {{template "hiddenField" .Field "recordVersion"}}
  {{if .IsStale}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "machines.meters.stale"}}</p>{{end}}
  <dl class="stats">{{template "lastReadingStats" $.Machine}}</dl>
  <section class="card field-grid">
    <h2>{{t "machines.meters.values"}}</h2>
    <p class="full-row text-secondary">{{t "machines.meters.explanation"}}</p>
    {{template "numberField" .Field "lastIn"}}
    {{template "numberField" .Field "lastOut"}}
    <div class="full-row">{{template "textField" .Field "reason"}}</div>
  </section>
  <div class="actions">
    <button class="button primary">{{t "machines.meters.action"}}</button>
    <a class="button" href="{{buildPath "machines" $.Machine.ID}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
{{end}}
