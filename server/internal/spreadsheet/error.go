package spreadsheet

import "fmt"

// Cause names why a file is refused, so that a user interface can translate it.
type Cause string

// The causes of an Error.
const (
	CauseFileTooLarge      Cause = "fileTooLarge"
	CauseContentTooLarge   Cause = "contentTooLarge"
	CauseTooManyRows       Cause = "tooManyRows"
	CauseUnsupportedFormat Cause = "unsupportedFormat"
	CauseCorrupt           Cause = "corrupt"
	CauseNotUnicode        Cause = "notUnicode"
	CauseUnbalancedQuote   Cause = "unbalancedQuote"
)

// Error is the refusal of a file. RowNumber and ColumnNumber are 0 when it concerns no single row or column.
type Error struct {
	Cause        Cause
	RowNumber    int
	ColumnNumber int
}

func (e *Error) Error() string {
	return fmt.Sprintf("read spreadsheet: cause=%s row=%d column=%d", e.Cause, e.RowNumber, e.ColumnNumber)
}

var errCorrupt = &Error{Cause: CauseCorrupt}
