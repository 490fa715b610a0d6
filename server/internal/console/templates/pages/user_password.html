{{define "title"}}{{t "users.password.title" "Name" .DisplayName}}{{end}}

{{define "content"}}
<form class="form" method="post">
  {{template "formHeader" .Form}}
  <section class="card field-grid">
    <p class="full-row text-secondary">{{if .IsCurrentUser}}{{t "users.password.effectOnSelf"}}{{else}}{{t "users.password.effect" "Name" .DisplayName}}{{end}}</p>
    {{template "newPasswordFields" .Form}}
  </section>
  <div class="actions">
    <button class="button primary">{{t "users.password.action"}}</button>
    <a class="button" href="{{buildPath "users" .ID.String}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
