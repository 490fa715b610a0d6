package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// CorrectMeters appends correction to a machine's history. A known correction id changes nothing.
func (s *Service) CorrectMeters(ctx context.Context, actor domain.Actor, machineID string, correction domain.MeterCorrection) (domain.Machine, error) {
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.Machine, error) {
		machine, err := tx.LockMachine(ctx, machineID)
		if err != nil {
			return domain.Machine{}, err
		}
		if isKnown, err := tx.HasMeterCorrection(ctx, correction.ID); err != nil || isKnown {
			return machine, err
		}
		if err := correction.Validate(machine.MeterDigits); err != nil {
			return domain.Machine{}, err
		}
		if err := correction.CheckMeterVersion(machine); err != nil {
			return domain.Machine{}, err
		}
		if err := s.appendMeterCorrection(ctx, tx, actor, machine, correction); err != nil {
			return domain.Machine{}, err
		}
		return tx.GetMachine(ctx, machineID)
	})
}

func (s *Service) appendMeterCorrection(
	ctx context.Context, tx *storage.Store, actor domain.Actor, machine domain.Machine, correction domain.MeterCorrection,
) error {
	effectiveAt := s.now()
	if machine.LastReadAt != nil && machine.LastReadAt.After(effectiveAt) {
		effectiveAt = *machine.LastReadAt // Another server process has a later clock; the correction is still last.
	}
	if err := tx.InsertMeterCorrection(ctx, machine.ID, correction, effectiveAt); err != nil {
		return err
	}
	if err := tx.RunBatch(ctx, func(batch *storage.Batch) { batch.UpdateMachineMeters(machine.ID) }); err != nil {
		return err
	}
	return s.recordAudit(ctx, tx, actor, auditEvent{
		action: domain.ActionCorrectMeters, entity: domain.EntityMachine, entityID: machine.ID,
		before: machine,
		after:  map[string]any{"lastIn": correction.LastIn, "lastOut": correction.LastOut, "reason": correction.Reason},
	})
}
