package postgrestest

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/dev/database"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Lock is an open transaction on a connection of its own, whose locks stop other transactions.
type Lock struct {
	// Release commits, which lets the other transactions continue. It also runs when the test ends.
	Release func()

	tb   testing.TB
	conn *pgx.Conn
}

// LockTable stops every transaction at its first write to table.
func LockTable(tb testing.TB, databaseURL, table string) *Lock {
	tb.Helper()
	return HoldLocks(tb, databaseURL, "LOCK "+pgx.Identifier{table}.Sanitize()+" IN SHARE MODE")
}

// HoldLocks runs statement, and keeps its transaction open.
func HoldLocks(tb testing.TB, databaseURL, statement string) *Lock {
	tb.Helper()
	conn, err := pgx.Connect(tb.Context(), databaseURL)
	require.NoError(tb, err)
	release := sync.OnceFunc(func() {
		ctx := context.WithoutCancel(tb.Context())
		// StartOutage may have ended the connection, and its locks with it.
		if _, err := conn.Exec(ctx, "COMMIT"); !conn.IsClosed() {
			assert.NoError(tb, errors.Join(err, conn.Close(ctx)))
		}
	})
	tb.Cleanup(release)

	_, err = conn.Exec(tb.Context(), "BEGIN; "+statement)
	require.NoError(tb, err)
	return &Lock{Release: release, tb: tb, conn: conn}
}

// WaitForBlockedWrite returns once a transaction is waiting for the lock.
func (l *Lock) WaitForBlockedWrite() {
	l.tb.Helper()
	require.EventuallyWithT(l.tb, func(collector *assert.CollectT) {
		var isBlocking bool
		err := l.conn.QueryRow(l.tb.Context(), `
			SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))`,
		).Scan(&isBlocking)
		require.NoError(collector, err)
		require.True(collector, isBlocking)
	}, waitTimeout, pollInterval)
}

// StartOutage ends every connection to the database, and refuses new ones until endOutage is called or the test ends.
func StartOutage(tb testing.TB, databaseURL string) (endOutage func()) {
	tb.Helper()
	conn, err := pgx.Connect(tb.Context(), databaseURL)
	require.NoError(tb, err)
	require.NoError(tb, database.RunMaintenanceStatement(tb.Context(), databaseURL, "ALTER DATABASE %s ALLOW_CONNECTIONS false"))

	// A transaction that waits for a Lock ends first, or it could commit when the lock's connection ends.
	_, err = conn.Exec(tb.Context(), `
		SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
		ORDER BY cardinality(pg_blocking_pids(pid)) DESC`,
		waitTimeout.Milliseconds())
	require.NoError(tb, err)
	require.NoError(tb, conn.Close(tb.Context()))

	endOutage = sync.OnceFunc(func() {
		ctx := context.WithoutCancel(tb.Context())
		require.NoError(tb, database.RunMaintenanceStatement(ctx, databaseURL, "ALTER DATABASE %s ALLOW_CONNECTIONS true"))
	})
	tb.Cleanup(endOutage)
	return endOutage
}
