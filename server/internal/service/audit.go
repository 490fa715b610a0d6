package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// auditEvent describes one change. before and after are compared as JSON objects; either can be nil.
type auditEvent struct {
	action        domain.AuditAction
	entity        domain.AuditEntity
	entityID      string
	before, after any
}

// recordAudit appends event to the audit log, in the transaction that makes the change.
func (s *Service) recordAudit(ctx context.Context, tx *storage.Store, actor domain.Actor, event auditEvent) error {
	changes, err := domain.DiffFields(event.before, event.after)
	if err != nil {
		return err
	}
	return tx.InsertAuditEntry(ctx, domain.AuditEntry{
		UserID: actor.GetAuditUserID(), Action: event.action, Entity: event.entity, EntityID: event.entityID,
		Changes: changes, CreatedAt: s.now(),
	})
}
