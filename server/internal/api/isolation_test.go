package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

// createRecordOfEachEntity returns the changes that it applied.
func createRecordOfEachEntity(device *apitest.Device) []apitest.Change {
	client := apitest.NewClientCreate()
	changes := []apitest.Change{
		client, apitest.NewLashSetCreate(client.EntityID), apitest.NewPatchTestCreate(client.EntityID), apitest.NewSavedMapCreate(),
	}
	device.ApplyChanges(changes...)
	return changes
}

func TestOnlyThePublicRoutesRespondWithoutASession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	specification, err := openapi.GetSpec()
	require.NoError(t, err)

	var publicRoutes []string
	for routePattern, pathItem := range specification.Paths.Map() {
		for method := range pathItem.Operations() {
			path := strings.NewReplacer("{id}", uuid.NewString(), "{token}", "token").Replace(routePattern)
			if server.SendRequest(method, path, nil).StatusCode != http.StatusUnauthorized {
				publicRoutes = append(publicRoutes, method+" "+routePattern)
			}
		}
	}

	assert.ElementsMatch(t, []string{
		"POST /auth/google", "POST /auth/refresh", "GET /sync/events", "GET /exports/{token}",
		"GET /healthz", "HEAD /healthz", "GET /readyz",
	}, publicRoutes)
}

func TestPullOmitsTheRecordsOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherDevice := server.SignIn("anna"), server.SignIn("bella")
	createRecordOfEachEntity(owner)

	ownClientID := otherDevice.CreateRecord(apitest.NewClientCreate())

	assert.Equal(t, []string{ownClientID}, listLiveRecordIDs(otherDevice))
}

func TestUpdateDoesNotFindTheRecordOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherDevice := server.SignIn("anna"), server.SignIn("bella")

	for _, change := range createRecordOfEachEntity(owner) {
		results := otherDevice.PushChanges(apitest.NewUpdate(change.Entity, change.EntityID, "2026-09-14T10:00:00.000Z", nil))

		assert.Equal(t, []string{"record_not_found"}, apitest.ListOutcomes(results), change.Entity)
	}
}

func TestCreateDoesNotFindTheClientOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	clientID := server.SignIn("anna").CreateRecord(apitest.NewClientCreate())

	results := server.SignIn("bella").PushChanges(apitest.NewLashSetCreate(clientID), apitest.NewPatchTestCreate(clientID))

	assert.Equal(t, []string{"parent_not_found", "parent_not_found"}, apitest.ListOutcomes(results))
}

func TestAccountsMayUseTheSameChangeAndRecordIDs(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherDevice := server.SignIn("anna"), server.SignIn("bella")
	client := apitest.NewClientCreate()
	owner.ApplyChanges(client.WithPayload(apitest.Object{"notes": "Private"}))

	otherDevice.ApplyChanges(client.WithPayload(apitest.Object{"name": "Nina Ray"}))

	assert.Subset(t, owner.PullRecords()[client.EntityID], apitest.Object{"name": "Mara Vint", "notes": "Private"})
	assert.Subset(t, otherDevice.PullRecords()[client.EntityID], apitest.Object{"name": "Nina Ray", "notes": nil})
}

func TestDeleteChangeKeepsTheRecordOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherDevice := server.SignIn("anna"), server.SignIn("bella")

	for _, change := range createRecordOfEachEntity(owner) {
		otherDevice.ApplyChanges(apitest.NewDelete(change.Entity, change.EntityID))
	}

	assert.Len(t, listLiveRecordIDs(owner), 4)
}

func TestDeleteClientRouteNeitherDeletesNorRevealsTheRecordsOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner, otherDevice := server.SignIn("anna"), server.SignIn("bella")
	clientID := createRecordOfEachEntity(owner)[0].EntityID

	otherDevice.SendRequest(http.MethodDelete, "/clients/"+clientID, nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, listLiveRecordIDs(owner), 4)
	assert.Len(t, otherDevice.PullRecords(), 1)
}

func TestRefreshTokenIsInvalidForAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")

	device.User.AccountID = server.SignIn("bella").User.AccountID

	device.SendRefresh().RequireError(http.StatusUnauthorized, "unauthenticated")
}
