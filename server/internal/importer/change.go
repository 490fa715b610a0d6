package importer

import (
	"fmt"
	"math"
	"slices"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// Change is one value that a row sets, in the user's language. From is empty for a new record.
type Change struct {
	Label string
	From  string
	To    string
}

// FormatChanges lists what row sets, in the order of the schema's columns.
// For a new record it omits empty text, and the field that is PlannedRow.Name.
func (schema *Schema) FormatChanges(l *locale.Locale, row PlannedRow) ([]Change, error) {
	fieldChanges, err := row.DiffFields()
	if err != nil {
		return nil, err
	}
	if row.OpeningDebtCents != 0 {
		fieldChanges = append(fieldChanges, domain.FieldChange{Field: openingDebtField, From: int64(0), To: row.OpeningDebtCents})
	}
	var changes []Change
	for _, column := range schema.Columns {
		index := slices.IndexFunc(fieldChanges, func(change domain.FieldChange) bool { return change.Field == column.Field })
		if index < 0 || row.Outcome == OutcomeNew && (fieldChanges[index].To == "" || column.isRowName) {
			continue
		}
		change := Change{Label: column.GetLabel(l), To: column.formatValue(l, fieldChanges[index].To)}
		if row.Outcome != OutcomeNew {
			change.From = column.formatValue(l, fieldChanges[index].From)
		}
		changes = append(changes, change)
	}
	return changes, nil
}

// formatValue takes a decoded JSON value, or cents as an int64.
func (column *Column) formatValue(l *locale.Locale, value any) string {
	switch value := value.(type) {
	case nil:
		if column.valueType == typePercent {
			return l.Translate("import.value.inherited")
		}
		return l.Translate("machines.warehouse")
	case int64:
		return l.FormatMoney(value)
	case float64:
		return column.formatNumber(l, value)
	}
	text := fmt.Sprint(value)
	if index := slices.IndexFunc(column.choices, func(c choice) bool { return c.code == text }); index >= 0 {
		return l.Translate(column.choices[index].messageID)
	}
	if text == "" {
		return l.Translate("import.value.empty")
	}
	return text
}

func (column *Column) formatNumber(l *locale.Locale, value float64) string {
	switch column.valueType {
	case typePercent:
		return l.FormatPercent(value)
	case typeMultiplier:
		return l.FormatMoney(int64(math.Round(value * 100)))
	default:
		return l.FormatNumber(value)
	}
}
