package records

import (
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
	// ParentID is nil for an entity without a parent, and for the tombstone of a record that the server never held.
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
	return Key{Entity: parentEntities[m.Entity], ID: *m.ParentID}, true
}

// Record is a client, set, patch test, saved map or photo.
type Record struct {
	Metadata
	// Fields holds JSON values by their property names in openapi.yaml.
	Fields map[string]any
	// FieldUpdatedAt holds the timestamp of the change that last won each field.
	FieldUpdatedAt map[string]time.Time
}

// NewRecord returns the record that change creates.
func NewRecord(change Change, now time.Time) *Record {
	record := &Record{
		Metadata:       Metadata{Key: change.Key, ParentID: change.ParentID, CreatedAt: change.CreatedAt},
		Fields:         map[string]any{},
		FieldUpdatedAt: map[string]time.Time{},
	}
	record.Merge(change, now)
	return record
}

// NewTombstone returns the tombstone of a record that the server never held.
func NewTombstone(key Key, now time.Time) *Record {
	record := &Record{Metadata: Metadata{Key: key, CreatedAt: now}}
	record.Delete(now)
	return record
}

// Merge gives change each of its fields for which its timestamp is the same as the field's or newer. r must be live.
//
// A timestamp in the future is clamped to now. It is never clamped below r.UpdatedAt, which a replica with a faster
// clock may have written.
func (r *Record) Merge(change Change, now time.Time) {
	updatedAt := minTime(change.UpdatedAt, maxTime(now, r.UpdatedAt))
	for name, value := range change.Fields {
		if updatedAt.Before(r.FieldUpdatedAt[name]) {
			continue
		}
		r.Fields[name] = value
		r.FieldUpdatedAt[name] = updatedAt
		r.UpdatedAt = maxTime(r.UpdatedAt, updatedAt)
	}
}

// Delete turns a live record into a tombstone.
func (r *Record) Delete(now time.Time) {
	r.DeletedAt = &now
	r.UpdatedAt = maxTime(r.UpdatedAt, now)
	r.Fields = nil
	r.FieldUpdatedAt = nil
}
