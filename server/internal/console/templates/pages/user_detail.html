{{define "title"}}{{.DisplayName}}{{end}}

{{define "subtitle"}}
{{template "userStatus" .}}
<span>{{t (print "role." .Role)}} · {{.Username}}</span>
{{if eq .Role "office"}}<a href="/console/audit?userId={{.ID}}">{{t "users.showActivity"}}</a>
{{else}}<a href="/console/visits?userId={{.ID}}">{{t "venues.showVisits"}}</a>{{end}}
<a href="/console/audit?entity=user&amp;entityId={{.ID}}">{{t "audit.showChanges"}}</a>
{{end}}

{{define "actions"}}
{{if not .Active}}<a class="button" href="{{buildPath "users" .ID.String "reactivate"}}">{{t "common.reactivate"}}</a>
{{else if not .IsCurrentUser}}<a class="button" href="{{buildPath "users" .ID.String "deactivate"}}">{{t "common.deactivate"}}</a>{{end}}
<a class="button" href="{{buildPath "users" .ID.String "password"}}">{{t "users.password.action"}}</a>
<a class="button primary" href="{{buildPath "users" .ID.String "edit"}}">{{t "users.rename.action"}}</a>
{{end}}

{{define "content"}}
{{if .IsCurrentUser}}<p class="banner">{{template "icon" "users"}}{{t "users.ownAccount"}}</p>{{end}}
<section class="card table-card">
  <header><h2>{{t "devices.title"}}</h2></header>
  {{if .Devices.Rows}}{{template "deviceTable" .Devices}}{{else}}<p class="empty-note">{{t "users.noDevices"}}</p>{{end}}
</section>
{{template "pager" .Devices}}
{{end}}
