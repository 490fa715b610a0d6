package service

import (
	"maps"
	"slices"
)

func listKeys[K comparable, V any](values map[K]V) []K {
	return slices.Collect(maps.Keys(values))
}

func indexByKey[K comparable, V any](values []V, getKey func(V) K) map[K]V {
	valuesByKey := make(map[K]V, len(values))
	for _, value := range values {
		valuesByKey[getKey(value)] = value
	}
	return valuesByKey
}
