package console_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestOverlapFlagHasItsAmount(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1210).PayInFull().Submit()
	second := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()

	detail := office.openVisit(second)

	require.Equal(t, "SL-001 billed twice · €210.00", detail.getText("#flags h3"))
}

func TestOverlapFlagLinksToOtherReceipt(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1210).PayInFull().Submit()
	second := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()

	detail := office.openVisit(second)

	require.Equal(t, "/console/visits/"+first.ID.String(), detail.followLink("Receipt "+first.ReceiptNumber).url.Path)
}

func TestFlagsOfVisitContentAreExplained(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	newVisit := func() *apitest.VisitBuilder { return server.Collector.NewVisit("V001") }
	earlier := newVisit().Submit()
	withReset := func(reading *domain.Reading) { reading.MeterReset = &domain.MeterReset{FinalIn: 1200, FinalOut: 450} }

	for expectedText, builder := range map[string]*apitest.VisitBuilder{
		"SL-001 has takings that nobody billed · €100.00":           newVisit().SetReading("M001", 1100, 1500),
		"Cash over in SL-001 · €5.00":                               newVisit().SetReading("M001", 1000, 1100, apitest.WithCountedCash(10_500)),
		"In went from 1,000 to 900":                                 newVisit().SetReading("M001", 1000, 900, apitest.WithRollover),
		"The old meters ended at in 1,200 and out 450":              newVisit().SetReading("M001", 1000, 50, withReset),
		"The photo of SL-001 is missing":                            newVisit().SetReading("M001", 1000, 1100, apitest.WithPhoto(server.NewPhoto().ID)),
		"changed the residual debt by −€0.40: “Rounded down”":       newVisit().SetDebtAdjustment(-40, "Rounded down"),
		"a debt of €25.00, and the office had €0.00":                newVisit().SetOldDebt(2500),
		"Tax rate %: 8.6 on the receipt, the venue’s at the office": newVisit().SetReading("M001", 1000, 1100, withOwnTerms(8.6, 50)),
		"Tax basis: Amount played on the receipt, Net at the office": newVisit().
			Modify(func(visit *domain.Visit) { visit.TaxBasis = domain.TaxBasisGrossIn }),
		"Type: VLT on the receipt, Slot at the office": newVisit().
			SetReading("M001", 1000, 1100, func(reading *domain.Reading) { reading.MachineKind = domain.MachineKindVLT }),
		"An earlier visit has the same number": newVisit().Modify(func(visit *domain.Visit) { visit.ReceiptNumber = earlier.ReceiptNumber }),
		"The phone’s clock was 3 days ahead":   newVisit().SetClosedAt(server.Now().Add(73 * time.Hour)),
	} {
		visit := builder.Submit()

		require.Contains(t, office.openVisit(visit).getText("#flags"), expectedText)
		server.VoidVisit(visit, false)
	}
}

func TestWrongVenueFlagSaysWhereOfficeHasMachine(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Centrale", "Sala Aurora")
	inWarehouse, removed := apitest.NewMachineInput("V001"), apitest.NewMachineInput("V001")
	inWarehouse.VenueID, removed.Status = nil, domain.MachineRemoved

	for expectedText, machine := range map[string]domain.MachineInput{
		"the office had this machine at Sala Aurora": apitest.NewMachineInput("V002"),
		"SL-001 is listed in the warehouse":          inWarehouse,
		"SL-001 is listed as removed":                removed,
	} {
		server.PutMachine("M001", machine)
		visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1000).Submit()

		require.Contains(t, office.openVisit(visit).getText("#flags"), expectedText)
	}
}

func TestInactiveVenueFlagIsExplained(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	inactive := apitest.NewVenueInput()
	inactive.Active = false
	server.PutVenue("V001", inactive)

	require.Contains(t, office.openVisit(server.Collector.NewVisit("V001").Submit()).getText("#flags"), "The venue was inactive")
}

func TestSlowPhoneClockFlagIsExplained(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	deviceTime := server.Now().Add(-20*time.Minute - time.Second)
	visit := server.Collector.NewVisit("V001").SetClosedAt(deviceTime).Build()
	request := server.Collector.NewVisitRequest(visit)
	request.Header.Set("X-Device-Time", deviceTime.Format(time.RFC3339))
	server.Collector.Do(request).RequireStatus(http.StatusCreated)

	require.Contains(t, office.openVisit(visit).getText("#flags"), "The phone’s clock was 20 minutes behind")
}

func TestReviewedFlagLeavesFlaggedList(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetOldDebt(2500).Submit()

	office.openVisit(visit).submitForm("Mark reviewed", nil)

	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestFlagReviewedTwiceIsAuditedOnce(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	detail := office.openVisit(server.Collector.NewVisit("V001").SetOldDebt(2500).Submit())

	detail.submitForm("Mark reviewed", nil)
	detail.submitForm("Mark reviewed", nil)

	require.Equal(t, []string{"reviewFlag"}, apitest.QueryColumn[string](server, "SELECT action FROM audit_entries WHERE entity = 'visit'"))
}

func TestFlagThatChangedSinceItWasShownCannotBeReviewed(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetOldDebt(2500).Submit()
	staleDetail := office.openVisit(visit)
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).SetOldDebt(9900).Submit()

	require.Equal(t, http.StatusConflict, staleDetail.submitForm("Mark reviewed", nil).status)
	require.Len(t, server.ListVisits("flagged=true").Visits, 1)
}
