{{define "title"}}{{t "visits.title" "Number" .ReceiptNumber}}{{end}}

{{define "head"}}
<link rel="stylesheet" href="/console/static/visits.css">
<link rel="stylesheet" href="/console/static/visit-detail.css">
{{end}}

{{define "subtitle"}}
{{template "visitState" .State}}
{{if gt .Revision 1}}<span class="badge">{{t "visits.revision" "Number" .Revision}}</span>{{end}}
{{if eq .Kind "service"}}<span class="badge secondary">{{t "visits.serviceStop"}}</span>{{end}}
<a href="{{buildPath "venues" .VenueID}}">{{.Venue.Name}}</a> <span>{{formatDateTime .EffectiveAt}}</span>
{{end}}

{{define "actions"}}
{{template "printButton"}}
{{if eq .State "accepted"}}<a class="button" href="{{buildPath "visits" .ID.String "reject"}}?revision={{.Revision}}">{{t "visits.reject.action"}}</a>{{end}}
{{if ne .State "voided"}}<a class="button danger" href="{{buildPath "visits" .ID.String "void"}}?revision={{.Revision}}">{{t "visits.void.action"}}</a>{{end}}
{{end}}

{{define "content"}}
{{if eq .State "rejected"}}
<p class="banner danger">{{template "icon" "alert"}}<span>{{t "visits.rejectedBanner"}} {{t "field.reason"}}: <q>{{.RejectReason}}</q></span></p>
{{else if eq .State "voided"}}
<p class="banner secondary">{{template "icon" "alert"}}<span>{{t (print "visits.voidedBanner.keepCash." .KeepCashEntries)}} {{t "field.reason"}}: <q>{{.RejectReason}}</q></span></p>
{{end}}
{{range .OpenFailures}}
<p class="banner warning">{{template "icon" "alert"}}<span>{{t "visits.hasOtherVersion"}} <a href="/console/visits/-/failed/{{.ID}}">{{t "visits.compare"}}</a></span></p>
{{end}}
{{if .FlagViews}}{{template "flags" .}}{{end}}
<div class="visit-layout">
  <div class="stack">
    {{$hasEntries := or .Payments .CashOps .Breakdowns .Movements}}
    {{if or .Readings (ne .Kind "service") (not $hasEntries)}}{{template "readings" .}}{{end}}
    {{if or .Payments .CashOps}}{{template "cashEntries" .}}{{end}}
    {{if or .Breakdowns .Movements}}{{template "machineEvents" .}}{{end}}
    {{if gt (len .History) 1}}{{template "revisions" .}}{{end}}
  </div>
  <div class="stack">
    <section class="card stack" id="settlement">
      <h2>{{if eq .State "voided"}}{{t "visits.voidedSettlement"}}{{else}}{{t "visits.settlement"}}{{end}}</h2>
      {{range .Settlement}}
      <div>
        {{with .Title}}<h3>{{.}}</h3>{{end}}
        {{with .Note}}<p class="text-secondary">{{.}}</p>{{end}}
        {{template "amountSection" .}}
      </div>
      {{end}}
      {{with .Totals.ExpensesCents}}<p class="text-secondary">{{t "visits.expensesNote" "Amount" (formatMoney .)}}</p>{{end}}
    </section>
    {{template "visitFacts" .}}
  </div>
</div>
{{end}}

{{define "flags"}}
<section class="card table-card" id="flags">
  <header><h2>{{t "flags.title"}}</h2></header>
  <ul class="item-list">
    {{range $flag := .FlagViews}}
    <li>
      <span class="tile {{.GetTone}}">{{template "icon" "flag"}}</span>
      <div>
        <h3 id="flag-{{.ID}}">{{.Title}}{{with .AmountText}} · {{.}}{{end}}</h3>
        <p>{{.Explanation}}{{with .RelatedVisitID}} <a href="{{buildPath "visits" .String}}">{{t "visits.title" "Number" $flag.RelatedReceiptNumber}}</a>{{end}}</p>
        {{range .Differences}}<p>{{t "flags.difference" "Label" .Label "Visit" .From "Office" .To}}</p>{{end}}
      </div>
      {{with .ReviewedAt}}
      <span class="badge secondary">{{t "flags.reviewedOn" "Date" (formatDate .)}}</span>
      {{else}}
      <form class="screen-only" method="post" action="{{buildPath "visits" $.ID.String "flags" (print .ID) "review"}}"><button class="link nowrap" aria-describedby="flag-{{.ID}}">{{t "flags.markReviewed"}}</button></form>
      {{end}}
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "readings"}}
<section class="card table-card">
  <header><h2>{{t "visits.readings"}}</h2></header>
  <ul class="item-list">
    {{range .SettledReadings}}
    {{$code := $.Names.GetMachineCode .MachineID}}
    <li class="reading">
      {{template "photo" $.GetPhoto .PhotoID $code}}
      <div>
        <h3>
          <a href="{{buildPath "machines" .MachineID}}">{{$code}}</a>
          <span class="badge {{if eq .MachineKind "vlt"}}accent{{else}}secondary{{end}}">{{t (print "kind." .MachineKind)}}</span>
          <span class="number">{{if and (eq .MachineKind "changeMachine") .PrevIn (not .NetCents)}}{{t "visits.balanced"}}{{else}}{{t "amount.net"}} {{formatMoney .NetCents}}{{end}}</span>
        </h3>
        <table>
          <thead>
            <tr><td></td><th class="number">{{t "visits.previous"}}</th><th class="number">{{t "visits.reading"}}</th><th class="number">{{t "field.amountCents"}}</th></tr>
          </thead>
          <tbody>
            <tr><th scope="row">{{t "machines.in"}}</th> <td class="number">{{template "meterValue" .PrevIn}}</td> <td class="number meter">{{formatNumber .In}}</td> <td class="number">{{formatMoney .GrossInCents}}</td></tr>
            <tr><th scope="row">{{t "machines.out"}}</th> <td class="number">{{template "meterValue" .PrevOut}}</td> <td class="number meter">{{formatNumber .Out}}</td> <td class="number">{{formatMoney .GrossOutCents}}</td></tr>
          </tbody>
        </table>
        {{with $.Text.DescribeReading .Reading}}<p>{{.}}</p>{{end}}
        {{with .Note}}<p><q>{{.}}</q></p>{{end}}
      </div>
    </li>
    {{else}}
    <li><p>{{t "visits.noReadings"}}</p></li>
    {{end}}
  </ul>
</section>
{{end}}

{{/* The argument is a photoView. */}}
{{define "photo"}}
{{- if .Path}}<a class="photo" href="{{.Path}}"><img src="{{.Path}}" alt="{{t "visits.photoOf" "Subject" .Subject}}" loading="lazy"></a>
{{- else if .IsMissing}}<span class="photo missing">{{t "visits.photoMissing"}}</span>
{{- else}}<span class="photo">{{t "visits.noPhoto"}}</span>{{end -}}
{{end}}

{{define "cashEntries"}}
<section class="card table-card" id="cash-entries">
  <header><h2>{{t "visits.cashEntries"}}</h2></header>
  <ul class="item-list">
    {{range .Payments}}
    <li>
      <div><h3>{{t "visits.payment"}} · {{$.Text.DescribePayment .}}</h3> {{with .Reference}}<p>{{.}}</p>{{end}}</div>
      <strong class="number">{{formatMoney .AmountCents}}</strong>
    </li>
    {{end}}
    {{range .CashOps}}
    {{$description := $.Text.DescribeCashOp .}}
    <li>
      {{if .PhotoID}}{{template "photo" $.GetPhoto .PhotoID $description}}{{end}}
      <div><h3>{{$description}}</h3> {{with .Note}}<p><q>{{.}}</q></p>{{end}}</div>
      <strong class="number">{{formatMoney .AmountCents}}</strong>
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "machineEvents"}}
<section class="card table-card" id="machine-events">
  <header><h2>{{t "visits.machineEvents"}}</h2></header>
  <ul class="item-list">
    {{range .Breakdowns}}
    <li>
      <span class="tile {{if eq .Status "fixed"}}success{{else}}warning{{end}}">{{template "icon" "breakdowns"}}</span>
      <div>
        <h3><a href="{{buildPath "machines" .MachineID}}">{{$.Names.GetMachineCode .MachineID}}</a> · {{$.Text.DescribeBreakdown .}}</h3>
        {{with .Description}}<p><q>{{.}}</q></p>{{end}}
      </div>
    </li>
    {{end}}
    {{range .Movements}}
    <li>
      <span class="tile">{{template "icon" "movements"}}</span>
      <div><h3><a href="{{buildPath "machines" .MachineID}}">{{$.Names.GetMachineCode .MachineID}}</a> · {{$.Text.DescribeMovement .}}</h3></div>
      {{if eq .State "pending"}}<a href="/console/movements">{{t "movementState.pending"}}</a>{{else}}<span class="badge secondary">{{t (print "movementState." .State)}}</span>{{end}}
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "revisions"}}
<section class="card table-card" id="revisions">
  <header><h2>{{t "visits.revisions"}}</h2></header>
  <ul class="item-list">
    {{range .History}}
    <li>
      <div>
        <h3>{{t "visits.revision" "Number" .Revision}}</h3>
        <p>{{t "visits.received"}} {{formatDateTime .ReceivedAt}}</p>
        {{if lt .Revision $.Revision}}<p>{{t "visitState.rejected"}}: <q>{{.Reason}}</q></p>{{end}}
        {{if .Differences}}
        <table class="differences">
          <thead><tr><th>{{t "visits.changedValue"}}</th><th>{{t "visits.before"}}</th><th>{{t "visits.after"}}</th></tr></thead>
          {{template "differenceRows" .Differences}}
        </table>
        {{else if not .IsFirst}}
        <p>{{t "visits.noDifferences"}}</p>
        {{end}}
      </div>
    </li>
    {{end}}
  </ul>
</section>
{{end}}

{{define "visitFacts"}}
<section class="card stack" id="details">
  <h2>{{t "visits.details"}}</h2>
  <dl class="details">
    <dt>{{t "visits.collector"}}</dt> <dd><a href="/console/visits?userId={{.UserID}}">{{.CollectorName}}</a></dd>
    <dt>{{t "visits.started"}}</dt> <dd>{{formatDateTime .StartedAt}}</dd>
    <dt>{{t "visits.closed"}}</dt> <dd>{{formatDateTime .ClosedAt}}</dd>
    <dt>{{t "visits.received"}}</dt> <dd>{{formatDateTime .ReceivedAt}}</dd>
    <dt>{{t "visits.coordinates"}}</dt> <dd>{{with .FormatCoordinates}}<span class="selectable">{{.}}</span>{{else}}{{t "visits.noCoordinates"}}{{end}}</dd>
    {{if .HasProfitSharing}}
    <dt>{{t "field.taxBasis"}}</dt> <dd>{{t (print "taxBasis." .TaxBasis)}}</dd>
    <dt>{{t "field.taxRemitter"}}</dt> <dd>{{t (print "taxRemitter." .TaxRemitter)}}</dd>
    {{end}}
    {{with .SignatureSVGPath}}
    <dt>{{t "visits.signature"}}</dt> <dd><svg class="signature" viewBox="0 0 600 300" role="img" aria-label="{{t "visits.signature"}}"><path d="{{.}}"/></svg></dd>
    {{end}}
  </dl>
  <a class="screen-only" href="/console/audit?entity=visit&entityId={{.ID}}">{{t "visits.auditLog"}}</a>
</section>
{{end}}
