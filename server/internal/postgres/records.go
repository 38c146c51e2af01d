package postgres

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lashfolio/server/internal/records"
)

// allRecords is the five record tables as one relation. PostgreSQL pushes a query's conditions down to each table's
// indexes, and builds the fields object only if the query selects it. group_id is the GroupID of a records.ScanKey.
const allRecords = `(` +
	selectClients + ` UNION ALL ` +
	selectLashSets + ` UNION ALL ` +
	selectPatchTests + ` UNION ALL ` +
	selectSavedMaps + ` UNION ALL ` +
	selectPhotos + `) AS records (account_id, ` + metadataColumns + `, field_updated_at, group_id, fields)`

const metadataColumns = `entity, id, parent_id, revision, created_at, updated_at, deleted_at`

// upsertStatements name their arguments after a record's metadata and fields. An absent argument is NULL.
var upsertStatements = map[records.Entity]string{
	records.EntityClient:    upsertClient,
	records.EntityLashSet:   upsertLashSet,
	records.EntityPatchTest: upsertPatchTest,
	records.EntitySavedMap:  upsertSavedMap,
	records.EntityPhoto:     upsertPhoto,
}

// ListRecords returns the records and tombstones, of any entity, whose id is in recordIDs.
func (q *Queries) ListRecords(ctx context.Context, accountID uuid.UUID, recordIDs []uuid.UUID) ([]*records.Record, error) {
	// OFFSET 0 keeps one index lookup per id. For "id = ANY($2)" with many ids, the planner scans the whole account.
	storedRecords, err := queryRows(ctx, q.conn, pgx.RowToAddrOfStructByName[records.Record], `
		SELECT `+metadataColumns+`, field_updated_at, CASE WHEN deleted_at IS NULL THEN fields END AS fields
		FROM (SELECT DISTINCT unnest($2::uuid[])) AS record_ids (record_id),
			LATERAL (SELECT * FROM `+allRecords+` WHERE account_id = $1 AND id = record_id OFFSET 0) AS record`,
		accountID, recordIDs)
	if err != nil {
		return nil, fmt.Errorf("list records of account %s: %w", accountID, err)
	}
	return storedRecords, nil
}

// ListLiveChildren returns the metadata of the live records whose parent's id is in parentIDs.
func (q *Queries) ListLiveChildren(
	ctx context.Context, accountID uuid.UUID, parentIDs []uuid.UUID,
) ([]records.Metadata, error) {
	if len(parentIDs) == 0 {
		return nil, nil
	}
	// OFFSET 0 keeps one index lookup per parent. With account_id inside it, the planner may scan the whole account.
	children, err := queryRows(ctx, q.conn, pgx.RowToStructByName[records.Metadata], `
		SELECT `+metadataColumns+`
		FROM (SELECT DISTINCT unnest($2::uuid[])) AS parents (parent_record_id),
			LATERAL (
				SELECT account_id, `+metadataColumns+` FROM `+allRecords+` WHERE parent_id = parent_record_id OFFSET 0
			) AS child
		WHERE account_id = $1 AND deleted_at IS NULL`,
		accountID, parentIDs)
	if err != nil {
		return nil, fmt.Errorf("list child records of account %s: %w", accountID, err)
	}
	return children, nil
}

// SaveRecords gives each record the account's next revision, writes them in one round trip, and notifies the account's
// devices on commit. A new parent must precede its children.
func (tx *AccountTransaction) SaveRecords(ctx context.Context, changedRecords ...*records.Record) error {
	if len(changedRecords) == 0 {
		return nil
	}
	batch := &pgx.Batch{}
	for _, record := range changedRecords {
		tx.Account.Revision++
		record.Revision = tx.Account.Revision
		batch.Queue(upsertStatements[record.Entity], buildUpsertArgs(tx.Account.ID, record))
	}
	batch.Queue(updateAccountRevision, tx.Account.ID, tx.Account.Revision)
	batch.Queue(notifyAccountChanged, tx.Account.ID)
	if err := tx.conn.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save %d records of account %s: %w", len(changedRecords), tx.Account.ID, err)
	}
	return nil
}

func buildUpsertArgs(accountID uuid.UUID, record *records.Record) pgx.NamedArgs {
	args := pgx.NamedArgs{}
	maps.Copy(args, record.Fields)
	args["accountId"] = accountID
	args["id"] = record.ID
	args["parentId"] = record.ParentID
	args["revision"] = record.Revision
	args["createdAt"] = record.CreatedAt
	args["updatedAt"] = record.UpdatedAt
	args["deletedAt"] = record.DeletedAt
	args["fieldUpdatedAt"] = record.FieldUpdatedAt
	return args
}
