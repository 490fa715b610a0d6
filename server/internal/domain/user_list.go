package domain

import (
	"time"

	"github.com/google/uuid"
)

// UserStatus selects users in a list.
type UserStatus string

// The user statuses.
const (
	UserActive   UserStatus = "active"
	UserInactive UserStatus = "inactive"
)

// UserStatuses lists every UserStatus.
var UserStatuses = []UserStatus{UserActive, UserInactive}

// UserFilter narrows the user list. A zero field matches every user.
type UserFilter struct {
	Search string
	Role   Role
	Status UserStatus
}

// UserSummary is one row of the user list. LastSyncAt is the latest among the user's devices.
type UserSummary struct {
	User
	LastSyncAt *time.Time
}

// DeviceFilter narrows the device list by the last user to sign in. A zero field matches every device.
type DeviceFilter struct {
	Search string
	UserID *uuid.UUID
}

// DeviceSummary is one row of the device list.
type DeviceSummary struct {
	Device
	UserDisplayName string
	UserActive      bool
}
