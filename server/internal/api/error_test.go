package api_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
)

// failClientWrites makes PostgreSQL refuse each new client, with an error whose detail quotes the row.
func failClientWrites(t *testing.T, server *apitest.Server) {
	t.Helper()
	_, err := server.Pool.Exec(t.Context(), "ALTER TABLE clients ADD CONSTRAINT always_fails CHECK (false)")
	require.NoError(t, err)
}

func TestUnknownRouteRespondsWithAnErrorObject(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Send(http.MethodGet, "/bookings", nil).RequireError(http.StatusNotFound, "route_not_found")
	server.Send(http.MethodPut, "/sync", nil).RequireError(http.StatusNotFound, "route_not_found")
}

func TestInternalErrorDoesNotRevealItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	failClientWrites(t, server)

	response := device.Do(device.NewPushRequest(apitest.NewClientCreate()))

	response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "always_fails")
}

func TestLogHoldsNoRecordContentOrToken(t *testing.T) {
	t.Parallel()
	var logOutput bytes.Buffer
	server := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&logOutput, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	device := server.SignIn("anna")
	failClientWrites(t, server)

	device.Do(device.NewPushRequest(apitest.NewClientCreate()))
	server.Send(http.MethodGet, "/exports/an-export-token", nil)
	server.Stop()

	assert.Contains(t, logOutput.String(), "always_fails")
	assert.Contains(t, logOutput.String(), "/exports/{token}")
	for _, secret := range []string{"Mara", "anna@example.com", "an-export-token", device.SessionToken, device.RefreshToken} {
		assert.NotContains(t, logOutput.String(), secret)
	}
}
