package records

import (
	"time"

	"github.com/google/uuid"
)

// Operation is what a change does to its record.
type Operation int

// The API's "upsert" is a create when its payload has createdAt, and an update otherwise.
const (
	OperationCreate Operation = iota + 1
	OperationUpdate
	OperationDelete
)

// Change is one edit that a device made to one record.
type Change struct {
	ID        uuid.UUID
	Key       Key
	Operation Operation
	// ParentID and CreatedAt are set on a create only.
	ParentID  *uuid.UUID
	CreatedAt time.Time
	UpdatedAt time.Time
	// Fields holds the fields that the user changed. A nil value clears its field.
	Fields map[string]any
}

// CreatesEntity reports whether the change creates a record of entity.
func (c Change) CreatesEntity(entity Entity) bool {
	return c.Operation == OperationCreate && c.Key.Entity == entity
}
