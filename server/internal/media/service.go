// Package media stores the photos of sets in a private bucket, each with a thumbnail.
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

// OpenPhoto returns the JPEG of a live photo of the account, or its thumbnail.
func (s *Service) OpenPhoto(ctx context.Context, accountID, photoID uuid.UUID, isThumbnail bool) (Object, error) {
	errNotFound := records.Errorf(records.CodeRecordNotFound, "photo %s does not exist", photoID)
	photo, err := findRecord(ctx, &s.db.Queries, accountID, records.Key{Entity: records.EntityPhoto, ID: photoID})
	if err != nil {
		return Object{}, err
	}
	if photo == nil || photo.IsDeleted() {
		return Object{}, errNotFound
	}

	key := getStorageKey(photo)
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

// findRecord returns nil if the account has neither a record nor a tombstone at key.
func findRecord(ctx context.Context, queries *postgres.Queries, accountID uuid.UUID, key records.Key) (*records.Record, error) {
	candidates, err := queries.ListRecords(ctx, accountID, []uuid.UUID{key.ID})
	for _, record := range candidates {
		if record.Key == key {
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

func getStorageKey(livePhoto *records.Record) string {
	return livePhoto.Fields["storageKey"].(string)
}

func buildThumbnailKey(storageKey string) string {
	return trimExtension(storageKey) + ".thumbnail.jpg"
}

func trimExtension(storageKey string) string {
	return strings.TrimSuffix(storageKey, ".jpg")
}
