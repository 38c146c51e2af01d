package api_test

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/auth"
)

// failClientWrites makes PostgreSQL refuse each new client, with an error whose detail quotes the row.
func failClientWrites(server *apitest.Server) {
	server.RunStatement("ALTER TABLE records ADD CONSTRAINT always_fails CHECK (false)")
}

type panickingVerifier struct{}

func (panickingVerifier) VerifyIDToken(context.Context, string) (auth.Identity, error) {
	panic("index out of range")
}

func TestUnknownRouteRespondsWithAnErrorObject(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.SendRequest(http.MethodGet, "/bookings", nil).RequireError(http.StatusNotFound, "route_not_found")
	server.SendRequest(http.MethodPut, "/sync", nil).RequireError(http.StatusNotFound, "route_not_found")
}

func TestInternalErrorDoesNotRevealItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	failClientWrites(server)

	response := device.Do(device.NewPushRequest(apitest.NewClientCreate()))

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "always_fails")
}

func TestPanicInAHandlerRespondsWithAnInternalError(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.IdentityVerifier = panickingVerifier{}
	})

	response := server.SendRequest(http.MethodPost, "/auth/google", apitest.Object{"idToken": "dev:anna:anna@example.com"})

	response.RequireError(http.StatusInternalServerError, "internal_error")
}

func TestLogHoldsNoRecordContentOrToken(t *testing.T) {
	t.Parallel()
	var logOutput bytes.Buffer
	server := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&logOutput, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	device := server.SignIn("anna")
	failClientWrites(server)

	device.Do(device.NewPushRequest(apitest.NewClientCreate()))
	server.SendRequest(http.MethodGet, "/exports/an-export-token", nil)
	server.Stop()

	assert.Contains(t, logOutput.String(), "always_fails")
	assert.Contains(t, logOutput.String(), "/exports/{token}")
	for _, secret := range []string{"Mara", "anna@example.com", "an-export-token", device.SessionToken, device.RefreshToken} {
		assert.NotContains(t, logOutput.String(), secret)
	}
}
