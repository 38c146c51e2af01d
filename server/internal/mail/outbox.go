// Package mail sends email through an outbox table, so that a message is sent only if its transaction commits.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
)

const (
	// The page /delete-account states messageLifetime.
	messageLifetime = 3 * 24 * time.Hour
	sendRetryDelay  = 15 * time.Minute
	sendBatchSize   = 10
)

// EnqueueMessage stores message in the transaction of queries.
func EnqueueMessage(ctx context.Context, queries *postgres.Queries, message Message, now time.Time) error {
	stored := postgres.OutboxMessage{ID: uuid.New(), Recipient: message.Recipient, Subject: message.Subject, Body: message.Body}
	return queries.CreateOutboxMessage(ctx, stored, now, now.Add(messageLifetime))
}

// Outbox sends the messages that EnqueueMessage stored.
type Outbox struct {
	db     *postgres.DB
	mailer Mailer
	now    func() time.Time
}

// NewOutbox returns an Outbox that sends through mailer.
func NewOutbox(db *postgres.DB, mailer Mailer, now func() time.Time) *Outbox {
	return &Outbox{db: db, mailer: mailer, now: now}
}

// SendDueMessages deletes each message once the mail server has accepted it. A failure ends the run after the current
// batch, and its message is due again after sendRetryDelay, until it expires.
func (o *Outbox) SendDueMessages(ctx context.Context) error {
	if err := o.db.DeleteExpiredOutboxMessages(ctx, o.now()); err != nil {
		return err
	}
	for {
		now := o.now()
		messages, err := o.db.ClaimDueOutboxMessages(ctx, now, now.Add(sendRetryDelay), sendBatchSize)
		for _, message := range messages {
			err = errors.Join(err, o.sendMessage(ctx, message))
		}
		if err != nil || len(messages) < sendBatchSize {
			return err
		}
	}
}

func (o *Outbox) sendMessage(ctx context.Context, stored postgres.OutboxMessage) error {
	message := Message{Recipient: stored.Recipient, Subject: stored.Subject, Body: stored.Body}
	if err := o.mailer.SendMessage(ctx, message); err != nil {
		return fmt.Errorf("outbox message %s: %w", stored.ID, err)
	}
	return o.db.DeleteOutboxMessage(ctx, stored.ID)
}
