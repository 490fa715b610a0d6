package storage

import (
	"github.com/google/uuid"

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

// insertVisitRecords stores the visit's counted readings, cash operations, payments and breakdowns.
func (b *Batch) insertVisitRecords(visit domain.StoredVisit) {
	counted := visit.GetCountedRecords()
	groups, err := domain.CalculateTermsGroups(counted.Terms, counted.Readings)
	b.addError(err)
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

	insertRecords(b, "readings", visit.ID, readings)
	insertRecords(b, "cash_ops", visit.ID, counted.CashOps)
	insertRecords(b, "payments", visit.ID, counted.Payments)
	insertRecords(b, "breakdowns", visit.ID, breakdowns)
}

// deleteVisitRecords removes what insertVisitRecords stored.
func (b *Batch) deleteVisitRecords(visitID uuid.UUID) {
	for _, table := range []string{"readings", "cash_ops", "payments", "breakdowns"} {
		b.queueWrite(b.builder.Table(table).Where("visit_id = ?", visitID).Delete(nil))
	}
}

// insertRecords needs one statement, because the contract allows no more than insertBatchSize records.
func insertRecords[T any](b *Batch, table string, visitID uuid.UUID, records []T) {
	if len(records) == 0 {
		return
	}
	rows := make([]recordRow[T], len(records))
	for index, record := range records {
		rows[index] = recordRow[T]{visitID, record}
	}
	b.queueWrite(b.builder.Table(table).Create(&rows))
}
