package api_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

// assertValidationFails pushes each change by itself. The map's keys name the cases.
func assertValidationFails(t *testing.T, device *apitest.Device, changes map[string]apitest.Change) {
	t.Helper()
	for name, change := range changes {
		assert.Equal(t, []string{"validation_failed"}, apitest.ListOutcomes(device.PushChanges(change)), name)
	}
}

func newZone(overrides apitest.Object) apitest.Object {
	zone := apitest.Object{"eye": "L", "index": 1, "lengthMm": 10, "curl": "C", "thicknessMm": 0.15}
	maps.Copy(zone, overrides)
	return zone
}

func newStroke(overrides apitest.Object) apitest.Object {
	stroke := apitest.Object{"color": "#241B19", "width": 3, "points": [][]float64{{0.5, 0.5}}}
	maps.Copy(stroke, overrides)
	return stroke
}

func newStrokes(strokeCount, pointCountPerStroke int) []any {
	points := slices.Repeat([][]float64{{0.1234, 0.5678}}, pointCountPerStroke)
	return slices.Repeat([]any{newStroke(apitest.Object{"points": points})}, strokeCount)
}

func newSavedMapWithZones(zones ...any) apitest.Change {
	return apitest.NewSavedMapCreate().WithPayload(apitest.Object{"map": apitest.Object{"zones": zones, "strokes": []any{}}})
}

func newSavedMapWithStrokes(strokes ...any) apitest.Change {
	return apitest.NewSavedMapCreate().WithPayload(apitest.Object{"map": apitest.Object{"zones": []any{}, "strokes": strokes}})
}

func TestInvalidEnvelopeIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	const id = "0b0c6c3e-5d0a-4f0e-9a57-3f5d1c2b7a11"

	assertValidationFails(t, device, map[string]apitest.Change{
		"id that is no UUID":     {ID: "1", Entity: "client", EntityID: id, Op: "delete"},
		"unknown entity":         {ID: id, Entity: "invoice", EntityID: id, Op: "delete"},
		"entityId in uppercase":  {ID: id, Entity: "client", EntityID: strings.ToUpper(id), Op: "delete"},
		"unknown op":             {ID: id, Entity: "client", EntityID: id, Op: "restore"},
		"upsert without payload": {ID: id, Entity: "client", EntityID: id, Op: "upsert"},
		"create of a form photo": apitest.NewCreate("formPhoto", apitest.Object{"clientId": id}),
		"upsert of a photo":      apitest.NewCreate("photo", apitest.Object{"position": 0}),
	})
}

func TestInvalidTimestampIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	client := apitest.NewClientCreate()

	assertValidationFails(t, device, map[string]apitest.Change{
		"null":        client.WithPayload(apitest.Object{"updatedAt": nil}),
		"number":      client.WithPayload(apitest.Object{"updatedAt": 1789380000000}),
		"not UTC":     client.WithPayload(apitest.Object{"updatedAt": "2026-09-14T10:00:00.000+02:00"}),
		"leap second": client.WithPayload(apitest.Object{"updatedAt": "2016-12-31T23:59:60.000Z"}),
		"year 0":      client.WithPayload(apitest.Object{"createdAt": "0000-01-01T00:00:00.000Z"}),
	})
}

func TestInvalidClientIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	client := apitest.NewClientCreate()

	assertValidationFails(t, device, map[string]apitest.Change{
		"no name":                  apitest.NewCreate("client", apitest.Object{"phone": "07700 900123"}),
		"null name":                client.WithPayload(apitest.Object{"name": nil}),
		"blank name":               client.WithPayload(apitest.Object{"name": "  "}),
		"phone of 6 characters":    client.WithPayload(apitest.Object{"phone": "123456"}),
		"phone with dots":          client.WithPayload(apitest.Object{"phone": "555.555.0100"}),
		"email without a domain":   client.WithPayload(apitest.Object{"email": "abc@"}),
		"null hasAllergy":          client.WithPayload(apitest.Object{"hasAllergy": nil}),
		"notes of 2001 characters": client.WithPayload(apitest.Object{"notes": strings.Repeat("a", 2001)}),
		"notes with U+0000":        client.WithPayload(apitest.Object{"notes": "a\x00b"}),
		"unknown condition":        client.WithPayload(apitest.Object{"healthConditions": []string{"asthma"}}),
		"repeated condition":       client.WithPayload(apitest.Object{"healthConditions": []string{"glasses", "glasses"}}),
		"clientId in a client":     client.WithPayload(apitest.Object{"clientId": uuid.NewString()}),
		"merge state in a create":  client.WithPayload(apitest.Object{"supersededValues": []any{}}),
		"unknown eyeShape":         client.WithPayload(apitest.Object{"eyeShape": "square"}),
		"unknown property":         client.WithPayload(apitest.Object{"lastSetAt": "2026-09-14"}),
		"property in another case": client.WithPayload(apitest.Object{"Name": "Mara"}),
		"metadata as a property":   client.WithPayload(apitest.Object{"accountId": uuid.NewString()}),
	})
}

func TestInvalidLashSetIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	lashSet := apitest.NewLashSetCreate(clientID)

	assertValidationFails(t, device, map[string]apitest.Change{
		"no clientId":            apitest.NewCreate("lashSet", apitest.Object{"date": "2026-09-14", "type": "lift"}),
		"no type":                apitest.NewCreate("lashSet", apitest.Object{"clientId": clientID, "date": "2026-09-14"}),
		"malformed clientId":     lashSet.WithPayload(apitest.Object{"clientId": "mara"}),
		"30 February":            lashSet.WithPayload(apitest.Object{"date": "2026-02-30"}),
		"date in year 0":         lashSet.WithPayload(apitest.Object{"date": "0000-01-01"}),
		"timestamp as date":      lashSet.WithPayload(apitest.Object{"date": "2026-09-14T00:00:00.000Z"}),
		"unknown type":           lashSet.WithPayload(apitest.Object{"type": "wispy"}),
		"durationMin of 601":     lashSet.WithPayload(apitest.Object{"durationMin": 601}),
		"fractional durationMin": lashSet.WithPayload(apitest.Object{"durationMin": 1.5}),
		"negative percentage":    lashSet.WithPayload(apitest.Object{"retentionPercent": -1}),
		"lift of 61 minutes":     lashSet.WithPayload(apitest.Object{"lift": apitest.Object{"liftingDurationMin": 61}}),
		"shade with U+0000":      lashSet.WithPayload(apitest.Object{"tint": apitest.Object{"shade": "\\\x00"}}),
		"map without strokes":    lashSet.WithPayload(apitest.Object{"map": apitest.Object{"zones": []any{}}}),
	})
}

func TestInvalidPatchTestIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())

	assertValidationFails(t, device, map[string]apitest.Change{
		"no result":      apitest.NewCreate("patchTest", apitest.Object{"clientId": clientID, "date": "2026-09-14"}),
		"unknown result": apitest.NewPatchTestCreate(clientID).WithPayload(apitest.Object{"result": "safe"}),
	})
}

func TestInvalidMapIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	assertValidationFails(t, device, map[string]apitest.Change{
		"null in a saved map":   apitest.NewSavedMapCreate().WithPayload(apitest.Object{"map": nil}),
		"null zone":             newSavedMapWithZones(nil),
		"repeated zone":         newSavedMapWithZones(newZone(nil), newZone(apitest.Object{"lengthMm": 12})),
		"zone 9":                newSavedMapWithZones(newZone(apitest.Object{"index": 9})),
		"length of 18.5":        newSavedMapWithZones(newZone(apitest.Object{"lengthMm": 18.5})),
		"length between steps":  newSavedMapWithZones(newZone(apitest.Object{"lengthMm": 10.2})),
		"unknown curl":          newSavedMapWithZones(newZone(apitest.Object{"curl": "U"})),
		"unknown zone property": newSavedMapWithZones(newZone(apitest.Object{"note": "text"})),
		"named color":           newSavedMapWithStrokes(newStroke(apitest.Object{"color": "red"})),
		"stroke without points": newSavedMapWithStrokes(newStroke(apitest.Object{"points": [][]float64{}})),
		"point outside 0-1":     newSavedMapWithStrokes(newStroke(apitest.Object{"points": [][]float64{{1.1, 0}}})),
		"point with only x":     newSavedMapWithStrokes(newStroke(apitest.Object{"points": [][]float64{{0.5}}})),
		"point with 5 decimals": newSavedMapWithStrokes(newStroke(apitest.Object{"points": [][]float64{{0, 0.12345}}})),
		"101 strokes":           newSavedMapWithStrokes(newStrokes(101, 1)...),
		"5001 points":           newSavedMapWithStrokes(newStrokes(3, 1667)...),
	})
}

func TestMapAtTheStrokeAndPointLimitsIsApplied(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	results := device.PushChanges(newSavedMapWithStrokes(newStrokes(100, 50)...))

	assert.Equal(t, []string{"applied"}, apitest.ListOutcomes(results))
}

func TestBothEyesMayHaveTheSameZoneIndex(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	results := device.PushChanges(newSavedMapWithZones(newZone(apitest.Object{"eye": "L"}), newZone(apitest.Object{"eye": "R"})))

	assert.Equal(t, []string{"applied"}, apitest.ListOutcomes(results))
}

func TestNameWithoutAVisibleCharacterIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	for _, name := range []string{"\u00A0", "\u200B", "\u3000", "\t\n", "\uFEFF \u2060", "\u3164", "\u2800", "\uFE0F", "\u00AD"} {
		results := device.PushChanges(
			apitest.NewClientCreate().WithPayload(apitest.Object{"name": name}),
			apitest.NewSavedMapCreate().WithPayload(apitest.Object{"name": name}))

		assert.Equal(t, []string{"validation_failed", "validation_failed"}, apitest.ListOutcomes(results), "%+q", name)
	}
}

func TestInvalidLayerIsRejected(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	newSavedMapWithLayer := func(name string, layer any) apitest.Change {
		lashMap := apitest.Object{"zones": []any{}, "strokes": []any{}, name: layer}
		return apitest.NewSavedMapCreate().WithPayload(apitest.Object{"map": lashMap})
	}

	assertValidationFails(t, device, map[string]apitest.Change{
		"fanSize of 1":          newSavedMapWithLayer("fanSize", 1),
		"13 spikes":             newSavedMapWithLayer("spikes", apitest.Object{"count": 13, "extraLengthMm": 2, "curl": "D", "thicknessMm": 0.07}),
		"empty classics":        newSavedMapWithLayer("classics", apitest.Object{}),
		"unknown accent color":  newSavedMapWithLayer("accent", apitest.Object{"color": "gold", "startIndex": 1, "endIndex": 2}),
		"reversed accent range": newSavedMapWithLayer("accent", apitest.Object{"color": "pink", "startIndex": 3, "endIndex": 2}),
		"bottom of 10 mm":       newSavedMapWithLayer("bottom", apitest.Object{"lengthMm": 10, "curl": "J", "thicknessMm": 0.1}),
	})
}

func TestUnlistedPropertyOfAChangeIsIgnored(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	change := apitest.Object{"id": uuid.NewString(), "entity": "client", "entityId": clientID, "op": "delete", "entityid": 1}

	device.SendRequest(http.MethodPost, "/sync", apitest.Object{"changes": []any{change}}).RequireStatus(http.StatusOK)

	assert.Empty(t, listLiveRecordIDs(device))
}

func TestSetDateIsAcceptedOnceItBeginsAtUTCPlus14(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Clock.Advance(22*time.Hour - time.Second) // 2026-09-15T23:59:59 at UTC+14
	device := server.SignIn("anna")
	lashSet := apitest.NewLashSetCreate(device.CreateRecord(apitest.NewClientCreate())).WithPayload(apitest.Object{"date": "2026-09-16"})
	require.Equal(t, []string{"validation_failed"}, apitest.ListOutcomes(device.PushChanges(lashSet)))

	server.Clock.Advance(time.Second)
	device.ApplyChanges(lashSet)

	assert.Equal(t, "2026-09-16", device.PullRecords()[lashSet.EntityID]["date"])
}

func TestValidationErrorNamesTheFieldButNotItsValue(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	for _, fieldName := range []string{"phone", "hasAllergy", "eyeShape", "allergyCheckedDate"} {
		results := device.PushChanges(apitest.NewClientCreate().WithPayload(apitest.Object{fieldName: "confidential"}))

		assert.Contains(t, results[0].Error.Message, fieldName)
		assert.NotContains(t, results[0].Error.Message, "confidential")
	}
}
