package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func listLiveRecordIDs(device *apitest.Device) []string {
	var recordIDs []string
	for recordID, record := range device.PullRecords() {
		if record["deletedAt"] == nil {
			recordIDs = append(recordIDs, recordID)
		}
	}
	return recordIDs
}

func TestTombstoneHoldsOnlyIDsAndTimestamps(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	lashSetID := device.CreateRecord(apitest.NewLashSetCreate(clientID))

	device.ApplyChanges(apitest.NewDelete("lashSet", lashSetID))

	assert.Equal(t, apitest.Object{
		"id":        lashSetID,
		"clientId":  clientID,
		"createdAt": "2026-09-14T09:00:00.000Z",
		"updatedAt": "2026-09-14T12:00:00.000Z",
		"deletedAt": "2026-09-14T12:00:00.000Z",
	}, device.PullRecords()[lashSetID])
}

func TestDeleteRemovesTheFieldsFromTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	device.ApplyChanges(apitest.NewDelete("client", device.CreateRecord(apitest.NewClientCreate())))

	var row string
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT records::text FROM records").Scan(&row))
	assert.NotContains(t, row, "Mara")
}

func TestDeletingAClientDeletesOnlyItsChildren(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewLashSetCreate(clientID), apitest.NewPatchTestCreate(clientID))
	otherClientID := device.CreateRecord(apitest.NewClientCreate())
	otherLashSetID := device.CreateRecord(apitest.NewLashSetCreate(otherClientID))

	device.ApplyChanges(apitest.NewDelete("client", clientID))

	assert.ElementsMatch(t, []string{otherClientID, otherLashSetID}, listLiveRecordIDs(device))
}

func TestDeleteClientRouteSendsTombstonesToOtherDevices(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewLashSetCreate(clientID))
	cursor := device.PullPage("").Cursor

	device.SendRequest(http.MethodDelete, "/clients/"+clientID, nil).RequireStatus(http.StatusNoContent)

	page := device.PullPage(cursor)
	require.Len(t, page.Records(), 2)
	assert.Equal(t, "2026-09-14T12:00:00.000Z", page.Clients[0]["deletedAt"])
	assert.Equal(t, "2026-09-14T12:00:00.000Z", page.LashSets[0]["deletedAt"])
}

func TestDeleteClientRouteRejectsAMalformedID(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	device.SendRequest(http.MethodDelete, "/clients/mara", nil).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestDeleteReachesAChildCreatedInTheSamePush(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	client := apitest.NewClientCreate()

	device.ApplyChanges(client, apitest.NewLashSetCreate(client.EntityID), apitest.NewDelete("client", client.EntityID))

	assert.Len(t, device.PullRecords(), 2)
	assert.Empty(t, listLiveRecordIDs(device))
}

func TestLaterChangesLeaveATombstoneAsItIs(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewDelete("client", clientID))
	tombstone := device.PullRecords()[clientID]
	server.Clock.Advance(time.Minute)

	device.ApplyChanges(
		apitest.NewUpdate("client", clientID, "2026-09-14T12:01:00.000Z", apitest.Object{"name": "Renamed"}),
		apitest.NewUpdate("client", clientID, "2026-09-14T12:01:00.000Z", apitest.Object{"email": "invalid"}),
		apitest.NewDelete("client", clientID),
	)

	assert.Equal(t, tombstone, device.PullRecords()[clientID])
}

func TestNewChildOfADeletedClientBecomesATombstone(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewDelete("client", clientID))

	lashSetID := device.CreateRecord(apitest.NewLashSetCreate(clientID))

	assert.Equal(t, "2026-09-14T12:00:00.000Z", device.PullRecords()[lashSetID]["deletedAt"])
}

func TestDeletingAnUnknownIDLeavesATombstone(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	for _, entity := range []string{"client", "lashSet", "patchTest", "savedMap", "photo", "formPhoto"} {
		recordID := uuid.NewString()

		device.ApplyChanges(apitest.NewDelete(entity, recordID))

		assert.Equal(t, apitest.Object{
			"id":        recordID,
			"createdAt": "2026-09-14T12:00:00.000Z",
			"updatedAt": "2026-09-14T12:00:00.000Z",
			"deletedAt": "2026-09-14T12:00:00.000Z",
		}, device.PullRecords()[recordID], entity)
	}
}

func TestCreateThatArrivesAfterItsDeleteRestoresNothing(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	client := apitest.NewClientCreate()
	device.ApplyChanges(apitest.NewDelete("client", client.EntityID))

	device.ApplyChanges(client)

	assert.Empty(t, listLiveRecordIDs(device))
}
