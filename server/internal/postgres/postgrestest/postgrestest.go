// Package postgrestest gives each test its own database on the PostgreSQL server that DATABASE_URL names.
package postgrestest

import (
	"context"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/postgres"
)

// CreateDatabase returns the URL of a migrated database that no other running test uses.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL := CreateEmptyDatabase(tb)
	require.NoError(tb, postgres.Migrate(databaseURL))
	return databaseURL
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL, err := sharedPool.acquireDatabase(tb.Context())
	require.NoError(tb, err)
	tb.Cleanup(func() {
		require.NoError(tb, sharedPool.releaseDatabase(context.WithoutCancel(tb.Context()), databaseURL))
	})
	return databaseURL
}

// CreateDatabaseFromDump is CreateEmptyDatabase followed by the SQL statements in the file at dumpPath.
func CreateDatabaseFromDump(tb testing.TB, dumpPath string) string {
	tb.Helper()
	dump, err := os.ReadFile(dumpPath)
	require.NoError(tb, err)
	databaseURL := CreateEmptyDatabase(tb)
	conn, err := pgx.Connect(tb.Context(), databaseURL)
	require.NoError(tb, err)
	_, err = conn.Exec(tb.Context(), string(dump))
	require.NoError(tb, err)
	require.NoError(tb, conn.Close(tb.Context()))
	return databaseURL
}

// OpenDB returns a pool that is closed when the test ends.
func OpenDB(tb testing.TB, databaseURL string) *postgres.DB {
	tb.Helper()
	db, err := postgres.Open(tb.Context(), postgres.Config{URL: databaseURL, MaxConnections: 4})
	require.NoError(tb, err)
	tb.Cleanup(db.Close)
	return db
}
