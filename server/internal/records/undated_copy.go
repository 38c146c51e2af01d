package records

import (
	"maps"
	"slices"
)

// UndatedCursor is a cursor of release 1.0.0, whose records did not say when each field was edited.
type UndatedCursor struct {
	Revision int64
	// IsLost is true if the database never reached Revision under that release, which proves that it was restored.
	IsLost bool
}

// DateUndatedCopy completes the merge state of a restore whose record was pulled with cursor. stored is nil if the
// server lacks the record.
//
// A field that differs from the stored one counts as edited at the copy's UpdatedAt, which is a guess. Where the
// difference may be an edit that the device has yet to pull, the stored value stays.
func (c Change) DateUndatedCopy(stored *Record, cursor UndatedCursor) Change {
	if stored == nil {
		stored = &Record{}
	}
	timestamps := map[string]Timestamp{}
	for _, name := range c.listUndatedDifferences(stored) {
		storedTimestamp, isEditedOnServer := stored.FieldUpdatedAt[name]
		isRestoreProven := cursor.IsLost || stored.isGuessed(name)
		mayBeUnpulled := !isRestoreProven && isEditedOnServer && stored.Revision > cursor.Revision
		switch {
		case mayBeUnpulled && !c.UpdatedAt.After(storedTimestamp.Time):
			// The stored edit is newer than the whole copy.
		case name == allergyFlagField:
			timestamps[name] = Timestamp{c.UpdatedAt}
		case mayBeUnpulled:
			c.SupersededValues = append(c.SupersededValues, newFieldValue(name, c.Fields[name], c.UpdatedAt))
		default:
			timestamps[name] = Timestamp{c.UpdatedAt}
			c.setGuessed(name, true)
		}
	}
	maps.Copy(timestamps, c.FieldUpdatedAt)
	c.FieldUpdatedAt = timestamps
	return c
}

// listUndatedDifferences omits an allergy flag that is off, and the parent, which release 1.0.0 could not change.
func (c Change) listUndatedDifferences(stored *Record) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(c.Fields)), func(name string) bool {
		_, isDated := c.FieldUpdatedAt[name]
		return isDated || c.Fields[name] == stored.Fields.Get(name) ||
			(name == allergyFlagField && c.Fields[name] != trueValue) || name == c.Key.Entity.Definition().ParentField
	})
}
