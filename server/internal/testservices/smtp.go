package testservices

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/netip"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/mail"
)

// ReceivedMessage is an email that an SMTPServer accepted, with its body decoded.
type ReceivedMessage struct {
	Sender     string
	Recipients []string
	Header     netmail.Header
	Body       string
}

// SMTPServer is a local mail server without TLS or authentication.
type SMTPServer struct {
	Config mail.SMTPConfig
	// IsRejecting makes the server reject every recipient with a reply that quotes the address.
	IsRejecting atomic.Bool
	// ShouldCloseAfterData makes the server close the connection as soon as it has accepted a message.
	ShouldCloseAfterData atomic.Bool

	mutex    sync.Mutex
	messages []ReceivedMessage
}

// StartSMTPServer listens on loopback until the test ends.
func StartSMTPServer(tb testing.TB) *SMTPServer {
	tb.Helper()
	listener := listenOnLoopback(tb)
	tb.Cleanup(func() { require.NoError(tb, listener.Close()) })
	address := netip.MustParseAddrPort(listener.Addr().String())
	server := &SMTPServer{Config: mail.SMTPConfig{
		Host:     address.Addr().String(),
		Port:     int(address.Port()),
		Security: "none",
		From:     "Lashfolio <hello@example.com>",
	}}

	backend := smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: server, connection: conn.Conn()}, nil
	})
	// Serve returns only when the listener closes.
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	return server
}

// GetMessages returns the accepted messages, oldest first.
func (s *SMTPServer) GetMessages() []ReceivedMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type smtpSession struct {
	server     *SMTPServer
	connection net.Conn
	message    ReceivedMessage
}

func (s *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	s.message.Sender = sender
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRejecting.Load() {
		return &smtp.SMTPError{Code: 450, Message: "mailbox " + recipient + " is unavailable"}
	}
	s.message.Recipients = append(s.message.Recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.message.Header, s.message.Body = parsed.Header, string(body)

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, s.message)
	return nil
}

// Reset also runs right after the reply to a message's data.
func (s *smtpSession) Reset() {
	if s.message.Body != "" && s.server.ShouldCloseAfterData.Load() {
		_ = s.connection.Close()
	}
	s.message = ReceivedMessage{}
}

func (*smtpSession) Logout() error { return nil }
