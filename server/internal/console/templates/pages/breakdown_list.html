{{define "title"}}{{t "nav.breakdowns"}}{{end}}

{{define "actions"}}
{{range .States}}<a class="chip" href="?state={{.}}" {{if eq . $.State}}aria-current="page"{{end}}>{{t (print "breakdowns.tab." .)}}</a>{{end}}
{{end}}

{{define "content"}}
{{if or .Rows .IsFiltered}}
<form class="filters" role="search">
  <input type="hidden" name="state" value="{{.State}}">
  {{template "textField" (.Filter.Field "search").WithLabel "machines.search"}}
  {{template "textField" (.Filter.Field "venue").WithLabel "machines.venueSearch"}}
  {{template "searchButton"}}
</form>
{{end}}
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "machines.details"}}</th>
        <th>{{t "machines.location"}}</th>
        <th>{{t "breakdowns.fault"}}</th>
        <th>{{t (print "breakdowns.visit." .State)}}</th>
        <th class="number">{{t (print "breakdowns.age." .State)}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><a href="{{buildPath "machines" .MachineID}}">{{.MachineCode}}</a> <small>{{t (print "kind." .MachineKind)}}</small></td>
        <td>{{template "location" .}}</td>
        <td>{{.Description}} {{if .OutOfService}}{{template "machineStatus" "outOfService"}}{{end}}</td>
        <td><span class="nowrap">{{formatDateTime (or .FixedAt .ReportedAt)}}</span> {{template "visitReference" .}}</td>
        <td class="number"><strong>{{with countDays .ReportedAt (or .FixedAt $.Now)}}{{t "duration.days" "Count" .}}{{else}}{{t "breakdowns.underOneDay"}}{{end}}</strong></td>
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
  <span class="tile">{{template "icon" "breakdowns"}}</span>
  <h2>{{t (print "breakdowns.empty." .State)}}</h2>
  <p>{{t "breakdowns.empty.message"}}</p>
  <a class="button" href="/console/machines">{{t "machines.showAll"}}</a>
</section>
{{end}}
{{end}}
