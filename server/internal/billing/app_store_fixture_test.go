package billing

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const testTransactionID = "2000000123456789"

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 1, 2}
)

type testCertificate struct {
	certificate *x509.Certificate
	privateKey  *ecdsa.PrivateKey
}

// certificateChain is shaped like Apple's, and is valid throughout 2026.
type certificateChain struct {
	root, intermediate, leaf testCertificate
}

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return privateKey
}

// issueCertificate returns a self-signed certificate when issuer is nil.
func issueCertificate(t *testing.T, issuer *testCertificate, name string, oid asn1.ObjectIdentifier) testCertificate {
	t.Helper()
	privateKey := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC),
		NotAfter:              time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC),
		IsCA:                  name != "leaf",
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &testCertificate{certificate: template, privateKey: privateKey}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, privateKey.Public(), issuer.privateKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return testCertificate{certificate: certificate, privateKey: privateKey}
}

func createCertificateChain(t *testing.T) certificateChain {
	t.Helper()
	root := issueCertificate(t, nil, "root", unrelatedOID)
	intermediate := issueCertificate(t, &root, "intermediate", intermediateOID)
	leaf := issueCertificate(t, &intermediate, "leaf", leafOID)
	return certificateChain{root: root, intermediate: intermediate, leaf: leaf}
}

func (c certificateChain) encodeX5C() []string {
	return []string{
		base64.StdEncoding.EncodeToString(c.leaf.certificate.Raw),
		base64.StdEncoding.EncodeToString(c.intermediate.certificate.Raw),
		base64.StdEncoding.EncodeToString(c.root.certificate.Raw),
	}
}

// signTransaction signs a valid production transaction, with overrides applied.
func (c certificateChain) signTransaction(t *testing.T, overrides jwt.MapClaims) string {
	t.Helper()
	return signJWS(t, jwt.SigningMethodES256, c.leaf.privateKey, c.encodeX5C(), buildTransaction(overrides))
}

func buildTransaction(overrides jwt.MapClaims) jwt.MapClaims {
	transaction := jwt.MapClaims{
		"transactionId":         "2000000999999999",
		"originalTransactionId": testTransactionID,
		"bundleId":              "com.lashfolio.app",
		"productId":             "lashfolio_pro_monthly",
		"environment":           "Production",
		"appAccountToken":       testAccountID.String(),
		"signedDate":            testNow.UnixMilli(),
		"expiresDate":           testPeriodEnd.UnixMilli(),
	}
	maps.Copy(transaction, overrides)
	return transaction
}

func signJWS(t *testing.T, method jwt.SigningMethod, key any, x5c []string, payload jwt.MapClaims) string {
	t.Helper()
	token := jwt.NewWithClaims(method, payload)
	token.Header["x5c"] = x5c
	jws, err := token.SignedString(key)
	require.NoError(t, err)
	return jws
}

// appStoreFixture is a verifier whose two environments are local servers that report an active subscription.
type appStoreFixture struct {
	verifier   *AppStoreVerifier
	chain      certificateChain
	apiKey     *ecdsa.PrivateKey
	production *providerServer
	sandbox    *providerServer
	now        time.Time
}

func createAppStoreFixture(t *testing.T) *appStoreFixture {
	t.Helper()
	fixture := &appStoreFixture{chain: createCertificateChain(t), apiKey: generateKey(t), now: testNow}
	fixture.production = startProviderServer(t, buildStatusResponse(1, fixture.chain.signTransaction(t, nil), ""))
	sandboxTransaction := fixture.chain.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"})
	fixture.sandbox = startProviderServer(t, buildStatusResponse(1, sandboxTransaction, ""))

	keyDER, err := x509.MarshalPKCS8PrivateKey(fixture.apiKey)
	require.NoError(t, err)
	fixture.verifier, err = NewAppStoreVerifier(AppStoreConfig{
		IssuerID:           "test-issuer",
		KeyID:              "TESTKEY123",
		PrivateKeyPEM:      encodePEM("PRIVATE KEY", keyDER),
		RootCertificatePEM: encodePEM("CERTIFICATE", fixture.chain.root.certificate.Raw),
	}, func() time.Time { return fixture.now })
	require.NoError(t, err)
	fixture.verifier.client.productionURL = fixture.production.url
	fixture.verifier.client.sandboxURL = fixture.sandbox.url
	return fixture
}

func (f *appStoreFixture) verifyValidReceipt(t *testing.T) (Purchase, error) {
	t.Helper()
	return f.verifier.VerifyReceipt(t.Context(), f.chain.signTransaction(t, nil))
}

// buildStatusResponse lists another subscription of the customer before the tested one.
func buildStatusResponse(status int, signedTransactionInfo, signedRenewalInfo string) jsonObject {
	return jsonObject{"data": []jsonObject{
		{"lastTransactions": []jsonObject{{"originalTransactionId": "1000000000000001", "status": 1}}},
		{"lastTransactions": []jsonObject{{
			"originalTransactionId": testTransactionID,
			"status":                status,
			"signedTransactionInfo": signedTransactionInfo,
			"signedRenewalInfo":     signedRenewalInfo,
		}}},
	}}
}

func encodePEM(blockType string, der []byte) string {
	return string(pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: der}))
}
