package domain

import (
	"strings"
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
