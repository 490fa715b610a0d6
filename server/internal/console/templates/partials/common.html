{{/* The argument is a symbol id of static/icons.svg. */}}
{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="/console/static/icons.svg#{{.}}"/></svg>{{end}}

{{/* The argument is a debt in cents. A negative one is the venue's credit. */}}
{{define "debt"}}{{if lt . 0}}<span class="text-accent">{{t "venues.credit" "Amount" (formatMoney (negate .))}}</span>{{else}}{{formatMoney .}}{{end}}{{end}}

{{/* The argument is a listView. */}}
{{define "pager"}}
{{if or .PreviousURL .NextURL}}
<nav class="pager" aria-label="{{t "pager.label"}}">
  {{with .PreviousURL}}<a class="button" rel="prev" href="{{.}}">{{t "pager.previous"}}</a>{{end}}
  {{with .NextURL}}<a class="button" rel="next" href="{{.}}">{{t "pager.next"}}</a>{{end}}
</nav>
{{end}}
{{end}}

{{define "noResults"}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "search"}}</span>
  <h2>{{t "common.noResults"}}</h2>
  <a class="button" href="?">{{t "common.clearFilters"}}</a>
</section>
{{end}}

{{define "printButton"}}<button class="button" type="button" data-print data-requires-script hidden>{{template "icon" "print"}}{{t "common.print"}}</button>{{end}}

{{define "searchButton"}}<button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>{{end}}
