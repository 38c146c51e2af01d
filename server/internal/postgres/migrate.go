package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	pgxmigrate "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"lashfolio/server/migrations"
)

// migrationLockTimeout lets a replica wait while another migrates a large database. The library's default is 15 seconds.
const migrationLockTimeout = time.Hour

// Migrate applies the migrations that the database lacks. It holds an advisory lock, so replicas may call it together.
// Each migration commits with its version, so the next call completes one that was interrupted.
func Migrate(databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	db := stdlib.OpenDB(*config)
	if err := errors.Join(applyMigrations(context.Background(), db), db.Close()); err != nil {
		return fmt.Errorf("migrate database %s: %w", config.Database, err)
	}
	return nil
}

func applyMigrations(ctx context.Context, db *sql.DB) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := pgxmigrate.WithInstance(db, &pgxmigrate.Config{})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	if err := repairDirtyVersion(ctx, db, driver); err != nil {
		return fmt.Errorf("repair the dirty version: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", &atomicDriver{Driver: driver})
	if err != nil {
		return err
	}
	migrator.LockTimeout = migrationLockTimeout
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
