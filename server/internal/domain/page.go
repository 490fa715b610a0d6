package domain

// PageRequest selects Size rows of a list. The first page has Number 1.
type PageRequest struct {
	Number int
	Size   int
	// MaxRowCount, unless it is 0, requests Page.RowCount and limits it.
	MaxRowCount int
}

// Page is one page of a list.
type Page[T any] struct {
	Rows     []T
	HasNext  bool
	RowCount int // Of the whole list.
}
