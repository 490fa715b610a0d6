package storage

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// HasMeterCorrection reports whether the correction with this id is already stored.
func (s *Store) HasMeterCorrection(ctx context.Context, id uuid.UUID) (bool, error) {
	return hasRow(s.db.WithContext(ctx).Table("meter_corrections").Where("id = ?", id))
}

// InsertMeterCorrection adds correction to a machine's history.
func (s *Store) InsertMeterCorrection(ctx context.Context, machineID string, correction domain.MeterCorrection, effectiveAt time.Time) error {
	type correctionRow struct {
		domain.MeterCorrection
		MachineID   string
		EffectiveAt time.Time
	}
	return s.db.WithContext(ctx).Table("meter_corrections").Create(&correctionRow{correction, machineID, effectiveAt}).Error
}

// ListAdjacentMeterEntries returns, by machine id, the reading or correction just before position
// and the one just after it.
func (s *Store) ListAdjacentMeterEntries(
	ctx context.Context, machineIDs []string, position domain.HistoryPosition,
) (previous, next map[string]*domain.MeterEntry, err error) {
	var rows []struct {
		domain.MeterEntry
		IsNext bool
	}
	err = s.db.WithContext(ctx).Raw(`
		SELECT entry.* FROM machines m, LATERAL (
			(SELECT *, false AS is_next FROM meter_history
			 WHERE machine_id = m.id AND (effective_at, arrival_number) < (@EffectiveAt, @ArrivalNumber)
			 ORDER BY effective_at DESC, arrival_number DESC LIMIT 1)
			UNION ALL
			(SELECT *, true FROM meter_history
			 WHERE machine_id = m.id AND (effective_at, arrival_number) > (@EffectiveAt, @ArrivalNumber)
			 ORDER BY effective_at, arrival_number LIMIT 1)
		) entry
		WHERE m.id IN @MachineIDs`, position, sql.Named("MachineIDs", machineIDs)).Scan(&rows).Error

	previous, next = map[string]*domain.MeterEntry{}, map[string]*domain.MeterEntry{}
	for _, row := range rows {
		if row.IsNext {
			next[row.MachineID] = &row.MeterEntry
		} else {
			previous[row.MachineID] = &row.MeterEntry
		}
	}
	return previous, next, err
}

// ListPreviousReadings returns, by visit id, the history entry just before the visit for each machine
// that it read, that is at its venue, or that a pending movement takes there.
func (s *Store) ListPreviousReadings(ctx context.Context, visitIDs []uuid.UUID) (map[uuid.UUID][]domain.PreviousReading, error) {
	if len(visitIDs) == 0 {
		return nil, nil
	}
	type previousReadingRow struct {
		VisitID uuid.UUID
		domain.PreviousReading
	}
	var rows []previousReadingRow
	err := s.db.WithContext(ctx).Raw(`
		SELECT v.id AS visit_id, m.id AS machine_id,
		       coalesce(entry.meter_in, m.opening_in) AS prev_in, coalesce(entry.meter_out, m.opening_out) AS prev_out
		FROM visits v
		CROSS JOIN LATERAL (
			SELECT machine_id FROM readings WHERE visit_id = v.id
			UNION SELECT id FROM machines WHERE venue_id = v.venue_id
			UNION SELECT machine_id FROM movements WHERE state = 'pending' AND destination_venue_id = v.venue_id
		) related
		JOIN machines m ON m.id = related.machine_id
		LEFT JOIN LATERAL (
			SELECT meter_in, meter_out FROM meter_history
			WHERE machine_id = m.id AND (effective_at, arrival_number) < (v.effective_at, v.arrival_number)
			ORDER BY effective_at DESC, arrival_number DESC LIMIT 1
		) entry ON true
		WHERE v.id IN ?
		ORDER BY m.id`, visitIDs).Scan(&rows).Error
	return groupRows(rows, func(row previousReadingRow) (uuid.UUID, domain.PreviousReading) {
		return row.VisitID, row.PreviousReading
	}), err
}
