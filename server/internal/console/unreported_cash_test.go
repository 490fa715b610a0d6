package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func (b *browser) openUnreportedCash() page {
	b.t.Helper()
	return b.openPage(dayReportsPath).followLink("Not yet handed over")
}

func TestUnreportedCashSumsTheVisitsInNoDayReport(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitShortDayReport(server)
	server.Collector.NewVisit("V001").SetCashPayments(5000).Submit()
	server.Collector.NewVisit("V001").SetCashPayments(2000, 500).Submit()

	require.Equal(t, []string{"collector 2 €75.00 €0.00"}, office.openUnreportedCash().listUndatedRows("main"))
}

func TestUnreportedCashIgnoresAnotherCollectorsDayReport(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetCashPayments(5000).Submit()

	server.CreateClient("other", domain.RoleCollector).SubmitDayReport(apitest.NewCashEntry(visit, 5000))

	require.Equal(t, []string{"collector 1 €50.00 €0.00"}, office.openUnreportedCash().listUndatedRows("main"))
}

func TestUnreportedCashHasAVoidedVisitOnlyWithItsCashKept(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	server.VoidVisit(server.Collector.NewVisit("V001").SetCashPayments(5000).Submit(), true)
	server.VoidVisit(server.Collector.NewVisit("V001").SetCashPayments(2000).Submit(), false)

	require.Equal(t, []string{"collector 1 €50.00 €0.00"}, office.openUnreportedCash().listUndatedRows("main"))
}

func TestUnreportedCashOmitsAVisitOlderThanThirtyDays(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetClosedAt(server.Now().AddDate(0, 0, -31)).SetCashPayments(5000).Submit()

	require.Equal(t, "Nothing is left to hand over", office.openUnreportedCash().getText(".empty-state h2"))
}

func TestUnreportedCashLinksToTheCollectorsVisits(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetCashPayments(5000).Submit()
	list := office.openUnreportedCash()

	require.Contains(t, list.followLink(list.getText("tbody a")).getText("tbody"), visit.ReceiptNumber)
}
