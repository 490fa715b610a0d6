{{define "title"}}{{t (print "failure." .ClassifyCause)}}{{end}}

{{define "head"}}<link rel="stylesheet" href="/console/static/visit-detail.css">{{end}}

{{define "subtitle"}}
{{with .ResolvedAt}}<span class="badge secondary">{{t "failures.resolvedOn" "Date" (formatDate .)}}</span>{{else}}<span class="badge danger">{{t "failures.notCounted"}}</span>{{end}}
<a href="/console/visits/-/failed">{{t "failures.title"}}</a>
{{end}}

{{define "actions"}}
{{with .Stored}}<a class="button" href="{{buildPath "visits" .ID.String}}">{{t "failures.openStored"}}</a>{{end}}
{{with .StoredDayReport}}<a class="button" href="{{buildPath "day-reports" .ID.String}}">{{t "failures.openStoredDayReport"}}</a>{{end}}
{{end}}

{{define "content"}}
<div class="visit-layout">
  <div class="stack">
    {{if not .ResolvedAt}}
    <section class="card stack" id="advice">
      <h2>{{t "failures.whatToDo"}}</h2>
      <p>{{t .AdviceID}}</p>
      <form class="actions" method="post" action="/console/visits/-/failed/{{.ID}}/dismiss">
        {{if .CanRejectStored}}<a class="button primary" href="{{buildPath "visits" .Stored.ID.String "reject"}}?revision={{.Stored.Revision}}">{{t "failures.rejectStored"}}</a>{{end}}
        <button class="button">{{t "failures.dismiss"}}</button>
        <span class="text-secondary">{{t "failures.dismissHint"}}</span>
      </form>
    </section>
    {{end}}
    {{with .Differences}}
    <section class="card table-card" id="differences">
      <header><h2>{{t "failures.differences"}}</h2></header>
      <table class="differences">
        <thead><tr><th>{{t "visits.changedValue"}}</th><th>{{t "failures.stored"}}</th><th>{{t "failures.sent"}}</th></tr></thead>
        {{template "differenceRows" .}}
      </table>
    </section>
    {{end}}
    <section class="card stack" id="submitted">
      <h2>{{t "failures.content"}}</h2>
      {{with .Values}}
      <dl class="details">{{range .}}<dt>{{.Label}}</dt> <dd>{{.Text}}</dd> {{end}}</dl>
      {{else}}
      <p class="text-secondary">{{t "failures.unreadable"}}</p>
      {{end}}
    </section>
  </div>
  <section class="card stack">
    <h2>{{t "visits.details"}}</h2>
    <dl class="details">
      {{if eq .Kind "visit"}}
      <dt>{{t "visits.receipt"}}</dt> <dd>{{or .ReceiptNumber "—"}}</dd>
      <dt>{{t "visits.venue"}}</dt> <dd>{{or .VenueName "—"}}</dd>
      {{end}}
      <dt>{{t "visits.collector"}}</dt> <dd>{{.CollectorName}}</dd>
      <dt>{{t "failures.firstAttempt"}}</dt> <dd>{{formatDateTime .FirstReceivedAt}}</dd>
      <dt>{{t "failures.lastAttempt"}}</dt> <dd>{{formatDateTime .LastReceivedAt}}</dd>
      <dt>{{t "failures.attempts"}}</dt> <dd>{{formatNumber .AttemptCount}}</dd>
    </dl>
    <details {{if not .Values}}open{{end}}>
      <summary>{{t "failures.technicalDetails"}}</summary>
      <pre>{{.Detail}}</pre>
      <pre id="body" tabindex="0">{{.Body}}</pre>
    </details>
  </section>
</div>
{{end}}
