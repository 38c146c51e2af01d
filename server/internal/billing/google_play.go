package billing

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"
)

const (
	playStateActive                  = "SUBSCRIPTION_STATE_ACTIVE"
	playStateInGracePeriod           = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
	playStateCanceled                = "SUBSCRIPTION_STATE_CANCELED"
	playStatePending                 = "SUBSCRIPTION_STATE_PENDING"
	playStatePendingPurchaseCanceled = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
	playAcknowledgementPending       = "ACKNOWLEDGEMENT_STATE_PENDING"
)

// GooglePlayConfig holds the key of a service account that may view orders and manage subscriptions in Play Console.
type GooglePlayConfig struct {
	ServiceAccountJSON string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,notEmpty,file"`
}

// GooglePlayVerifier is the Verifier for Play Billing purchase tokens.
type GooglePlayVerifier struct {
	publisher *androidpublisher.Service
	now       func() time.Time
}

// NewGooglePlayVerifier parses the service account in config. It sends no request.
func NewGooglePlayVerifier(ctx context.Context, config GooglePlayConfig, now func() time.Time) (*GooglePlayVerifier, error) {
	serviceAccount, err := google.JWTConfigFromJSON([]byte(config.ServiceAccountJSON), androidpublisher.AndroidpublisherScope)
	if err != nil {
		return nil, fmt.Errorf("parse GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	// oauth2 takes the HTTP client for access token requests, and the timeout for API requests, from the context.
	clientContext := context.WithValue(ctx, oauth2.HTTPClient, &http.Client{Timeout: providerTimeout})
	publisher, err := androidpublisher.NewService(ctx, option.WithHTTPClient(serviceAccount.Client(clientContext)))
	if err != nil {
		return nil, fmt.Errorf("create Google Play client: %w", err)
	}
	return &GooglePlayVerifier{publisher: publisher, now: now}, nil
}

// VerifyReceipt takes a purchase token.
func (v *GooglePlayVerifier) VerifyReceipt(ctx context.Context, receipt string) (Purchase, error) {
	return v.FetchPurchase(ctx, receipt, false)
}

// FetchPurchase takes a purchase token. Google Play serves test purchases and real ones from one API.
func (v *GooglePlayVerifier) FetchPurchase(ctx context.Context, purchaseID string, _ bool) (Purchase, error) {
	subscription, err := v.publisher.Purchases.Subscriptionsv2.Get(applicationID, purchaseID).Context(ctx).Do()
	if apiError, ok := errors.AsType[*googleapi.Error](err); ok {
		// Google Play stops reporting a purchase 60 days after it has expired.
		if apiError.Code == http.StatusGone {
			return Purchase{ID: purchaseID, IsRetired: true}, nil
		}
		if isUnknownTokenError(apiError) {
			return Purchase{}, fmt.Errorf("%w: Google Play responded with HTTP status %d", ErrInvalidReceipt, apiError.Code)
		}
	}
	if err != nil {
		return Purchase{}, fmt.Errorf("fetch Google Play subscription: %w", removeRequestURL(err))
	}
	return convertPlaySubscription(purchaseID, subscription, v.now())
}

// AcknowledgePurchase uses purchases.subscriptions, because subscriptionsv2 has no such method.
func (v *GooglePlayVerifier) AcknowledgePurchase(ctx context.Context, purchaseID string) error {
	request := &androidpublisher.SubscriptionPurchasesAcknowledgeRequest{}
	err := v.publisher.Purchases.Subscriptions.Acknowledge(applicationID, productID, purchaseID, request).Context(ctx).Do()
	if err != nil {
		return fmt.Errorf("acknowledge Google Play subscription: %w", removeRequestURL(err))
	}
	return nil
}

// isUnknownTokenError excludes applicationNotFound, a 404 that describes our configuration and not the token.
func isUnknownTokenError(apiError *googleapi.Error) bool {
	isApplicationNotFound := slices.ContainsFunc(apiError.Errors, func(item googleapi.ErrorItem) bool {
		return item.Reason == "applicationNotFound"
	})
	return apiError.Code == http.StatusBadRequest || (apiError.Code == http.StatusNotFound && !isApplicationNotFound)
}

func convertPlaySubscription(purchaseID string, subscription *androidpublisher.SubscriptionPurchaseV2, now time.Time) (Purchase, error) {
	expiresAt, err := parsePlayExpiryTime(subscription.LineItems)
	if err != nil {
		return Purchase{}, err
	}
	state := subscription.SubscriptionState
	isActive := state == playStateActive || state == playStateInGracePeriod || (state == playStateCanceled && now.Before(expiresAt))

	purchase := Purchase{
		ID:                   purchaseID,
		ExpiresAt:            expiresAt,
		IsActive:             isActive,
		NeedsAcknowledgement: isActive && subscription.AcknowledgementState == playAcknowledgementPending,
	}
	if identifiers := subscription.ExternalAccountIdentifiers; identifiers != nil {
		purchase.AccountID = parseAccountID(identifiers.ObfuscatedExternalAccountId)
	}
	// The linked purchase stays in force until its replacement is paid.
	if state != playStatePending && state != playStatePendingPurchaseCanceled {
		purchase.ReplacedID = subscription.LinkedPurchaseToken
	}
	return purchase, nil
}

// parsePlayExpiryTime returns the expiryTime of the Lashfolio Pro line item, or zero before its first payment.
func parsePlayExpiryTime(lineItems []*androidpublisher.SubscriptionPurchaseLineItem) (time.Time, error) {
	index := slices.IndexFunc(lineItems, func(item *androidpublisher.SubscriptionPurchaseLineItem) bool {
		return item.ProductId == productID
	})
	if index < 0 {
		return time.Time{}, fmt.Errorf("%w: no line item has productId %q", ErrInvalidReceipt, productID)
	}
	if lineItems[index].ExpiryTime == "" {
		return time.Time{}, nil
	}
	expiresAt, err := time.Parse(time.RFC3339, lineItems[index].ExpiryTime)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse Google Play expiryTime: %w", err)
	}
	return expiresAt, nil
}
