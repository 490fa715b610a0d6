package importer

import (
	"bytes"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"

	"tallyroute/server/internal/export"
	"tallyroute/server/internal/locale"
)

const (
	textFormatID        = 49 // The built-in format "@".
	templateColumnWidth = 24
)

// BuildCSVTemplate returns the header row.
func (schema *Schema) BuildCSVTemplate(l *locale.Locale) ([]byte, error) {
	var content bytes.Buffer
	writer, err := export.NewCSVWriter(&content, l.GetDecimalSeparator(), schema.listLabels(l))
	if err == nil {
		err = writer.Flush()
	}
	return content.Bytes(), err
}

// BuildXLSXTemplate returns a workbook with the header row, text columns that keep leading zeros, and a list for each choice.
func (schema *Schema) BuildXLSXTemplate(l *locale.Locale) ([]byte, error) {
	file := excelize.NewFile()
	var content bytes.Buffer
	err := schema.fillTemplate(file, l)
	if err == nil {
		err = file.Write(&content)
	}
	return content.Bytes(), errors.Join(err, file.Close())
}

func (schema *Schema) fillTemplate(file *excelize.File, l *locale.Locale) error {
	sheet := l.Translate("nav." + schema.Name)
	if err := file.SetSheetName(file.GetSheetName(0), sheet); err != nil {
		return err
	}
	for index, column := range schema.Columns {
		if err := column.formatTemplateColumn(file, sheet, index+1, l); err != nil {
			return err
		}
	}
	headerStyle, err := file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	return errors.Join(err,
		file.SetSheetRow(sheet, "A1", new(schema.listLabels(l))),
		file.SetRowStyle(sheet, 1, 1, headerStyle),
		file.SetPanes(sheet, &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}))
}

func (column *Column) formatTemplateColumn(file *excelize.File, sheet string, columnNumber int, l *locale.Locale) error {
	name, err := excelize.ColumnNumberToName(columnNumber)
	if err != nil {
		return err
	}
	switch column.valueType {
	case typeText, typeCode:
		textStyle, styleErr := file.NewStyle(&excelize.Style{NumFmt: textFormatID})
		err = errors.Join(styleErr, file.SetColStyle(sheet, name, textStyle))
	case typeChoice:
		validation := excelize.NewDataValidation(true)
		validation.SetSqref(fmt.Sprintf("%[1]s2:%[1]s%[2]d", name, MaxRowCount+1))
		err = errors.Join(validation.SetDropList(column.ListChoiceLabels(l)), file.AddDataValidation(sheet, validation))
	}
	return errors.Join(err, file.SetColWidth(sheet, name, name, templateColumnWidth))
}

func (schema *Schema) listLabels(l *locale.Locale) []string {
	labels := make([]string, len(schema.Columns))
	for index, column := range schema.Columns {
		labels[index] = column.GetLabel(l)
	}
	return labels
}
