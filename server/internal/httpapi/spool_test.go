package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestStalledUploadsDoNotDelayAnotherPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit, photo := buildVisitWithPhoto(server, 4<<20)
	for range 3 {
		startStalledUpload(t, server, server.Collector.NewVisitRequest(visit, photo), 2<<20)
	}

	acknowledgement := server.Collector.SendVisit(visit, photo).RequireAcknowledgement(http.StatusCreated)

	require.Empty(t, acknowledgement.MissingPhotoIDs)
}

func TestSpooledPhotoIsStoredUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit, photo := buildVisitWithPhoto(server, 400_000)

	server.Collector.SendVisit(visit, photo).RequireStatus(http.StatusCreated)

	require.Equal(t, photo.Content, server.Collector.Get("/photos/"+photo.ID.String()).Body.Bytes())
}

func TestSpooledMasterDataHasEveryMachine(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	insertMachineCopies(server, 1000)

	require.Len(t, server.GetMasterData().Machines, 1001)
}

func TestSpooledBodiesLeaveNoTemporaryFile(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	server := apitest.NewServerWithVenue(t)
	insertMachineCopies(server, 200)

	server.Collector.SendVisit(buildVisitWithPhoto(server, 400_000)).RequireStatus(http.StatusCreated)
	server.GetMasterData()

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestUnwritableTemporaryDirectoryIsAServerError(t *testing.T) {
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "missing"))
	server := apitest.NewServerWithVenue(t)

	response := server.Collector.SendVisit(buildVisitWithPhoto(server, 400_000))

	response.RequireProblem(http.StatusInternalServerError, domain.CodeInternal)
}

func buildVisitWithPhoto(server *apitest.Server, photoByteCount int) (domain.Visit, domain.Photo) {
	photo := server.NewPhoto()
	for len(photo.Content) < photoByteCount {
		photo.Content = append(photo.Content, byte(len(photo.Content)%251))
	}
	return server.Collector.NewVisit("V001").AddCashOp(newExpense(photo.ID)).Build(), photo
}

// startStalledUpload returns once the server has read sentByteCount bytes. The body fails when the test ends.
func startStalledUpload(t *testing.T, server *apitest.Server, request *http.Request, sentByteCount int64) {
	t.Helper()
	body := request.Body
	reader, writer := io.Pipe()
	request.Body = reader
	request.Header.Set("Authorization", "Bearer "+server.Collector.Login.Token)
	var handler sync.WaitGroup
	handler.Go(func() { server.Router.ServeHTTP(httptest.NewRecorder(), request) })
	t.Cleanup(func() {
		writer.CloseWithError(io.ErrUnexpectedEOF)
		handler.Wait()
	})
	_, err := io.CopyN(writer, body, sentByteCount)
	require.NoError(t, err)
}
