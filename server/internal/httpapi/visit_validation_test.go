package httpapi_test

import (
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestInvalidVisitNamesField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	setTransfer := func(targetVenueID *string) func(*domain.Visit) {
		return func(visit *domain.Visit) {
			visit.Movements[0].Action, visit.Movements[0].TargetVenueID = domain.MovementTransfer, targetVenueID
		}
	}
	cases := []struct {
		name          string
		modifyVisit   func(*domain.Visit)
		expectedField string
	}{
		{"revision 0", func(v *domain.Visit) { v.Revision = 0 }, "revision"},
		{"year 9999", func(v *domain.Visit) { v.ClosedAt = time.Date(9999, 12, 31, 23, 0, 0, 0, time.UTC) }, "closedAt"},
		{"share with five decimals", func(v *domain.Visit) { v.ManagerSharePct = 50.00001 }, "managerSharePct"},
		{"own tax with five decimals", func(v *domain.Visit) { v.Readings[0].TaxRatePct = new(20.00001) }, "readings[0].taxRatePct"},
		{"multiplier with three decimals", func(v *domain.Visit) { v.Readings[0].MeterMultiplier = 0.015 }, "readings[0].meterMultiplier"},
		{"negative reading", func(v *domain.Visit) { v.Readings[0].Out = -1 }, "readings[0].out"},
		{"reading below previous", func(v *domain.Visit) { v.Readings[0].In = 900 }, "readings[0].in"},
		{"reading with nine digits", func(v *domain.Visit) { v.Readings[0].In = 100_000_000 }, "readings[0].in"},
		{"only prevIn is null", func(v *domain.Visit) { v.Readings[0].PrevIn = nil }, "readings[0].prevIn"},
		{"only prevOut is null", func(v *domain.Visit) { v.Readings[0].PrevOut = nil }, "readings[0].prevOut"},
		{"negative payment", func(v *domain.Visit) { v.Payments[0].AmountCents = -1 }, "payments[0].amountCents"},
		{"two readings of one machine", func(v *domain.Visit) { v.Readings[1].MachineID = "M001" }, "readings[1].machineId"},
		{"repeated reading id", func(v *domain.Visit) { v.Readings[1].ID = v.Readings[0].ID }, "readings[1].id"},
		{"repeated cash operation id", func(v *domain.Visit) { v.CashOps = slices.Repeat(v.CashOps, 2) }, "cashOps[1].id"},
		{"repeated breakdown id", func(v *domain.Visit) { v.Breakdowns = slices.Repeat(v.Breakdowns, 2) }, "breakdowns[1].id"},
		{"repeated movement id", func(v *domain.Visit) { v.Movements = slices.Repeat(v.Movements, 2) }, "movements[1].id"},
		{"repeated payment id", func(v *domain.Visit) { v.Payments = slices.Repeat(v.Payments, 2) }, "payments[1].id"},
		{"transfer without target", setTransfer(nil), "movements[0].targetVenueId"},
		{"transfer to the same venue", setTransfer(new("V001")), "movements[0].targetVenueId"},
		{"transfer to unknown venue", setTransfer(new("V999")), "movements[0].targetVenueId"},
		{"unknown venue", func(v *domain.Visit) { v.VenueID = "V999" }, "venueId"},
		{"reading of unknown machine", func(v *domain.Visit) { v.Readings[1].MachineID = "M999" }, "readings[1].machineId"},
		{"refill of unknown machine", func(v *domain.Visit) { v.CashOps[0].MachineID = new("M999") }, "cashOps[0].machineId"},
		{"breakdown of unknown machine", func(v *domain.Visit) { v.Breakdowns[0].MachineID = "M999" }, "breakdowns[0].machineId"},
		{"movement of unknown machine", func(v *domain.Visit) { v.Movements[0].MachineID = "M999" }, "movements[0].machineId"},
	}
	server.PutMachine("M002", apitest.NewMachineInput("V001"))
	for _, testCase := range cases {
		visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).SetReading("M002", 1000, 1500).
			AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 5000, MachineID: new("M001")}).
			AddBreakdown(apitest.NewOpenBreakdown("Hopper jam")).AddMovement(apitest.NewRemoval()).SetCashPayments(100).Build()
		testCase.modifyVisit(&visit)

		response := server.Collector.SendVisit(visit)

		require.Equal(t, http.StatusUnprocessableEntity, response.Code, testCase.name)
		response.RequireInvalidField(testCase.expectedField)
	}
}

func TestTotalsMismatchNamesFieldAndBothValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Build()
	visit.Totals.TaxCents = 19_999

	problem := server.Collector.SendVisit(visit).RequireProblem(http.StatusUnprocessableEntity, domain.CodeTotalsMismatch)

	require.Equal(t, new("totals.taxCents"), problem.Field)
	require.Equal(t, "totals.taxCents=19999 differs from the calculated value 20000", problem.Detail)
}

func TestVisitDebtAdjustmentRequiresReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	response := server.Collector.SendVisit(server.Collector.NewVisit("V001").SetDebtAdjustment(-500, " ").Build())

	response.RequireInvalidField("debtAdjustmentReason")
}

func TestClosedAtBeforeStartedAtIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Build()
	visit.StartedAt = visit.ClosedAt.Add(time.Hour)

	server.Collector.SendVisit(visit).RequireStatus(http.StatusCreated)
}

func TestOutOfZeroIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithOut(0, 0)).Submit()

	require.Equal(t, new(int64(0)), server.GetMachine("M001").LastOut)
}

func TestOmittedOutIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visitJSON := strings.Replace(formatMinimalVisit(server), `"out": 900,`, "", 1)

	server.Collector.SendVisit(visitJSON).RequireInvalidField("readings[0].out")
}

func TestFieldNameInAnotherCaseIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visitJSON := strings.Replace(formatMinimalVisit(server), `"revision": 1,`, `"revision": 1, "REVISION": -7,`, 1)

	acknowledgement := server.Collector.SendVisit(visitJSON).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, 1, acknowledgement.Revision)
}

func TestNULAndLoneSurrogateAreReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visitJSON := strings.Replace(formatMinimalVisit(server), `"out": 900,`, `"out": 900, "note": "a\u0000b\ud83dc\ud83d\ude00",`, 1)

	acknowledgement := server.Collector.SendVisit(visitJSON).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, "a\uFFFDb\uFFFDc\U0001F600", server.GetVisit(acknowledgement.ID).Readings[0].Note)
}

func TestVisitPartMustBeOneJSONValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	for _, visitJSON := range []string{"", `{"id":`, formatMinimalVisit(server) + "{}"} {
		server.Collector.SendVisit(visitJSON).RequireProblem(http.StatusBadRequest, domain.CodeMalformedRequest)
	}
}

func TestVisitBodyMustBeMultipart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	response := server.Collector.Post("/visits", server.Collector.NewVisit("V001").Build())

	response.RequireProblem(http.StatusBadRequest, domain.CodeMalformedRequest)
}

func TestTruncatedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithPhoto(photo.ID)).Build()
	request := server.Collector.NewVisitRequest(visit, photo)
	request.Body = io.NopCloser(io.LimitReader(request.Body, request.ContentLength-200))

	server.Collector.Do(request).RequireProblem(http.StatusBadRequest, domain.CodeMalformedRequest)

	require.Empty(t, server.ListVisits("").Visits)
}
