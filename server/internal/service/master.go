package service

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetMasterData returns the rows updated at or after since. The zero time selects every row.
func (s *Service) GetMasterData(ctx context.Context, actor domain.Actor, since time.Time) (domain.MasterData, error) {
	if actor.DeviceID != nil {
		if err := s.store.RecordDeviceSync(ctx, *actor.DeviceID, s.now()); err != nil {
			return domain.MasterData{}, err
		}
	}
	nextSince, err := s.store.GetSyncCursor(ctx)
	if err != nil {
		return domain.MasterData{}, err
	}

	data := domain.MasterData{NextSince: nextSince}
	err = s.store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		if data.Company, err = tx.GetCompany(ctx); err != nil {
			return err
		}
		if data.Venues, err = tx.ListVenuesUpdatedSince(ctx, since); err != nil {
			return err
		}
		data.Machines, err = tx.ListMachinesUpdatedSince(ctx, since)
		return err
	})
	return data, err
}
