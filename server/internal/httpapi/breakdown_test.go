package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

// newFix closes the first breakdown of breakdownVisit.
func newFix(breakdownVisit domain.Visit) domain.Breakdown {
	return domain.Breakdown{MachineID: "M001", Status: domain.BreakdownFixed, FixedBreakdownID: &breakdownVisit.Breakdowns[0].ID}
}

func requireMachineState(t *testing.T, server *apitest.Server, expectedStatus domain.MachineStatus, expectedOpenCount int) {
	t.Helper()
	machine := server.GetMachine("M001")
	require.Equal(t, expectedStatus, machine.Status)
	require.Len(t, machine.OpenBreakdowns, expectedOpenCount)
}

func TestOpenBreakdownReachesMasterData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOpenBreakdown("Hopper jam")).Submit()

	requireMachineState(t, server, domain.MachineActive, 1)
	breakdown := server.GetMachine("M001").OpenBreakdowns[0]
	require.Equal(t, visit.Breakdowns[0].ID, breakdown.ID)
	require.Equal(t, "Hopper jam", breakdown.Description)
	require.Equal(t, visit.ClosedAt, breakdown.ReportedAt.UTC())
}

func TestBreakdownTakesMachineOutOfService(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()

	requireMachineState(t, server, domain.MachineOutOfService, 1)
}

func TestFixByAnotherCollectorReturnsMachineToService(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	breakdownVisit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()

	server.CreateClient("second", domain.RoleCollector).NewVisit("V001").AddBreakdown(newFix(breakdownVisit)).Submit()

	requireMachineState(t, server, domain.MachineActive, 0)
}

func TestMachineStaysOutOfServiceUntilEveryOutageIsFixed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	breakdownVisit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()

	server.Collector.NewVisit("V001").AddBreakdown(newFix(breakdownVisit)).Submit()

	requireMachineState(t, server, domain.MachineOutOfService, 1)
}

func TestFixThatArrivesBeforeItsBreakdownClosesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	breakdownVisit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Build()
	server.Collector.NewVisit("V001").AddBreakdown(newFix(breakdownVisit)).Submit()

	server.Collector.SendVisit(breakdownVisit).RequireStatus(http.StatusCreated)

	requireMachineState(t, server, domain.MachineActive, 0)
}

func TestRevisionThatOmitsBreakdownReturnsMachineToService(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Modify(func(visit *domain.Visit) { visit.Breakdowns = []domain.Breakdown{} }).Submit()

	requireMachineState(t, server, domain.MachineActive, 0)
}

func TestVoidingBreakdownReturnsMachineToService(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()

	server.VoidVisit(visit, true)

	requireMachineState(t, server, domain.MachineActive, 0)
}

func TestVoidingFixReopensBreakdown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	breakdownVisit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()
	fixVisit := server.Collector.NewVisit("V001").AddBreakdown(newFix(breakdownVisit)).Submit()

	server.VoidVisit(fixVisit, false)

	requireMachineState(t, server, domain.MachineOutOfService, 1)
}

func TestFixEndsOutageThatOfficeSet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	breakdownVisit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOpenBreakdown("Hopper jam")).Submit()
	putMachineStatus(server, domain.MachineOutOfService)

	server.Collector.NewVisit("V001").AddBreakdown(newFix(breakdownVisit)).Submit()

	requireMachineState(t, server, domain.MachineActive, 0)
}

func TestMinorBreakdownKeepsOutageThatOfficeSet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	putMachineStatus(server, domain.MachineOutOfService)

	server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOpenBreakdown("Hopper jam")).Submit()

	requireMachineState(t, server, domain.MachineOutOfService, 1)
}

func TestFixDoesNotActivateRemovedMachine(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	breakdownVisit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("Hopper jam")).Submit()
	putMachineStatus(server, domain.MachineRemoved)

	server.Collector.NewVisit("V001").AddBreakdown(newFix(breakdownVisit)).Submit()

	requireMachineState(t, server, domain.MachineRemoved, 0)
}
