package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

func TestLostCursorStartsAFullPullAfterItsRevisionIsReused(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(apitest.NewSavedMapCreate())
	lostCursor := f.restoreBackup().Cursor
	f.ApplyChanges(apitest.NewClientCreate(), apitest.NewClientCreate())

	page := f.PullPage(lostCursor)

	assert.True(t, page.IsHistoryLost)
	assert.Len(t, page.Clients, 3)
}

func TestCursorFromBeforeTheBackupSurvivesARestore(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	cursor := f.PullPage("").Cursor
	f.ApplyChanges(apitest.NewSavedMapCreate())
	f.restoreBackup()
	f.ApplyChanges(apitest.NewClientCreate())

	page := f.PullPage(cursor)

	assert.False(t, page.IsHistoryLost)
	assert.Len(t, page.Records(), 1)
}

func TestReleasedCursorStartsAFullPull(t *testing.T) {
	t.Parallel()

	page := signInToReleasedDatabase(t).PullPage("26")

	assert.True(t, page.IsHistoryLost)
	assert.Len(t, page.Records(), 16)
}

func TestPushWithALostCursorAppliesNothing(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	f.ApplyChanges(apitest.NewSavedMapCreate())
	request := apitest.Object{"changes": []any{apitest.NewClientCreate()}, "cursor": f.restoreBackup().Cursor}

	f.SendRequest(http.MethodPost, "/sync", request).RequireError(http.StatusConflict, "history_lost")

	assert.Len(t, f.PullRecords(), 1)
}

func pushWithCursor(device *apitest.Device, cursor string, change apitest.Change) (nextCursor string) {
	var response openapi.PushResponse
	device.SendRequest(http.MethodPost, "/sync", apitest.Object{"changes": []any{change}, "cursor": cursor}).Decode(&response)
	return response.Cursor
}

func TestCursorOfAPushKeepsItsPosition(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)

	cursor := pushWithCursor(f.Device, f.PullPage("").Cursor, apitest.NewSavedMapCreate())

	assert.Len(t, f.PullPage(cursor).Records(), 1)
}

func TestCursorOfAPushWithoutOneStartsAFirstPull(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)

	cursor := pushWithCursor(f.Device, "", apitest.NewSavedMapCreate())

	assert.Len(t, f.PullPage(cursor).Records(), 2)
}

func TestCursorOfAPushIsLostWithThatPush(t *testing.T) {
	t.Parallel()
	f := startWithBackup(t)
	cursor := pushWithCursor(f.Device, f.PullPage("").Cursor, apitest.NewSavedMapCreate())

	f.restoreBackup()

	assert.True(t, f.PullPage(cursor).IsHistoryLost)
}
