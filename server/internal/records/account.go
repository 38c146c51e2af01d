package records

import (
	"time"

	"github.com/google/uuid"
)

// Account owns records and sessions.
type Account struct {
	ID uuid.UUID
	// Subject identifies the user at the identity provider.
	Subject      string
	Email        string
	IsPro        bool
	ProCheckedAt time.Time
	// Revision is the greatest revision of the account's records.
	Revision  int64
	CreatedAt time.Time
}
