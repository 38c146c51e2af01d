package api_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

func newFlagged(details any) apitest.Object {
	return apitest.Object{"hasAllergy": true, "allergyDetails": details}
}

func newUnflagged(details any) apitest.Object {
	return apitest.Object{"hasAllergy": false, "allergyDetails": details}
}

func newAllergyEdit(clientID, clockTime string, previousAllergy, allergy apitest.Object) apitest.Change {
	return apitest.NewUpdate("client", clientID, formatTime(clockTime), allergy).WithPreviousValues(previousAllergy)
}

func TestConcurrentAllergyEditsInEitherOrder(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for name, testCase := range map[string]struct {
		initial, olderEdit, newerEdit, expected apitest.Object
		expectedSuperseded                      []any
	}{
		"both flag": {
			newUnflagged(nil), newFlagged("Latex"), newFlagged("Gel pads"), newFlagged("Gel pads"), []any{"Latex"},
		},
		"one flags and one rewords": {
			newUnflagged("Watery eyes"), newFlagged("Cyanoacrylate"), newUnflagged("Eyes water"), newFlagged("Cyanoacrylate"), []any{"Eyes water"},
		},
		"one adds an allergen and one turns the flag off": {
			newFlagged("Latex"), newFlagged("Latex, tape"), newUnflagged("Latex"), newFlagged("Latex, tape"), nil,
		},
		"one adds an allergen and one clears both fields": {
			newFlagged("Latex"), newFlagged("Latex, tape"), newUnflagged(nil), newFlagged("Latex, tape"), nil,
		},
		"both turn the flag off": {
			newFlagged("Latex"), newUnflagged("Latex"), newUnflagged("Latex"), newUnflagged("Latex"), nil,
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := apitest.NewClient(t, server.URL).SignIn(name)
			for _, isReversed := range []bool{false, true} {
				clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(testCase.initial))
				changes := []apitest.Change{
					newAllergyEdit(clientID, "10:00", testCase.initial, testCase.olderEdit),
					newAllergyEdit(clientID, "10:01", testCase.initial, testCase.newerEdit),
				}
				if isReversed {
					slices.Reverse(changes)
				}

				device.ApplyChanges(changes...)

				client := device.PullRecords()[clientID]
				assert.Subset(t, client, testCase.expected, "isReversed: %t", isReversed)
				assert.Equal(t, testCase.expectedSuperseded, listSuperseded(client, "value"), "isReversed: %t", isReversed)
			}
		})
	}
}

func TestRewordingDoesNotTurnOffAFlagThatKeptItsDetails(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(newUnflagged("Latex")))
	device.ApplyChanges(newAllergyEdit(clientID, "10:00", newUnflagged("Latex"), newFlagged("Latex")))

	device.ApplyChanges(newAllergyEdit(clientID, "10:01", newUnflagged("Latex"), newUnflagged("Latex?")))

	assert.Subset(t, device.PullRecords()[clientID], newFlagged("Latex"))
}

func TestFlagStaysOnWhileAllergyDetailsAreSuperseded(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(newFlagged(nil)))
	supersedeText(device, clientID, "allergyDetails", "Latex")

	device.ApplyChanges(newAllergyEdit(clientID, "11:00", newFlagged("Winner"), newUnflagged("Winner")))

	assert.Subset(t, device.PullRecords()[clientID], newFlagged("Winner"))
}

func TestFlagGoesOffAfterSupersededDetailsAreReviewed(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(newFlagged(nil)))
	supersedeText(device, clientID, "allergyDetails", "Latex")

	device.ApplyChanges(newClientReview(device.PullRecords()[clientID]),
		newAllergyEdit(clientID, "11:01", newFlagged("Winner"), newUnflagged("Winner")))

	assert.Subset(t, device.PullRecords()[clientID], newUnflagged("Winner"))
}

func TestAllergyEditWithoutPreviousValues(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for name, testCase := range map[string]struct {
		edit, expected     apitest.Object
		expectedSuperseded []any
	}{
		"turns the flag off with the current details": {newUnflagged("Latex"), newUnflagged("Latex"), nil},
		"leaves the flag on with other details":       {newUnflagged("Eyes water"), newFlagged("Latex"), []any{"Eyes water"}},
		"supersedes the details that it replaces":     {newFlagged("Gel pads"), newFlagged("Gel pads"), []any{"Latex"}},
		"supersedes the details that it clears":       {newUnflagged(nil), newUnflagged(nil), []any{"Latex"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := apitest.NewClient(t, server.URL).SignIn(name)
			clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(newFlagged("Latex")))

			device.ApplyChanges(newAllergyEdit(clientID, "10:00", nil, testCase.edit))

			client := device.PullRecords()[clientID]
			assert.Subset(t, client, testCase.expected)
			assert.Equal(t, testCase.expectedSuperseded, listSuperseded(client, "value"))
		})
	}
}
