package console

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

const emptyValueText = "—"

// auditValuePrefixes gives the message prefix of each field whose values are codes.
var auditValuePrefixes = map[string]string{
	"kind": "kind", "status": "status", "taxBasis": "taxBasis", "taxRemitter": "taxRemitter", "role": "role", "flag": "flag",
}

type auditRowView struct {
	CreatedAt       time.Time
	UserDisplayName string
	Action          string
	EntityName      string
	RecordName      string
	RecordPath      string // Empty for an unknown entity.
	Changes         []auditChangeView
}

// auditChangeView has an empty From for a value that replaced none.
type auditChangeView struct {
	Label    string
	From, To string
}

// auditFormatter puts entry into words. An action, entity, field or value with no message appears as it is stored.
type auditFormatter struct {
	locale *locale.Locale
	names  domain.DisplayNames
	entry  domain.AuditSummary
}

func (f auditFormatter) describeEntry() auditRowView {
	view := auditRowView{
		CreatedAt:       f.entry.CreatedAt,
		UserDisplayName: f.entry.UserDisplayName,
		Action:          f.locale.TranslateValue("audit.action", string(f.entry.Action)),
		EntityName:      f.locale.TranslateValue("audit.entity", string(f.entry.Entity)),
		RecordName:      f.entry.RecordName,
		RecordPath:      f.buildRecordPath(),
	}
	for _, change := range f.entry.Changes {
		described := auditChangeView{Label: f.getFieldLabel(change.Field), To: f.formatValue(change.Field, change.To)}
		if change.From != nil || (f.entry.Action != domain.ActionCreate && f.describeNull(change.Field) != "") {
			described.From = f.formatValue(change.Field, change.From)
		}
		if change.Field != "id" && (described.From != "" || described.To != emptyValueText) {
			view.Changes = append(view.Changes, described)
		}
	}
	return view
}

func (f auditFormatter) buildRecordPath() string {
	switch f.entry.Entity {
	case domain.EntityVenue:
		return buildPath("venues", f.entry.EntityID)
	case domain.EntityMachine:
		return buildPath("machines", f.entry.EntityID)
	case domain.EntityMovement:
		return buildPath("machines", f.entry.MachineID)
	case domain.EntityVisit:
		return buildPath("visits", f.entry.EntityID)
	case domain.EntityFailure:
		return buildPath("visits", "-", "failed", f.entry.EntityID)
	case domain.EntityDayReport:
		return buildPath("day-reports", f.entry.EntityID)
	case domain.EntityUser:
		return buildPath("users", f.entry.EntityID)
	case domain.EntityDevice:
		return buildPath("users", "-", "devices")
	case domain.EntityCompany:
		return buildPath("company")
	default:
		return ""
	}
}

// getFieldLabel prefers the audit log's own label to that of the form field.
func (f auditFormatter) getFieldLabel(field string) string {
	if f.locale.HasMessage("audit.field." + field) {
		return f.locale.Translate("audit.field." + field)
	}
	return f.locale.TranslateValue("field", field)
}

func (f auditFormatter) formatValue(field string, value any) string {
	var text string
	switch typed := value.(type) {
	case nil:
		text = f.describeNull(field)
	case bool:
		text = f.locale.Translate(fmt.Sprint("audit.value.", typed))
	case float64:
		text = f.formatNumber(field, typed)
	case string:
		text = f.formatText(field, typed)
	default:
		text = fmt.Sprint(typed)
	}
	return cmp.Or(text, emptyValueText)
}

// describeNull returns "" unless null is a meaningful value of field.
func (f auditFormatter) describeNull(field string) string {
	switch {
	case field == "venueId":
		return f.locale.Translate("machines.warehouse")
	case strings.HasSuffix(field, "Pct"):
		return f.locale.Translate("machines.venuesTerm")
	default:
		return ""
	}
}

func (f auditFormatter) formatNumber(field string, value float64) string {
	switch {
	case strings.HasSuffix(field, "Cents"):
		return f.locale.FormatMoney(int64(value))
	case strings.HasSuffix(field, "Pct"):
		return f.locale.FormatPercent(value)
	case field == "meterMultiplier":
		return f.locale.FormatMoney(domain.ConvertUnitsToCents(1, value))
	default:
		return f.locale.FormatNumber(value)
	}
}

func (f auditFormatter) formatText(field, value string) string {
	switch prefix, isCode := auditValuePrefixes[field]; {
	case isCode:
		return f.locale.TranslateValue(prefix, value)
	case field == "state":
		return f.locale.TranslateValue(string(f.entry.Entity)+"State", value)
	case field == "venueId":
		return f.names.GetVenueName(value)
	case field == "machineId":
		return f.names.GetMachineCode(value)
	default:
		return value
	}
}
