package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestChangesDeliverRejection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()
	cursor := server.Collector.GetVisitChanges().NextSince

	server.RejectVisit(visit)

	require.Equal(t, []domain.VisitStatus{{
		ID: visit.ID, Revision: 1, State: domain.VisitRejected, RejectReason: new("Check the meters"),
		PreviousReadings: []domain.PreviousReading{{MachineID: "M001", PrevIn: new(int64(1000)), PrevOut: new(int64(400))}},
		MissingPhotoIDs:  []uuid.UUID{},
	}}, server.Collector.GetVisitChangesSince(cursor).Visits)
}

func TestChangesDeliverVoid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	cursor := server.Collector.GetVisitChanges().NextSince

	server.VoidVisit(visit, true)

	require.Equal(t, []domain.VisitStatus{{
		ID: visit.ID, Revision: 1, State: domain.VisitVoided, RejectReason: new("Entered twice"), KeepCashEntries: true,
		PreviousReadings: []domain.PreviousReading{}, MissingPhotoIDs: []uuid.UUID{},
	}}, server.Collector.GetVisitChangesSince(cursor).Visits)
}

func TestChangesDropRejectionAfterNextRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Submit()

	require.Equal(t, []domain.VisitStatus{{
		ID: visit.ID, Revision: 2, State: domain.VisitAccepted, PreviousReadings: []domain.PreviousReading{}, MissingPhotoIDs: []uuid.UUID{},
	}}, server.Collector.GetVisitChanges().Visits)
}

func TestChangesDeliverAppliedMovement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	movementID := server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).Submit().Movements[0].ID
	cursor := server.Collector.GetVisitChanges().NextSince

	server.ApplyMovement(movementID)

	require.Equal(t, []domain.MovementStatus{{ID: movementID, State: domain.MovementApplied}}, server.Collector.GetVisitChangesSince(cursor).Movements)
}

func TestChangesRepeatRejectionWhosePreviousReadingsChanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	earlier := server.CreateClient("second", domain.RoleCollector).NewVisit("V001").SetReading("M001", 1000, 1500)
	server.RejectVisit(server.Collector.NewVisit("V001").SetReading("M001", 1000, 1900).Submit())
	cursor := server.Collector.GetVisitChanges().NextSince

	earlier.Submit()

	statuses := server.Collector.GetVisitChangesSince(cursor).Visits
	require.Len(t, statuses, 1)
	require.Equal(t, new(int64(1500)), statuses[0].PreviousReadings[0].PrevIn)
}

func TestChangesOmitRowsUpdatedBeforeSince(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).Submit()
	since := server.PutVenue("V002", apitest.NewVenueInput()).UpdatedAt

	changes := server.Collector.GetVisitChangesSince(since)

	require.Empty(t, changes.Visits)
	require.Empty(t, changes.Movements)
}

func TestChangesOmitRowsOfOtherCollectors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).Submit()

	changes := server.CreateClient("second", domain.RoleCollector).GetVisitChanges()

	require.Empty(t, changes.Visits)
	require.Empty(t, changes.Movements)
}

func TestChangesWithoutCursorCoverNinetyDaysFromArrival(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.ExecuteSQL("UPDATE sessions SET expires_at = 'infinity'")
	server.Collector.NewVisit("V001").SetClosedAt(server.Now().Add(-year)).Submit()

	server.AdvanceClock(89 * 24 * time.Hour)
	require.Len(t, server.Collector.GetVisitChanges().Visits, 1)
	server.AdvanceClock(2 * 24 * time.Hour)
	require.Empty(t, server.Collector.GetVisitChanges().Visits)
}
