package domain

import (
	"time"

	"github.com/google/uuid"
)

// AuditFilter narrows the audit log. A zero field matches every entry. From is inclusive and To is exclusive.
// The entries of one machine include those of its movements.
type AuditFilter struct {
	Entity   AuditEntity
	EntityID string
	Action   AuditAction
	UserID   *uuid.UUID
	From, To *time.Time
}

// AuditSummary is one row of the audit log.
type AuditSummary struct {
	AuditEntry
	UserDisplayName string
	// RecordName is the current name, code or number of the changed record, if its type has one.
	RecordName string
	// MachineID is set for a movement.
	MachineID string
}

// AuditLog is one page of entries, newest first, with the names of the ids in their changes.
type AuditLog struct {
	Page[AuditSummary]
	Names DisplayNames
}
