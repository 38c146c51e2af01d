package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

// insertLashSets gives a new client of the device's account 20,000 sets, without reading records. The planner's
// statistics do not learn of them.
func insertLashSets(server *apitest.Server, device *apitest.Device) {
	server.RunStatement("ALTER TABLE records SET (autovacuum_enabled = false)")
	server.RunStatement(`
		WITH account AS (UPDATE accounts SET revision = revision + 20000 RETURNING id, revision)
		INSERT INTO records (account_id, entity, id, parent_id, revision, created_at, updated_at, merge_state, fields)
		SELECT id, 'lashSet', gen_random_uuid(), $1, generate_series(revision - 19999, revision), now(), now(), '{}',
			'{"date": "2026-09-14", "type": "lift"}'
		FROM account`,
		device.CreateRecord(apitest.NewClientCreate()))
}

// insertClientsWithSets gives the device's account 1,000 clients with one set each, after the planner's statistics
// were taken from other accounts that have only one.
func insertClientsWithSets(server *apitest.Server, device *apitest.Device) {
	const insertClients = `
		WITH client AS (
			INSERT INTO records (account_id, entity, id, revision, created_at, updated_at, merge_state, fields)
			SELECT id, 'client', gen_random_uuid(), 2 * generate_series(1, $2::integer), now(), now(), '{}', '{"name": "Mara"}'
			FROM accounts WHERE email = $1
			RETURNING account_id, id, revision)
		INSERT INTO records (account_id, entity, id, parent_id, revision, created_at, updated_at, merge_state, fields)
		SELECT account_id, 'lashSet', gen_random_uuid(), id, revision + 1, now(), now(), '{}',
			'{"date": "2026-09-14", "type": "lift"}'
		FROM client`
	server.RunStatement(`
		ALTER TABLE records SET (autovacuum_enabled = false);
		INSERT INTO accounts (subject, email, pro_checked_at, created_at)
		SELECT generate_series(1, 1000), 'other@example.com', now(), now()`)
	server.RunStatement(insertClients, "other@example.com", 1)
	server.RunStatement("ANALYZE records")
	server.RunStatement(insertClients, device.User.Email, 1000)
}

// countRowsRead stops the server, because a connection reports its statistics when it ends.
func countRowsRead(t *testing.T, server *apitest.Server) (rowCount int) {
	t.Helper()
	server.Stop()
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		require.NoError(collector, server.Pool.QueryRow(t.Context(), `
			SELECT seq_tup_read + (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes WHERE relname = 'records')
			FROM pg_stat_user_tables
			WHERE relname = 'records' AND NOT EXISTS (
				SELECT FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid())`).
			Scan(&rowCount))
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
	insertLashSets(server, device)

	pushLashSetsAndDeleteTheirClient(300)

	assert.Less(t, countRowsRead(t, server), 3000)
}

func TestFirstPullReadsOnlyItsPagesOfALargeAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	// After five runs PostgreSQL caches a statement's plan, which it here chooses for an empty table.
	for range 6 {
		device.PullPage("")
	}
	insertLashSets(server, device)

	device.PullPage(device.PullPage("").Cursor)

	assert.Less(t, countRowsRead(t, server), 1500)
}

func TestLaterPullDoesNotScanALargeAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	cursor := device.PullPage("").Cursor
	insertLashSets(server, device)

	device.PullPage(cursor)

	assert.Less(t, countRowsRead(t, server), 1000)
}

func TestExportDoesNotScanTheClientsForEachSet(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	insertClientsWithSets(server, device)

	server.SendRequest(http.MethodGet, device.CreateExportURL(), nil).RequireStatus(http.StatusOK)

	assert.Less(t, countRowsRead(t, server), 20_000)
}

func TestAccountDeletionDoesNotScanTheSetsForEachClient(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	insertClientsWithSets(server, device)

	device.DeleteAccount()

	assert.Less(t, countRowsRead(t, server), 20_000)
}
