package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetReport returns one page of a report.
func (s *Service) GetReport(ctx context.Context, request domain.ReportRequest, page domain.PageRequest) (domain.Report, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (report domain.Report, err error) {
		if report.Totals, err = tx.GetReportTotals(ctx, request.Period); err != nil {
			return report, err
		}
		report.Page, err = tx.ListReportRows(ctx, request, page)
		return report, err
	})
}

// StreamReport passes every row of a report to handleRow, and returns the totals of the same snapshot.
func (s *Service) StreamReport(
	ctx context.Context, request domain.ReportRequest, handleRow func(domain.ReportRow) error,
) (domain.ReportAmounts, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.ReportAmounts, error) {
		totals, err := tx.GetReportTotals(ctx, request.Period)
		if err != nil {
			return totals, err
		}
		return totals, tx.StreamReportRows(ctx, request, handleRow)
	})
}
