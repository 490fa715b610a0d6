{{define "title"}}{{t "machines.move.title" "Name" .Machine.Code}}{{end}}

{{define "subtitle"}}<span>{{t "machines.move.current"}} {{template "location" .Machine}}</span>{{end}}

{{define "content"}}
<div class="form">
  {{if .Form.IsStale}}<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "machines.move.stale" "Name" (or .Machine.VenueName (t "machines.warehouse"))}}</p>{{end}}
  {{template "pendingMovementBanner" .Machine}}
  <form class="filters" role="search">
    {{template "textField" (.Form.Field "search").WithLabel "machines.move.search"}}
    {{template "searchButton"}}
  </form>
  <form class="stack" method="post">
    <input type="hidden" name="origin" value="{{formatLocation .Machine.VenueID}}">
    <section class="card stack">
      {{if .HasNoMatch}}<p class="text-secondary">{{t "machines.move.noMatch"}} <a href="/console/venues/-/new">{{t "venues.new"}}</a></p>{{end}}
      {{with .Destinations}}{{template "radioField" (($.Form.Field "venueId").WithLabel "machines.move.destination").WithOptions .}}{{end}}
      {{if .HasMoreVenues}}<p class="text-secondary">{{t "machines.move.moreVenues"}}</p>{{end}}
    </section>
    <div class="actions">
      {{if .Destinations}}<button class="button primary">{{t "machines.move.confirm"}}</button>{{end}}
      <a class="button" href="{{buildPath "machines" .Machine.ID}}">{{t "common.cancel"}}</a>
    </div>
  </form>
</div>
{{end}}
