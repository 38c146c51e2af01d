package api_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

// formatTime returns the timestamp of a clock time, such as "10:00", on the day of the server's Clock.
func formatTime(clockTime string) string {
	return "2026-09-14T" + clockTime + ":00.000Z"
}

// newClientEdit returns a change that replaces previousValue with value in one field of a client.
func newClientEdit(clientID, clockTime, field string, previousValue, value any) apitest.Change {
	return apitest.NewUpdate("client", clientID, formatTime(clockTime), apitest.Object{field: value}).
		WithPreviousValues(apitest.Object{field: previousValue})
}

// supersedeText writes text in an empty field of a client, and "Winner" over it without seeing it.
func supersedeText(device *apitest.Device, clientID, field, text string) {
	device.ApplyChanges(newClientEdit(clientID, "10:00", field, nil, text), newClientEdit(clientID, "10:01", field, nil, "Winner"))
}

// listSuperseded returns one property of each of a pulled record's superseded values.
func listSuperseded(record apitest.Object, property string) []any {
	supersededValues, _ := record["supersededValues"].([]any)
	var properties []any
	for _, superseded := range supersededValues {
		properties = append(properties, superseded.(apitest.Object)[property])
	}
	return properties
}

// newClientReview returns a change that reviews all superseded values of a pulled client.
func newClientReview(record apitest.Object) apitest.Change {
	review := apitest.NewUpdate("client", record["id"].(string), formatTime("11:00"), nil)
	for _, valueID := range listSuperseded(record, "id") {
		review.ReviewedValueIDs = append(review.ReviewedValueIDs, valueID.(string))
	}
	return review
}

func TestEditsOfNotes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	type edit struct {
		clockTime            string
		previousValue, value any
	}

	for name, testCase := range map[string]struct {
		edits              []edit
		expectedNotes      any
		expectedSuperseded []any
	}{
		"a seen text is replaced":          {[]edit{{"10:00", "Old", "A"}, {"10:01", "A", "B"}}, "B", nil},
		"an unseen text is superseded":     {[]edit{{"10:00", "Old", "A"}, {"10:01", "Old", "B"}}, "B", []any{"A"}},
		"a late text is superseded":        {[]edit{{"10:01", "Old", "B"}, {"10:00", "Old", "A"}}, "B", []any{"A"}},
		"a cleared text is superseded":     {[]edit{{"10:00", "Old", "A"}, {"10:01", "Old", nil}}, nil, []any{"A"}},
		"an empty loser is dropped":        {[]edit{{"10:00", "Old", nil}, {"10:01", "Old", "B"}}, "B", nil},
		"equal texts do not conflict":      {[]edit{{"10:00", "Old", "A"}, {"10:01", "Old", "A"}}, "A", nil},
		"an unchanged value is no edit":    {[]edit{{"10:00", "Old", "A"}, {"10:01", "Old", "Old"}}, "A", nil},
		"a text is superseded once":        {[]edit{{"10:02", "Old", "B"}, {"10:00", "Old", "A"}, {"10:01", "Old", "A"}}, "B", []any{"A"}},
		"a losing chain keeps its last":    {[]edit{{"10:05", "Old", "B"}, {"10:00", "Old", "A1"}, {"10:01", "A1", "A2"}}, "B", []any{"A2"}},
		"a winning chain keeps the other":  {[]edit{{"10:05", "Old", "B"}, {"10:00", "Old", "A1"}, {"10:09", "A1", "A2"}}, "A2", []any{"B"}},
		"a text that returns is not kept":  {[]edit{{"10:00", "Old", "A"}, {"10:01", "Old", "B"}, {"10:02", "B", "A"}}, "A", nil},
		"a late text typed again is kept":  {[]edit{{"10:00", "Old", "A"}, {"10:05", "A", "B"}, {"10:02", "A", "Old"}}, "B", []any{"Old"}},
		"a text typed again is superseded": {[]edit{{"10:00", "Old", "A"}, {"10:01", "A", "Old"}, {"10:02", "A", "B"}}, "B", []any{"Old"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := apitest.NewClient(t, server.URL).SignIn(name)
			clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"notes": "Old"}))

			for _, edit := range testCase.edits {
				device.ApplyChanges(newClientEdit(clientID, edit.clockTime, "notes", edit.previousValue, edit.value))
			}

			client := device.PullRecords()[clientID]
			assert.Equal(t, testCase.expectedNotes, client["notes"])
			assert.Equal(t, testCase.expectedSuperseded, listSuperseded(client, "value"))
		})
	}
}

func TestSupersededValueNamesItsFieldAndTimestamp(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())

	supersedeText(device, clientID, "preferences", "Wispy")

	client := device.PullRecords()[clientID]
	assert.Equal(t, []any{"preferences"}, listSuperseded(client, "field"))
	assert.Equal(t, []any{"2026-09-14T10:00:00.000Z"}, listSuperseded(client, "updatedAt"))
}

func TestFieldThatIsNotReviewableKeepsNoLoser(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())

	supersedeText(device, clientID, "handle", "mara")

	assert.NotContains(t, device.PullRecords()[clientID], "supersededValues")
}

func TestConcurrentMapIsSuperseded(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	create := apitest.NewSavedMapCreate()
	device.ApplyChanges(create)
	newMapEdit := func(clockTime string, fanSize int) apitest.Change {
		lashMap := apitest.Object{"zones": []any{}, "strokes": []any{}, "fanSize": fanSize}
		return apitest.NewUpdate("savedMap", create.EntityID, formatTime(clockTime), apitest.Object{"map": lashMap}).
			WithPreviousValues(apitest.Object{"map": json.RawMessage(`{"zones": [], "strokes": []}`)})
	}

	device.ApplyChanges(newMapEdit("10:00", 3), newMapEdit("10:01", 5))

	expectedMap := apitest.Object{"zones": []any{}, "strokes": []any{}, "fanSize": 3.0}
	assert.Equal(t, []any{expectedMap}, listSuperseded(device.PullRecords()[create.EntityID], "value"))
}

func TestUpdateWithoutPreviousValuesReplacesNotes(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"notes": "Old"}))

	device.ApplyChanges(apitest.NewUpdate("client", clientID, formatTime("10:00"), apitest.Object{"notes": "New"}))

	assert.NotContains(t, device.PullRecords()[clientID], "supersededValues")
}

func TestLateUpdateWithoutPreviousValuesIsSuperseded(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	device.ApplyChanges(newClientEdit(clientID, "10:01", "notes", nil, "New"))

	device.ApplyChanges(apitest.NewUpdate("client", clientID, formatTime("10:00"), apitest.Object{"notes": "Late"}))

	assert.Equal(t, []any{"Late"}, listSuperseded(device.PullRecords()[clientID], "value"))
}

func TestTextOfTheReleasedDatabaseCanBeSeen(t *testing.T) {
	t.Parallel()
	device := signInToReleasedDatabase(t)
	const clientID = "50ef14aa-5354-4a29-a7c0-0ebb81b21b7f"

	device.ApplyChanges(newClientEdit(clientID, "10:00", "notes", "Wears lenses.\nPrefers \"quiet\" <appointments> & tea", "New"))

	assert.NotContains(t, device.PullRecords()[clientID], "supersededValues")
}

func TestReviewRemovesOnlyTheValuesThatItNames(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	supersedeText(device, clientID, "notes", "Reviewed")
	review := newClientReview(device.PullRecords()[clientID])
	supersedeText(device, clientID, "preferences", "Not reviewed")

	device.ApplyChanges(review)

	assert.Equal(t, []any{"Not reviewed"}, listSuperseded(device.PullRecords()[clientID], "value"))
}

func TestReviewCanKeepBothTexts(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate())
	supersedeText(device, clientID, "notes", "Wispy")

	device.ApplyChanges(newClientReview(device.PullRecords()[clientID]).
		WithPayload(apitest.Object{"notes": "Winner\nWispy"}).WithPreviousValues(apitest.Object{"notes": "Winner"}))

	client := device.PullRecords()[clientID]
	assert.Equal(t, "Winner\nWispy", client["notes"])
	assert.NotContains(t, client, "supersededValues")
}

// fillSupersededValues returns the id of a client whose superseded values have no room for the returned change.
func fillSupersededValues(t *testing.T, device *apitest.Device) (clientID string, excessChange apitest.Change) {
	t.Helper()
	clientID = device.CreateRecord(apitest.NewClientCreate())
	textCount := 0
	changes := apitest.NewChanges(10, func() apitest.Change {
		textCount++
		return newClientEdit(clientID, fmt.Sprintf("10:%02d", textCount), "notes", nil, strings.Repeat("😀", 1990)+fmt.Sprint(textCount))
	})
	device.ApplyChanges(changes[:9]...)
	return clientID, changes[9]
}

func TestChangeThatOverfillsSupersededValuesIsRejectedAndDropsNothing(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, excessChange := fillSupersededValues(t, device)
	client := device.PullRecords()[clientID]

	results := device.PushChanges(excessChange)

	assert.Equal(t, []string{"review_required"}, apitest.ListOutcomes(results))
	assert.Equal(t, client, device.PullRecords()[clientID])
}

func TestReviewMakesRoomForARejectedChange(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID, excessChange := fillSupersededValues(t, device)
	require.Equal(t, []string{"review_required"}, apitest.ListOutcomes(device.PushChanges(excessChange)))

	device.ApplyChanges(newClientReview(device.PullRecords()[clientID]), excessChange)

	assert.Equal(t, excessChange.Payload["notes"], device.PullRecords()[clientID]["notes"])
}

func TestRecordRemembersOnly20ResolvedValues(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"notes": "0"}))

	for index := range 25 {
		device.ApplyChanges(newClientEdit(clientID, "10:00", "notes", fmt.Sprint(index), fmt.Sprint(index+1)))
	}

	assert.Len(t, device.PullRecords()[clientID]["resolvedValueIds"], 20)
}
