{{/* The argument is a VisitState. */}}
{{define "visitState"}}<span class="badge {{if eq . "accepted"}}success{{else if eq . "rejected"}}danger{{else}}secondary{{end}}">{{t (print "visitState." .)}}</span>{{end}}

{{/* The argument is a list of visitRowView. */}}
{{define "visitTable"}}
<table class="visit-table">
  <thead>
    <tr>
      <th>{{t "visits.receipt"}}</th>
      <th>{{t "visits.venue"}}</th>
      <th class="optional-column">{{t "visits.collector"}}</th>
      <th>{{t "visits.closed"}}</th>
      <th class="number">{{t "amount.totalNet"}}</th>
      <th class="number">{{t "amount.collected"}}</th>
      <th class="number">{{t "amount.residualDebt"}}</th>
      <th>{{t "common.status"}}</th>
    </tr>
  </thead>
  <tbody>
    {{range .}}
    <tr class="{{.State}}">
      <td class="nowrap"><a href="{{buildPath "visits" .ID.String}}">{{.ReceiptNumber}}</a></td>
      <td>{{.VenueName}}{{if eq .Kind "service"}} <small>{{t "visits.serviceStop"}}</small>{{end}}</td>
      <td class="optional-column">{{.UserDisplayName}}</td>
      <td>{{.ClosedText}}</td>
      <td class="number">{{if or .Totals.TotalNetCents (ne .Kind "service")}}{{formatMoney .Totals.TotalNetCents}}{{else}}–{{end}}</td>
      <td class="number {{if .KeepCashEntries}}kept{{end}}">{{formatMoney .Totals.PaidCents}}</td>
      <td class="number">{{template "debt" .NewResidualDebtCents}}</td>
      <td>
        {{- if and .MainFlag (eq .State "accepted") -}}
        <span class="badge {{.MainFlag.GetTone}}">{{.MainFlag.Label}} {{.MainFlag.AmountText}}{{with .OtherFlagCount}} (+{{.}}){{end}}</span>
        {{- else}}{{template "visitState" .State}}{{end -}}
      </td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}

{{/* The argument is a list of valueDifference. */}}
{{define "differenceRows"}}
<tbody>
  {{range .}}
  <tr><td>{{.Label}}</td> <td class="text-secondary">{{or .From "—"}}</td> <td><strong>{{or .To "—"}}</strong></td></tr>
  {{end}}
</tbody>
{{end}}

{{/* The argument is an amountSection. */}}
{{define "amountSection"}}
<dl class="amounts">
  {{range .Lines}}
  <div {{if .IsTotal}}class="total"{{end}}><dt>{{.Label}}{{with .Note}} <small>{{.}}</small>{{end}}</dt> <dd class="number">{{formatMoney .Cents}}</dd></div>
  {{end}}
</dl>
{{end}}
