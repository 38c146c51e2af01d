package records

import (
	"github.com/google/uuid"
)

// Cursor is the position from which a pull continues.
//
// A first pull scans the records up to Revision by entity and parent, so that a device writes each parent's index
// once. A record that changes during the scan gets a greater revision, and follows the scan in revision order like
// any later change.
type Cursor struct {
	// RevisionToken is the account's when the cursor was issued. The position is valid in any history that has it.
	RevisionToken uuid.UUID
	Revision      int64
	// ScanKey is that of the last scanned record. It is nil once the scan is complete.
	ScanKey *ScanKey
}

// ScanKey orders the scan of a first pull. One that has only an Entity precedes all records of that entity.
type ScanKey struct {
	Entity Entity
	// GroupID is the id of the record's parent, or its own id if it has none.
	GroupID  uuid.UUID
	Revision int64
}

// NewCursor returns the cursor from which a first pull of account starts.
func NewCursor(account Account) Cursor {
	scanKey := &ScanKey{Entity: Definitions[0].Entity}
	return Cursor{RevisionToken: account.RevisionToken, Revision: account.Revision, ScanKey: scanKey}
}

func (c *Cursor) moveAfter(metadata Metadata) {
	if c.ScanKey == nil {
		c.Revision = metadata.Revision
		return
	}
	c.ScanKey = &ScanKey{Entity: metadata.Entity, GroupID: metadata.ID, Revision: metadata.Revision}
	if metadata.ParentID != nil {
		c.ScanKey.GroupID = *metadata.ParentID
	}
}

// moveToNextEntity ends the scan of c.ScanKey.Entity.
func (c *Cursor) moveToNextEntity() {
	nextIndex := c.ScanKey.Entity.Index() + 1
	c.ScanKey = nil
	if nextIndex < len(Definitions) {
		c.ScanKey = &ScanKey{Entity: Definitions[nextIndex].Entity}
	}
}
