package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDebtDirectionSetsTheSign(t *testing.T) {
	t.Parallel()
	for direction, expectedDebtCents := range map[string]int64{"increase": 123450, "decrease": -123450} {
		server, office := openConsoleWithMachine(t)

		openDebtForm(office).submitForm("Adjust debt", fieldValues{"direction": direction, "amountCents": "1.234,50", "reason": "Opening balance"})

		require.Equal(t, expectedDebtCents, server.GetVenue("V001").ResidualDebtCents)
	}
}

func TestDebtFormSubmittedTwicePostsOnce(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	form := openDebtForm(office)

	for range 2 {
		form.submitForm("Adjust debt", fieldValues{"direction": "increase", "amountCents": "25", "reason": "Bounced cheque"})
	}

	require.EqualValues(t, 2500, server.GetVenue("V001").ResidualDebtCents)
}

func TestDebtFormResubmittedWithAnotherAmountIsNotReportedAsSaved(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)
	form := openDebtForm(office)
	form.submitForm("Adjust debt", fieldValues{"direction": "increase", "amountCents": "25", "reason": "Bounced cheque"})

	result := form.submitForm("Adjust debt", fieldValues{"direction": "increase", "amountCents": "250", "reason": "Bounced cheque"})

	require.Contains(t, result.getText("[role=alert]"), "Nothing was saved: the debt changed")
	require.Equal(t, "€25.00", result.getText(".stats dd"))
}

func TestStaleDebtFormPostsOnlyWhenSavedAgain(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	staleForm := openDebtForm(office)
	server.AdjustDebt("V001", 5000)

	refusedForm := staleForm.submitForm("Adjust debt", fieldValues{"direction": "increase", "amountCents": "25", "reason": "Bounced cheque"})
	require.EqualValues(t, 5000, server.GetVenue("V001").ResidualDebtCents)

	refusedForm.submitForm("Adjust debt", nil)
	require.EqualValues(t, 7500, server.GetVenue("V001").ResidualDebtCents)
}

func TestEmptyDebtFormNamesEveryField(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	result := openDebtForm(office).submitForm("Adjust debt", nil)

	require.Equal(t, []string{"Choose one of these.", "Fill in this field.", "Fill in this field."}, result.listTexts(".field-error"))
}

func TestDebtFormRefusesAmountOutsideRange(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	for _, amount := range []string{"-25", "0", "1000000000"} {
		result := openDebtForm(office).submitForm("Adjust debt", fieldValues{"direction": "decrease", "amountCents": amount, "reason": "Write-off"})

		require.Equal(t, "Enter a value from 0.01 to 999,999,999.99.", result.getFieldError("amountCents"), amount)
	}
}

func openDebtForm(office *browser) page {
	return office.openPage(venuePath).followLink("Adjust debt")
}
