package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

const (
	uploadTimeout = 20 * time.Second
	// uncommittedObjectLifetime far exceeds uploadTimeout, so the deletion job never meets an upload that can still commit.
	uncommittedObjectLifetime = 15 * time.Minute
)

// Upload is a photo that a device has sent in full.
type Upload struct {
	PhotoID  uuid.UUID
	SetID    uuid.UUID
	Position int32
	File     *io.SectionReader
}

// UploadPhoto adds a photo to its set and returns its storage key. A repeated PhotoID returns the first upload's key.
func (s *Service) UploadPhoto(ctx context.Context, accountID uuid.UUID, upload Upload) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, uploadTimeout)
	defer cancel()

	// This check only saves work. commitUpload repeats it under the account's lock.
	existingKey, err := checkUpload(ctx, &s.db.Queries, accountID, upload)
	if err != nil || existingKey != "" {
		return existingKey, err
	}
	photo, err := s.decoder.decodePhoto(ctx, upload.File)
	if err != nil {
		return "", err
	}

	// The deletion is recorded before the objects exist, so they are removed after any failure, a crash included.
	storageKey := createStorageKey(accountID)
	if err := s.db.ScheduleObjectDeletion(ctx, storageKey, uncommittedObjectLifetime); err != nil {
		return "", err
	}
	if err := s.putObjects(ctx, storageKey, upload.File, photo.thumbnail); err != nil {
		return "", fmt.Errorf("%w: %w", errStorageUnavailable, err)
	}
	return s.commitUpload(ctx, accountID, upload, storageKey, photo.size)
}

func (s *Service) putObjects(ctx context.Context, storageKey string, file io.ReadSeeker, thumbnail []byte) error {
	if err := s.storage.PutObject(ctx, storageKey, file); err != nil {
		return err
	}
	return s.storage.PutObject(ctx, buildThumbnailKey(storageKey), bytes.NewReader(thumbnail))
}

// commitUpload returns storageKey, or the key of a concurrent upload of the same photo that committed first.
func (s *Service) commitUpload(
	ctx context.Context, accountID uuid.UUID, upload Upload, storageKey string, size image.Point,
) (committedKey string, err error) {
	err = s.db.RunWithAccountLock(ctx, accountID, func(tx *postgres.AccountTransaction) error {
		existingKey, err := checkUpload(ctx, tx.Queries, accountID, upload)
		if err != nil || existingKey != "" {
			committedKey = existingKey
			return err
		}
		committedKey = storageKey
		if err := tx.UnscheduleObjectDeletion(ctx, storageKey); err != nil {
			return err
		}
		return tx.SaveRecords(ctx, newPhotoRecord(upload, storageKey, size, records.TruncateTimestamp(s.now())))
	})
	return committedKey, err
}

// checkUpload returns the storage key of the photo if it is already stored, and an error if its set cannot take it.
func checkUpload(ctx context.Context, queries *postgres.Queries, accountID uuid.UUID, upload Upload) (string, error) {
	photo, err := findRecord(ctx, queries, accountID, records.Key{Entity: records.EntityPhoto, ID: upload.PhotoID})
	switch {
	case err != nil:
		return "", err
	case photo == nil:
		return "", checkSetCapacity(ctx, queries, accountID, upload.SetID)
	case photo.IsDeleted():
		return "", records.Errorf(records.CodeRecordDeleted, "photo %s is deleted", upload.PhotoID)
	default:
		return getStorageKey(photo), nil
	}
}

func checkSetCapacity(ctx context.Context, queries *postgres.Queries, accountID, setID uuid.UUID) error {
	lashSet, err := findRecord(ctx, queries, accountID, records.Key{Entity: records.EntityLashSet, ID: setID})
	if err != nil {
		return err
	}
	if lashSet == nil {
		return records.Errorf(records.CodeParentNotFound, "set %s does not exist", setID)
	}
	if lashSet.IsDeleted() {
		return records.Errorf(records.CodeRecordDeleted, "set %s is deleted", setID)
	}
	photos, err := queries.ListLiveChildren(ctx, accountID, []uuid.UUID{setID})
	if err != nil {
		return err
	}
	if len(photos) >= records.MaxPhotoCountPerSet {
		return records.Errorf(records.CodePhotoLimitExceeded, "set %s already has %d photos", setID, len(photos))
	}
	return nil
}

func newPhotoRecord(upload Upload, storageKey string, size image.Point, now time.Time) *records.Record {
	return &records.Record{
		Metadata: records.Metadata{
			Key:       records.Key{Entity: records.EntityPhoto, ID: upload.PhotoID},
			ParentID:  &upload.SetID,
			CreatedAt: now,
			UpdatedAt: now,
		},
		Fields: map[string]any{"position": upload.Position, "width": size.X, "height": size.Y, "storageKey": storageKey},
	}
}
