package postgres_test

import (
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

func TestDownMigrationsDropEveryTable(t *testing.T) {
	t.Parallel()
	pool, err := pgxpool.New(t.Context(), postgrestest.CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		_, err = pool.Exec(t.Context(), string(statements))
		require.NoError(t, err, fileName)
	}

	var tableNames []string
	row := pool.QueryRow(t.Context(), "SELECT array_agg(tablename) FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, row.Scan(&tableNames))
	assert.Equal(t, []string{"schema_migrations"}, tableNames)
}
