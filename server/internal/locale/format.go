package locale

import (
	"fmt"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
)

const (
	minusSign         = "−"
	maxFractionDigits = 4
)

// conventions holds what golang.org/x/text does not format.
var conventions = map[language.Tag]struct {
	decimalSeparator string
	moneyFormat      string // of the symbol and the amount
	monthNames       []string
}{
	language.English: {".", "%[1]s%[2]s", strings.Fields("Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec")},
	language.Italian: {",", "%[2]s\u00a0%[1]s", strings.Fields("gen feb mar apr mag giu lug ago set ott nov dic")},
}

// FormatMoney returns text such as "−€1,234.50".
func (l *Locale) FormatMoney(cents int64) string {
	sign, units, fraction := "", cents/100, cents%100
	if cents < 0 {
		sign, units, fraction = minusSign, -units, -fraction
	}
	convention := conventions[l.Language]
	amount := fmt.Sprintf("%s%s%02d", l.FormatNumber(units), convention.decimalSeparator, fraction)
	return sign + fmt.Sprintf(convention.moneyFormat, l.currencySymbol, amount)
}

// FormatNumber groups the digits of an integer or a float, and keeps at most 4 decimals.
func (l *Locale) FormatNumber(value any) string {
	return l.printer.Sprint(number.Decimal(value, number.MaxFractionDigits(maxFractionDigits)))
}

// FormatPercent returns text such as "24.8%".
func (l *Locale) FormatPercent(percent float64) string {
	return l.FormatNumber(percent) + "%"
}

// FormatDecimalInput returns value as a user would type it, without grouping.
func (l *Locale) FormatDecimalInput(value float64) string {
	return strings.Replace(decimal.NewFromFloat(value).String(), ".", conventions[l.Language].decimalSeparator, 1)
}

// FormatAmountInput returns cents as the text of an amount field, such as "1234.50".
func (l *Locale) FormatAmountInput(cents int64) string {
	return FormatCents(cents, l.GetDecimalSeparator())
}

// GetDecimalSeparator returns "." or ",".
func (l *Locale) GetDecimalSeparator() string {
	return conventions[l.Language].decimalSeparator
}

// FormatDay returns text such as "12 Jan", in the company's time zone.
func (l *Locale) FormatDay(instant time.Time) string {
	local := instant.In(l.Location)
	return fmt.Sprintf("%d %s", local.Day(), conventions[l.Language].monthNames[local.Month()-1])
}

// FormatRecentTime returns text such as "Today 10:42" or "8 Jan 11:02", with the year unless it is that of now.
func (l *Locale) FormatRecentTime(instant, now time.Time) string {
	instant, now = instant.In(l.Location), now.In(l.Location)
	switch {
	case instant.Year() != now.Year():
		return l.FormatDateTime(instant)
	case instant.YearDay() == now.YearDay():
		return l.Translate("period.today") + instant.Format(" 15:04")
	default:
		return l.FormatDay(instant) + instant.Format(" 15:04")
	}
}

// FormatDate returns text such as "12 Jan 2027".
func (l *Locale) FormatDate(instant time.Time) string {
	return l.FormatDay(instant) + instant.In(l.Location).Format(" 2006")
}

// FormatDateTime returns text such as "12 Jan 2027, 10:42".
func (l *Locale) FormatDateTime(instant time.Time) string {
	return l.FormatDate(instant) + instant.In(l.Location).Format(", 15:04")
}

// CountDays returns the number of midnights in the company's time zone from start to end, and at least 0.
func (l *Locale) CountDays(start, end time.Time) int {
	getUTCDate := func(instant time.Time) time.Time {
		year, month, day := instant.In(l.Location).Date()
		return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	}
	return max(int(getUTCDate(end).Sub(getUTCDate(start)).Hours())/24, 0)
}

func getCurrencySymbol(printer *message.Printer, currencyCode string) (string, error) {
	unit, err := currency.ParseISO(currencyCode)
	if err != nil {
		return "", fmt.Errorf("parse currency=%q: %w", currencyCode, err)
	}
	return printer.Sprint(currency.NarrowSymbol(unit)), nil
}
