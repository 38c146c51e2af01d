package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lashfolio/server/internal/apitest"
)

func startServerWithOutboxMessage(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.StartServer(t)
	server.SignIn("anna").DeleteAccount()
	return server
}

func failFirstAttempt(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.SMTP.IsRejecting.Store(true)
	require.Error(t, server.RunJob("send_mail"))
	server.SMTP.IsRejecting.Store(false)
}

func TestOutboxDeletesAddressOnceSent(t *testing.T) {
	t.Parallel()
	server := startServerWithOutboxMessage(t)

	require.NoError(t, server.RunJob("send_mail"))

	assert.Zero(t, server.CountRows("mail_outbox"))
}

func TestOverlappingRunsSendMessageOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithOutboxMessage(t)

	var runs errgroup.Group
	for range 4 {
		runs.Go(func() error { return server.RunJob("send_mail") })
	}

	require.NoError(t, runs.Wait())
	assert.Len(t, server.SMTP.GetMessages(), 1)
}

func TestOutboxRetriesAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := startServerWithOutboxMessage(t)
	failFirstAttempt(t, server)

	server.Clock.Advance(14 * time.Minute)
	require.NoError(t, server.RunJob("send_mail"))
	assert.Empty(t, server.SMTP.GetMessages())

	server.Clock.Advance(time.Minute)
	require.NoError(t, server.RunJob("send_mail"))
	assert.Len(t, server.SMTP.GetMessages(), 1)
}

func TestOutboxDeletesUndeliverableAddressAfter3Days(t *testing.T) {
	t.Parallel()
	server := startServerWithOutboxMessage(t)
	server.SMTP.IsRejecting.Store(true)
	server.Clock.Advance(72 * time.Hour)

	require.NoError(t, server.RunJob("send_mail"))

	assert.Zero(t, server.CountRows("mail_outbox"))
}
