package api_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/records"
)

// multiChunkRecordCount is more than the server reads in one query, so it has to continue from a scan key.
const multiChunkRecordCount = 105

// createTwoPagesOfRecords creates a client with 600 sets, and returns the client's id and the ids of the sets.
func createTwoPagesOfRecords(server *apitest.Server, device *apitest.Device) (clientID string, setIDs []string) {
	server.SetPro(device, true)
	clientID = device.CreateRecord(apitest.NewClientCreate())
	changes := apitest.NewChanges(600, func() apitest.Change { return apitest.NewLashSetCreate(clientID) })
	for batch := range slices.Chunk(changes, 500) {
		device.ApplyChanges(batch...)
	}
	return clientID, listEntityIDs(changes)
}

func listEntityIDs(changes []apitest.Change) []string {
	entityIDs := make([]string, len(changes))
	for index, change := range changes {
		entityIDs[index] = change.EntityID
	}
	return entityIDs
}

func listValues(objects []apitest.Object, property string) []string {
	values := make([]string, len(objects))
	for index, object := range objects {
		values[index] = object[property].(string)
	}
	return values
}

func TestFirstPullOfANewAccountIsEmpty(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	page := device.PullPage("")

	assert.Empty(t, page.Records())
	assert.False(t, page.HasMore)
	assert.Equal(t, device.User, page.User)
}

func TestFirstPullStartsWithTheClients(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	createTwoPagesOfRecords(server, device)
	newestClientID := device.CreateRecord(apitest.NewClientCreate())

	page := device.PullPage("")

	assert.Contains(t, listValues(page.Clients, "id"), newestClientID)
}

func TestFirstPullReturnsPatchTestsBeforeSets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID, _ := createTwoPagesOfRecords(server, device)
	device.ApplyChanges(apitest.NewPatchTestCreate(clientID))

	assert.Len(t, device.PullPage("").PatchTests, 1)
}

func TestFirstPullGroupsTheSetsOfEachClient(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientIDs := []string{device.CreateRecord(apitest.NewClientCreate()), device.CreateRecord(apitest.NewClientCreate())}
	for range 3 {
		device.ApplyChanges(apitest.NewLashSetCreate(clientIDs[0]), apitest.NewLashSetCreate(clientIDs[1]))
	}

	page := device.PullPage("")

	assert.ElementsMatch(t, clientIDs, slices.Compact(listValues(page.LashSets, "clientId")))
}

func TestFirstPullContinuesWithinTheSetsOfOneClient(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	_, setIDs := createTwoPagesOfRecords(server, device)

	firstPage := device.PullPage("")
	secondPage := device.PullPage(firstPage.Cursor)

	assert.Equal(t, setIDs, listValues(slices.Concat(firstPage.LashSets, secondPage.LashSets), "id"))
	assert.False(t, secondPage.HasMore)
}

func TestFirstPullReturnsALaterEditOfAScannedRecord(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID, _ := createTwoPagesOfRecords(server, device)
	cursor := device.PullPage("").Cursor

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z", apitest.Object{"name": "Edited"}))

	assert.Equal(t, []string{"Edited"}, listValues(device.PullPage(cursor).Clients, "name"))
}

func TestFirstPullReturnsARecordOnceIfItChangesBeforeItIsScanned(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	_, setIDs := createTwoPagesOfRecords(server, device)
	cursor := device.PullPage("").Cursor

	device.ApplyChanges(apitest.NewDelete("lashSet", setIDs[550]))

	assert.ElementsMatch(t, setIDs[499:], listValues(device.PullPage(cursor).LashSets, "id"))
}

func TestFirstPullReturnsEachTombstoneWithoutAParentOnce(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	changes := apitest.NewChanges(multiChunkRecordCount, func() apitest.Change {
		return apitest.NewDelete("lashSet", uuid.NewString())
	})
	device.ApplyChanges(changes...)

	assert.ElementsMatch(t, listEntityIDs(changes), listValues(device.PullPage("").LashSets, "id"))
}

func TestFirstPullReturnsEachPatchTestOnce(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	changes := apitest.NewChanges(multiChunkRecordCount, func() apitest.Change { return apitest.NewPatchTestCreate(clientID) })
	device.ApplyChanges(changes...)

	assert.Equal(t, listEntityIDs(changes), listValues(device.PullPage("").PatchTests, "id"))
}

func TestFirstPullReturnsEachPhotoOnce(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	var photoIDs []string
	for len(photoIDs) < multiChunkRecordCount {
		setID := device.CreateRecord(apitest.NewLashSetCreate(clientID))
		for range records.MaxPhotoCountPerSet {
			photoIDs = append(photoIDs, device.UploadPhoto(device.NewUpload(setID)).ID.String())
		}
	}

	assert.ElementsMatch(t, photoIDs, listValues(device.PullPage("").Photos, "id"))
}

func TestFirstPullReturnsARecordWithTheLowestID(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	change := apitest.NewClientCreate()
	change.EntityID = uuid.Nil.String()
	device.ApplyChanges(change)

	assert.Len(t, device.PullPage("").Clients, 1)
}

func TestFirstPullThatFillsItsPageEndsWithAnEmptyPage(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignInAsPro("anna")
	device.ApplyChanges(apitest.NewChanges(500, apitest.NewClientCreate)...)

	firstPage := device.PullPage("")
	secondPage := device.PullPage(firstPage.Cursor)

	require.Len(t, firstPage.Clients, 500)
	assert.Empty(t, secondPage.Records())
	assert.False(t, secondPage.HasMore)
}
