package main

import (
	"context"
	"time"

	"github.com/caarlos0/env/v11"

	"lashfolio/server/internal/accounts"
	"lashfolio/server/internal/postgres"
)

// deleteAccount needs only the database. A running server's jobs then delete the photos and send the confirmation.
func deleteAccount(ctx context.Context, email string) error {
	config, err := env.ParseAs[postgres.Config]()
	if err != nil {
		return err
	}
	db, err := postgres.Open(ctx, config)
	if err != nil {
		return err
	}
	defer db.Close()
	return accounts.NewService(db, time.Now).DeleteAccountByEmail(ctx, email)
}
