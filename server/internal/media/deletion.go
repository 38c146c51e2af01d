package media

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
)

const (
	deletionRetryDelay = 5 * time.Minute
	deletionBatchSize  = 20
)

// ScheduleAccountDeletion makes every object under the account's prefix due, in the transaction of queries. That
// includes objects which no row names, such as those uploaded after a database backup that was later restored.
func ScheduleAccountDeletion(ctx context.Context, queries *postgres.Queries, accountID uuid.UUID) error {
	return queries.ScheduleObjectDeletion(ctx, buildAccountPrefix(accountID), 0)
}

// DeleteDueObjects removes the files of deleted photos, of deleted accounts and of uploads that never committed. A
// failure ends the run after the current batch, and its key is due again after deletionRetryDelay.
func (s *Service) DeleteDueObjects(ctx context.Context) error {
	for {
		storageKeys, err := s.db.ClaimDueObjectDeletions(ctx, deletionRetryDelay, deletionBatchSize)
		for _, storageKey := range storageKeys {
			err = errors.Join(err, s.deleteObjects(ctx, storageKey))
		}
		if err != nil || len(storageKeys) < deletionBatchSize {
			return err
		}
	}
}

// deleteObjects takes an account's prefix, or a photo's key, which without its extension also prefixes the thumbnail.
func (s *Service) deleteObjects(ctx context.Context, storageKey string) error {
	if err := s.storage.DeleteObjects(ctx, trimExtension(storageKey)); err != nil {
		return err
	}
	return s.db.UnscheduleObjectDeletion(ctx, storageKey)
}
