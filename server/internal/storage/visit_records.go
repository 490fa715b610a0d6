package storage

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

type recordRow[T any] struct {
	VisitID uuid.UUID
	Record  T `gorm:"embedded"`
}

type readingColumns struct {
	domain.SettledReading
	domain.HistoryPosition
}

type breakdownColumns struct {
	domain.Breakdown
	domain.HistoryPosition
}

// InsertVisitRecords stores the visit's counted readings, cash operations, payments and breakdowns.
func (s *Store) InsertVisitRecords(ctx context.Context, visit domain.StoredVisit) error {
	counted := visit.GetCountedRecords()
	groups, err := domain.CalculateTermsGroups(counted.Terms, counted.Readings)
	if err != nil {
		return err
	}
	var readings []readingColumns
	for _, group := range groups {
		for _, reading := range group.Readings {
			readings = append(readings, readingColumns{reading, visit.HistoryPosition})
		}
	}
	var breakdowns []breakdownColumns
	for _, breakdown := range counted.Breakdowns {
		breakdowns = append(breakdowns, breakdownColumns{breakdown, visit.HistoryPosition})
	}

	db := s.db.WithContext(ctx)
	if err := insertRecords(db, "readings", visit.ID, readings); err != nil {
		return err
	}
	if err := insertRecords(db, "cash_ops", visit.ID, counted.CashOps); err != nil {
		return err
	}
	if err := insertRecords(db, "payments", visit.ID, counted.Payments); err != nil {
		return err
	}
	return insertRecords(db, "breakdowns", visit.ID, breakdowns)
}

// DeleteVisitRecords removes what InsertVisitRecords stored.
func (s *Store) DeleteVisitRecords(ctx context.Context, visitID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		WITH deleted_readings AS (DELETE FROM readings WHERE visit_id = @VisitID),
		     deleted_cash_ops AS (DELETE FROM cash_ops WHERE visit_id = @VisitID),
		     deleted_payments AS (DELETE FROM payments WHERE visit_id = @VisitID)
		DELETE FROM breakdowns WHERE visit_id = @VisitID`, sql.Named("VisitID", visitID)).Error
}

func insertRecords[T any](db *gorm.DB, table string, visitID uuid.UUID, records []T) error {
	rows := make([]recordRow[T], len(records))
	for index, record := range records {
		rows[index] = recordRow[T]{visitID, record}
	}
	return insertRows(db, table, rows)
}
