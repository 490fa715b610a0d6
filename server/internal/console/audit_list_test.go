package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

const auditPath = "/console/audit"

func TestAuditLogDescribesChangesInPlainWords(t *testing.T) {
	t.Parallel()
	cases := map[string]func(*apitest.Server, *browser){
		"Changed Active: Yes → No Tax basis: Net → Amount played Town: Forlì → —": func(_ *apitest.Server, office *browser) {
			office.openPage(venuePath).followLink("Edit").submitForm("Save", fieldValues{"active": "", "taxBasis": "grossIn", "town": ""})
		},
		"Changed Value of one meter unit: €1.00 → €0.10 Tax rate: As the venue → 0%": func(_ *apitest.Server, office *browser) {
			office.openPage(machinePath).followLink("Edit").submitForm("Save", fieldValues{"meterMultiplier": "0.1", "taxRatePct": "0"})
		},
		"Debt adjusted Reason: Opening balance Residual debt: €0.00 → €25.00": func(server *apitest.Server, _ *browser) {
			server.AdjustDebt("V001", 2500)
		},
		"Meters corrected In meter: 1,000 → 1,200 Reason: Typing error": func(_ *apitest.Server, office *browser) {
			submitInMeter(openMeterForm(office), "1200")
		},
		"Movement applied Status: Pending → Applied Location: Bar Centrale → Warehouse": func(server *apitest.Server, _ *browser) {
			server.ApplyMovement(server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).Submit().Movements[0].ID)
		},
		"Visit voided Cash changed hands: No → Yes Reason: Entered twice Revision: 1 Status: Received → Voided": func(server *apitest.Server, _ *browser) {
			server.VoidVisit(server.Collector.NewVisit("V001").Submit(), true)
		},
		"Flag reviewed Amount: −€12.00 Flag: Cash difference Machine: SL-001": func(server *apitest.Server, office *browser) {
			visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1100, apitest.WithCountedCash(8800)).Submit()
			office.openVisit(visit).submitForm("Mark reviewed", nil)
		},
		"Created Active: Yes Full name: marco Role: Collector Username: marco": func(server *apitest.Server, _ *browser) {
			server.CreateClient("marco", "collector")
		},
	}
	for expectedText, makeChange := range cases {
		t.Run(expectedText, func(t *testing.T) {
			t.Parallel()
			server, office := openConsoleWithMachine(t)

			makeChange(server, office)

			require.Equal(t, expectedText, office.openPage(auditPath).getText("tbody tr:first-child td:last-child"))
		})
	}
}

func TestAuditLogNamesWhoMadeEachChange(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna")

	require.Equal(t, []string{"office", "Command line", "Command line"}, office.openPage(auditPath).listTexts("td:first-child small"))
}

func TestAuditLogShowsUnknownKindOfEntryAsStored(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.ExecuteSQL(`INSERT INTO audit_entries (action, entity, entity_id, changes, created_at)
		VALUES ('reorder', 'route', 'R1', '[{"field": "stops", "from": [1, 2], "to": [2, 1]}]', $1)`, server.Now())

	require.Equal(t, "route reorder stops: [1 2] → [2 1]", office.openPage(auditPath).listUndatedRows("main")[0])
}

func TestVenuePageLeadsToItsOwnAuditEntries(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna", "Bar Sole")

	require.Equal(t, []string{"Bar Luna"}, office.openPage(venuePath).followLink("See changes").listTexts("tbody a"))
}

func TestMachinesAuditEntriesIncludeItsMovements(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "SL-002")
	server.ApplyMovement(submitTransferToBarLuna(server).ID)

	require.Equal(t, []string{"Movement applied", "Created"}, office.openPage(machinePath).followLink("See changes").listTexts("tbody strong"))
}

func TestAuditFiltersNarrowTheLog(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	deactivateMachine(office)
	server.ExecuteSQL("UPDATE audit_entries SET created_at = '2020-06-30T22:30:00Z' WHERE entity = 'venue'")

	for query, expectedNames := range map[string][]string{
		"entity=user":                                    {"collector", "office"},
		"action=update":                                  {"SL-001"},
		"from=2020-07-01&to=2020-07-01":                  {"Bar Centrale"},
		"entity=machine&entityId=M001&action=create":     {"SL-001"},
		"userId=" + server.Office.Login.User.ID.String(): {"SL-001", "SL-001", "Bar Centrale"},
	} {
		require.Equal(t, expectedNames, office.openPage(auditPath+"?"+query).listTexts("tbody a"), query)
	}
}
