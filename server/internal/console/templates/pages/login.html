{{define "title"}}{{t "session.title"}}{{end}}

{{define "content"}}
<form class="card stack" method="post" action="/console/login">
  {{template "hiddenField" .Form.Field "next"}}
  {{if .Form.Values.unsavedForm}}
  {{template "hiddenField" .Form.Field "unsavedForm"}}
  <p class="banner warning" role="status">{{template "icon" "alert"}}{{t "session.expired"}}</p>
  {{end}}
  {{with .FailureCode}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t (print "session." .)}}</p>{{end}}
  <div class="field">
    <label for="username">{{t "field.username"}}</label>
    <input id="username" name="username" value="{{.Form.Values.username}}" autocomplete="username" autocapitalize="none" required autofocus>
  </div>
  <div class="field">
    <label for="password">{{t "field.password"}}</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required>
  </div>
  <button class="button primary">{{t "session.signIn"}}</button>
</form>
{{end}}

{{/* Changing the language loads another page, which would lose an unsaved form. */}}
{{define "publicFooter"}}{{if not .Page.Form.Values.unsavedForm}}{{template "languageSwitch" .}}{{end}}{{end}}
