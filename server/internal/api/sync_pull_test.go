package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres/postgrestest"
)

func TestPullResponseMatchesTheSpecification(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewLashSetCreate(clientID), apitest.NewPatchTestCreate(clientID), apitest.NewSavedMapCreate())
	device.ApplyChanges(apitest.NewDelete("lashSet", device.CreateRecord(apitest.NewLashSetCreate(clientID))))
	device.UploadPhoto(device.NewFormPhotoUpload(clientID))
	supersedeText(device, clientID, "notes", "Wispy")
	specification, err := openapi.LoadSpecification()
	require.NoError(t, err)

	var body any
	device.SendRequest(http.MethodGet, "/sync", nil).Decode(&body)

	assert.NoError(t, specification.Validate("PullResponse", body))
}

func TestPullFillsTheFieldsThatACreateOmitted(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	clientID := device.CreateRecord(apitest.NewClientCreate())

	assert.Subset(t, device.PullRecords()[clientID], apitest.Object{"hasAllergy": false, "phone": nil, "deletedAt": nil})
}

func TestPullAtTheLatestCursorKeepsTheCursor(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	device.ApplyChanges(apitest.NewClientCreate())
	cursor := device.PullPage("").Cursor

	page := device.PullPage(cursor)

	assert.Empty(t, page.Records())
	assert.Equal(t, cursor, page.Cursor)
}

func TestPullReturnsAnOldEditThatWasPushedAfterTheCursor(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	deviceA, deviceB := server.SignIn("anna"), server.SignIn("anna")
	deviceB.ApplyChanges(apitest.NewClientCreate())
	cursor := deviceB.PullPage("").Cursor

	deviceA.ApplyChanges(apitest.NewClientCreate().WithPayload(apitest.Object{
		"name": "Added offline", "createdAt": "2026-09-07T09:00:00.000Z", "updatedAt": "2026-09-07T09:00:00.000Z",
	}))

	clients := deviceB.PullPage(cursor).Clients
	require.Len(t, clients, 1)
	assert.Equal(t, "Added offline", clients[0]["name"])
}

func TestPullReturnsTheRecordOfAChangeThatLost(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	cursor := device.PullPage("").Cursor

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-01-01T00:00:00.000Z", apitest.Object{"name": "Stale"}))

	clients := device.PullPage(cursor).Clients
	require.Len(t, clients, 1)
	assert.Equal(t, "Mara Vint", clients[0]["name"])
}

func TestPullReturnsTheRecordOfARepeatedChange(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	change := apitest.NewClientCreate()
	device.ApplyChanges(change)
	cursor := device.PullPage("").Cursor

	device.ApplyChanges(change)

	assert.Len(t, device.PullPage(cursor).Clients, 1)
}

func TestLaterPullHolds500RecordsOfAllEntitiesInRevisionOrder(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignInAsPro("anna")
	cursor := device.PullPage("").Cursor
	device.ApplyChanges(apitest.NewChanges(499, apitest.NewClientCreate)...)
	lastIDOfFirstPage := device.CreateRecord(apitest.NewSavedMapCreate())
	firstIDOfSecondPage := device.CreateRecord(apitest.NewClientCreate())

	firstPage := device.PullPage(cursor)
	secondPage := device.PullPage(firstPage.Cursor)

	require.Len(t, firstPage.Records(), 500)
	assert.Equal(t, lastIDOfFirstPage, firstPage.SavedMaps[0]["id"])
	assert.True(t, firstPage.HasMore)
	require.Len(t, secondPage.Records(), 1)
	assert.Equal(t, firstIDOfSecondPage, secondPage.Clients[0]["id"])
	assert.False(t, secondPage.HasMore)
}

func TestPageEndsWithTheRecordThatReaches1MB(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	newMapOf82KB := func() apitest.Change { return newSavedMapWithStrokes(newStrokes(100, 50)...) }
	device.ApplyChanges(apitest.NewChanges(16, newMapOf82KB)...)

	firstPage := device.PullPage("")

	assert.Len(t, firstPage.SavedMaps, 13)
	assert.Len(t, device.PullPage(firstPage.Cursor).SavedMaps, 3)
}

func TestPagedPullDuringConcurrentPushesMissesNoRecord(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignInAsPro("anna")
	var page apitest.Page
	pulledIDs := map[any]bool{}
	pullNextPage := func() {
		page = device.PullPage(page.Cursor)
		for _, record := range page.Records() {
			pulledIDs[record["id"]] = true
		}
	}

	var pushes []func() []openapi.ChangeResult
	for range 12 {
		pushes = append(pushes, device.StartPush(apitest.NewChanges(150, apitest.NewClientCreate)...))
		pullNextPage()
	}
	for _, waitForResults := range pushes {
		waitForResults()
		pullNextPage()
	}
	for page.HasMore {
		pullNextPage()
	}

	assert.Len(t, pulledIDs, 1800)
}

func TestCursorTakenDuringAnUncommittedPushDoesNotSkipIt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	lock := postgrestest.LockTable(t, server.Config.Database.URL, "applied_changes")
	waitForResults := device.StartPush(apitest.NewClientCreate())
	lock.WaitForBlockedWrite()

	cursor := device.PullPage("").Cursor
	lock.Release()
	waitForResults()

	assert.Len(t, device.PullPage(cursor).Clients, 1)
}

func TestCursorAheadOfTheDatabaseRestartsFromTheFirstRecord(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	device.ApplyChanges(apitest.NewClientCreate())

	assert.Len(t, device.PullPage("9000").Clients, 1)
}

func TestPullRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	groupID := uuid.NewString()

	for _, cursor := range []string{
		"abc", "-1", "1.5", "99999999999999999999",
		"1_", "1_client_" + groupID, "1_invoice_" + groupID + "_1", "1_client_abc_1", "1_client_" + groupID + "_-1",
	} {
		device.SendRequest(http.MethodGet, "/sync?since="+cursor, nil).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestPullResponseIsGzipped(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	device.ApplyChanges(apitest.NewChanges(20, apitest.NewSavedMapCreate)...)
	request := device.NewRequest(http.MethodGet, "/sync", nil)
	request.Header.Set("Accept-Encoding", "gzip, deflate, br, zstd")

	assert.Equal(t, "gzip", device.Do(request).Header.Get("Content-Encoding"))
}
