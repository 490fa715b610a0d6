package storage

import (
	"context"
	"errors"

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
func (s *Store) StreamReportRows(ctx context.Context, request domain.ReportRequest, handleRow func(domain.ReportRow) error) (err error) {
	rows, err := s.selectReportRows(ctx, request).Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rows.Next() {
		var row domain.ReportRow
		if err := s.db.ScanRows(rows, &row); err != nil {
			return err
		}
		if err := handleRow(row); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (s *Store) selectReportRows(ctx context.Context, request domain.ReportRequest) *gorm.DB {
	report := reportQueries[request.Grouping]
	return s.db.WithContext(ctx).Table("(?) AS report", s.db.Raw(report.query, request.Period)).Order(report.order)
}
