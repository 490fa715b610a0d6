{{define "title"}}{{t "nav.venues"}}{{end}}

{{define "actions"}}<a class="button primary" href="/console/venues/-/new">{{template "icon" "add"}}{{t "venues.new"}}</a>{{end}}

{{define "content"}}
{{if or .Rows .IsFiltered}}
<form class="filters" role="search">
  {{template "textField" (.Filter.Field "search").WithLabel "venues.search"}}
  {{template "filterField" (.Filter.Field "status").WithOptions .Statuses}}
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
</form>
{{end}}
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "field.name"}}</th>
        <th>{{t "field.id"}}</th>
        <th>{{t "field.town"}}</th>
        <th class="number">{{t "field.managerSharePct"}}</th>
        <th class="number">{{t "field.taxRatePct"}}</th>
        <th class="number">{{t "field.residualDebtCents"}}</th>
        <th>{{t "venues.lastVisit"}}</th>
        <th>{{t "common.status"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><a href="{{buildPath "venues" .ID "edit"}}">{{.Name}}</a></td>
        <td class="text-secondary">{{.ID}}</td>
        <td>{{.Town}}</td>
        <td class="number">{{formatPercent .ManagerSharePct}}</td>
        <td class="number">{{formatPercent .TaxRatePct}}</td>
        <td class="number">{{template "debt" .ResidualDebtCents}}</td>
        <td class="nowrap">{{with .LastVisitAt}}{{formatDate .}}{{else}}{{t "venues.neverVisited"}}{{end}}</td>
        <td>{{if .Active}}<span class="badge success">{{t "status.active"}}</span>{{else}}<span class="badge secondary">{{t "status.inactive"}}</span>{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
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
