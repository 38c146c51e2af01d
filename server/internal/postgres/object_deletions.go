package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// ScheduleObjectDeletion makes storageKey, or an account's key prefix, due after delay. This table uses the database's
// clock throughout.
func (q *Queries) ScheduleObjectDeletion(ctx context.Context, storageKey string, delay time.Duration) error {
	_, err := q.conn.Exec(ctx, `INSERT INTO object_deletions (storage_key, delete_after) VALUES ($1, now() + $2)`,
		storageKey, delay)
	if err != nil {
		return fmt.Errorf("schedule deletion of object %s: %w", storageKey, err)
	}
	return nil
}

// UnscheduleObjectDeletion is called when the object is deleted, or when its upload commits.
func (q *Queries) UnscheduleObjectDeletion(ctx context.Context, storageKey string) error {
	if _, err := q.conn.Exec(ctx, `DELETE FROM object_deletions WHERE storage_key = $1`, storageKey); err != nil {
		return fmt.Errorf("unschedule deletion of object %s: %w", storageKey, err)
	}
	return nil
}

// ClaimDueObjectDeletions returns at most maxCount storage keys, and postpones them by retryDelay.
func (q *Queries) ClaimDueObjectDeletions(ctx context.Context, retryDelay time.Duration, maxCount int) ([]string, error) {
	storageKeys, err := queryRows(ctx, q.conn, pgx.RowTo[string], `
		WITH due AS MATERIALIZED (
			SELECT storage_key FROM object_deletions
			WHERE delete_after <= now() ORDER BY delete_after LIMIT $2 FOR UPDATE SKIP LOCKED)
		UPDATE object_deletions SET delete_after = now() + $1
		WHERE storage_key IN (SELECT storage_key FROM due)
		RETURNING storage_key`,
		retryDelay, maxCount)
	if err != nil {
		return nil, fmt.Errorf("claim due object deletions: %w", err)
	}
	return storageKeys, nil
}
