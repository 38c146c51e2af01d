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

// CreateExportToken lets the token with tokenHash download the account's export until expiresAt.
func (q *Queries) CreateExportToken(ctx context.Context, accountID uuid.UUID, tokenHash []byte, expiresAt time.Time) error {
	_, err := q.conn.Exec(ctx, `INSERT INTO export_tokens (account_id, token_hash, expires_at) VALUES ($1, $2, $3)`,
		accountID, tokenHash, expiresAt)
	if err != nil {
		return fmt.Errorf("create export token of account %s: %w", accountID, err)
	}
	return nil
}

// GetExportAccountID fails with CodeRecordNotFound unless the token with tokenHash is valid at now.
func (q *Queries) GetExportAccountID(ctx context.Context, tokenHash []byte, now time.Time) (uuid.UUID, error) {
	var accountID uuid.UUID
	err := q.conn.QueryRow(ctx, `SELECT account_id FROM export_tokens WHERE token_hash = $1 AND expires_at > $2`,
		tokenHash, now).Scan(&accountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, records.Errorf(records.CodeRecordNotFound, "the export URL is unknown or expired; export again")
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("look up export token: %w", err)
	}
	return accountID, nil
}

// DeleteExpiredExportTokens deletes the export tokens, of all accounts, that have expired at now.
func (q *Queries) DeleteExpiredExportTokens(ctx context.Context, now time.Time) error {
	if _, err := q.conn.Exec(ctx, `DELETE FROM export_tokens WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired export tokens: %w", err)
	}
	return nil
}
