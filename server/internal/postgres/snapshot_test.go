package postgres_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/postgres/postgrestest"
)

// readBesideSnapshot reads a snapshot of the account of subject, while one of anna's account is being read.
func readBesideSnapshot(t *testing.T, subject string, timeout time.Duration) error {
	t.Helper()
	db := postgrestest.OpenDB(t, postgrestest.CreateDatabase(t))
	anna, err := db.UpsertAccount(t.Context(), uuid.New(), "anna", "anna@example.com", time.Now())
	require.NoError(t, err)
	account, err := db.UpsertAccount(t.Context(), uuid.New(), subject, subject+"@example.com", time.Now())
	require.NoError(t, err)

	return db.ReadSnapshot(t.Context(), anna.ID, func(postgres.Snapshot) error {
		ctx, cancel := context.WithTimeout(t.Context(), timeout)
		defer cancel()
		return db.ReadSnapshot(ctx, account.ID, func(postgres.Snapshot) error { return nil })
	})
}

func TestSecondSnapshotOfOneAccountWaits(t *testing.T) {
	t.Parallel()
	require.ErrorIs(t, readBesideSnapshot(t, "anna", time.Second), context.DeadlineExceeded)
}

func TestSnapshotOfAnotherAccountDoesNotWait(t *testing.T) {
	t.Parallel()
	require.NoError(t, readBesideSnapshot(t, "bella", time.Minute))
}
