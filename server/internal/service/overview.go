package service

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

const (
	overviewWeekCount = 12
	// maxSyncInterval is longer than a weekend.
	maxSyncInterval = 72 * time.Hour
)

// GetOverview returns the figures of period, and what needs attention now. It reads the two concurrently.
func (s *Service) GetOverview(ctx context.Context, period domain.Period) (domain.Overview, error) {
	var overview domain.Overview
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		overview.PeriodFigures, err = readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.PeriodFigures, error) {
			return loadPeriodFigures(ctx, tx, period)
		})
		return err
	})
	group.Go(func() (err error) {
		if overview.Setup, err = s.store.GetSetupProgress(ctx); err != nil {
			return err
		}
		overview.Attention, err = readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.Attention, error) { return s.loadAttention(ctx, tx) })
		return err
	})
	err := group.Wait()
	return overview, err
}

func loadPeriodFigures(ctx context.Context, tx *storage.Store, period domain.Period) (figures domain.PeriodFigures, err error) {
	for _, week := range domain.ListWeeks(period.GetLastDay(), overviewWeekCount) {
		netCents, err := tx.SumNetCents(ctx, week)
		if err != nil {
			return figures, err
		}
		figures.WeeklyNets = append(figures.WeeklyNets, domain.PeriodNet{Period: week, NetCents: netCents})
	}
	figures.Totals, err = tx.GetReportTotals(ctx, period)
	return figures, err
}

func (s *Service) loadAttention(ctx context.Context, tx *storage.Store) (attention domain.Attention, err error) {
	page := domain.PageRequest{Number: 1, Size: 1, MaxRowCount: domain.MaxAttentionCount + 1}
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
	if attention.FlaggedVisits, err = tx.ListFlaggedVisits(ctx, page.MaxRowCount); err != nil {
		return attention, err
	}

	var references nameReferences
	for _, visit := range attention.FlaggedVisits.Rows {
		references.addFlags(visit.Flag)
	}
	attention.Names, err = references.loadNames(ctx, tx)
	return attention, err
}
