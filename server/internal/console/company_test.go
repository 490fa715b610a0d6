package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

func TestCompanyChangeReachesPhones(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	office.openPage("/console/company").submitForm("Save", fieldValues{"name": "Romagna Giochi", "currency": "chf"})

	expected := domain.CompanyInput{Name: "Romagna Giochi", Currency: "CHF", TimeZone: "Europe/Rome"}
	require.Equal(t, expected, server.GetMasterData().Company.CompanyInput)
}

func TestCompanyFormRefusesUnknownTimeZone(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage("/console/company").submitForm("Save", fieldValues{"name": "Romagna Giochi", "timeZone": "Roma"})

	require.Equal(t, "Nothing has this id or name.", result.getFieldError("timeZone"))
}
