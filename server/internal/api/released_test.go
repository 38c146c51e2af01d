package api_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/postgres/postgrestest"
)

// The app and the server of commit 85aa049 wrote these files in one session: the app's requests, and afterwards a
// pg_dump at migration 0007 and the response to a first pull. Never edit or regenerate them.
const (
	releasedRequestsPath  = "testdata/released/requests.json"
	releasedDatabasePath  = "testdata/released/database.sql"
	releasedFirstPullPath = "testdata/released/first_pull.json"
)

type releasedRequest struct {
	Method string
	Path   string
	Body   any
	// Form holds the fields of an upload, without its file.
	Form *struct{ ID, SetID, Position string }

	Status int
	// Outcomes holds "applied" or the error code for each change of a push.
	Outcomes []string
}

func readJSONFile[T any](t *testing.T, path string) (value T) {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &value))
	return value
}

// signInToReleasedDatabase migrates the released database, starts a server on it, and signs in to its one account.
func signInToReleasedDatabase(t *testing.T) *apitest.Device {
	t.Helper()
	databaseURL := postgrestest.CreateDatabaseFromDump(t, releasedDatabasePath)
	require.NoError(t, postgres.Migrate(databaseURL))
	return apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) { config.Database.URL = databaseURL }).SignIn("anna")
}

func sendReleasedRequest(t *testing.T, device *apitest.Device, request releasedRequest) apitest.Response {
	t.Helper()
	if request.Form == nil {
		return device.SendRequest(request.Method, request.Path, request.Body)
	}
	upload := device.NewUpload(request.Form.SetID)
	upload.ID, upload.Position, upload.File = request.Form.ID, request.Form.Position, apitest.EncodeJPEG(t, 1200, 1200)
	return device.SendUpload(upload)
}

func TestReleasedDatabaseIsPulledWhole(t *testing.T) {
	t.Parallel()
	expectedPage := readJSONFile[apitest.Page](t, releasedFirstPullPath)

	pulledRecords := signInToReleasedDatabase(t).PullRecords()

	require.Len(t, pulledRecords, 16)
	for _, expectedRecord := range expectedPage.Records() {
		assert.Subset(t, pulledRecords[expectedRecord["id"].(string)], expectedRecord)
	}
}

func TestReleasedDatabaseKeepsItsAccount(t *testing.T) {
	t.Parallel()
	expectedPage := readJSONFile[apitest.Page](t, releasedFirstPullPath)

	assert.Equal(t, expectedPage.User, signInToReleasedDatabase(t).User)
}

func TestReleasedDatabaseKeepsTheTimestampOfEachField(t *testing.T) {
	t.Parallel()
	device := signInToReleasedDatabase(t)
	// This client was created at 09:05, and its allergy details were edited at 09:19.
	const clientID = "3705796b-d134-471a-8f8e-e33eff20d2fb"

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-10T09:10:00.000Z",
		apitest.Object{"name": "Zoë Ross", "allergyDetails": "Lanolin"}))

	assert.Subset(t, device.PullRecords()[clientID], apitest.Object{"name": "Zoë Ross", "allergyDetails": "Tape"})
}

func TestReleasedRequestsGetTheirReleasedResults(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	for _, request := range readJSONFile[[]releasedRequest](t, releasedRequestsPath) {
		response := sendReleasedRequest(t, device, request)

		response.RequireStatus(request.Status)
		if request.Method == http.MethodPost && request.Path == "/sync" {
			var body openapi.PushResponse
			response.Decode(&body)
			assert.Equal(t, request.Outcomes, apitest.ListOutcomes(body.Results))
		}
	}
}

func TestReleasedRequestsLeaveTheReleasedRecords(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	for _, request := range readJSONFile[[]releasedRequest](t, releasedRequestsPath) {
		sendReleasedRequest(t, device, request)
	}

	pulledRecords := device.PullRecords()
	require.Len(t, pulledRecords, 16)
	for _, expectedRecord := range readJSONFile[apitest.Page](t, releasedFirstPullPath).Records() {
		pulledRecord := pulledRecords[expectedRecord["id"].(string)]
		assert.Equal(t, expectedRecord["deletedAt"] == nil, pulledRecord["deletedAt"] == nil)
		// These can come from the server's clock or its random numbers.
		for _, property := range []string{"createdAt", "updatedAt", "deletedAt", "storageKey"} {
			delete(expectedRecord, property)
		}
		assert.Subset(t, pulledRecord, expectedRecord)
	}
}
