package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/postgres/postgrestest"
	"lashfolio/server/internal/testservices"
)

// useOneConnection leaves the pool no stale connection after one failed request.
func useOneConnection(config *app.Config, _ *app.Dependencies) {
	config.Database.MaxConnections = 1
}

func TestPushThatLosesItsConnectionFailsWholeAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, useOneConnection)
	device := server.SignIn("anna")
	acknowledgedClientID := device.CreateRecord(apitest.NewClientCreate())
	changes := []apitest.Change{apitest.NewLashSetCreate(acknowledgedClientID), apitest.NewClientCreate()}
	lock := postgrestest.LockTable(t, server.Config.Database.URL, "applied_changes")
	waitForResponse := device.StartRequest(device.NewPushRequest(changes...))
	lock.WaitForBlockedWrite()

	endOutage := postgrestest.StartOutage(t, server.Config.Database.URL)
	response, err := waitForResponse()
	require.NoError(t, err)
	response.RequireError(http.StatusServiceUnavailable, "service_unavailable")
	endOutage()

	assert.Len(t, device.PullRecords(), 1)
	device.ApplyChanges(changes...)
	assert.Len(t, device.PullRecords(), 3)
}

func TestDatabaseOutageSignsNobodyOut(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, useOneConnection)
	device := server.SignIn("anna")

	endOutage := postgrestest.StartOutage(t, server.Config.Database.URL)
	device.SendRequest(http.MethodGet, "/sync", nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")
	device.SendRefresh().RequireError(http.StatusServiceUnavailable, "service_unavailable")
	endOutage()

	device.SendRefresh().RequireStatus(http.StatusOK)
}

func TestSilentConnectionsAreReplacedAfterFailover(t *testing.T) {
	t.Parallel()
	var proxy *testservices.Proxy
	server := apitest.StartServer(t, useOneConnection, func(config *app.Config, _ *app.Dependencies) {
		proxy, config.Database.URL = testservices.StartDatabaseProxy(t, config.Database.URL)
	})
	device := server.SignIn("anna")
	socket := device.OpenSocket()

	proxy.FailOver()

	// The event follows the listener's reconnection, and the socket's session check through the pool.
	socket.RequireEvent()
	device.ApplyChanges(apitest.NewClientCreate())
	socket.RequireEvent()
}
