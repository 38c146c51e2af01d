package api

import (
	"bufio"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type hijackableRecorder struct {
	*httptest.ResponseRecorder
	conn net.Conn
}

func (r hijackableRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.conn, bufio.NewReadWriter(bufio.NewReader(r.conn), bufio.NewWriter(r.conn)), nil
}

// dialInMemorySocket connects through a pipe, because synctest's clock does not advance during a network read.
func dialInMemorySocket(t *testing.T) *websocket.Conn {
	t.Helper()
	clientConn, serverConn := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverConn))
		if assert.NoError(t, err) {
			h := &handler{Services: Services{Logger: slog.New(slog.DiscardHandler)}}
			h.SubscribeToEvents(hijackableRecorder{ResponseRecorder: httptest.NewRecorder(), conn: serverConn}, request)
		}
	}()

	dialer := websocket.Dialer{NetDial: func(_, _ string) (net.Conn, error) { return clientConn, nil }}
	socket, response, err := dialer.DialContext(t.Context(), "ws://localhost/sync/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return socket
}

func TestSocketWithoutAFirstMessageClosesAfter10Seconds(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		socket := dialInMemorySocket(t)
		openedAt := time.Now()

		_, _, err := socket.ReadMessage()

		assert.Equal(t, &websocket.CloseError{Code: websocket.CloseTryAgainLater}, err)
		assert.Equal(t, 10*time.Second, time.Since(openedAt))
	})
}
