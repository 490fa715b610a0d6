{{/* The argument has a VenueName and a VenueID, which is nil for the warehouse. */}}
{{define "location"}}{{with .VenueID}}<a class="quiet" href="{{buildPath "venues" .}}">{{$.VenueName}}</a>{{else}}{{t "machines.warehouse"}}{{end}}{{end}}

{{/* The argument is a domain.VenueSummary. */}}
{{define "venueStatus"}}
{{- if not .Active}}<span class="badge secondary">{{t "status.inactive"}}</span>
{{- else if .IsDue}}<span class="badge warning">{{t "venues.due"}}</span>
{{- else}}<span class="badge success">{{t "status.active"}}</span>{{end -}}
{{end}}

{{/* The argument is a debt in cents. The parent is a <dl class="stats">. */}}
{{define "debtStat"}}
<div class="card">
  {{if lt . 0}}<dt>{{t "venues.creditLabel"}}</dt><dd class="text-accent">{{formatMoney (negate .)}}</dd>
  {{else}}<dt>{{t "field.residualDebtCents"}}</dt><dd>{{formatMoney .}}</dd>{{end}}
</div>
{{end}}

{{define "machineStatus"}}<span class="badge {{if eq . "active"}}success{{else if eq . "outOfService"}}warning{{else}}secondary{{end}}">{{t (print "status." .)}}</span>{{end}}

{{/* The argument is a machine's own percentage, or nil. */}}
{{define "ownPercent"}}{{with .}}{{formatPercent .}}{{else}}{{t "machines.venuesTerm"}}{{end}}{{end}}

{{/* The argument is a meter value, or nil. */}}
{{define "meterValue"}}{{with .}}{{formatMeter .}}{{else}}—{{end}}{{end}}

{{/* The argument is a domain.Machine. The parent is a <dl class="stats">. */}}
{{define "lastReadingStats"}}
<div class="card"><dt>{{t "field.lastIn"}}</dt><dd>{{template "meterValue" .LastIn}}</dd></div>
<div class="card"><dt>{{t "field.lastOut"}}</dt><dd>{{template "meterValue" .LastOut}}</dd></div>
<div class="card"><dt>{{t "machines.lastRead"}}</dt><dd>{{with .LastReadAt}}<time title="{{formatDateTime .}}">{{formatDate .}}</time>{{else}}{{t "common.never"}}{{end}}</dd></div>
{{end}}

{{/* The argument is a domain.Machine. */}}
{{define "pendingMovementBanner"}}
{{with .PendingMovements}}<p class="banner">{{template "icon" "movements"}}<span>{{t "machines.pendingMovements" "Count" (len .)}}</span><a href="/console/movements">{{t "machines.showMovements"}}</a></p>{{end}}
{{end}}

{{/* The argument is a listView. The parent is a form around a table with a checkbox "id" in each row. */}}
{{define "termsToolbar"}}
<header class="toolbar screen-only">
  {{range $name, $text := .Filter.Values}}{{if and $text (ne $name "page") (ne $name "id") (ne $name "scope")}}<input type="hidden" name="{{$name}}" value="{{$text}}">{{end}}{{end}}
  <span>{{t "terms.toolbar"}}</span>
  <button class="button small" name="scope" value="ticked">{{t "terms.ticked"}}</button>
  <button class="button small" name="scope" value="filter">{{t "terms.everyMatch"}}</button>
</header>
{{end}}

{{define "selectAllCell"}}<th class="select-cell screen-only"><input type="checkbox" aria-label="{{t "terms.tickPage"}}" data-select-all data-requires-script hidden></th>{{end}}

{{/* The argument has a VisitID, a ReceiptNumber and a UserDisplayName. */}}
{{define "visitReference"}}<small><a class="nowrap" href="{{buildPath "visits" .VisitID.String}}">{{.ReceiptNumber}}</a> · <span class="inline-block">{{.UserDisplayName}}</span></small>{{end}}
