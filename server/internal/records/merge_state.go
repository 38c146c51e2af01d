package records

import (
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"slices"
	"time"
)

const valueIDBytes = 9

// FieldValue is one value that a field has had.
type FieldValue struct {
	// ID derives from the other three, so a value has the same id before and after the database is restored.
	ID        string    `json:"id"`
	Field     string    `json:"field"`
	Value     Value     `json:"value"`
	UpdatedAt Timestamp `json:"updatedAt"`
}

func newFieldValue(field string, value Value, updatedAt time.Time) FieldValue {
	hash := sha256.Sum256(fmt.Appendf(nil, "%s %d %s", field, updatedAt.UnixMilli(), value))
	id := base64.RawURLEncoding.EncodeToString(hash[:valueIDBytes])
	return FieldValue{ID: id, Field: field, Value: value, UpdatedAt: Timestamp{updatedAt}}
}

// MergeState is what a record remembers of its edits. It matches the schema of that name in openapi.yaml.
type MergeState struct {
	// FieldUpdatedAt holds the timestamp of the change that last won each field, unless it is the record's CreatedAt.
	FieldUpdatedAt map[string]Timestamp `json:"fieldUpdatedAt,omitempty"`
	// SupersededValues holds the values that lost to an edit whose author had not seen them.
	SupersededValues []FieldValue `json:"supersededValues,omitempty"`
	// ResolvedValueIDs holds the ids of the latest values that a user saw and then replaced or reviewed. Such a value
	// is not superseded when a device sends it again.
	ResolvedValueIDs []string `json:"resolvedValueIds,omitempty"`
}

// supersedeValue keeps a losing value, unless it is empty or known.
func (s *MergeState) supersedeValue(loser FieldValue) {
	if !loser.Value.isEmpty() && !s.knowsValue(loser) {
		s.SupersededValues = append(s.SupersededValues, loser)
	}
}

// knowsValue reports whether fieldValue is superseded or resolved.
func (s *MergeState) knowsValue(fieldValue FieldValue) bool {
	_, isSuperseded := s.findSupersededValue(fieldValue.Field, fieldValue.Value)
	return isSuperseded || slices.Contains(s.ResolvedValueIDs, fieldValue.ID)
}

func (s *MergeState) findSupersededValue(field string, value Value) (FieldValue, bool) {
	for _, superseded := range s.SupersededValues {
		if superseded.Field == field && superseded.Value == value {
			return superseded, true
		}
	}
	return FieldValue{}, false
}

func (s *MergeState) resolveValue(valueID string) {
	s.SupersededValues = slices.DeleteFunc(s.SupersededValues, func(value FieldValue) bool { return value.ID == valueID })
	if !slices.Contains(s.ResolvedValueIDs, valueID) {
		s.ResolvedValueIDs = append(s.ResolvedValueIDs, valueID)
	}
}
