package spreadsheet

import (
	"bufio"
	"bytes"
	"errors"
	"io"
)

// checkRowCount refuses worksheets with too many rows in a tenth of the time that parsing their XML takes.
// It works on copies of the archive and of limits, because parsing consumes both again.
func checkRowCount(files archive, limits quota, worksheetPaths []string) error {
	for _, path := range worksheetPaths {
		if err := files.readPart(path, limits.consumeFilledRows); err != nil {
			return err
		}
	}
	return nil
}

func (q *quota) consumeFilledRows(worksheet io.Reader) error {
	reader := bufio.NewReader(worksheet)
	for isRowFilled := false; ; {
		segment, err := reader.ReadSlice('>')
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case err != nil && !errors.Is(err, bufio.ErrBufferFull):
			return err
		case isRowFilled && bytes.HasSuffix(segment, []byte("</row>")):
			if err := q.consumeCounts(1, 0); err != nil {
				return err
			}
			isRowFilled = false
		case segment[0] != '<' && (bytes.HasSuffix(segment, []byte("</v>")) || bytes.HasSuffix(segment, []byte("</t>"))):
			isRowFilled = true
		}
	}
}
