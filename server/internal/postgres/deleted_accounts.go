package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// IsAccountDeleted reports whether accountID belonged to an account that its user deleted.
func (q *Queries) IsAccountDeleted(ctx context.Context, accountID uuid.UUID) (bool, error) {
	var isDeleted bool
	err := q.conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM deleted_accounts WHERE id = $1)`, accountID).Scan(&isDeleted)
	if err != nil {
		return false, fmt.Errorf("look up deleted account %s: %w", accountID, err)
	}
	return isDeleted, nil
}

// DeleteAccount moves the account's id to deleted_accounts. Foreign keys delete every row that the account owns, and
// the notification closes its WebSockets.
func (tx *AccountTransaction) DeleteAccount(ctx context.Context) error {
	_, err := tx.conn.Exec(ctx, `
		WITH deleted AS (DELETE FROM accounts WHERE id = $1 RETURNING id)
		INSERT INTO deleted_accounts (id) SELECT id FROM deleted`,
		tx.Account.ID)
	if err != nil {
		return fmt.Errorf("delete account %s: %w", tx.Account.ID, err)
	}
	return tx.NotifyAccountChanged(ctx, tx.Account.ID)
}
