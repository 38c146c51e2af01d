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

	merged.pruneMergeState(change.Rules)
	return merged, merged.checkSupersededBytes()
}

// pruneMergeState leaves each value either current, superseded or resolved, in that order of precedence.
func (r *Record) pruneMergeState(rules FieldRules) {
	currentIDs := map[string]bool{}
	for _, name := range rules.ReviewableNames {
		currentIDs[buildValueID(name, r.Fields.Get(name))] = true
	}
	r.SupersededValues = slices.DeleteFunc(r.SupersededValues, func(superseded FieldValue) bool {
		return superseded.Value == r.Fields.Get(superseded.Field)
	})
	resolvedIDs := slices.DeleteFunc(r.ResolvedValueIDs, func(id string) bool { return currentIDs[id] || r.isSuperseded(id) })
	r.ResolvedValueIDs = resolvedIDs[max(0, len(resolvedIDs)-MaxResolvedValueCount):]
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

// mergeReviews resolves the values that the change reviews or replaces, and adds the superseded ones that it restores.
func (r *Record) mergeReviews(change Change, edits map[string]FieldValue) {
	for _, valueID := range change.ResolvedValueIDs {
		r.resolveValue(valueID)
	}
	for _, name := range change.Rules.ReviewableNames {
		if _, isEdited := edits[name]; isEdited && !change.PreviousValues.Get(name).isEmpty() {
			r.resolveValue(buildValueID(name, change.PreviousValues[name]))
		}
	}
	for _, restored := range change.SupersededValues {
		restored.ID = buildValueID(restored.Field, restored.Value)
		if !r.isResolved(restored.ID) {
			r.supersedeValue(restored)
		}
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
		r.setGuessed(edit.Field, change.isGuessed(edit.Field))
	}
	// An edit that loses to a guessed timestamp may be the newer one, so it is kept in any field.
	mayBeNewer := r.isGuessed(edit.Field) && loser.UpdatedAt.After(r.CreatedAt)
	isReviewable := mayBeNewer || slices.Contains(change.Rules.ReviewableNames, edit.Field)
	if !isReviewable || loser.Value.isEmpty() {
		return
	}
	switch {
	case fieldWinner == winnerIsChange && change.hasSeen(current):
		r.resolveValue(loser.ID)
	// In an update, a value that was resolved before may have been typed again.
	case change.Operation == OperationUpdate || !r.isResolved(loser.ID):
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
