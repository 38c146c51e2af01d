package main

import (
	"crypto/rand"
	"io"
	"net/http"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
)

// releasedDatabasePath is a dump at migration 0007, whose one account has 16 records.
const releasedDatabasePath = "../internal/api/testdata/released/database.sql"

func killProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Process.Kill())
	require.EqualError(t, command.Wait(), "signal: killed")
}

// newLargeUpload returns a photo of 10 MiB that does not compress, and so does not fit in a socket's buffers.
func newLargeUpload(device *apitest.Device) apitest.Upload {
	_, setID := device.CreateClientWithSet()
	upload := device.NewUpload(setID)
	padding := make([]byte, 10<<20-len(upload.File))
	rand.Read(padding)
	upload.File = append(upload.File, padding...)
	return upload
}

func TestServerKilledDuringAMigrationCompletesItAtTheNextStart(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabaseFromDump(t, releasedDatabasePath)
	// Migration 0009 stops when it has copied the records and drops their former tables.
	lock := postgrestest.LockTable(t, databaseURL, "clients")
	command := newServerCommand(t, databaseURL)
	startProcess(t, command)
	lock.WaitForBlockedWrite()

	killProcess(t, command)
	lock.Release()

	recordsByID := startServerProcess(t, newServerCommand(t, databaseURL)).SignIn("anna").PullRecords()
	assert.Len(t, recordsByID, 16)
	assert.Equal(t, "Tape", recordsByID["3705796b-d134-471a-8f8e-e33eff20d2fb"]["allergyDetails"])
}

func TestServerKilledDuringAnUploadLeavesNoTemporaryFile(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	command := newServerCommand(t, databaseURL)
	temporaryDirectory := setTemporaryDirectory(t, command)
	device := startServerProcess(t, command).SignIn("anna")
	request := device.NewUploadRequest(newLargeUpload(device))
	// An upload first writes to this table when it has received and decoded its file.
	lock := postgrestest.LockTable(t, databaseURL, "object_deletions")
	waitForResponse := device.StartRequest(request)
	lock.WaitForBlockedWrite()

	killProcess(t, command)

	_, err := waitForResponse()
	require.Error(t, err)
	assertEmptyDirectory(t, temporaryDirectory)
}

func TestServerKilledDuringAnExportLeavesNoTemporaryFile(t *testing.T) {
	t.Parallel()
	command := newServerCommand(t, postgrestest.CreateEmptyDatabase(t))
	temporaryDirectory := setTemporaryDirectory(t, command)
	device := startServerProcess(t, command).SignIn("anna")
	device.UploadPhoto(newLargeUpload(device))
	response, err := http.DefaultClient.Do(device.NewRequest(http.MethodGet, device.CreateExportURL(), nil))
	require.NoError(t, err)
	defer func() { assert.NoError(t, response.Body.Close()) }()
	// The first byte follows the copy of the records to temporary files.
	_, err = io.CopyN(io.Discard, response.Body, 1)
	require.NoError(t, err)

	killProcess(t, command)

	_, err = io.Copy(io.Discard, response.Body)
	require.Error(t, err, "the export must still have been running")
	assertEmptyDirectory(t, temporaryDirectory)
}

func TestServerKilledDuringAPushLosesNoAcknowledgedChange(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	command := newServerCommand(t, databaseURL)
	device := startServerProcess(t, command).SignIn("anna")
	acknowledgedClientID := device.CreateRecord(apitest.NewClientCreate())
	interruptedChange := apitest.NewLashSetCreate(acknowledgedClientID)
	lock := postgrestest.LockTable(t, databaseURL, "applied_changes")
	waitForResponse := device.StartRequest(device.NewPushRequest(interruptedChange))
	lock.WaitForBlockedWrite()

	killProcess(t, command)
	_, err := waitForResponse()
	require.Error(t, err)
	lock.Release()
	device.URL = startServerProcess(t, newServerCommand(t, databaseURL)).URL
	device.ApplyChanges(interruptedChange)

	recordsByID := device.PullRecords()
	assert.Equal(t, "Mara Vint", recordsByID[acknowledgedClientID]["name"])
	assert.Equal(t, "classic", recordsByID[interruptedChange.EntityID]["type"])
}
