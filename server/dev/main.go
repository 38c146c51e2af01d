// Command dev runs the server with fakes in place of every external service except PostgreSQL. It creates and migrates
// the database that DATABASE_URL names.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"net/url"
	"os"
	"os/signal"
	"path"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"lashfolio/server/dev/database"
)

type devConfig struct {
	DatabaseURL   string `env:"DATABASE_URL,notEmpty"`
	Host          string `env:"HOST" envDefault:"127.0.0.1"`
	Port          string `env:"PORT" envDefault:"8080"`
	DataDirectory string `env:"DEV_DATA_DIRECTORY" envDefault:".dev-data"`
}

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and data directory, and remove both on exit")
	flag.Parse()

	log.SetFlags(0)
	if err := runCommand(*isTemporary); err != nil {
		// pgx reports each connection attempt on a line of its own.
		log.Fatal(strings.Join(strings.Fields(err.Error()), " "))
	}
}

func runCommand(isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	config, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	if isTemporary {
		return runTemporaryServer(ctx, config)
	}
	if err := database.CreateIfMissing(ctx, config.DatabaseURL); err != nil {
		return wrapDatabaseError(err)
	}
	return runServer(ctx, config)
}

func runTemporaryServer(ctx context.Context, config devConfig) (err error) {
	if config.DatabaseURL, err = database.CreateTemporary(ctx, config.DatabaseURL); err != nil {
		return wrapDatabaseError(err)
	}
	defer func() { err = errors.Join(err, database.Drop(context.WithoutCancel(ctx), config.DatabaseURL)) }()

	databaseURL, err := url.Parse(config.DatabaseURL)
	if err != nil {
		return err
	}
	fmt.Printf("Temporary database: %s\n", path.Base(databaseURL.Path))

	if config.DataDirectory, err = os.MkdirTemp("", "lashfolio-"); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(config.DataDirectory)) }()

	return runServer(ctx, config)
}

func wrapDatabaseError(err error) error {
	return fmt.Errorf("set DATABASE_URL in .env to a running PostgreSQL server and a role that may create databases: %w", err)
}
