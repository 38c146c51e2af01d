package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

// insertLashSets gives a new client of the device's account 20,000 sets, without reading lash_sets. The planner's
// statistics do not learn of them.
func insertLashSets(t *testing.T, server *apitest.Server, device *apitest.Device) {
	t.Helper()
	_, err := server.Pool.Exec(t.Context(), "ALTER TABLE lash_sets SET (autovacuum_enabled = false)")
	require.NoError(t, err)
	_, err = server.Pool.Exec(t.Context(), `
		WITH account AS (UPDATE accounts SET revision = revision + 20000 RETURNING id, revision)
		INSERT INTO lash_sets (account_id, id, client_id, revision, created_at, updated_at, field_updated_at, date, type)
		SELECT id, gen_random_uuid(), $1, generate_series(revision - 19999, revision), now(), now(), '{}', '2026-09-14', 'lift'
		FROM account`,
		device.CreateRecord(apitest.NewClientCreate()))
	require.NoError(t, err)
}

// countLashSetRowsRead stops the server, because a connection reports its statistics when it ends.
func countLashSetRowsRead(t *testing.T, server *apitest.Server) (rowCount int) {
	t.Helper()
	server.Stop()
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		require.NoError(collector, server.Pool.QueryRow(t.Context(), `
			SELECT seq_tup_read + (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes WHERE relname = 'lash_sets')
			FROM pg_stat_user_tables
			WHERE relname = 'lash_sets' AND NOT EXISTS (
				SELECT FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid())`,
		).Scan(&rowCount))
	}, apitest.Timeout, 5*time.Millisecond)
	return rowCount
}

func TestPushDoesNotScanALargeAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	server.SetPro(device, true)
	pushLashSetsAndDeleteTheirClient := func(lashSetCount int) {
		clientID := device.CreateRecord(apitest.NewClientCreate())
		device.ApplyChanges(apitest.NewChanges(lashSetCount, func() apitest.Change { return apitest.NewLashSetCreate(clientID) })...)
		device.ApplyChanges(apitest.NewDelete("client", clientID))
	}
	// After five runs PostgreSQL caches a statement's plan, which it here chooses for an almost empty table.
	for range 6 {
		pushLashSetsAndDeleteTheirClient(1)
	}
	insertLashSets(t, server, device)

	pushLashSetsAndDeleteTheirClient(300)

	assert.Less(t, countLashSetRowsRead(t, server), 3000)
}

func TestPullDoesNotScanALargeAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	insertLashSets(t, server, device)

	device.PullPage("")

	assert.Less(t, countLashSetRowsRead(t, server), 1000)
}
