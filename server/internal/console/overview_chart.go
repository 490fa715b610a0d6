package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// barWidthRatio is the part of a week's column that its bar fills.
const barWidthRatio = 0.86

// weekChart has its coordinates in percent of the SVG element, with y growing downwards.
type weekChart struct {
	Bars            []weekBar
	ZeroY           float64
	HighestNetCents int64
}

type weekBar struct {
	domain.PeriodNet
	X, Y, Width, Height float64
	Description         string
	ReportURL           string
}

// buildWeekChart draws a negative net below the zero line. nets must not be empty.
func buildWeekChart(l *locale.Locale, nets []domain.PeriodNet) weekChart {
	lowestCents, highestCents := nets[0].NetCents, nets[0].NetCents
	for _, net := range nets {
		lowestCents, highestCents = min(lowestCents, net.NetCents), max(highestCents, net.NetCents)
	}
	topCents, bottomCents := max(highestCents, 1), min(lowestCents, 0)
	calculateY := func(cents int64) float64 { return 100 * float64(topCents-cents) / float64(topCents-bottomCents) }

	chart := weekChart{ZeroY: calculateY(0), HighestNetCents: highestCents}
	columnWidth := 100 / float64(len(nets))
	for index, net := range nets {
		y := calculateY(max(net.NetCents, 0))
		chart.Bars = append(chart.Bars, weekBar{
			PeriodNet:   net,
			X:           columnWidth * (float64(index) + (1-barWidthRatio)/2),
			Y:           y,
			Width:       columnWidth * barWidthRatio,
			Height:      calculateY(min(net.NetCents, 0)) - y,
			Description: formatPeriod(l, net.Period) + ": " + l.FormatMoney(net.NetCents),
			ReportURL:   reportsPath + "?" + encodePeriod(net.Period).Encode(),
		})
	}
	return chart
}
