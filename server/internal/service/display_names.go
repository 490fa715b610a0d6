package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// nameReferences collects the ids whose domain.DisplayNames a page needs.
type nameReferences struct {
	machineIDs []string
	venueIDs   []string
	visitIDs   []uuid.UUID
}

// addVisit also accepts a visit that failed validation.
func (references *nameReferences) addVisit(visit domain.Visit) {
	references.machineIDs = append(references.machineIDs, visit.ListMachineIDs()...)
	references.venueIDs = append(references.venueIDs, visit.VenueID)
	for _, movement := range visit.Movements {
		references.venueIDs = appendPointee(references.venueIDs, movement.TargetVenueID)
	}
}

func (references *nameReferences) addFlags(flags ...domain.Flag) {
	for _, flag := range flags {
		references.machineIDs = appendPointee(references.machineIDs, flag.MachineID)
		references.visitIDs = appendPointee(references.visitIDs, flag.RelatedVisitID)
		if venueID, hasVenue := flag.Detail["officeVenueId"].(string); hasVenue {
			references.venueIDs = append(references.venueIDs, venueID)
		}
	}
}

func (references *nameReferences) loadNames(ctx context.Context, tx *storage.Store) (domain.DisplayNames, error) {
	isUnstorable := func(id string) bool { return !domain.IsStorableText(id) }
	return tx.GetDisplayNames(ctx,
		slices.DeleteFunc(references.machineIDs, isUnstorable), slices.DeleteFunc(references.venueIDs, isUnstorable), references.visitIDs)
}

func appendPointee[T any](values []T, pointer *T) []T {
	if pointer == nil {
		return values
	}
	return append(values, *pointer)
}
