package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"time"

	"github.com/alicebob/miniredis/v2"

	"lashfolio/server/dev/fake"
	"lashfolio/server/internal/api"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/jobs"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/pages"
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
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))

	s3Config, stopS3Server, err := fake.StartS3Server(filepath.Join(config.DataDirectory, "s3"))
	if err != nil {
		return err
	}
	defer stopS3Server()
	redisServer, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	defer redisServer.Close()
	jobQueue, err := jobs.NewRedisQueue(jobs.RedisConfig{URL: "redis://" + redisServer.Addr(), QueueName: "dev"}, logger)
	if err != nil {
		return err
	}

	appConfig := app.Config{
		Database: postgres.Config{URL: config.DatabaseURL, MaxConnections: maxDatabaseConnections},
		Auth:     auth.Config{SessionSecret: sessionSecret},
		API:      api.Config{AddressRequestsPerMinute: requestsPerMinute, AccountRequestsPerMinute: requestsPerMinute},
		Pages:    pages.Config{SupportEmail: "support@example.com"},
	}
	dependencies := app.Dependencies{
		IdentityVerifier: fake.IdentityVerifier{},
		ReceiptVerifiers: fake.NewReceiptVerifiers(time.Now),
		ObjectStorage:    media.NewS3Storage(s3Config),
		Mailer:           fake.Mailer{Output: os.Stdout},
		JobQueue:         jobQueue,
		Logger:           logger,
		Now:              time.Now,
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return fmt.Errorf("set HOST and PORT in .env to a free address: %w", err)
	}
	fmt.Printf("Lashfolio dev server: http://%s\n", listener.Addr())
	return app.Run(ctx, listener, appConfig, dependencies)
}
