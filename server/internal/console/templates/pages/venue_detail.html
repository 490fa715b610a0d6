{{define "title"}}{{.Name}}{{end}}

{{define "head"}}<link rel="stylesheet" href="/console/static/visits.css">{{end}}

{{define "subtitle"}}
<span class="screen-only">{{template "venueStatus" .}}</span>
<span>{{with .Town}}{{.}} · {{end}}{{.ID}}</span>
<a class="screen-only" href="/console/visits?venueId={{.ID}}">{{t "venues.showVisits"}}</a>
<a class="screen-only" href="/console/audit?entity=venue&amp;entityId={{.ID}}">{{t "audit.showChanges"}}</a>
{{end}}

{{define "actions"}}
{{if .Active}}<a class="button" href="{{buildPath "venues" .ID "deactivate"}}">{{t "common.deactivate"}}</a>
{{else}}<a class="button" href="{{buildPath "venues" .ID "reactivate"}}">{{t "common.reactivate"}}</a>{{end}}
<a class="button" href="{{buildPath "venues" .ID "debt"}}">{{t "debt.action"}}</a>
<a class="button primary" href="{{buildPath "venues" .ID "edit"}}">{{t "common.edit"}}</a>
{{end}}

{{define "content"}}
{{$isFiltered := or .HasDayRange .Statement.Filter.HasErrors}}
{{if not (or .Statement.PreviousURL $isFiltered)}}
<dl class="stats screen-only">
  {{template "debtStat" .ResidualDebtCents}}
  <div class="card"><dt>{{t "terms.managerSharePct"}}</dt><dd>{{formatPercent .ManagerSharePct}}</dd></div>
  <div class="card"><dt>{{t "terms.taxRatePct"}}</dt><dd>{{formatPercent .TaxRatePct}}</dd></div>
  <div class="card"><dt>{{t "venues.lastCollection"}}</dt><dd>{{with .GetLastCollectionAt}}{{formatDate .}}{{else}}{{t "common.never"}}{{end}}</dd></div>
</dl>
<div class="with-aside equal-height screen-only">
  {{template "venueContract" .}}
  {{template "venueMachines" .}}
</div>
{{end}}
{{if or .Statement.Rows $isFiltered}}
<form class="filters period-form" aria-label="{{t "statement.title"}}">
  {{template "dayRangeFields" .Statement.Filter}}
  <button class="button">{{t "statement.show"}}</button>
  {{if $isFiltered}}<a class="button" href="?">{{t "common.clearFilters"}}</a>{{end}}
</form>
{{end}}
{{if not .Statement.Filter.HasErrors}}
{{if or .Statement.Rows (not .Statement.PreviousURL)}}{{template "venueStatement" .}}{{else}}{{template "noResults"}}{{end}}
{{template "pager" .Statement}}
{{end}}
{{end}}

{{define "venueContract"}}
<section class="card stack">
  <h2>{{t "venues.terms"}}</h2>
  <dl class="details">
    <dt>{{t "field.managerName"}}</dt><dd>{{or .ManagerName "—"}}</dd>
    <dt>{{t "field.taxBasis"}}</dt><dd>{{t (print "taxBasis." .TaxBasis)}}</dd>
    <dt>{{t "field.taxRemitter"}}</dt><dd>{{t (print "taxRemitter." .TaxRemitter)}}</dd>
    <dt>{{t "field.visitIntervalDays"}}</dt><dd>{{.VisitIntervalDays}}</dd>
  </dl>
</section>
{{end}}

{{define "venueMachines"}}
<section class="card table-card" id="machines">
  <header>
    <h2>{{t "nav.machines"}}{{with .Machines}} <span class="badge secondary">{{len .}}</span>{{end}}</h2>
    <div class="actions">
      {{if .Machines}}<a class="button small" href="/console/machines/-/labels?venueId={{.ID}}">{{t "labels.title"}}</a>{{end}}
      <a class="button small" href="/console/machines/-/new?venueId={{.ID}}">{{t "venues.addMachine"}}</a>
    </div>
  </header>
  {{if .Machines}}
  <div class="scroll-region">
    <table>
      <thead>
        <tr>
          <th>{{t "field.code"}}</th>
          <th class="number">{{t "machines.in"}}</th>
          <th class="number">{{t "machines.out"}}</th>
          <th>{{t "common.status"}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Machines}}
        <tr>
          <td>
            <a href="{{buildPath "machines" .ID}}">{{.Code}}</a>
            <small>{{t (print "kind." .Kind)}}
              {{- with .ManagerSharePct}} · {{t "terms.managerSharePct"}} {{formatPercent .}}{{end}}
              {{- with .TaxRatePct}} · {{t "terms.taxRatePct"}} {{formatPercent .}}{{end}}</small>
          </td>
          <td class="number">{{template "meterValue" .LastIn}}</td>
          <td class="number">{{template "meterValue" .LastOut}}</td>
          <td>{{template "machineStatus" .Status}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
  <p class="empty-note">{{t "venues.noMachines"}} <a href="/console/machines?location=warehouse">{{t "venues.showWarehouse"}}</a></p>
  {{end}}
</section>
{{end}}

{{define "venueStatement"}}
<section class="card table-card" id="statement">
  <header>
    <h2>
      {{t "statement.title"}}
      {{with .From}}{{t "statement.from" "Date" (formatDate .)}}{{end}}
      {{if .To}}{{t "statement.to" "Date" (formatDate .GetLastDay)}}{{end}}
    </h2>
    <p class="print-only letterhead">
      {{with .Company.Name}}<strong>{{.}}</strong>{{end}}
      {{with .Company.Address}}<span>{{.}}</span>{{end}}
      {{with .Company.TaxID}}<span>{{t "field.taxId"}} {{.}}</span>{{end}}
      <span>{{t "reports.printedAt" "Time" (formatDateTime .Now)}}</span>
    </p>
    {{if or .Statement.Rows .HasDayRange}}<div class="actions">{{template "printButton"}}</div>{{end}}
  </header>
  {{if .Statement.Rows}}
  <table>
    <thead>
      <tr>
        <th>{{t "statement.date"}}</th>
        <th>{{t "statement.description"}}</th>
        <th class="number">{{t "statement.charged"}}</th>
        <th class="number">{{t "statement.paid"}}</th>
        <th class="number">{{t "statement.balance"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Statement.Rows}}
      <tr>
        <td class="nowrap">{{formatDate .EffectiveAt}}</td>
        <td>{{template "statementDescription" .}}</td>
        <td class="number">{{formatMoney .GetChargedCents}}</td>
        <td class="number">{{if .VisitID}}{{formatMoney .PaidCents}}{{end}}</td>
        <td class="number"><strong>{{template "debt" .BalanceCents}}</strong></td>
      </tr>
      {{end}}
    </tbody>
    {{if or .Statement.NextURL .From}}
    <tfoot>
      <tr class="text-secondary">
        <td></td>
        <td colspan="3">{{t "statement.previousBalance"}}</td>
        <td class="number">{{template "debt" .PreviousBalanceCents}}</td>
      </tr>
    </tfoot>
    {{end}}
  </table>
  {{else if .HasDayRange}}
  <p class="empty-note">{{t "statement.emptyRange"}} <strong>{{template "debt" .ClosingBalanceCents}}</strong></p>
  {{else}}
  <p class="empty-note">{{t "statement.empty"}} <a href="{{buildPath "venues" .ID "debt"}}">{{t "statement.enterOpeningBalance"}}</a></p>
  {{end}}
</section>
{{end}}

{{define "statementDescription"}}
{{if .VisitID}}
<a href="{{buildPath "visits" .VisitID.String}}">
  {{- if eq .Kind "keptCash"}}{{t "statement.keptCash" "Receipt" .ReceiptNumber}}
  {{- else if and (eq .Kind "reversal") .IsVoided}}{{t "statement.voided" "Receipt" .ReceiptNumber}}
  {{- else if eq .Kind "reversal"}}{{t "statement.replaced" "Receipt" .ReceiptNumber}}
  {{- else if .IsCorrection}}{{t "statement.correction" "Receipt" .ReceiptNumber}}
  {{- else}}{{t "statement.visit" "Receipt" .ReceiptNumber}}{{end -}}
</a>
{{else if lt .AmountCents 0}}{{t "statement.decrease"}}
{{else}}{{t "statement.increase"}}{{end}}
{{with .Reason}}<small>{{if eq $.Kind "visit"}}{{t "statement.collectorAdjustment" "Reason" .}}{{else}}{{.}}{{end}}</small>{{end}}
{{end}}
