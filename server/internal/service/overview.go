package service

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

const (
	overviewWeekCount = 12
	// maxSyncInterval is longer than a weekend.
	maxSyncInterval = 72 * time.Hour
)

// GetOverview returns the figures of period, and what needs attention now.
func (s *Service) GetOverview(ctx context.Context, period domain.Period) (domain.Overview, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (overview domain.Overview, err error) {
		if overview.Setup, err = tx.GetSetupProgress(ctx); err != nil {
			return overview, err
		}
		if overview.Totals, err = tx.GetReportTotals(ctx, period); err != nil {
			return overview, err
		}
		for _, week := range domain.ListWeeks(period.GetLastDay(), overviewWeekCount) {
			netCents, err := tx.SumNetCents(ctx, week)
			if err != nil {
				return overview, err
			}
			overview.WeeklyNets = append(overview.WeeklyNets, domain.PeriodNet{Period: week, NetCents: netCents})
		}
		overview.Attention, err = s.loadAttention(ctx, tx)
		return overview, err
	})
}

func (s *Service) loadAttention(ctx context.Context, tx *storage.Store) (attention domain.Attention, err error) {
	page := domain.PageRequest{Number: 1, Size: domain.MaxAttentionItems}
	if attention.FailedSubmissions, err = tx.ListFailedSubmissions(ctx, domain.FailedSubmissionFilter{}, page); err != nil {
		return attention, err
	}
	if attention.UnconfirmedDayReports, err = tx.ListDayReports(ctx, domain.DayReportFilter{State: domain.DayReportUnconfirmed}, page); err != nil {
		return attention, err
	}
	if attention.PendingMovements, err = tx.ListMovements(ctx, domain.MovementPending, page); err != nil {
		return attention, err
	}
	if attention.OpenBreakdowns, err = tx.ListOpenBreakdownSummaries(ctx, domain.MachineFilter{}, page); err != nil {
		return attention, err
	}
	if attention.DueVenues, err = tx.ListVenues(ctx, domain.VenueFilter{Status: domain.VenueDue}, s.now(), page); err != nil {
		return attention, err
	}
	if attention.UnsyncedDevices, err = tx.ListUnsyncedDevices(ctx, s.now().Add(-maxSyncInterval), page); err != nil {
		return attention, err
	}
	if attention.FlaggedVisits, err = loadVisitPage(ctx, tx, domain.VisitFilter{Flagged: true}, page); err != nil {
		return attention, err
	}

	var references nameReferences
	for _, visit := range attention.FlaggedVisits.Rows {
		references.addFlags(visit.Flags)
	}
	attention.Names, err = references.loadNames(ctx, tx)
	return attention, err
}
