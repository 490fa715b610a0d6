package domain

import (
	"time"
	_ "time/tzdata" // The binary must resolve Company.TimeZone on hosts without a zoneinfo database.

	"github.com/google/uuid"
	"golang.org/x/text/currency"
)

// CompanyInput holds the company's editable fields.
type CompanyInput struct {
	Name     string `json:"name"`
	Address  string `json:"address"`
	TaxID    string `json:"taxId"`
	Currency string `json:"currency"`
	TimeZone string `json:"timeZone"`
}

// Company is the operator that owns the database. There is exactly one.
type Company struct {
	ID uuid.UUID `json:"id"`
	CompanyInput
}

// Validate reports every invalid field.
func (input CompanyInput) Validate() error {
	var v Validator
	v.CheckRequiredText("name", input.Name, MaxNameLength)
	v.CheckText("address", input.Address, MaxNameLength)
	v.CheckText("taxId", input.TaxID, MaxNameLength)
	if unit, err := currency.ParseISO(input.Currency); err != nil || unit.String() != input.Currency {
		v.Addf(FieldError{Field: "currency", Rule: RuleUnknown}, "=%q is not an ISO 4217 code", input.Currency)
	}
	if _, err := time.LoadLocation(input.TimeZone); err != nil || input.TimeZone == "" || input.TimeZone == "Local" {
		v.Addf(FieldError{Field: "timeZone", Rule: RuleUnknown}, "=%q is not an IANA time zone", input.TimeZone)
	}
	return v.Err()
}
