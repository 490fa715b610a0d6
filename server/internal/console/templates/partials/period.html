{{/* The argument is a form with the fields "from" and "to". */}}
{{define "dayRangeFields"}}
<div class="day-range">
  {{template "dateField" (.Field "from").WithLabel "period.from"}}
  {{template "dateField" (.Field "to").WithLabel "period.to"}}
</div>
{{end}}

{{/* The argument is a formField. */}}
{{define "dateField"}}
<div class="field">{{template "fieldLabel" .}}<input type="date" {{template "controlAttributes" .}} value="{{.Value}}">{{template "fieldHelp" .}}</div>
{{end}}

{{/* The argument is a list of chip. */}}
{{define "chips"}}{{range .}}<a class="chip" href="{{.URL}}" {{if .IsCurrent}}aria-current="true"{{end}}>{{t .LabelID}}</a>{{end}}{{end}}

{{/* The argument is a periodView. */}}
{{define "customPeriodForm"}}
{{if .IsCustom}}
<form class="filters period-form">
  {{if .Form.Values.by}}{{template "hiddenField" .Form.Field "by"}}{{end}}
  {{template "dayRangeFields" .Form}}
  <button class="button primary">{{t "period.show"}}</button>
</form>
{{end}}
{{end}}
