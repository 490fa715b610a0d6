package console_test

import (
	"fmt"
	"image/color"
	"strings"
	"testing"

	"github.com/boombuler/barcode/qr"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

func TestLabelsCoverAMachineAVenueOrAFilteredList(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "SL-002")
	putWarehouseMachine(server, "VL-003", withKind(domain.MachineKindVLT))

	machineLabels := office.openPage("/console/machines/SL-002").followLink("Label")
	venueLabels := office.openPage("/console/venues/V001").followLink("Labels")
	listLabels := office.openPage("/console/machines?location=warehouse").followLink("Labels")

	require.Equal(t, []string{"SL-002"}, machineLabels.listTexts(".label-sheet strong"))
	require.Equal(t, []string{"SL-001"}, venueLabels.listTexts(".label-sheet strong"))
	require.Equal(t, []string{"SL-002", "VL-003"}, listLabels.listTexts(".label-sheet strong"))
}

func TestLabelsStartAtTheChosenPositionAndContinueOnTheNextSheet(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "SL-002")
	putWarehouseMachine(server, "SL-003")

	labels := office.openPage("/console/machines/-/labels?location=warehouse").submitForm("Update", fieldValues{"firstPosition": "21"})

	require.Equal(t, "SL-002", labels.getText(".label-sheet li:nth-child(21) strong"))
	require.Equal(t, "SL-003", labels.getText(".label-sheet + .label-sheet strong"))
}

func TestLabelsOfNoMachineShowAnEmptyState(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	labels := office.openPage("/console/machines/-/labels?id=unknown")

	require.Equal(t, "No machines to label", labels.getText(".empty-state h2"))
}

func TestLabelDrawsTheQRCodeThatTheScannerExpects(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)
	expectedCode, err := qr.Encode("tallyroute:machine:M001", qr.Q, qr.Unicode)
	require.NoError(t, err)

	path := office.openPage("/console/machines/M001").followLink("Label").Find(".label-sheet path").AttrOr("d", "")

	for y := range expectedCode.Bounds().Dy() {
		for x := range expectedCode.Bounds().Dx() {
			isDrawn := strings.Contains(path, fmt.Sprintf("M%d %dh", x, y))
			require.Equal(t, expectedCode.At(x, y) == color.Black, isDrawn, "module x=%d y=%d", x, y)
		}
	}
}
