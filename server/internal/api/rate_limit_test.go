package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
)

func limitRequestsPerMinute(addressLimit, accountLimit int) apitest.Option {
	return func(config *app.Config, _ *app.Dependencies) {
		config.API.AddressRequestsPerMinute = addressLimit
		config.API.AccountRequestsPerMinute = accountLimit
	}
}

func trustOneProxy(config *app.Config, _ *app.Dependencies) {
	config.API.TrustedProxyCount = 1
}

func sendForwardedSignIn(server *apitest.Server, forwardedFor string) apitest.Response {
	request := server.NewRequest(http.MethodPost, "/auth/google", apitest.Object{"idToken": "dev:anna:anna@example.com"})
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return server.Do(request)
}

func TestSignInIsLimitedByTheAddressOfTheConnection(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, limitRequestsPerMinute(1, 100))
	sendForwardedSignIn(server, "192.0.2.1").RequireStatus(http.StatusOK)

	response := sendForwardedSignIn(server, "192.0.2.2")

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestSignInBehindAProxyIsLimitedByTheAddressThatTheProxyAppended(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, limitRequestsPerMinute(1, 100), trustOneProxy)
	sendForwardedSignIn(server, "192.0.2.1").RequireStatus(http.StatusOK)

	sendForwardedSignIn(server, "192.0.2.2").RequireStatus(http.StatusOK)
	sendForwardedSignIn(server, "192.0.2.3, 192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestSignInLimitDoesNotBlockARefresh(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t, limitRequestsPerMinute(1, 100)).SignIn("anna")

	device.SendRefresh().RequireStatus(http.StatusOK)
}

func TestRequestsWithASessionAreLimitedByAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, limitRequestsPerMinute(100, 1))
	server.SignIn("anna").PullPage("")

	server.SignIn("anna").SendRequest(http.MethodGet, "/sync", nil).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.SignIn("bella").SendRequest(http.MethodGet, "/sync", nil).RequireStatus(http.StatusOK)
}

func TestHealthChecksAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, limitRequestsPerMinute(1, 1))

	for range 3 {
		server.SendRequest(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusNoContent)
	}
}
