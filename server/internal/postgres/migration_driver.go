package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/golang-migrate/migrate/v4/database"
)

// atomicDriver commits each migration together with its version. golang-migrate's own driver marks the version dirty
// first, and after a crash nobody can tell whether the migration committed.
type atomicDriver struct {
	database.Driver
	pendingVersion int
}

// SetVersion only remembers the version. golang-migrate calls it before and after each Run.
func (d *atomicDriver) SetVersion(version int, _ bool) error {
	d.pendingVersion = version
	return nil
}

// Run sends all statements in one query, which PostgreSQL runs as one transaction.
func (d *atomicDriver) Run(migration io.Reader) error {
	saveVersion := fmt.Sprintf("\n; DELETE FROM schema_migrations; INSERT INTO schema_migrations VALUES (%d, false)", d.pendingVersion)
	return d.Driver.Run(io.MultiReader(migration, strings.NewReader(saveVersion)))
}

// relationsByVersion names a table or index that each migration creates, for the versions that were released without
// atomicDriver and can therefore be dirty.
var relationsByVersion = map[int]string{
	1: "accounts",
	2: "clients",
	3: "photos",
	4: "subscriptions",
	5: "mail_outbox",
	6: "export_tokens",
	7: "clients_scan",
}

// repairDirtyVersion records whether an interrupted migration committed or rolled back.
func repairDirtyVersion(ctx context.Context, db *sql.DB, driver database.Driver) (err error) {
	if err := driver.Lock(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, driver.Unlock()) }()

	version, isDirty, err := driver.Version()
	relation, canRepair := relationsByVersion[version]
	if err != nil || !isDirty || !canRepair {
		return err
	}
	var isCommitted bool
	if err := db.QueryRowContext(ctx, `SELECT to_regclass($1) IS NOT NULL`, relation).Scan(&isCommitted); err != nil {
		return err
	}
	switch {
	case isCommitted:
		return driver.SetVersion(version, false)
	case version == 1:
		return driver.SetVersion(database.NilVersion, false)
	default:
		return driver.SetVersion(version-1, false)
	}
}
