package console_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

func TestRejectionReachesCollector(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()

	office.openVisit(visit).followLink("Reject").submitForm("Reject visit", fieldValues{"reason": "The photo shows 1600"})

	status := server.Collector.GetVisitChanges().Visits[0]
	require.Equal(t, domain.VisitRejected, status.State)
	require.Equal(t, new("The photo shows 1600"), status.RejectReason)
}

func TestRejectionRequiresReason(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()

	result := office.openVisit(visit).followLink("Reject").submitForm("Reject visit", fieldValues{"reason": " "})

	require.Equal(t, "Fill in this field.", result.getFieldError("reason"))
}

func TestStaleRejectFormLeavesNewRevisionAccepted(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()
	staleForm := office.openVisit(visit).followLink("Reject")
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).Submit()

	result := staleForm.submitForm("Reject visit", fieldValues{"reason": "Wrong total"})

	require.Equal(t, http.StatusConflict, result.status)
	require.Equal(t, "Wrong total", result.getFieldValue("reason"))
	require.Equal(t, domain.VisitAccepted, server.GetVisit(visit.ID).State)
}

func TestVoidLinkOfStaleVisitPageReportsNewRevision(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)
	staleDetail := office.openVisit(visit)
	server.Collector.ReviseVisit(visit).Submit()

	result := staleDetail.followLink("Void")

	require.Contains(t, result.getText("[role=alert]"), "Revision 2 of this visit has arrived")
	require.Empty(t, result.listTexts("main button"))
}

func TestVoidHasTheEffectOnDebtThatItsChoiceStates(t *testing.T) {
	t.Parallel()
	cases := []struct {
		keepCashEntries, expectedEffect string
		expectedDebtCents               int64
	}{
		{"true", "The venue’s debt goes from €100.00 to €300.00 credit.", -30_000},
		{"false", "The venue’s debt goes from €100.00 to €0.00.", 0},
	}
	for _, testCase := range cases {
		t.Run("keepCashEntries="+testCase.keepCashEntries, func(t *testing.T) {
			server, office := openConsoleWithMachine(t)
			visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()
			form := office.openVisit(visit).followLink("Void")

			form.submitForm("Void visit", fieldValues{"reason": "Wrong venue", "keepCashEntries": testCase.keepCashEntries})

			require.Contains(t, form.getText("label:has([value="+testCase.keepCashEntries+"])"), testCase.expectedEffect)
			require.Equal(t, testCase.expectedDebtCents, server.GetVenue("V001").ResidualDebtCents)
		})
	}
}

func TestVoidRequiresChoiceAboutCash(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()

	result := office.openVisit(visit).followLink("Void").submitForm("Void visit", fieldValues{"reason": "Entered twice"})

	require.Equal(t, "Choose one of these.", result.getFieldError("keepCashEntries"))
	require.Equal(t, domain.VisitAccepted, server.GetVisit(visit.ID).State)
}

func TestVoidSubmittedTwiceCountsOnce(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	form := office.openVisit(server.Collector.NewVisit("V001").SetCashPayments(30_000).Submit()).followLink("Void")
	values := fieldValues{"reason": "Wrong venue", "keepCashEntries": "true"}

	form.submitForm("Void visit", values)
	result := form.submitForm("Void visit", values)

	require.Equal(t, "Visit voided.", result.getText("[role=status]"))
	require.Equal(t, int64(-30_000), server.GetVenue("V001").ResidualDebtCents)
}

func TestVoidFormReportsAnotherUsersVoid(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()
	staleForm := office.openVisit(visit).followLink("Void")
	server.VoidVisit(visit, false)

	result := staleForm.submitForm("Void visit", fieldValues{"reason": "Wrong venue", "keepCashEntries": "true"})

	require.Equal(t, "This visit has already been voided. Nothing was changed.", result.getText("[role=alert]"))
}

func TestStaleRejectFormKeepsEarlierReason(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()
	staleForm := office.openPage("/console/visits/" + visit.ID.String() + "/reject")
	server.RejectVisit(visit)

	result := staleForm.submitForm("Reject visit", fieldValues{"reason": "Wrong payment"})

	require.Equal(t, "This visit has already been rejected. Reason: Check the meters", result.getText("[role=alert]"))
}
