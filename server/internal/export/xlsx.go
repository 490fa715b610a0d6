package export

import (
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/klauspost/compress/zip"
	"github.com/xuri/excelize/v2"
)

// Excel displays these built-in number formats in the reader's own locale.
const (
	amountFormatID   = 4
	dateTimeFormatID = 22
	textFormatID     = 49
)

const columnWidth = 22

// Workbook writes an XLSX file. A large sheet's rows go to a temporary file, which Close removes.
type Workbook struct {
	file                                               *excelize.File
	headerStyle, textStyle, amountStyle, dateTimeStyle int

	// Of the current sheet:
	stream    *excelize.StreamWriter
	sheetName string
	headers   []string
	rowCount  int
}

// NewWorkbook returns a workbook that needs AddSheet before its first row.
func NewWorkbook() (*Workbook, error) {
	w := &Workbook{file: excelize.NewFile()}
	var errs [4]error
	w.headerStyle, errs[0] = w.file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	w.textStyle, errs[1] = w.file.NewStyle(&excelize.Style{NumFmt: textFormatID})
	w.amountStyle, errs[2] = w.file.NewStyle(&excelize.Style{NumFmt: amountFormatID})
	w.dateTimeStyle, errs[3] = w.file.NewStyle(&excelize.Style{NumFmt: dateTimeFormatID})
	return w, errors.Join(errs[:]...)
}

// AddSheet ends the current sheet, and starts one whose first row is headers.
func (w *Workbook) AddSheet(name string, headers []string) error {
	w.sheetName, w.headers = name, headers
	return w.startSheet(name)
}

// WriteRow appends one row. It continues on a new sheet at Excel's row limit.
func (w *Workbook) WriteRow(cells []any) error {
	if w.rowCount == excelize.TotalRows {
		if err := w.startSheet(fmt.Sprintf("%s %d", w.sheetName, w.file.SheetCount+1)); err != nil {
			return err
		}
	}
	styledCells := make([]any, len(cells))
	for index, cell := range cells {
		styledCells[index] = w.styleCell(cell)
	}
	return w.appendRow(styledCells)
}

// WriteFile ends the current sheet and writes the workbook.
func (w *Workbook) WriteFile(output io.Writer) error {
	if err := w.stream.Flush(); err != nil {
		return err
	}
	// excelize's own zip writer collects the whole file in memory, and has a slower compressor.
	w.file.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(output) })
	return w.file.Write(io.Discard)
}

// Close removes the temporary files.
func (w *Workbook) Close() error {
	return w.file.Close()
}

func (w *Workbook) startSheet(name string) (err error) {
	if err := w.createSheet(name); err != nil {
		return err
	}
	if w.stream, err = w.file.NewStreamWriter(name); err != nil {
		return err
	}
	headerCells := make([]any, len(w.headers))
	for index, header := range w.headers {
		headerCells[index] = excelize.Cell{StyleID: w.headerStyle, Value: header}
	}
	w.rowCount = 0
	return errors.Join(
		w.stream.SetColWidth(1, len(w.headers), columnWidth),
		w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		w.appendRow(headerCells))
}

func (w *Workbook) createSheet(name string) error {
	if w.stream == nil {
		return w.file.SetSheetName(w.file.GetSheetName(0), name) // A new file has one empty sheet.
	}
	if err := w.stream.Flush(); err != nil {
		return err
	}
	_, err := w.file.NewSheet(name)
	return err
}

func (w *Workbook) appendRow(cells []any) error {
	w.rowCount++
	return w.stream.SetRow("A"+strconv.Itoa(w.rowCount), cells)
}

func (w *Workbook) styleCell(cell any) any {
	switch value := cell.(type) {
	case string:
		return excelize.Cell{StyleID: w.textStyle, Value: value}
	case Cents:
		return excelize.Cell{StyleID: w.amountStyle, Value: float64(value) / 100}
	case time.Time:
		return excelize.Cell{StyleID: w.dateTimeStyle, Value: value.Truncate(time.Second)}
	default:
		return value
	}
}
