package postgres_test

import (
	"fmt"
	"io/fs"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/postgres/postgrestest"
	"lashfolio/server/migrations"
)

func TestReplicasCanMigrateTogether(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error { return postgres.Migrate(databaseURL) })
	}

	assert.NoError(t, replicas.Wait())
}

// createDatabaseAtVersion applies the first appliedCount migrations, and records version as the first release did.
func createDatabaseAtVersion(t *testing.T, appliedCount, version int, isDirty bool) (databaseURL string, pool *pgxpool.Pool) {
	t.Helper()
	databaseURL = postgrestest.CreateEmptyDatabase(t)
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	for _, fileName := range fileNames[:appliedCount] {
		runMigrationFile(t, pool, fileName)
	}
	_, err = pool.Exec(t.Context(), fmt.Sprintf(`
		CREATE TABLE schema_migrations (version bigint PRIMARY KEY, dirty boolean NOT NULL);
		INSERT INTO schema_migrations VALUES (%d, %t)`, version, isDirty))
	require.NoError(t, err)
	return databaseURL, pool
}

func runMigrationFile(t *testing.T, pool *pgxpool.Pool, fileName string) {
	t.Helper()
	statements, err := migrations.Files.ReadFile(fileName)
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), string(statements))
	require.NoError(t, err, fileName)
}

func requireLatestVersion(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	var version int
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version))
	require.Len(t, fileNames, version)
}

func TestMigrationThatLosesItsConnectionIsRepeatedByNextStart(t *testing.T) {
	t.Parallel()
	databaseURL, pool := createDatabaseAtVersion(t, 7, 7, false)
	lock := postgrestest.LockTable(t, databaseURL, "schema_migrations")
	var firstStart errgroup.Group
	firstStart.Go(func() error { return postgres.Migrate(databaseURL) })
	lock.WaitForBlockedWrite()
	endOutage := postgrestest.StartOutage(t, databaseURL)
	require.Error(t, firstStart.Wait())
	endOutage()
	pool.Reset()

	require.NoError(t, postgres.Migrate(databaseURL))

	requireLatestVersion(t, pool)
}

func TestMigrationKeepsRecordThatFirstReleaseIsWriting(t *testing.T) {
	t.Parallel()
	databaseURL, pool := createDatabaseAtVersion(t, 8, 8, false)
	push := postgrestest.HoldLocks(t, databaseURL, `
		INSERT INTO accounts (subject, email, pro_checked_at, created_at) VALUES ('anna', 'anna@example.com', now(), now());
		INSERT INTO clients (account_id, id, revision, created_at, updated_at, field_updated_at, name)
		SELECT id, gen_random_uuid(), 1, now(), now(), '{}', 'Mara Vint' FROM accounts`)
	var start errgroup.Group
	start.Go(func() error { return postgres.Migrate(databaseURL) })
	push.WaitForBlockedWrite()

	push.Release()

	require.NoError(t, start.Wait())
	var name string
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT fields->>'name' FROM records").Scan(&name))
	assert.Equal(t, "Mara Vint", name)
}

func TestVersionThatFirstReleaseLeftDirtyIsRepaired(t *testing.T) {
	t.Parallel()
	for version := 1; version <= 7; version++ {
		for outcome, appliedCount := range map[string]int{"rolled back": version - 1, "committed": version} {
			t.Run(fmt.Sprintf("migration %d %s", version, outcome), func(t *testing.T) {
				t.Parallel()
				databaseURL, pool := createDatabaseAtVersion(t, appliedCount, version, true)

				require.NoError(t, postgres.Migrate(databaseURL))

				requireLatestVersion(t, pool)
			})
		}
	}
}

func TestSchemaNewerThanBinaryIsRefused(t *testing.T) {
	t.Parallel()
	databaseURL, _ := createDatabaseAtVersion(t, 0, 9999, false)

	require.ErrorContains(t, postgres.Migrate(databaseURL), "version 9999")
}

func TestDownMigrationsDropEveryTable(t *testing.T) {
	t.Parallel()
	// Migration 9 refuses to be reverted, because that would lose records.
	_, pool := createDatabaseAtVersion(t, 8, 8, false)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames[:8]) {
		runMigrationFile(t, pool, fileName)
	}

	var tableNames []string
	row := pool.QueryRow(t.Context(), "SELECT array_agg(tablename) FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, row.Scan(&tableNames))
	assert.Equal(t, []string{"schema_migrations"}, tableNames)
}
