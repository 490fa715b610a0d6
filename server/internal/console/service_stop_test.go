package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestServiceStopLeavesVenueDueSinceItsLastCollection(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetClosedAt(parseRomeTime(t, "2024-07-01 10:00")).Submit()
	newServiceStop(server).Submit()

	require.Contains(t, office.openPage("/console/venues?status=due").getText("tbody"), "2024")
}

func TestServiceStopWithOnlyPaymentShowsNoReadings(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	detail := office.openVisit(newServiceStop(server).SetCashPayments(5000).Submit())

	require.Contains(t, detail.listTexts(".badge"), "Service stop")
	require.NotContains(t, detail.listTexts("h2"), "Readings")
}

func TestServiceStopWithOnlyBaselineShowsNoProfitSharing(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := newServiceStop(server).SetBaseline("M001", 1000).Submit()

	require.NotContains(t, office.openVisit(visit).getText(".visit-layout"), "Tax")
}

func TestServiceStopWithClosingReadingShowsProfitSharing(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := newServiceStop(server).SetReading("M001", 1000, 1500).Submit()

	require.Contains(t, office.openVisit(visit).getText("#settlement"), "Tax")
}

func newServiceStop(server *apitest.Server) *apitest.VisitBuilder {
	return server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) { visit.Kind = domain.VisitKindService })
}
