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

// CreateSession returns the id of a new session.
func (q *Queries) CreateSession(
	ctx context.Context, accountID uuid.UUID, refreshTokenHash []byte, expiresAt time.Time,
) (uuid.UUID, error) {
	var sessionID uuid.UUID
	err := q.conn.QueryRow(ctx,
		`INSERT INTO sessions (account_id, refresh_token_hash, expires_at) VALUES ($1, $2, $3) RETURNING id`,
		accountID, refreshTokenHash, expiresAt).Scan(&sessionID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("create session of account %s: %w", accountID, err)
	}
	return sessionID, nil
}

// ExtendSession moves the expiry of the session that has refreshTokenHash, and returns its id. It fails with
// CodeUnauthenticated if the account has no such session at now.
func (q *Queries) ExtendSession(
	ctx context.Context, accountID uuid.UUID, refreshTokenHash []byte, now, expiresAt time.Time,
) (uuid.UUID, error) {
	var sessionID uuid.UUID
	err := q.conn.QueryRow(ctx, `
		UPDATE sessions SET expires_at = $4
		WHERE account_id = $1 AND refresh_token_hash = $2 AND expires_at > $3
		RETURNING id`,
		accountID, refreshTokenHash, now, expiresAt).Scan(&sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, records.Errorf(records.CodeUnauthenticated, "refreshToken is unknown, expired or revoked")
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("extend session of account %s: %w", accountID, err)
	}
	return sessionID, nil
}

// HasSession reports whether the session has not been revoked.
func (q *Queries) HasSession(ctx context.Context, accountID, sessionID uuid.UUID) (bool, error) {
	var hasSession bool
	err := q.conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM sessions WHERE account_id = $1 AND id = $2)`,
		accountID, sessionID).Scan(&hasSession)
	if err != nil {
		return false, fmt.Errorf("look up session %s: %w", sessionID, err)
	}
	return hasSession, nil
}

// DeleteSession revokes a session.
func (q *Queries) DeleteSession(ctx context.Context, accountID, sessionID uuid.UUID) error {
	_, err := q.conn.Exec(ctx, `DELETE FROM sessions WHERE account_id = $1 AND id = $2`, accountID, sessionID)
	if err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	return nil
}

// DeleteExpiredSessions deletes the sessions, of all accounts, that can no longer be refreshed at now.
func (q *Queries) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	if _, err := q.conn.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
