package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"maps"
	"path"
	"slices"
	"strings"
)

const (
	workbookPath      = "xl/workbook.xml"
	relationshipsPath = "xl/_rels/workbook.xml.rels"
)

type workbookPart struct {
	Sheets []struct {
		Name           string `xml:"name,attr"`
		State          string `xml:"state,attr"`
		RelationshipID string `xml:"id,attr"`
	} `xml:"sheets>sheet"`
	Calculation struct {
		IsPending bool `xml:"fullCalcOnLoad,attr"`
	} `xml:"calcPr"`
}

type relationshipsPart struct {
	Relationships []relationship `xml:"Relationship"`
}

type relationship struct {
	ID     string `xml:"Id,attr"`
	Type   string `xml:"Type,attr"`
	Target string `xml:"Target,attr"`
}

// workbook holds what the worksheets of a file share.
type workbook struct {
	archive
	workbookPart
	relationshipsPart
	numberFormats map[string]numberFormat // by style index, as a cell's attribute spells it
	sharedStrings []string
}

// readXLSX streams the XML itself. excelize's row iterator omits a cell's type and number format,
// and its cell accessors hold the whole worksheet in memory, at about 1 GB for 100,000 rows.
func readXLSX(content []byte, limits *quota) ([]Sheet, error) {
	files, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, errCorrupt
	}
	book := workbook{archive: newArchive(files)}
	if book.files[workbookPath] == nil {
		return nil, &Error{Cause: CauseUnsupportedFormat}
	}
	sheets, err := book.readSheets(limits)
	if readErr, isReadErr := errors.AsType[*Error](err); isReadErr {
		return nil, readErr
	}
	if err != nil {
		return nil, errCorrupt
	}
	return sheets, nil
}

func (book *workbook) readSheets(limits *quota) ([]Sheet, error) {
	if err := errors.Join(book.decodePart(workbookPath, &book.workbookPart), book.decodePart(relationshipsPath, &book.relationshipsPart)); err != nil {
		return nil, err
	}
	worksheetPaths := book.findVisibleWorksheets()
	if err := checkRowCount(book.archive, *limits, slices.Collect(maps.Values(worksheetPaths))); err != nil {
		return nil, err
	}
	if err := book.readSharedParts(); err != nil {
		return nil, err
	}
	var sheets []Sheet
	for _, entry := range book.Sheets {
		reader := worksheetReader{book: book, limits: limits, sheet: Sheet{Name: entry.Name}}
		if worksheetPath, isVisible := worksheetPaths[entry.Name]; isVisible {
			if err := reader.readWorksheet(worksheetPath); err != nil {
				return nil, err
			}
		}
		sheets = append(sheets, reader.sheet)
	}
	return sheets, nil
}

// findVisibleWorksheets returns the path of each sheet that is neither hidden nor a chart, by name.
func (book *workbook) findVisibleWorksheets() map[string]string {
	relationshipsByID := map[string]relationship{}
	for _, related := range book.Relationships {
		relationshipsByID[related.ID] = related
	}
	paths := map[string]string{}
	for _, entry := range book.Sheets {
		related := relationshipsByID[entry.RelationshipID]
		if path.Base(related.Type) == "worksheet" && (entry.State == "" || entry.State == "visible") {
			paths[entry.Name] = related.resolveTarget()
		}
	}
	return paths
}

func (book *workbook) readSharedParts() (err error) {
	for _, related := range book.Relationships {
		switch path.Base(related.Type) {
		case "styles":
			err = book.readNumberFormats(related.resolveTarget())
		case "sharedStrings":
			err = book.streamElements(related.resolveTarget(), book.readSharedString)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (related relationship) resolveTarget() string {
	if target, isAbsolute := strings.CutPrefix(related.Target, "/"); isAbsolute {
		return target
	}
	return path.Join(path.Dir(workbookPath), related.Target)
}

func (book *workbook) readSharedString(decoder *xml.Decoder, element xml.StartElement) error {
	if element.Name.Local != "si" {
		return nil
	}
	if len(book.sharedStrings) == maxCellCount {
		return &Error{Cause: CauseContentTooLarge}
	}
	content, err := readElementContent(decoder)
	book.sharedStrings = append(book.sharedStrings, content.text)
	return err
}
