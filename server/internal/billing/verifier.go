// Package billing verifies Lashfolio Pro purchases with the App Store and Google Play, and keeps each account's Pro
// status in step with them.
package billing

import (
	"context"
	"errors"
	"net/url"
	"time"

	"github.com/google/uuid"
)

const (
	applicationID = "com.lashfolio.app"
	productID     = "lashfolio_pro_monthly"

	// providerTimeout is shorter than the app's request timeout, so that the app receives a response.
	providerTimeout = 10 * time.Second
)

// ErrInvalidReceipt means that a receipt is not a purchase of Lashfolio Pro. Any other error from a Verifier means
// that the provider gave no usable response.
var ErrInvalidReceipt = errors.New("invalid receipt")

// Purchase is a subscription as its provider reports it now.
type Purchase struct {
	// ID is Apple's originalTransactionId or Google's purchase token.
	ID string
	// AccountID is the account that the app named in the latest payment, or uuid.Nil.
	AccountID uuid.UUID
	// ReplacedID is the ID of an earlier purchase that this one retires, or empty.
	ReplacedID string
	// ExpiresAt is the end of the paid period or the grace period. It is zero before the first payment.
	ExpiresAt time.Time
	// IsActive reports whether the purchase grants Pro.
	IsActive bool
	// IsRetired reports that the purchase can never become active again.
	IsRetired bool
	// IsSandbox reports that the purchase exists in the provider's separate test environment.
	IsSandbox bool
	// NeedsAcknowledgement reports that the provider refunds the purchase unless AcknowledgePurchase is called.
	NeedsAcknowledgement bool
}

// Verifier is the boundary to one billing provider.
type Verifier interface {
	// VerifyReceipt returns the current state of the purchase that a device's receipt refers to.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
	// FetchPurchase returns the current state of a purchase that VerifyReceipt returned earlier.
	FetchPurchase(ctx context.Context, purchaseID string, isSandbox bool) (Purchase, error)
	// AcknowledgePurchase tells the provider that the account has received the purchase.
	AcknowledgePurchase(ctx context.Context, purchaseID string) error
}

// parseAccountID returns uuid.Nil for a purchase made outside the app, which has no account token.
func parseAccountID(accountToken string) uuid.UUID {
	accountID, err := uuid.Parse(accountToken)
	if err != nil {
		return uuid.Nil
	}
	return accountID
}

// removeRequestURL keeps the purchase ID, which is part of every provider URL, out of the logs.
func removeRequestURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
