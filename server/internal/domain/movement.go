package domain

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// StoredMovement is a Movement with the office's decision.
// RecordIndex, its index in the visit, orders the movements that share a HistoryPosition.
type StoredMovement struct {
	PendingMovement
	VisitID   uuid.UUID
	UserID    uuid.UUID
	MachineID string
	State     MovementState
	HistoryPosition
	RecordIndex int
}

// BuildPendingMovements returns the visit's counted movements, as they are before the office decides.
func (visit StoredVisit) BuildPendingMovements() []StoredMovement {
	var movements []StoredMovement
	for index, movement := range visit.GetCountedRecords().Movements {
		pending := PendingMovement{ID: movement.ID, Action: movement.Action}
		switch movement.Action {
		case MovementInstall:
			pending.DestinationVenueID = &visit.VenueID
		case MovementTransfer:
			pending.DestinationVenueID = movement.TargetVenueID
		}
		movements = append(movements, StoredMovement{
			PendingMovement: pending, VisitID: visit.ID, UserID: visit.UserID, MachineID: movement.MachineID,
			State: MovementPending, HistoryPosition: visit.HistoryPosition, RecordIndex: index,
		})
	}
	return movements
}

// UpdatePendingMovements replaces the pending movements. Nil becomes an empty list, as the contract requires.
func (machine *Machine) UpdatePendingMovements(pending []PendingMovement) {
	machine.PendingMovements = append([]PendingMovement{}, pending...)
}

// ApplyMovement moves the machine to the destination of one of its PendingMovements. A movement
// that precedes an applied one is not among them, and leaves the machine where it is.
func (machine *Machine) ApplyMovement(movementID uuid.UUID) {
	index := slices.IndexFunc(machine.PendingMovements, func(pending PendingMovement) bool { return pending.ID == movementID })
	if index < 0 {
		return
	}
	movement := machine.PendingMovements[index]
	machine.VenueID = movement.DestinationVenueID
	if movement.Action == MovementInstall {
		machine.Reactivate()
	}
}

// MachineMove is a change of location as an office user saw it. A nil id is the warehouse.
type MachineMove struct {
	OriginVenueID      *string
	DestinationVenueID *string
}

// ApplyTo returns fields at the destination, or CodeStateConflict for a machine at a third location.
func (move MachineMove) ApplyTo(fields MachineFields) (MachineFields, error) {
	if !isEqualPointee(fields.VenueID, move.OriginVenueID) && !isEqualPointee(fields.VenueID, move.DestinationVenueID) {
		return fields, Errorf(CodeStateConflict, "machine has venueId=%q, expected %q",
			getValueOrDefault(fields.VenueID, ""), getValueOrDefault(move.OriginVenueID, ""))
	}
	fields.VenueID = move.DestinationVenueID
	return fields, nil
}

// ValidateMovement returns CodeStateConflict unless applying movement to a machine with fields makes this move.
func (move MachineMove) ValidateMovement(movement PendingMovement, fields MachineFields) error {
	if !isEqualPointee(movement.DestinationVenueID, move.DestinationVenueID) {
		return Errorf(CodeStateConflict, "movement %s has destinationVenueId=%q, expected %q", movement.ID,
			getValueOrDefault(movement.DestinationVenueID, ""), getValueOrDefault(move.DestinationVenueID, ""))
	}
	_, err := move.ApplyTo(fields)
	return err
}

// ListOmittedMovementIDs returns the pending movements among stored that the visit does not report.
func (visit Visit) ListOmittedMovementIDs(stored []StoredMovement) []uuid.UUID {
	var omittedIDs []uuid.UUID
	for _, movement := range stored {
		isReported := slices.ContainsFunc(visit.Movements, func(reported Movement) bool { return reported.ID == movement.ID })
		if movement.State == MovementPending && !isReported {
			omittedIDs = append(omittedIDs, movement.ID)
		}
	}
	return omittedIDs
}

// ValidateMovementIDs reports each movement that is absent from the visit's stored movements after
// they were written, which means that another visit has its id.
func (visit Visit) ValidateMovementIDs(stored []StoredMovement) error {
	var v Validator
	for index, movement := range visit.Movements {
		if FindMovement(stored, movement.ID) == nil {
			v.Addf(FieldError{Field: fmt.Sprintf("movements[%d].id", index), Rule: RuleDuplicate},
				"=%s belongs to another visit", movement.ID)
		}
	}
	return v.Err()
}

// FindMovement returns nil when movements has none with this id.
func FindMovement(movements []StoredMovement, id uuid.UUID) *StoredMovement {
	for index := range movements {
		if movements[index].ID == id {
			return &movements[index]
		}
	}
	return nil
}
