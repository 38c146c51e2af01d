package syncer

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// changeIDLifetime is how long a repeated change is recognized.
const changeIDLifetime = 90 * 24 * time.Hour

// PushChanges applies the decoded JSON changes of one request, in order and in one transaction. rejections has one
// entry for each change: nil if it was applied, and a *records.Error otherwise.
func (s *Service) PushChanges(
	ctx context.Context, accountID uuid.UUID, rawChanges []map[string]any,
) (rejections []error, err error) {
	if len(rawChanges) > records.MaxSyncPageItemCount {
		return nil, records.Errorf(records.CodePayloadTooLarge, "changes has %d items; the limit is %d",
			len(rawChanges), records.MaxSyncPageItemCount)
	}
	changes := make([]parsedChange, len(rawChanges))
	for index, rawChange := range rawChanges {
		changes[index] = s.parseChange(rawChange)
	}
	return s.applyChanges(ctx, accountID, changes)
}

// DeleteRecord applies a delete change to the record at key. A delete is never rejected.
func (s *Service) DeleteRecord(ctx context.Context, accountID uuid.UUID, key records.Key) error {
	change := records.Change{ID: uuid.New(), Key: key, Operation: records.OperationDelete}
	_, err := s.applyChanges(ctx, accountID, []parsedChange{{Change: change}})
	return err
}

// applyChanges reads all that the changes can affect, applies them in memory, and writes the result, so the number of
// round trips does not depend on the number of changes.
func (s *Service) applyChanges(ctx context.Context, accountID uuid.UUID, changes []parsedChange) ([]error, error) {
	rejections := make([]error, len(changes))
	err := s.db.RunWithAccountLock(ctx, accountID, func(tx *postgres.AccountTransaction) error {
		now := records.TruncateTimestamp(s.now())
		state, err := loadPushState(ctx, tx, changes)
		if err != nil {
			return err
		}
		for index, change := range changes {
			rejections[index] = state.applyChange(change, now)
		}
		if err := tx.SaveRecords(ctx, state.dirtyRecords...); err != nil {
			return err
		}
		appliedChangeIDs := slices.Collect(maps.Keys(state.appliedChangeIDs))
		return tx.SaveAppliedChangeIDs(ctx, accountID, appliedChangeIDs, now.Add(changeIDLifetime))
	})
	if err != nil {
		return nil, err
	}
	return rejections, nil
}
