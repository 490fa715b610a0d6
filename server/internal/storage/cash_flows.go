package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

type cashFlowsByVisit = map[domain.UserVisitKey]domain.CashFlows

// GetVisitCashFlows covers every visit that has an entry in one of reports.
func (s *Store) GetVisitCashFlows(ctx context.Context, reports ...domain.StoredDayReport) (flows domain.VisitCashFlows, err error) {
	var visitIDs []uuid.UUID
	for _, report := range reports {
		for _, entry := range report.Entries {
			visitIDs = append(visitIDs, entry.VisitID)
		}
	}
	db := s.db.WithContext(ctx)
	if flows.Reported, err = sumReportedFlows(db, visitIDs); err != nil {
		return flows, err
	}
	flows.Stored, err = sumStoredFlows(db, visitIDs)
	return flows, err
}

// ListUnreportedCash returns one row for each collector with an unreported visit at or after since, oldest visit first.
func (s *Store) ListUnreportedCash(ctx context.Context, since time.Time) ([]domain.UnreportedCash, error) {
	db := s.db.WithContext(ctx)
	var visitIDs []uuid.UUID
	err := db.Table("visits").Where(`effective_at >= ? AND (state <> 'voided' OR keep_cash_entries)
		AND NOT EXISTS (SELECT FROM day_report_entries e WHERE e.visit_id = visits.id AND e.user_id = visits.user_id)`, since).
		Pluck("id", &visitIDs).Error
	if err != nil || len(visitIDs) == 0 {
		return nil, err
	}
	var rows []domain.UnreportedCash
	err = db.Raw(`
		SELECT user_id, display_name AS user_display_name, count(*) AS visit_count, min(effective_at) AS first_visit_at
		FROM visits JOIN users ON users.id = user_id WHERE visits.id = ANY(?)
		GROUP BY user_id, display_name ORDER BY first_visit_at, user_id`, newArrayParameter(visitIDs)).Scan(&rows).Error
	if err != nil {
		return nil, err
	}

	flowsByVisit, err := sumStoredFlows(db, visitIDs)
	flowsByUserID := map[uuid.UUID]domain.CashFlows{}
	for key, flows := range flowsByVisit {
		flowsByUserID[key.UserID] = flowsByUserID[key.UserID].Add(flows)
	}
	for index, row := range rows {
		rows[index].Flows = flowsByUserID[row.UserID]
	}
	return rows, err
}

func sumReportedFlows(db *gorm.DB, visitIDs []uuid.UUID) (cashFlowsByVisit, error) {
	var entries []dayReportEntryRow
	err := db.Table("day_report_entries").Where("visit_id = ANY(?)", newArrayParameter(visitIDs)).Find(&entries).Error
	sums := cashFlowsByVisit{}
	for _, entry := range entries {
		sums[entry.UserVisitKey] = sums[entry.UserVisitKey].Add(entry.Flows)
	}
	return sums, err
}

func sumStoredFlows(db *gorm.DB, visitIDs []uuid.UUID) (cashFlowsByVisit, error) {
	flowsByVisitID := map[uuid.UUID]domain.CashFlows{}
	if err := addRecordFlows[domain.Payment](db.Table("payments"), visitIDs, flowsByVisitID); err != nil {
		return nil, err
	}
	if err := addRecordFlows[domain.CashOp](db.Table("cash_ops"), visitIDs, flowsByVisitID); err != nil {
		return nil, err
	}
	var keys []domain.UserVisitKey
	err := db.Table("visits").Select("user_id, id AS visit_id").Where("id = ANY(?)", newArrayParameter(visitIDs)).Find(&keys).Error
	sums := cashFlowsByVisit{}
	for _, key := range keys {
		sums[key] = flowsByVisitID[key.VisitID]
	}
	return sums, err
}

func addRecordFlows[Record interface{ GetCashFlows() domain.CashFlows }](
	table *gorm.DB, visitIDs []uuid.UUID, sums map[uuid.UUID]domain.CashFlows,
) error {
	var rows []struct {
		VisitID uuid.UUID
		Record  Record `gorm:"embedded"`
	}
	err := table.Where("visit_id = ANY(?)", newArrayParameter(visitIDs)).Find(&rows).Error
	for _, row := range rows {
		sums[row.VisitID] = sums[row.VisitID].Add(row.Record.GetCashFlows())
	}
	return err
}
