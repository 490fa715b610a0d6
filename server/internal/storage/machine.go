package storage

import (
	"context"
	"encoding/json"
	"fmt"
	"iter"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// machineFieldColumns are the columns that domain.MachineFields determines.
var machineFieldColumns = []string{
	"venue_id", "code", "kind", "serial", "meter_multiplier", "meter_digits", "status",
	"tax_rate_pct", "manager_share_pct", "search_text",
}

// GetMachine returns CodeNotFound for an unknown id.
func (s *Store) GetMachine(ctx context.Context, id string) (domain.Machine, error) {
	return takeRow[domain.Machine](s.db.WithContext(ctx).Where("id = ?", id), "machine", id)
}

// HasMachine reports whether id exists.
func (s *Store) HasMachine(ctx context.Context, id string) (bool, error) {
	return hasRow(s.db.WithContext(ctx).Table("machines").Where("id = ?", id))
}

// LockMachine is GetMachine with a row lock until the transaction ends.
func (s *Store) LockMachine(ctx context.Context, id string) (domain.Machine, error) {
	return takeRow[domain.Machine](s.db.WithContext(ctx).Clauses(rowLock).Where("id = ?", id), "machine", id)
}

// LockMachines locks the machines among ids that exist, and returns them by id.
func (s *Store) LockMachines(ctx context.Context, ids []string) (map[string]domain.Machine, error) {
	var rows []domain.Machine
	err := s.db.WithContext(ctx).Clauses(rowLock).Where("id IN ?", ids).Order("id").Find(&rows).Error
	machines := make(map[string]domain.Machine, len(rows))
	for _, machine := range rows {
		machines[machine.ID] = machine
	}
	return machines, err
}

// InsertMachineIfAbsent reports whether it inserted machine.
func (s *Store) InsertMachineIfAbsent(ctx context.Context, machine domain.Machine) (bool, error) {
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&machine)
	return result.RowsAffected > 0, result.Error
}

// UpdateMachineFields writes the fields that the office edits, and no meter value.
func (s *Store) UpdateMachineFields(ctx context.Context, machine domain.Machine) error {
	return s.db.WithContext(ctx).Select(machineFieldColumns).Updates(&machine).Error
}

// UpdateDerivedMachineColumns writes, in one statement, what meters, breakdowns and movements
// determine. The transaction must have read machines under their row locks.
func (s *Store) UpdateDerivedMachineColumns(ctx context.Context, machines map[string]domain.Machine) error {
	encoded, err := json.Marshal(machines)
	if err != nil {
		return fmt.Errorf("encode machines: %w", err)
	}
	return s.db.WithContext(ctx).Exec(`
		UPDATE machines
		SET (venue_id, status, last_in, last_out, last_read_at, open_breakdowns, pending_movements,
		     median_daily_in_cents, median_payout_pct) = (
			SELECT * FROM jsonb_to_record(?::jsonb -> machines.id) AS (
				"venueId" text, status text, "lastIn" bigint, "lastOut" bigint, "lastReadAt" timestamptz,
				"openBreakdowns" jsonb, "pendingMovements" jsonb, "medianDailyInCents" bigint, "medianPayoutPct" double precision))
		WHERE id IN ?`, string(encoded), slices.Collect(maps.Keys(machines))).Error
}

// StreamMachinesUpdatedSince yields the machines with updated_at >= since.
func (s *Store) StreamMachinesUpdatedSince(ctx context.Context, since time.Time) iter.Seq2[domain.Machine, error] {
	return streamRows[domain.Machine](s.db.WithContext(ctx).Table("machines").Where("updated_at >= ?", since))
}

// ListVenueMachines returns a venue's machines together with those in additionalIDs.
func (s *Store) ListVenueMachines(ctx context.Context, venueID string, additionalIDs []string) ([]domain.Machine, error) {
	machines := []domain.Machine{}
	err := s.db.WithContext(ctx).Where("venue_id = ? OR id IN ?", venueID, additionalIDs).Order("id").Find(&machines).Error
	return machines, err
}
