package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestRetryAfterLostResponseCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusOK)

	require.Equal(t, int64(10_000), acknowledgement.Venue.ResidualDebtCents)
	require.Len(t, server.ListVisits("").Visits, 1)
}

func TestUnknownVisitIsStoredAtAnyRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) { visit.Revision = 3 }).Submit()

	require.Equal(t, 3, server.GetVisit(visit.ID).Revision)
}

func TestContentIsComparedAsJSONValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visitJSON := formatMinimalVisit(server)
	server.Collector.SendVisit(visitJSON).RequireStatus(http.StatusCreated)

	equivalentJSON := strings.NewReplacer(
		"\n", "",
		`"managerSharePct": 50, "taxRatePct": 20`, `"taxRatePct":20.0,"managerSharePct":5e1,"taxBasis":"net","lat":null`,
		`"in": 2500`, `"in": 2.5e3`,
		`"V001"`, `"\u0056001"`,
		`09:45:00Z`, `10:45:00.000+01:00`,
	).Replace(visitJSON)

	server.Collector.SendVisit(equivalentJSON).RequireStatus(http.StatusOK)
}

func TestMovementStateIsNotPartOfContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").
		AddMovement(domain.Movement{MachineID: "M001", Action: domain.MovementRemove, State: domain.MovementPending}).Submit()

	visit.Movements[0].State = domain.MovementApplied
	server.Collector.SendVisit(visit).RequireStatus(http.StatusOK)

	require.Equal(t, domain.MovementPending, server.GetVisit(visit.ID).Movements[0].State)
}

func TestKnownRevisionWithDifferentContentConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()

	response := server.Collector.SendVisit(server.Collector.EditVisit(visit).SetCashPayments(35_000).Build())

	response.RequireProblem(http.StatusConflict, domain.CodeRevisionConflict)
	require.Equal(t, int64(30_000), server.GetVisit(visit.ID).Totals.PaidCents)
}

func TestRejectedRevisionWithDifferentContentConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)

	response := server.Collector.SendVisit(server.Collector.EditVisit(visit).SetCashPayments(100).Build())

	response.RequireProblem(http.StatusConflict, domain.CodeRevisionConflict)
}

func TestHigherRevisionOfAcceptedVisitConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()

	response := server.Collector.SendVisit(server.Collector.ReviseVisit(visit).Build())

	response.RequireProblem(http.StatusConflict, domain.CodeRevisionConflict)
}

func TestKnownRevisionIsDecidedBeforeMasterDataChecks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()

	response := server.Collector.SendVisit(server.Collector.EditVisit(visit).SetReading("M999", 1000, 1500).Build())

	response.RequireProblem(http.StatusConflict, domain.CodeRevisionConflict)
}

func TestRetryOfRejectedRevisionReturnsRejection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()
	server.RejectVisit(visit)

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusOK)

	require.Equal(t, domain.VisitRejected, acknowledgement.State)
	require.Equal(t, server.Collector.GetVisitChanges().Visits[0], acknowledgement.VisitStatus)
}

func TestOlderRevisionReturnsCurrentState(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Submit()
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).SetReading("M001", 1000, 1500).Submit()

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusOK)

	require.Equal(t, 2, acknowledgement.Revision)
	require.Equal(t, domain.VisitAccepted, acknowledgement.State)
	require.Equal(t, int64(20_000), acknowledgement.Venue.ResidualDebtCents)
}

func TestCorrectionOfVoidedVisitReturnsVoidedState(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Submit()
	server.VoidVisit(visit, false)

	acknowledgement := server.Collector.SendVisit(server.Collector.ReviseVisit(visit).Build()).RequireAcknowledgement(http.StatusOK)

	require.Equal(t, 1, acknowledgement.Revision)
	require.Equal(t, domain.VisitVoided, acknowledgement.State)
	require.Zero(t, acknowledgement.Venue.ResidualDebtCents)
}

func TestEveryRevisionIsKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Submit()
	server.RejectVisit(first)

	second := server.Collector.ReviseVisit(first).SetReading("M001", 1000, 1500).Submit()

	revisions := apitest.QueryColumn[domain.Visit](server, "SELECT content FROM visit_revisions ORDER BY revision")
	require.Equal(t, []domain.Visit{first, second}, revisions)
}

func TestRevisionKeepsFirstClosedAtAndEffectiveAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	closedAt := time.Date(2025, time.March, 4, 9, 45, 0, 0, time.UTC)
	visit := server.Collector.NewVisit("V001").SetClosedAt(closedAt).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).SetClosedAt(closedAt.Add(48 * time.Hour)).Submit()

	detail := server.GetVisit(visit.ID)
	require.Equal(t, closedAt, detail.ClosedAt.UTC())
	require.Equal(t, closedAt, detail.EffectiveAt.UTC())
}

func TestVisitWithAnotherUserIDIsForbidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Build()

	response := server.CreateClient("second", domain.RoleCollector).SendVisit(visit)

	response.RequireProblem(http.StatusForbidden, domain.CodeForbidden)
}

func TestVisitIDOfAnotherCollectorIsForbidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	secondCollector := server.CreateClient("second", domain.RoleCollector)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)

	visit.UserID, visit.Revision = secondCollector.Login.User.ID, 2

	secondCollector.SendVisit(visit).RequireProblem(http.StatusForbidden, domain.CodeForbidden)
}
