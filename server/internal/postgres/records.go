package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lashfolio/server/internal/records"
)

const (
	metadataColumns = `entity, id, parent_id, revision, created_at, updated_at, deleted_at`
	// recordColumns reads the absent content of a tombstone as empty objects.
	recordColumns = metadataColumns + `, coalesce(fields, '{}') AS fields, coalesce(merge_state, '{}') AS merge_state`
)

const upsertRecord = `
	INSERT INTO records (account_id, ` + metadataColumns + `, fields, merge_state)
	VALUES (@accountId, @entity, @id, @parentId, @revision, @createdAt, @updatedAt, @deletedAt, @fields, @mergeState)
	ON CONFLICT (account_id, id, entity) DO UPDATE SET
		parent_id = @parentId, revision = @revision, updated_at = @updatedAt, deleted_at = @deletedAt,
		fields = @fields, merge_state = @mergeState`

// scheduleLivePhotoDeletion runs before a tombstone replaces the photo's storage key.
const scheduleLivePhotoDeletion = `
	INSERT INTO object_deletions (storage_key)
	SELECT fields->>'storageKey' FROM records WHERE account_id = $1 AND id = $2 AND entity = $3 AND fields IS NOT NULL
	ON CONFLICT DO NOTHING`

// ListRecords returns the records and tombstones, of any entity, whose id is in recordIDs.
func (q *Queries) ListRecords(ctx context.Context, accountID uuid.UUID, recordIDs []uuid.UUID) ([]*records.Record, error) {
	// OFFSET 0 keeps one index lookup per id. For "id = ANY($2)" with many ids, the planner scans the whole account.
	storedRecords, err := queryRows(ctx, q.conn, scanRecord, `
		SELECT `+recordColumns+`
		FROM (SELECT DISTINCT unnest($2::uuid[])) AS record_ids (record_id),
			LATERAL (SELECT * FROM records WHERE account_id = $1 AND id = record_id OFFSET 0) AS record`,
		accountID, recordIDs)
	if err != nil {
		return nil, fmt.Errorf("list records of account %s: %w", accountID, err)
	}
	return storedRecords, nil
}

func scanRecord(row pgx.CollectableRow) (*records.Record, error) {
	var record records.Record
	err := row.Scan(&record.Entity, &record.ID, &record.ParentID, &record.Revision, &record.CreatedAt, &record.UpdatedAt,
		&record.DeletedAt, &record.Fields, &record.MergeState)
	return &record, err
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
				SELECT account_id, `+metadataColumns+` FROM records
				WHERE parent_id = parent_record_id AND deleted_at IS NULL OFFSET 0
			) AS child
		WHERE account_id = $1`,
		accountID, parentIDs)
	if err != nil {
		return nil, fmt.Errorf("list child records of account %s: %w", accountID, err)
	}
	return children, nil
}

// ListLiveRoots returns the metadata of at most maxCount live records of an entity that has no parent.
func (q *Queries) ListLiveRoots(
	ctx context.Context, accountID uuid.UUID, entity records.Entity, maxCount int,
) ([]records.Metadata, error) {
	roots, err := queryRows(ctx, q.conn, pgx.RowToStructByName[records.Metadata], `
		SELECT `+metadataColumns+` FROM records
		WHERE account_id = $1 AND entity = $2 AND parent_id IS NULL AND deleted_at IS NULL
		LIMIT $3`,
		accountID, entity, maxCount)
	if err != nil {
		return nil, fmt.Errorf("list %s of account %s: %w", entity.PluralName(), accountID, err)
	}
	return roots, nil
}

// CountUnknownDeletes counts the account's tombstones that records.NewTombstone made.
func (q *Queries) CountUnknownDeletes(ctx context.Context, accountID uuid.UUID) (int, error) {
	var tombstoneCount int
	err := q.conn.QueryRow(ctx, `SELECT count(*) FROM records WHERE account_id = $1 AND deleted_at = created_at`, accountID).
		Scan(&tombstoneCount)
	if err != nil {
		return 0, fmt.Errorf("count unknown deletes of account %s: %w", accountID, err)
	}
	return tombstoneCount, nil
}

// SaveRecords gives each record the account's next revision, writes them in one round trip, and notifies the account's
// devices on commit.
func (tx *AccountTransaction) SaveRecords(ctx context.Context, changedRecords ...*records.Record) error {
	if len(changedRecords) == 0 {
		return nil
	}
	batch := &pgx.Batch{}
	for _, record := range changedRecords {
		tx.Account.Revision++
		record.Revision = tx.Account.Revision
		if record.IsDeleted() && record.Entity.Definition().IsPhoto {
			batch.Queue(scheduleLivePhotoDeletion, tx.Account.ID, record.ID, record.Entity)
		}
		batch.Queue(upsertRecord, buildUpsertArgs(tx.Account.ID, record))
	}
	batch.Queue(insertFormerRevisionToken, tx.Account.ID, tx.Account.RevisionToken)
	tx.Account.RevisionToken = uuid.New()
	batch.Queue(updateAccountRevision, tx.Account.ID, tx.Account.Revision, tx.Account.RevisionToken)
	batch.Queue(notifyAccountChanged, tx.Account.ID)
	if err := tx.conn.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save %d records of account %s: %w", len(changedRecords), tx.Account.ID, err)
	}
	return nil
}

// buildUpsertArgs leaves out the content of a tombstone. An absent argument is NULL.
func buildUpsertArgs(accountID uuid.UUID, record *records.Record) pgx.NamedArgs {
	args := pgx.NamedArgs{
		"accountId": accountID,
		"entity":    record.Entity,
		"id":        record.ID,
		"parentId":  record.ParentID,
		"revision":  record.Revision,
		"createdAt": record.CreatedAt,
		"updatedAt": record.UpdatedAt,
		"deletedAt": record.DeletedAt,
	}
	if !record.IsDeleted() {
		args["fields"], args["mergeState"] = record.Fields, record.MergeState
	}
	return args
}
