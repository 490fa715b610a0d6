package textform

import (
	"strconv"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// ReadCompany is the inverse of FormatCompany.
func ReadCompany(r *Reader) domain.CompanyInput {
	return domain.CompanyInput{
		Name:     r.ReadText("name"),
		Address:  r.ReadText("address"),
		TaxID:    r.ReadText("taxId"),
		Currency: strings.ToUpper(r.ReadText("currency")),
		TimeZone: r.ReadText("timeZone"),
	}
}

// FormatCompany returns the text of each field.
func FormatCompany(input domain.CompanyInput) Values {
	return Values{
		"name": input.Name, "address": input.Address, "taxId": input.TaxID,
		"currency": input.Currency, "timeZone": input.TimeZone,
	}
}

// ReadVenue is the inverse of FormatVenue.
func ReadVenue(r *Reader) domain.VenueInput {
	return domain.VenueInput{
		Name:        r.ReadText("name"),
		Town:        r.ReadText("town"),
		ManagerName: r.ReadText("managerName"),
		Terms: domain.Terms{
			ManagerSharePct: r.ReadPercent("managerSharePct"),
			TaxRatePct:      r.ReadPercent("taxRatePct"),
			TaxBasis:        domain.TaxBasis(r.ReadText("taxBasis")),
			TaxRemitter:     domain.TaxRemitter(r.ReadText("taxRemitter")),
		},
		VisitIntervalDays: int(r.ReadInteger("visitIntervalDays")),
		Active:            r.ReadBool("active"),
	}
}

// FormatVenue returns the text of each field.
func FormatVenue(l *locale.Locale, input domain.VenueInput) Values {
	return Values{
		"name":              input.Name,
		"town":              input.Town,
		"managerName":       input.ManagerName,
		"managerSharePct":   l.FormatDecimalInput(input.ManagerSharePct),
		"taxRatePct":        l.FormatDecimalInput(input.TaxRatePct),
		"taxBasis":          string(input.TaxBasis),
		"taxRemitter":       string(input.TaxRemitter),
		"visitIntervalDays": strconv.Itoa(input.VisitIntervalDays),
		"active":            FormatBool(input.Active),
	}
}

// ReadMachine is the inverse of FormatMachine. It also reads the optional opening meter values.
func ReadMachine(r *Reader) domain.MachineInput {
	return domain.MachineInput{
		MachineFields: domain.MachineFields{
			VenueID:         readOptional(r, "venueId", r.ReadText),
			Code:            r.ReadText("code"),
			Kind:            domain.MachineKind(r.ReadText("kind")),
			Serial:          r.ReadText("serial"),
			MeterMultiplier: r.ReadMultiplier("meterMultiplier"),
			MeterDigits:     int(r.ReadInteger("meterDigits")),
			Status:          domain.MachineStatus(r.ReadText("status")),
			OwnTerms: domain.OwnTerms{
				TaxRatePct:      readOptional(r, "taxRatePct", r.ReadPercent),
				ManagerSharePct: readOptional(r, "managerSharePct", r.ReadPercent),
			},
		},
		LastIn:  readOptional(r, "lastIn", r.ReadInteger),
		LastOut: readOptional(r, "lastOut", r.ReadInteger),
	}
}

// FormatMachine returns the text of each field.
func FormatMachine(l *locale.Locale, fields domain.MachineFields) Values {
	return Values{
		"venueId":         formatOptional(fields.VenueID, strings.Clone),
		"code":            fields.Code,
		"kind":            string(fields.Kind),
		"serial":          fields.Serial,
		"meterMultiplier": l.FormatDecimalInput(fields.MeterMultiplier),
		"meterDigits":     strconv.Itoa(fields.MeterDigits),
		"status":          string(fields.Status),
		"taxRatePct":      formatOptional(fields.TaxRatePct, l.FormatDecimalInput),
		"managerSharePct": formatOptional(fields.ManagerSharePct, l.FormatDecimalInput),
	}
}

// FormatBool returns what a checkbox submits.
func FormatBool(value bool) string {
	if value {
		return TextTrue
	}
	return ""
}

func formatOptional[T any](value *T, format func(T) string) string {
	if value == nil {
		return ""
	}
	return format(*value)
}
