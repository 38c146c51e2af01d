package api_test

import (
	"net/http"
	"testing"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
)

func TestLivenessRespondsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	postgrestest.StartOutage(t, server.Config.Database.URL)

	server.SendRequest(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusNoContent)
	server.SendRequest(http.MethodHead, "/healthz", nil).RequireStatus(http.StatusNoContent)
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SendRequest(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusNoContent)

	postgrestest.StartOutage(t, server.Config.Database.URL)

	server.SendRequest(http.MethodGet, "/readyz", nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}
