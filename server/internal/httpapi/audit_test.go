package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestEveryOfficeWriteIsAuditedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).AddMovement(apitest.NewRemoval()).Submit()
	adjustment := domain.DebtAdjustment{ID: uuid.New(), AmountCents: 2500, Reason: "Bounced cheque"}
	correction := newMeterCorrection(1200)
	writes := []func(){
		func() { putMachineStatus(server, domain.MachineOutOfService) },
		func() { server.Office.Post(debtAdjustmentsPath, adjustment) },
		func() { server.Office.Post(meterCorrectionsPath, correction) },
		func() { server.ApplyMovement(visit.Movements[0].ID) },
		func() { server.CancelMovement(visit.Movements[1].ID) },
		func() { server.RejectVisit(visit) },
		func() { server.VoidVisit(visit, false) },
	}

	for _, sendWrite := range writes {
		sendWrite()
		sendWrite()
	}

	entries := apitest.QueryColumn[string](server,
		"SELECT action || ' ' || entity FROM audit_entries WHERE user_id = $1 ORDER BY id", server.Office.Login.User.ID)
	require.Equal(t, []string{
		"create venue", "create machine", "update machine", "adjustDebt venue", "correctMeters machine",
		"apply movement", "cancel movement", "reject visit", "void visit",
	}, entries)
}

func TestAuditEntryHoldsChangedValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	server.Office.Post(meterCorrectionsPath, newMeterCorrection(1200)).RequireStatus(http.StatusOK)

	changes := apitest.QueryColumn[string](server, "SELECT changes::text FROM audit_entries WHERE action = 'correctMeters'")
	require.JSONEq(t, `[{"field": "lastIn", "from": 1000, "to": 1200}, {"field": "reason", "from": null, "to": "Typing error"}]`, changes[0])
}
