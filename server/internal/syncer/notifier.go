package syncer

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"lashfolio/server/internal/postgres"
)

const (
	minReconnectDelay = 100 * time.Millisecond
	maxReconnectDelay = 5 * time.Second
)

// Notifier signals the subscribers on this replica when any replica changes their account.
type Notifier struct {
	db     *postgres.DB
	logger *slog.Logger
	done   chan struct{}

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan struct{}]bool
}

// NewNotifier returns a Notifier that signals nothing until Run is called.
func NewNotifier(db *postgres.DB, logger *slog.Logger) *Notifier {
	return &Notifier{
		db:          db,
		logger:      logger,
		done:        make(chan struct{}),
		subscribers: map[uuid.UUID]map[chan struct{}]bool{},
	}
}

// Run listens to PostgreSQL until ctx ends, and reconnects with back-off. Notifications are lost while it is
// disconnected, so each new connection signals every subscriber.
func (n *Notifier) Run(ctx context.Context) {
	defer close(n.done)
	reconnectDelay := minReconnectDelay
	onListening := func() {
		reconnectDelay = minReconnectDelay
		n.signalAllAccounts()
	}
	for {
		err := n.db.ListenForAccountChanges(ctx, onListening, n.signalAccount)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			n.logger.WarnContext(ctx, "reconnecting the notification listener", "error", err)
			reconnectDelay = min(2*reconnectDelay, maxReconnectDelay)
		}
	}
}

// Done is closed when Run has returned.
func (n *Notifier) Done() <-chan struct{} {
	return n.done
}

// Subscribe returns a channel that receives a signal after the account changes. Unread signals coalesce into one. The
// channel starts with a signal, for the changes that were made before the call.
func (n *Notifier) Subscribe(accountID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	subscriber <- struct{}{}

	n.mutex.Lock()
	defer n.mutex.Unlock()
	if n.subscribers[accountID] == nil {
		n.subscribers[accountID] = map[chan struct{}]bool{}
	}
	n.subscribers[accountID][subscriber] = true
	return subscriber, func() { n.removeSubscriber(accountID, subscriber) }
}

func (n *Notifier) removeSubscriber(accountID uuid.UUID, subscriber chan struct{}) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	delete(n.subscribers[accountID], subscriber)
	if len(n.subscribers[accountID]) == 0 {
		delete(n.subscribers, accountID)
	}
}

func (n *Notifier) signalAccount(accountID uuid.UUID) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	signalSubscribers(n.subscribers[accountID])
}

func (n *Notifier) signalAllAccounts() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, subscribers := range n.subscribers {
		signalSubscribers(subscribers)
	}
}

func signalSubscribers(subscribers map[chan struct{}]bool) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
