package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

func newMove(entity, entityID, clientID, clockTime string) apitest.Change {
	return apitest.NewUpdate(entity, entityID, formatTime(clockTime), apitest.Object{"clientId": clientID})
}

func uploadFormPhoto(device *apitest.Device, clientID string) (photoID string) {
	upload := device.NewFormPhotoUpload(clientID)
	upload.CreatedAt = formatTime("09:00")
	return device.UploadPhoto(upload).ID.String()
}

func TestDeleteOfTheOldClientLeavesMovedRecords(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	oldClientID, setID := device.CreateClientWithSet()
	photoID := device.UploadPhoto(device.NewUpload(setID)).ID.String()
	patchTestID := device.CreateRecord(apitest.NewPatchTestCreate(oldClientID))
	formPhotoID := uploadFormPhoto(device, oldClientID)
	newClientID := device.CreateRecord(apitest.NewClientCreate())

	device.ApplyChanges(
		newMove("lashSet", setID, newClientID, "10:00"),
		newMove("patchTest", patchTestID, newClientID, "10:00"),
		newMove("formPhoto", formPhotoID, newClientID, "10:00"),
		newDeleteAt("client", oldClientID, "10:01"))

	assert.ElementsMatch(t, []string{newClientID, setID, photoID, patchTestID, formPhotoID}, listLiveRecordIDs(device))
}

func TestDeleteOfTheNewClientTakesAMovedSetAndItsPhotos(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	oldClientID, setID := device.CreateClientWithSet()
	device.UploadPhoto(device.NewUpload(setID))
	newClientID := device.CreateRecord(apitest.NewClientCreate())

	device.ApplyChanges(newMove("lashSet", setID, newClientID, "10:00"), apitest.NewDelete("client", newClientID))

	assert.Equal(t, []string{oldClientID}, listLiveRecordIDs(device))
}

func TestNewestMoveWins(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	_, setID := device.CreateClientWithSet()
	clientIDs := createClients(device, 2)

	device.ApplyChanges(newMove("lashSet", setID, clientIDs[0], "10:01"), newMove("lashSet", setID, clientIDs[1], "10:00"))

	assert.Equal(t, clientIDs[0], device.PullRecords()[setID]["clientId"])
}

func TestMoveToADeletedClientIsIgnored(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, setID := device.CreateClientWithSet()
	deletedClientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewDelete("client", deletedClientID))

	device.ApplyChanges(newMove("lashSet", setID, deletedClientID, "10:00").WithPayload(apitest.Object{"glue": "Sky"}))

	assert.Subset(t, device.PullRecords()[setID], apitest.Object{"clientId": clientID, "glue": "Sky", "deletedAt": nil})
}

func TestMoveToAClientThatTheAccountDoesNotHaveIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	_, setID := device.CreateClientWithSet()
	foreignClientID := server.SignIn("bella").CreateRecord(apitest.NewClientCreate())

	results := device.PushChanges(newMove("lashSet", setID, uuid.NewString(), "10:00"), newMove("lashSet", setID, foreignClientID, "10:00"))

	assert.Equal(t, []string{"parent_not_found", "parent_not_found"}, apitest.ListOutcomes(results))
}

func TestMoveCannotExceedTheFreeSetLimit(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientIDs := createClients(device, 2)
	setIDs := createLashSets(device, clientIDs[0], 2)
	createLashSets(device, clientIDs[1], 9)

	results := device.PushChanges(newMove("lashSet", setIDs[0], clientIDs[1], "10:00"), newMove("lashSet", setIDs[1], clientIDs[1], "10:00"))

	assert.Equal(t, []string{"applied", "free_limit_exceeded"}, apitest.ListOutcomes(results))
}

func TestMoveMakesRoomAtTheOldClient(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientIDs := createClients(device, 2)
	setIDs := createLashSets(device, clientIDs[0], 10)

	results := device.PushChanges(newMove("lashSet", setIDs[0], clientIDs[1], "10:00"), apitest.NewLashSetCreate(clientIDs[0]))

	assert.Equal(t, []string{"applied", "applied"}, apitest.ListOutcomes(results))
}

func TestMoveCannotExceed12FormPhotos(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignInAsPro("anna")
	clientIDs := createClients(device, 2)
	for range 12 {
		uploadFormPhoto(device, clientIDs[1])
	}

	results := device.PushChanges(newMove("formPhoto", uploadFormPhoto(device, clientIDs[0]), clientIDs[1], "10:00"))

	assert.Equal(t, []string{"photo_limit_exceeded"}, apitest.ListOutcomes(results))
}
