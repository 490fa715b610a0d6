package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetDevice finds a device by its receipt series, or returns CodeNotFound.
func (s *Service) GetDevice(ctx context.Context, receiptSeries int64) (domain.DeviceSummary, error) {
	return s.store.GetDeviceSummary(ctx, receiptSeries)
}

// ListDevices returns one page of devices: those in use first, and among them the longest without a sync.
func (s *Service) ListDevices(ctx context.Context, filter domain.DeviceFilter, page domain.PageRequest) (domain.Page[domain.DeviceSummary], error) {
	return s.store.ListDevices(ctx, filter, page)
}

// RevokeDevice stops a device's logins and tokens. The sessions stay, so that the phone learns the cause.
func (s *Service) RevokeDevice(ctx context.Context, actor domain.Actor, id string) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		if changed, err := tx.UpdateDeviceRevocation(ctx, id, new(s.now())); err != nil || !changed {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{action: domain.ActionRevoke, entity: domain.EntityDevice, entityID: id})
	})
}

// RestoreDevice allows new logins on a revoked device. The tokens from before the revocation stay invalid.
func (s *Service) RestoreDevice(ctx context.Context, actor domain.Actor, id string) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		if changed, err := tx.UpdateDeviceRevocation(ctx, id, nil); err != nil || !changed {
			return err
		}
		if err := tx.DeleteDeviceSessions(ctx, id); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{action: domain.ActionRestore, entity: domain.EntityDevice, entityID: id})
	})
}
