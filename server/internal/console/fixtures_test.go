package console_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

// openConsoleWithMachine is openConsole with venue V001, Bar Centrale, and its machine M001, SL-001.
func openConsoleWithMachine(t *testing.T) (*apitest.Server, *browser) {
	t.Helper()
	server, office := openConsole(t)
	server.PutVenue("V001", apitest.NewVenueInput())
	server.PutMachine("M001", apitest.NewMachineInput("V001"))
	return server, office
}

func (b *browser) openVisit(visit domain.Visit) page {
	b.t.Helper()
	return b.openPage("/console/visits/" + visit.ID.String())
}

// parseRomeTime reads text such as "2024-07-01 00:30" in the default company's time zone.
func parseRomeTime(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, loadRomeLocation(t))
	require.NoError(t, err)
	return instant
}

// getPastDayStart returns midnight in the default company's time zone, dayCount days ago.
func getPastDayStart(t *testing.T, server *apitest.Server, dayCount int) time.Time {
	t.Helper()
	return domain.GetDayStart(server.Now().In(loadRomeLocation(t)), -dayCount)
}

func loadRomeLocation(t *testing.T) *time.Location {
	t.Helper()
	rome, err := time.LoadLocation("Europe/Rome")
	require.NoError(t, err)
	return rome
}

func withOwnTerms(taxRatePct, managerSharePct float64) func(*domain.Reading) {
	return func(reading *domain.Reading) {
		reading.OwnTerms = domain.OwnTerms{TaxRatePct: &taxRatePct, ManagerSharePct: &managerSharePct}
	}
}
