package domain

// PageRequest selects Size rows of a list. The first page has Number 1.
type PageRequest struct {
	Number int
	Size   int
}

// Page is one page of a list.
type Page[T any] struct {
	Rows    []T
	HasNext bool
}
