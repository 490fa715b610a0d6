{{define "title"}}{{t "users.rename.title" "Name" .DisplayName}}{{end}}

{{define "content"}}
<form class="form" method="post">
  {{template "formHeader" .Form}}
  <section class="card field-grid">{{template "userNameFields" .Form}}</section>
  <div class="actions">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button" href="{{buildPath "users" .ID.String}}">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
