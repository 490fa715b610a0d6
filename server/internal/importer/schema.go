// Package importer turns a spreadsheet of venues or machines into a validated Plan. It reads no database.
package importer

import (
	"strconv"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

// MaxRowCount is the largest number of data rows in one file.
const MaxRowCount = 100_000

const (
	idField          = "id"
	openingDebtField = "openingDebt"
)

// Schema is the set of columns of one entity's file.
type Schema struct {
	Entity  domain.AuditEntity
	Name    string // In URLs and on the command line.
	Columns []*Column

	columnsByHeader map[string]*Column // by normalizeName
	defaults        textform.Values
}

var (
	similarShareHeaders = []string{"share", "quota", "quota esercente", "percentuale"}
	similarTaxHeaders   = []string{"tax", "aliquota", "imposta", "preu"}
)

// Venues is the Schema of domain.VenueInput, with the id and the opening debt.
var Venues = newSchema(domain.EntityVenue, "venues", []*Column{
	{Field: idField, valueType: typeCode, IsRequired: true, aliases: listFieldNames("venueId")},
	{Field: "name", valueType: typeText, IsRequired: true, isRowName: true},
	{Field: "town", valueType: typeText},
	{Field: "managerName", valueType: typeText},
	{Field: "managerSharePct", valueType: typePercent, IsRequired: true, similarHeaders: similarShareHeaders},
	{Field: "taxRatePct", valueType: typePercent, IsRequired: true, similarHeaders: similarTaxHeaders},
	{
		Field: "taxBasis", valueType: typeChoice, choices: buildChoices("taxBasis", domain.TaxBases),
		defaultText: string(domain.TaxBasisNet), similarHeaders: []string{"basis", "base imposta", "base imponibile"},
	},
	{
		Field: "taxRemitter", valueType: typeChoice, choices: buildChoices("taxRemitter", domain.TaxRemitters),
		defaultText: string(domain.TaxRemitterVenue), similarHeaders: []string{"remitter", "versata da"},
	},
	{Field: "visitIntervalDays", valueType: typeInteger, defaultText: strconv.Itoa(domain.DefaultVisitIntervalDays)},
	{Field: "active", valueType: typeChoice, choices: booleanChoices, defaultText: textform.TextTrue},
	{
		Field: openingDebtField, valueType: typeAmount,
		aliases:        append(listFieldNames("residualDebtCents"), "residualDebt", "openingDebtCents"),
		similarHeaders: []string{"debt", "debito", "opening balance", "saldo iniziale"},
	},
})

// Machines is the Schema of domain.MachineInput, with the id.
var Machines = newSchema(domain.EntityMachine, "machines", []*Column{
	{Field: idField, valueType: typeCode, IsRequired: true, aliases: []string{"machineId", "id apparecchio"}},
	{Field: "venueId", valueType: typeCode, similarHeaders: []string{"venue", "locale", "venue code", "codice locale"}},
	{Field: "code", valueType: typeCode, IsRequired: true, isRowName: true},
	{Field: "kind", valueType: typeChoice, choices: buildChoices("kind", domain.MachineKinds), IsRequired: true},
	{Field: "serial", valueType: typeCode},
	{Field: "meterMultiplier", valueType: typeMultiplier, IsRequired: true, similarHeaders: []string{"multiplier", "moltiplicatore", "valore scatto"}},
	{Field: "meterDigits", valueType: typeInteger, defaultText: strconv.Itoa(domain.DefaultMeterDigits), similarHeaders: []string{"digits", "cifre"}},
	{Field: "status", valueType: typeChoice, choices: buildChoices("status", domain.MachineStatuses), defaultText: string(domain.MachineActive)},
	{Field: "taxRatePct", valueType: typePercent, similarHeaders: similarTaxHeaders},
	{Field: "managerSharePct", valueType: typePercent, similarHeaders: similarShareHeaders},
	{Field: "lastIn", valueType: typeInteger, similarHeaders: []string{"in", "meter in", "opening in"}},
	{Field: "lastOut", valueType: typeInteger, similarHeaders: []string{"out", "meter out", "opening out"}},
})

// Schemas lists every Schema, in the order in which an office imports them.
var Schemas = []*Schema{Venues, Machines}

// FindSchema returns CodeNotFound for an unknown name.
func FindSchema(name string) (*Schema, error) {
	for _, schema := range Schemas {
		if schema.Name == name {
			return schema, nil
		}
	}
	return nil, domain.Errorf(domain.CodeNotFound, "cannot import %q: expected %q or %q", name, Venues.Name, Machines.Name)
}

func newSchema(entity domain.AuditEntity, name string, columns []*Column) *Schema {
	schema := &Schema{Entity: entity, Name: name, Columns: columns, columnsByHeader: map[string]*Column{}, defaults: textform.Values{}}
	for _, column := range columns {
		schema.defaults[column.Field] = column.defaultText
		column.headers = normalizeNames(append(listFieldNames(column.Field), column.aliases...))
		column.similarHeaders = normalizeNames(column.similarHeaders)
		for _, header := range column.headers {
			schema.columnsByHeader[header] = column
		}
	}
	return schema
}

// findColumn returns nil for an unknown header.
func (schema *Schema) findColumn(header string) *Column {
	return schema.columnsByHeader[normalizeName(header)]
}
