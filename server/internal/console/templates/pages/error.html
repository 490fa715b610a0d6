{{define "title"}}{{t (printf "error.%d.title" .)}}{{end}}

{{define "content"}}
<section class="card empty-state">
  <span class="tile warning">{{template "icon" "alert"}}</span>
  <p>{{t (printf "error.%d.message" .)}}</p>
  <a class="button" href="/console">{{t "error.home"}}</a>
</section>
{{end}}
