package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestReadingsThatArriveOutOfOrderLeaveNoFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	earlier := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Build()
	later := server.Collector.NewVisit("V001").SetOldDebt(earlier.NewResidualDebtCents).SetReading("M001", 1500, 1900).Submit()
	require.Contains(t, listFlagCodes(server, later), domain.FlagMeterGap)

	server.Collector.SendVisit(earlier).RequireStatus(http.StatusCreated)

	require.Equal(t, new(int64(1900)), server.GetMachine("M001").LastIn)
	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestVisitsWithEqualClosedAtAreOrderedByArrival(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).PayInFull().Submit()

	server.Collector.NewVisit("V001").SetClosedAt(first.ClosedAt).SetReading("M001", 1500, 1900).Submit()

	require.Equal(t, new(int64(1900)), server.GetMachine("M001").LastIn)
	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestGapIsFlaggedWithUncountedNet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).PayInFull().Submit()

	second := server.Collector.NewVisit("V001").SetReading("M001", 1800, 1900, apitest.WithOut(500, 500)).Submit()

	flag := requireSingleFlag(t, server, second, domain.FlagMeterGap)
	require.Equal(t, new(int64(20_000)), flag.AmountCents)
	require.Equal(t, &first.ID, flag.RelatedVisitID)
	requireFlagDetail(t, flag, `{"expectedIn": 1500, "expectedOut": 400, "startIn": 1800, "startOut": 500, "inUnits": 300, "outUnits": 100}`)
}

func TestBaselineThatDiffersFromOpeningValuesIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetBaseline("M001", 1200).Submit()

	require.Equal(t, new(int64(20_000)), requireSingleFlag(t, server, visit, domain.FlagMeterGap).AmountCents)
}

func TestBaselineOfMachineWithoutHistoryIsNotFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutMachine("M002", domain.MachineInput{MachineFields: apitest.NewMachineInput("V001").MachineFields})

	visit := server.Collector.NewVisit("V001").SetBaseline("M002", 1200).Submit()

	require.Empty(t, listFlagCodes(server, visit))
	require.Equal(t, new(int64(1200)), server.GetMachine("M002").LastIn)
}

func TestOverlapAcrossRolloverHasTheWrappedAmount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").SetReading("M001", 99_999_900, 100, apitest.WithRollover).PayInFull().Submit()

	second := server.Collector.NewVisit("V001").SetReading("M001", 99_999_950, 99_999_990).Submit()

	require.Equal(t, new(int64(15_000)), requireSingleFlag(t, server, second, domain.FlagMeterOverlap).AmountCents)
}

func TestReadingThatContinuesFromCorrectionIsNotFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Office.Post(meterCorrectionsPath, newMeterCorrection(7000)).RequireStatus(http.StatusOK)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 7000, 7500).Submit()

	require.Empty(t, listFlagCodes(server, visit))
}

func TestVisitClosedBeforeCorrectionDoesNotReplaceIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500)
	server.Office.Post(meterCorrectionsPath, newMeterCorrection(7000)).RequireStatus(http.StatusOK)

	visit.Submit()

	require.Equal(t, new(int64(7000)), server.GetMachine("M001").LastIn)
}

func TestRevisionThatAddsReadingSetsLastReadings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).SetReading("M001", 1000, 1500).Submit()

	machine := server.GetMachine("M001")
	require.Equal(t, new(int64(1500)), machine.LastIn)
	require.Equal(t, visit.ClosedAt, machine.LastReadAt.UTC())
}

func TestRevisionThatRemovesReadingRestoresOpeningValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).RemoveReading("M001").Submit()

	machine := server.GetMachine("M001")
	require.Equal(t, new(int64(1000)), machine.LastIn)
	require.Nil(t, machine.LastReadAt)
}

// submitOverlappingVisits stores 1000→1400 and 1400→1900, corrects the first to 1500, and returns the second.
func submitOverlappingVisits(server *apitest.Server) domain.Visit {
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1400).PayInFull().Submit()
	second := server.Collector.NewVisit("V001").SetReading("M001", 1400, 1900).PayInFull().Submit()
	server.RejectVisit(first)
	server.Collector.ReviseVisit(first).SetReading("M001", 1000, 1500).PayInFull().Submit()
	return second
}

func TestCorrectingEarlierVisitFlagsOverlapOnNextVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	second := submitOverlappingVisits(server)

	require.Equal(t, new(int64(1900)), server.GetMachine("M001").LastIn)
	require.Equal(t, new(int64(10_000)), requireSingleFlag(t, server, second, domain.FlagMeterOverlap).AmountCents)
}

func TestRebasingOnPreviousReadingsClearsOverlap(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	second := submitOverlappingVisits(server)
	server.RejectVisit(second)
	prevIn := server.Collector.SendVisit(second).RequireAcknowledgement(http.StatusOK).PreviousReadings[0].PrevIn
	require.Equal(t, new(int64(1500)), prevIn)

	server.Collector.ReviseVisit(second).SetReading("M001", *prevIn, 1900).Submit()

	require.Empty(t, listFlagCodes(server, second))
}

func TestLateVisitKeepsGapOfMachineThatItDidNotRead(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutMachine("M002", apitest.NewMachineInput("V001"))
	earlier := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).PayInFull()
	later := server.Collector.NewVisit("V001").SetReading("M001", 1500, 1900).SetReading("M002", 1500, 1900).Submit()

	earlier.Submit()

	require.Equal(t, new("M002"), requireSingleFlag(t, server, later, domain.FlagMeterGap).MachineID)
}
