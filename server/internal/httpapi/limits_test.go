package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestVisitWithThousandReadingsIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	insertMachineCopies(server, 1000)
	builder := server.Collector.NewVisit("V001")
	for index := range 1000 {
		builder.SetReading(fmt.Sprint("COPY-", index), 1100, 1500, apitest.WithPhoto(uuid.New()))
	}

	visit := builder.Submit()

	require.Len(t, server.GetVisit(visit.ID).Readings, 1000)
	require.Equal(t, new(int64(1500)), server.GetMachine("COPY-999").LastIn)
}

func TestVisitWithMoreThanThousandReadingsIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	builder := server.Collector.NewVisit("V001")
	for index := range 1001 {
		builder.SetReading(fmt.Sprint("COPY-", index), 1000, 1500)
	}

	server.Collector.SendVisit(builder.Build()).RequireInvalidField("readings")
}

func TestNoteIsLimitedToTwoThousandCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	sendNote := func(characterCount int) apitest.Response {
		loan := domain.CashOp{Type: domain.CashOpLoan, AmountCents: 100, Note: strings.Repeat("è", characterCount)}
		return server.Collector.SendVisit(server.Collector.NewVisit("V001").AddCashOp(loan).Build())
	}

	sendNote(2000).RequireStatus(http.StatusCreated)
	sendNote(2001).RequireInvalidField("cashOps[0].note")
}

func TestPhotoIsLimitedToFiveMegabytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	largest, oversized := server.NewPhoto(), server.NewPhoto()
	largest.Content = append(largest.Content, make([]byte, 5<<20-len(largest.Content))...)
	oversized.Content = append(slices.Clone(largest.Content), 0)
	visit := server.Collector.NewVisit("V001").AddCashOp(newExpense(oversized.ID)).AddCashOp(newExpense(largest.ID)).Build()

	acknowledgement := server.Collector.SendVisit(visit, oversized, largest).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, []uuid.UUID{oversized.ID}, acknowledgement.RefusedPhotoIDs)
	require.Equal(t, []uuid.UUID{oversized.ID}, acknowledgement.MissingPhotoIDs)
}

func TestVisitRequestIsLimitedToThirtyTwoMegabytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	response := server.Collector.SendVisit(formatMinimalVisit(server), domain.Photo{Content: make([]byte, 32<<20)})

	response.RequireProblem(http.StatusRequestEntityTooLarge, domain.CodeRequestTooLarge)
}

func TestVisitRequestWithoutContentLengthHasTheSameLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	request := server.Collector.NewVisitRequest(formatMinimalVisit(server), domain.Photo{Content: make([]byte, 32<<20)})
	request.ContentLength = -1

	server.Collector.Do(request).RequireProblem(http.StatusRequestEntityTooLarge, domain.CodeRequestTooLarge)
}

func TestJSONRequestIsLimitedToOneMegabyte(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.LogIn(strings.Repeat("a", 1<<20), apitest.Password, "phone-1")

	response.RequireProblem(http.StatusRequestEntityTooLarge, domain.CodeRequestTooLarge)
}
