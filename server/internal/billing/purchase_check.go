package billing

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// purchaseCheck is a provider's response. checkedAt precedes the request, so a slow response never replaces a newer one.
type purchaseCheck struct {
	Purchase
	provider  string
	checkedAt time.Time
}

func (c purchaseCheck) getKey() postgres.SubscriptionKey {
	return postgres.SubscriptionKey{BillingProvider: c.provider, PurchaseID: c.ID}
}

// calculateNextCheckAt returns nil for a retired purchase.
func (c purchaseCheck) calculateNextCheckAt() *time.Time {
	remainingPeriod := c.ExpiresAt.Sub(c.checkedAt)
	switch {
	case c.IsRetired:
		return nil
	case !c.IsActive:
		return new(c.checkedAt.Add(checkInterval))
	case c.NeedsAcknowledgement || remainingPeriod <= 0:
		return new(c.checkedAt.Add(checkRetryDelay))
	default:
		return new(c.checkedAt.Add(min(checkInterval, remainingPeriod)))
	}
}

// findOwnerID returns the account that made the latest payment or, if that account does not exist, the one that holds
// the purchase. It returns uuid.Nil for a purchase that any account may take.
func (s *Service) findOwnerID(ctx context.Context, check purchaseCheck) (uuid.UUID, error) {
	hasPayingAccount, err := s.db.HasAccount(ctx, check.AccountID)
	if err != nil {
		return uuid.Nil, err
	}
	if hasPayingAccount {
		return check.AccountID, nil
	}
	return s.db.GetSubscriptionAccountID(ctx, check.getKey())
}

// applyCheck stores check for its owner. Each step locks one account and can be repeated.
func (s *Service) applyCheck(ctx context.Context, ownerID uuid.UUID, check purchaseCheck) (records.Account, error) {
	if err := s.removeFromPreviousHolder(ctx, ownerID, check); err != nil {
		return records.Account{}, err
	}
	owner, err := s.saveSubscription(ctx, postgres.Subscription{
		SubscriptionKey: check.getKey(),
		AccountID:       ownerID,
		IsSandbox:       check.IsSandbox,
		IsActive:        check.IsActive,
		CheckedAt:       check.checkedAt,
		NextCheckAt:     check.calculateNextCheckAt(),
	})
	if err != nil {
		return records.Account{}, err
	}
	if check.NeedsAcknowledgement {
		// The account has paid and has Pro, so a failure is left to the next check.
		if err := s.verifiersByProvider[check.provider].AcknowledgePurchase(ctx, check.ID); err != nil {
			s.logger.WarnContext(ctx, "purchase not acknowledged", "account_id", ownerID, "error", err)
		}
	}
	return owner, s.retireReplacedPurchase(ctx, ownerID, check)
}

// removeFromPreviousHolder handles a lapsed App Store subscription that its user buys again from another account:
// Apple keeps the originalTransactionId, and the purchase must follow the payment.
func (s *Service) removeFromPreviousHolder(ctx context.Context, ownerID uuid.UUID, check purchaseCheck) error {
	if check.AccountID != ownerID {
		return nil
	}
	holderID, err := s.db.GetSubscriptionAccountID(ctx, check.getKey())
	if err != nil || holderID == uuid.Nil || holderID == ownerID {
		return err
	}
	return s.db.RunWithAccountLock(ctx, holderID, func(tx *postgres.AccountTransaction) error {
		if err := tx.DeleteSubscription(ctx, holderID, check.getKey()); err != nil {
			return err
		}
		return s.updateProStatus(ctx, tx)
	})
}

// retireReplacedPurchase also stores a replaced purchase that was never verified, so that no account can take it later.
func (s *Service) retireReplacedPurchase(ctx context.Context, ownerID uuid.UUID, check purchaseCheck) error {
	if check.ReplacedID == "" {
		return nil
	}
	key := postgres.SubscriptionKey{BillingProvider: check.provider, PurchaseID: check.ReplacedID}
	holderID, err := s.db.GetSubscriptionAccountID(ctx, key)
	if err != nil {
		return err
	}
	retired := postgres.Subscription{SubscriptionKey: key, AccountID: cmp.Or(holderID, ownerID), CheckedAt: s.now()}
	_, err = s.saveSubscription(ctx, retired)
	return err
}

func (s *Service) saveSubscription(ctx context.Context, subscription postgres.Subscription) (records.Account, error) {
	var account records.Account
	err := s.db.RunWithAccountLock(ctx, subscription.AccountID, func(tx *postgres.AccountTransaction) error {
		if err := tx.SaveSubscription(ctx, subscription); err != nil {
			return err
		}
		// Of two accounts that take a free purchase at the same time, only one inserts the row.
		holderID, err := tx.GetSubscriptionAccountID(ctx, subscription.SubscriptionKey)
		if err != nil {
			return err
		}
		if holderID != subscription.AccountID {
			return errOwnedByAnotherAccount
		}
		err = s.updateProStatus(ctx, tx)
		account = tx.Account
		return err
	})
	return account, err
}

func (s *Service) updateProStatus(ctx context.Context, tx *postgres.AccountTransaction) error {
	isPro, err := tx.HasActiveSubscription(ctx, tx.Account.ID)
	if err != nil {
		return err
	}
	return tx.SaveProStatus(ctx, isPro, records.TruncateTimestamp(s.now()))
}
