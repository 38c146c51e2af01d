package auth_test

import (
	"context"
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/records"
)

const (
	clientID = "web-client-id"
	keyID    = "key-1"
)

func generateKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

// startKeyServer publishes key as Google does, with the given response status.
func startKeyServer(t *testing.T, key *rsa.PrivateKey, status int) *httptest.Server {
	t.Helper()
	publicKey := map[string]string{"kid": keyID, "n": base64.RawURLEncoding.EncodeToString(key.N.Bytes()), "e": "AQAB"}
	keyServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		assert.NoError(t, json.NewEncoder(w).Encode(map[string]any{"keys": []any{publicKey}}))
	}))
	t.Cleanup(keyServer.Close)
	return keyServer
}

// newVerifier returns a verifier whose every connection goes to keyServer.
func newVerifier(t *testing.T, keyServer *httptest.Server) *auth.GoogleVerifier {
	t.Helper()
	transport := &http.Transport{DialTLSContext: func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, keyServer.Listener.Addr().String())
	}}
	verifier, err := auth.NewGoogleVerifier(t.Context(), clientID, transport)
	require.NoError(t, err)
	return verifier
}

func signIDToken(t *testing.T, key *rsa.PrivateKey, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": clientID, "exp": time.Now().Add(time.Hour).Unix(),
		"sub": "1234567890", "email": "anna@example.com", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	idToken, err := token.SignedString(key)
	require.NoError(t, err)
	return idToken
}

func assertErrorCode(t *testing.T, expectedCode records.Code, err error) {
	t.Helper()
	var codedError *records.Error
	require.ErrorAs(t, err, &codedError)
	assert.Equal(t, expectedCode, codedError.Code)
}

func TestGoogleVerifierAcceptsBothIssuers(t *testing.T) {
	t.Parallel()
	key := generateKey(t)
	verifier := newVerifier(t, startKeyServer(t, key, http.StatusOK))

	for _, issuer := range []string{"accounts.google.com", "https://accounts.google.com"} {
		identity, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, key, jwt.MapClaims{"iss": issuer}))

		require.NoError(t, err)
		assert.Equal(t, auth.Identity{Subject: "1234567890", Email: "anna@example.com"}, identity)
	}
}

func TestGoogleVerifierRejectsInvalidClaims(t *testing.T) {
	t.Parallel()
	key := generateKey(t)
	verifier := newVerifier(t, startKeyServer(t, key, http.StatusOK))

	for name, overrides := range map[string]jwt.MapClaims{
		"another audience": {"aud": "another-app"},
		"another issuer":   {"iss": "https://accounts.example.com"},
		"expired":          {"exp": time.Now().Add(-time.Minute).Unix()},
		"empty subject":    {"sub": ""},
		"unverified email": {"email_verified": false},
		"no email":         {"email": nil},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, key, overrides))

			assertErrorCode(t, records.CodeUnauthenticated, err)
		})
	}
}

func TestGoogleVerifierRejectsTheSignatureOfAnotherKey(t *testing.T) {
	t.Parallel()
	verifier := newVerifier(t, startKeyServer(t, generateKey(t), http.StatusOK))

	_, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, generateKey(t), nil))

	assertErrorCode(t, records.CodeUnauthenticated, err)
}

func TestGoogleVerifierRejectsADevToken(t *testing.T) {
	t.Parallel()
	verifier := newVerifier(t, startKeyServer(t, generateKey(t), http.StatusOK))

	_, err := verifier.VerifyIDToken(t.Context(), "dev:anna:anna@example.com")

	assertErrorCode(t, records.CodeUnauthenticated, err)
}

func TestGoogleVerifierIsUnavailableWhenTheKeyServerFails(t *testing.T) {
	t.Parallel()
	key := generateKey(t)
	verifier := newVerifier(t, startKeyServer(t, key, http.StatusBadGateway))

	_, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, key, nil))

	assertErrorCode(t, records.CodeServiceUnavailable, err)
}

func TestGoogleVerifierIsUnavailableWhenTheKeyServerIsUnreachable(t *testing.T) {
	t.Parallel()
	key := generateKey(t)
	keyServer := startKeyServer(t, key, http.StatusOK)
	keyServer.Close()

	_, err := newVerifier(t, keyServer).VerifyIDToken(t.Context(), signIDToken(t, key, nil))

	assertErrorCode(t, records.CodeServiceUnavailable, err)
}

func TestGoogleVerifierRequiresAClientID(t *testing.T) {
	t.Parallel()

	_, err := auth.NewGoogleVerifier(t.Context(), "", nil)

	assert.ErrorContains(t, err, "clientID is empty")
}
