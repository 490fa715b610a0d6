package domain

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Device is one installation of the app.
type Device struct {
	ID            string
	ReceiptSeries int `gorm:"->"`
	LastUserID    uuid.UUID
	LastLoginAt   time.Time
	LastSyncAt    *time.Time
	RevokedAt     *time.Time
}

// FormatReceiptSeries returns the prefix of the device's receipt numbers.
func (device Device) FormatReceiptSeries() string {
	return fmt.Sprintf("%02d", device.ReceiptSeries)
}
