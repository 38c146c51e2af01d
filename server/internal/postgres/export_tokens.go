package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"lashfolio/server/internal/records"
)

// CreateExportToken lets the token with tokenHash download an export until expiresAt, or until the session ends. It
// fails with CodeUnauthenticated if the session has ended already.
func (q *Queries) CreateExportToken(ctx context.Context, sessionID uuid.UUID, tokenHash []byte, expiresAt time.Time) error {
	_, err := q.conn.Exec(ctx, `INSERT INTO export_tokens (session_id, token_hash, expires_at) VALUES ($1, $2, $3)`,
		sessionID, tokenHash, expiresAt)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.ForeignKeyViolation {
		return records.Errorf(records.CodeUnauthenticated, "the session has ended")
	}
	if err != nil {
		return fmt.Errorf("create export token of session %s: %w", sessionID, err)
	}
	return nil
}

// GetExportAccountID fails with CodeRecordNotFound unless the token with tokenHash is valid at now.
func (q *Queries) GetExportAccountID(ctx context.Context, tokenHash []byte, now time.Time) (uuid.UUID, error) {
	var accountID uuid.UUID
	err := q.conn.QueryRow(ctx, `
		SELECT account_id FROM export_tokens JOIN sessions ON sessions.id = session_id
		WHERE token_hash = $1 AND export_tokens.expires_at > $2`,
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
