package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

const maxInspectedFailures = 10

// InspectVisit returns CodeNotFound for an unknown id.
func (s *Service) InspectVisit(ctx context.Context, id uuid.UUID) (domain.VisitInspection, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (inspection domain.VisitInspection, err error) {
		if inspection.StoredVisit, err = tx.GetVisit(ctx, id); err != nil {
			return inspection, err
		}
		detail, err := loadVisitDetail(ctx, tx, id)
		if err != nil {
			return inspection, err
		}
		inspection.Visit, inspection.Flags, inspection.CollectorName = detail.Visit, detail.Flags, detail.UserDisplayName
		if inspection.Venue, err = tx.GetVenue(ctx, inspection.VenueID); err != nil {
			return inspection, err
		}
		err = attachVisitHistory(ctx, tx, &inspection)
		return inspection, err
	})
}

// attachVisitHistory sets the Revisions, the OpenFailures and the Names.
func attachVisitHistory(ctx context.Context, tx *storage.Store, inspection *domain.VisitInspection) error {
	failures, err := tx.ListFailedSubmissions(ctx,
		domain.FailedSubmissionFilter{VisitID: &inspection.ID}, domain.PageRequest{Number: 1, Size: maxInspectedFailures})
	if err != nil {
		return err
	}
	inspection.OpenFailures = failures.Rows
	if inspection.Revisions, err = tx.ListVisitRevisions(ctx, inspection.ID); err != nil {
		return err
	}

	var references nameReferences
	references.addFlags(inspection.Flags...)
	for _, revision := range inspection.Revisions {
		references.addVisit(revision.Content)
	}
	inspection.Names, err = references.loadNames(ctx, tx)
	return err
}
