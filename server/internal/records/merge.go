package records

import (
	"maps"
	"slices"
	"time"
)

// Merge returns the record that results from change, and leaves r as it is. r must be live.
//
// The newest timestamp wins each field, and the loser of a reviewable field is superseded unless the winner's author
// saw it. A timestamp in the future is clamped to now, but never below r.UpdatedAt, which a replica with a faster
// clock may have written.
func (r *Record) Merge(change Change, now time.Time) (*Record, error) {
	merged := r.clone()
	maxUpdatedAt := maxTime(now, r.UpdatedAt)
	// A change that wins no field is still work, which an older delete must not take.
	merged.UpdatedAt = maxTime(r.UpdatedAt, minTime(change.UpdatedAt, maxUpdatedAt))
	edits := change.listEdits(maxUpdatedAt)
	merged.mergeReviews(change, edits)

	allergyWinner := merged.chooseAllergyWinner(change, edits)
	for _, name := range slices.Sorted(maps.Keys(edits)) {
		fieldWinner := winnerByTimestamp
		if name == allergyFlagField || name == allergyDetailsField {
			fieldWinner = allergyWinner
		}
		merged.mergeEdit(change, edits[name], fieldWinner)
	}
	if parentField := r.Entity.Definition().ParentField; merged.Fields.Get(parentField) == change.Fields[parentField] {
		merged.ParentID = change.ParentID
	}

	merged.SupersededValues = slices.DeleteFunc(merged.SupersededValues, func(superseded FieldValue) bool {
		return superseded.Value == merged.Fields[superseded.Field]
	})
	merged.ResolvedValueIDs = merged.ResolvedValueIDs[max(0, len(merged.ResolvedValueIDs)-MaxResolvedValueCount):]
	return merged, merged.checkSupersededBytes()
}

func (r *Record) checkSupersededBytes() error {
	byteCount, limit := 0, MaxSupersededValueBytes
	if r.Entity == EntityClient {
		limit = MaxClientSupersededValueBytes
	}
	for _, superseded := range r.SupersededValues {
		byteCount += len(superseded.ID) + len(superseded.Field) + len(superseded.Value)
	}
	if byteCount > limit {
		return Errorf(CodeReviewRequired, "supersededValues would have %d bytes; the limit is %d", byteCount, limit)
	}
	return nil
}

// winner is the side that takes a field.
type winner int

const (
	winnerByTimestamp winner = iota
	winnerIsChange
	winnerIsRecord
)

// mergeReviews resolves the superseded values that the change reviews or replaces, and adds those that it restores.
func (r *Record) mergeReviews(change Change, edits map[string]FieldValue) {
	for _, valueID := range change.ResolvedValueIDs {
		r.resolveValue(valueID)
	}
	for _, name := range slices.Sorted(maps.Keys(edits)) {
		if superseded, ok := r.findSupersededValue(name, change.PreviousValues[name]); ok {
			r.resolveValue(superseded.ID)
		}
	}
	for _, restored := range change.SupersededValues {
		r.supersedeValue(newFieldValue(restored.Field, restored.Value, restored.UpdatedAt.Time))
	}
}

func (r *Record) mergeEdit(change Change, edit FieldValue, fieldWinner winner) {
	current := r.getFieldValue(edit.Field)
	if edit.Value == current.Value {
		r.setField(edit.Field, edit.Value, maxTime(edit.UpdatedAt.Time, current.UpdatedAt.Time))
		return
	}
	if fieldWinner == winnerByTimestamp {
		fieldWinner = chooseNewest(change, edit, current)
	}

	loser := edit
	if fieldWinner == winnerIsChange {
		loser = current
		// Each value of a field is newer than the one before, so that a restore can tell which came last.
		r.setField(edit.Field, edit.Value, maxTime(edit.UpdatedAt.Time, current.UpdatedAt.Add(time.Millisecond)))
	}
	if !slices.Contains(change.Rules.ReviewableNames, edit.Field) || loser.Value.isEmpty() {
		return
	}
	if fieldWinner == winnerIsChange && change.hasSeen(current) {
		r.resolveValue(loser.ID)
	} else {
		r.supersedeValue(loser)
	}
}

// chooseNewest gives a tie to the later arrival. A restored value arrived once before.
func chooseNewest(change Change, edit, current FieldValue) winner {
	order := edit.UpdatedAt.Compare(current.UpdatedAt.Time)
	if order > 0 || (order == 0 && change.Operation != OperationRestore) {
		return winnerIsChange
	}
	return winnerIsRecord
}
