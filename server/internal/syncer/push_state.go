package syncer

import (
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

// pushState is the part of an account that one push reads and changes.
type pushState struct {
	isPro bool
	// recordsByKey holds whole records for the keys that the changes name. For their other descendants it holds
	// metadata only, which is enough to count them or to turn them into tombstones.
	recordsByKey     map[records.Key]*records.Record
	childrenByParent map[records.Key][]*records.Record
	appliedChangeIDs map[uuid.UUID]bool
	// liveClientCount is meaningful only if the push creates a client on the free plan.
	liveClientCount int

	// dirtyRecords are the records to save, with each new parent before its children.
	dirtyRecords []*records.Record
	dirtyKeys    map[records.Key]bool
}

// applyChange returns nil if the change is applied, and the reason if it is rejected.
func (s *pushState) applyChange(change parsedChange, now time.Time) error {
	if err := s.runOperation(change, now); err != nil {
		return err
	}
	s.appliedChangeIDs[change.ID] = true
	// A change that altered nothing gives its record a new revision too: the device shows its own edit until a pull
	// replaces the record.
	if record, ok := s.recordsByKey[change.Key]; ok {
		s.markDirty(record)
	}
	return nil
}

func (s *pushState) runOperation(change parsedChange, now time.Time) error {
	record, exists := s.recordsByKey[change.Key]
	if s.appliedChangeIDs[change.ID] || (exists && record.IsDeleted()) {
		return nil
	}
	if change.validationError != nil {
		return change.validationError
	}

	switch {
	case exists && change.Operation == records.OperationDelete:
		s.deleteRecord(record, now)
	case exists:
		record.Merge(change.Change, now)
	case change.Operation == records.OperationDelete:
		s.addRecord(records.NewTombstone(change.Key, now))
	case change.Operation == records.OperationCreate:
		return s.createRecord(change.Change, now)
	default:
		return records.Errorf(records.CodeRecordNotFound, "%s %s does not exist", change.Key.Entity, change.Key.ID)
	}
	return nil
}

func (s *pushState) createRecord(change records.Change, now time.Time) error {
	record := records.NewRecord(change, now)
	if parentKey, hasParent := record.ParentKey(); hasParent {
		parent, exists := s.recordsByKey[parentKey]
		if !exists {
			return records.Errorf(records.CodeParentNotFound, "%s %s does not exist", parentKey.Entity, parentKey.ID)
		}
		if parent.IsDeleted() {
			record.Delete(now)
			s.addRecord(record)
			return nil
		}
	}

	if !s.isPro {
		if err := records.CheckFreeLimit(record.Entity, s.countLiveSiblings(record)); err != nil {
			return err
		}
	}
	if record.Entity == records.EntityClient {
		s.liveClientCount++
	}
	s.addRecord(record)
	return nil
}

func (s *pushState) deleteRecord(record *records.Record, now time.Time) {
	if record.IsDeleted() {
		return
	}
	if record.Entity == records.EntityClient {
		s.liveClientCount--
	}
	record.Delete(now)
	s.markDirty(record)
	for _, child := range s.childrenByParent[record.Key] {
		s.deleteRecord(child, now)
	}
}

// countLiveSiblings counts the live records with the same entity and parent as record.
func (s *pushState) countLiveSiblings(record *records.Record) int {
	if record.Entity == records.EntityClient {
		return s.liveClientCount
	}
	parentKey, _ := record.ParentKey()
	siblingCount := 0
	for _, sibling := range s.childrenByParent[parentKey] {
		if sibling.Entity == record.Entity && !sibling.IsDeleted() {
			siblingCount++
		}
	}
	return siblingCount
}

func (s *pushState) addRecord(record *records.Record) {
	if _, exists := s.recordsByKey[record.Key]; exists {
		return
	}
	s.recordsByKey[record.Key] = record
	if parentKey, hasParent := record.ParentKey(); hasParent {
		s.childrenByParent[parentKey] = append(s.childrenByParent[parentKey], record)
	}
}

func (s *pushState) markDirty(record *records.Record) {
	if !s.dirtyKeys[record.Key] {
		s.dirtyKeys[record.Key] = true
		s.dirtyRecords = append(s.dirtyRecords, record)
	}
}
