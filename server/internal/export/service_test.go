package export_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func TestExportURLDownloadsNamedZIPWithoutSessionToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.SendRequest(http.MethodGet, server.SignIn("anna").CreateExportURL(), nil)

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "application/zip", response.Header.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=lashfolio-2026-09-14.zip", response.Header.Get("Content-Disposition"))
}

func TestDownloadStartsBeforeRecordsAreRead(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	request := server.NewRequest(http.MethodGet, server.SignIn("anna").CreateExportURL(), nil)
	tx, err := server.Pool.BeginTx(t.Context(), pgx.TxOptions{BeginQuery: "BEGIN; LOCK clients IN ACCESS EXCLUSIVE MODE"})
	require.NoError(t, err)
	defer func() { assert.NoError(t, tx.Rollback(t.Context())) }()

	response, err := (&http.Client{Transport: &http.Transport{}, Timeout: apitest.Timeout}).Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, "application/zip", response.Header.Get("Content-Type"))
}

func TestExportURLIsValidFor5Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	exportURL := server.SignIn("anna").CreateExportURL()
	server.SendRequest(http.MethodGet, exportURL, nil).RequireStatus(http.StatusOK)

	server.Clock.Advance(5*time.Minute - time.Second)
	server.SendRequest(http.MethodGet, exportURL, nil).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	server.SendRequest(http.MethodGet, exportURL, nil).RequireError(http.StatusNotFound, "record_not_found")
}

func TestUnknownExportTokenIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("anna").CreateExportURL()

	server.SendRequest(http.MethodGet, "/exports/UNKNOWN", nil).RequireError(http.StatusNotFound, "record_not_found")
}

func TestJobDeletesOnlyExpiredExportTokens(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	anna.CreateExportURL()
	server.Clock.Advance(5 * time.Minute)
	validURL := anna.CreateExportURL()

	require.NoError(t, server.RunJob("delete_expired_export_tokens"))

	assert.Equal(t, 1, server.CountRows("export_tokens"))
	server.SendRequest(http.MethodGet, validURL, nil).RequireStatus(http.StatusOK)
}

func TestDownloadLeavesNoTemporaryFile(t *testing.T) {
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	server := apitest.StartServer(t)

	downloadFiles(t, server.SignIn("anna"))
	server.Stop()

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
