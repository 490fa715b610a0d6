{{define "title"}}{{with .VenueID}}{{t "venues.edit" "ID" .}}{{else}}{{t "venues.new"}}{{end}}{{end}}

{{define "content"}}
{{with .Form}}
<form class="form" method="post">
  {{template "formHeader" .}}
  <section class="card field-grid">
    <h2>{{t "venues.details"}}</h2>
    {{if not $.VenueID}}{{template "textField" (.Field "id").WithHint "venues.hint.id"}}{{end}}
    {{template "textField" .Field "name"}}
    {{template "textField" .Field "town"}}
    {{template "textField" .Field "managerName"}}
    {{template "numberField" .Field "visitIntervalDays"}}
    <div class="full-row">{{template "checkboxField" (.Field "active").WithHint "venues.hint.active"}}</div>
  </section>
  <section class="card field-grid">
    <h2>{{t "venues.terms"}}</h2>
    {{template "numberField" (.Field "managerSharePct").WithHint "venues.hint.share"}}
    {{template "numberField" .Field "taxRatePct"}}
    {{template "selectField" ((.Field "taxBasis").WithOptions $.TaxBases).WithHint "venues.hint.taxBasis"}}
    {{template "selectField" ((.Field "taxRemitter").WithOptions $.TaxRemitters).WithHint "venues.hint.taxRemitter"}}
  </section>
  <div class="actions">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button" href="{{with $.VenueID}}{{buildPath "venues" .}}{{else}}{{buildPath "venues"}}{{end}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
{{end}}
