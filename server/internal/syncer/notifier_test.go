package syncer_test

import (
	"encoding/json"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/postgres/postgrestest"
	"lashfolio/server/internal/syncer"
)

const signalTimeout = 30 * time.Second

// notifierFixture is a listening Notifier with one subscriber that has no unread signal.
type notifierFixture struct {
	databaseURL string
	db          *postgres.DB
	notifier    *syncer.Notifier
	accountID   uuid.UUID
	signals     <-chan struct{}
	unsubscribe func()
}

func startNotifier(t *testing.T) notifierFixture {
	t.Helper()
	fixture := notifierFixture{databaseURL: postgrestest.CreateDatabase(t)}
	fixture.db = postgrestest.OpenDB(t, fixture.databaseURL)
	account, err := fixture.db.UpsertAccount(t.Context(), uuid.New(), "anna", "anna@example.com", time.Now())
	require.NoError(t, err)
	fixture.accountID = account.ID

	fixture.notifier = syncer.NewNotifier(fixture.db, slog.New(slog.DiscardHandler))
	fixture.signals, fixture.unsubscribe = fixture.notifier.Subscribe(account.ID)
	requireSignal(t, fixture.signals)
	go fixture.notifier.Run(t.Context())
	t.Cleanup(func() { <-fixture.notifier.Done() })
	requireSignal(t, fixture.signals)
	return fixture
}

// waitForDelivery sends a notification for another account and waits for it. Notifications arrive in commit order, so
// all earlier ones have then been delivered.
func (f notifierFixture) waitForDelivery(t *testing.T) {
	t.Helper()
	otherAccountID := uuid.New()
	signals, unsubscribe := f.notifier.Subscribe(otherAccountID)
	defer unsubscribe()
	requireSignal(t, signals)
	require.NoError(t, f.db.NotifyAccountChanged(t.Context(), otherAccountID))
	requireSignal(t, signals)
}

func (f notifierFixture) saveProStatus(t *testing.T, isPro bool) {
	t.Helper()
	require.NoError(t, f.db.RunWithAccountLock(t.Context(), f.accountID, func(tx *postgres.AccountTransaction) error {
		return tx.SaveProStatus(t.Context(), isPro, time.Now())
	}))
}

func requireSignal(t *testing.T, signals <-chan struct{}) {
	t.Helper()
	select {
	case <-signals:
	case <-time.After(signalTimeout):
		t.Fatalf("no signal within %s", signalTimeout)
	}
}

func TestChangeOfAnotherAccountSignalsNothing(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)

	require.NoError(t, fixture.db.NotifyAccountChanged(t.Context(), uuid.New()))

	fixture.waitForDelivery(t)
	assert.Empty(t, fixture.signals)
}

func TestUnreadSignalsCoalesce(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)

	for range 3 {
		require.NoError(t, fixture.db.NotifyAccountChanged(t.Context(), fixture.accountID))
	}

	fixture.waitForDelivery(t)
	assert.Len(t, fixture.signals, 1)
}

func TestUnsubscribeStopsSignals(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)

	fixture.unsubscribe()
	require.NoError(t, fixture.db.NotifyAccountChanged(t.Context(), fixture.accountID))

	fixture.waitForDelivery(t)
	assert.Empty(t, fixture.signals)
}

// A signal would make the device push the rejected change again, without end.
func TestRejectedPushSignalsNothing(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)
	specification, err := openapi.LoadSpecification()
	require.NoError(t, err)
	service, err := syncer.NewService(fixture.db, specification, "a cursor secret", time.Now)
	require.NoError(t, err)
	request := openapi.PushRequest{Changes: []json.RawMessage{[]byte(`{"op": "invalid"}`)}}

	result, err := service.PushChanges(t.Context(), fixture.accountID, request)
	require.NoError(t, err)
	require.Error(t, result.Changes[0].Rejection)

	fixture.waitForDelivery(t)
	assert.Empty(t, fixture.signals)
}

func TestNewProStatusSignalsTheAccount(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)

	fixture.saveProStatus(t, true)

	requireSignal(t, fixture.signals)
}

func TestUnchangedProStatusSignalsNothing(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)

	fixture.saveProStatus(t, false)

	fixture.waitForDelivery(t)
	assert.Empty(t, fixture.signals)
}

func TestNotifierSignalsAfterAnOutageAndListensAgain(t *testing.T) {
	t.Parallel()
	fixture := startNotifier(t)

	endOutage := postgrestest.StartOutage(t, fixture.databaseURL)
	endOutage()
	requireSignal(t, fixture.signals)

	require.NoError(t, postgrestest.OpenDB(t, fixture.databaseURL).NotifyAccountChanged(t.Context(), fixture.accountID))
	requireSignal(t, fixture.signals)
}
