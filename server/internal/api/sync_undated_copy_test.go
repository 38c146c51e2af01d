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

func TestUndatedCopyLeavesAnOlderEditThatItsDeviceHasNotPulled(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "11:00", "notes", "Backup", "Pulled"))
	heldPage := convertToReleasedPage(f.PullPage(""))
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "name", "Mara Vint", "Mara Ross"))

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
