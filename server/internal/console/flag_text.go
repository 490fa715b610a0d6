package console

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// flagView is a flag in plain words. Label is short enough for a badge, and Title also names the machine.
type flagView struct {
	domain.Flag
	Label, Title, Explanation string
	AmountText                string // empty for a flag without an amount
	RelatedReceiptNumber      string
	Differences               []valueDifference // of outdated terms, from the visit's to the office's
}

// GetTone returns the CSS class that colours the flag.
func (view flagView) GetTone() string {
	switch {
	case view.ReviewedAt != nil:
		return "secondary"
	case view.Code == domain.FlagMeterOverlap:
		return "danger"
	default:
		return "warning"
	}
}

func sortFlagsByPriority(flags []domain.Flag) []domain.Flag {
	return slices.SortedStableFunc(slices.Values(flags), func(a, b domain.Flag) int {
		return cmp.Compare(slices.Index(domain.FlagPriorities, a.Code), slices.Index(domain.FlagPriorities, b.Code))
	})
}

// listOpenFlags returns the unreviewed flags by priority.
func listOpenFlags(flags []domain.Flag) []domain.Flag {
	return slices.DeleteFunc(sortFlagsByPriority(flags), func(flag domain.Flag) bool { return flag.ReviewedAt != nil })
}

// describeFlag uses the messages "flag.<variant>" and "flag.<variant>.text", and "flag.<variant>.title"
// for a flag with a machine. Their arguments are Machine, Amount and the members of the flag's Detail.
func describeFlag(l *locale.Locale, names domain.DisplayNames, flag domain.Flag) flagView {
	messageID := "flag." + getFlagVariant(flag)
	view := flagView{Flag: flag, Label: l.Translate(messageID), Title: l.Translate(messageID)}
	if flag.MachineID != nil {
		view.Title = l.Translate(messageID+".title", "Machine", names.GetMachineCode(*flag.MachineID))
	}
	if cents := flag.AmountCents; cents != nil && flag.Code == domain.FlagCashVariance {
		view.AmountText = l.FormatMoney(max(*cents, -*cents)) // The variant states the sign.
	} else if cents != nil {
		view.AmountText = l.FormatMoney(*cents)
	}
	if flag.RelatedVisitID != nil {
		view.RelatedReceiptNumber = names.ReceiptNumbers[*flag.RelatedVisitID]
	}

	arguments := []any{"Amount", view.AmountText}
	for _, field := range slices.Sorted(maps.Keys(flag.Detail)) {
		if values, isDifference := flag.Detail[field].(map[string]any); isDifference {
			view.Differences = append(view.Differences, describeOutdatedTerm(l, field, values))
		} else {
			arguments = append(arguments, field, formatFlagDetail(l, names, field, flag.Detail[field]))
		}
	}
	view.Explanation = l.Translate(messageID+".text", arguments...)
	return view
}

func getFlagVariant(flag domain.Flag) string {
	skewSeconds, _ := flag.Detail["skewSeconds"].(float64)
	switch {
	case flag.Code == domain.FlagCashVariance && *flag.AmountCents < 0:
		return "cash_short"
	case flag.Code == domain.FlagCashVariance:
		return "cash_over"
	case flag.Code == domain.FlagWrongVenue && flag.Detail["removed"] == true:
		return "removed_machine"
	case flag.Code == domain.FlagWrongVenue && flag.Detail["officeVenueId"] == nil:
		return "warehouse_machine"
	case flag.Code == domain.FlagClockSkew && skewSeconds < 0:
		return "clock_behind"
	case flag.Code == domain.FlagClockSkew:
		return "clock_ahead"
	default:
		return string(flag.Code)
	}
}

// formatFlagDetail formats a value that was decoded from JSON.
func formatFlagDetail(l *locale.Locale, names domain.DisplayNames, field string, value any) string {
	number, isNumber := value.(float64)
	text, _ := value.(string)
	switch {
	case field == "officeVenueId":
		return names.GetVenueName(text)
	case field == "skewSeconds":
		return formatDuration(l, (time.Duration(number) * time.Second).Abs())
	case strings.HasSuffix(field, "Cents"):
		return l.FormatMoney(int64(number))
	case isNumber:
		return l.FormatNumber(number)
	default:
		return text
	}
}

func describeOutdatedTerm(l *locale.Locale, field string, values map[string]any) valueDifference {
	if field == "machineKind" {
		field = "kind"
	}
	formatValue := func(value any) string {
		switch typed := value.(type) {
		case nil:
			return l.Translate("flags.venueTerm")
		case string:
			return l.Translate(field + "." + typed)
		default:
			return l.FormatNumber(typed)
		}
	}
	return valueDifference{Label: l.Translate("field." + field), From: formatValue(values["visit"]), To: formatValue(values["office"])}
}

// formatDuration rounds down to minutes, hours or days.
func formatDuration(l *locale.Locale, duration time.Duration) string {
	switch hourCount := int(duration.Hours()); {
	case hourCount >= 48:
		return l.Translate("duration.days", "Count", hourCount/24)
	case hourCount >= 2:
		return l.Translate("duration.hours", "Count", hourCount)
	default:
		return l.Translate("duration.minutes", "Count", int(duration.Minutes()))
	}
}
