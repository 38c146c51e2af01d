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
	// LastUndatedRevision is the last Revision that release 1.0.0 wrote, or zero for a newer account.
	LastUndatedRevision int64
	CreatedAt           time.Time
}
