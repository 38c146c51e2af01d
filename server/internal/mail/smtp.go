package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// Message is a plain-text email to one recipient.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Mailer is the boundary to the mail server. Its errors do not contain the recipient.
type Mailer interface {
	SendMessage(ctx context.Context, message Message) error
}

// SMTPConfig locates the mail server. Security is "starttls", "tls" or, for a relay on a trusted network, "none".
// An empty Username means no authentication, which "none" requires.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPMailer is the Mailer on an SMTP server.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates config. It opens no connection.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", config.From, err)
	}

	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		if config.Username != "" {
			return nil, errors.New("SMTP_USERNAME needs SMTP_SECURITY starttls or tls, so that the password is encrypted")
		}
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}

	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// SendMessage delivers message over a new connection.
func (m *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	email.FromMailAddress(m.from)
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	// The text of an address error or a SendError quotes the recipient, so neither is wrapped.
	if err := email.To(message.Recipient); err != nil {
		return errors.New("send mail: recipient is not a valid address")
	}

	err := m.client.DialAndSendWithContext(ctx, email)
	// The server may close the connection once it has accepted the message, which fails the commands that follow.
	if email.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return fmt.Errorf("send mail: %w", err)
}
