{{define "title"}}{{t (print .MessagePrefix ".title") "Name" .Name}}{{end}}

{{define "content"}}
<form class="form" method="post">
  <section class="card callout">
    {{if .IsDestructive}}<span class="tile danger">{{template "icon" "alert"}}</span>{{else}}<span class="tile">{{template "icon" "check"}}</span>{{end}}
    <p>{{t (print .MessagePrefix ".message") "Name" .Name}}</p>
  </section>
  <div class="actions">
    <button class="button {{if .IsDestructive}}danger{{else}}primary{{end}}">{{t (print .MessagePrefix ".confirm")}}</button>
    <a class="button" href="{{.CancelPath}}">{{t "common.back"}}</a>
  </div>
</form>
{{end}}
