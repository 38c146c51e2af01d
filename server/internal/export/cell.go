package export

import (
	"regexp"
	"strings"
)

// A spreadsheet evaluates a cell that starts with one of these. The apostrophe is listed because the app's importer
// removes one leading apostrophe from every cell.
const escapedFirstCharacters = "=+-@\t\r'"

// Excel reads these as numbers, which drops a leading zero, rounds a long number or negates one in parentheses.
// Several locales group thousands with spaces.
var numberPattern = regexp.MustCompile(`^(\d+( \d{3,})*|\(\d+( \d{3,})*\))$`)

// escapeCell makes a spreadsheet show value as text and never evaluate it.
func escapeCell(value string) string {
	if value != "" && strings.ContainsAny(value[:1], escapedFirstCharacters) {
		return "'" + value
	}
	return value
}

// escapeDigitsCell also keeps a phone number or a batch code from being converted to a number.
func escapeDigitsCell(value string) string {
	if numberPattern.MatchString(value) {
		return "'" + value
	}
	return escapeCell(value)
}
