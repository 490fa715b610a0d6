package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// ApplyMovement moves a pending movement's machine to its destination. Repeating it changes nothing.
func (s *Service) ApplyMovement(ctx context.Context, actor domain.Actor, id uuid.UUID) (domain.MovementStatus, error) {
	return s.decideMovement(ctx, actor, domain.MovementStatus{ID: id, State: domain.MovementApplied}, domain.ActionApply, nil)
}

// ApplyListedMovement is ApplyMovement for a user who has seen the machine at expectedMove's origin.
// It returns CodeStateConflict when the machine has gone to a third location, or the movement has another destination.
func (s *Service) ApplyListedMovement(ctx context.Context, actor domain.Actor, id uuid.UUID, expectedMove domain.MachineMove) error {
	_, err := s.decideMovement(ctx, actor, domain.MovementStatus{ID: id, State: domain.MovementApplied}, domain.ActionApply, &expectedMove)
	return err
}

// CancelMovement leaves a pending movement's machine where it is. Repeating it changes nothing.
func (s *Service) CancelMovement(ctx context.Context, actor domain.Actor, id uuid.UUID) (domain.MovementStatus, error) {
	return s.decideMovement(ctx, actor, domain.MovementStatus{ID: id, State: domain.MovementCancelled}, domain.ActionCancel, nil)
}

func (s *Service) decideMovement(
	ctx context.Context, actor domain.Actor, decision domain.MovementStatus, action domain.AuditAction, expectedMove *domain.MachineMove,
) (domain.MovementStatus, error) {
	return decision, s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		movement, err := lockMovement(ctx, tx, decision.ID)
		if err != nil || movement.State == decision.State {
			return err
		}
		if movement.State != domain.MovementPending {
			return domain.Errorf(domain.CodeStateConflict, "movement %s is already %s", movement.ID, movement.State)
		}
		stored, err := tx.LockMachine(ctx, movement.MachineID)
		if err != nil {
			return err
		}
		if expectedMove != nil {
			if err := expectedMove.ValidateMovement(movement.PendingMovement, stored.MachineFields); err != nil {
				return err
			}
		}
		updated, err := writeMovementDecision(ctx, tx, stored, decision)
		if err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: action, entity: domain.EntityMovement, entityID: movement.ID.String(),
			before: map[string]any{"state": movement.State, "venueId": stored.VenueID, "status": stored.Status},
			after:  map[string]any{"state": decision.State, "venueId": updated.VenueID, "status": updated.Status},
		})
	})
}

// lockMovement takes the lock of the movement's visit, and then reads the movement again.
func lockMovement(ctx context.Context, tx *storage.Store, id uuid.UUID) (domain.StoredMovement, error) {
	movement, err := tx.GetMovement(ctx, id)
	if err != nil {
		return domain.StoredMovement{}, err
	}
	if _, err := tx.LockVisit(ctx, movement.VisitID); err != nil {
		return domain.StoredMovement{}, err
	}
	return tx.GetMovement(ctx, id)
}

func writeMovementDecision(ctx context.Context, tx *storage.Store, machine domain.Machine, decision domain.MovementStatus) (domain.Machine, error) {
	if err := tx.UpdateMovementStates(ctx, decision.State, decision.ID); err != nil {
		return domain.Machine{}, err
	}
	if decision.State == domain.MovementApplied {
		machine.ApplyMovement(decision.ID)
	}
	pendingMovements, err := tx.ListPendingMovements(ctx, []string{machine.ID})
	if err != nil {
		return domain.Machine{}, err
	}
	machine.UpdatePendingMovements(pendingMovements[machine.ID])
	return machine, tx.UpdateMachineState(ctx, &machine)
}
