// Package accounts deletes accounts.
package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/mail"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres"
)

const (
	confirmationSubject = "Your Lashfolio account has been deleted"
	confirmationBody    = `Hello,

Your Lashfolio account has been deleted, with all of its clients, sets, maps and photos. Your other devices will delete their copy the next time they connect.

If you subscribe to Lashfolio Pro, the subscription keeps billing until you cancel it:

App Store: https://apps.apple.com/account/subscriptions
Google Play: https://play.google.com/store/account/subscriptions

We kept your address only to send this message.

Lashfolio
`
)

// Service deletes accounts.
type Service struct {
	db  *postgres.DB
	now func() time.Time
}

// NewService returns a Service that needs only the database. Jobs delete the files and send the confirmation.
func NewService(db *postgres.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// DeleteAccount deletes every row of the account, and records the work for the jobs in the same transaction.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	return s.db.RunWithAccountLock(ctx, accountID, func(tx *postgres.AccountTransaction) error {
		if err := media.ScheduleAccountDeletion(ctx, tx.Queries, accountID); err != nil {
			return err
		}
		confirmation := mail.Message{Recipient: tx.Account.Email, Subject: confirmationSubject, Body: confirmationBody}
		if err := mail.EnqueueMessage(ctx, tx.Queries, confirmation, s.now()); err != nil {
			return err
		}
		return tx.DeleteAccount(ctx)
	})
}

// DeleteAccountByEmail serves a request that a user sent by email. An address can pass from one Google account to
// another, so it deletes nothing unless exactly one account has the address.
func (s *Service) DeleteAccountByEmail(ctx context.Context, email string) error {
	accountIDs, err := s.db.ListAccountIDsByEmail(ctx, email)
	if err != nil {
		return err
	}
	if len(accountIDs) != 1 {
		return fmt.Errorf("%d accounts have this email, expected 1", len(accountIDs))
	}
	return s.DeleteAccount(ctx, accountIDs[0])
}
