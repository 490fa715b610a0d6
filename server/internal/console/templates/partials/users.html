{{/* The argument is the current tab: "users" or "devices". */}}
{{define "userTabs"}}
<nav class="actions" aria-label="{{t "nav.users"}}">
  <a class="chip" href="/console/users" {{if eq . "users"}}aria-current="page"{{end}}>{{t "nav.users"}}</a>
  <a class="chip" href="/console/users/-/devices" {{if eq . "devices"}}aria-current="page"{{end}}>{{t "devices.title"}}</a>
</nav>
{{end}}

{{define "userStatus"}}{{if .Active}}<span class="badge success">{{t "status.active"}}</span>{{else}}<span class="badge secondary">{{t "status.inactive"}}</span>{{end}}{{end}}

{{/* The argument is a form. */}}
{{define "newPasswordFields"}}
{{template "passwordField" (.Field "password").WithHint "users.hint.password"}}
{{template "passwordField" (.Field "repeatedPassword").WithLabel "users.repeatedPassword"}}
{{end}}

{{/* The argument is a form. */}}
{{define "userNameFields"}}
{{template "textField" (.Field "displayName").WithHint "users.hint.displayName"}}
{{template "textField" (.Field "username").WithHint "users.hint.username"}}
{{end}}

{{/* The argument is a deviceListView. */}}
{{define "deviceTable"}}
<table>
  <thead>
    <tr>
      <th>{{t "devices.phone"}}</th>
      <th>{{t "devices.lastLogin"}}</th>
      <th>{{t "devices.lastSync"}}</th>
      <th>{{t "common.status"}}</th>
      <td></td>
    </tr>
  </thead>
  <tbody>
    {{range .Rows}}
    {{$name := t "devices.name" "Series" .FormatReceiptSeries}}
    {{$path := buildPath "users" "-" "devices" (print .ReceiptSeries)}}
    <tr>
      <td><strong>{{$name}}</strong> <small>{{.ID}}</small></td>
      <td><a href="{{buildPath "users" .LastUserID.String}}">{{.UserDisplayName}}</a> <small>{{formatDateTime .LastLoginAt}}</small></td>
      <td>{{with .LastSyncAt}}{{with countDays . $.Now}}{{t "devices.daysAgo" "Count" .}}{{else}}{{t "devices.today"}}{{end}} <small>{{formatDateTime .}}</small>{{else}}{{t "common.never"}}{{end}}</td>
      <td>
        {{- if .RevokedAt}}<span class="badge danger">{{t "devices.revoked"}}</span>
        {{- else if .UserActive}}<span class="badge success">{{t "status.active"}}</span>
        {{- else}}<span class="badge secondary">{{t "devices.inactiveUser"}}</span>{{end -}}
      </td>
      <td class="row-actions screen-only">
        {{- if .RevokedAt}}<a class="button small" href="{{$path}}/reactivate" aria-label="{{t "devices.restore"}} {{$name}}">{{t "devices.restore"}}</a>
        {{- else}}<a class="button small danger" href="{{$path}}/deactivate" aria-label="{{t "devices.revoke"}} {{$name}}">{{t "devices.revoke"}}</a>{{end -}}
      </td>
    </tr>
    {{end}}
  </tbody>
</table>
{{end}}
