package syncer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

func loadPushState(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) (*pushState, error) {
	state := &pushState{
		isPro:            tx.Account.IsPro,
		recordsByKey:     map[records.Key]*records.Record{},
		childrenByParent: map[records.Key][]*records.Record{},
		appliedChangeIDs: map[uuid.UUID]bool{},
		dirtyKeys:        map[records.Key]bool{},
	}
	if err := state.loadAppliedChangeIDs(ctx, tx, changes); err != nil {
		return nil, err
	}
	if err := state.loadNamedRecords(ctx, tx, changes); err != nil {
		return nil, err
	}
	if err := state.loadDescendantsToDelete(ctx, tx, changes); err != nil {
		return nil, err
	}
	if !state.isPro {
		if err := state.loadFreePlanUsage(ctx, tx, changes); err != nil {
			return nil, err
		}
	}
	return state, nil
}

func (s *pushState) loadAppliedChangeIDs(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	changeIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		changeIDs[index] = change.ID
	}
	appliedIDs, err := tx.ListAppliedChangeIDs(ctx, tx.Account.ID, changeIDs)
	if err != nil {
		return err
	}
	for _, changeID := range appliedIDs {
		s.appliedChangeIDs[changeID] = true
	}
	return nil
}

// loadNamedRecords loads the record of each change, and the parent that each create names.
func (s *pushState) loadNamedRecords(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	var recordIDs []uuid.UUID
	for _, change := range changes {
		recordIDs = append(recordIDs, change.Key.ID)
		if change.ParentID != nil {
			recordIDs = append(recordIDs, *change.ParentID)
		}
	}
	namedRecords, err := tx.ListRecords(ctx, tx.Account.ID, recordIDs)
	if err != nil {
		return err
	}
	for _, record := range namedRecords {
		s.addRecord(record)
	}
	return nil
}

func (s *pushState) loadDescendantsToDelete(
	ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange,
) error {
	var deletedIDs []uuid.UUID
	for _, change := range changes {
		if change.Operation == records.OperationDelete {
			deletedIDs = append(deletedIDs, change.Key.ID)
		}
	}
	children, err := s.loadLiveChildren(ctx, tx, deletedIDs)
	if err != nil {
		return err
	}

	var lashSetIDs []uuid.UUID
	for _, child := range children {
		if child.Entity == records.EntityLashSet {
			lashSetIDs = append(lashSetIDs, child.ID)
		}
	}
	_, err = s.loadLiveChildren(ctx, tx, lashSetIDs)
	return err
}

// loadFreePlanUsage loads the sets of each client that gets a new set, and the client count if a client is created.
func (s *pushState) loadFreePlanUsage(ctx context.Context, tx *postgres.AccountTransaction, changes []parsedChange) error {
	var clientIDs []uuid.UUID
	for _, change := range changes {
		if change.CreatesEntity(records.EntityLashSet) && change.ParentID != nil {
			clientIDs = append(clientIDs, *change.ParentID)
		}
	}
	if _, err := s.loadLiveChildren(ctx, tx, clientIDs); err != nil {
		return err
	}

	if !slices.ContainsFunc(changes, func(change parsedChange) bool { return change.CreatesEntity(records.EntityClient) }) {
		return nil
	}
	// An account with more clients than maxCount stays over the limit even if every change deletes one.
	maxCount := records.MaxFreeClientCount + len(changes)
	var err error
	s.liveClientCount, err = tx.CountLiveClients(ctx, tx.Account.ID, maxCount)
	return err
}

func (s *pushState) loadLiveChildren(
	ctx context.Context, tx *postgres.AccountTransaction, parentIDs []uuid.UUID,
) ([]records.Metadata, error) {
	children, err := tx.ListLiveChildren(ctx, tx.Account.ID, parentIDs)
	if err != nil {
		return nil, err
	}
	for _, child := range children {
		s.addRecord(&records.Record{Metadata: child})
	}
	return children, nil
}
