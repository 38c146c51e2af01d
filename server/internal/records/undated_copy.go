package records

import "maps"

// UndatedCursor is a cursor of release 1.0.0, whose records did not say when each field was edited.
type UndatedCursor struct {
	Revision int64
	// IsLost is true if the database never reached Revision under that release, which proves that it was restored.
	IsLost bool
}

// DateUndatedCopy completes the FieldUpdatedAt of a restore whose record was pulled with cursor. stored is nil if the
// server lacks the record.
//
// A field that differs from the stored one counts as edited at the copy's UpdatedAt, unless the difference may only be
// an edit that the device has yet to pull. That time is a guess, so it never turns the allergy flag off.
func (c Change) DateUndatedCopy(stored *Record, cursor UndatedCursor) Change {
	if stored == nil {
		stored = &Record{}
	}
	timestamps := map[string]Timestamp{}
	for name, value := range c.Fields {
		_, isEditedOnServer := stored.FieldUpdatedAt[name]
		mayBeUnpulled := !cursor.IsLost && isEditedOnServer && stored.Revision > cursor.Revision
		clearsAllergyFlag := name == allergyFlagField && value != trueValue
		if value != stored.Fields.Get(name) && !mayBeUnpulled && !clearsAllergyFlag {
			timestamps[name] = Timestamp{c.UpdatedAt}
		}
	}
	maps.Copy(timestamps, c.FieldUpdatedAt)
	c.FieldUpdatedAt = timestamps
	return c
}
