package storage

import (
	"context"
	"slices"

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
	valuesByID := map[ID]string{}
	for batch := range slices.Chunk(ids, insertBatchSize) {
		var rows []struct {
			ID    ID
			Value string
		}
		if err := db.Table(table).Select("id, "+column+" AS value").Where("id IN ?", batch).Find(&rows).Error; err != nil {
			return nil, err
		}
		for _, row := range rows {
			valuesByID[row.ID] = row.Value
		}
	}
	return valuesByID, nil
}
