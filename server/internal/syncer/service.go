// Package syncer applies the changes that devices push, reads the pages that they pull, and tells them when to pull.
package syncer

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
)

// Service implements the sync protocol.
type Service struct {
	db           *postgres.DB
	parser       *changeParser
	cursorSecret []byte
	now          func() time.Time
}

// NewService returns a Service that validates changes against specification, and signs cursors with cursorSecret.
func NewService(
	db *postgres.DB, specification *openapi.Specification, cursorSecret string, now func() time.Time,
) (*Service, error) {
	parser, err := newChangeParser(specification, now)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, parser: parser, cursorSecret: []byte(cursorSecret), now: now}, nil
}

// PullRecords returns the page that follows the cursor in since. An empty since starts a first pull.
func (s *Service) PullRecords(ctx context.Context, accountID uuid.UUID, since string) (*records.Page, error) {
	cursor, err := parseCursor(since)
	if err != nil {
		return nil, err
	}
	return s.db.ReadPage(ctx, accountID, cursor)
}

// DeleteExpiredChangeIDs deletes the change ids that were applied more than changeIDLifetime ago.
func (s *Service) DeleteExpiredChangeIDs(ctx context.Context) error {
	return s.db.DeleteExpiredChangeIDs(ctx, s.now())
}
