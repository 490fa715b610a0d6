{{define "title"}}{{t "unreported.title"}}{{end}}

{{define "subtitle"}}{{t "unreported.subtitle" "Days" .DayCount}}{{end}}

{{define "actions"}}<a class="button" href="/console/day-reports">{{t "nav.dayReports"}}</a>{{end}}

{{define "content"}}
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "unreported.since"}}</th>
        <th>{{t "visits.collector"}}</th>
        <th class="number">{{t "nav.visits"}}</th>
        <th class="number">{{t "dayReports.netCash"}}</th>
        <th class="number">{{t "cashFlow.cheques"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><a href="/console/visits?userId={{.UserID}}&amp;from={{(.FirstVisitAt.In getLocale.Location).Format "2006-01-02"}}">{{formatDateTime .FirstVisitAt}}</a></td>
        <td>{{.UserDisplayName}}</td>
        <td class="number">{{formatNumber .VisitCount}}</td>
        <td class="number"><strong>{{formatMoney .Flows.GetNetCashCents}}</strong></td>
        <td class="number">{{formatMoney .Flows.ChequeCents}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{else}}
<section class="card empty-state">
  <span class="tile success">{{template "icon" "check"}}</span>
  <h2>{{t "unreported.empty"}}</h2>
  <a class="button" href="/console/visits">{{t "overview.allVisits"}}</a>
</section>
{{end}}
{{end}}
