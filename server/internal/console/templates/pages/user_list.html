{{define "title"}}{{t "nav.users"}}{{end}}

{{define "actions"}}<a class="button primary" href="/console/users/-/new">{{template "icon" "add"}}{{t "users.new"}}</a>{{end}}

{{define "content"}}
{{template "userTabs" "users"}}
<form class="filters" role="search">
  {{template "textField" (.Filter.Field "search").WithLabel "users.search"}}
  {{template "filterField" (.Filter.Field "role").WithOptions .Roles}}
  {{template "filterField" (.Filter.Field "status").WithOptions .Statuses}}
  {{template "searchButton"}}
</form>
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "field.displayName"}}</th>
        <th>{{t "field.username"}}</th>
        <th>{{t "field.role"}}</th>
        <th>{{t "devices.lastSync"}}</th>
        <th>{{t "common.status"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><a href="{{buildPath "users" .ID.String}}">{{.DisplayName}}</a></td>
        <td>{{.Username}}</td>
        <td>{{t (print "role." .Role)}}</td>
        <td class="nowrap">{{if .LastSyncAt}}{{formatDateTime .LastSyncAt}}{{else if eq .Role "collector"}}{{t "common.never"}}{{else}}—{{end}}</td>
        <td>{{template "userStatus" .}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{template "pager" .}}
{{else}}
{{template "noResults"}}
{{end}}
{{if .NeedsFirstCollector}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "users"}}</span>
  <h2>{{t "users.empty.title"}}</h2>
  <p>{{t "users.empty.message"}}</p>
  <div class="actions">{{template "actions"}}</div>
</section>
{{end}}
{{end}}
