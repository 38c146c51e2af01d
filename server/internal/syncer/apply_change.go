package syncer

import (
	"maps"
	"slices"

	"lashfolio/server/internal/records"
)

// applyChange returns nil if the change is applied, and the reason if it is rejected.
func (s *pushState) applyChange(change parsedChange) error {
	if err := s.runOperation(change); err != nil {
		return err
	}
	s.appliedChangeIDs[change.ID] = true
	// A restore needs no new revision, because a full pull follows it.
	if change.Operation == records.OperationRestore {
		return nil
	}
	// A change that altered nothing gives its record a new revision too: the device shows its own edit until a pull
	// replaces the record.
	if record, ok := s.recordsByKey[change.Key]; ok {
		s.markDirty(record)
	}
	return nil
}

func (s *pushState) runOperation(change parsedChange) error {
	record, exists := s.recordsByKey[change.Key]
	if change.Operation == records.OperationRestore && s.history.undatedCursor != nil {
		change.Change = change.DateUndatedCopy(record, *s.history.undatedCursor)
	}
	switch {
	case s.appliedChangeIDs[change.ID] || (exists && record.IsDeleted()):
		return nil
	case change.validationError != nil:
		return change.validationError
	case exists && change.Operation == records.OperationDelete:
		return s.deleteRecord(record, change.Change)
	case exists && change.RepeatsCreate(record.Metadata):
		return nil
	case exists:
		return s.mergeChange(record, change.Change)
	case change.Operation == records.OperationDelete:
		return s.addTombstone(change.Change)
	case change.Operation == records.OperationUpdate || change.Key.Entity.Definition().IsPhoto:
		return records.Errorf(records.CodeRecordNotFound, "%s %s does not exist", change.Key.Entity, change.Key.ID)
	default:
		return s.createRecord(change.Change)
	}
}

func (s *pushState) createRecord(change records.Change) error {
	record, err := records.NewRecord(change, s.now)
	if err != nil {
		return err
	}
	parent, err := s.findParent(record.Metadata)
	if err != nil {
		return err
	}
	if parent != nil && parent.IsDeleted() {
		return s.addTombstone(change)
	}
	if err := record.Entity.CheckCountLimit(s.countLiveSiblings(record.Metadata), s.isFreePlan(change)); err != nil {
		return err
	}
	s.addRecord(record)
	s.markDirty(record)
	return nil
}

func (s *pushState) mergeChange(record *records.Record, change records.Change) error {
	merged, err := record.Merge(change, s.now)
	if err != nil {
		return err
	}
	if !merged.HasSameParent(record.Metadata) {
		parent, err := s.findParent(merged.Metadata)
		if err != nil {
			return err
		}
		if parent.IsDeleted() {
			return s.mergeChange(record, omitMove(change))
		}
		if err := record.Entity.CheckCountLimit(s.countLiveSiblings(merged.Metadata), s.isFreePlan(change)); err != nil {
			return err
		}
	}
	if !merged.HasSameContent(record) {
		s.markDirty(record)
	}
	*record = *merged
	return nil
}

// omitMove returns the change without its parent, so that a record is not lost by being moved to a deleted client.
func omitMove(change records.Change) records.Change {
	change.ParentID = nil
	change.Fields = maps.Clone(change.Fields)
	delete(change.Fields, change.Key.Entity.Definition().ParentField)
	return change
}

func (s *pushState) deleteRecord(root *records.Record, change records.Change) error {
	subtree := s.listLiveSubtree(root.Key)
	newest := slices.MaxFunc(subtree, func(a, b *records.Record) int { return a.UpdatedAt.Compare(b.UpdatedAt) })
	if change.UnmodifiedSince != nil && newest.UpdatedAt.After(*change.UnmodifiedSince) {
		// The root takes the timestamp, so that a late copy of this delete fails even after newest has been moved.
		root.UpdatedAt = newest.UpdatedAt
		s.markDirty(root)
		return records.Errorf(records.CodeDeleteOutdated, "%s %s was changed after unmodifiedSince", newest.Entity, newest.ID)
	}
	s.markDirty(root)
	for _, record := range subtree {
		record.Delete(s.now)
		s.markDirty(record)
	}
	return nil
}

// addTombstone keeps a record that the server never held from being created by a late change.
func (s *pushState) addTombstone(change records.Change) error {
	if s.unknownDeleteCount >= records.MaxUnknownDeleteCount {
		return records.Errorf(records.CodeRecordLimitExceeded, "the limit of %d deletes of unknown ids is reached",
			records.MaxUnknownDeleteCount)
	}
	s.unknownDeleteCount++
	tombstone := records.NewTombstone(change.Key, change.ParentID, s.now)
	s.addRecord(tombstone)
	s.markDirty(tombstone)
	return nil
}
