package service

import (
	"context"
	"reflect"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// PutMachine creates a machine or replaces its editable fields. Equal input changes nothing.
// input.LastIn and input.LastOut count on creation only.
func (s *Service) PutMachine(ctx context.Context, actor domain.Actor, id string, input domain.MachineInput) (domain.Machine, error) {
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.Machine, error) {
		machine, err := buildMachine(ctx, tx, id, input)
		if err != nil {
			return domain.Machine{}, err
		}
		inserted, err := s.insertMachineIfAbsent(ctx, tx, actor, machine)
		if err == nil && !inserted {
			err = s.updateMachine(ctx, tx, actor, machine)
		}
		if err != nil {
			return domain.Machine{}, err
		}
		return tx.GetMachine(ctx, id)
	})
}

// buildMachine validates input, with its meter values only if the machine is new.
func buildMachine(ctx context.Context, tx *storage.Store, id string, input domain.MachineInput) (domain.Machine, error) {
	machine, err := domain.NewMachine(id, domain.MachineInput{MachineFields: input.MachineFields})
	if err != nil {
		return domain.Machine{}, err
	}
	if err := validateMachineVenue(ctx, tx, input.VenueID); err != nil {
		return domain.Machine{}, err
	}
	if exists, err := tx.HasMachine(ctx, id); err != nil || exists {
		return machine, err
	}
	return domain.NewMachine(id, input)
}

func validateMachineVenue(ctx context.Context, tx *storage.Store, venueID *string) error {
	if venueID == nil {
		return nil
	}
	_, err := tx.GetVenue(ctx, *venueID)
	if domain.GetErrorCode(err) != domain.CodeNotFound {
		return err
	}
	var validator domain.Validator
	validator.AddUnknownID("venueId", *venueID)
	return validator.Err()
}

func (s *Service) insertMachineIfAbsent(ctx context.Context, tx *storage.Store, actor domain.Actor, machine domain.Machine) (bool, error) {
	inserted, err := tx.InsertMachineIfAbsent(ctx, machine)
	if err != nil || !inserted {
		return false, err
	}
	return true, s.recordAudit(ctx, tx, actor, auditEvent{
		action: domain.ActionCreate, entity: domain.EntityMachine, entityID: machine.ID, after: machine.MachineInput,
	})
}

func (s *Service) updateMachine(ctx context.Context, tx *storage.Store, actor domain.Actor, machine domain.Machine) error {
	stored, err := tx.LockMachine(ctx, machine.ID)
	if err != nil || reflect.DeepEqual(stored.MachineFields, machine.MachineFields) {
		return err
	}
	if machine.MeterDigits != stored.MeterDigits {
		if err := stored.ValidateMeterDigits(machine.MeterDigits); err != nil {
			return err
		}
	}
	if err := tx.UpdateMachineFields(ctx, machine); err != nil {
		return err
	}
	return s.recordAudit(ctx, tx, actor, auditEvent{
		action: domain.ActionUpdate, entity: domain.EntityMachine, entityID: machine.ID,
		before: stored.MachineFields, after: machine.MachineFields,
	})
}
