package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

func TestMeterCorrectionReachesPhones(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	submitInMeter(openMeterForm(office), "1200")

	require.EqualValues(t, 1200, *server.GetMachine("M001").LastIn)
}

func TestMeterCorrectionMustFitTheMeter(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	result := submitInMeter(openMeterForm(office), "100000000")

	require.Equal(t, "Enter a value from 0 to 99,999,999.", result.getFieldError("lastIn"))
}

func TestStaleMeterFormIsRefusedAndShowsNewerReading(t *testing.T) {
	t.Parallel()
	server, staleForm := openMeterFormThenRead(t, 1900)

	result := submitInMeter(staleForm, "1200")

	require.Contains(t, result.getText("[role=alert]"), "the last reading changed")
	require.Equal(t, "1,900", result.listTexts(".stats dd")[0])
	require.EqualValues(t, 1900, *server.GetMachine("M001").LastIn)
}

func TestInvalidStaleMeterFormAlsoReportsNewerReading(t *testing.T) {
	t.Parallel()
	_, staleForm := openMeterFormThenRead(t, 1900)

	require.Contains(t, submitInMeter(staleForm, "abc").getText("[role=alert]"), "the last reading changed")
}

func TestRefusedMeterFormCanBeSavedAgain(t *testing.T) {
	t.Parallel()
	server, staleForm := openMeterFormThenRead(t, 1900)

	submitInMeter(staleForm, "1200").submitForm("Correct meters", nil)

	require.EqualValues(t, 1200, *server.GetMachine("M001").LastIn)
}

func TestMeterFormSubmittedTwiceCorrectsOnce(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)
	form := openMeterForm(office)
	submitInMeter(form, "1200")

	result := submitInMeter(form, "1200")

	require.Equal(t, []string{"Corrected by the office", "Opening values"}, result.listTexts("#history strong"))
}

func TestMeterFormResubmittedWithAnotherValueIsNotReportedAsSaved(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)
	form := openMeterForm(office)
	submitInMeter(form, "1200")

	result := submitInMeter(form, "1250")

	require.Contains(t, result.getText("[role=alert]"), "Nothing was saved")
}

func openMeterForm(office *browser) page {
	return office.openPage(machinePath).followLink("Correct meters")
}

func openMeterFormThenRead(t *testing.T, newerIn int64) (*apitest.Server, page) {
	t.Helper()
	server, office := openConsoleWithMachine(t)
	form := openMeterForm(office)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, newerIn).Submit()
	return server, form
}

func submitInMeter(form page, lastIn string) page {
	return form.submitForm("Correct meters", fieldValues{"lastIn": lastIn, "lastOut": "400", "reason": "Typing error"})
}
