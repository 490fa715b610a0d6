{{define "title"}}{{t "nav.dayReports"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="/console/static/day-reports.css">{{end}}

{{define "actions"}}<a class="button" href="/console/day-reports/-/unreported">{{t "unreported.title"}}</a>{{end}}

{{define "content"}}
{{if or .Rows .IsFiltered}}
<form class="filters" role="search">
  {{template "filterField" ((.Filter.Field "userId").WithLabel "visits.collector").WithOptions .Collectors}}
  {{template "filterField" ((.Filter.Field "state").WithLabel "common.status").WithOptions .States}}
  {{template "searchButton"}}
</form>
{{end}}
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "dayReports.handedOver"}}</th>
        <th class="number">{{t "cashFlow.cashInHand"}}</th>
        <th class="number">{{t "dayReports.counted"}}</th>
        <th class="number">{{t "field.receivedCashCents"}}</th>
        <th>{{t "dayReports.difference"}}</th>
        <th>{{t "common.status"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td>
          <a class="nowrap" href="{{buildPath "day-reports" .ID.String}}">{{formatDateTime .HandedOverAt}}</a>
          <small>{{.UserDisplayName}} · <span class="nowrap">{{t "dayReports.visitCount" "Count" (len .Entries)}}</span></small>
        </td>
        <td class="number">{{formatMoney .CashInHandCents}}</td>
        <td class="number">{{formatMoney .CountedCashCents}}</td>
        <td class="number">{{with .Confirmation}}{{formatMoney .ReceivedCashCents}}{{else}}—{{end}}</td>
        <td>{{template "cashDifference" .}}</td>
        <td>
          {{template "dayReportState" .}}
          {{if .HasResult "missing"}}<small class="text-warning">{{t "dayReports.missing"}}</small>{{end}}
          {{if .HasResult "different"}}<small class="text-warning">{{t "dayReports.different"}}</small>{{end}}
        </td>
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
  <span class="tile">{{template "icon" "dayReports"}}</span>
  <h2>{{t "dayReports.empty.title"}}</h2>
  <p>{{t "dayReports.empty.message"}}</p>
  <a class="button" href="/console/visits">{{t "overview.allVisits"}}</a>
</section>
{{end}}
{{end}}
