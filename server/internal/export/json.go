package export

import (
	"context"
	"encoding/json"
	"fmt"
	"io"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// formatVersion increases when a reader of records.json must change.
const formatVersion = 1

// writeRecordsJSON writes one object with an array for each entity, and one record on each line.
func writeRecordsJSON(ctx context.Context, snapshot postgres.Snapshot, output io.Writer) error {
	account := document{
		"accountId": snapshot.Account.ID,
		"email":     snapshot.Account.Email,
		"createdAt": records.FormatTimestamp(snapshot.Account.CreatedAt),
	}
	if err := writeDocument(output, fmt.Sprintf(`{"formatVersion":%d,"account":`, formatVersion), account); err != nil {
		return err
	}
	for _, definition := range records.Definitions {
		if err := writeEntityArray(ctx, snapshot, definition.Entity, output); err != nil {
			return err
		}
	}
	_, err := io.WriteString(output, "}\n")
	return err
}

func writeEntityArray(ctx context.Context, snapshot postgres.Snapshot, entity records.Entity, output io.Writer) error {
	if _, err := fmt.Fprintf(output, ",\n%q:[", entity.PluralName()); err != nil {
		return err
	}
	separator := "\n"
	err := visitDocuments(ctx, snapshot, entity, func(record document) error {
		err := writeDocument(output, separator, record)
		separator = ",\n"
		return err
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(output, "]")
	return err
}

func writeDocument(output io.Writer, prefix string, value document) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%s%s", prefix, encoded)
	return err
}
