{{define "title"}}{{t "terms.title"}}{{end}}

{{define "content"}}
{{with $count := len .ChangedRows}}
<form class="form" method="post">
  <input type="hidden" name="fingerprint" value="{{$.Fingerprint}}">
  {{if $.IsStale}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "terms.stale"}}</p>{{end}}
  {{with $.ChangeMachineCount}}<p class="banner warning">{{template "icon" "alert"}}{{t "terms.changeMachines" "Count" . "Number" (formatNumber .)}}</p>{{end}}
  <section class="card table-card">
    <header>
      <h2>{{t (print $.SectionName ".terms.willChange") "Count" $count "Number" (formatNumber $count)}}</h2>
      {{with $.UnchangedCount}}<span class="text-secondary">{{t "terms.unchanged" "Count" . "Number" (formatNumber .)}}</span>{{end}}
    </header>
    {{template "termsSample" $}}
  </section>
  <p class="text-secondary">{{t "terms.effect"}}</p>
  <div class="actions">
    <button class="button primary">{{t (print $.SectionName ".terms.confirm") "Count" $count "Number" (formatNumber $count)}}</button>
    <a class="button" href="{{$.FormURL}}">{{t "common.back"}}</a>
  </div>
</form>
{{else}}
<section class="card empty-state">
  <span class="tile success">{{template "icon" "check"}}</span>
  <h2>{{t "terms.nothingToChange"}}</h2>
  <p>{{t "terms.alreadySet"}}</p>
  <a class="button" href="{{.FormURL}}">{{t "common.back"}}</a>
</section>
{{end}}
{{end}}

{{define "termsSample"}}
<table>
  <thead>
    <tr>
      <th>{{t (print .SectionName ".details")}}</th>
      {{range $field, $_ := .Change}}<th class="number">{{t (print "terms." $field)}}</th>{{end}}
    </tr>
  </thead>
  <tbody>
    {{range $row := .SampleRows}}
    <tr>
      <td>{{.Name}}</td>
      {{range $field, $percent := $.Change}}
      <td class="number">
        <span class="text-secondary">{{template "ownPercent" $row.GetPercent $field}}</span>
        {{if $.Change.ChangesField $row $field}}→ <strong>{{template "ownPercent" $percent}}</strong>{{end}}
      </td>
      {{end}}
    </tr>
    {{end}}
  </tbody>
  {{with .RemainingCount}}
  <tfoot><tr><td class="text-secondary" colspan="3">{{t "terms.remaining" "Count" . "Number" (formatNumber .)}}</td></tr></tfoot>
  {{end}}
</table>
{{end}}
