{{/* The argument is a form. Every form that calls mergeInput starts with this. */}}
{{define "formHeader"}}
<input type="hidden" name="original" value="{{.EncodeOriginal}}">
{{if .HasErrors}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "form.invalid"}}</p>{{end}}
{{end}}

{{/* The argument is a url.Values. */}}
{{define "hiddenValues"}}{{range $name, $texts := .}}{{range $texts}}<input type="hidden" name="{{$name}}" value="{{.}}">{{end}}{{end}}{{end}}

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

{{define "textareaField"}}
<div class="field">{{template "fieldLabel" .}}<textarea {{template "controlAttributes" .}} rows="3">{{.Value}}</textarea>{{template "fieldHelp" .}}</div>
{{end}}

{{/* A submitted password is never sent back. */}}
{{define "passwordField"}}
<div class="field">{{template "fieldLabel" .}}<input type="password" {{template "controlAttributes" .}} autocomplete="new-password">{{template "fieldHelp" .}}</div>
{{end}}

{{define "hiddenField"}}<input type="hidden" name="{{.Name}}" value="{{.Value}}">{{end}}

{{define "radioField"}}
<fieldset class="field" aria-describedby="field-{{.Name}}-help">
  <legend>{{t .LabelID}}</legend>
  <div class="choices">
    {{range .Options}}
    <label class="choice">
      <input type="radio" name="{{$.Name}}" value="{{.Value}}" {{if eq .Value $.Value}}checked{{end}} {{if $.ErrorMessage}}autofocus{{end}}>
      <span>{{.Label}}{{with .Hint}} <small>{{.}}</small>{{end}}</span>
    </label>
    {{end}}
  </div>
  {{template "fieldHelp" .}}
</fieldset>
{{end}}
