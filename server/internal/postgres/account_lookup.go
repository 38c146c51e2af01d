package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// HasAccount reports whether accountID was created and has not been deleted.
func (q *Queries) HasAccount(ctx context.Context, accountID uuid.UUID) (bool, error) {
	var hasAccount bool
	err := q.conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM accounts WHERE id = $1)`, accountID).Scan(&hasAccount)
	if err != nil {
		return false, fmt.Errorf("look up account %s: %w", accountID, err)
	}
	return hasAccount, nil
}

// ListAccountIDsByEmail ignores letter case.
func (q *Queries) ListAccountIDsByEmail(ctx context.Context, email string) ([]uuid.UUID, error) {
	accountIDs, err := queryRows(ctx, q.conn, pgx.RowTo[uuid.UUID],
		`SELECT id FROM accounts WHERE lower(email) = lower($1)`, email)
	if err != nil {
		return nil, fmt.Errorf("list accounts by email: %w", err)
	}
	return accountIDs, nil
}
