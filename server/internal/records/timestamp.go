package records

import (
	"encoding/json"
	"time"
)

// Timestamp is a time whose JSON is the API's form.
type Timestamp struct {
	time.Time
}

// MarshalJSON encodes the result of FormatTimestamp.
func (t Timestamp) MarshalJSON() ([]byte, error) {
	return json.Marshal(FormatTimestamp(t.Time))
}

// UnmarshalJSON reads an RFC 3339 timestamp with the precision of the API.
func (t *Timestamp) UnmarshalJSON(data []byte) error {
	err := t.Time.UnmarshalJSON(data)
	t.Time = TruncateTimestamp(t.Time)
	return err
}

// FormatTimestamp returns the API's form of timestamp: RFC 3339 in UTC with milliseconds.
func FormatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format("2006-01-02T15:04:05.000Z")
}

// ParseTimestamp reads an RFC 3339 timestamp with the precision of the API.
func ParseTimestamp(text string) (time.Time, error) {
	timestamp, err := time.Parse(time.RFC3339, text)
	return TruncateTimestamp(timestamp), err
}

// TruncateTimestamp drops the precision that the API does not send, so that a device compares the same values as the
// server.
func TruncateTimestamp(timestamp time.Time) time.Time {
	return timestamp.UTC().Truncate(time.Millisecond)
}

func maxTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}

func minTime(a, b time.Time) time.Time {
	if a.Before(b) {
		return a
	}
	return b
}
