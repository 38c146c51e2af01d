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
// A field that differs from the stored one counts as edited at the copy's UpdatedAt. That time is a guess, so it never
// turns the allergy flag off. Where the difference may be an edit that the device has yet to pull, the stored value
// stays. A value of the copy that may be the newer one is then superseded, in any field, and such a flag is turned on.
func (c Change) DateUndatedCopy(stored *Record, cursor UndatedCursor) Change {
	if stored == nil {
		stored = &Record{}
	}
	timestamps := map[string]Timestamp{}
	for _, name := range slices.Sorted(maps.Keys(c.Fields)) {
		value := c.Fields[name]
		storedTimestamp, isEditedOnServer := stored.FieldUpdatedAt[name]
		mayBeUnpulled := !cursor.IsLost && isEditedOnServer && stored.Revision > cursor.Revision
		mayBeNewer := c.UpdatedAt.After(storedTimestamp.Time)
		_, isDated := c.FieldUpdatedAt[name]
		clearsAllergyFlag := name == allergyFlagField && value != trueValue
		// Release 1.0.0 could not move a record.
		isParentField := name == c.Key.Entity.Definition().ParentField
		switch {
		case isDated || value == stored.Fields.Get(name) || clearsAllergyFlag || isParentField:
			continue
		case !mayBeUnpulled || (mayBeNewer && name == allergyFlagField):
			timestamps[name] = Timestamp{c.UpdatedAt}
		case mayBeNewer:
			c.SupersededValues = append(c.SupersededValues, newFieldValue(name, value, c.UpdatedAt))
		}
	}
	maps.Copy(timestamps, c.FieldUpdatedAt)
	c.FieldUpdatedAt = timestamps
	return c
}
