{{define "title"}}{{t "nav.audit"}}{{end}}

{{define "subtitle"}}
{{- if .Filter.Values.entityId}}
{{with .Rows}}<span>{{t "audit.oneRecord" "Name" (index . 0).RecordName}}</span>{{end}}
<a href="/console/audit">{{t "audit.allRecords"}}</a>
{{end -}}
{{end}}

{{define "content"}}
<form class="filters" role="search">
  {{if .Filter.Values.entityId}}
  {{template "hiddenField" .Filter.Field "entity"}}
  {{template "hiddenField" .Filter.Field "entityId"}}
  {{else}}
  {{template "filterField" ((.Filter.Field "entity").WithLabel "audit.record").WithOptions .Entities}}
  {{end}}
  {{template "filterField" ((.Filter.Field "action").WithLabel "audit.action").WithOptions .Actions}}
  {{template "filterField" ((.Filter.Field "userId").WithLabel "audit.user").WithOptions .Users}}
  <div class="filters">
    {{template "dayRangeFields" .Filter}}
    {{template "searchButton"}}
  </div>
</form>
{{if .Rows}}
<section class="card table-card">
  <table class="audit-table">
    <thead>
      <tr>
        <th>{{t "audit.timeAndUser"}}</th>
        <th class="wide-column">{{t "audit.record"}}</th>
        <th>{{t "audit.change"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><span class="nowrap">{{formatDateTime .CreatedAt}}</span> <small>{{or .UserDisplayName (t "audit.commandLine")}}</small></td>
        <td>
          {{if .RecordPath}}<a href="{{.RecordPath}}">{{or .RecordName .EntityName}}</a>{{else}}{{.EntityName}}{{end}}
          {{if .RecordName}}<small>{{.EntityName}}</small>{{end}}
        </td>
        <td>
          <strong>{{.Action}}</strong>
          {{with .Changes}}
          <ul>
            {{range .}}<li><span class="text-secondary">{{.Label}}:</span> {{with .From}}{{.}} → {{end}}{{.To}}</li>
            {{end}}
          </ul>
          {{end}}
        </td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{template "pager" .}}
{{else}}
{{template "noResults"}}
{{end}}
{{end}}
