{{define "title"}}{{t "devices.title"}}{{end}}

{{define "content"}}
{{template "userTabs" "devices"}}
{{if or .Rows .IsFiltered}}
<form class="filters" role="search">
  {{template "textField" (.Filter.Field "search").WithLabel "users.search"}}
  {{template "searchButton"}}
</form>
{{end}}
{{if .Rows}}
<section class="card table-card">{{template "deviceTable" .}}</section>
{{template "pager" .}}
{{else if .IsFiltered}}
{{template "noResults"}}
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "phone"}}</span>
  <h2>{{t "devices.empty.title"}}</h2>
  <p>{{t "devices.empty.message"}}</p>
  <a class="button primary" href="/console/users/-/new">{{template "icon" "add"}}{{t "users.new"}}</a>
</section>
{{end}}
{{end}}
