package export

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// assertPrefixed checks that escapeCell puts an apostrophe before each of values.
func assertPrefixed(t *testing.T, values ...string) {
	t.Helper()
	for _, value := range values {
		assert.Equal(t, "'"+value, escapeCell(value))
	}
}

func TestEscapeCellPrefixesTextThatSpreadsheetWouldEvaluate(t *testing.T) {
	t.Parallel()
	assertPrefixed(t, "=SUM(A1:A9)", "+1 mm outer", "- likes short", "@mara", "\t=1+1", "\r=1+1", "'Tia")
}

func TestEscapeCellKeepsOrdinaryText(t *testing.T) {
	t.Parallel()
	for _, value := range []string{"", "Mara Vint", "Łucja", "O'Connor", "a=b", "mara@example.com", "May", "mara26", "B-17"} {
		assert.Equal(t, value, escapeCell(value))
	}
}

func TestEscapeCellPrefixesPhoneThatSpreadsheetWouldConvert(t *testing.T) {
	t.Parallel()
	assertPrefixed(t, "07700900142", "612 345 678", "(5550100)", "+44 7700 900142")
}

func TestEscapeCellKeepsPhoneThatSpreadsheetReadsAsText(t *testing.T) {
	t.Parallel()
	for _, phone := range []string{"", "555-555-0100", "(555) 555-0100", "06 12 34 56 78"} {
		assert.Equal(t, phone, escapeCell(phone))
	}
}

func TestEscapeCellPrefixesTextThatSpreadsheetWouldReadAsDate(t *testing.T) {
	t.Parallel()
	assertPrefixed(t, "8-12", "8-10-12", "2026-03", "8/12", "1:2", "MAR26", "5-Sep")
}

func TestEscapeCellPrefixesTextThatSpreadsheetWouldReadAsNumber(t *testing.T) {
	t.Parallel()
	assertPrefixed(t, "0.10", "0,07", "2E10", "50%")
}
