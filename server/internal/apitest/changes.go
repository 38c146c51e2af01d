package apitest

import (
	"maps"

	"github.com/google/uuid"

	"lashfolio/server/internal/openapi"
)

// createdAt is three hours before the start of the Clock.
const createdAt = "2026-09-14T09:00:00.000Z"

// Change is a change as a device sends it.
type Change struct {
	ID       string `json:"id"`
	Entity   string `json:"entity"`
	EntityID string `json:"entityId"`
	Op       string `json:"op"`
	Payload  Object `json:"payload,omitempty"`

	PreviousValues   Object   `json:"previousValues,omitempty"`
	ReviewedValueIDs []string `json:"reviewedValueIds,omitempty"`
	UnmodifiedSince  string   `json:"unmodifiedSince,omitempty"`
}

// NewCreate returns a change that creates a record with a new id, at 2026-09-14T09:00:00.000Z.
func NewCreate(entity string, fields Object) Change {
	return NewUpdate(entity, uuid.NewString(), createdAt, fields).WithPayload(Object{"createdAt": createdAt})
}

// NewUpdate returns a change that sets fields at updatedAt.
func NewUpdate(entity, entityID, updatedAt string, fields Object) Change {
	change := Change{ID: uuid.NewString(), Entity: entity, EntityID: entityID, Op: "upsert"}
	return change.WithPayload(Object{"updatedAt": updatedAt}).WithPayload(fields)
}

// NewDelete returns a change that deletes a record.
func NewDelete(entity, entityID string) Change {
	return Change{ID: uuid.NewString(), Entity: entity, EntityID: entityID, Op: "delete"}
}

// NewClientCreate returns a change that creates a client named Mara Vint.
func NewClientCreate() Change {
	return NewCreate("client", Object{"name": "Mara Vint"})
}

// NewLashSetCreate returns a change that creates a classic set on 2026-09-14.
func NewLashSetCreate(clientID string) Change {
	return NewCreate("lashSet", Object{"clientId": clientID, "date": "2026-09-14", "type": "classic"})
}

// NewPatchTestCreate returns a change that creates a passed patch test on 2026-09-12.
func NewPatchTestCreate(clientID string) Change {
	return NewCreate("patchTest", Object{"clientId": clientID, "date": "2026-09-12", "result": "passed"})
}

// NewSavedMapCreate returns a change that creates an empty saved map.
func NewSavedMapCreate() Change {
	return NewCreate("savedMap", Object{"name": "Soft cat", "map": Object{"zones": []any{}, "strokes": []any{}}})
}

// NewChanges returns the results of changeCount calls to newChange.
func NewChanges(changeCount int, newChange func() Change) []Change {
	changes := make([]Change, changeCount)
	for index := range changes {
		changes[index] = newChange()
	}
	return changes
}

// WithPayload returns a copy of the change whose payload also has properties.
func (c Change) WithPayload(properties Object) Change {
	payload := Object{}
	maps.Copy(payload, c.Payload)
	maps.Copy(payload, properties)
	c.Payload = payload
	return c
}

// WithPreviousValues returns a copy of the change whose author saw previousValues.
func (c Change) WithPreviousValues(previousValues Object) Change {
	c.PreviousValues = previousValues
	return c
}

// ListOutcomes returns "applied" or the error code for each result.
func ListOutcomes(results []openapi.ChangeResult) []string {
	outcomes := make([]string, len(results))
	for index, result := range results {
		outcomes[index] = string(result.Status)
		if result.Status == openapi.ChangeResultStatusRejected {
			outcomes[index] = string(result.Error.Code)
		}
	}
	return outcomes
}
