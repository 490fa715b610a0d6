package importer

import (
	"slices"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

// StoredVenues is the state against which a Table of venues is planned.
type StoredVenues struct {
	AllIDs []string
	// Venues holds those that Table.ListIDs names, by id.
	Venues map[string]domain.Venue
	// OpeningDebtCents has each of Venues whose ledger has entries, with its imported opening debt or 0.
	OpeningDebtCents map[string]int64
}

// PlanVenues validates each row of table, and compares it with the stored venue.
func PlanVenues(table *Table, stored StoredVenues) *Plan {
	plan := newPlan(table)
	plan.NewVenues = slices.Grow(plan.NewVenues, max(len(table.rows)-len(stored.Venues), 0))
	similarIDs := newSimilarIDIndex(stored.AllIDs)
	for source := range table.readRecords() {
		var row PlannedRow
		fallback := table.Schema.defaults
		if venue, exists := stored.Venues[source.id]; exists {
			row.before, fallback = venue.VenueInput, textform.FormatVenue(locale.Default, venue.VenueInput)
		}
		reader := textform.NewReaderWithFallback(source.values, fallback)
		venue, validationErr := domain.NewVenue(source.id, textform.ReadVenue(reader))
		debtCents := readOpeningDebt(source, reader)
		if source.addFieldErrors(reader.Err(), validationErr); !source.isValid() {
			continue
		}

		row.Name, row.after, row.OpeningDebtCents = venue.Name, venue.VenueInput, stored.selectDebtToPost(source, debtCents)
		switch plan.addRow(source, row) {
		case OutcomeNew:
			similarIDs.checkNewRecord(source)
			plan.NewVenues = append(plan.NewVenues, venue)
		case OutcomeChanged:
			plan.ChangedVenues = append(plan.ChangedVenues, venue)
		}
	}
	return plan
}

// ListOpeningDebts returns the cents to post, by venue id.
func (plan *Plan) ListOpeningDebts() map[string]int64 {
	debts := map[string]int64{}
	for _, row := range plan.Rows {
		if row.OpeningDebtCents != 0 {
			debts[row.ID] = row.OpeningDebtCents
		}
	}
	return debts
}

// readOpeningDebt returns nil for a blank cell. A header that ends in "Cents" has integer cents, as in the API.
func readOpeningDebt(source *record, reader *textform.Reader) *int64 {
	if source.values[openingDebtField] == "" {
		return nil
	}
	read := reader.ReadCents
	if bound, _ := source.table.findBinding(openingDebtField); strings.HasSuffix(normalizeName(bound.source.Header), "cents") {
		read = reader.ReadInteger
	}
	debtCents := read(openingDebtField)
	reader.CheckDecimal(openingDebtField, float64(debtCents)/100, -domain.MaxAmountCents/100.0, domain.MaxAmountCents/100.0, 2)
	return &debtCents
}

// selectDebtToPost returns debtCents for a venue with an empty ledger, and 0 for any other.
func (stored StoredVenues) selectDebtToPost(source *record, debtCents *int64) int64 {
	if debtCents == nil {
		return 0
	}
	postedCents, hasLedgerEntries := stored.OpeningDebtCents[source.id]
	if !hasLedgerEntries {
		return *debtCents
	}
	if *debtCents != postedCents && *debtCents != stored.Venues[source.id].ResidualDebtCents {
		source.addWarning(openingDebtField, Problem{Cause: CauseIgnoredOpeningDebt})
	}
	return 0
}
