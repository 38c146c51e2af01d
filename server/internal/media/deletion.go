package media

import (
	"context"
	"errors"
	"time"
)

const (
	deletionRetryDelay = 5 * time.Minute
	deletionBatchSize  = 20
)

// DeleteDueObjects removes the files of deleted photos and of uploads that never committed. A failure ends the run
// after the current batch, and its key is due again after deletionRetryDelay.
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

func (s *Service) deleteObjects(ctx context.Context, storageKey string) error {
	for _, key := range []string{storageKey, buildThumbnailKey(storageKey)} {
		if err := s.storage.DeleteObject(ctx, key); err != nil {
			return err
		}
	}
	return s.db.UnscheduleObjectDeletion(ctx, storageKey)
}
