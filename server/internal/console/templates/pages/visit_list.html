{{define "title"}}{{t "nav.visits"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="/console/static/visits.css">{{end}}

{{define "subtitle"}}{{with .VenueName}}<a href="{{buildPath "venues" $.Filter.Values.venueId}}">{{.}}</a> <a class="quiet" href="/console/visits">{{t "visits.allVenues"}}</a>{{end}}{{end}}

{{define "actions"}}<a class="button" href="/console/visits/-/failed">{{t "failures.title"}}</a>{{end}}

{{define "content"}}
{{if .HasOpenFailures}}
<p class="banner warning">{{template "icon" "alert"}}<span>{{t "visits.hasFailures"}} <a href="/console/visits/-/failed">{{t "visits.seeFailures"}}</a></span></p>
{{end}}
{{if or .Rows .IsFiltered}}
<form class="filters visit-filters" role="search">
  {{if .VenueName}}{{template "hiddenField" .Filter.Field "venueId"}}{{end}}
  {{template "textField" (.Filter.Field "search").WithLabel "visits.search"}}
  {{template "filterField" ((.Filter.Field "userId").WithLabel "visits.collector").WithOptions .Collectors}}
  {{template "filterField" ((.Filter.Field "state").WithLabel "common.status").WithOptions .States}}
  {{template "dayRangeFields" .Filter}}
  {{template "checkboxField" (.Filter.Field "flagged").WithLabel "visits.flaggedOnly"}}
  {{template "searchButton"}}
</form>
{{end}}
{{if .Rows}}
<section class="card table-card">{{template "visitTable" .Rows}}</section>
{{template "pager" .}}
{{else if .IsFiltered}}
{{if not .Filter.HasErrors}}{{template "noResults"}}{{end}}
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "visits"}}</span>
  <h2>{{t "visits.empty.title"}}</h2>
  <p>{{t "visits.empty.message"}}</p>
  <a class="button primary" href="/console/overview">{{t "visits.empty.action"}}</a>
</section>
{{end}}
{{end}}
