// Package export builds a ZIP archive of everything that an account has stored.
package export

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres"
)

const (
	tokenLifetime = 5 * time.Minute
	// maxSnapshotCount limits the database connections that exports take from sync.
	maxSnapshotCount = 2
	snapshotTimeout  = 2 * time.Minute
)

// Service issues export tokens and opens the archives that they refer to.
type Service struct {
	db                *postgres.DB
	storage           media.ObjectStorage
	snapshotSemaphore *semaphore.Weighted
	now               func() time.Time
}

// NewService returns a Service that reads photos from storage.
func NewService(db *postgres.DB, storage media.ObjectStorage, now func() time.Time) *Service {
	return &Service{db: db, storage: storage, snapshotSemaphore: semaphore.NewWeighted(maxSnapshotCount), now: now}
}

// CreateToken returns a token that is valid for tokenLifetime. It can be used more than once, because a browser and
// its download manager each request the URL.
func (s *Service) CreateToken(ctx context.Context, accountID uuid.UUID) (string, error) {
	token := rand.Text()
	if err := s.db.CreateExportToken(ctx, accountID, hashToken(token), s.now().Add(tokenLifetime)); err != nil {
		return "", err
	}
	return token, nil
}

// DeleteExpiredTokens deletes the tokens that can no longer be used.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	return s.db.DeleteExpiredExportTokens(ctx, s.now())
}

// OpenArchive copies the records of the token's account to temporary files, so that a slow download holds neither
// memory nor a database connection. The caller closes the Archive.
func (s *Service) OpenArchive(ctx context.Context, token string) (*Archive, error) {
	ctx, cancel := context.WithTimeout(ctx, snapshotTimeout)
	defer cancel()

	accountID, err := s.db.GetExportAccountID(ctx, hashToken(token), s.now())
	if err != nil {
		return nil, err
	}
	if err := s.snapshotSemaphore.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for other exports: %w", err)
	}
	defer s.snapshotSemaphore.Release(1)

	directory, err := os.MkdirTemp("", "lashfolio-export-")
	if err != nil {
		return nil, fmt.Errorf("create export directory: %w", err)
	}
	archive := &Archive{directory: directory, storage: s.storage, createdAt: s.now()}
	err = s.db.ReadSnapshot(ctx, accountID, func(snapshot postgres.Snapshot) error {
		return archive.saveSnapshot(ctx, snapshot)
	})
	if err != nil {
		return nil, errors.Join(err, archive.Close())
	}
	return archive, nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
