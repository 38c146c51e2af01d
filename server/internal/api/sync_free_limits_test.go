package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

func createClients(device *apitest.Device, clientCount int) (clientIDs []string) {
	for range clientCount {
		clientIDs = append(clientIDs, device.CreateRecord(apitest.NewClientCreate()))
	}
	return clientIDs
}

func createLashSets(device *apitest.Device, clientID string, lashSetCount int) (lashSetIDs []string) {
	for range lashSetCount {
		lashSetIDs = append(lashSetIDs, device.CreateRecord(apitest.NewLashSetCreate(clientID)))
	}
	return lashSetIDs
}

func TestFreePlanRejectsTheSixthClient(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	createClients(device, 4)

	results := device.PushChanges(apitest.NewClientCreate(), apitest.NewClientCreate())

	assert.Equal(t, []string{"applied", "free_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestFreePlanRejectsTheEleventhSetOfAClient(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	createLashSets(device, clientID, 9)

	results := device.PushChanges(apitest.NewLashSetCreate(clientID), apitest.NewLashSetCreate(clientID))

	assert.Equal(t, []string{"applied", "free_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestSetLimitCountsOnlyTheSetsOfOneClient(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientIDs := createClients(device, 2)
	createLashSets(device, clientIDs[0], 9)

	results := device.PushChanges(
		apitest.NewLashSetCreate(clientIDs[1]),
		apitest.NewPatchTestCreate(clientIDs[0]),
		apitest.NewLashSetCreate(clientIDs[0]),
	)

	assert.Equal(t, []string{"applied", "applied", "applied"}, apitest.ListOutcomes(results))
}

func TestDeletedSetDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	lashSetIDs := createLashSets(device, clientID, 10)

	results := device.PushChanges(apitest.NewDelete("lashSet", lashSetIDs[0]), apitest.NewLashSetCreate(clientID))

	assert.Equal(t, []string{"applied", "applied"}, apitest.ListOutcomes(results))
}

func TestDeletingAnUnknownClientDoesNotLowerTheCount(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	createClients(device, 5)

	results := device.PushChanges(apitest.NewDelete("client", uuid.NewString()), apitest.NewClientCreate())

	assert.Equal(t, []string{"applied", "free_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestRejectedClientIsAppliedAfterADeletion(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientIDs := createClients(device, 5)
	sixthClient := apitest.NewClientCreate()
	require.Equal(t, []string{"free_limit_exceeded"}, apitest.ListOutcomes(device.PushChanges(sixthClient)))

	device.ApplyChanges(apitest.NewDelete("client", clientIDs[0]))
	device.ApplyChanges(sixthClient)

	assert.Contains(t, listLiveRecordIDs(device), sixthClient.EntityID)
}

func TestRejectedRecordsAreAppliedAfterAnUpgrade(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := createClients(device, 5)[0]
	createLashSets(device, clientID, 10)
	changes := []apitest.Change{apitest.NewClientCreate(), apitest.NewLashSetCreate(clientID)}
	require.Equal(t, []string{"free_limit_exceeded", "free_limit_exceeded"}, apitest.ListOutcomes(device.PushChanges(changes...)))

	server.SetPro(device, true)
	device.ApplyChanges(changes...)

	assert.Len(t, listLiveRecordIDs(device), 17)
}

func TestLapsedAccountCanEditRecordsBeyondTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	server.SetPro(device, true)
	clientID := createClients(device, 7)[6]
	server.SetPro(device, false)

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z", apitest.Object{"name": "Edited"}))

	assert.Equal(t, "Edited", device.PullRecords()[clientID]["name"])
}

func TestLapsedAccountCannotCreateWhileItIsStillAtTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	server.SetPro(device, true)
	clientIDs := createClients(device, 9)
	server.SetPro(device, false)

	results := device.PushChanges(apitest.NewDelete("client", clientIDs[0]), apitest.NewClientCreate())

	assert.Equal(t, []string{"applied", "free_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestConcurrentPushesCannotExceedTheLimits(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	devices := []*apitest.Device{server.SignIn("anna"), server.StartReplica().SignIn("anna")}
	clientID := devices[0].CreateRecord(apitest.NewClientCreate())

	var pushes []func() []openapi.ChangeResult
	for index := range 24 {
		pushes = append(pushes, devices[index%2].StartPush(apitest.NewClientCreate(), apitest.NewLashSetCreate(clientID)))
	}
	outcomeCounts := map[string]int{}
	for _, waitForResults := range pushes {
		for _, outcome := range apitest.ListOutcomes(waitForResults()) {
			outcomeCounts[outcome]++
		}
	}

	assert.Equal(t, map[string]int{"applied": 14, "free_limit_exceeded": 34}, outcomeCounts)
	assert.Equal(t, 5, server.CountRecords("client"))
	assert.Equal(t, 10, server.CountRecords("lashSet"))
}
