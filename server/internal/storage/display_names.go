package storage

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// GetDisplayNames returns the names of those ids that exist.
func (s *Store) GetDisplayNames(
	ctx context.Context, machineIDs, venueIDs []string, visitIDs []uuid.UUID,
) (names domain.DisplayNames, err error) {
	db := s.db.WithContext(ctx)
	if names.MachineCodes, err = mapColumnByID(db, "machines", "code", machineIDs); err != nil {
		return names, err
	}
	if names.VenueNames, err = mapColumnByID(db, "venues", "name", venueIDs); err != nil {
		return names, err
	}
	names.ReceiptNumbers, err = mapColumnByID(db, "visits", "receipt_number", visitIDs)
	return names, err
}

func mapColumnByID[ID comparable](db *gorm.DB, table, column string, ids []ID) (map[ID]string, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var rows []struct {
		ID    ID
		Value string
	}
	err := db.Table(table).Select("id, "+column+" AS value").Where("id = ANY(?)", newArrayParameter(ids)).Find(&rows).Error
	valuesByID := make(map[ID]string, len(rows))
	for _, row := range rows {
		valuesByID[row.ID] = row.Value
	}
	return valuesByID, err
}
