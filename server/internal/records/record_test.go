package records_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lashfolio/server/internal/records"
)

var (
	now   = time.Date(2026, time.September, 14, 12, 0, 0, 0, time.UTC)
	rules = records.FieldRules{ReviewableNames: []string{"notes"}}
)

// drawPastTimestamps returns timestamps before now that are whole seconds apart.
func drawPastTimestamps(t *rapid.T) (timestamps []time.Time) {
	for _, ageSeconds := range rapid.SliceOfDistinct(rapid.IntRange(1, 1000), rapid.ID).Draw(t, "agesSeconds") {
		timestamps = append(timestamps, now.Add(-time.Duration(ageSeconds)*time.Second))
	}
	return timestamps
}

func mergeUpdates(t *rapid.T, updates []records.Change) *records.Record {
	record, err := records.NewRecord(records.Change{Key: records.Key{Entity: records.EntityClient}}, now)
	require.NoError(t, err)
	for _, update := range updates {
		update.Operation, update.Rules = records.OperationUpdate, rules
		record, err = record.Merge(update, now)
		require.NoError(t, err)
	}
	return record
}

func TestMergeGivesTheSameFieldsInAnyOrder(t *testing.T) {
	t.Parallel()
	fields := rapid.MapOf(rapid.SampledFrom([]string{"name", "phone", "notes"}), rapid.SampledFrom([]records.Value{`"a"`, `"b"`, "null"}))
	rapid.Check(t, func(t *rapid.T) {
		var updates []records.Change
		for _, updatedAt := range drawPastTimestamps(t) {
			updates = append(updates, records.Change{UpdatedAt: updatedAt, Fields: fields.Draw(t, "fields")})
		}

		record, reorderedRecord := mergeUpdates(t, updates), mergeUpdates(t, rapid.Permutation(updates).Draw(t, "reordered"))

		assert.Equal(t, record.Fields, reorderedRecord.Fields)
		assert.Equal(t, record.FieldUpdatedAt, reorderedRecord.FieldUpdatedAt)
	})
}

func TestMergeKeepsEveryConcurrentTextInAnyOrder(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		var updates []records.Change
		var expectedTexts []records.Value
		for index, updatedAt := range drawPastTimestamps(t) {
			text := records.Value(fmt.Sprintf(`"Text %d"`, index))
			expectedTexts = append(expectedTexts, text)
			updates = append(updates, records.Change{
				UpdatedAt: updatedAt, Fields: records.Fields{"notes": text}, PreviousValues: records.Fields{"notes": "null"},
			})
		}

		record := mergeUpdates(t, updates)

		var keptTexts []records.Value
		for _, value := range record.Fields {
			keptTexts = append(keptTexts, value)
		}
		for _, superseded := range record.SupersededValues {
			keptTexts = append(keptTexts, superseded.Value)
		}
		assert.ElementsMatch(t, expectedTexts, keptTexts)
	})
}
