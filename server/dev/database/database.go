// Package database creates and drops the databases of the dev server and the tests, on a running PostgreSQL server.
package database

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const maintenanceDatabaseName = "postgres"

// CreateTemporary creates a database with a random name on the server of databaseURL, and returns its URL.
func CreateTemporary(ctx context.Context, databaseURL string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || parsedURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a PostgreSQL URL, such as postgres:///lashfolio_dev")
	}
	parsedURL.Path = "/lashfolio_temporary_" + strings.ToLower(rand.Text())
	return parsedURL.String(), CreateIfMissing(ctx, parsedURL.String())
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return conn.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != pgerrcode.InvalidCatalogName {
		return err
	}
	return RunMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// Drop closes the connections to the database that databaseURL names, and drops it.
func Drop(ctx context.Context, databaseURL string) error {
	return RunMaintenanceStatement(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// RunMaintenanceStatement runs a statement that cannot run inside the database that it affects. The quoted name of the
// database in databaseURL replaces the %s in statementFormat.
func RunMaintenanceStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabaseName
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}
