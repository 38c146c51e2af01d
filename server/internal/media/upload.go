package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

const (
	uploadTimeout = 20 * time.Second
	// uncommittedObjectLifetime far exceeds uploadTimeout, so the deletion job never meets an upload that can still commit.
	uncommittedObjectLifetime = 15 * time.Minute
)

// Upload is a photo or a form photo that a device has sent in full.
type Upload struct {
	// Metadata has the photo's Key and ParentID, and its CreatedAt if the device sent one.
	records.Metadata
	Position int32
	File     *io.SectionReader
}

// UploadPhoto adds a photo to its parent and returns its storage key. A repeated ID returns the first upload's key.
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
		photo, err := newPhotoRecord(upload, storageKey, size, records.TruncateTimestamp(s.now()))
		if err != nil {
			return err
		}
		return tx.SaveRecords(ctx, photo)
	})
	return committedKey, err
}

// checkUpload returns the storage key of the photo if it is already stored, and an error if its parent cannot take it.
func checkUpload(ctx context.Context, queries *postgres.Queries, accountID uuid.UUID, upload Upload) (string, error) {
	photo, err := findPhoto(ctx, queries, accountID, upload.ID)
	switch {
	case err != nil:
		return "", err
	case photo == nil:
		return "", checkParentCapacity(ctx, queries, accountID, upload)
	case photo.IsDeleted():
		return "", records.Errorf(records.CodeRecordDeleted, "photo %s is deleted", upload.ID)
	default:
		return getStorageKey(photo)
	}
}

func checkParentCapacity(ctx context.Context, queries *postgres.Queries, accountID uuid.UUID, upload Upload) error {
	parentKey, _ := upload.ParentKey()
	parent, err := findRecord(ctx, queries, accountID, parentKey.ID, func(entity records.Entity) bool {
		return entity == parentKey.Entity
	})
	switch {
	case err != nil:
		return err
	case parent == nil:
		return records.Errorf(records.CodeParentNotFound, "%s %s does not exist", parentKey.Entity, parentKey.ID)
	case parent.IsDeleted():
		return records.Errorf(records.CodeRecordDeleted, "%s %s is deleted", parentKey.Entity, parentKey.ID)
	}
	children, err := queries.ListLiveChildren(ctx, accountID, []uuid.UUID{parentKey.ID})
	if err != nil {
		return err
	}
	siblings := slices.DeleteFunc(children, func(child records.Metadata) bool { return child.Entity != upload.Entity })
	// A photo limit is the same on every plan.
	return upload.Entity.CheckCountLimit(len(siblings), false)
}

func newPhotoRecord(upload Upload, storageKey string, size image.Point, now time.Time) (*records.Record, error) {
	photo := &records.Record{Metadata: upload.Metadata}
	if photo.CreatedAt.IsZero() || photo.CreatedAt.After(now) {
		photo.CreatedAt = now
	}
	photo.UpdatedAt = photo.CreatedAt
	file := openapi.PhotoFile{
		Position:    int(upload.Position),
		Width:       size.X,
		Height:      size.Y,
		StorageKey:  storageKey,
		URL:         BuildPhotoURL(upload.ID),
		UploadState: openapi.PhotoFileUploadStateUploaded,
	}
	parentFields := map[string]any{upload.Entity.Definition().ParentField: upload.ParentID}
	return photo, errors.Join(records.ConvertJSON(file, &photo.Fields), records.ConvertJSON(parentFields, &photo.Fields))
}
