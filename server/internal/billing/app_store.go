package billing

import (
	"context"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	appStoreStatusActive      = 1
	appStoreStatusGracePeriod = 4

	appStoreEnvironmentProduction = "Production"
	// App Review and TestFlight buy in the sandbox with the release build, so production accepts it.
	appStoreEnvironmentSandbox = "Sandbox"
)

// AppStoreConfig holds an In-App Purchase key from App Store Connect, and Apple Root CA G3.
type AppStoreConfig struct {
	IssuerID           string `env:"APP_STORE_ISSUER_ID,notEmpty"`
	KeyID              string `env:"APP_STORE_KEY_ID,notEmpty"`
	PrivateKeyPEM      string `env:"APP_STORE_PRIVATE_KEY_FILE,notEmpty,file"`
	RootCertificatePEM string `env:"APP_STORE_ROOT_CERTIFICATE_FILE,notEmpty,file"`
}

// AppStoreVerifier is the Verifier for StoreKit 2 receipts.
type AppStoreVerifier struct {
	client *appStoreClient
	roots  *x509.CertPool
}

// NewAppStoreVerifier parses the key and the certificate in config. It sends no request.
func NewAppStoreVerifier(config AppStoreConfig, now func() time.Time) (*AppStoreVerifier, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(config.RootCertificatePEM)) {
		return nil, errors.New("parse APP_STORE_ROOT_CERTIFICATE_FILE: no PEM certificate found")
	}
	client := &appStoreClient{
		httpClient:    &http.Client{Timeout: providerTimeout},
		productionURL: appStoreProductionURL,
		sandboxURL:    appStoreSandboxURL,
		issuerID:      config.IssuerID,
		keyID:         config.KeyID,
		privateKey:    privateKey,
		now:           now,
	}
	return &AppStoreVerifier{client: client, roots: roots}, nil
}

// VerifyReceipt takes a transaction's jwsRepresentation. That only identifies the purchase: its state is fetched,
// because an old receipt keeps a valid signature after a refund.
func (v *AppStoreVerifier) VerifyReceipt(ctx context.Context, receipt string) (Purchase, error) {
	transaction, err := v.verifyTransaction(receipt)
	if err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	return v.FetchPurchase(ctx, transaction.OriginalTransactionID, transaction.Environment == appStoreEnvironmentSandbox)
}

// FetchPurchase takes an originalTransactionId.
func (v *AppStoreVerifier) FetchPurchase(ctx context.Context, purchaseID string, isSandbox bool) (Purchase, error) {
	status, err := v.client.fetchStatus(ctx, purchaseID, isSandbox)
	if err != nil {
		return Purchase{}, fmt.Errorf("fetch App Store subscription status: %w", err)
	}
	transaction, err := v.verifyTransaction(status.SignedTransactionInfo)
	if err != nil {
		return Purchase{}, fmt.Errorf("verify App Store signedTransactionInfo: %w", err)
	}

	expiresDate := transaction.ExpiresDate
	if status.Status == appStoreStatusGracePeriod {
		renewalInfo, err := verifyAppStoreJWS(status.SignedRenewalInfo, v.roots)
		if err != nil {
			return Purchase{}, fmt.Errorf("verify App Store signedRenewalInfo: %w", err)
		}
		expiresDate = renewalInfo.GracePeriodExpiresDate
	}
	return Purchase{
		ID:        purchaseID,
		AccountID: parseAccountID(transaction.AppAccountToken),
		ExpiresAt: time.UnixMilli(expiresDate).UTC(),
		IsActive:  status.Status == appStoreStatusActive || status.Status == appStoreStatusGracePeriod,
		IsSandbox: isSandbox,
	}, nil
}

// AcknowledgePurchase does nothing: on the App Store, the device finishes the transaction.
func (*AppStoreVerifier) AcknowledgePurchase(context.Context, string) error {
	return nil
}

func (v *AppStoreVerifier) verifyTransaction(jws string) (appStorePayload, error) {
	transaction, err := verifyAppStoreJWS(jws, v.roots)
	if err != nil {
		return appStorePayload{}, err
	}
	if transaction.BundleID != applicationID {
		return appStorePayload{}, fmt.Errorf("bundleId is %q, expected %q", transaction.BundleID, applicationID)
	}
	if transaction.ProductID != productID {
		return appStorePayload{}, fmt.Errorf("productId is %q, expected %q", transaction.ProductID, productID)
	}
	if transaction.Environment != appStoreEnvironmentProduction && transaction.Environment != appStoreEnvironmentSandbox {
		return appStorePayload{}, fmt.Errorf("environment is %q, expected Production or Sandbox", transaction.Environment)
	}
	return transaction, nil
}
