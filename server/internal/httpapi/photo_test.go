package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func requirePhotoContent(t *testing.T, client *apitest.Client, expectedPhoto domain.Photo) {
	t.Helper()
	response := client.Get("/photos/" + expectedPhoto.ID.String())
	response.RequireStatus(http.StatusOK)
	require.Equal(t, expectedPhoto.Content, response.Body.Bytes())
}

func TestPhotoIsServedToItsCollectorAndToOffice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()

	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithPhoto(photo.ID)).Submit(photo)

	requirePhotoContent(t, server.Collector, photo)
	requirePhotoContent(t, server.Office, photo)
}

func TestPhotoOfAnotherCollectorIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Submit(photo)

	response := server.CreateClient("second", domain.RoleCollector).Get("/photos/" + photo.ID.String())

	response.RequireProblem(http.StatusNotFound, domain.CodeNotFound)
}

func TestMissingPhotoIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photoID := uuid.New()

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithPhoto(photoID)).Submit()

	flag := requireSingleFlag(t, server, visit, domain.FlagMissingPhoto)
	require.Equal(t, new("M001"), flag.MachineID)
	require.Equal(t, photoID.String(), flag.Detail["photoId"])
}

func TestRepeatedRequestsAddOnePhotoEach(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first, second := server.NewPhoto(), server.NewPhoto()
	visit := server.Collector.NewVisit("V001").AddCashOp(newExpense(first.ID)).AddCashOp(newExpense(second.ID)).Submit()
	require.Equal(t, []uuid.UUID{first.ID, second.ID}, server.Collector.GetVisitChanges().Visits[0].MissingPhotoIDs)

	afterFirst := server.Collector.SendVisit(visit, first).RequireAcknowledgement(http.StatusOK)
	afterSecond := server.Collector.SendVisit(visit, second).RequireAcknowledgement(http.StatusOK)

	require.Equal(t, []uuid.UUID{second.ID}, afterFirst.MissingPhotoIDs)
	require.Empty(t, afterSecond.MissingPhotoIDs)
	require.Empty(t, listFlagCodes(server, visit))
}

func TestStoredPhotoIsNeverReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	visit := server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Submit(photo)

	server.Collector.SendVisit(visit, domain.Photo{ID: photo.ID, Content: photo.Content[:100]}).RequireStatus(http.StatusOK)

	requirePhotoContent(t, server.Office, photo)
}

func TestPhotoThatIsNotJPEGIsRefusedWithoutFailingVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := domain.Photo{ID: uuid.New(), Content: []byte("\x89PNG\r\n\x1a\n")}
	visit := server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Build()

	acknowledgement := server.Collector.SendVisit(visit, photo).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, []uuid.UUID{photo.ID}, acknowledgement.RefusedPhotoIDs)
	require.Equal(t, []uuid.UUID{photo.ID}, acknowledgement.MissingPhotoIDs)
}

func TestUnreferencedPhotoIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()

	response := server.Collector.SendVisit(server.Collector.NewVisit("V001").Build(), photo)

	require.Empty(t, response.RequireAcknowledgement(http.StatusCreated).RefusedPhotoIDs)
	server.Office.Get("/photos/"+photo.ID.String()).RequireProblem(http.StatusNotFound, domain.CodeNotFound)
}

func TestPhotoIDOfAnotherVisitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Submit(photo)
	secondCollector := server.CreateClient("second", domain.RoleCollector)

	response := secondCollector.SendVisit(secondCollector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Build(), photo)

	require.Equal(t, []uuid.UUID{photo.ID}, response.RequireAcknowledgement(http.StatusCreated).RefusedPhotoIDs)
	secondCollector.Get("/photos/"+photo.ID.String()).RequireProblem(http.StatusNotFound, domain.CodeNotFound)
}

func TestRevisionLacksOnlyItsNewPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo, newPhotoID := server.NewPhoto(), uuid.New()
	visit := server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Submit(photo)
	server.RejectVisit(visit)

	response := server.Collector.SendVisit(server.Collector.ReviseVisit(visit).AddCashOp(newExpense(newPhotoID)).Build())

	require.Equal(t, []uuid.UUID{newPhotoID}, response.RequireAcknowledgement(http.StatusCreated).MissingPhotoIDs)
}

func TestVoidedVisitStillReceivesItsPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	visit := server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Submit()
	server.VoidVisit(visit, false)

	server.Collector.SendVisit(visit, photo).RequireStatus(http.StatusOK)

	requirePhotoContent(t, server.Office, photo)
}
