{{define "title"}}{{with .Machine}}{{t "machines.edit" "Name" .Code}}{{else}}{{t "machines.new"}}{{end}}{{end}}

{{define "subtitle"}}{{with .Venue}}{{.Name}}{{end}}{{end}}

{{define "head"}}{{if not .Machine}}<script type="module" src="/console/static/machine-form.js"></script>{{end}}{{end}}

{{define "content"}}
{{with .Form}}
<form class="form" method="post">
  {{template "formHeader" .}}
  {{template "hiddenField" .Field "venueId"}}
  <section class="card field-grid">
    <h2>{{t "machines.details"}}</h2>
    {{template "textField" (.Field "code").WithHint "machines.hint.code"}}
    {{template "selectField" (.Field "kind").WithOptions $.Kinds}}
    {{template "textField" .Field "serial"}}
    {{template "selectField" (.Field "status").WithOptions $.Statuses}}
    {{if not $.Machine}}{{template "textField" (.Field "id").WithHint "machines.hint.id"}}{{end}}
  </section>
  <section class="card field-grid">
    <h2>{{t "machines.meters"}}</h2>
    {{template "numberField" (.Field "meterMultiplier").WithHint "machines.hint.meterMultiplier"}}
    {{template "numberField" (.Field "meterDigits").WithHint "machines.hint.meterDigits"}}
    {{if not $.Machine}}
    {{template "numberField" (.Field "lastIn").WithHint "machines.hint.opening"}}
    {{template "numberField" .Field "lastOut"}}
    {{end}}
  </section>
  <section class="card field-grid">
    <h2>{{t "machines.ownTerms"}}</h2>
    {{template "numberField" (.Field "managerSharePct").WithHint "machines.hint.ownTerm"}}
    {{template "numberField" (.Field "taxRatePct").WithHint "machines.hint.ownTerm"}}
  </section>
  <div class="actions">
    {{if or $.Machine $.Venue}}
    <button class="button primary">{{t "common.save"}}</button>
    {{else}}
    <button class="button primary" name="chooseVenue" value="true">{{t "machines.saveAndChooseVenue"}}</button>
    <button class="button">{{t "machines.saveInWarehouse"}}</button>
    {{end}}
    <a class="button" href="{{$.CancelPath}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
{{end}}
