package domain

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

// Role decides which routes a user can call.
type Role string

// The roles.
const (
	RoleCollector Role = "collector"
	RoleOffice    Role = "office"
)

// Roles lists every Role.
var Roles = []Role{RoleCollector, RoleOffice}

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt's input limit
)

// User is a collector or an office user.
type User struct {
	ID           uuid.UUID `json:"id"`
	Username     string    `json:"username"`
	DisplayName  string    `json:"displayName"`
	Role         Role      `json:"role"`
	Active       bool      `json:"active"`
	PasswordHash string    `json:"-"`
	SearchText   string    `json:"-"`
}

// UserNames holds the fields that a rename changes.
type UserNames struct {
	Username    string
	DisplayName string
}

// GetNames is the inverse of SetNames.
func (user User) GetNames() UserNames {
	return UserNames{Username: user.Username, DisplayName: user.DisplayName}
}

// SetNames stores names, with the username normalized.
func (user *User) SetNames(names UserNames) {
	user.Username, user.DisplayName = NormalizeUsername(names.Username), names.DisplayName
	user.SearchText = NormalizeSearchText(user.DisplayName, user.Username)
}

// Validate reports every invalid field.
func (names UserNames) Validate() error {
	var v Validator
	v.CheckRequiredText("username", names.Username, MaxNameLength)
	v.CheckRequiredText("displayName", names.DisplayName, MaxNameLength)
	return v.Err()
}

// UserInput holds the fields of a new user.
type UserInput struct {
	Username    string `json:"username"`
	DisplayName string `json:"displayName"`
	Password    string `json:"password"`
	Role        Role   `json:"role"`
}

// Validate reports every invalid field.
func (input UserInput) Validate() error {
	var v Validator
	v.CheckPassword("password", input.Password)
	CheckChoice(&v, "role", input.Role, Roles)
	return JoinFieldErrors(UserNames{input.Username, input.DisplayName}.Validate(), v.Err())
}

// CheckPassword requires a password of 8 characters to 72 bytes. The message omits the value.
func (v *Validator) CheckPassword(field, password string) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		v.Addf(FieldError{Field: field, Rule: RuleMinLength, Min: minPasswordLength},
			" has fewer than %d characters", minPasswordLength)
	} else if len(password) > maxPasswordBytes {
		v.Addf(FieldError{Field: field, Rule: RuleMaxLength, Max: maxPasswordBytes},
			" has more than %d bytes", maxPasswordBytes)
	}
}

// NormalizeUsername returns the stored form of username. Phone keyboards add capitals and spaces.
func NormalizeUsername(username string) string {
	return strings.ToLower(strings.TrimSpace(username))
}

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
