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
