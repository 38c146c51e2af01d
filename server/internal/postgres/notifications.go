package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	listenForAccountChanges = `LISTEN account_changed`
	notifyAccountChanged    = `SELECT pg_notify('account_changed', $1::uuid::text)`

	// listenerPingInterval is how long the listener takes silence for a lack of changes.
	listenerPingInterval = 5 * time.Second
)

// NotifyAccountChanged tells every replica, when the transaction commits, that the account's records, Pro status or
// sessions changed.
func (q *Queries) NotifyAccountChanged(ctx context.Context, accountID uuid.UUID) error {
	if _, err := q.conn.Exec(ctx, notifyAccountChanged, accountID); err != nil {
		return fmt.Errorf("notify replicas of account %s: %w", accountID, err)
	}
	return nil
}

// ListenForAccountChanges opens a connection outside the pool, calls onListening once, and then calls onChange for each
// notification until ctx ends or the connection fails. It always returns an error.
func (db *DB) ListenForAccountChanges(
	ctx context.Context, onListening func(), onChange func(accountID uuid.UUID),
) (err error) {
	conn, err := pgx.ConnectConfig(ctx, db.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("open the notification connection: %w", err)
	}
	defer func() { err = errors.Join(err, conn.Close(ctx)) }()

	if _, err := conn.Exec(ctx, listenForAccountChanges); err != nil {
		return fmt.Errorf("listen for notifications: %w", err)
	}
	onListening()
	for {
		notification, err := waitForNotification(ctx, conn)
		if err != nil {
			return fmt.Errorf("wait for a notification: %w", err)
		}
		accountID, err := uuid.Parse(notification.Payload)
		if err != nil {
			return fmt.Errorf("parse the notification's account id: %w", err)
		}
		onChange(accountID)
	}
}

// waitForNotification pings the server while nothing arrives, because a connection can go silent without closing.
func waitForNotification(ctx context.Context, conn *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := conn.WaitForNotification(waitCtx)
		cancelWait()
		if !pgconn.Timeout(err) || ctx.Err() != nil {
			return notification, err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingInterval)
		err = conn.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return nil, err
		}
	}
}
