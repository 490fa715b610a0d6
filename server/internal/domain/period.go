package domain

import "time"

// Period is a range of whole days in one time zone. Start is inclusive and End is exclusive.
type Period struct {
	Start time.Time
	End   time.Time
}

// NewPeriod returns the days from firstDay to lastDay inclusive, in their time zone.
func NewPeriod(firstDay, lastDay time.Time) Period {
	return Period{Start: GetDayStart(firstDay, 0), End: GetDayStart(lastDay, 1)}
}

// GetLastDay returns the start of the period's last day.
func (period Period) GetLastDay() time.Time {
	return GetDayStart(period.End, -1)
}

// ListWeeks returns weekCount weeks from Monday to Sunday, oldest first. The last one contains day.
func ListWeeks(day time.Time, weekCount int) []Period {
	daysSinceMonday := (int(day.Weekday()) + 6) % 7
	weeks := make([]Period, weekCount)
	for index := range weeks {
		monday := GetDayStart(day, 7*(index+1-weekCount)-daysSinceMonday)
		weeks[index] = Period{Start: monday, End: GetDayStart(monday, 7)}
	}
	return weeks
}

// GetDayStart returns the first instant of the day that is dayOffset days after instant's, in its time zone.
func GetDayStart(instant time.Time, dayOffset int) time.Time {
	start := time.Date(instant.Year(), instant.Month(), instant.Day()+dayOffset, 0, 0, 0, 0, instant.Location())
	if start.Hour() == 23 { // Daylight saving time skips midnight in some zones, such as America/Santiago.
		_, start = start.ZoneBounds()
	}
	return start
}

// ParseDayRange converts the inclusive days from and to, written as YYYY-MM-DD, to an inclusive start
// and an exclusive end in location. An empty day gives nil.
func ParseDayRange(from, to string, location *time.Location) (start, end *time.Time, err error) {
	var v Validator
	if noon := v.parseNoon("from", from, location); noon != nil {
		start = new(GetDayStart(*noon, 0))
	}
	if noon := v.parseNoon("to", to, location); noon != nil {
		end = new(GetDayStart(*noon, 1))
	}
	if start != nil && end != nil && !start.Before(*end) {
		v.Addf(FieldError{Field: "to", Rule: RuleDateOrder}, "=%s is before from=%s", to, from)
	}
	return start, end, v.Err()
}

// ParsePeriod is ParseDayRange for two required days.
func ParsePeriod(from, to string, location *time.Location) (Period, error) {
	var v Validator
	v.CheckRequiredText("from", from, MaxNameLength)
	v.CheckRequiredText("to", to, MaxNameLength)
	start, end, parseErr := ParseDayRange(from, to, location)
	if err := JoinFieldErrors(parseErr, v.Err()); err != nil {
		return Period{}, err
	}
	return Period{Start: *start, End: *end}, nil
}

// parseNoon returns 12:00 of a day, a time that exists in every zone, or nil for empty or invalid text.
func (v *Validator) parseNoon(field, text string, location *time.Location) *time.Time {
	if text == "" {
		return nil
	}
	noon, err := time.ParseInLocation(time.DateTime, text+" 12:00:00", location)
	if err != nil || noon.Year() < minVisitYear || noon.Year() > maxVisitYear {
		v.Addf(FieldError{Field: field, Rule: RuleDate}, "=%q is not a YYYY-MM-DD date", text)
		return nil
	}
	return &noon
}
