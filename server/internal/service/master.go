package service

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// StreamMasterData passes the rows updated at or after since to handleData, which holds a database
// connection until it returns. The zero time selects every row.
func (s *Service) StreamMasterData(ctx context.Context, actor domain.Actor, since time.Time, handleData func(domain.MasterDataStream) error) error {
	if actor.DeviceID != nil {
		if err := s.store.RecordDeviceSync(ctx, *actor.DeviceID, s.now()); err != nil {
			return err
		}
	}
	nextSince, err := s.store.GetSyncCursor(ctx)
	if err != nil {
		return err
	}
	return s.store.ReadSnapshot(ctx, func(tx *storage.Store) error {
		company, err := tx.GetCompany(ctx)
		if err != nil {
			return err
		}
		return handleData(domain.MasterDataStream{
			Company:   company,
			Venues:    tx.StreamVenuesUpdatedSince(ctx, since),
			Machines:  tx.StreamMachinesUpdatedSince(ctx, since),
			NextSince: nextSince,
		})
	})
}
