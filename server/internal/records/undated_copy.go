package records

import "maps"

// DateUndatedCopy completes the FieldUpdatedAt of a restore whose record was pulled from release 1.0.0, which did not say
// when each field was edited. stored is nil if the server lacks the record, and pulledRevision is the position of the
// device's cursor.
//
// A field that differs from the stored one counts as edited at the copy's UpdatedAt, unless the difference may be an
// edit that the device has yet to pull.
func (c Change) DateUndatedCopy(stored *Record, pulledRevision int64) Change {
	if stored == nil {
		stored = &Record{}
	}
	timestamps := map[string]Timestamp{}
	for name, value := range c.Fields {
		_, isEditedOnServer := stored.FieldUpdatedAt[name]
		mayBeUnpulled := isEditedOnServer && stored.Revision > pulledRevision
		if value != stored.Fields.Get(name) && !mayBeUnpulled {
			timestamps[name] = Timestamp{c.UpdatedAt}
		}
	}
	maps.Copy(timestamps, c.FieldUpdatedAt)
	c.FieldUpdatedAt = timestamps
	return c
}
