package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

const maxInspectedFailures = 10

// ListVisitPage returns one numbered page of visits with their flags, newest first.
func (s *Service) ListVisitPage(
	ctx context.Context, filter domain.VisitFilter, page domain.PageRequest,
) (domain.Page[domain.VisitSummary], error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.Page[domain.VisitSummary], error) {
		visits, err := tx.ListVisitSummaryPage(ctx, filter, page)
		if err != nil {
			return visits, err
		}
		return visits, attachFlags(ctx, tx, visits.Rows)
	})
}

// ListCollectors returns the id and display name of every collector, by name.
func (s *Service) ListCollectors(ctx context.Context) ([]domain.User, error) {
	return s.store.ListCollectors(ctx)
}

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

// ReviewFlag records that the office has checked a flag. A flag that was recomputed in the meantime
// no longer has its id, and gives CodeStateConflict.
func (s *Service) ReviewFlag(ctx context.Context, actor domain.Actor, visitID uuid.UUID, flagID int64) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		flag, err := tx.LockFlag(ctx, visitID, flagID)
		switch {
		case err != nil:
			return err
		case flag == nil:
			return domain.Errorf(domain.CodeStateConflict, "visit %s has no flag with id=%d", visitID, flagID)
		case flag.ReviewedAt != nil:
			return nil
		}
		if err := tx.MarkFlagReviewed(ctx, flagID, s.now()); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionReviewFlag, entity: domain.EntityVisit, entityID: visitID.String(),
			after: map[string]any{"flag": flag.Code, "machineId": flag.MachineID, "amountCents": flag.AmountCents},
		})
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
