{{define "title"}}{{t (print "visits." .Action ".title") "Number" .ReceiptNumber}}{{end}}

{{define "subtitle"}}{{.Venue.Name}} · {{formatDateTime .EffectiveAt}} · {{.CollectorName}}{{end}}

{{define "content"}}
{{$messagePrefix := print "visits." .Action}}
{{$isAlreadyRejected := and (eq .Action "reject") (eq .State "rejected")}}
{{$isBlocked := or .IsOutdated (eq .State "voided") $isAlreadyRejected}}
<form class="form" method="post" action="{{buildPath "visits" .ID.String (print .Action)}}">
  {{if $isAlreadyRejected}}
  <p class="banner warning" role="alert">{{template "icon" "alert"}}<span>{{t "visits.alreadyRejected"}} {{t "field.reason"}}: <q>{{.RejectReason}}</q></span></p>
  {{else if $isBlocked}}
  <p class="banner warning" role="alert">{{template "icon" "alert"}}{{if eq .State "voided"}}{{t "visits.alreadyVoided"}}{{else}}{{t "visits.outdatedRevision" "Number" .Revision}}{{end}}</p>
  {{else}}
  {{template "formHeader" .Form}}
  <section class="card callout">
    <span class="tile {{if eq .Action "void"}}danger{{else}}warning{{end}}">{{template "icon" "alert"}}</span>
    <p>{{t (print $messagePrefix ".message")}}</p>
  </section>
  {{end}}
  {{template "hiddenField" .Form.Field "revision"}}
  <section class="card stack">
    {{with .CashOptions}}
    <dl class="details">
      <dt>{{t "amount.collected"}}</dt> <dd>{{formatMoney $.Totals.PaidCents}}</dd>
      <dt>{{t "amount.advances"}}</dt> <dd>{{formatMoney $.Totals.AdvancesCents}}</dd>
      <dt>{{t "amount.refills"}}</dt> <dd>{{formatMoney $.Totals.RefillsCents}}</dd>
      <dt>{{t "amount.loans"}}</dt> <dd>{{formatMoney $.Totals.LoansCents}}</dd>
    </dl>
    {{template "radioField" (($.Form.Field "keepCashEntries").WithLabel "visits.void.keepCash").WithOptions .}}
    {{end}}
    {{template "textareaField" (.Form.Field "reason").WithHint (print $messagePrefix ".reasonHint")}}
  </section>
  <div class="actions">
    {{if not $isBlocked}}<button class="button danger">{{t (print $messagePrefix ".confirm")}}</button>{{end}}
    <a class="button" href="{{buildPath "visits" .ID.String}}">{{t "visits.backToVisit"}}</a>
  </div>
</form>
{{end}}
