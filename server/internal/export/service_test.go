package export_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/postgres/postgrestest"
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
	tx, err := server.Pool.BeginTx(t.Context(), pgx.TxOptions{BeginQuery: "BEGIN; LOCK records IN ACCESS EXCLUSIVE MODE"})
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

func TestFileNameHasUserDate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.SendRequest(http.MethodGet, server.SignIn("anna").CreateExportURL()+"?date=2026-09-15", nil)

	assert.Equal(t, "attachment; filename=lashfolio-2026-09-15.zip", response.Header.Get("Content-Disposition"))
}

func TestMalformedUserDateIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.SendRequest(http.MethodGet, server.SignIn("anna").CreateExportURL()+"?date=tomorrow", nil)

	response.RequireError(http.StatusBadRequest, "invalid_request")
}

func TestExportURLEndsWithItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	phone, tablet := server.SignIn("anna"), server.SignIn("anna")
	phoneURL, tabletURL := phone.CreateExportURL(), tablet.CreateExportURL()

	phone.SendRequest(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	server.SendRequest(http.MethodGet, phoneURL, nil).RequireError(http.StatusNotFound, "record_not_found")
	server.SendRequest(http.MethodGet, tabletURL, nil).RequireStatus(http.StatusOK)
}

func TestExportCreatedDuringAccountDeletionIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	deletion := postgrestest.HoldLocks(t, server.Config.Database.URL, "DELETE FROM accounts")
	waitForResponse := anna.StartRequest(anna.NewRequest(http.MethodPost, "/account/exports", nil))
	deletion.WaitForBlockedWrite()

	deletion.Release()

	response, err := waitForResponse()
	require.NoError(t, err)
	response.RequireError(http.StatusUnauthorized, "unauthenticated")
}
