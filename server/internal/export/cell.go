package export

import (
	"regexp"
	"slices"
)

const monthName = `(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|` +
	`nov(ember)?|dec(ember)?)`

// The app's importer removes the apostrophe from the text that these match.
var escapedTextPatterns = []*regexp.Regexp{
	// A spreadsheet evaluates these. The apostrophe is listed because the importer removes a leading one.
	regexp.MustCompile(`^[=+\-@\t\r']`),
	// Excel reads these as numbers, which drops a leading zero, rounds a long number or negates one in parentheses.
	// Several locales group thousands with spaces.
	regexp.MustCompile(`^(\d+( \d{3,})*|\(\d+( \d{3,})*\))$`),
	// It also reads decimals such as "0.10", percentages, and batch codes such as "2E10" as numbers.
	regexp.MustCompile(`^[.,]?\d+([.,]\d+)*( ?%|[eE][+-]?\d+)?$`),
	// It reads lengths such as "8-12" and "8/12", and batch codes such as "2026-03", as dates, and "1:2" as a time.
	regexp.MustCompile(`^(\d\d?(-\d\d?){1,2}|\d{4}-\d\d?|\d\d?-\d{4}|\d{1,4}([/:]\d{1,4}){1,2})$`),
	// It reads batch codes such as "MAR26" and "5-Sep" as dates.
	regexp.MustCompile(`(?i)^(` + monthName + `[- /]?\d{1,4}|\d\d?[- /]?` + monthName + `([- /]?\d{2,4})?)$`),
}

// escapeCell makes a spreadsheet show text as it is, and neither evaluate nor convert it.
func escapeCell(text string) string {
	if slices.ContainsFunc(escapedTextPatterns, func(pattern *regexp.Regexp) bool { return pattern.MatchString(text) }) {
		return "'" + text
	}
	return text
}
