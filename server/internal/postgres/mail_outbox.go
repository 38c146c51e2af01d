package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// OutboxMessage is an email that has not been sent.
type OutboxMessage struct {
	ID        uuid.UUID
	Recipient string
	Subject   string
	Body      string
}

// CreateOutboxMessage stores a message that is due now.
func (q *Queries) CreateOutboxMessage(ctx context.Context, message OutboxMessage, now, expiresAt time.Time) error {
	_, err := q.conn.Exec(ctx,
		`INSERT INTO mail_outbox (id, recipient, subject, body, send_after, expires_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		message.ID, message.Recipient, message.Subject, message.Body, now, expiresAt)
	if err != nil {
		return fmt.Errorf("create outbox message %s: %w", message.ID, err)
	}
	return nil
}

// ClaimDueOutboxMessages returns at most maxCount messages, and postpones them until retryAt.
func (q *Queries) ClaimDueOutboxMessages(ctx context.Context, now, retryAt time.Time, maxCount int) ([]OutboxMessage, error) {
	messages, err := queryRows(ctx, q.conn, pgx.RowToStructByName[OutboxMessage], `
		WITH due AS MATERIALIZED (
			SELECT id FROM mail_outbox WHERE send_after <= $1 ORDER BY send_after LIMIT $3 FOR UPDATE SKIP LOCKED)
		UPDATE mail_outbox SET send_after = $2
		WHERE id IN (SELECT id FROM due)
		RETURNING id, recipient, subject, body`,
		now, retryAt, maxCount)
	if err != nil {
		return nil, fmt.Errorf("claim due outbox messages: %w", err)
	}
	return messages, nil
}

// DeleteOutboxMessage deletes a message with its recipient's address.
func (q *Queries) DeleteOutboxMessage(ctx context.Context, messageID uuid.UUID) error {
	if _, err := q.conn.Exec(ctx, `DELETE FROM mail_outbox WHERE id = $1`, messageID); err != nil {
		return fmt.Errorf("delete outbox message %s: %w", messageID, err)
	}
	return nil
}

// DeleteExpiredOutboxMessages deletes the messages that could not be sent before they expired.
func (q *Queries) DeleteExpiredOutboxMessages(ctx context.Context, now time.Time) error {
	if _, err := q.conn.Exec(ctx, `DELETE FROM mail_outbox WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired outbox messages: %w", err)
	}
	return nil
}
