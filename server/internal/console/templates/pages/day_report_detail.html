{{define "title"}}{{t "dayReports.title" "Name" .UserDisplayName}}{{end}}

{{define "head"}}
<link rel="stylesheet" href="/console/static/visit-detail.css">
<link rel="stylesheet" href="/console/static/day-reports.css">
{{end}}

{{define "subtitle"}}
{{template "dayReportState" .}}
<span>{{formatDateTime .HandedOverAt}} · {{t "dayReports.visitCount" "Count" (len .Entries)}}</span>
{{if .Confirmation}}<a class="screen-only" href="/console/audit?entity=dayReport&amp;entityId={{.ID}}">{{t "audit.showChanges"}}</a>{{end}}
{{end}}

{{define "actions"}}{{template "printButton"}}{{end}}

{{define "content"}}
{{if .HasResult "missing"}}<p class="banner warning">{{template "icon" "alert"}}<span>{{t "dayReports.missing.banner"}}</span></p>{{end}}
{{if .HasResult "different"}}<p class="banner warning">{{template "icon" "alert"}}<span>{{t "dayReports.different.banner"}}</span></p>{{end}}
<dl class="stats">
  <div class="card"><dt>{{t "cashFlow.cashInHand"}}</dt> <dd>{{formatMoney .CashInHandCents}}</dd></div>
  <div class="card"><dt>{{t "dayReports.counted"}}</dt> <dd>{{formatMoney .CountedCashCents}} <small>{{(describeCash .GetCountDifferenceCents).Text}}</small></dd></div>
  <div class="card"><dt>{{t "field.receivedCashCents"}}</dt> <dd>{{with .Confirmation}}{{formatMoney .ReceivedCashCents}}{{else}}—{{end}}</dd></div>
  <div class="card"><dt>{{t "dayReports.difference"}}</dt> <dd>{{template "cashDifference" .}} <small>{{if .Confirmation}}{{t "dayReports.byOffice"}}{{else}}{{t "dayReports.byCollector"}}{{end}}</small></dd></div>
</dl>
{{with .Note}}<p class="card"><strong>{{$.UserDisplayName}}:</strong> <q>{{.}}</q></p>{{end}}
<div class="visit-layout">
  {{template "confirmationForm" .}}
  <div class="stack">
    {{template "figures" .}}
    {{template "entries" .}}
  </div>
</div>
{{end}}

{{define "figures"}}
<section class="card table-card" id="figures">
  <header><h2>{{t "dayReports.figures"}}</h2></header>
  <table>
    <thead>
      <tr><td></td><th class="number">{{t "visits.collector"}}</th><th class="number">{{t "dayReports.officeRecords"}}</th><th class="number">{{t "dayReports.difference"}}</th></tr>
    </thead>
    <tbody>
      {{range .Lines}}
      <tr {{if eq .Name "cashInHand"}}class="total"{{else if not (or .CollectorCents .OfficeCents)}}class="text-secondary"{{end}}>
        <td>{{t (print "cashFlow." .Name)}}</td>
        <td class="number">{{formatMoney .CollectorCents}}</td>
        <td class="number">{{formatMoney .OfficeCents}}</td>
        <td class="number">{{with .GetDifferenceCents}}<strong class="text-warning">{{formatMoney .}}</strong>{{else}}—{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{end}}

{{define "entries"}}
<section class="card table-card" id="entries">
  <header><h2>{{t "nav.visits"}}</h2></header>
  {{if .Entries}}
  <table>
    <thead>
      <tr><th>{{t "visits.receipt"}}</th><th>{{t "visits.venue"}}</th><th class="number">{{t "dayReports.netCash"}}</th><th class="number">{{t "dayReports.officeRecords"}}</th><th>{{t "common.status"}}</th></tr>
    </thead>
    <tbody>
      {{range $index, $entry := .Entries}}
      {{$check := index $.Checks $index}}
      {{$isMissing := eq $check.Result "missing"}}
      <tr>
        <td class="nowrap">{{if $isMissing}}{{.ReceiptNumber}}{{else}}<a href="{{buildPath "visits" .VisitID.String}}">{{.ReceiptNumber}}</a>{{end}}</td>
        <td>
          {{.VenueName}}
          {{if .IsCorrection}}<small>{{t "dayReports.correction"}}</small>{{end}}
          {{with .Flows.ChequeCents}}<small>{{t "cashFlow.cheques"}} {{formatMoney .}}</small>{{end}}
          {{with .Flows.TransferCents}}<small>{{t "cashFlow.transfers"}} {{formatMoney .}}</small>{{end}}
        </td>
        <td class="number">{{formatMoney .Flows.GetNetCashCents}}</td>
        <td class="number">{{if $isMissing}}—{{else}}{{formatMoney $check.OfficeFlows.GetNetCashCents}}{{end}}</td>
        <td><span class="badge {{if eq $check.Result "matched"}}success{{else}}warning{{end}}">{{t (print "checkResult." $check.Result)}}</span></td>
      </tr>
      {{end}}
    </tbody>
  </table>
  {{else}}
  <p class="empty-note">{{t "dayReports.noVisits"}}</p>
  {{end}}
</section>
{{end}}

{{define "confirmationForm"}}
<form class="card stack" id="confirmation" method="post">
  <div>
    <h2>{{t "dayReports.confirm.title"}}</h2>
    {{with .Confirmation}}<p class="text-secondary">{{t "dayReports.confirmedBy" "Name" .ConfirmedByName "Time" (formatDateTime .ConfirmedAt)}}</p>{{end}}
  </div>
  {{with .Form}}
  {{template "formHeader" .}}
  {{template "numberField" (.Field "receivedCashCents").WithHint "dayReports.confirm.hint"}}
  {{template "numberField" (.Field "receivedChequeCents").WithHint "dayReports.confirm.chequeHint"}}
  {{template "textareaField" (.Field "note").WithHint "dayReports.confirm.noteHint"}}
  {{end}}
  {{if .Confirmation}}<button class="button screen-only">{{t "dayReports.confirm.correct"}}</button>
  {{else}}<button class="button primary screen-only">{{t "dayReports.confirm.action"}}</button>{{end}}
</form>
{{end}}
