package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// ListAppliedChangeIDs returns those of changeIDs that were applied before.
func (q *Queries) ListAppliedChangeIDs(ctx context.Context, accountID uuid.UUID, changeIDs []uuid.UUID) ([]uuid.UUID, error) {
	// OFFSET 0 keeps one index lookup per id, as in ListRecords.
	appliedIDs, err := queryRows(ctx, q.conn, pgx.RowTo[uuid.UUID], `
		SELECT change_id FROM unnest($2::uuid[]) AS change_id
		WHERE EXISTS (SELECT FROM applied_changes WHERE account_id = $1 AND id = change_id OFFSET 0)`,
		accountID, changeIDs)
	if err != nil {
		return nil, fmt.Errorf("list applied changes of account %s: %w", accountID, err)
	}
	return appliedIDs, nil
}

// SaveAppliedChangeIDs keeps changeIDs until expiresAt. An id that is already kept retains its expiry.
func (q *Queries) SaveAppliedChangeIDs(
	ctx context.Context, accountID uuid.UUID, changeIDs []uuid.UUID, expiresAt time.Time,
) error {
	_, err := q.conn.Exec(ctx, `
		INSERT INTO applied_changes (account_id, id, expires_at) SELECT $1, unnest($2::uuid[]), $3
		ON CONFLICT DO NOTHING`,
		accountID, changeIDs, expiresAt)
	if err != nil {
		return fmt.Errorf("save applied changes of account %s: %w", accountID, err)
	}
	return nil
}

// DeleteExpiredChangeIDs deletes the applied change ids, of all accounts, that have expired at now.
func (q *Queries) DeleteExpiredChangeIDs(ctx context.Context, now time.Time) error {
	if _, err := q.conn.Exec(ctx, `DELETE FROM applied_changes WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired change ids: %w", err)
	}
	return nil
}
