package records_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"lashfolio/server/internal/records"
)

var now = time.Date(2026, time.September, 14, 12, 0, 0, 0, time.UTC)

// drawPastChanges returns edits of one record that have distinct timestamps before now.
func drawPastChanges(t *rapid.T) []records.Change {
	fields := rapid.MapOf(rapid.SampledFrom([]string{"name", "phone", "notes"}), rapid.SampledFrom([]any{"a", "b", nil}))
	var changes []records.Change
	for _, ageMs := range rapid.SliceOfDistinct(rapid.IntRange(1, 1000), rapid.ID).Draw(t, "agesMs") {
		updatedAt := now.Add(-time.Duration(ageMs) * time.Millisecond)
		changes = append(changes, records.Change{UpdatedAt: updatedAt, Fields: fields.Draw(t, "fields")})
	}
	return changes
}

func mergeChanges(changes []records.Change) *records.Record {
	record := records.NewRecord(records.Change{}, now)
	for _, change := range changes {
		record.Merge(change, now)
	}
	return record
}

func TestMergeGivesTheSameRecordInAnyOrder(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		changes := drawPastChanges(t)

		reorderedChanges := rapid.Permutation(changes).Draw(t, "reorderedChanges")

		assert.Equal(t, mergeChanges(changes), mergeChanges(reorderedChanges))
	})
}
