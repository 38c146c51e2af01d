package api

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

const (
	closeUnauthenticated = 4401

	maxSocketMessageBytes = 4 << 10
	subscribeTimeout      = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + socketWriteTimeout
)

var errShuttingDown = errors.New("the server is shutting down")

func (h *handler) SubscribeToEvents(w http.ResponseWriter, r *http.Request) {
	upgrader := websocket.Upgrader{
		// The token arrives in a message and not in a cookie, so a page of another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			h.writeError(w, r, records.Errorf(records.CodeInvalidRequest, "%v", reason))
		},
	}
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		h.Logger.DebugContext(r.Context(), "WebSocket handshake failed", "error", err)
		return
	}
	socket.SetReadLimit(maxSocketMessageBytes)

	reason := h.streamEvents(r.Context(), socket)
	err = closeSocket(socket, reason)
	h.Logger.DebugContext(r.Context(), "WebSocket closed", "reason", reason, "error", err)
}

// streamEvents sends an event after each change of the subscriber's account, and returns the reason why it stopped.
func (h *handler) streamEvents(ctx context.Context, socket *websocket.Conn) error {
	sessionToken, err := readSessionToken(socket)
	if err != nil {
		return err
	}
	session, err := h.Auth.Authenticate(ctx, sessionToken)
	if err != nil {
		return err
	}
	changes, unsubscribe := h.Notifier.Subscribe(session.AccountID)
	defer unsubscribe()

	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go func() { cancel(readUntilClosed(socket)) }()

	pings := time.Tick(pingInterval)
	for {
		var sendFrame func(*websocket.Conn) error
		select {
		case <-changes:
			sendFrame = sendEvent
		case <-pings:
			sendFrame = sendPing
		case <-h.Notifier.Done():
			return errShuttingDown
		case <-ctx.Done():
			return context.Cause(ctx)
		}
		// Sign-out and account deletion signal the account too, so this check closes their sockets at once.
		if _, err := h.Auth.Authenticate(ctx, sessionToken); err != nil {
			return err
		}
		if err := sendFrame(socket); err != nil {
			return err
		}
	}
}

func readSessionToken(socket *websocket.Conn) (string, error) {
	if err := socket.SetReadDeadline(time.Now().Add(subscribeTimeout)); err != nil {
		return "", err
	}
	_, data, err := socket.ReadMessage()
	if err != nil {
		return "", err
	}
	var message openapi.SubscribeMessage
	if err := json.Unmarshal(data, &message); err != nil {
		return "", records.Errorf(records.CodeUnauthenticated, "the first message must be JSON with sessionToken")
	}
	return message.SessionToken, nil
}

// readUntilClosed processes control frames and discards messages, until the peer closes or stops answering pings.
func readUntilClosed(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}

func sendEvent(socket *websocket.Conn) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(openapi.Event{Type: openapi.EventTypeRecordsChanged})
}

func sendPing(socket *websocket.Conn) error {
	return socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
}

func closeSocket(socket *websocket.Conn, reason error) error {
	closeCode := websocket.CloseTryAgainLater
	switch {
	case records.HasCode(reason, records.CodeUnauthenticated):
		closeCode = closeUnauthenticated
	case errors.Is(reason, errShuttingDown):
		closeCode = websocket.CloseGoingAway
	}
	message := websocket.FormatCloseMessage(closeCode, "")
	err := socket.WriteControl(websocket.CloseMessage, message, time.Now().Add(socketWriteTimeout))
	return errors.Join(err, socket.Close())
}
