package api_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

// convertToReleasedPage leaves of page what a device holds that pulled it from release 1.0.0.
func convertToReleasedPage(page apitest.Page) apitest.Page {
	page.Cursor, _, _ = strings.Cut(page.Cursor, ".")
	for _, record := range slices.Concat(page.Clients, page.LashSets) {
		delete(record, "fieldUpdatedAt")
		delete(record, "resolvedValueIds")
	}
	return page
}

// markUpgrade makes every revision so far one that release 1.0.0 wrote.
func (f restoreFixture) markUpgrade() {
	f.server.RunStatement(`UPDATE accounts SET last_undated_revision = revision`)
}

func TestUndatedCopyBringsBackALostEdit(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(
		newClientEdit(f.clientID, "10:00", "name", "Mara Vint", "Mara Ross"),
		newClientEdit(f.clientID, "10:01", "notes", "Backup", "Lost"))

	f.resend(convertToReleasedPage(f.restoreBackup()))

	assert.Subset(t, f.pullClient(), apitest.Object{"name": "Mara Ross", "notes": "Lost"})
}

func TestUndatedCopyBringsBackALostEditBesideOneAfterTheRestore(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "notes", "Backup", "Lost"))
	heldPage := convertToReleasedPage(f.restoreBackup())
	f.ApplyChanges(apitest.NewSavedMapCreate(), newClientEdit(f.clientID, "11:00", "name", "Mara Vint", "Mara Ross"))

	f.resend(heldPage)

	assert.Subset(t, f.pullClient(), apitest.Object{"name": "Mara Ross", "notes": "Lost"})
}

func TestUndatedCopyBringsBackALostEditWhoseRevisionTheFirstReleaseReused(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "notes", "Backup", "Lost"))
	heldPage := convertToReleasedPage(f.restoreBackup())
	f.ApplyChanges(apitest.NewSavedMapCreate())
	f.markUpgrade()

	f.resend(heldPage)

	assert.Equal(t, "Lost", f.pullClient()["notes"])
}

func TestUndatedCopyKeepsALostAllergyBesideOneAfterTheRestore(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.markUpgrade()
	f.ApplyChanges(newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newFlagged("Tape")))
	heldPage := convertToReleasedPage(f.restoreBackup())
	f.ApplyChanges(apitest.NewSavedMapCreate(), newAllergyEdit(f.clientID, "11:00", newFlagged("Latex"), newFlagged("Gel pads")))

	f.resend(heldPage)

	assert.Equal(t, []any{"Tape"}, listSuperseded(f.pullClient(), "value"))
}

// resendAfterUnprovenRestore loses lostChange in a restore, which release 1.0.0 then writes past with laterChange.
func (f restoreFixture) resendAfterUnprovenRestore(lostChange, laterChange apitest.Change) {
	f.ApplyChanges(lostChange)
	heldPage := convertToReleasedPage(f.restoreBackup())
	f.ApplyChanges(apitest.NewSavedMapCreate(), laterChange)
	f.markUpgrade()
	f.resend(heldPage)
}

func TestUndatedCopyKeepsALostAllergyForReviewWhenNothingProvesTheRestore(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)

	f.resendAfterUnprovenRestore(
		newAllergyEdit(f.clientID, "11:00", newFlagged("Latex"), newFlagged("Tape")),
		newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newFlagged("Gel pads")))

	assert.Equal(t, []any{"Tape"}, listSuperseded(f.pullClient(), "value"))
}

func TestUndatedCopyTurnsTheAllergyFlagOnWhenNothingProvesTheRestore(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)

	f.resendAfterUnprovenRestore(
		newAllergyEdit(f.clientID, "11:00", newFlagged("Latex"), newFlagged("Latex")),
		newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newUnflagged("Latex")))

	assert.Equal(t, true, f.pullClient()["hasAllergy"])
}

// startWithSupersededName returns a client named "Mara Holt" whose name "Mara Ross" is superseded.
func startWithSupersededName(t *testing.T) restoreFixture {
	t.Helper()
	f := startWithBackup(t)
	f.resendAfterUnprovenRestore(
		newClientEdit(f.clientID, "11:00", "name", "Mara Vint", "Mara Ross"),
		newClientEdit(f.clientID, "10:00", "name", "Mara Vint", "Mara Holt"))
	return f
}

func TestUndatedCopyKeepsALostShortFieldForReviewWhenNothingProvesTheRestore(t *testing.T) {
	t.Parallel()
	client := startWithSupersededName(t).pullClient()

	assert.Equal(t, "Mara Holt", client["name"])
	assert.Equal(t, []any{"Mara Ross"}, listSuperseded(client, "value"))
}

func TestSupersededShortFieldEndsWhenItsValueIsSaved(t *testing.T) {
	t.Parallel()
	f := startWithSupersededName(t)

	f.ApplyChanges(newClientEdit(f.clientID, "12:00", "name", "Mara Holt", "Mara Ross"))

	assert.NotContains(t, f.pullClient(), "supersededValues")
}

func TestSupersededShortFieldSurvivesAnotherRestore(t *testing.T) {
	t.Parallel()
	f := startWithSupersededName(t)

	f.resend(f.restoreBackup())

	assert.Equal(t, []any{"Mara Ross"}, listSuperseded(f.pullClient(), "value"))
}

func TestUndatedCopyDoesNotClearAnAllergyFlagThatWasConfirmedAfterTheRestore(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newUnflagged("Latex")))
	f.ApplyChanges(newClientEdit(f.clientID, "12:00", "name", "Mara Vint", "Mara Ross"))
	heldPage := convertToReleasedPage(f.restoreBackup())
	f.ApplyChanges(newAllergyEdit(f.clientID, "11:00", newFlagged("Latex"), newFlagged("Latex")))

	f.resend(heldPage)

	assert.Equal(t, true, f.pullClient()["hasAllergy"])
}

func TestNewerUndatedCopyWinsInEitherOrder(t *testing.T) {
	t.Parallel()
	for _, order := range [][]int{{0, 1}, {1, 0}} {
		f := startWithBackup(t)
		lostClientID := f.CreateRecord(apitest.NewClientCreate())
		renameClients := func(clockTime, previousName, name string) {
			f.ApplyChanges(
				newClientEdit(f.clientID, clockTime, "name", previousName, name),
				newClientEdit(lostClientID, clockTime, "name", previousName, name))
		}
		renameClients("10:00", "Mara Vint", "First")
		stalePage := f.PullPage("")
		renameClients("10:01", "First", "Second")
		heldPages := []apitest.Page{convertToReleasedPage(stalePage), convertToReleasedPage(f.restoreBackup())}

		f.resend(heldPages[order[0]])
		f.resend(heldPages[order[1]])

		assert.Equal(t, []any{"Second", "Second"}, []any{f.pullClient()["name"], f.PullRecords()[lostClientID]["name"]}, order)
	}
}

func TestUndatedCopyKeepsTheShortFieldThatItsGuessedTimeReplaces(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "11:00", "notes", "Backup", "Lost"))
	heldPage := convertToReleasedPage(f.restoreBackup())
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "handle", nil, "mara.lashes"))
	heldPage.Clients[0]["handle"] = nil

	f.resend(heldPage)

	assert.Contains(t, listSuperseded(f.pullClient(), "value"), "mara.lashes")
}

func TestStaleUndatedCopyErasesNoLostEditInEitherOrder(t *testing.T) {
	t.Parallel()
	for _, order := range [][]int{{0, 1}, {1, 0}} {
		f := startWithBackup(t)
		f.ApplyChanges(newClientEdit(f.clientID, "09:30", "name", "Mara Vint", "First"))
		stalePage := convertToReleasedPage(f.PullPage(""))
		stalePage.Clients[0]["updatedAt"] = formatTime("11:00")
		f.ApplyChanges(newClientEdit(f.clientID, "10:00", "name", "First", "Second"))
		heldPages := []apitest.Page{stalePage, convertToReleasedPage(f.restoreBackup())}
		f.ApplyChanges(apitest.NewSavedMapCreate(), apitest.NewSavedMapCreate())
		f.markUpgrade()

		f.resend(heldPages[order[0]])
		f.resend(heldPages[order[1]])

		client := f.pullClient()
		assert.ElementsMatch(t, []any{"First", "Second"}, append(listSuperseded(client, "value"), client["name"]), order)
	}
}

// startWithGuessedName returns a client whose name "Mara Ross" has the guessed timestamp 11:00.
func startWithGuessedName(t *testing.T) restoreFixture {
	t.Helper()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "11:00", "name", "Mara Vint", "Mara Ross"))
	f.resend(convertToReleasedPage(f.restoreBackup()))
	return f
}

func TestEditThatLosesToAGuessedTimestampIsSuperseded(t *testing.T) {
	t.Parallel()
	f := startWithGuessedName(t)

	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "name", "Mara Vint", "Mara Holt"))

	assert.Equal(t, []any{"Mara Holt"}, listSuperseded(f.pullClient(), "value"))
}

func TestNewerEditEndsAGuessedTimestamp(t *testing.T) {
	t.Parallel()
	f := startWithGuessedName(t)

	f.ApplyChanges(newClientEdit(f.clientID, "12:00", "name", "Mara Ross", "Mara Holt"))

	assert.NotContains(t, f.pullClient(), "guessedFieldNames")
}

func TestUndatedCopyLeavesAnOlderEditThatItsDeviceHasNotPulled(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "11:00", "notes", "Backup", "Pulled"))
	heldPage := convertToReleasedPage(f.PullPage(""))
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "name", "Mara Vint", "Mara Ross"))
	f.markUpgrade()

	f.resend(heldPage)

	assert.Equal(t, "Mara Ross", f.pullClient()["name"])
}

func TestReleasedDeviceAltersNothingInTheReleasedDatabase(t *testing.T) {
	t.Parallel()
	device := signInToReleasedDatabase(t)
	cursor := device.PullPage("").Cursor
	heldPage := readJSONFile[apitest.Page](t, releasedFirstPullPath)
	isTombstone := func(record apitest.Object) bool { return record["deletedAt"] != nil }
	heldPage.Clients = slices.DeleteFunc(heldPage.Clients, isTombstone)
	heldPage.LashSets = slices.DeleteFunc(heldPage.LashSets, isTombstone)

	outcomes := restoreFixture{Device: device}.resend(heldPage)

	assert.Equal(t, []string{"applied"}, slices.Compact(outcomes))
	assert.Empty(t, device.PullPage(cursor).Records())
}

func TestStaleReleasedDeviceAltersNoAllergyInTheReleasedDatabase(t *testing.T) {
	t.Parallel()
	device := signInToReleasedDatabase(t)
	cursor := device.PullPage("").Cursor
	// The database has an edit of this client's allergy details at 09:19, after the device's last sync.
	staleClient := apitest.Object{
		"id": "3705796b-d134-471a-8f8e-e33eff20d2fb", "name": "Zoë O’Connor", "hasAllergy": true, "allergyDetails": "Lanolin",
		"createdAt": "2026-09-10T09:05:00.000Z", "updatedAt": "2026-09-10T09:10:00.000Z",
	}

	outcomes := restoreFixture{Device: device}.resend(apitest.Page{Cursor: "1", Clients: []apitest.Object{staleClient}})

	assert.Equal(t, []string{"applied"}, outcomes)
	assert.Empty(t, device.PullPage(cursor).Records())
}
