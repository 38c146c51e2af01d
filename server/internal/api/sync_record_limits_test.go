package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

// insertUnknownDeletes gives each account the tombstones of tombstoneCount ids that it never had.
func insertUnknownDeletes(server *apitest.Server, tombstoneCount int) {
	server.RunStatement(`
		WITH account AS (UPDATE accounts SET revision = revision + $1 RETURNING id, revision)
		INSERT INTO records (account_id, entity, id, revision, created_at, updated_at, deleted_at)
		SELECT id, 'photo', gen_random_uuid(), generate_series(revision - $1 + 1, revision), now(), now(), now() FROM account`,
		tombstoneCount)
}

func TestAccountIsLimitedTo200SavedMaps(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignInAsPro("anna")
	device.ApplyChanges(apitest.NewChanges(199, apitest.NewSavedMapCreate)...)

	results := device.PushChanges(apitest.NewSavedMapCreate(), apitest.NewSavedMapCreate())

	assert.Equal(t, []string{"applied", "record_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestClientIsLimitedTo200PatchTests(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientIDs := createClients(device, 2)
	device.ApplyChanges(apitest.NewChanges(200, func() apitest.Change { return apitest.NewPatchTestCreate(clientIDs[0]) })...)

	results := device.PushChanges(apitest.NewPatchTestCreate(clientIDs[0]), apitest.NewPatchTestCreate(clientIDs[1]))

	assert.Equal(t, []string{"record_limit_exceeded", "applied"}, apitest.ListOutcomes(results))
}

func TestAccountIsLimitedTo10000DeletesOfUnknownIDs(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	insertUnknownDeletes(server, 9999)

	results := device.PushChanges(apitest.NewDelete("client", uuid.NewString()), apitest.NewDelete("lashSet", uuid.NewString()))

	assert.Equal(t, []string{"applied", "record_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestCreateUnderADeletedClientCountsAsADeleteOfAnUnknownID(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewDelete("client", clientID))
	insertUnknownDeletes(server, 9999)
	device.ApplyChanges(apitest.NewLashSetCreate(clientID))

	results := device.PushChanges(apitest.NewLashSetCreate(clientID))

	assert.Equal(t, []string{"record_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestLiveRecordCanBeDeletedAtTheLimitOfUnknownDeletes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	insertUnknownDeletes(server, 10_000)

	results := device.PushChanges(apitest.NewDelete("client", clientID))

	assert.Equal(t, []string{"applied"}, apitest.ListOutcomes(results))
}
