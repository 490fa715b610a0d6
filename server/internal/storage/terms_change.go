package storage

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

var termsTables = map[domain.AuditEntity]string{domain.EntityVenue: "venues", domain.EntityMachine: "machines"}

// CountTermsRows returns the size of selection.
func (s *Store) CountTermsRows(ctx context.Context, selection domain.TermsSelection, now time.Time) (int64, error) {
	var rowCount int64
	err := s.selectTermsRows(ctx, selection, now).Count(&rowCount).Error
	return rowCount, err
}

// ListTermsRows returns the selected rows in id order.
func (s *Store) ListTermsRows(ctx context.Context, selection domain.TermsSelection, now time.Time) ([]domain.TermsRow, error) {
	return findTermsRows(s.selectTermsRows(ctx, selection, now))
}

// LockTermsRows is ListTermsRows with row locks until the transaction ends.
func (s *Store) LockTermsRows(ctx context.Context, selection domain.TermsSelection, now time.Time) ([]domain.TermsRow, error) {
	return findTermsRows(s.selectTermsRows(ctx, selection, now).Clauses(rowLock))
}

// UpdateTerms applies change to the locked rows of audit.Entity in one statement. It also appends
// a copy of audit for each row, with that row's id and changed fields.
func (s *Store) UpdateTerms(ctx context.Context, rows []domain.TermsRow, change domain.TermsChange, audit domain.AuditEntry) error {
	termsByID := make(map[string]domain.OwnTerms, len(rows))
	for _, row := range rows {
		termsByID[row.ID] = row.OwnTerms
	}
	encoded, err := json.Marshal(map[string]any{"stored": termsByID, "change": change})
	if err != nil {
		return fmt.Errorf("encode terms: %w", err)
	}
	return s.db.WithContext(ctx).Exec(`
		WITH terms AS (
			SELECT key AS id, value AS before, value || change AS after
			FROM jsonb_to_record(?::jsonb) AS input (stored jsonb, change jsonb), jsonb_each(stored)
		), updated AS (
			UPDATE ? target
			SET tax_rate_pct = (after ->> 'taxRatePct')::numeric, manager_share_pct = (after ->> 'managerSharePct')::numeric
			FROM terms WHERE target.id = terms.id
		)
		INSERT INTO audit_entries (user_id, action, entity, created_at, entity_id, changes)
		SELECT ?::uuid, ?::text, ?::text, ?::timestamptz, id, (
			SELECT jsonb_agg(jsonb_build_object('field', key, 'from', before -> key, 'to', value) ORDER BY key)
			FROM jsonb_each(after) WHERE value <> before -> key)
		FROM terms ORDER BY id`,
		string(encoded), clause.Table{Name: termsTables[audit.Entity]}, audit.UserID, audit.Action, audit.Entity, audit.CreatedAt).Error
}

func (s *Store) selectTermsRows(ctx context.Context, selection domain.TermsSelection, now time.Time) *gorm.DB {
	query := s.db.WithContext(ctx).Table(termsTables[selection.Entity])
	if selection.IDs != nil {
		query = query.Where("id IN ?", selection.IDs)
	}
	if selection.Entity == domain.EntityVenue {
		return applyVenueFilter(query, selection.VenueFilter, now).Select("id, name, tax_rate_pct, manager_share_pct")
	}
	return applyMachineFilter(query, selection.MachineFilter).Select("id, code AS name, kind, tax_rate_pct, manager_share_pct")
}

func findTermsRows(query *gorm.DB) ([]domain.TermsRow, error) {
	var rows []domain.TermsRow
	err := query.Order("id").Find(&rows).Error
	return rows, err
}
