package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestPutCompanyReachesMasterData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := domain.CompanyInput{Name: "Giochi Romagna", TaxID: "01234567890", Currency: "CHF", TimeZone: "Europe/Zurich"}

	server.Office.Put("/office/company", input).RequireStatus(http.StatusOK)

	require.Equal(t, input, server.GetMasterData().Company.CompanyInput)
}

func TestPutCompanyRefusesUnknownTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := domain.CompanyInput{Name: "Giochi Romagna", Currency: "EUR", TimeZone: "Europe/Forli"}

	server.Office.Put("/office/company", input).RequireInvalidField("timeZone")
}
