{{define "title"}}{{t "nav.venues"}}{{end}}

{{define "actions"}}
<a class="button" href="/console/import">{{template "icon" "import"}}{{t "venues.import"}}</a>
<a class="button primary" href="/console/venues/-/new">{{template "icon" "add"}}{{t "venues.new"}}</a>
{{end}}

{{define "content"}}
{{if or .Rows .IsFiltered}}
<form class="filters" role="search">
  {{template "textField" (.Filter.Field "search").WithLabel "venues.search"}}
  {{template "filterField" (.Filter.Field "status").WithOptions .Statuses}}
  {{template "searchButton"}}
</form>
{{end}}
{{if .Rows}}
<form class="card table-card" action="/console/venues/-/terms">
  {{template "termsToolbar" .}}
  <table>
    <thead>
      <tr>
        {{template "selectAllCell"}}
        <th>{{t "field.name"}}</th>
        <th class="number">{{t "terms.managerSharePct"}}</th>
        <th class="number">{{t "terms.taxRatePct"}}</th>
        <th class="number">{{t "field.residualDebtCents"}}</th>
        <th>{{t "venues.lastCollection"}}</th>
        <th>{{t "common.status"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td class="select-cell screen-only"><input type="checkbox" name="id" value="{{.ID}}" aria-label="{{.Name}}"></td>
        <td><a href="{{buildPath "venues" .ID}}">{{.Name}}</a> <small>{{with .Town}}{{.}} · {{end}}{{.ID}}</small></td>
        <td class="number">{{formatPercent .ManagerSharePct}}</td>
        <td class="number">{{formatPercent .TaxRatePct}}</td>
        <td class="number">{{template "debt" .ResidualDebtCents}}</td>
        <td class="nowrap">{{with .GetLastCollectionAt}}{{formatDate .}}{{else}}{{t "common.never"}}{{end}}</td>
        <td>{{template "venueStatus" .}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</form>
{{template "pager" .}}
{{else if .IsFiltered}}
{{template "noResults"}}
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "venues"}}</span>
  <h2>{{t "venues.empty.title"}}</h2>
  <p>{{t "venues.empty.message"}}</p>
  <div class="actions">{{template "actions"}}</div>
</section>
{{end}}
{{end}}
