package billing

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f *appStoreFixture) requireRejection(t *testing.T, receipt, expectedReason string) {
	t.Helper()
	_, err := f.verifier.VerifyReceipt(t.Context(), receipt)
	require.ErrorIs(t, err, ErrInvalidReceipt)
	require.ErrorContains(t, err, expectedReason)
	require.Empty(t, f.production.getRequests())
}

func TestAppStoreRejectsTransactionWithUnexpectedField(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		overrides      jwt.MapClaims
		expectedReason string
	}{
		"another app":              {jwt.MapClaims{"bundleId": "com.example.other"}, "bundleId"},
		"another product":          {jwt.MapClaims{"productId": "other_product"}, "productId"},
		"Xcode environment":        {jwt.MapClaims{"environment": "Xcode"}, "environment"},
		"LocalTesting environment": {jwt.MapClaims{"environment": "LocalTesting"}, "environment"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createAppStoreFixture(t)

			fixture.requireRejection(t, fixture.chain.signTransaction(t, testCase.overrides), testCase.expectedReason)
		})
	}
}

func TestAppStoreRejectsReceiptThatIsNotJWS(t *testing.T) {
	t.Parallel()
	createAppStoreFixture(t).requireRejection(t, "dev:active:purchase-1", "malformed")
}

func TestAppStoreRejectsUnsignedReceipt(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	receipt := signJWS(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, fixture.chain.encodeX5C(), buildTransaction(nil))

	fixture.requireRejection(t, receipt, "signing method none is invalid")
}

func TestAppStoreRejectsSignatureByAnotherKey(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	receipt := signJWS(t, jwt.SigningMethodES256, generateKey(t), fixture.chain.encodeX5C(), buildTransaction(nil))

	fixture.requireRejection(t, receipt, "signature is invalid")
}

func TestAppStoreRejectsChainOfTwoCertificates(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	receipt := signJWS(t, jwt.SigningMethodES256, fixture.chain.leaf.privateKey, fixture.chain.encodeX5C()[:2], buildTransaction(nil))

	fixture.requireRejection(t, receipt, "3 certificates")
}

func TestAppStoreRejectsChainWithItsOwnRoot(t *testing.T) {
	t.Parallel()
	receipt := createCertificateChain(t).signTransaction(t, nil)

	createAppStoreFixture(t).requireRejection(t, receipt, "unknown authority")
}

func TestAppStoreRejectsLeafWithoutAppStoreExtension(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	chain := fixture.chain
	chain.leaf = issueCertificate(t, &chain.intermediate, "leaf", unrelatedOID)

	fixture.requireRejection(t, chain.signTransaction(t, nil), "1.2.840.113635.100.6.11.1 is missing")
}

func TestAppStoreRejectsIntermediateWithoutAppStoreExtension(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	chain := fixture.chain
	chain.intermediate = issueCertificate(t, &chain.root, "intermediate", unrelatedOID)
	chain.leaf = issueCertificate(t, &chain.intermediate, "leaf", leafOID)

	fixture.requireRejection(t, chain.signTransaction(t, nil), "1.2.840.113635.100.6.2.1 is missing")
}

func TestAppStoreRejectsLeafThatIntermediateDidNotIssue(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	chain := fixture.chain
	chain.leaf = issueCertificate(t, &chain.root, "leaf", leafOID)

	fixture.requireRejection(t, chain.signTransaction(t, nil), "not issued by the intermediate")
}

func TestAppStoreRejectsReceiptSignedAfterCertificateExpired(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	signedAt := time.Date(2027, 2, 1, 0, 0, 0, 0, time.UTC)

	fixture.requireRejection(t, fixture.chain.signTransaction(t, jwt.MapClaims{"signedDate": signedAt.UnixMilli()}), "expired")
}

func TestAppStoreAcceptsReceiptSignedBeforeCertificateExpired(t *testing.T) {
	t.Parallel()
	fixture := createAppStoreFixture(t)
	fixture.now = time.Date(2027, 2, 1, 0, 0, 0, 0, time.UTC)

	purchase, err := fixture.verifyValidReceipt(t)

	require.NoError(t, err)
	assert.True(t, purchase.IsActive)
}
