package domain

import (
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
)

// AuditAction is what an office user did.
type AuditAction string

// AuditEntity is the type of record that an AuditAction changed.
type AuditEntity string

// The audited actions and entities.
const (
	ActionCreate        AuditAction = "create"
	ActionUpdate        AuditAction = "update"
	ActionChangeTerms   AuditAction = "changeTerms"
	ActionAdjustDebt    AuditAction = "adjustDebt"
	ActionCorrectMeters AuditAction = "correctMeters"
	ActionReject        AuditAction = "reject"
	ActionVoid          AuditAction = "void"
	ActionReviewFlag    AuditAction = "reviewFlag"
	ActionDismiss       AuditAction = "dismiss"
	ActionApply         AuditAction = "apply"
	ActionCancel        AuditAction = "cancel"
	ActionConfirm       AuditAction = "confirm"
	ActionResetPassword AuditAction = "resetPassword"
	ActionRevoke        AuditAction = "revoke"
	ActionRestore       AuditAction = "restore"

	EntityCompany   AuditEntity = "company"
	EntityUser      AuditEntity = "user"
	EntityDevice    AuditEntity = "device"
	EntityVenue     AuditEntity = "venue"
	EntityMachine   AuditEntity = "machine"
	EntityVisit     AuditEntity = "visit"
	EntityFailure   AuditEntity = "failedSubmission"
	EntityMovement  AuditEntity = "movement"
	EntityDayReport AuditEntity = "dayReport"
)

// Every AuditAction and AuditEntity.
var (
	AuditActions = []AuditAction{
		ActionCreate, ActionUpdate, ActionChangeTerms, ActionAdjustDebt, ActionCorrectMeters, ActionReject, ActionVoid,
		ActionReviewFlag, ActionDismiss, ActionApply, ActionCancel, ActionConfirm, ActionResetPassword, ActionRevoke, ActionRestore,
	}
	AuditEntities = []AuditEntity{
		EntityVenue, EntityMachine, EntityVisit, EntityFailure, EntityMovement, EntityDayReport, EntityUser, EntityDevice, EntityCompany,
	}
)

// AuditEntry records one change. UserID is nil for the command line.
type AuditEntry struct {
	ID        int64 `gorm:"->"`
	UserID    *uuid.UUID
	Action    AuditAction
	Entity    AuditEntity
	EntityID  string
	Changes   []FieldChange `gorm:"serializer:json"`
	CreatedAt time.Time
}

// FieldChange is one field's JSON value before and after a change.
type FieldChange struct {
	Field string `json:"field"`
	From  any    `json:"from"`
	To    any    `json:"to"`
}

// DiffFields lists the JSON fields of after whose value differs in before, by name.
// A nil before stands for a record that did not exist.
func DiffFields(before, after any) ([]FieldChange, error) {
	encoded, err := json.Marshal([2]any{before, after})
	if err != nil {
		return nil, fmt.Errorf("encode records to compare: %w", err)
	}
	var records [2]map[string]any
	if err := json.Unmarshal(encoded, &records); err != nil {
		return nil, fmt.Errorf("decode records to compare: %w", err)
	}
	from, to := records[0], records[1]

	changes := []FieldChange{}
	for _, field := range slices.Sorted(maps.Keys(to)) {
		if !reflect.DeepEqual(from[field], to[field]) {
			changes = append(changes, FieldChange{Field: field, From: from[field], To: to[field]})
		}
	}
	return changes, nil
}
