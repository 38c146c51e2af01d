package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func TestSocketAnnouncesAPushOfAnotherDevice(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.SignIn("anna").OpenSocket()

	server.SignIn("anna").ApplyChanges(apitest.NewClientCreate())

	socket.RequireEvent()
}

func TestSocketClosesAfterAnInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, message := range []string{`not JSON`, `{}`, `{"sessionToken": "invalid"}`} {
		socket := server.DialSocket()

		require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, []byte(message)))

		socket.RequireClosed(4401)
	}
}

func TestSocketClosesAfterAMessageOver4KB(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).DialSocket()

	require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("a", 4097))))

	socket.RequireClosed(websocket.CloseMessageTooBig)
}

func TestSocketClosesOnceItsTokenHasExpired(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.SignIn("anna").OpenSocket()

	server.Clock.Advance(15 * time.Minute)
	server.SignIn("anna").ApplyChanges(apitest.NewClientCreate())

	socket.RequireClosed(4401)
}

func TestSignOutClosesOnlyTheSocketOfItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	deviceA, deviceB := server.SignIn("anna"), server.SignIn("anna")
	socketA, socketB := deviceA.OpenSocket(), deviceB.OpenSocket()

	deviceA.SendRequest(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	socketA.RequireClosed(4401)
	deviceB.ApplyChanges(apitest.NewClientCreate())
	socketB.RequireEvent()
}

func TestEventsRouteRejectsAPlainRequest(t *testing.T) {
	t.Parallel()

	apitest.StartServer(t).SendRequest(http.MethodGet, "/sync/events", nil).RequireError(http.StatusBadRequest, "invalid_request")
}
