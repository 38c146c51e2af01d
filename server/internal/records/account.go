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
	Revision int64
	// RevisionToken is random, and changes with Revision. It tells the revisions of a restored database from those
	// that the restore discarded.
	RevisionToken uuid.UUID
	CreatedAt     time.Time
}
