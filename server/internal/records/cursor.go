package records

import (
	"slices"

	"github.com/google/uuid"
)

// Cursor is the position from which a pull continues.
//
// A first pull scans the records up to Revision by entity and parent, so that a device writes each parent's index
// once. A record that changes during the scan gets a greater revision, and follows the scan in revision order like
// any later change.
type Cursor struct {
	Revision int64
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

// moveAfter returns the cursor that follows a record.
func (c Cursor) moveAfter(metadata Metadata) Cursor {
	if c.ScanKey == nil {
		return Cursor{Revision: metadata.Revision}
	}
	scanKey := ScanKey{Entity: metadata.Entity, GroupID: metadata.ID, Revision: metadata.Revision}
	if metadata.ParentID != nil {
		scanKey.GroupID = *metadata.ParentID
	}
	return Cursor{Revision: c.Revision, ScanKey: &scanKey}
}

// moveToNextEntity returns the cursor that follows the scan of c.ScanKey.Entity.
func (c Cursor) moveToNextEntity() Cursor {
	nextIndex := slices.Index(Entities, c.ScanKey.Entity) + 1
	if nextIndex == len(Entities) {
		return Cursor{Revision: c.Revision}
	}
	return Cursor{Revision: c.Revision, ScanKey: &ScanKey{Entity: Entities[nextIndex]}}
}
