package api_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

func TestPushStoresEveryFieldOfTheSpecification(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	lashMap := apitest.Object{
		"presetKey": "cat",
		"zones":     []any{apitest.Object{"eye": "R", "index": 8.0, "lengthMm": 12.5, "curl": "CC", "thicknessMm": 0.07}},
		"strokes":   []any{apitest.Object{"color": "#C2338A", "width": 3.0, "points": []any{[]any{0.0001, 1.0}}}},
		"fanSize":   5.0,
		"spikes":    apitest.Object{"count": 7.0, "extraLengthMm": 2.5, "curl": "D", "thicknessMm": 0.07},
		"classics":  apitest.Object{"thicknessMm": 0.15},
		"accent":    apitest.Object{"color": "brown", "startIndex": 6.0, "endIndex": 6.0},
		"bottom":    apitest.Object{"lengthMm": 4.0, "curl": "J", "thicknessMm": 0.1},
	}
	specification, err := openapi.GetSpec()
	require.NoError(t, err)

	for schemaName, change := range map[string]apitest.Change{
		"ClientFields": apitest.NewCreate("client", apitest.Object{
			"name": "Álvaro O’Connor", "phone": "+44 (0) 7700-900123", "email": "a?b/c&d@example.com", "handle": "a?b/c&d",
			"hasAllergy": true, "allergyDetails": "Latex", "allergyCheckedDate": "2026-09-01", "preferences": "Line 1\nLine 2",
			"notes": `'); DROP TABLE clients; -- <b>"\`, "eyeShape": "deep_set", "lashCondition": "fine",
			"healthConditions": []any{"dry_eyes", "pregnant"}, "healthDetails": `Drops \u0000`, "birthDate": "1995-04-23",
			"consentDate": "2026-09-01", "hasPhotoConsent": false, "isArchived": true,
		}),
		"LashSetFields": apitest.NewCreate("lashSet", apitest.Object{
			"clientId": clientID, "date": "2024-02-29", "styleName": "Soft cat", "type": "hybrid", "visitType": "infill",
			"products": "Silk 0.07", "glue": "Sky S+", "glueBatch": "B-17", "durationMin": 90.0, "retentionPercent": 0.0,
			"humidityPercent": 100.0, "notes": "Watery eyes", "map": lashMap, "reactionDetails": "Swollen lids",
			"lift": apitest.Object{"shieldSize": "M1", "liftingDurationMin": 8.0, "settingDurationMin": nil},
			"tint": apitest.Object{"shade": "Blue-black", "durationMin": 5.0},
		}),
		"PatchTestFields": apitest.NewCreate("patchTest", apitest.Object{
			"clientId": clientID, "date": "2026-09-12", "result": "reacted", "productName": "Sky S+", "notes": "Redness",
		}),
		"SavedMapFields": apitest.NewCreate("savedMap", apitest.Object{"name": "Soft cat", "map": lashMap}),
	} {
		device.ApplyChanges(change)

		assert.Subset(t, device.PullRecords()[change.EntityID], change.Payload, schemaName)
		for fieldName := range specification.Components.Schemas[schemaName].Value.Properties {
			assert.Contains(t, change.Payload, fieldName, "the test must cover each property of %s", schemaName)
		}
	}
}

func TestPushStoresANameOf80Emoji(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	name := strings.Repeat("😀", 80)

	clientID := device.CreateRecord(apitest.NewCreate("client", apitest.Object{"name": name}))

	assert.Equal(t, name, device.PullRecords()[clientID]["name"])
}

func TestPushReplacesAnUnpairedSurrogate(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"notes": json.RawMessage(`"a\ud83db"`)}))

	assert.Equal(t, "a\uFFFDb", device.PullRecords()[clientID]["notes"])
}

func TestRejectedChangeDoesNotBlockOtherChanges(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	results := device.PushChanges(
		apitest.NewClientCreate(),
		apitest.NewCreate("client", apitest.Object{"name": strings.Repeat("a", 81)}),
		apitest.NewClientCreate(),
	)

	assert.Equal(t, []string{"applied", "validation_failed", "applied"}, apitest.ListOutcomes(results))
	assert.Len(t, device.PullRecords(), 2)
}

func TestEachResultHasTheIDOfItsChange(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	validChange, invalidChange := apitest.NewClientCreate(), apitest.Change{ID: "not a UUID"}

	results := device.PushChanges(validChange, invalidChange)

	assert.Equal(t, validChange.ID, results[0].ID)
	assert.Equal(t, "not a UUID", results[1].ID)
}

func TestPushCreatesAParentAndItsChildTogether(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	client := apitest.NewClientCreate()
	lashSet := apitest.NewLashSetCreate(client.EntityID)

	device.ApplyChanges(client, lashSet)

	assert.Equal(t, client.EntityID, device.PullRecords()[lashSet.EntityID]["clientId"])
}

func TestUpdateOfAnUnknownRecordIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	results := device.PushChanges(
		apitest.NewUpdate("client", uuid.NewString(), "2026-09-14T10:00:00.000Z", apitest.Object{"name": "Mara"}))

	assert.Equal(t, []string{"record_not_found"}, apitest.ListOutcomes(results))
}

func TestChildOfAnUnknownClientIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	savedMapID := device.CreateRecord(apitest.NewSavedMapCreate())

	results := device.PushChanges(apitest.NewLashSetCreate(uuid.NewString()), apitest.NewPatchTestCreate(savedMapID))

	assert.Equal(t, []string{"parent_not_found", "parent_not_found"}, apitest.ListOutcomes(results))
}

func TestRepeatedChangeAltersNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	// Applied again, this change would be clamped to a later time and win.
	repeatedChange := apitest.NewUpdate("client", clientID, "2036-01-01T00:00:00.000Z", apitest.Object{"name": "First"})
	device.ApplyChanges(repeatedChange)
	server.Clock.Advance(time.Minute)
	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T12:01:00.000Z", apitest.Object{"name": "Second"}))

	device.ApplyChanges(repeatedChange)

	assert.Equal(t, "Second", device.PullRecords()[clientID]["name"])
}

func TestPushWithoutChangesHasNoResults(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	var body apitest.Object
	device.SendRequest(http.MethodPost, "/sync", []byte(`{"changes": []}`)).Decode(&body)

	assert.Equal(t, []any{}, body["results"])
}

func TestPushRejectsAMalformedBody(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	for _, body := range []string{``, `[]`, `{}`, `{"changes": [`, `{"changes": [1]}`, `{"changes": {}}`} {
		device.SendRequest(http.MethodPost, "/sync", []byte(body)).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestPushRejectsMoreThan500Changes(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	response := device.Do(device.NewPushRequest(apitest.NewChanges(501, apitest.NewSavedMapCreate)...))

	response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
	assert.Empty(t, device.PullRecords())
}

func newPaddedPushBody(byteCount int) []byte {
	const body = `{"changes": []}`
	return []byte(body + strings.Repeat(" ", byteCount-len(body)))
}

func TestPushAcceptsABodyOf2MB(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	device.SendRequest(http.MethodPost, "/sync", newPaddedPushBody(2<<20)).RequireStatus(http.StatusOK)
}

func TestPushRejectsADeclaredLengthOver2MB(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	response := device.SendRequest(http.MethodPost, "/sync", newPaddedPushBody(2<<20+1))

	response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestPushRejectsAChunkedBodyOver2MB(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	request := device.NewRequest(http.MethodPost, "/sync", newPaddedPushBody(2<<20+1))
	request.ContentLength = -1

	device.Do(request).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}
