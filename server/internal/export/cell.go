package export

import "regexp"

var (
	// A spreadsheet evaluates these. The apostrophe is listed because the app's importer removes a leading one.
	formulaPattern = regexp.MustCompile(`^[=+\-@\t\r']`)
	// Excel reads these as numbers, which drops a leading zero, rounds a long number or negates one in parentheses.
	// Several locales group thousands with spaces.
	numberPattern = regexp.MustCompile(`^(\d+( \d{3,})*|\(\d+( \d{3,})*\))$`)
	// Excel reads lengths such as "8-12" and batch codes such as "2026-03" as dates.
	shortDatePattern = regexp.MustCompile(`^(\d\d?(-\d\d?){1,2}|\d{4}-\d\d?|\d\d?-\d{4})$`)
)

// escapeCell makes a spreadsheet show text as it is, and neither evaluate nor convert it.
func escapeCell(text string) string {
	if formulaPattern.MatchString(text) || numberPattern.MatchString(text) || shortDatePattern.MatchString(text) {
		return "'" + text
	}
	return text
}
