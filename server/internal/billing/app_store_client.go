package billing

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"sync/atomic"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	appStoreProductionURL = "https://api.storekit.apple.com"
	appStoreSandboxURL    = "https://api.storekit-sandbox.apple.com"
	appStoreTokenLifetime = 5 * time.Minute
)

// unknownTransactionErrorCodes are InvalidTransactionId, AccountNotFound, OriginalTransactionIdNotFound and
// TransactionIdNotFound. Apple's other 400 and 404 responses are retryable or describe our configuration.
var unknownTransactionErrorCodes = []int{4000006, 4040001, 4040005, 4040010}

// appStoreClient calls the App Store Server API.
type appStoreClient struct {
	httpClient    *http.Client
	productionURL string
	sandboxURL    string
	issuerID      string
	keyID         string
	privateKey    *ecdsa.PrivateKey
	now           func() time.Time
	// retryAfter is the Retry-After of the latest 429 response, which Apple gives in Unix milliseconds.
	retryAfter atomic.Int64
}

type appStoreStatus struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

func (c *appStoreClient) fetchStatus(ctx context.Context, originalTransactionID string, isSandbox bool) (status appStoreStatus, err error) {
	if retryAt := time.UnixMilli(c.retryAfter.Load()); c.now().Before(retryAt) {
		return status, fmt.Errorf("rate limited until %s", retryAt.UTC().Format(time.RFC3339))
	}
	request, err := c.buildStatusRequest(ctx, originalTransactionID, isSandbox)
	if err != nil {
		return status, err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return status, removeRequestURL(err)
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()

	switch response.StatusCode {
	case http.StatusOK:
		return decodeAppStoreStatus(response, originalTransactionID)
	case http.StatusBadRequest, http.StatusNotFound:
		return status, decodeAppStoreError(response)
	case http.StatusTooManyRequests:
		if retryAfter, err := strconv.ParseInt(response.Header.Get("Retry-After"), 10, 64); err == nil {
			c.retryAfter.Store(retryAfter)
		}
	}
	return status, fmt.Errorf("HTTP status %d", response.StatusCode)
}

func (c *appStoreClient) buildStatusRequest(ctx context.Context, originalTransactionID string, isSandbox bool) (*http.Request, error) {
	issuedAt := c.now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.issuerID,
		"iat": issuedAt.Unix(),
		"exp": issuedAt.Add(appStoreTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": applicationID,
	})
	token.Header["kid"] = c.keyID
	signedToken, err := token.SignedString(c.privateKey)
	if err != nil {
		return nil, fmt.Errorf("sign API token: %w", err)
	}

	baseURL := c.productionURL
	if isSandbox {
		baseURL = c.sandboxURL
	}
	statusURL := baseURL + "/inApps/v1/subscriptions/" + url.PathEscape(originalTransactionID)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, statusURL, nil)
	if err != nil {
		return nil, fmt.Errorf("build request: %w", removeRequestURL(err))
	}
	request.Header.Set("Authorization", "Bearer "+signedToken)
	return request, nil
}

// decodeAppStoreStatus selects one subscription from a response, which lists all of the customer's subscriptions.
func decodeAppStoreStatus(response *http.Response, originalTransactionID string) (appStoreStatus, error) {
	var body struct {
		Groups []struct {
			Statuses []appStoreStatus `json:"lastTransactions"`
		} `json:"data"`
	}
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return appStoreStatus{}, fmt.Errorf("decode response: %w", err)
	}
	for _, group := range body.Groups {
		for _, status := range group.Statuses {
			if status.OriginalTransactionID == originalTransactionID {
				return status, nil
			}
		}
	}
	return appStoreStatus{}, fmt.Errorf("%w: response does not list the originalTransactionId", ErrInvalidReceipt)
}

func decodeAppStoreError(response *http.Response) error {
	var body struct {
		ErrorCode int `json:"errorCode"`
	}
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil {
		return fmt.Errorf("decode response with HTTP status %d: %w", response.StatusCode, err)
	}
	if slices.Contains(unknownTransactionErrorCodes, body.ErrorCode) {
		return fmt.Errorf("%w: errorCode %d", ErrInvalidReceipt, body.ErrorCode)
	}
	return fmt.Errorf("HTTP status %d, errorCode %d", response.StatusCode, body.ErrorCode)
}
