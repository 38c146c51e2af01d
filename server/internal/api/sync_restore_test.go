package api_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

// restoreFixture is an account whose backup holds one client, flagged with "Latex" and with the notes "Backup".
type restoreFixture struct {
	*apitest.Device
	server   *apitest.Server
	clientID string
}

func startWithBackup(t *testing.T) restoreFixture {
	t.Helper()
	server := apitest.StartServer(t)
	device := server.SignIn("anna")
	clientID := device.CreateRecord(apitest.NewClientCreate().WithPayload(newFlagged("Latex")).WithPayload(apitest.Object{"notes": "Backup"}))
	server.RunStatement(`
		CREATE TABLE backup_accounts AS TABLE accounts;
		CREATE TABLE backup_records AS TABLE records;
		CREATE TABLE backup_tokens AS TABLE former_revision_tokens`)
	return restoreFixture{Device: device, server: server, clientID: clientID}
}

// restoreBackup returns all that a device held just before the restore.
func (f restoreFixture) restoreBackup() (heldPage apitest.Page) {
	heldPage = f.PullPage("")
	f.server.RunStatement(`
		TRUNCATE records, former_revision_tokens, applied_changes;
		INSERT INTO records TABLE backup_records;
		INSERT INTO former_revision_tokens TABLE backup_tokens;
		UPDATE accounts SET (revision, revision_token, is_pro) = (SELECT revision, revision_token, is_pro FROM backup_accounts)`)
	return heldPage
}

// resend sends the clients and sets of heldPage again, and returns the outcome of each.
func (f restoreFixture) resend(heldPage apitest.Page) []string {
	var changes []apitest.Change
	for _, client := range heldPage.Clients {
		changes = append(changes, newRestore("client", client))
	}
	for _, lashSet := range heldPage.LashSets {
		changes = append(changes, newRestore("lashSet", lashSet))
	}
	var response openapi.PushResponse
	f.SendRequest(http.MethodPost, "/sync", apitest.Object{"changes": changes, "lostCursor": heldPage.Cursor}).Decode(&response)
	return apitest.ListOutcomes(response.Results)
}

func (f restoreFixture) pullClient() apitest.Object {
	return f.PullRecords()[f.clientID]
}

func newRestore(entity string, record apitest.Object) apitest.Change {
	payload := maps.Clone(record)
	delete(payload, "id")
	delete(payload, "deletedAt")
	return apitest.Change{ID: uuid.NewString(), Entity: entity, EntityID: record["id"].(string), Op: "restore", Payload: payload}
}

func TestResendBringsBackTheRecordsAsTheyWere(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	newClientID, setID := f.CreateClientWithSet()
	supersedeText(f.Device, newClientID, "notes", "Wispy")
	f.ApplyChanges(
		newClientEdit(f.clientID, "10:00", "notes", "Backup", "First"),
		newClientEdit(f.clientID, "10:01", "notes", "First", "Second"),
		newAllergyEdit(f.clientID, "10:02", newFlagged("Latex"), newUnflagged(nil)),
		newMove("lashSet", setID, f.clientID, "10:03"))
	expectedRecords := f.PullRecords()

	f.resend(f.restoreBackup())

	assert.Equal(t, expectedRecords, f.PullRecords())
}

func TestResendsOfAStaleAndACurrentDeviceSupersedeNothingInEitherOrder(t *testing.T) {
	t.Parallel()
	for _, order := range [][]int{{0, 1}, {1, 0}} {
		f := startWithBackup(t)
		f.ApplyChanges(
			newClientEdit(f.clientID, "10:00", "notes", "Backup", "First"),
			newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newFlagged("Tape")))
		stalePage := f.PullPage("")
		f.ApplyChanges(
			newClientEdit(f.clientID, "10:01", "notes", "First", "Second"),
			newAllergyEdit(f.clientID, "10:01", newFlagged("Tape"), newUnflagged(nil)))
		heldPages := []apitest.Page{stalePage, f.restoreBackup()}

		f.resend(heldPages[order[0]])
		f.resend(heldPages[order[1]])

		assert.Subset(t, f.pullClient(), apitest.Object{"notes": "Second", "hasAllergy": false, "allergyDetails": nil}, order)
		assert.NotContains(t, f.pullClient(), "supersededValues", order)
	}
}

func TestResendDoesNotOverwriteAFieldThatItsDeviceNeverEdited(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "11:00", "notes", "Backup", "Lost"))
	heldPage := f.restoreBackup()
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "name", "Mara Vint", "Mara Ross"))

	f.resend(heldPage)

	assert.Subset(t, f.pullClient(), apitest.Object{"name": "Mara Ross", "notes": "Lost"})
}

func TestResendKeepsBothTextsOfAFieldThatWasEditedAfterTheRestore(t *testing.T) {
	t.Parallel()
	for clockTime, expectedTexts := range map[string][]any{"09:30": {"Lost", "Later"}, "10:30": {"Later", "Lost"}} {
		f := startWithBackup(t)
		f.ApplyChanges(newClientEdit(f.clientID, "10:00", "notes", "Backup", "Lost"))
		heldPage := f.restoreBackup()
		f.ApplyChanges(newClientEdit(f.clientID, clockTime, "notes", "Backup", "Later"))

		f.resend(heldPage)

		assert.Equal(t, expectedTexts, append([]any{f.pullClient()["notes"]}, listSuperseded(f.pullClient(), "value")...))
	}
}

func TestResendFlagsAnAllergyThatALaterEditNeverSaw(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newFlagged("Latex, tape")))
	heldPage := f.restoreBackup()
	f.ApplyChanges(newAllergyEdit(f.clientID, "11:00", newFlagged("Latex"), newUnflagged("Latex")))

	f.resend(heldPage)

	assert.Subset(t, f.pullClient(), newFlagged("Latex, tape"))
}

func TestResendDoesNotTurnOffAFlagWithNewDetails(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newAllergyEdit(f.clientID, "11:00", newFlagged("Latex"), newUnflagged("Latex")))
	heldPage := f.restoreBackup()
	f.ApplyChanges(newAllergyEdit(f.clientID, "10:00", newFlagged("Latex"), newFlagged("Latex, tape")))

	f.resend(heldPage)

	assert.Subset(t, f.pullClient(), newFlagged("Latex, tape"))
}

func TestResendDoesNotSupersedeATextThatAQueuedEditReplaced(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(newClientEdit(f.clientID, "10:00", "notes", "Backup", "Lost"))
	heldPage := f.restoreBackup()
	f.ApplyChanges(newClientEdit(f.clientID, "11:00", "notes", "Lost", "Queued"))

	f.resend(heldPage)

	assert.Equal(t, "Queued", f.pullClient()["notes"])
	assert.NotContains(t, f.pullClient(), "supersededValues")
}

func TestCreateThatIsRepeatedAfterAResendAltersNothing(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	// Merged again, this create would be clamped to the server's clock and win.
	create := apitest.NewClientCreate().WithPayload(apitest.Object{"createdAt": "2036-01-01T00:00:00.000Z", "updatedAt": "2036-01-01T00:00:00.000Z"})
	f.ApplyChanges(create, newClientEdit(create.EntityID, "12:00", "name", "Mara Vint", "Mara Ross"))
	f.resend(f.restoreBackup())
	f.server.Clock.Advance(time.Minute)

	f.ApplyChanges(create)

	assert.Equal(t, "Mara Ross", f.PullRecords()[create.EntityID]["name"])
}

func TestResendDoesNotBringBackAReviewedValue(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	supersedeText(f.Device, f.clientID, "preferences", "Wispy")
	stalePage := f.PullPage("")
	f.ApplyChanges(newClientReview(f.pullClient()))
	f.resend(f.restoreBackup())

	f.resend(stalePage)

	assert.NotContains(t, f.pullClient(), "supersededValues")
}

func TestResendOfWhatTheServerHasGivesNoNewRevision(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	supersedeText(f.Device, f.clientID, "preferences", "Wispy")
	heldPage := f.PullPage("")

	f.resend(heldPage)

	assert.Empty(t, f.PullPage(heldPage.Cursor).Records())
}

func TestResendIsExemptFromTheFreeLimits(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.server.SetPro(f.Device, true)
	createLashSets(f.Device, createClients(f.Device, 6)[0], 11)
	heldPage := f.restoreBackup()
	require.False(t, f.PullPage("").User.IsPro)

	f.resend(heldPage)

	assert.Len(t, listLiveRecordIDs(f.Device), 18)
}

func TestResendWithoutALostCursorOfTheAccountObeysTheFreeLimits(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	createClients(f.Device, 4)
	sixthClient := f.pullClient()
	sixthClient["id"] = uuid.NewString()

	for name, cursor := range map[string]string{
		"none":              "",
		"valid":             f.PullPage("").Cursor,
		"released":          "9000",
		"invented":          "9000." + uuid.NewString() + ".signature",
		"another account's": f.server.SignIn("bella").PullPage("").Cursor,
	} {
		outcomes := f.resend(apitest.Page{Clients: []apitest.Object{sixthClient}, Cursor: cursor})

		assert.Equal(t, []string{"free_limit_exceeded"}, outcomes, name)
	}
}

func TestResendTellsWhichPhotosAreMissing(t *testing.T) {
	t.Parallel()
	device := apitest.StartServer(t).SignIn("anna")
	_, setID := device.CreateClientWithSet()
	newPhotoRestore := func(photoID string) apitest.Change {
		return newRestore("photo", apitest.Object{"id": photoID, "createdAt": formatTime("10:00"), "updatedAt": formatTime("10:00")})
	}

	results := device.PushChanges(
		newPhotoRestore(device.UploadPhoto(device.NewUpload(setID)).ID.String()), newPhotoRestore(uuid.NewString()))

	assert.Equal(t, []string{"applied", "record_not_found"}, apitest.ListOutcomes(results))
}

func TestResendOfAnInvalidSupersededValueIsRejected(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	newRestoreWithValue := func(field string, value any) apitest.Change {
		superseded := apitest.Object{"id": "a", "field": field, "value": value, "updatedAt": formatTime("10:00")}
		return newRestore("client", f.pullClient()).WithPayload(apitest.Object{"supersededValues": []any{superseded}})
	}

	assertValidationFails(t, f.Device, map[string]apitest.Change{
		"field of another entity": newRestoreWithValue("glue", "Onyx 7"),
		"value of another type":   newRestoreWithValue("notes", 1),
	})
}

func TestRestoreThatRepeatsAnAppliedIDAltersNothing(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	const futureTimestamp = "2099-01-01T00:00:00.000Z"
	restore := newRestore("client", f.pullClient())
	f.ApplyChanges(restore)

	f.ApplyChanges(restore.WithPayload(apitest.Object{
		"name": "Repeated", "updatedAt": futureTimestamp, "fieldUpdatedAt": apitest.Object{"name": futureTimestamp},
	}))

	assert.Equal(t, "Mara Vint", f.pullClient()["name"])
}
