package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
)

const pollInterval = 5 * time.Millisecond

func TestShutdownFinishesARunningPush(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	lock := postgrestest.LockTable(t, server.Config.Database.URL, "applied_changes")
	waitForResults := server.SignIn("anna").StartPush(apitest.NewClientCreate())
	lock.WaitForBlockedWrite()

	go server.Stop()
	require.Eventually(t, func() bool {
		_, err := server.TryRequest(server.NewRequest(http.MethodGet, "/healthz", nil))
		return err != nil
	}, apitest.Timeout, pollInterval, "the server must stop accepting connections")
	lock.Release()

	assert.Equal(t, []string{"applied"}, apitest.ListOutcomes(waitForResults()))
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.SignIn("anna").OpenSocket()

	server.Stop()

	socket.RequireClosed(websocket.CloseGoingAway)
}
