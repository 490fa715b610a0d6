package storage

import (
	"context"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// GetReportTotals sums a period's visits and ledger entries over every venue.
func (s *Store) GetReportTotals(ctx context.Context, period domain.Period) (domain.ReportAmounts, error) {
	var totals domain.ReportAmounts
	err := s.db.WithContext(ctx).Raw(reportTotalsQuery, period).Scan(&totals).Error
	return totals, err
}

// ListReportRows returns one page of a report: groups by name, and visits and entries oldest first.
func (s *Store) ListReportRows(ctx context.Context, request domain.ReportRequest, page domain.PageRequest) (domain.Page[domain.ReportRow], error) {
	return findPage[domain.ReportRow](s.selectReportRows(ctx, request), page)
}

// StreamReportRows passes every row of a report to handleRow as it arrives, and stops at its first error.
func (s *Store) StreamReportRows(ctx context.Context, request domain.ReportRequest, handleRow func(domain.ReportRow) error) error {
	for row, err := range streamRows[domain.ReportRow](s.selectReportRows(ctx, request)) {
		if err != nil {
			return err
		}
		if err := handleRow(row); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) selectReportRows(ctx context.Context, request domain.ReportRequest) *gorm.DB {
	report := reportQueries[request.Grouping]
	return s.db.WithContext(ctx).Table("(?) AS report", s.db.Raw(report.query, request.Period)).Order(report.order)
}
