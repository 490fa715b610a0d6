{{/* The argument is a form with the fields "from" and "to". */}}
{{define "dayRangeFields"}}
{{template "dateField" (.Field "from").WithLabel "period.from"}}
{{template "dateField" (.Field "to").WithLabel "period.to"}}
{{end}}

{{/* The argument is a formField. */}}
{{define "dateField"}}
<div class="field">{{template "fieldLabel" .}}<input type="date" {{template "controlAttributes" .}} value="{{.Value}}">{{template "fieldHelp" .}}</div>
{{end}}
