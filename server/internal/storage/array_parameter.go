package storage

import "github.com/jackc/pgx/v5/pgtype"

// newArrayParameter binds values as one array. GORM expands a slice to a parameter for each element.
func newArrayParameter[T any](values []T) pgtype.Array[T] {
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}, Valid: true}
}
