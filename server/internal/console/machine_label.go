package console

import (
	"fmt"
	"image/color"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/boombuler/barcode/qr"

	"tallyroute/server/internal/domain"
)

const (
	// labelPrefix precedes the machine id in a label's QR code. The app's scanner expects it.
	labelPrefix    = "tallyroute:machine:"
	labelsPerSheet = 21
	sheetsPerPage  = 10
)

// machineLabel is zero for a position of the sheet that stays empty.
type machineLabel struct {
	domain.Machine
	QRPath        string
	QRModuleCount int
}

type machineLabelsView struct {
	listView[domain.MachineSummary]
	CompanyName    string
	FirstPosition  int
	LabelsPerSheet int
	Sheets         [][]machineLabel
}

func (h *handler) showMachineLabels(r *request) error {
	values := r.parseForm().Values
	filter := readMachineFilter(values)
	filter.ID, filter.VenueID = values["id"], values["venueId"]
	pageRequest := domain.PageRequest{Number: r.getPageRequest().Number, Size: labelsPerSheet * sheetsPerPage}
	page, err := h.service.ListMachines(r, filter, pageRequest)
	if err != nil {
		return err
	}

	firstPosition, _ := strconv.Atoi(values["firstPosition"])
	firstPosition = min(max(firstPosition, 1), labelsPerSheet)
	labels := make([]machineLabel, firstPosition-1, firstPosition-1+len(page.Rows))
	for _, row := range page.Rows {
		label, err := buildMachineLabel(row.Machine)
		if err != nil {
			return err
		}
		labels = append(labels, label)
	}
	return r.renderPage(http.StatusOK, "machine_labels", machineLabelsView{
		listView: newListView(r, page), CompanyName: r.company.Name,
		FirstPosition: firstPosition, LabelsPerSheet: labelsPerSheet,
		Sheets: slices.Collect(slices.Chunk(labels, labelsPerSheet)),
	})
}

// buildMachineLabel draws the QR code as an SVG path with one unit for each module.
func buildMachineLabel(machine domain.Machine) (machineLabel, error) {
	code, err := qr.Encode(labelPrefix+machine.ID, qr.Q, qr.Unicode)
	if err != nil {
		return machineLabel{}, fmt.Errorf("encode QR code of machine id=%q: %w", machine.ID, err)
	}
	moduleCount := code.Bounds().Dx()
	var path strings.Builder
	for y := range moduleCount {
		for x := range moduleCount {
			if color.Gray16Model.Convert(code.At(x, y)) == color.Black {
				fmt.Fprintf(&path, "M%d %dh1v1h-1z", x, y)
			}
		}
	}
	return machineLabel{Machine: machine, QRPath: path.String(), QRModuleCount: moduleCount}, nil
}

// buildLabelsURL returns the address of the labels of every machine that matches the request's filter.
func buildLabelsURL(r *request) string {
	query := r.Request.URL.Query()
	query.Del("page")
	return "/console/machines/-/labels?" + query.Encode()
}
