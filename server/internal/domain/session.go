package domain

import (
	"time"

	"github.com/google/uuid"
)

// Credentials is a login request.
type Credentials struct {
	Username string `json:"username"`
	Password string `json:"password"`
	DeviceID string `json:"deviceId"`
}

// Session is a stored token. DeviceID is nil for a browser session.
type Session struct {
	TokenHash []byte
	UserID    uuid.UUID
	DeviceID  *string
	ExpiresAt time.Time
}

// LoginResult is a new session, with the only copy of its token.
type LoginResult struct {
	Token         string    `json:"token"`
	ExpiresAt     time.Time `json:"expiresAt"`
	User          User      `json:"user"`
	Company       Company   `json:"company"`
	ReceiptSeries string    `json:"receiptSeries"`
}

// Actor is the authenticated caller of a use case. The zero value is the command line.
type Actor struct {
	UserID      uuid.UUID
	DisplayName string
	Role        Role
	DeviceID    *string
}

// GetAuditUserID returns nil for the command line.
func (actor Actor) GetAuditUserID() *uuid.UUID {
	if actor.UserID == uuid.Nil {
		return nil
	}
	return &actor.UserID
}
