package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

const insertFormerRevisionToken = `INSERT INTO former_revision_tokens (account_id, token) VALUES ($1, $2)`

// HasRevisionToken reports whether token is or was the account's RevisionToken in this database's history.
func (q *Queries) HasRevisionToken(ctx context.Context, account records.Account, token uuid.UUID) (bool, error) {
	if token == account.RevisionToken {
		return true, nil
	}
	var hasToken bool
	err := q.conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM former_revision_tokens WHERE account_id = $1 AND token = $2)`,
		account.ID, token).Scan(&hasToken)
	if err != nil {
		return false, fmt.Errorf("look up a revision token of account %s: %w", account.ID, err)
	}
	return hasToken, nil
}
