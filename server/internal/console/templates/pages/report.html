{{define "title"}}{{t (print "reports.title." .Grouping)}}{{end}}

{{define "head"}}
<link rel="stylesheet" href="/console/static/visits.css">
<link rel="stylesheet" href="/console/static/report.css">
{{end}}

{{define "subtitle"}}
<span>{{.PeriodView.Label}}</span>
<span class="print-only">{{with .Company.Name}}{{.}} · {{end}}{{with .Company.TaxID}}{{t "field.taxId"}} {{.}} · {{end}}{{t "reports.printedAt" "Time" (formatDateTime .Now)}}</span>
{{end}}

{{define "actions"}}{{template "chips" .PeriodView.Chips}}{{end}}

{{define "content"}}
{{template "customPeriodForm" .PeriodView}}
{{if .Summary}}
<div class="page-header screen-only">
  <nav class="actions" aria-label="{{t "nav.reports"}}">{{template "chips" .Groupings}}</nav>
  {{if .Rows}}
  <div class="actions">
    {{with .PrintURL}}<a class="button" href="{{.}}">{{template "icon" "print"}}{{t "reports.printView"}}</a>{{else}}{{template "printButton"}}{{end}}
    <a class="button" href="{{.BuildURL "/console/reports/export.xlsx"}}">{{template "icon" "download"}}XLSX</a>
    <a class="button" href="{{.BuildURL "/console/reports/export.csv"}}">{{template "icon" "download"}}CSV</a>
  </div>
  {{end}}
</div>
{{if .HasFigures}}
<div class="report-summary">
  {{range .Summary}}<section class="card"><h2>{{.Title}}</h2>{{template "amountSection" .}}</section>{{end}}
</div>
{{with .Totals.CalculateLedgerDifferenceCents}}
<p class="banner danger" id="reconciliation">{{template "icon" "alert"}}{{t "reports.notReconciled" "Amount" (formatMoney .)}}</p>
{{else}}
<p class="banner success" id="reconciliation">{{template "icon" "check"}}{{t "reports.reconciled"}}</p>
{{end}}
{{end}}
{{if .Rows}}
{{range .Tables}}
<section class="card table-card report-table" id="{{.Name}}">
  <header><h2>{{t (print "reports." .Name)}}</h2><p class="text-secondary">{{t (print "reports." .Name ".note")}}</p></header>
  <table>
    <thead>
      <tr><th>{{t (print "reports.heading." $.Grouping)}}</th>{{range .Headers}} <th {{if .IsNumber}}class="number"{{end}}>{{.Text}}</th>{{end}}</tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr><td>{{if .URL}}<a href="{{.URL}}">{{.Text}}</a>{{else}}{{.Text}}{{end}}{{with .Detail}} <small>{{.}}</small>{{end}}</td>{{template "reportCells" .Cells}}</tr>
      {{end}}
    </tbody>
    {{with .Totals}}
    <tfoot><tr><td>{{if or $.PreviousURL $.NextURL}}{{t "reports.totalOfAllPages"}}{{else}}{{t "reports.total"}}{{end}}</td>{{template "reportCells" .}}</tr></tfoot>
    {{end}}
  </table>
</section>
{{template "pager" $}}
{{end}}
{{if or .PreviousURL .NextURL}}<p class="print-only">{{t "reports.partialPrint"}}</p>{{end}}
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "reports"}}</span>
  <h2>{{t "reports.empty.title"}}</h2>
  <p>{{t "reports.empty.message"}}</p>
  <a class="button" href="/console/visits">{{t "reports.empty.action"}}</a>
</section>
{{template "pager" .}}
{{end}}
{{end}}
{{end}}

{{define "reportCells"}}{{range .}} <td {{if .IsNumber}}class="number"{{end}}>{{.Text}}</td>{{end}}{{end}}
