{{define "title"}}{{.Code}}{{end}}

{{define "subtitle"}}
{{template "machineStatus" .Status}}
<span>{{t (print "kind." .Kind)}} · {{template "location" .}}</span>
<a class="screen-only" href="/console/audit?entity=machine&amp;entityId={{.ID}}">{{t "audit.showChanges"}}</a>
{{end}}

{{define "actions"}}
{{if eq .Status "removed"}}<a class="button" href="{{buildPath "machines" .ID "reactivate"}}">{{t "common.reactivate"}}</a>
{{else}}<a class="button" href="{{buildPath "machines" .ID "deactivate"}}">{{t "common.deactivate"}}</a>{{end}}
<a class="button" href="/console/machines/-/labels?id={{.ID}}">{{t "labels.single"}}</a>
<a class="button" href="{{buildPath "machines" .ID "meters"}}">{{t "machines.meters.action"}}</a>
<a class="button" href="{{buildPath "machines" .ID "move"}}">{{t "machines.move.action"}}</a>
<a class="button primary" href="{{buildPath "machines" .ID "edit"}}">{{t "common.edit"}}</a>
{{end}}

{{define "content"}}
{{template "pendingMovementBanner" .}}
{{range .OpenBreakdowns}}
<p class="banner warning">{{template "icon" "breakdowns"}}<span>{{t "machines.openBreakdown" "Date" (formatDate .ReportedAt) "Description" .Description}}</span></p>
{{end}}
<dl class="stats">{{template "lastReadingStats" .}}</dl>
<div class="with-aside">
  {{template "machineTerms" .}}
  <div class="stack">
    {{template "machineHistory" .History}}
    {{template "pager" .History}}
  </div>
</div>
{{end}}

{{define "machineTerms"}}
<section class="card stack">
  <h2>{{t "machines.details"}}</h2>
  <dl class="details">
    <dt>{{t "field.id"}}</dt><dd>{{.ID}}</dd>
    <dt>{{t "field.serial"}}</dt><dd>{{or .Serial "—"}}</dd>
    <dt>{{t "field.meterMultiplier"}}</dt><dd>{{formatMoney .UnitValueCents}}</dd>
    <dt>{{t "field.meterDigits"}}</dt><dd>{{.MeterDigits}}</dd>
    <dt>{{t "terms.managerSharePct"}}</dt><dd>{{template "ownPercent" .ManagerSharePct}}{{if and .VenueID (not .ManagerSharePct)}} ({{formatPercent .VenueManagerSharePct}}){{end}}</dd>
    <dt>{{t "terms.taxRatePct"}}</dt><dd>{{template "ownPercent" .TaxRatePct}}{{if and .VenueID (not .TaxRatePct)}} ({{formatPercent .VenueTaxRatePct}}){{end}}</dd>
  </dl>
</section>
{{end}}

{{define "machineHistory"}}
<section class="card table-card" id="history">
  <header><h2>{{t "machines.history.title"}}</h2></header>
  {{if .Rows}}
  <table>
    <thead>
      <tr>
        <th>{{t "statement.date"}}</th>
        <th>{{t "machines.history.event"}}</th>
        <th class="number">{{t "machines.in"}}</th>
        <th class="number">{{t "machines.out"}}</th>
        <th class="number">{{t "machines.history.net"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td class="nowrap">{{with .EffectiveAt}}<time title="{{formatDateTime .}}">{{formatDate .}}</time>{{end}}</td>
        <td {{if not .MeterIn}}colspan="4"{{end}}>{{template "machineEvent" .}}</td>
        {{if .MeterIn}}
        <td class="number">{{formatMeter .MeterIn}}</td>
        <td class="number">{{formatMeter .MeterOut}}</td>
        <td class="number">{{with .NetCents}}{{formatMoney .}}{{end}}</td>
        {{end}}
      </tr>
      {{end}}
    </tbody>
  </table>
  {{else}}
  <p class="empty-note">{{t "machines.history.empty"}}</p>
  {{end}}
</section>
{{end}}

{{define "machineEvent"}}
{{$isMove := eq .Kind "movement" "officeMove"}}
<div>
  <strong>{{with .MovementAction}}{{t (print "movementAction." .)}}{{else}}{{t (print "machines.event." .Kind)}}{{end}}</strong>
  {{if $isMove}}→ {{template "location" .}}{{end}}
  {{if eq .MovementState "pending"}}<span class="badge">{{t "movementState.pending"}}</span>{{end}}
  {{if eq .MovementState "cancelled"}}<span class="badge secondary">{{t "movementState.cancelled"}}</span>{{end}}
  {{if .IsRollover}}<span class="badge warning">{{t "machines.history.rollover"}}</span>{{end}}
  {{if .IsMeterReset}}<span class="badge warning">{{t "machines.history.meterReset"}}</span>{{end}}
  {{if .IsOutOfService}}{{template "machineStatus" "outOfService"}}{{end}}
</div>
{{with .Note}}<small>{{.}}</small>{{end}}
{{with .VisitID}}<small><a href="{{buildPath "visits" .String}}">{{$.ReceiptNumber}}</a>{{if not $isMove}} · {{$.VenueName}}{{end}}</small>{{end}}
{{end}}
