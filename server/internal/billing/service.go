package billing

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// The values of VerifyPurchaseRequest.billingProvider in openapi.yaml.
const (
	ProviderAppStore   = "app_store"
	ProviderGooglePlay = "google_play"
)

const (
	checkInterval = 24 * time.Hour
	// checkRetryDelay applies after a failed check, and while a renewal or an acknowledgement is unconfirmed.
	checkRetryDelay = time.Hour
	checkBatchSize  = 20
)

var (
	errPurchaseNotRecognized = records.Errorf(records.CodeInvalidReceipt, "receipt is not a purchase of %s", productID)
	errProviderUnavailable   = records.Errorf(records.CodeServiceUnavailable, "the billing provider did not respond")
	errOwnedByAnotherAccount = records.Errorf(records.CodePurchaseOwnedByAnotherAccount, "another account owns the purchase")
)

// Service keeps each account's Pro status equal to what the providers last reported.
type Service struct {
	db                  *postgres.DB
	verifiersByProvider map[string]Verifier
	logger              *slog.Logger
	now                 func() time.Time
}

// NewService needs a Verifier for ProviderAppStore and one for ProviderGooglePlay.
func NewService(db *postgres.DB, verifiersByProvider map[string]Verifier, logger *slog.Logger, now func() time.Time) *Service {
	return &Service{db: db, verifiersByProvider: verifiersByProvider, logger: logger, now: now}
}

// VerifyPurchase stores the purchase behind receipt for the account, and returns the updated account.
func (s *Service) VerifyPurchase(ctx context.Context, accountID uuid.UUID, provider, receipt string) (records.Account, error) {
	checkedAt := s.now()
	purchase, err := s.verifiersByProvider[provider].VerifyReceipt(ctx, receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		// The reason shows an operator when a wrong root certificate rejects every receipt.
		s.logger.InfoContext(ctx, "receipt rejected", "provider", provider, "error", err)
		return records.Account{}, errPurchaseNotRecognized
	}
	if err != nil {
		return records.Account{}, fmt.Errorf("%w: %w", errProviderUnavailable, err)
	}

	check := purchaseCheck{Purchase: purchase, provider: provider, checkedAt: checkedAt}
	ownerID, err := s.findOwnerID(ctx, check)
	if err != nil {
		return records.Account{}, err
	}
	if ownerID != uuid.Nil && ownerID != accountID {
		return records.Account{}, errOwnedByAnotherAccount
	}
	return s.applyCheck(ctx, accountID, check)
}

// CheckDueSubscriptions reads each due subscription from its provider again. A failure leaves the subscription as it
// is, so an outage downgrades nobody, and ends the run after the current batch.
func (s *Service) CheckDueSubscriptions(ctx context.Context) error {
	for {
		now := s.now()
		subscriptions, err := s.db.ClaimDueSubscriptions(ctx, now, now.Add(checkRetryDelay), checkBatchSize)
		for _, subscription := range subscriptions {
			err = errors.Join(err, s.checkSubscription(ctx, subscription))
		}
		if err != nil || len(subscriptions) < checkBatchSize {
			return err
		}
	}
}

func (s *Service) checkSubscription(ctx context.Context, subscription postgres.Subscription) error {
	checkedAt := s.now()
	verifier := s.verifiersByProvider[subscription.BillingProvider]
	purchase, err := verifier.FetchPurchase(ctx, subscription.PurchaseID, subscription.IsSandbox)
	if errors.Is(err, ErrInvalidReceipt) {
		purchase = Purchase{ID: subscription.PurchaseID, IsSandbox: subscription.IsSandbox, IsActive: false}
	} else if err != nil {
		return fmt.Errorf("check subscription of account %s: %w", subscription.AccountID, err)
	}

	check := purchaseCheck{Purchase: purchase, provider: subscription.BillingProvider, checkedAt: checkedAt}
	ownerID, err := s.findOwnerID(ctx, check)
	if err != nil || ownerID == uuid.Nil {
		return err
	}
	_, err = s.applyCheck(ctx, ownerID, check)
	return err
}
