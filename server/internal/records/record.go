package records

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Key identifies a record within an account.
type Key struct {
	Entity Entity
	ID     uuid.UUID
}

// Metadata is the part of a record that its tombstone keeps.
type Metadata struct {
	Key
	// ParentID is nil for an entity without a parent, and for the tombstone of a deleted id that the server never held.
	ParentID  *uuid.UUID
	Revision  int64
	CreatedAt time.Time
	UpdatedAt time.Time
	DeletedAt *time.Time
}

// IsDeleted reports whether the record is a tombstone.
func (m Metadata) IsDeleted() bool {
	return m.DeletedAt != nil
}

// ParentKey returns the key of the record's parent, and whether it has one.
func (m Metadata) ParentKey() (Key, bool) {
	if m.ParentID == nil {
		return Key{}, false
	}
	return Key{Entity: m.Entity.Definition().Parent, ID: *m.ParentID}, true
}

// HasSameParent reports whether both records have the same ParentID, or both have none.
func (m Metadata) HasSameParent(other Metadata) bool {
	parentKey, _ := m.ParentKey()
	otherParentKey, _ := other.ParentKey()
	return parentKey == otherParentKey
}

// Record is a synced record of any entity, or its tombstone.
type Record struct {
	Metadata
	// Fields includes the entity's ParentField.
	Fields Fields
	MergeState
}

// NewRecord returns the record that a create or a restore makes.
func NewRecord(change Change, now time.Time) (*Record, error) {
	updatedAt := minTime(change.UpdatedAt, now)
	record := newEmptyRecord(Metadata{
		Key: change.Key, ParentID: change.ParentID, CreatedAt: change.CreatedAt, UpdatedAt: updatedAt,
	})
	maps.Copy(record.Fields, change.Rules.Defaults)
	if change.Operation == OperationRestore {
		updatedAt = minTime(change.CreatedAt, updatedAt)
	}
	for name, value := range change.Fields {
		if editedAt, isEdited := change.FieldUpdatedAt[name]; isEdited {
			record.setField(name, value, minTime(editedAt.Time, now))
			record.setGuessed(name, change.isGuessed(name))
		} else {
			record.setField(name, value, updatedAt)
		}
	}
	return record.Merge(change, now)
}

// NewTombstone returns the tombstone of a record that the server never held. Its CreatedAt is its DeletedAt.
func NewTombstone(key Key, parentID *uuid.UUID, now time.Time) *Record {
	record := &Record{Metadata: Metadata{Key: key, ParentID: parentID, CreatedAt: now}}
	record.Delete(now)
	return record
}

// Delete turns a live record into a tombstone.
func (r *Record) Delete(now time.Time) {
	r.DeletedAt = &now
	r.UpdatedAt = maxTime(r.UpdatedAt, now)
	r.Fields = nil
	r.MergeState = MergeState{}
}

// HasSameContent reports whether both records have the same fields, field timestamps and superseded values.
func (r *Record) HasSameContent(other *Record) bool {
	return maps.Equal(r.Fields, other.Fields) &&
		maps.EqualFunc(r.FieldUpdatedAt, other.FieldUpdatedAt, func(a, b Timestamp) bool { return a.Equal(b.Time) }) &&
		slices.Equal(r.SupersededValues, other.SupersededValues)
}

// getFieldValue dates a field that was never edited by the record's creation, or before any edit if it is null.
func (r *Record) getFieldValue(name string) FieldValue {
	value := r.Fields.Get(name)
	updatedAt, isEdited := r.FieldUpdatedAt[name]
	if !isEdited && value != nullValue {
		// CreatedAt is not clamped, so it can be in the future.
		updatedAt.Time = minTime(r.CreatedAt, r.UpdatedAt)
	}
	return newFieldValue(name, value, updatedAt.Time)
}

func (r *Record) setField(name string, value Value, updatedAt time.Time) {
	r.Fields[name] = value
	r.FieldUpdatedAt[name] = Timestamp{updatedAt}
	if updatedAt.Equal(r.CreatedAt) {
		delete(r.FieldUpdatedAt, name)
	}
	r.UpdatedAt = maxTime(r.UpdatedAt, updatedAt)
}

func (r *Record) clone() *Record {
	clone := newEmptyRecord(r.Metadata)
	maps.Copy(clone.Fields, r.Fields)
	maps.Copy(clone.FieldUpdatedAt, r.FieldUpdatedAt)
	clone.GuessedFieldNames = slices.Clone(r.GuessedFieldNames)
	clone.SupersededValues = slices.Clone(r.SupersededValues)
	clone.ResolvedValueIDs = slices.Clone(r.ResolvedValueIDs)
	return clone
}

func newEmptyRecord(metadata Metadata) *Record {
	return &Record{Metadata: metadata, Fields: Fields{}, MergeState: MergeState{FieldUpdatedAt: map[string]Timestamp{}}}
}
