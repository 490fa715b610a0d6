{{define "title"}}{{t "users.new"}}{{end}}

{{define "content"}}
<form class="form" method="post">
  {{template "formHeader" .Form}}
  <section class="card field-grid">
    <div class="full-row">{{template "radioField" (.Form.Field "role").WithOptions .Roles}}</div>
    {{template "userNameFields" .Form}}
    {{template "newPasswordFields" .Form}}
  </section>
  <div class="actions">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button" href="/console/users">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
