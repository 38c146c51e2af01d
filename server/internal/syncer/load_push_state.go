package syncer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// load reads all that changes can affect.
func (s *pushState) load(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	// Whole records come first, because a record that is already loaded is not replaced.
	for _, loadPart := range []func(context.Context, *postgres.AccountTransaction, []parsedChange) error{
		s.loadNamedRecords, s.loadDescendants, s.loadSiblings, s.loadAppliedChangeIDs, s.loadUnknownDeleteCount,
	} {
		if err := loadPart(ctx, tx, changes); err != nil {
			return err
		}
	}
	return nil
}

// loadNamedRecords loads the record of each change, and the parent that it names.
func (s *pushState) loadNamedRecords(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	var recordIDs []uuid.UUID
	for _, change := range changes {
		recordIDs = append(recordIDs, change.Key.ID)
		if change.ParentID != nil {
			recordIDs = append(recordIDs, *change.ParentID)
		}
	}
	namedRecords, err := tx.ListRecords(ctx, tx.Account.ID, recordIDs)
	for _, record := range namedRecords {
		s.addRecord(record)
	}
	return err
}

// loadDescendants loads what a delete can reach. That includes the children of a record that an earlier change of the
// batch moves under the deleted one.
func (s *pushState) loadDescendants(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	if !slices.ContainsFunc(changes, isDelete) {
		return nil
	}
	var parentIDs []uuid.UUID
	for _, change := range changes {
		if isDelete(change) || change.ParentID != nil {
			parentIDs = append(parentIDs, change.Key.ID)
		}
	}
	// A client's descendants are two levels deep.
	for range 2 {
		children, err := tx.ListLiveChildren(ctx, tx.Account.ID, parentIDs)
		if err != nil {
			return err
		}
		s.addMetadata(children)
		parentIDs = nil
		for _, child := range children {
			parentIDs = append(parentIDs, child.ID)
		}
	}
	return nil
}

// loadSiblings loads the records that count toward the limit of each record that a change can add or move.
func (s *pushState) loadSiblings(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	var parentIDs []uuid.UUID
	rootLimits := map[records.Entity]int{}
	for _, change := range changes {
		if change.validationError != nil {
			continue
		}
		entity := change.Key.Entity
		limit := entity.GetCountLimit(s.isFreePlan(change.Change))
		switch {
		case limit == 0:
		case change.ParentID != nil:
			parentIDs = append(parentIDs, *change.ParentID)
		case change.Operation == records.OperationCreate || change.Operation == records.OperationRestore:
			rootLimits[entity] = limit
		}
	}

	for entity, limit := range rootLimits {
		// An account with more records than this stays over the limit even if every change deletes one.
		roots, err := tx.ListLiveRoots(ctx, tx.Account.ID, entity, limit+len(changes))
		if err != nil {
			return err
		}
		s.addMetadata(roots)
	}
	children, err := tx.ListLiveChildren(ctx, tx.Account.ID, parentIDs)
	s.addMetadata(children)
	return err
}

func (s *pushState) loadAppliedChangeIDs(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	changeIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		changeIDs[index] = change.ID
	}
	appliedIDs, err := tx.ListAppliedChangeIDs(ctx, tx.Account.ID, changeIDs)
	for _, changeID := range appliedIDs {
		s.appliedChangeIDs[changeID] = true
	}
	return err
}

// loadUnknownDeleteCount runs if a change can delete an unknown id, or create a child of a deleted parent.
func (s *pushState) loadUnknownDeleteCount(
	ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange,
) (err error) {
	if slices.ContainsFunc(changes, isDelete) || slices.ContainsFunc(s.loadedRecords, (*records.Record).IsDeleted) {
		s.unknownDeleteCount, err = tx.CountUnknownDeletes(ctx, tx.Account.ID)
	}
	return err
}

func (s *pushState) addMetadata(metadataList []records.Metadata) {
	for _, metadata := range metadataList {
		s.addRecord(&records.Record{Metadata: metadata})
	}
}

func isDelete(change parsedChange) bool {
	return change.Operation == records.OperationDelete
}
