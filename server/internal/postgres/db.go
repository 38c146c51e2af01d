// Package postgres holds the server's SQL, one file per table.
package postgres

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// After a failover, the old server's connections stay open and never answer. A request pings each idle connection in
// turn, so pingTimeout times the size of the pool must stay below the app's timeout of 15 seconds.
const (
	pingTimeout    = 500 * time.Millisecond
	connectTimeout = 5 * time.Second
)

// Config locates the database and sizes the connection pool.
type Config struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// connection is a pool or a transaction.
type connection interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// Queries runs statements, either each by itself (as part of DB) or in one transaction.
type Queries struct {
	conn connection
}

// DB is a connection pool. It replaces lost connections on demand.
type DB struct {
	Queries
	pool *pgxpool.Pool
}

// Open returns a pool that connects on first use.
func Open(ctx context.Context, config Config) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(config.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = config.MaxConnections
	poolConfig.PingTimeout = cmp.Or(poolConfig.PingTimeout, pingTimeout)
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, connectTimeout)
	poolConfig.BeforeClose = closeFailedSocket
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create a pool of %d connections: %w", config.MaxConnections, err)
	}
	return &DB{Queries: Queries{conn: pool}, pool: pool}, nil
}

// closeFailedSocket frees the pool slot of a failed connection, which pgx would hold for 15 seconds while it waits for a
// silent server to close its side.
func closeFailedSocket(conn *pgx.Conn) {
	if conn.IsClosed() {
		// The only possible error is that pgx closed the socket first.
		_ = conn.PgConn().Conn().Close()
	}
}

// Close waits for running statements and closes every connection.
func (db *DB) Close() {
	db.pool.Close()
}

// Ping checks that the database responds.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.Ping(ctx)
}

// IsUnavailable reports whether err means that the connection failed or that the server is overloaded or stopping.
func IsUnavailable(err error) bool {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.SeverityUnlocalized == "FATAL" || pgerrcode.IsInsufficientResources(pgError.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || pgconn.SafeToRetry(err)
}

// queryRows runs a query and converts each of its rows with scanRow.
func queryRows[T any](ctx context.Context, conn connection, scanRow pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	rows, err := conn.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}

// visitRows runs a query and calls visit for each row as it arrives.
func visitRows[T any](ctx context.Context, conn connection, visit func(T) error, sql string, args ...any) error {
	rows, err := conn.Query(ctx, sql, args...)
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		row, err := pgx.RowToStructByName[T](rows)
		if err != nil {
			return err
		}
		if err := visit(row); err != nil {
			return err
		}
	}
	return rows.Err()
}
