{{define "title"}}{{t "nav.company"}}{{end}}

{{define "content"}}
<form class="form" method="post">
  {{template "formHeader" .}}
  <section class="card field-grid">
    <h2>{{t "company.receiptHeader"}}</h2>
    {{template "textField" .Field "name"}}
    {{template "textField" .Field "taxId"}}
    <div class="full-row">{{template "textField" .Field "address"}}</div>
  </section>
  <section class="card field-grid">
    <h2>{{t "company.region"}}</h2>
    {{template "textField" (.Field "currency").WithHint "company.hint.currency"}}
    {{template "textField" (.Field "timeZone").WithHint "company.hint.timeZone"}}
  </section>
  <div class="actions"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
