package syncer

import (
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

// pushState is the part of an account that a batch of changes reads and alters.
type pushState struct {
	isPro   bool
	history lostHistory
	now     time.Time

	// loadedRecords holds whole records for the keys that the changes name. For their descendants and siblings it holds
	// metadata only, which is enough to count them or to turn them into tombstones.
	loadedRecords    []*records.Record
	recordsByKey     map[records.Key]*records.Record
	appliedChangeIDs map[uuid.UUID]bool
	// unknownDeleteCount is loaded only if the batch can add to it.
	unknownDeleteCount int

	dirtyRecords []*records.Record
	dirtyKeys    map[records.Key]bool
}

func newPushState(isPro bool, history lostHistory, now time.Time) *pushState {
	return &pushState{
		isPro:            isPro,
		history:          history,
		now:              now,
		recordsByKey:     map[records.Key]*records.Record{},
		appliedChangeIDs: map[uuid.UUID]bool{},
		dirtyKeys:        map[records.Key]bool{},
	}
}

// isFreePlan reports whether the free limits apply to change.
func (s *pushState) isFreePlan(change records.Change) bool {
	isExempt := s.history.isSigned && change.Operation == records.OperationRestore
	return !s.isPro && !isExempt
}

func (s *pushState) addRecord(record *records.Record) {
	if _, exists := s.recordsByKey[record.Key]; !exists {
		s.recordsByKey[record.Key] = record
		s.loadedRecords = append(s.loadedRecords, record)
	}
}

func (s *pushState) markDirty(record *records.Record) {
	if !s.dirtyKeys[record.Key] {
		s.dirtyKeys[record.Key] = true
		s.dirtyRecords = append(s.dirtyRecords, record)
	}
}

// findParent returns nil if the entity has no parent, and an error if the account does not have it.
func (s *pushState) findParent(metadata records.Metadata) (*records.Record, error) {
	parentKey, hasParent := metadata.ParentKey()
	parent, exists := s.recordsByKey[parentKey]
	if hasParent && !exists {
		return nil, records.Errorf(records.CodeParentNotFound, "%s %s does not exist", parentKey.Entity, parentKey.ID)
	}
	return parent, nil
}

// countLiveSiblings counts the live records that have the entity and the parent of metadata.
func (s *pushState) countLiveSiblings(metadata records.Metadata) (siblingCount int) {
	for _, record := range s.loadedRecords {
		if record.Entity == metadata.Entity && record.HasSameParent(metadata) && !record.IsDeleted() {
			siblingCount++
		}
	}
	return siblingCount
}

// listLiveSubtree returns the live record at rootKey and its live descendants.
func (s *pushState) listLiveSubtree(rootKey records.Key) (subtree []*records.Record) {
	for _, record := range s.loadedRecords {
		if !record.IsDeleted() && s.isInSubtree(record, rootKey) {
			subtree = append(subtree, record)
		}
	}
	return subtree
}

func (s *pushState) isInSubtree(record *records.Record, rootKey records.Key) bool {
	parentKey, _ := record.ParentKey()
	parent, isParentLoaded := s.recordsByKey[parentKey]
	return record.Key == rootKey || (isParentLoaded && s.isInSubtree(parent, rootKey))
}
