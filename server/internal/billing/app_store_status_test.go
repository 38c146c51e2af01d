package billing

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAppStoreReturnsPurchaseKeyedByOriginalTransaction(t *testing.T) {
	t.Parallel()

	purchase, err := createAppStoreFixture(t).verifyValidReceipt(t)

	require.NoError(t, err)
	assert.Equal(t, Purchase{ID: "2000000123456789", AccountID: testAccountID, ExpiresAt: testPeriodEnd, IsActive: true}, purchase)
}

func TestAppStoreStatusWithoutEntitlementIsInactive(t *testing.T) {
	t.Parallel()
	for name, status := range map[string]int{"expired": 2, "billing retry": 3, "revoked": 5} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createAppStoreFixture(t)
			fixture.production.setResponse(http.StatusOK, buildStatusResponse(status, fixture.chain.signTransaction(t, nil), ""))

			purchase, err := fixture.verifyValidReceipt(t)

			require.NoError(t, err)
			assert.False(t, purchase.IsActive)
		})
	}
}

func TestAppStoreGracePeriodIsActiveUntilDateInRenewalInfo(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	gracePeriodEnd := time.Date(2026, 10, 30, 10, 0, 0, 0, time.UTC)
	renewalInfo := signJWS(t, jwt.SigningMethodES256, fixture.chain.leaf.privateKey, fixture.chain.encodeX5C(), jwt.MapClaims{
		"signedDate":             testNow.UnixMilli(),
		"gracePeriodExpiresDate": gracePeriodEnd.UnixMilli(),
	})
	fixture.production.setResponse(http.StatusOK, buildStatusResponse(4, fixture.chain.signTransaction(t, nil), renewalInfo))

	purchase, err := fixture.verifyValidReceipt(t)

	require.NoError(t, err)
	assert.True(t, purchase.IsActive)
	assert.Equal(t, gracePeriodEnd, purchase.ExpiresAt)
}

func TestAppStorePurchaseWithoutAccountTokenNamesNoAccount(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	transaction := fixture.chain.signTransaction(t, jwt.MapClaims{"appAccountToken": nil})
	fixture.production.setResponse(http.StatusOK, buildStatusResponse(1, transaction, ""))

	purchase, err := fixture.verifyValidReceipt(t)

	require.NoError(t, err)
	assert.Equal(t, uuid.Nil, purchase.AccountID)
}

func TestAppStoreSandboxReceiptIsCheckedInSandbox(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	receipt := fixture.chain.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"})

	purchase, err := fixture.verifier.VerifyReceipt(t.Context(), receipt)

	require.NoError(t, err)
	assert.True(t, purchase.IsSandbox)
	assert.Len(t, fixture.sandbox.getRequests(), 1)
	assert.Empty(t, fixture.production.getRequests())
}

func TestAppStoreRequestNamesOriginalTransaction(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)

	_, err := fixture.verifyValidReceipt(t)

	require.NoError(t, err)
	assert.Equal(t, "/inApps/v1/subscriptions/2000000123456789", fixture.production.getRequests()[0].URL.Path)
}

func TestAppStoreRequestCarriesTokenSignedWithAPIKey(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	_, err := fixture.verifyValidReceipt(t)
	require.NoError(t, err)
	bearerToken := strings.TrimPrefix(fixture.production.getRequests()[0].Header.Get("Authorization"), "Bearer ")

	token, err := jwt.Parse(bearerToken, func(*jwt.Token) (any, error) { return fixture.apiKey.Public(), nil }, jwt.WithoutClaimsValidation())

	require.NoError(t, err)
	assert.Equal(t, jsonObject{"alg": "ES256", "kid": "TESTKEY123", "typ": "JWT"}, token.Header)
	assert.Equal(t, jwt.MapClaims{
		"iss": "test-issuer",
		"aud": "appstoreconnect-v1",
		"bid": "com.lashfolio.app",
		"iat": float64(1789380000),
		"exp": float64(1789380300),
	}, token.Claims)
}

func TestAppStoreUnknownTransactionIsInvalidReceipt(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		status int
		body   jsonObject
	}{
		"invalid transaction id": {http.StatusBadRequest, jsonObject{"errorCode": 4000006}},
		"transaction not found":  {http.StatusNotFound, jsonObject{"errorCode": 4040010}},
		"transaction not listed": {http.StatusOK, jsonObject{"data": []jsonObject{}}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createAppStoreFixture(t)
			fixture.production.setResponse(testCase.status, testCase.body)

			_, err := fixture.verifyValidReceipt(t)

			require.ErrorIs(t, err, ErrInvalidReceipt)
		})
	}
}

func TestAppStoreErrorResponseIsProviderFailure(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		status int
		body   jsonObject
	}{
		"API key rejected":    {http.StatusUnauthorized, nil},
		"app not found":       {http.StatusNotFound, jsonObject{"errorCode": 4040003}},
		"retryable not found": {http.StatusNotFound, jsonObject{"errorCode": 4040006}},
		"rate limited":        {http.StatusTooManyRequests, jsonObject{"errorCode": 4290000}},
		"internal error":      {http.StatusInternalServerError, jsonObject{"errorCode": 5000001}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createAppStoreFixture(t)
			fixture.production.setResponse(testCase.status, testCase.body)

			_, err := fixture.verifyValidReceipt(t)

			requireProviderFailure(t, err)
		})
	}
}

func TestAppStoreResponseWithUntrustedSignatureIsProviderFailure(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	fixture.production.setResponse(http.StatusOK, buildStatusResponse(1, createCertificateChain(t).signTransaction(t, nil), ""))

	_, err := fixture.verifyValidReceipt(t)

	requireProviderFailure(t, err)
}

func TestAppStoreConnectionErrorOmitsTransactionID(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	fixture.production.close()

	_, err := fixture.verifyValidReceipt(t)

	requireProviderFailure(t, err)
	assert.NotContains(t, err.Error(), testTransactionID)
}

func TestAppStoreSendsNoRequestBeforeRetryAfter(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	retryAt := testNow.Add(10 * time.Minute)
	fixture.production.setResponse(http.StatusTooManyRequests, jsonObject{"errorCode": 4290000})
	fixture.production.setHeader("Retry-After", strconv.FormatInt(retryAt.UnixMilli(), 10))
	countRequestsAfterAttempt := func(now time.Time) int {
		fixture.now = now
		_, err := fixture.verifyValidReceipt(t)
		requireProviderFailure(t, err)
		return len(fixture.production.getRequests())
	}

	assert.Equal(t, 1, countRequestsAfterAttempt(testNow))
	assert.Equal(t, 1, countRequestsAfterAttempt(retryAt.Add(-time.Second)))
	assert.Equal(t, 2, countRequestsAfterAttempt(retryAt))
}
