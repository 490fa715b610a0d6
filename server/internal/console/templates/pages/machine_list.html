{{define "title"}}{{t "nav.machines"}}{{end}}

{{define "actions"}}
{{if .Rows}}<a class="button" href="{{.LabelsURL}}">{{template "icon" "print"}}{{t "labels.title"}}</a>{{end}}
<a class="button" href="/console/import/machines">{{template "icon" "import"}}{{t "machines.import"}}</a>
<a class="button" href="/console/machines/-/new?kind=changeMachine">{{template "icon" "add"}}{{t "machines.newChangeMachine"}}</a>
<a class="button primary" href="/console/machines/-/new">{{template "icon" "add"}}{{t "machines.new"}}</a>
{{end}}

{{define "content"}}
{{if or .Rows .IsFiltered}}
<form class="filters" role="search">
  {{template "textField" (.Filter.Field "search").WithLabel "machines.search"}}
  {{template "textField" (.Filter.Field "venue").WithLabel "machines.venueSearch"}}
  <div class="filters">
    {{template "filterField" (.Filter.Field "kind").WithOptions .Kinds}}
    {{template "filterField" ((.Filter.Field "location").WithLabel "machines.location").WithOptions .Locations}}
    {{template "filterField" (.Filter.Field "status").WithOptions .Statuses}}
    {{template "searchButton"}}
  </div>
</form>
{{end}}
{{if .Rows}}
<form class="card table-card" action="/console/machines/-/terms">
  {{template "termsToolbar" .}}
  <table>
    <thead>
      <tr>
        {{template "selectAllCell"}}
        <th class="wide-column">{{t "field.code"}}</th>
        <th>{{t "machines.location"}}</th>
        <th class="number">{{t "terms.managerSharePct"}}</th>
        <th class="number">{{t "terms.taxRatePct"}}</th>
        <th>{{t "machines.lastRead"}}</th>
        <th>{{t "common.status"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td class="select-cell screen-only"><input type="checkbox" name="id" value="{{.ID}}" aria-label="{{.Code}}"></td>
        <td><a href="{{buildPath "machines" .ID}}">{{.Code}}</a> <small>{{t (print "kind." .Kind)}}{{with .Serial}} · {{.}}{{end}}</small></td>
        <td>{{template "location" .}} <small>{{.VenueTown}}</small></td>
        <td class="number">{{with .ManagerSharePct}}{{template "ownTermCell" .}}{{else}}{{template "venueTermCell" .VenueManagerSharePct}}{{end}}</td>
        <td class="number">{{with .TaxRatePct}}{{template "ownTermCell" .}}{{else}}{{template "venueTermCell" .VenueTaxRatePct}}{{end}}</td>
        <td class="nowrap">{{with .LastReadAt}}{{formatDate .}}{{else}}{{t "common.never"}}{{end}}</td>
        <td>{{template "machineStatus" .Status}}</td>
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
  <span class="tile">{{template "icon" "machines"}}</span>
  <h2>{{t "machines.empty.title"}}</h2>
  <p>{{t "machines.empty.message"}}</p>
  <div class="actions">{{template "actions" .}}</div>
</section>
{{end}}
{{end}}

{{define "ownTermCell"}}<strong>{{formatPercent .}}</strong> <small>{{t "machines.ownTerm"}}</small>{{end}}

{{define "venueTermCell"}}{{with .}}{{formatPercent .}}{{else}}—{{end}}{{end}}
