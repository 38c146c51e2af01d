package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

func TestEditsOfDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	deviceA, deviceB := server.SignIn("anna"), server.SignIn("anna")
	clientID := deviceA.CreateRecord(apitest.NewClientCreate())

	deviceB.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:01:00.000Z",
		apitest.Object{"phone": "07700 900123"}))
	deviceA.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z",
		apitest.Object{"hasAllergy": true, "allergyDetails": "Latex"}))

	assert.Subset(t, deviceB.PullRecords()[clientID], apitest.Object{
		"name": "Mara Vint", "phone": "07700 900123", "hasAllergy": true, "allergyDetails": "Latex",
		"updatedAt": "2026-09-14T10:01:00.000Z",
	})
}

func TestTwoEditsOfOneFieldAreDecidedByUpdatedAt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for name, testCase := range map[string]struct{ firstUpdatedAt, secondUpdatedAt, expectedName string }{
		"newer wins":           {"2026-09-14T10:00:00.000Z", "2026-09-14T10:00:00.001Z", "Second"},
		"older loses":          {"2026-09-14T10:00:00.001Z", "2026-09-14T10:00:00.000Z", "First"},
		"equal wins":           {"2026-09-14T10:00:00.000Z", "2026-09-14T10:00:00.000Z", "Second"},
		"microseconds ignored": {"2026-09-14T10:00:00.000900Z", "2026-09-14T10:00:00.000Z", "Second"},
	} {
		t.Run(name, func(t *testing.T) {
			device := apitest.NewClient(t, server.URL).SignIn(name)
			clientID := device.CreateRecord(apitest.NewClientCreate())

			device.ApplyChanges(apitest.NewUpdate("client", clientID, testCase.firstUpdatedAt, apitest.Object{"name": "First"}))
			device.ApplyChanges(apitest.NewUpdate("client", clientID, testCase.secondUpdatedAt, apitest.Object{"name": "Second"}))

			assert.Equal(t, testCase.expectedName, device.PullRecords()[clientID]["name"])
		})
	}
}

func TestNullClearsAFieldAgainstAnOlderEdit(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"email": "mara@example.com"}))

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T11:00:00.000Z", apitest.Object{"email": nil}))
	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z", apitest.Object{"email": "m@example.com"}))

	assert.Subset(t, device.PullRecords()[clientID], apitest.Object{"email": nil})
}

func TestMapIsReplacedAsOneField(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	savedMapID := device.CreateRecord(newSavedMapWithZones(newZone(nil)))
	emptyMap := apitest.Object{"zones": []any{}, "strokes": []any{}}

	device.ApplyChanges(apitest.NewUpdate("savedMap", savedMapID, "2026-09-14T10:00:00.000Z", apitest.Object{"map": emptyMap}))

	assert.Equal(t, emptyMap, device.PullRecords()[savedMapID]["map"])
}

func TestEditOfASetKeepsItsOtherFields(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	otherFields := apitest.Object{"date": "2026-03-08", "durationMin": 90.0, "map": apitest.Object{"zones": []any{}, "strokes": []any{}}}
	lashSetID := device.CreateRecord(apitest.NewLashSetCreate(device.CreateRecord(apitest.NewClientCreate())).WithPayload(otherFields))

	device.ApplyChanges(apitest.NewUpdate("lashSet", lashSetID, "2026-09-14T10:00:00.000Z", apitest.Object{"glue": "Sky S+"}))

	assert.Subset(t, device.PullRecords()[lashSetID], otherFields)
}

func TestSecondCreateOfARecordMergesIntoIt(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"hasAllergy": true}))

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z",
		apitest.Object{"createdAt": "2026-09-14T10:00:00.000Z", "name": "Mara V."}))

	assert.Subset(t, device.PullRecords()[clientID],
		apitest.Object{"name": "Mara V.", "hasAllergy": true, "createdAt": "2026-09-14T09:00:00.000Z"})
}

func TestFutureUpdatedAtIsClampedToTheServersClock(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")

	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"updatedAt": "2036-01-01T00:00:00.000Z"}))

	assert.Equal(t, "2026-09-14T12:00:00.000Z", device.PullRecords()[clientID]["updatedAt"])
}

func TestEditAfterAClockCorrectionWins(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2036-01-01T00:00:00.000Z", apitest.Object{"name": "Future"}))
	server.Clock.Advance(time.Minute)

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T12:00:30.000Z", apitest.Object{"name": "Corrected"}))

	assert.Equal(t, "Corrected", device.PullRecords()[clientID]["name"])
}

func TestEditOfAPulledRecordWinsWhenTheServersClockIsBehindIt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"updatedAt": "2026-09-14T12:00:00.000Z"}))
	server.Clock.Advance(-time.Minute)

	device.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T12:00:00.001Z", apitest.Object{"name": "Later"}))

	assert.Equal(t, "Later", device.PullRecords()[clientID]["name"])
}
