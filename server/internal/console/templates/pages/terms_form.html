{{define "title"}}{{t "terms.title"}}{{end}}

{{define "content"}}
{{if .SelectedCount}}
<form class="form" action="{{buildPath .SectionName "-" "terms" "confirm"}}">
  {{template "hiddenValues" .Selection}}
  <section class="card field-grid">
    <h2>{{t (print .SectionName ".terms.selected") "Count" .SelectedCount "Number" (formatNumber .SelectedCount)}}</h2>
    <p class="full-row text-secondary">{{t "terms.hint"}} {{t (print .SectionName ".terms.hint")}}</p>
    {{range .Fields}}
    <div class="stack">
      {{template "numberField" $.Form.Field .}}
      {{if eq $.SectionName "machines"}}{{template "checkboxField" ($.Form.Field (print . "Inherited")).WithLabel (print "terms.inherit." .)}}{{end}}
    </div>
    {{end}}
  </section>
  <div class="actions">
    <button class="button primary">{{t "terms.continue"}}</button>
    <a class="button" href="{{buildPath .SectionName}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" .SectionName}}</span>
  <h2>{{t "terms.empty.title"}}</h2>
  <p>{{t "terms.empty.message"}}</p>
  <a class="button" href="{{buildPath .SectionName}}">{{t "common.back"}}</a>
</section>
{{end}}
{{end}}
