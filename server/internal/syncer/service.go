// Package syncer applies the changes that devices push, reads the pages that they pull, and tells them when to pull.
package syncer

import (
	"context"
	"time"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
)

// Service implements the sync protocol.
type Service struct {
	db            *postgres.DB
	specification *openapi.Specification
	now           func() time.Time
}

// NewService returns a Service that validates changes against specification.
func NewService(db *postgres.DB, specification *openapi.Specification, now func() time.Time) *Service {
	return &Service{db: db, specification: specification, now: now}
}

// DeleteExpiredChangeIDs deletes the change ids that were applied more than changeIDLifetime ago.
func (s *Service) DeleteExpiredChangeIDs(ctx context.Context) error {
	return s.db.DeleteExpiredChangeIDs(ctx, s.now())
}
