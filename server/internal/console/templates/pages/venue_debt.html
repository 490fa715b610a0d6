{{define "title"}}{{t "debt.title" "Name" .Venue.Name}}{{end}}

{{define "content"}}
{{with .Form}}
<form class="form" method="post">
  {{template "formHeader" .}}
  {{template "hiddenField" .Field "requestId"}}
  {{template "hiddenField" .Field "recordVersion"}}
  {{if .IsStale}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "debt.stale"}}</p>{{end}}
  <dl class="stats">{{template "debtStat" $.Venue.ResidualDebtCents}}</dl>
  <section class="card field-grid">
    <div class="full-row">{{template "radioField" ((.Field "direction").WithLabel "debt.direction").WithOptions $.Directions}}</div>
    {{template "numberField" (.Field "amountCents").WithHint "debt.hint.amount"}}
    <div class="full-row">{{template "textField" (.Field "reason").WithHint "debt.hint.reason"}}</div>
  </section>
  <div class="actions">
    <button class="button primary">{{t "debt.action"}}</button>
    <a class="button" href="{{buildPath "venues" $.Venue.ID}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
{{end}}
