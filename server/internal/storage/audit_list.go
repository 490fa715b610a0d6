package storage

import (
	"context"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// ListAuditSummaries returns one page of the audit log, newest first.
func (s *Store) ListAuditSummaries(ctx context.Context, filter domain.AuditFilter, page domain.PageRequest) (domain.Page[domain.AuditSummary], error) {
	query := s.db.WithContext(ctx).Table("audit_entries entry").Select(`entry.*,
		(SELECT display_name FROM users WHERE id = entry.user_id) AS user_display_name,
		CASE entity
			WHEN 'venue' THEN (SELECT name FROM venues WHERE id = entity_id)
			WHEN 'machine' THEN (SELECT code FROM machines WHERE id = entity_id)
			WHEN 'user' THEN (SELECT display_name FROM users WHERE id = entity_id::uuid)
			WHEN 'device' THEN (SELECT to_char(receipt_series, 'FM9999999900') FROM devices WHERE id = entity_id)
			WHEN 'visit' THEN (SELECT receipt_number FROM visits WHERE id = entity_id::uuid)
			WHEN 'failedSubmission' THEN (SELECT receipt_number FROM failed_submissions WHERE id = entity_id::bigint)
			WHEN 'movement' THEN (SELECT code FROM machines WHERE id = (SELECT machine_id FROM movements WHERE id = entity_id::uuid))
			WHEN 'dayReport' THEN (SELECT display_name FROM users WHERE id = (SELECT user_id FROM day_reports WHERE id = entity_id::uuid))
			WHEN 'company' THEN (SELECT name FROM companies)
		END AS record_name,
		CASE entity WHEN 'movement' THEN (SELECT machine_id FROM movements WHERE id = entity_id::uuid) END AS machine_id`)
	return findPage[domain.AuditSummary](applyAuditFilter(query, filter).Order("created_at DESC, id DESC"), page)
}

func applyAuditFilter(query *gorm.DB, filter domain.AuditFilter) *gorm.DB {
	switch {
	case filter.Entity == domain.EntityMachine && filter.EntityID != "":
		query = query.Where(`(entity = 'machine' AND entity_id = ?) OR (entity = 'movement'
			AND entity_id = ANY(ARRAY(SELECT id::text FROM movements WHERE machine_id = ?)))`, filter.EntityID, filter.EntityID)
	case filter.EntityID != "":
		query = query.Where("entity = ? AND entity_id = ?", filter.Entity, filter.EntityID)
	case filter.Entity != "":
		query = query.Where("entity = ?", filter.Entity)
	}
	if filter.Action != "" {
		query = query.Where("action = ?", filter.Action)
	}
	if filter.UserID != nil {
		query = query.Where("user_id = ?", filter.UserID)
	}
	if filter.From != nil {
		query = query.Where("created_at >= ?", filter.From)
	}
	if filter.To != nil {
		query = query.Where("created_at < ?", filter.To)
	}
	return query
}
