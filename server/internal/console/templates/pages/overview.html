{{define "title"}}{{t "nav.overview"}}{{end}}

{{define "head"}}
<link rel="stylesheet" href="/console/static/visits.css">
<link rel="stylesheet" href="/console/static/overview.css">
{{end}}

{{define "subtitle"}}{{.PeriodView.Label}}{{end}}

{{define "actions"}}{{template "chips" .PeriodView.Chips}}{{end}}

{{define "content"}}
{{template "customPeriodForm" .PeriodView}}
{{if not .PeriodView.Form.HasErrors}}
<dl class="stats overview-stats">
  <div class="card"><dt>{{t "amount.totalNet"}}</dt> <dd>{{formatMoney .Totals.NetCents}}</dd></div>
  <div class="card"><dt>{{t "amount.tax"}}</dt> <dd>{{formatMoney .Totals.TaxCents}}</dd></div>
  <div class="card"><dt>{{t "amount.venueShare"}}</dt> <dd>{{formatMoney .Totals.VenueShareCents}}</dd></div>
  <div class="card"><dt>{{t "amount.operatorShare"}}</dt> <dd>{{formatMoney .Totals.OperatorShareCents}}</dd></div>
  <div class="card"><dt>{{t "amount.collected"}}</dt> <dd>{{formatMoney .Totals.PaidCents}}</dd></div>
  {{if lt .Totals.ClosingDebtCents 0}}
  <div class="card"><dt>{{t "overview.venueCredit"}}</dt> <dd>{{formatMoney (negate .Totals.ClosingDebtCents)}}</dd></div>
  {{else}}
  <div class="card"><dt>{{t "reports.debt"}}</dt> <dd>{{formatMoney .Totals.ClosingDebtCents}}</dd></div>
  {{end}}
</dl>
<div class="columns">
  {{template "weekChart" .Chart}}
  {{template "attention" .AttentionItems}}
</div>
{{with .LatestVisits}}
<section class="card table-card">
  <header>
    <h2>{{t "overview.latestVisits"}}</h2>
    <p class="links"><a href="{{$.BuildReportURL "visit"}}">{{t "overview.export"}}</a><a href="/console/visits">{{t "overview.allVisits"}}</a></p>
  </header>
  {{template "visitTable" .}}
</section>
{{end}}
{{end}}
{{end}}

{{define "weekChart"}}
<section class="card week-chart">
  <header><h2 id="chart-title">{{t "overview.netByWeek"}}</h2><p class="text-secondary">{{t "overview.highest" "Amount" (formatMoney .HighestNetCents)}}</p></header>
  <svg role="group" aria-labelledby="chart-title">
    <line x1="0" x2="100%" y1="{{printf "%.2f%%" .ZeroY}}" y2="{{printf "%.2f%%" .ZeroY}}"/>
    {{range .Bars}}
    <a href="{{.ReportURL}}" {{if lt .NetCents 0}}class="danger"{{end}}>
      <title>{{.Description}}</title>
      <rect x="{{printf "%.2f%%" .X}}" y="{{printf "%.2f%%" .Y}}" width="{{printf "%.2f%%" .Width}}" height="{{printf "%.2f%%" .Height}}" rx="4"/>
    </a>
    {{end}}
  </svg>
  <footer aria-hidden="true">{{range .Bars}}<span>{{formatDay .Start}}</span>{{end}}</footer>
</section>
{{end}}

{{define "attention"}}
<section class="card table-card" id="attention">
  <header><h2>{{t "attention.title"}}</h2></header>
  {{if .}}
  <ul class="item-list">
    {{range .}}
    <li>
      <span class="tile {{.Tone}}">{{template "icon" .Icon}}</span>
      <div><h3 id="attention-{{.Icon}}">{{.Title}}</h3> <p>{{.Detail}}</p></div>
      <p class="item-links">
        <a href="{{.Path}}" aria-describedby="attention-{{.Icon}}">{{t .ActionID}}</a>
        {{if .MoreText}}<a class="quiet" href="{{.ListPath}}" aria-describedby="attention-{{.Icon}}">{{.MoreText}}</a>{{end}}
      </p>
    </li>
    {{end}}
  </ul>
  {{else}}
  <div class="empty-state"><span class="tile success">{{template "icon" "check"}}</span><p>{{t "attention.none"}}</p></div>
  {{end}}
</section>
{{end}}
