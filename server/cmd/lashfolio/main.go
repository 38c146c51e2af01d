// Command lashfolio is the production server. It reads its settings from the environment; see .env.example.
//
// Usage:
//
//	lashfolio serve                   applies pending migrations and serves the API
//	lashfolio migrate                 applies pending migrations and exits
//	lashfolio delete-account <email>  deletes an account, as DELETE /account does
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"lashfolio/server/internal/app"
	"lashfolio/server/internal/postgres"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))

	var err error
	switch command := strings.Join(os.Args[1:], " "); {
	case command == "serve":
		err = runServer(logger)
	case command == "migrate":
		err = runMigrations()
	case len(os.Args) == 3 && os.Args[1] == "delete-account":
		err = deleteAccount(context.Background(), os.Args[2])
	default:
		err = fmt.Errorf("unknown command %q; expected serve, migrate or delete-account <email>", command)
	}
	if err != nil {
		logger.Error("command failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	config, err := env.ParseAs[productionConfig]()
	if err != nil {
		return err
	}
	dependencies, err := newDependencies(ctx, config, logger)
	if err != nil {
		return err
	}
	if err := postgres.Migrate(config.App.Database.URL); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return app.Run(ctx, listener, config.App, dependencies)
}

func runMigrations() error {
	config, err := env.ParseAs[postgres.Config]()
	if err != nil {
		return err
	}
	return postgres.Migrate(config.URL)
}
