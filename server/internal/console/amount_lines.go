package console

import "tallyroute/server/internal/locale"

// amountSection is a calculation, as the "amountSection" template shows it.
// Each total equals the sum of the other lines above it.
type amountSection struct {
	Title string
	Note  string
	Lines []amountLine

	locale *locale.Locale
}

// amountLine has a negative Cents for a deduction.
type amountLine struct {
	Label   string
	Note    string
	Cents   int64
	IsTotal bool
}

// addLine labels a line with the message "amount.<name>". The result is valid until the next line is added.
func (section *amountSection) addLine(name string, cents int64) *amountLine {
	section.Lines = append(section.Lines, amountLine{Label: section.locale.Translate("amount." + name), Cents: cents})
	return &section.Lines[len(section.Lines)-1]
}

func (section *amountSection) addNonZeroLine(name string, cents int64) {
	if cents != 0 {
		section.addLine(name, cents)
	}
}

func (section *amountSection) addTotal(name string, cents int64) {
	section.addLine(name, cents).IsTotal = true
}
