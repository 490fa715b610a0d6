package console

import (
	"slices"
	"strconv"

	"tallyroute/server/internal/domain"
)

const (
	pageSize      = 50
	maxPageNumber = 1_000_000

	refreshedParameter = "refreshed"
)

// listView is one page of a filtered list. The URLs are empty at the list's ends.
type listView[Row any] struct {
	Filter      *form
	IsFiltered  bool
	IsRefreshed bool // An action was refused, because the rows changed after the user saw them.
	Rows        []Row
	PreviousURL string
	NextURL     string
}

// getPageRequest reads the "page" parameter. An invalid one selects the first page.
func (r *request) getPageRequest() domain.PageRequest {
	number, _ := strconv.Atoi(r.Query("page"))
	return domain.PageRequest{Number: min(max(number, 1), maxPageNumber), Size: pageSize}
}

// getQueryChoice returns a query parameter that is one of choices, and the first choice otherwise.
func getQueryChoice[Value ~string](r *request, name string, choices []Value) Value {
	return choices[max(slices.Index(choices, Value(r.Query(name))), 0)]
}

func newListView[Row any](r *request, page domain.Page[Row]) listView[Row] {
	view := listView[Row]{Filter: r.parseForm(), IsRefreshed: r.Query(refreshedParameter) != "", Rows: page.Rows}
	for _, text := range view.Filter.Values {
		view.IsFiltered = view.IsFiltered || text != ""
	}
	number := r.getPageRequest().Number
	if number > 1 {
		view.PreviousURL = r.buildPageURL(number - 1)
	}
	if page.HasNext {
		view.NextURL = r.buildPageURL(number + 1)
	}
	return view
}

// redirectToRefreshedList shows the list at path with IsRefreshed set.
func (r *request) redirectToRefreshedList(path string) error {
	return r.redirect(path + "?" + refreshedParameter + "=true")
}

// buildPageURL returns the URL of another page of the current list.
func (r *request) buildPageURL(pageNumber int) string {
	query := r.Request.URL.Query()
	query.Set("page", strconv.Itoa(pageNumber))
	query.Del(refreshedParameter)
	return r.Request.URL.EscapedPath() + "?" + query.Encode()
}
