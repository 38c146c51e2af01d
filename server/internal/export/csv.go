package export

import (
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// Without byteOrderMark, Excel reads a CSV file in the system's legacy encoding.
const byteOrderMark = "\uFEFF"

var capitalLetters = regexp.MustCompile(`[A-Z]`)

// table is a CSV file with one column for each property. A column's header is its property's name in snake case.
type table struct {
	entity     records.Entity
	properties []string
}

var (
	// The app's importer recognizes an export by the headers of clientTable.
	clientTable = table{entity: records.EntityClient, properties: []string{
		"id", "name", "phone", "email", "handle", "hasAllergy", "allergyDetails", "allergyCheckedDate",
		"preferences", "notes", "eyeShape", "lashCondition", "createdAt", "updatedAt",
	}}
	lashSetTable = table{entity: records.EntityLashSet, properties: []string{
		"id", "clientId", "clientName", "date", "styleName", "type", "visitType", "map", "products", "glue", "glueBatch",
		"durationMin", "retentionPercent", "humidityPercent", "notes", "createdAt", "updatedAt",
	}}
	patchTestTable = table{entity: records.EntityPatchTest, properties: []string{
		"id", "clientId", "clientName", "date", "result", "productName", "notes", "createdAt", "updatedAt",
	}}
)

func (t table) writeCSV(ctx context.Context, snapshot postgres.Snapshot, output io.Writer) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true

	row := make([]string, len(t.properties))
	for index, property := range t.properties {
		row[index] = strings.ToLower(capitalLetters.ReplaceAllString(property, "_$0"))
	}
	if err := writer.Write(row); err != nil {
		return err
	}
	err := visitDocuments(ctx, snapshot, t.entity, func(record document) error {
		for index, property := range t.properties {
			row[index] = formatCell(property, record[property])
		}
		return writer.Write(row)
	})
	writer.Flush()
	return errors.Join(err, writer.Error())
}

func formatCell(property string, value any) string {
	switch {
	case value == nil:
		return ""
	case property == "map":
		return formatMapZones(value.(document))
	case property == "phone" || property == "glueBatch":
		return escapeDigitsCell(fmt.Sprint(value))
	default:
		return escapeCell(fmt.Sprint(value))
	}
}

// formatMapZones returns text such as "L1 8 C 0.15 | L2 9.5 CC 0.15". lashMap matched the LashMap schema when it was
// stored. Its strokes are in records.json only.
func formatMapZones(lashMap document) string {
	var formattedZones []string
	for _, value := range lashMap["zones"].([]any) {
		zone := value.(document)
		formattedZones = append(formattedZones,
			fmt.Sprintf("%v%v %v %v %v", zone["eye"], zone["index"], zone["lengthMm"], zone["curl"], zone["thicknessMm"]))
	}
	return strings.Join(formattedZones, " | ")
}
