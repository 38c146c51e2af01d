package records

import (
	"cmp"
	"encoding/json"
)

// Value is a JSON value in one canonical encoding, so that equal values are equal strings.
type Value string

const (
	nullValue Value = "null"
	trueValue Value = "true"
)

// UnmarshalJSON stores the canonical encoding of data.
func (v *Value) UnmarshalJSON(data []byte) error {
	var decoded any
	if err := json.Unmarshal(data, &decoded); err != nil {
		return err
	}
	encoded, err := json.Marshal(decoded)
	*v = Value(encoded)
	return err
}

// MarshalJSON returns the value's encoding.
func (v Value) MarshalJSON() ([]byte, error) {
	return []byte(v), nil
}

// Decode stores the value in target, as json.Unmarshal does.
func (v Value) Decode(target any) error {
	return json.Unmarshal([]byte(v), target)
}

func (v Value) isEmpty() bool {
	return v == nullValue || v == `""` || v == "[]"
}

// Fields holds a record's values by their property names in openapi.yaml.
type Fields map[string]Value

// EncodeFields returns the properties of a JSON object that was decoded into an empty interface, or nil for any other value.
func EncodeFields(decoded any) (Fields, error) {
	object, isObject := decoded.(map[string]any)
	if !isObject {
		return nil, nil
	}
	fields := make(Fields, len(object))
	for name, value := range object {
		encoded, err := json.Marshal(value)
		if err != nil {
			return nil, err
		}
		fields[name] = Value(encoded)
	}
	return fields, nil
}

// Get returns the value of the named field, which is null if the field is absent.
func (f Fields) Get(name string) Value {
	return cmp.Or(f[name], nullValue)
}

// FieldRules is what an entity's schema says of its fields besides their valid values.
type FieldRules struct {
	// Defaults holds the value of each field that a create may omit.
	Defaults Fields
	// ReviewableNames lists the fields whose losing values are kept for the user to review.
	ReviewableNames []string
}

// ConvertJSON stores source in target by way of its JSON encoding.
func ConvertJSON(source, target any) error {
	encoded, err := json.Marshal(source)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, target)
}
