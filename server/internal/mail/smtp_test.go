package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/mail"
	"lashfolio/server/internal/testservices"
)

func sendGreeting(t *testing.T, config mail.SMTPConfig, recipient string) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(config)
	require.NoError(t, err)
	return mailer.SendMessage(t.Context(), mail.Message{Recipient: recipient, Subject: "Greeting", Body: "Hello, Zoë.\n"})
}

func TestSMTPMailerDeliversMessage(t *testing.T) {
	t.Parallel()
	server := testservices.StartSMTPServer(t)

	require.NoError(t, sendGreeting(t, server.Config, "zoe@example.com"))

	require.Len(t, server.GetMessages(), 1)
	message := server.GetMessages()[0]
	assert.Equal(t, "hello@example.com", message.Sender)
	assert.Equal(t, []string{"zoe@example.com"}, message.Recipients)
	assert.Equal(t, "Greeting", message.Header.Get("Subject"))
	assert.Equal(t, "Hello, Zoë.\r\n", message.Body)
}

func TestSMTPMailerErrorOmitsRecipient(t *testing.T) {
	t.Parallel()
	server := testservices.StartSMTPServer(t)
	server.IsRejecting.Store(true)

	err := sendGreeting(t, server.Config, "zoe@example.com")

	require.EqualError(t, err, "send mail: sending SMTP RCPT TO command: SMTP status 450")
}

func TestSMTPMailerRejectsRecipientWithLineBreak(t *testing.T) {
	t.Parallel()
	server := testservices.StartSMTPServer(t)

	err := sendGreeting(t, server.Config, "zoe@example.com\r\nBcc: other@example.com")

	require.EqualError(t, err, "send mail: recipient is not a valid address")
}

func TestSMTPMailerSendsNothingWhenRequiredEncryptionIsUnavailable(t *testing.T) {
	t.Parallel()
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			t.Parallel()
			server := testservices.StartSMTPServer(t)
			config := server.Config
			config.Security = security

			require.Error(t, sendGreeting(t, config, "zoe@example.com"))

			assert.Empty(t, server.GetMessages())
		})
	}
}

func TestNewSMTPMailerRejectsUnknownSecurity(t *testing.T) {
	t.Parallel()
	config := testservices.StartSMTPServer(t).Config
	config.Security = "ssl"

	_, err := mail.NewSMTPMailer(config)

	require.EqualError(t, err, `SMTP_SECURITY is "ssl", expected starttls, tls or none`)
}

func TestNewSMTPMailerRejectsInvalidSender(t *testing.T) {
	t.Parallel()
	config := testservices.StartSMTPServer(t).Config
	config.From = "Lashfolio"

	_, err := mail.NewSMTPMailer(config)

	require.ErrorContains(t, err, "MAIL_FROM")
}

func TestSMTPMailerSucceedsWhenServerClosesAfterAcceptingMessage(t *testing.T) {
	t.Parallel()
	server := testservices.StartSMTPServer(t)
	server.ShouldCloseAfterData.Store(true)

	require.NoError(t, sendGreeting(t, server.Config, "zoe@example.com"))

	assert.Len(t, server.GetMessages(), 1)
}

func TestNewSMTPMailerRejectsUsernameWithoutEncryption(t *testing.T) {
	t.Parallel()
	config := testservices.StartSMTPServer(t).Config
	config.Username = "lashfolio"

	_, err := mail.NewSMTPMailer(config)

	require.ErrorContains(t, err, "SMTP_USERNAME needs SMTP_SECURITY starttls or tls")
}
