package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"lashfolio/server/dev/fake"
	"lashfolio/server/internal/api"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/postgres"
)

const (
	// A fixed secret keeps devices signed in across restarts.
	sessionSecret = "the dev server accepts any identity, so this is no secret"
	// Test suites and benchmarks sign in hundreds of accounts from one address.
	requestsPerMinute      = 1_000_000
	maxDatabaseConnections = 12
)

func runServer(ctx context.Context, config devConfig) error {
	if err := postgres.Migrate(config.DatabaseURL); err != nil {
		return err
	}
	appConfig := app.Config{
		Database: postgres.Config{URL: config.DatabaseURL, MaxConnections: maxDatabaseConnections},
		Auth:     auth.Config{SessionSecret: sessionSecret},
		API:      api.Config{AddressRequestsPerMinute: requestsPerMinute, AccountRequestsPerMinute: requestsPerMinute},
	}
	dependencies := app.Dependencies{
		IdentityVerifier: fake.IdentityVerifier{},
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:              time.Now,
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return fmt.Errorf("set HOST and PORT in .env to a free address: %w", err)
	}
	fmt.Printf("Lashfolio dev server: http://%s\n", listener.Addr())
	return app.Run(ctx, listener, appConfig, dependencies)
}
