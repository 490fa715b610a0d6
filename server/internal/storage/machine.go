package storage

import (
	"context"
	"iter"
	"time"

	"gorm.io/gorm"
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

// LockMachines locks the machines among ids that exist.
func (b *Batch) LockMachines(ids []string, historyEnds *[]domain.MeterHistoryEnd) {
	b.queueQuery(b.builder.Raw(`
		SELECT id AS machine_id, last_in, last_out, last_read_at FROM machines
		WHERE id IN ? ORDER BY id FOR NO KEY UPDATE`, ids).Find(historyEnds))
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

// UpdateMachineState writes what breakdowns and movements determine, and sets machine.UpdatedAt.
// The transaction must have read machine under its row lock.
func (s *Store) UpdateMachineState(ctx context.Context, machine *domain.Machine) error {
	return s.db.WithContext(ctx).Clauses(clause.Returning{Columns: []clause.Column{{Name: "updated_at"}}}).
		Select("venue_id", "status", "open_breakdowns", "pending_movements").Updates(machine).Error
}

// StreamMachinesUpdatedSince yields the machines with updated_at >= since.
func (s *Store) StreamMachinesUpdatedSince(ctx context.Context, since time.Time) iter.Seq2[domain.Machine, error] {
	return streamRows[domain.Machine](s.db.WithContext(ctx).Table("machines").Where("updated_at >= ?", since))
}

// ListVenueMachines returns a venue's machines together with those in additionalIDs.
func (s *Store) ListVenueMachines(ctx context.Context, venueID string, additionalIDs []string) ([]domain.Machine, error) {
	var machines []domain.Machine
	err := findVenueMachines(s.db.WithContext(ctx), venueID, additionalIDs, &machines).Error
	return machines, err
}

// ListVenueMachines finds a venue's machines together with those in additionalIDs.
func (b *Batch) ListVenueMachines(venueID string, additionalIDs []string, machines *[]domain.Machine) {
	b.queueQuery(findVenueMachines(b.builder, venueID, additionalIDs, machines))
}

func findVenueMachines(db *gorm.DB, venueID string, additionalIDs []string, machines *[]domain.Machine) *gorm.DB {
	return db.Where("venue_id = ? OR id IN ?", venueID, additionalIDs).Order("id").Find(machines)
}
