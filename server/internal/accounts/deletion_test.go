package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/accounts"
	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/postgres/postgrestest"
)

// populateAccount gives the account a row in every table that an account can own, and returns its photo's URL.
func populateAccount(device *apitest.Device) string {
	clientID, setID := device.CreateClientWithSet()
	device.ApplyChanges(apitest.NewPatchTestCreate(clientID), apitest.NewSavedMapCreate())
	purchase := apitest.Object{"billingProvider": "app_store", "receipt": "dev:active:" + device.User.ID}
	device.SendRequest(http.MethodPost, "/billing/verify", purchase).RequireStatus(http.StatusOK)
	device.CreateExportURL()
	return device.UploadPhoto(device.NewUpload(setID)).URL
}

func countRowsOfNonEmptyTables(t *testing.T, server *apitest.Server) map[string]int {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(),
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	rowCounts := map[string]int{}
	for _, table := range tables {
		if rowCount := server.CountRows(table); rowCount > 0 {
			rowCounts[table] = rowCount
		}
	}
	return rowCounts
}

func deleteAccountByEmail(t *testing.T, server *apitest.Server, email string) error {
	t.Helper()
	service := accounts.NewService(postgrestest.OpenDB(t, server.Config.Database.URL), server.Clock.Now)
	return service.DeleteAccountByEmail(t.Context(), email)
}

func TestAccountDeletionKeepsOnlyAccountID(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	populateAccount(anna)

	anna.DeleteAccount()
	require.NoError(t, server.RunJob("delete_objects"))
	require.NoError(t, server.RunJob("send_mail"))

	assert.Equal(t, map[string]int{"deleted_accounts": 1}, countRowsOfNonEmptyTables(t, server))
	assert.Empty(t, server.Bucket.ListKeys(t))
}

func TestAccountDeletionRemovesObjectThatNoRowNames(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	key := "photos/" + anna.User.AccountID.String() + "/uploaded-after-backup.jpg"
	require.NoError(t, media.NewS3Storage(server.Bucket.Config).PutObject(t.Context(), key, strings.NewReader("photo")))

	anna.DeleteAccount()
	require.NoError(t, server.RunJob("delete_objects"))

	assert.Empty(t, server.Bucket.ListKeys(t))
}

func TestAccountDeletionLeavesOtherAccountIntact(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna, bella := server.SignIn("anna"), server.SignIn("bella")
	populateAccount(anna)
	photoURL := populateAccount(bella)
	expectedPage := bella.PullPage("")

	anna.DeleteAccount()
	require.NoError(t, server.RunJob("delete_objects"))

	assert.Equal(t, expectedPage, bella.PullPage(""))
	bella.SendRequest(http.MethodGet, photoURL, nil).RequireStatus(http.StatusOK)
}

func TestAccountDeletionEndsSessionOfOtherDevice(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tablet := server.SignIn("anna")

	server.SignIn("anna").DeleteAccount()

	tablet.SendRequest(http.MethodGet, "/sync", nil).RequireError(http.StatusUnauthorized, "unauthenticated")
	tablet.SendRefresh().RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestAccountDeletionClosesSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.StartReplica().SignIn("anna").OpenSocket()

	server.SignIn("anna").DeleteAccount()

	socket.RequireClosed(4401)
}

func TestSignInAfterDeletionCreatesEmptyAccountWithNewID(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	deleted := server.SignIn("anna")
	populateAccount(deleted)
	deleted.DeleteAccount()

	created := server.SignIn("anna")

	assert.NotEqual(t, deleted.User.AccountID, created.User.AccountID)
	assert.Empty(t, created.PullRecords())
}

func TestConfirmationEmailWarnsThatSubscriptionKeepsBilling(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("anna").DeleteAccount()

	require.NoError(t, server.RunJob("send_mail"))

	require.Len(t, server.SMTP.GetMessages(), 1)
	message := server.SMTP.GetMessages()[0]
	assert.Equal(t, []string{"anna@example.com"}, message.Recipients)
	assert.Equal(t, "Your Lashfolio account has been deleted", message.Header.Get("Subject"))
	assert.Contains(t, message.Body, "the subscription keeps billing until you cancel it")
}

func TestDeleteAccountByEmailIgnoresLetterCase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")

	require.NoError(t, deleteAccountByEmail(t, server, "Anna@Example.com"))

	anna.SendRefresh().RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeleteAccountByEmailRejectsUnknownAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("anna")

	require.EqualError(t, deleteAccountByEmail(t, server, "bella@example.com"), "0 accounts have this email, expected 1")
}

func TestDeleteAccountByEmailRejectsAddressOfTwoAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignIn("anna")
	server.SignIn("ANNA")

	require.EqualError(t, deleteAccountByEmail(t, server, "anna@example.com"), "2 accounts have this email, expected 1")

	assert.Equal(t, 2, server.CountRows("accounts"))
}
