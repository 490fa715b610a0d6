package locale

import "strconv"

// FormatCents returns text such as "-1234.50", with no grouping and no currency symbol.
func FormatCents(cents int64, decimalSeparator string) string {
	sign, units, fraction := "", cents/100, cents%100
	if cents < 0 {
		sign, units, fraction = "-", -units, -fraction
	}
	return sign + strconv.FormatInt(units, 10) + decimalSeparator + strconv.FormatInt(fraction/10, 10) + strconv.FormatInt(fraction%10, 10)
}
