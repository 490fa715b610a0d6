package spreadsheet

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzFormatCode(f *testing.F) {
	for _, code := range []string{"General", "0.00%", `"V"000\-00`, "[$-410]d-mmm;@", `_-* #,##0.00\ [$€-410]_-;[Red](0)`, "[>=100]0.0E+00"} {
		f.Add(code)
	}
	f.Fuzz(func(t *testing.T, code string) {
		cell, err := parseFormatCode(code).convertNumber("12")

		require.NoError(t, err)
		require.Contains(t, []string{"12", "1200", ""}, cell.Text)
	})
}
