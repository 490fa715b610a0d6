{{define "title"}}{{t "session.unsaved.title"}}{{end}}

{{define "content"}}
<form class="card stack" method="post" action="{{.Path}}">
  {{template "hiddenValues" .Values}}
  <p>{{t "session.unsaved.message"}}</p>
  <button class="button primary" autofocus>{{t "session.unsaved.send"}}</button>
</form>
{{end}}

{{define "publicFooter"}}<a href="/console">{{t "session.unsaved.discard"}}</a>{{end}}
