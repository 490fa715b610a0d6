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

// GetOverview returns the figures of period, and what needs attention now. It reads its independent parts concurrently.
func (s *Service) GetOverview(ctx context.Context, period domain.Period) (overview domain.Overview, err error) {
	if overview.Setup, err = s.store.GetSetupProgress(ctx); err != nil {
		return overview, err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		overview.Totals, err = s.store.GetReportTotals(ctx, period)
		return err
	})
	group.Go(func() (err error) {
		overview.WeeklyNets, err = s.listWeeklyNets(ctx, period.GetLastDay())
		return err
	})
	group.Go(func() (err error) {
		overview.Attention, err = readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.Attention, error) { return s.loadAttention(ctx, tx) })
		return err
	})
	err = group.Wait()
	return overview, err
}

func (s *Service) listWeeklyNets(ctx context.Context, lastDay time.Time) ([]domain.PeriodNet, error) {
	var nets []domain.PeriodNet
	for _, week := range domain.ListWeeks(lastDay, overviewWeekCount) {
		netCents, err := s.store.SumNetCents(ctx, week)
		if err != nil {
			return nil, err
		}
		nets = append(nets, domain.PeriodNet{Period: week, NetCents: netCents})
	}
	return nets, nil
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
