package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lashfolio/server/internal/records"
)

// The timeout releases the account's lock if the replica that holds it loses its network.
const beginAccountTransaction = `
	BEGIN ISOLATION LEVEL READ COMMITTED;
	SET LOCAL idle_in_transaction_session_timeout = '30s'`

// AccountTransaction is a transaction that holds an account's row lock. Records are written through it only, so an
// account's revisions become visible in increasing order and its limits cannot be raced.
type AccountTransaction struct {
	*Queries
	Account records.Account
}

// RunInTransaction commits if run returns nil, and rolls back otherwise.
func (db *DB) RunInTransaction(ctx context.Context, run func(*Queries) error) error {
	return db.runWithOptions(ctx, pgx.TxOptions{}, run)
}

// RunWithAccountLock is RunInTransaction under the account's row lock. It fails with CodeUnauthenticated if the
// account no longer exists.
func (db *DB) RunWithAccountLock(ctx context.Context, accountID uuid.UUID, run func(*AccountTransaction) error) error {
	return db.runWithOptions(ctx, pgx.TxOptions{BeginQuery: beginAccountTransaction}, func(queries *Queries) error {
		account, err := queries.lockAccount(ctx, accountID)
		if err != nil {
			return err
		}
		return run(&AccountTransaction{Queries: queries, Account: account})
	})
}

func (db *DB) runWithOptions(ctx context.Context, options pgx.TxOptions, run func(*Queries) error) error {
	return pgx.BeginTxFunc(ctx, db.pool, options, func(tx pgx.Tx) error {
		return run(&Queries{conn: tx})
	})
}
