package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lashfolio/server/internal/records"
)

const (
	accountColumns        = `id, subject, email, is_pro, pro_checked_at, revision, revision_token, last_undated_revision, created_at`
	updateAccountRevision = `UPDATE accounts SET revision = $2, revision_token = $3 WHERE id = $1`
)

// UpsertAccount returns the account of subject with its email updated, and creates it if there is none. A new account
// gets preferredID, or a random id if the database knows of an account that has or had it.
func (q *Queries) UpsertAccount(
	ctx context.Context, preferredID uuid.UUID, subject, email string, now time.Time,
) (records.Account, error) {
	return scanAccount(q.conn.QueryRow(ctx, `
		WITH used_ids AS (SELECT id FROM accounts UNION ALL SELECT id FROM deleted_accounts)
		INSERT INTO accounts (id, subject, email, pro_checked_at, created_at)
		VALUES (CASE WHEN EXISTS (SELECT FROM used_ids WHERE id = $1) THEN gen_random_uuid() ELSE $1 END, $2, $3, $4, $4)
		ON CONFLICT (subject) DO UPDATE SET email = excluded.email
		RETURNING `+accountColumns,
		preferredID, subject, email, now))
}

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

// SaveProStatus updates tx.Account, and notifies the account's devices if isPro changed.
func (tx *AccountTransaction) SaveProStatus(ctx context.Context, isPro bool, checkedAt time.Time) error {
	_, err := tx.conn.Exec(ctx, `UPDATE accounts SET is_pro = $2, pro_checked_at = $3 WHERE id = $1`,
		tx.Account.ID, isPro, checkedAt)
	if err != nil {
		return fmt.Errorf("save Pro status of account %s: %w", tx.Account.ID, err)
	}
	wasPro := tx.Account.IsPro
	tx.Account.IsPro, tx.Account.ProCheckedAt = isPro, checkedAt
	if isPro == wasPro {
		return nil
	}
	return tx.NotifyAccountChanged(ctx, tx.Account.ID)
}

func (q *Queries) getAccount(ctx context.Context, accountID uuid.UUID) (records.Account, error) {
	return scanAccount(q.conn.QueryRow(ctx, `SELECT `+accountColumns+` FROM accounts WHERE id = $1`, accountID))
}

func (q *Queries) lockAccount(ctx context.Context, accountID uuid.UUID) (records.Account, error) {
	return scanAccount(q.conn.QueryRow(ctx,
		`SELECT `+accountColumns+` FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, accountID))
}

func scanAccount(row pgx.Row) (records.Account, error) {
	var account records.Account
	err := row.Scan(&account.ID, &account.Subject, &account.Email, &account.IsPro, &account.ProCheckedAt,
		&account.Revision, &account.RevisionToken, &account.LastUndatedRevision, &account.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return records.Account{}, records.Errorf(records.CodeUnauthenticated, "the account does not exist")
	}
	if err != nil {
		return records.Account{}, fmt.Errorf("read account: %w", err)
	}
	return account, nil
}
