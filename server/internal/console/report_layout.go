package console

import (
	"cmp"
	"slices"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// reportLayout arranges one grouping. A page splits the columns into tables that fit a sheet of paper,
// each row starting with its heading. An export is one table: keyColumns, then those of every table.
type reportLayout struct {
	buildHeading func(l *locale.Locale, period domain.Period, row reportRow) rowHeading
	keyColumns   []reportColumn
	tables       []reportTable
}

// reportTable has the title "reports.<name>" and the explanation "reports.<name>.note".
type reportTable struct {
	name    string
	columns []reportColumn
}

// rowHeading is the first cell of a row. Detail and URL can be empty.
type rowHeading struct {
	Text, Detail, URL string
}

var (
	settlementColumns = []reportColumn{grossInColumn, grossOutColumn, netColumn, taxColumn, venueShareColumn, operatorShareColumn}

	takingsTable = reportTable{"takings", slices.Concat([]reportColumn{visitCountColumn}, settlementColumns, []reportColumn{expensesColumn})}
	chargesTable = reportTable{"charges", []reportColumn{
		operatorShareColumn, collectedTaxColumn, refillsColumn, advancesColumn, loansColumn, discountsColumn, chargesColumn,
	}}
	paymentsTable = reportTable{"payments", []reportColumn{chargesColumn, paymentsColumn, visitAdjustmentsColumn}}
	debtTable     = reportTable{"debt", []reportColumn{
		openingDebtColumn, chargesColumn, paymentsColumn, visitAdjustmentsColumn, officeAdjustmentsColumn, closingDebtColumn,
	}}
)

var reportLayouts = map[domain.ReportGrouping]reportLayout{
	domain.ReportByVenue: {
		buildHeading: buildVenueHeading,
		keyColumns:   []reportColumn{venueIDColumn, venueColumn, townColumn},
		tables:       []reportTable{takingsTable, chargesTable, debtTable},
	},
	domain.ReportByMachine: {
		buildHeading: buildMachineHeading,
		keyColumns:   []reportColumn{machineIDColumn, machineColumn, currentVenueColumn},
		tables:       []reportTable{{"machines", slices.Concat(settlementColumns, []reportColumn{refillsColumn, advancesColumn})}},
	},
	domain.ReportByCollector: {
		buildHeading: buildCollectorHeading,
		keyColumns:   []reportColumn{collectorColumn},
		tables:       []reportTable{takingsTable, chargesTable, paymentsTable},
	},
	domain.ReportByVisit: {
		buildHeading: buildVisitHeading,
		keyColumns:   []reportColumn{dateColumn, receiptColumn, venueIDColumn, venueColumn, collectorColumn, stateColumn, noteColumn},
		tables:       []reportTable{{"takings", takingsTable.columns[1:]}, chargesTable, paymentsTable},
	},
	domain.ReportByEntry: {
		buildHeading: buildEntryHeading,
		keyColumns:   []reportColumn{dateColumn, receiptColumn, collectorColumn, venueIDColumn},
		tables:       []reportTable{{"entries", []reportColumn{venueColumn, entryTypeColumn, machineColumn, noteColumn, entryAmountColumn}}},
	},
}

// listExportColumns returns each column once.
func (layout reportLayout) listExportColumns() []reportColumn {
	columns := slices.Clone(layout.keyColumns)
	for _, table := range layout.tables {
		for _, column := range table.columns {
			if !slices.ContainsFunc(columns, func(listed reportColumn) bool { return listed.labelID == column.labelID }) {
				columns = append(columns, column)
			}
		}
	}
	return columns
}

func buildVenueHeading(_ *locale.Locale, period domain.Period, row reportRow) rowHeading {
	return rowHeading{row.VenueName, joinTexts(row.VenueID, row.Town), buildPeriodURL(buildPath("visits"), period, "venueId", row.VenueID)}
}

func buildMachineHeading(l *locale.Locale, _ domain.Period, row reportRow) rowHeading {
	if row.MachineID == "" {
		return rowHeading{Text: l.Translate("reports.noMachine")}
	}
	return rowHeading{row.MachineCode, cmp.Or(row.VenueName, l.Translate("machines.warehouse")), buildPath("machines", row.MachineID)}
}

func buildCollectorHeading(_ *locale.Locale, period domain.Period, row reportRow) rowHeading {
	return rowHeading{Text: row.CollectorName, URL: buildPeriodURL(buildPath("visits"), period, "userId", row.UserID.String())}
}

func buildVisitHeading(l *locale.Locale, period domain.Period, row reportRow) rowHeading {
	heading := buildEntryHeading(l, period, row)
	heading.Detail = joinTexts(heading.Detail, row.VenueName)
	if row.State != domain.VisitAccepted {
		heading.Detail = joinTexts(heading.Detail, l.Translate("visitState."+string(row.State)))
	}
	return heading
}

func buildEntryHeading(l *locale.Locale, _ domain.Period, row reportRow) rowHeading {
	if row.VisitID == nil {
		return rowHeading{l.Translate("reports.office"), l.FormatDate(row.EffectiveAt), buildPath("venues", row.VenueID)}
	}
	return rowHeading{row.ReceiptNumber, l.FormatDate(row.EffectiveAt), buildPath("visits", row.VisitID.String())}
}
