package service

import (
	"context"
	"reflect"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// CreateMachine stores the result of domain.NewMachine. Its id must be unused, unless the call is a repeat.
func (s *Service) CreateMachine(ctx context.Context, actor domain.Actor, machine domain.Machine) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		if err := validateMachineVenue(ctx, tx, machine.VenueID); err != nil {
			return err
		}
		if inserted, err := s.insertMachineIfAbsent(ctx, tx, actor, machine); err != nil || inserted {
			return err
		}
		if stored, err := tx.GetMachine(ctx, machine.ID); err != nil || reflect.DeepEqual(stored.MachineInput, machine.MachineInput) {
			return err
		}
		return domain.FieldErrorf(domain.CodeAlreadyExists, "id", domain.RuleDuplicate, "machine %q already exists", machine.ID)
	})
}

// EditMachine stores the result of edit.
func (s *Service) EditMachine(ctx context.Context, actor domain.Actor, id string, edit EditFunc[domain.MachineFields]) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		stored, err := tx.LockMachine(ctx, id)
		if err != nil {
			return err
		}
		fields, editErr := edit(stored.MachineFields)
		machine, validationErr := domain.NewMachine(id, domain.MachineInput{MachineFields: fields})
		if err := domain.JoinFieldErrors(editErr, validationErr); err != nil {
			return err
		}
		if err := validateMachineVenue(ctx, tx, machine.VenueID); err != nil {
			return err
		}
		return s.updateMachine(ctx, tx, actor, machine)
	})
}

// MoveMachine applies move, or returns CodeStateConflict when the machine has left its origin.
func (s *Service) MoveMachine(ctx context.Context, actor domain.Actor, id string, move domain.MachineMove) error {
	return s.EditMachine(ctx, actor, id, move.ApplyTo)
}

// SetMachineActive gives a machine the status MachineRemoved, or takes that status away.
func (s *Service) SetMachineActive(ctx context.Context, actor domain.Actor, id string, isActive bool) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		machine, err := tx.LockMachine(ctx, id)
		if err != nil {
			return err
		}
		if isActive {
			machine.Reactivate()
		} else {
			machine.Status = domain.MachineRemoved
		}
		return s.updateMachine(ctx, tx, actor, machine)
	})
}
