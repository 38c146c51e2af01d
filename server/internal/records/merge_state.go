package records

import (
	"crypto/sha256"
	"encoding/base64"
	"slices"
	"time"
)

const valueIDBytes = 9

// FieldValue is one value that a field has had.
type FieldValue struct {
	// ID derives from Field and Value, so a value has the same id before and after the database is restored.
	ID        string    `json:"id"`
	Field     string    `json:"field"`
	Value     Value     `json:"value"`
	UpdatedAt Timestamp `json:"updatedAt"`
}

func newFieldValue(field string, value Value, updatedAt time.Time) FieldValue {
	return FieldValue{ID: buildValueID(field, value), Field: field, Value: value, UpdatedAt: Timestamp{updatedAt}}
}

func buildValueID(field string, value Value) string {
	hash := sha256.Sum256([]byte(field + " " + string(value)))
	return base64.RawURLEncoding.EncodeToString(hash[:valueIDBytes])
}

// MergeState is what a record remembers of its edits. It matches the schema of that name in openapi.yaml.
type MergeState struct {
	// FieldUpdatedAt holds the timestamp of the change that last won each field, unless it is the record's CreatedAt.
	FieldUpdatedAt map[string]Timestamp `json:"fieldUpdatedAt,omitempty"`
	// GuessedFieldNames lists the fields whose FieldUpdatedAt may be later than their edit.
	GuessedFieldNames []string `json:"guessedFieldNames,omitempty"`
	// SupersededValues holds the values that lost to an edit whose author had not seen them.
	SupersededValues []FieldValue `json:"supersededValues,omitempty"`
	// ResolvedValueIDs holds the ids of the latest values that a user saw and then replaced or reviewed. Such a value
	// is not superseded when a device sends it again.
	ResolvedValueIDs []string `json:"resolvedValueIds,omitempty"`
}

func (s *MergeState) isGuessed(fieldName string) bool {
	return slices.Contains(s.GuessedFieldNames, fieldName)
}

func (s *MergeState) setGuessed(fieldName string, isGuessed bool) {
	s.GuessedFieldNames = slices.DeleteFunc(s.GuessedFieldNames, func(name string) bool { return name == fieldName })
	if isGuessed {
		s.GuessedFieldNames = append(s.GuessedFieldNames, fieldName)
	}
}

// supersedeValue keeps a losing value, unless it is empty or is kept already.
func (s *MergeState) supersedeValue(loser FieldValue) {
	if !loser.Value.isEmpty() && !s.isSuperseded(loser.ID) {
		s.SupersededValues = append(s.SupersededValues, loser)
	}
}

func (s *MergeState) isSuperseded(valueID string) bool {
	return slices.ContainsFunc(s.SupersededValues, func(superseded FieldValue) bool { return superseded.ID == valueID })
}

func (s *MergeState) isResolved(valueID string) bool {
	return slices.Contains(s.ResolvedValueIDs, valueID)
}

func (s *MergeState) resolveValue(valueID string) {
	s.SupersededValues = slices.DeleteFunc(s.SupersededValues, func(value FieldValue) bool { return value.ID == valueID })
	if !s.isResolved(valueID) {
		s.ResolvedValueIDs = append(s.ResolvedValueIDs, valueID)
	}
}
