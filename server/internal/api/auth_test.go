package api_test

import (
	"crypto/sha256"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

const day = 24 * time.Hour

func TestFirstSignInCreatesAFreeAccount(t *testing.T) {
	t.Parallel()

	user := apitest.StartServer(t).SignIn("anna").User

	assert.NotEqual(t, uuid.Nil, user.AccountID)
	assert.Equal(t, openapi.User{
		ID:           "anna",
		AccountID:    user.AccountID,
		Email:        "anna@example.com",
		CreatedAt:    "2026-09-14T12:00:00.000Z",
		IsPro:        false,
		ProCheckedAt: "2026-09-14T12:00:00.000Z",
	}, user)
}

func TestSignInWithANewEmailKeepsTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	var response openapi.SignInResponse
	server.SendRequest(http.MethodPost, "/auth/google", apitest.Object{"idToken": "dev:anna:new@example.com"}).Decode(&response)

	assert.Equal(t, device.User.AccountID, response.User.AccountID)
	assert.Equal(t, "new@example.com", response.User.Email)
}

func TestSignInWithAnotherSubjectsEmailCreatesAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	var response openapi.SignInResponse
	server.SendRequest(http.MethodPost, "/auth/google", apitest.Object{"idToken": "dev:bella:anna@example.com"}).Decode(&response)

	assert.NotEqual(t, device.User.AccountID, response.User.AccountID)
}

func TestSignInRejectsAnInvalidIDToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.SendRequest(http.MethodPost, "/auth/google", apitest.Object{"idToken": "invalid"})

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
	assert.Equal(t, 0, server.CountRows("accounts"))
}

func TestSignInRejectsAMalformedBody(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for name, body := range map[string]string{
		"empty":                    ``,
		"truncated":                `{"idToken":`,
		"null":                     `null`,
		"without idToken":          `{}`,
		"idToken of another type":  `{"idToken": 7}`,
		"property in another case": `{"idToken": "a", "IDTOKEN": "dev:anna:anna@example.com"}`,
	} {
		t.Run(name, func(t *testing.T) {
			response := apitest.NewClient(t, server.URL).SendRequest(http.MethodPost, "/auth/google", []byte(body))

			response.RequireError(http.StatusBadRequest, "invalid_request")
		})
	}
}

func TestRefreshTokenIsStoredAsAHash(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	device := server.SignIn("anna")

	var storedHash []byte
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT refresh_token_hash FROM sessions").Scan(&storedHash))
	assert.Equal(t, sha256.Sum256([]byte(device.RefreshToken)), [sha256.Size]byte(storedHash))
}

func TestSessionTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	server.Clock.Advance(15*time.Minute - time.Second)
	device.SendRequest(http.MethodGet, "/sync", nil).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	device.SendRequest(http.MethodGet, "/sync", nil).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionTokenWithAnotherSignatureIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn("anna").SessionToken, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret of at least 32 bytes"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		t.Run(method.Alg(), func(t *testing.T) {
			client := apitest.NewClient(t, server.URL)
			client.SessionToken, err = jwt.NewWithClaims(method, claims).SignedString(key)
			require.NoError(t, err)

			client.SendRequest(http.MethodGet, "/sync", nil).RequireError(http.StatusUnauthorized, "unauthenticated")
		})
	}
}

func TestRefreshReplacesAnExpiredSessionToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	server.Clock.Advance(time.Hour)

	device.RefreshSession()

	assert.Equal(t, "anna", device.PullPage("").User.ID)
}

func TestEachRefreshExtendsTheSameRefreshToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	server.Clock.Advance(89 * day)
	device.RefreshSession()
	server.Clock.Advance(89 * day)

	device.SendRefresh().RequireStatus(http.StatusOK)
}

func TestRefreshTokenExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	server.Clock.Advance(90 * day)

	device.SendRefresh().RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesBothTokens(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	device.SendRequest(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	device.SendRequest(http.MethodGet, "/sync", nil).RequireError(http.StatusUnauthorized, "unauthenticated")
	device.SendRefresh().RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutKeepsOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	deviceA, deviceB := server.SignIn("anna"), server.SignIn("anna")

	deviceA.SendRequest(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	deviceB.SendRequest(http.MethodGet, "/sync", nil).RequireStatus(http.StatusOK)
}
