// Package media stores photos and form photos in a private bucket, each with a thumbnail.
package media

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

var errStorageUnavailable = records.Errorf(records.CodeServiceUnavailable, "photo storage did not respond")

// Service uploads, serves and deletes photo files.
type Service struct {
	db      *postgres.DB
	storage ObjectStorage
	decoder *decoder
	now     func() time.Time
}

// NewService returns a Service whose uploads share one memory bound for decoding.
func NewService(db *postgres.DB, storage ObjectStorage, now func() time.Time) *Service {
	return &Service{db: db, storage: storage, decoder: newDecoder(), now: now}
}

// OpenPhoto returns the JPEG of a live photo or form photo of the account, or its thumbnail.
func (s *Service) OpenPhoto(ctx context.Context, accountID, photoID uuid.UUID, isThumbnail bool) (Object, error) {
	errNotFound := records.Errorf(records.CodeRecordNotFound, "photo %s does not exist", photoID)
	photo, err := findPhoto(ctx, &s.db.Queries, accountID, photoID)
	if err != nil {
		return Object{}, err
	}
	if photo == nil || photo.IsDeleted() {
		return Object{}, errNotFound
	}

	key, err := getStorageKey(photo)
	if err != nil {
		return Object{}, err
	}
	if isThumbnail {
		key = buildThumbnailKey(key)
	}
	object, err := s.storage.GetObject(ctx, key)
	if errors.Is(err, ErrObjectNotFound) {
		return Object{}, errNotFound
	}
	if err != nil {
		return Object{}, fmt.Errorf("%w: %w", errStorageUnavailable, err)
	}
	return object, nil
}

// BuildPhotoURL returns the path from which a photo or a form photo is downloaded.
func BuildPhotoURL(photoID uuid.UUID) string {
	return "/photos/" + photoID.String()
}

// findPhoto is findRecord for photos and form photos, which share one URL.
func findPhoto(ctx context.Context, queries *postgres.Queries, accountID, photoID uuid.UUID) (*records.Record, error) {
	return findRecord(ctx, queries, accountID, photoID, func(entity records.Entity) bool { return entity.Definition().IsPhoto })
}

// findRecord returns nil if the account has neither a record nor a tombstone with recordID and a matching entity.
func findRecord(
	ctx context.Context, queries *postgres.Queries, accountID, recordID uuid.UUID, isMatch func(records.Entity) bool,
) (*records.Record, error) {
	candidates, err := queries.ListRecords(ctx, accountID, []uuid.UUID{recordID})
	for _, record := range candidates {
		if isMatch(record.Entity) {
			return record, nil
		}
	}
	return nil, err
}

// createStorageKey is unique to one upload attempt, so removing a failed attempt's object cannot affect another's.
func createStorageKey(accountID uuid.UUID) string {
	return buildAccountPrefix(accountID) + uuid.NewString() + ".jpg"
}

func buildAccountPrefix(accountID uuid.UUID) string {
	return fmt.Sprintf("photos/%s/", accountID)
}

func getStorageKey(livePhoto *records.Record) (storageKey string, err error) {
	err = livePhoto.Fields.Get("storageKey").Decode(&storageKey)
	return storageKey, err
}

func buildThumbnailKey(storageKey string) string {
	return trimExtension(storageKey) + ".thumbnail.jpg"
}

func trimExtension(storageKey string) string {
	return strings.TrimSuffix(storageKey, ".jpg")
}
