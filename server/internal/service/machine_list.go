package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetMachine returns CodeNotFound for an unknown id.
func (s *Service) GetMachine(ctx context.Context, id string) (domain.MachineSummary, error) {
	return s.store.GetMachineSummary(ctx, id)
}

// GetMachineDetail is GetMachine with one page of the machine's history.
func (s *Service) GetMachineDetail(ctx context.Context, id string, page domain.PageRequest) (domain.MachineDetail, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (detail domain.MachineDetail, err error) {
		if detail.MachineSummary, err = tx.GetMachineSummary(ctx, id); err != nil {
			return detail, err
		}
		detail.History, err = tx.ListMachineEvents(ctx, id, page)
		return detail, err
	})
}

// ListMachines returns one page of machines, by code.
func (s *Service) ListMachines(ctx context.Context, filter domain.MachineFilter, page domain.PageRequest) (domain.Page[domain.MachineSummary], error) {
	return s.store.ListMachines(ctx, filter, page)
}
