package export

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeCellPrefixesTextThatSpreadsheetWouldEvaluate(t *testing.T) {
	t.Parallel()
	for value, expected := range map[string]string{
		"=SUM(A1:A9)":   "'=SUM(A1:A9)",
		"+1 mm outer":   "'+1 mm outer",
		"- likes short": "'- likes short",
		"@mara":         "'@mara",
		"\t=1+1":        "'\t=1+1",
		"\r=1+1":        "'\r=1+1",
		"'Tia":          "''Tia",
	} {
		assert.Equal(t, expected, escapeCell(value))
	}
}

func TestEscapeCellKeepsOrdinaryText(t *testing.T) {
	t.Parallel()
	for _, value := range []string{"", "Mara Vint", "Łucja", "O'Connor", "a=b", "mara@example.com", "May", "mara26", "B-17"} {
		assert.Equal(t, value, escapeCell(value))
	}
}

func TestEscapeCellPrefixesPhoneThatSpreadsheetWouldConvert(t *testing.T) {
	t.Parallel()
	for phone, expected := range map[string]string{
		"07700900142":     "'07700900142",
		"612 345 678":     "'612 345 678",
		"(5550100)":       "'(5550100)",
		"+44 7700 900142": "'+44 7700 900142",
	} {
		assert.Equal(t, expected, escapeCell(phone))
	}
}

func TestEscapeCellKeepsPhoneThatSpreadsheetReadsAsText(t *testing.T) {
	t.Parallel()
	for _, phone := range []string{"", "555-555-0100", "(555) 555-0100", "06 12 34 56 78"} {
		assert.Equal(t, phone, escapeCell(phone))
	}
}

func TestEscapeCellPrefixesTextThatSpreadsheetWouldReadAsDate(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"8-12":    "'8-12",
		"8-10-12": "'8-10-12",
		"2026-03": "'2026-03",
		"8/12":    "'8/12",
		"1:2":     "'1:2",
		"MAR26":   "'MAR26",
		"5-Sep":   "'5-Sep",
	} {
		assert.Equal(t, expected, escapeCell(text))
	}
}

func TestEscapeCellPrefixesTextThatSpreadsheetWouldReadAsNumber(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{"0.10": "'0.10", "0,07": "'0,07", "2E10": "'2E10", "50%": "'50%"} {
		assert.Equal(t, expected, escapeCell(text))
	}
}
