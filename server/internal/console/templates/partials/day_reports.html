{{/* The argument of each template is a domain.DayReportDetail. */}}
{{define "dayReportState"}}
{{- if .Confirmation}}<span class="badge success">{{t "dayReportState.confirmed"}}</span>
{{- else}}<span class="badge warning">{{t "dayReportState.unconfirmed"}}</span>{{end -}}
{{end}}

{{define "cashDifference"}}
{{with describeCash .GetCashDifferenceCents}}<span class="cash-difference {{.Tone}}">{{.Text}}</span>{{end}}
{{with .GetChequeDifferenceCents}}{{with describeCash .}}<small class="cash-difference {{.Tone}}">{{t "dayReports.chequeDifference" "Difference" .Text}}</small>{{end}}{{end}}
{{end}}
