package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetVisit returns a visit's current revision with its flags and its movements' states.
func (s *Service) GetVisit(ctx context.Context, id uuid.UUID) (domain.VisitDetail, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.VisitDetail, error) {
		return loadVisitDetail(ctx, tx, id)
	})
}

// ListVisits returns at most limit visits, newest first. limit must be positive.
// cursor is empty for the first page.
func (s *Service) ListVisits(ctx context.Context, filter domain.VisitFilter, cursor string, limit int) (domain.VisitPage, error) {
	before, err := domain.ParseCursor(cursor)
	if err != nil {
		return domain.VisitPage{}, err
	}
	var page domain.VisitPage
	err = s.store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		if page.Visits, err = tx.ListVisitSummaries(ctx, filter, before, limit+1); err != nil {
			return err
		}
		if len(page.Visits) > limit {
			page.Visits = page.Visits[:limit]
			last := page.Visits[limit-1]
			page.NextCursor = new(domain.HistoryPosition{EffectiveAt: last.EffectiveAt, ArrivalNumber: last.ArrivalNumber}.FormatCursor())
		}
		return attachFlags(ctx, tx, page.Visits)
	})
	return page, err
}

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

func attachFlags(ctx context.Context, tx *storage.Store, summaries []domain.VisitSummary) error {
	summariesByID := make(map[uuid.UUID]*domain.VisitSummary, len(summaries))
	for index := range summaries {
		summaries[index].Flags = []domain.Flag{}
		summariesByID[summaries[index].ID] = &summaries[index]
	}
	flags, err := tx.ListFlags(ctx, listKeys(summariesByID))
	for _, flag := range flags {
		summary := summariesByID[flag.VisitID]
		summary.Flags = append(summary.Flags, flag)
	}
	return err
}

func loadVisitDetail(ctx context.Context, tx *storage.Store, id uuid.UUID) (domain.VisitDetail, error) {
	visit, err := tx.GetVisit(ctx, id)
	if err != nil {
		return domain.VisitDetail{}, err
	}
	summary, err := tx.GetVisitSummary(ctx, id)
	if err != nil {
		return domain.VisitDetail{}, err
	}
	movements, err := tx.ListVisitMovements(ctx, id)
	if err != nil {
		return domain.VisitDetail{}, err
	}

	detail := domain.VisitDetail{Visit: visit.Visit, VisitOfficeFields: summary.VisitOfficeFields}
	detail.ClosedAt = visit.FirstClosedAt
	for index, movement := range detail.Movements {
		detail.Movements[index].State = domain.FindMovement(movements, movement.ID).State
	}
	detail.Flags, err = tx.ListFlags(ctx, []uuid.UUID{id})
	return detail, err
}
