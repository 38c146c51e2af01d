package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Socket is a connection to /sync/events.
type Socket struct {
	Conn *websocket.Conn

	tb testing.TB
}

// DialSocket opens a Socket and sends nothing.
func (c *Client) DialSocket() *Socket {
	c.tb.Helper()
	socketURL := strings.Replace(c.URL, "http", "ws", 1) + "/sync/events"
	conn, response, err := websocket.DefaultDialer.DialContext(c.tb.Context(), socketURL, nil)
	require.NoError(c.tb, err)
	require.NoError(c.tb, response.Body.Close())
	c.tb.Cleanup(func() { assert.NoError(c.tb, conn.Close()) })
	require.NoError(c.tb, conn.SetReadDeadline(time.Now().Add(Timeout)))
	return &Socket{Conn: conn, tb: c.tb}
}

// OpenSocket subscribes with the device's session token, and reads the event that confirms the subscription.
func (d *Device) OpenSocket() *Socket {
	d.tb.Helper()
	socket := d.DialSocket()
	require.NoError(d.tb, socket.Conn.WriteJSON(Object{"sessionToken": d.SessionToken}))
	socket.RequireEvent()
	return socket
}

// RequireEvent fails the test unless the next message is records_changed.
func (s *Socket) RequireEvent() {
	s.tb.Helper()
	_, message, err := s.Conn.ReadMessage()
	require.NoError(s.tb, err)
	require.JSONEq(s.tb, `{"type": "records_changed"}`, string(message))
}

// RequireClosed skips events, and fails the test unless the server then closes with expectedCloseCode.
func (s *Socket) RequireClosed(expectedCloseCode int) {
	s.tb.Helper()
	var err error
	for err == nil {
		_, _, err = s.Conn.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.tb, err, &closeError)
	require.Equal(s.tb, expectedCloseCode, closeError.Code)
}
