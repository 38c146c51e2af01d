// Package export builds a ZIP archive of everything that an account has stored.
package export

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

const (
	tokenLifetime = 5 * time.Minute
	// maxSnapshotCount limits the database connections that exports take from sync. One account can take half.
	maxSnapshotCount = 2 * records.MaxConcurrentExportCount
	snapshotTimeout  = 2 * time.Minute
)

// Service issues export tokens and writes the archives that they refer to.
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

// CreateToken returns a token that is valid for tokenLifetime, or until the session ends. It can be used more than
// once, because a browser and its download manager each request the URL.
func (s *Service) CreateToken(ctx context.Context, sessionID uuid.UUID) (string, error) {
	token := rand.Text()
	if err := s.db.CreateExportToken(ctx, sessionID, records.HashToken(token), s.now().Add(tokenLifetime)); err != nil {
		return "", err
	}
	return token, nil
}

// DeleteExpiredTokens deletes the tokens that can no longer be used.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	return s.db.DeleteExpiredExportTokens(ctx, s.now())
}

// GetAccountID returns the account of token. It fails with CodeRecordNotFound if the token is unknown or expired.
func (s *Service) GetAccountID(ctx context.Context, token string) (uuid.UUID, error) {
	return s.db.GetExportAccountID(ctx, records.HashToken(token), s.now())
}

// BuildFileName returns the name under which a browser saves an archive. A nil userDate means today in UTC.
func (s *Service) BuildFileName(userDate *time.Time) string {
	date := s.now().UTC()
	if userDate != nil {
		date = *userDate
	}
	return "lashfolio-" + date.Format(time.DateOnly) + ".zip"
}

// WriteArchive streams the account's ZIP to output. It first copies the records to temporary files, so that a slow
// download holds neither memory nor a database connection.
func (s *Service) WriteArchive(ctx context.Context, accountID uuid.UUID, output io.Writer) (err error) {
	accountArchive := &archive{filesByName: map[string]*os.File{}, storage: s.storage, createdAt: s.now()}
	defer func() { err = errors.Join(err, accountArchive.closeFiles()) }()

	if err := s.copyRecords(ctx, accountID, accountArchive); err != nil {
		return err
	}
	return accountArchive.writeZIP(ctx, output)
}

func (s *Service) copyRecords(ctx context.Context, accountID uuid.UUID, destination *archive) error {
	ctx, cancel := context.WithTimeout(ctx, snapshotTimeout)
	defer cancel()
	if err := s.snapshotSemaphore.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for other exports: %w", err)
	}
	defer s.snapshotSemaphore.Release(1)

	return s.db.ReadSnapshot(ctx, accountID, func(snapshot postgres.Snapshot) error {
		return destination.saveSnapshot(ctx, snapshot)
	})
}
