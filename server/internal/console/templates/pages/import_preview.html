{{define "title"}}{{t (print "import.preview." .Plan.Schema.Name)}}{{end}}

{{define "head"}}<link rel="stylesheet" href="/console/static/import.css">{{end}}

{{define "subtitle"}}
<span class="import-file-name">{{.FileName}}{{with .Plan.SheetName}} · {{t "import.sheet" "Name" .}}{{end}}</span>
{{if .Plan.IsWritable}}<span class="badge">{{t "import.notConfirmed"}}</span>{{end}}
{{end}}

{{define "actions"}}
{{if .Plan.IsWritable}}
<a class="button" href="{{buildPath "import" .Plan.Schema.Name}}">{{t "common.cancel"}}</a>
<form method="post">
  <input type="hidden" name="fingerprint" value="{{.Fingerprint}}">
  <button class="button primary">{{template "icon" "check"}}{{t "import.confirm"}}</button>
</form>
{{else}}
<a class="button primary" href="{{buildPath "import" .Plan.Schema.Name}}">{{template "icon" "import"}}{{t "import.uploadAgain"}}</a>
{{end}}
{{end}}

{{define "content"}}
{{if and .IsRefreshed .Plan.IsWritable}}<p class="banner warning" role="alert">{{template "icon" "alert"}}{{t "import.refreshed"}}</p>{{end}}
{{if .Plan.Errors.Count}}
<p class="banner danger" role="alert">{{template "icon" "alert"}}{{t "import.refused"}}</p>
<section class="card table-card" id="errors">
  <header><h2>{{t "import.errors"}}</h2><span class="badge danger">{{formatNumber .Plan.Errors.Count}}</span></header>
  {{template "importProblems" .Plan.Errors}}
</section>
{{template "importNotes" .Plan}}
{{else}}
{{if not .Plan.IsWritable}}<p class="banner" role="status">{{template "icon" "check"}}{{t "import.nothingToDo"}}</p>{{end}}
<nav class="import-outcomes" aria-label="{{t "import.outcome"}}">
  {{range .Outcomes}}
  <a class="card" href="?outcome={{.Outcome}}" {{if eq (print .Outcome) (index $.Filter.Values "outcome")}}aria-current="true"{{end}}>
    <span>{{t (print "import.count." (or .Outcome "all"))}}</span> <strong>{{formatNumber .RowCount}}</strong>
  </a>
  {{end}}
</nav>
{{template "importNotes" .Plan}}
{{if .Rows}}{{template "importRows" .}}{{else}}{{template "noResults"}}{{end}}
{{end}}
{{end}}

{{/* The argument is an importer.Plan. */}}
{{define "importNotes"}}
{{if or .IgnoredColumns .IgnoredSheets}}
<dl class="card import-ignored">
  {{with .IgnoredColumns}}
  <dt>{{t "import.ignoredColumns"}}</dt>
  <dd id="ignored-columns">{{range .}}<span class="badge warning">{{.ColumnName}}{{with .Header}} · {{.}}{{end}}</span> {{end}}</dd>
  {{end}}
  {{with .IgnoredSheets}}
  <dt>{{t "import.ignoredSheets"}}</dt>
  <dd>{{range .}}<span class="badge warning">{{.}}</span> {{end}}</dd>
  {{end}}
</dl>
{{end}}
{{if .Warnings.Count}}
<section class="card table-card import-warnings" id="warnings" tabindex="0" aria-label="{{t "import.warnings"}}">
  <header><h2>{{t "import.warnings"}}</h2><span class="badge warning">{{formatNumber .Warnings.Count}}</span></header>
  {{template "importProblems" .Warnings}}
</section>
{{end}}
{{end}}

{{/* The argument is an importer.Problems. A problem without a row concerns the whole file, and is the only one. */}}
{{define "importProblems"}}
{{$first := index .Listed 0}}
{{if $first.RowNumber}}
<table class="import-table">
  <thead>
    <tr><th class="number">{{t "import.row"}}</th><th>{{t "import.column"}}</th><th>{{t "import.value"}}</th><th>{{t "import.cause"}}</th></tr>
  </thead>
  <tbody>
    {{range .Listed}}
    <tr>
      <td class="number">{{.RowNumber}}</td>
      <td class="import-name"><strong>{{.ColumnName}}</strong>{{with .Header}} · {{.}}{{end}}</td>
      <td class="import-id"><code>{{.Text}}</code></td>
      <td>{{.TranslateCause getLocale}}</td>
    </tr>
    {{end}}
  </tbody>
</table>
{{else}}
<p class="import-message">{{$first.TranslateCause getLocale}}</p>
{{end}}
{{with .CountUnlisted}}<p class="import-message text-secondary">{{t "import.unlisted" "Number" (formatNumber .)}}</p>{{end}}
{{end}}

{{define "importRows"}}
<section class="card table-card" id="rows">
  <table class="import-table">
    <thead>
      <tr>
        <th class="number">{{t "import.row"}}</th>
        <th>{{t (print "import.record." .Plan.Schema.Name)}}</th>
        <th>{{t "import.outcome"}}</th>
        <th>{{t "import.values"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Rows}}
      <tr>
        <td class="number text-secondary">{{.RowNumber}}</td>
        <td class="import-name"><strong>{{.Name}}</strong> <small>{{.ID}}</small></td>
        <td><span class="badge {{if eq .Outcome "new"}}success{{else if eq .Outcome "unchanged"}}secondary{{end}}">{{t (print "import.outcome." .Outcome)}}</span></td>
        <td class="import-values">
          <dl>
            {{range .Changes}}
            <div><dt>{{.Label}}</dt> <dd>{{if .From}}<del>{{.From}}</del> → <ins>{{.To}}</ins>{{else}}{{.To}}{{end}}</dd></div>
            {{end}}
          </dl>
        </td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{template "pager" .}}
{{end}}
