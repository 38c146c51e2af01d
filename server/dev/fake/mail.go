package fake

import (
	"context"
	"fmt"
	"io"

	"lashfolio/server/internal/mail"
)

// Mailer prints each message to Output instead of sending it.
type Mailer struct {
	Output io.Writer
}

// SendMessage prints message.
func (m Mailer) SendMessage(_ context.Context, message mail.Message) error {
	_, err := fmt.Fprintf(m.Output, "To: %s\nSubject: %s\n\n%s\n", message.Recipient, message.Subject, message.Body)
	return err
}
