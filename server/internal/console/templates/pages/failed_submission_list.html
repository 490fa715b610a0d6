{{define "title"}}{{t "failures.title"}}{{end}}

{{define "subtitle"}}{{t "failures.subtitle"}}{{end}}

{{define "actions"}}
<a class="chip" href="?" {{if not .IsResolved}}aria-current="true"{{end}}>{{t "failures.filter.open"}}</a>
<a class="chip" href="?resolved=true" {{if .IsResolved}}aria-current="true"{{end}}>{{t "failures.filter.resolved"}}</a>
{{end}}

{{define "content"}}
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "failures.cause"}}</th>
        <th>{{t "visits.receipt"}}</th>
        <th>{{t "visits.venue"}}</th>
        <th>{{t "visits.collector"}}</th>
        <th>{{t "failures.lastAttempt"}}</th>
        <th class="number">{{t "failures.attempts"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><a href="/console/visits/-/failed/{{.ID}}">{{t (print "failure." .ClassifyCause)}}</a></td>
        <td class="nowrap">{{or (printf "%.40s" .ReceiptNumber) "—"}}</td>
        <td>{{or (printf "%.200s" .VenueName) "—"}}</td>
        <td>{{.CollectorName}}</td>
        <td>{{formatDateTime .LastReceivedAt}}</td>
        <td class="number">{{formatNumber .AttemptCount}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{else}}
<section class="card empty-state">
  <span class="tile success">{{template "icon" "check"}}</span>
  <h2>{{if .IsResolved}}{{t "failures.empty.resolved"}}{{else}}{{t "failures.empty.open"}}{{end}}</h2>
  <a class="button" href="/console/visits">{{t "failures.backToVisits"}}</a>
</section>
{{end}}
{{template "pager" .}}
{{end}}
