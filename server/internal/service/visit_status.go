package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// defaultChangesPeriod is how far back GetVisitChanges reaches without a cursor.
const defaultChangesPeriod = 90 * 24 * time.Hour

// GetVisitChanges returns the actor's visits, movements and day reports updated at or after since.
// The zero time selects every day report, and the last 90 days of the rest.
func (s *Service) GetVisitChanges(ctx context.Context, actor domain.Actor, since time.Time) (domain.VisitChanges, error) {
	dayReportsSince := since
	if since.IsZero() {
		since = s.now().Add(-defaultChangesPeriod)
	}
	nextSince, err := s.store.GetSyncCursor(ctx)
	if err != nil {
		return domain.VisitChanges{}, err
	}

	changes := domain.VisitChanges{NextSince: nextSince}
	err = s.store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		if changes.Visits, err = tx.ListVisitStatusesUpdatedSince(ctx, actor.UserID, since); err != nil {
			return err
		}
		if changes.Movements, err = tx.ListMovementStatusesUpdatedSince(ctx, actor.UserID, since); err != nil {
			return err
		}
		if changes.DayReports, err = tx.ListDayReportStatusesUpdatedSince(ctx, actor.UserID, dayReportsSince); err != nil {
			return err
		}
		return attachPreviousReadings(ctx, tx, changes.Visits)
	})
	return changes, err
}

// attachPreviousReadings sets the PreviousReadings of every status: empty unless it is rejected.
func attachPreviousReadings(ctx context.Context, tx *storage.Store, statuses []domain.VisitStatus) error {
	var rejectedIDs []uuid.UUID
	for _, status := range statuses {
		if status.State == domain.VisitRejected {
			rejectedIDs = append(rejectedIDs, status.ID)
		}
	}
	previousReadings, err := tx.ListPreviousReadings(ctx, rejectedIDs)
	if err != nil {
		return err
	}
	for index, status := range statuses {
		statuses[index].PreviousReadings = append([]domain.PreviousReading{}, previousReadings[status.ID]...)
	}
	return nil
}
