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
// Add a column at the end, so that those of earlier exports keep their positions.
type table struct {
	entity     records.Entity
	properties []string
}

var (
	// The app's importer recognizes an export by the headers of clientTable.
	clientTable = table{entity: records.EntityClient, properties: []string{
		"id", "name", "phone", "email", "handle", "hasAllergy", "allergyDetails", "allergyCheckedDate",
		"preferences", "notes", "eyeShape", "lashCondition", "createdAt", "updatedAt",
		"healthConditions", "healthDetails", "birthDate", "consentDate", "hasPhotoConsent", "isArchived",
		"supersededAllergyDetails",
	}}
	lashSetTable = table{entity: records.EntityLashSet, properties: []string{
		"id", "clientId", "clientName", "date", "styleName", "type", "visitType", "map", "products", "glue", "glueBatch",
		"durationMin", "retentionPercent", "humidityPercent", "notes", "createdAt", "updatedAt",
		"mapLayers", "reactionDetails", "lift", "tint",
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
			cell, err := formatCell(property, record)
			if err != nil {
				return fmt.Errorf("format %s of %s %s: %w", property, t.entity, record["id"], err)
			}
			row[index] = cell
		}
		return writer.Write(row)
	})
	writer.Flush()
	return errors.Join(err, writer.Error())
}

func formatCell(property string, record document) (string, error) {
	if formatSummary, isSummary := formattersByProperty[property]; isSummary {
		summary, err := formatSummary(record)
		return escapeCell(summary), err
	}
	var value any
	if err := records.ConvertJSON(record[property], &value); err != nil {
		return "", err
	}
	switch value := value.(type) {
	case nil:
		return "", nil
	case string:
		return escapeCell(value), nil
	default:
		return fmt.Sprint(value), nil
	}
}
