{{define "title"}}{{t "nav.movements"}}{{end}}

{{define "actions"}}
{{range .States}}<a class="chip" href="?state={{.}}" {{if eq . $.State}}aria-current="page"{{end}}>{{t (print "movements.tab." .)}}</a>{{end}}
{{end}}

{{define "content"}}
{{$isPending := eq .State "pending"}}
{{$applyLabel := t "movements.apply"}}
{{$cancelLabel := t "common.cancel"}}
{{if .IsRefreshed}}<p class="banner warning" role="alert">{{template "icon" "alert"}}{{t "movements.refreshed"}}</p>{{end}}
{{if .Rows}}
<section class="card table-card">
  <table>
    <thead>
      <tr>
        <th>{{t "machines.details"}}</th>
        <th>{{t "movements.origin"}}</th>
        <th>{{t "movements.target"}}</th>
        <th>{{t "movements.reported"}}</th>
        {{if $isPending}}<td></td>{{end}}
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td><a href="{{buildPath "machines" .MachineID}}">{{.MachineCode}}</a> <small>{{t (print "movementAction." .Action)}}</small></td>
        <td>
          {{template "location" .Origin}}
          {{if .IsSuperseded}}<small class="text-warning">{{t "movements.superseded"}}</small>
          {{else if and $isPending (not .IsMachineAtOrigin)}}<small class="text-warning">{{t "movements.elsewhere" "Name" (or .CurrentLocation.VenueName (t "machines.warehouse"))}}</small>{{end}}
        </td>
        <td>{{template "location" .Target}}</td>
        <td><span class="nowrap">{{formatDateTime .EffectiveAt}}</span> {{template "visitReference" .}}</td>
        {{if $isPending}}
        <td class="row-actions screen-only">
          <form method="post" action="{{buildPath "movements" .ID.String "apply"}}">
            <input type="hidden" name="origin" value="{{formatLocation .CurrentLocation.VenueID}}">
            <input type="hidden" name="venueId" value="{{formatLocation .Target.VenueID}}">
            <button class="button small primary" aria-label="{{$applyLabel}} {{.MachineCode}}">{{$applyLabel}}</button>
            <a class="button small" href="{{buildPath "movements" .ID.String "cancel"}}" aria-label="{{$cancelLabel}} {{.MachineCode}}">{{$cancelLabel}}</a>
          </form>
        </td>
        {{end}}
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{template "pager" .}}
{{else if .PreviousURL}}
{{template "noResults"}}
{{else}}
<section class="card empty-state">
  <span class="tile">{{template "icon" "movements"}}</span>
  <h2>{{t (print "movements.empty." .State)}}</h2>
  <p>{{t "movements.empty.message"}}</p>
  <a class="button" href="/console/machines">{{t "machines.showAll"}}</a>
</section>
{{end}}
{{end}}
