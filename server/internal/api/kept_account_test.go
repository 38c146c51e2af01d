package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

func signInWithKeptAccount(server *apitest.Server, subject string, keptUser openapi.User) (accountID uuid.UUID) {
	var response openapi.SignInResponse
	server.SendRequest(http.MethodPost, "/auth/google", apitest.Object{
		"idToken":      "dev:" + subject + ":" + subject + "@example.com",
		"keptAccounts": []any{apitest.Object{"accountId": keptUser.AccountID, "email": keptUser.Email}},
	}).Decode(&response)
	return response.User.AccountID
}

func TestAccountThatARestoreDiscardedGetsItsIDBack(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.SignIn("anna").User
	server.RunStatement("DELETE FROM accounts")

	assert.Equal(t, user.AccountID, signInWithKeptAccount(server, "anna", user))
}

func TestIDOfADiscardedAccountIsNotGivenToAnotherEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.SignIn("anna").User
	server.RunStatement("DELETE FROM accounts")

	assert.NotEqual(t, user.AccountID, signInWithKeptAccount(server, "bella", user))
}

func TestIDOfADeletedAccountIsNotGivenAgain(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	anna.DeleteAccount()

	assert.NotEqual(t, anna.User.AccountID, signInWithKeptAccount(server, "anna", anna.User))
}

func TestIDOfAnExistingAccountIsNotGivenAgain(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.SignIn("bella").User
	user.Email = "cara@example.com"

	assert.NotEqual(t, user.AccountID, signInWithKeptAccount(server, "cara", user))
}
