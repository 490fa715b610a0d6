package console

import (
	"net/url"
	"slices"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// periodPreset is a value of the "period" parameter. Its label is the message "period.<preset>".
type periodPreset string

const (
	presetToday     periodPreset = "today"
	presetSevenDays periodPreset = "sevenDays"
	presetThisMonth periodPreset = "thisMonth"
	presetLastMonth periodPreset = "lastMonth"
	presetCustom    periodPreset = "custom" // The "from" and "to" parameters select it.
)

// periodView is the data of templates/partials/period.html. A page shows no figures when Form has errors.
type periodView struct {
	domain.Period
	Label    string
	Chips    []chip
	IsCustom bool
	Form     *form
}

// chip is one link of a group that selects what a page shows.
type chip struct {
	LabelID   string
	URL       string
	IsCurrent bool
}

// parsePeriod reads the period of a page that offers presets and a custom period.
func (h *handler) parsePeriod(r *request, defaultPreset periodPreset, presets ...periodPreset) periodView {
	view := periodView{Form: r.parseForm(), IsCustom: r.Request.Form.Has("from") || r.Request.Form.Has("to")}
	current := periodPreset(r.Query("period"))
	if !slices.Contains(presets, current) {
		current = defaultPreset
	}
	view.Period = current.buildPeriod(h.service.GetCurrentTime().In(r.locale.Location))
	if view.IsCustom {
		current = presetCustom
		if period, err := domain.ParsePeriod(view.Form.Values["from"], view.Form.Values["to"], r.locale.Location); !view.Form.attachErrors(err) {
			view.Period = period
		}
	}
	if !view.Form.HasErrors() {
		view.Label = formatPeriod(r.locale, view.Period)
	}

	for _, preset := range presets {
		view.Chips = append(view.Chips, r.buildPeriodChip(preset, current, url.Values{"period": {string(preset)}}))
	}
	view.Chips = append(view.Chips, r.buildPeriodChip(presetCustom, current, encodePeriod(view.Period)))
	return view
}

// buildPeriodChip keeps a report's "by" parameter.
func (r *request) buildPeriodChip(preset, current periodPreset, query url.Values) chip {
	if grouping := r.Query("by"); grouping != "" {
		query.Set("by", grouping)
	}
	return chip{LabelID: "period." + string(preset), URL: "?" + query.Encode(), IsCurrent: preset == current}
}

func (preset periodPreset) buildPeriod(now time.Time) domain.Period {
	switch preset {
	case presetSevenDays:
		return domain.NewPeriod(domain.GetDayStart(now, -6), now)
	case presetThisMonth:
		return domain.NewPeriod(domain.GetDayStart(now, 1-now.Day()), now)
	case presetLastMonth:
		return presetThisMonth.buildPeriod(domain.GetDayStart(now, -now.Day()))
	default:
		return domain.NewPeriod(now, now)
	}
}

// encodePeriod returns the "from" and "to" parameters that select period.
func encodePeriod(period domain.Period) url.Values {
	return url.Values{"from": {period.Start.Format(time.DateOnly)}, "to": {period.GetLastDay().Format(time.DateOnly)}}
}

// buildPeriodURL returns path with the parameters of period and one more.
func buildPeriodURL(path string, period domain.Period, name, value string) string {
	query := encodePeriod(period)
	query.Set(name, value)
	return path + "?" + query.Encode()
}

func formatPeriod(l *locale.Locale, period domain.Period) string {
	if period.Start.Equal(period.GetLastDay()) {
		return l.FormatDate(period.Start)
	}
	return l.FormatDate(period.Start) + " – " + l.FormatDate(period.GetLastDay())
}
