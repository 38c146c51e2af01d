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

// newDeleteAt returns a delete that fails if anything under its record is newer than clockTime.
func newDeleteAt(entity, entityID, clockTime string) apitest.Change {
	change := apitest.NewDelete(entity, entityID)
	change.UnmodifiedSince = formatTime(clockTime)
	return change
}

func TestDeleteThatIsOlderThanWorkUnderItsRecordIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	laterTimestamps := apitest.Object{"createdAt": formatTime("11:00"), "updatedAt": formatTime("11:00")}

	for name, addWork := range map[string]func(device *apitest.Device, clientID, setID string){
		"an edit of the client": func(device *apitest.Device, clientID, _ string) {
			device.ApplyChanges(newClientEdit(clientID, "11:00", "notes", nil, "Wispy"))
		},
		"an allergy edit that lost": func(device *apitest.Device, clientID, _ string) {
			device.ApplyChanges(
				newAllergyEdit(clientID, "09:30", newUnflagged(nil), newFlagged("Latex")),
				newAllergyEdit(clientID, "11:00", newUnflagged(nil), newUnflagged("Eyes water")))
		},
		"an edit of a set": func(device *apitest.Device, _, setID string) {
			device.ApplyChanges(apitest.NewUpdate("lashSet", setID, formatTime("11:00"), apitest.Object{"glue": "Sky"}))
		},
		"a new patch test": func(device *apitest.Device, clientID, _ string) {
			device.ApplyChanges(apitest.NewPatchTestCreate(clientID).WithPayload(laterTimestamps))
		},
		"a photo": func(device *apitest.Device, _, setID string) { device.UploadPhoto(device.NewUpload(setID)) },
		"a form photo": func(device *apitest.Device, clientID, _ string) {
			device.UploadPhoto(device.NewFormPhotoUpload(clientID))
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := apitest.NewClient(t, server.URL).SignIn(name)
			clientID, setID := device.CreateClientWithSet()
			addWork(device, clientID, setID)
			liveRecordIDs := listLiveRecordIDs(device)

			results := device.PushChanges(newDeleteAt("client", clientID, "10:00"))

			assert.Equal(t, []string{"delete_outdated"}, apitest.ListOutcomes(results))
			assert.ElementsMatch(t, liveRecordIDs, listLiveRecordIDs(device))
		})
	}
}

func TestDeleteThatIsAsNewAsAllWorkIsFinal(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, setID := device.CreateClientWithSet()
	upload := device.NewUpload(setID)
	upload.CreatedAt = formatTime("10:00")
	device.UploadPhoto(upload)

	device.ApplyChanges(newDeleteAt("client", clientID, "10:00"))

	assert.Empty(t, listLiveRecordIDs(device))
}

func TestDeletedChildDoesNotOutdateADelete(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, setID := device.CreateClientWithSet()

	device.ApplyChanges(newDeleteAt("lashSet", setID, "10:00"), newDeleteAt("client", clientID, "10:01"))

	assert.Empty(t, listLiveRecordIDs(device))
}

func TestPullReturnsTheRecordOfAnOutdatedDelete(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, _ := device.CreateClientWithSet()
	cursor := device.PullPage("").Cursor

	device.PushChanges(newDeleteAt("client", clientID, "08:00"))

	assert.Equal(t, []string{clientID}, listValues(device.PullPage(cursor).Clients, "id"))
}

func TestOutdatedDeleteStaysRejectedAfterTheNewerWorkIsGone(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, setID := device.CreateClientWithSet()
	device.UploadPhoto(device.NewUpload(setID))
	outdatedDelete := newDeleteAt("client", clientID, "10:00")
	device.PushChanges(outdatedDelete)
	device.ApplyChanges(apitest.NewDelete("lashSet", setID))

	results := device.PushChanges(outdatedDelete)

	assert.Equal(t, []string{"delete_outdated"}, apitest.ListOutcomes(results))
}
