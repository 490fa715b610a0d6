{{/* The argument is a form. Every form that calls mergeInput starts with this. */}}
{{define "formHeader"}}
<input type="hidden" name="original" value="{{.EncodeOriginal}}">
{{if .HasErrors}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "form.invalid"}}</p>{{end}}
{{end}}

{{/* The argument of each template below is a formField. */}}
{{define "controlAttributes"}}id="field-{{.Name}}" name="{{.Name}}" aria-describedby="field-{{.Name}}-help" {{if .ErrorMessage}}aria-invalid="true" autofocus=""{{end}}{{end}}

{{define "fieldLabel"}}<label for="field-{{.Name}}">{{t .LabelID}}</label>{{end}}

{{define "fieldHelp"}}
<div class="field-help" id="field-{{.Name}}-help">
  {{- with .ErrorMessage}}<p class="field-error">{{.}}</p>{{end}}
  {{- with .HintID}}<p>{{t .}}</p>{{end -}}
</div>
{{end}}

{{define "textField"}}
<div class="field">{{template "fieldLabel" .}}<input {{template "controlAttributes" .}} value="{{.Value}}" autocomplete="off">{{template "fieldHelp" .}}</div>
{{end}}

{{define "numberField"}}
<div class="field">{{template "fieldLabel" .}}<input {{template "controlAttributes" .}} value="{{.Value}}" inputmode="decimal" autocomplete="off">{{template "fieldHelp" .}}</div>
{{end}}

{{define "options"}}{{range .Options}}<option value="{{.Value}}" {{if eq .Value $.Value}}selected{{end}}>{{.Label}}</option>{{end}}{{end}}

{{define "selectField"}}
<div class="field">{{template "fieldLabel" .}}<select {{template "controlAttributes" .}}>{{template "options" .}}</select>{{template "fieldHelp" .}}</div>
{{end}}

{{define "filterField"}}
<div class="field">{{template "fieldLabel" .}}<select {{template "controlAttributes" .}}><option value="">{{t "common.all"}}</option>{{template "options" .}}</select>{{template "fieldHelp" .}}</div>
{{end}}

{{define "checkboxField"}}
<div class="field checkbox"><input type="checkbox" {{template "controlAttributes" .}} value="true" {{if .Value}}checked{{end}}>{{template "fieldLabel" .}}{{template "fieldHelp" .}}</div>
{{end}}
