package records

import (
	"time"

	"github.com/google/uuid"
)

// Operation is what a change does to its record. Its value is the suffix of the payload's schema name.
type Operation string

// The API's "upsert" is a create when its payload has createdAt, and an update otherwise.
const (
	OperationCreate Operation = "Create"
	OperationUpdate Operation = "Update"
	OperationDelete Operation = "Delete"
	// OperationRestore sends a whole record again, after the database was restored from a backup.
	OperationRestore Operation = "Restore"
)

// Change is one edit that a device made to one record.
type Change struct {
	ID        uuid.UUID
	Key       Key
	Operation Operation
	// ParentID is the value of the entity's ParentField, if Fields has it.
	ParentID  *uuid.UUID
	CreatedAt time.Time
	UpdatedAt time.Time
	Fields    Fields
	Rules     FieldRules

	// PreviousValues holds what the author of an update saw in each field. It is nil if the update does not say.
	PreviousValues Fields
	// MergeState is that of the device's copy in a restore. In an update it holds only the ids of the reviewed values.
	MergeState
	// UnmodifiedSince makes a delete fail if the record or a descendant has a later UpdatedAt.
	UnmodifiedSince *time.Time
}

// RepeatsCreate reports whether the change is the create that made the record. Its id no longer shows that once the
// database has been restored, and another device has sent the record again.
func (c Change) RepeatsCreate(metadata Metadata) bool {
	return c.Operation == OperationCreate && c.CreatedAt.Equal(metadata.CreatedAt) && c.UpdatedAt.Equal(metadata.CreatedAt)
}

// hasSeen reports whether the change's author knew of the value that it replaces. An update that does not say is
// trusted, except with allergy details.
func (c Change) hasSeen(current FieldValue) bool {
	if previousValue, ok := c.PreviousValues[current.Field]; ok {
		return previousValue == current.Value
	}
	return c.Operation == OperationUpdate && current.Field != allergyDetailsField
}

// listEdits returns the values that the change writes to an existing record, by field, dated maxUpdatedAt at most.
func (c Change) listEdits(maxUpdatedAt time.Time) map[string]FieldValue {
	edits := map[string]FieldValue{}
	for name, value := range c.Fields {
		updatedAt, isEdited := c.UpdatedAt, value != c.PreviousValues[name]
		switch {
		case c.Operation == OperationRestore:
			// The record already has, or has replaced, each value that the device holds from its creation.
			timestamp, isListed := c.FieldUpdatedAt[name]
			updatedAt, isEdited = timestamp.Time, isListed
		case name == allergyFlagField && value == trueValue:
			// A flag that is sent unchanged confirms the allergy with its new details.
			isEdited = true
		}
		if isEdited {
			edits[name] = newFieldValue(name, value, minTime(updatedAt, maxUpdatedAt))
		}
	}
	return edits
}
