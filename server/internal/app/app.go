// Package app assembles the server. The production entry, the dev entry and the tests all run it, and differ only in
// the Config and Dependencies that they pass.
package app

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"time"

	"lashfolio/server/internal/accounts"
	"lashfolio/server/internal/api"
	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/billing"
	"lashfolio/server/internal/export"
	"lashfolio/server/internal/jobs"
	"lashfolio/server/internal/mail"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/pages"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/syncer"
)

// Config holds the settings of the server's parts.
type Config struct {
	Database postgres.Config
	Auth     auth.Config
	API      api.Config
	Pages    pages.Config
}

// Dependencies are the server's external boundaries.
type Dependencies struct {
	IdentityVerifier auth.IdentityVerifier
	ReceiptVerifiers map[string]billing.Verifier
	ObjectStorage    media.ObjectStorage
	Mailer           mail.Mailer
	JobQueue         jobs.Queue
	Logger           *slog.Logger
	Now              func() time.Time
}

// Run serves on listener until ctx ends, and then shuts down gracefully. The database must be migrated.
func Run(ctx context.Context, listener net.Listener, config Config, dependencies Dependencies) error {
	db, err := postgres.Open(ctx, config.Database)
	if err != nil {
		return err
	}
	defer db.Close()

	services, err := newServices(config, dependencies, db)
	if err != nil {
		return err
	}
	router, err := api.NewRouter(config.API, services)
	if err != nil {
		return err
	}

	stopJobs, err := dependencies.JobQueue.StartJobs(jobs.ListJobs(jobs.Services{
		Auth:    services.Auth,
		Billing: services.Billing,
		Export:  services.Export,
		Media:   services.Media,
		Outbox:  mail.NewOutbox(db, dependencies.Mailer, dependencies.Now),
		Syncer:  services.Syncer,
	}))
	if err != nil {
		return err
	}
	defer stopJobs()

	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	background.Go(func() { services.Notifier.Run(ctx) })

	return serveHTTP(ctx, listener, router, dependencies.Logger)
}

func newServices(config Config, dependencies Dependencies, db *postgres.DB) (api.Services, error) {
	specification, err := openapi.LoadSpecification()
	if err != nil {
		return api.Services{}, err
	}
	authService, err := auth.NewService(config.Auth, db, dependencies.IdentityVerifier, dependencies.Now)
	if err != nil {
		return api.Services{}, err
	}
	syncService, err := syncer.NewService(db, specification, config.Auth.SessionSecret, dependencies.Now)
	if err != nil {
		return api.Services{}, err
	}
	pagesByPath, err := pages.BuildHandlers(config.Pages)
	if err != nil {
		return api.Services{}, err
	}
	return api.Services{
		Specification: specification,
		Logger:        dependencies.Logger,
		DB:            db,
		Auth:          authService,
		Syncer:        syncService,
		Notifier:      syncer.NewNotifier(db, dependencies.Logger),
		Accounts:      accounts.NewService(db, dependencies.Now),
		Billing:       billing.NewService(db, dependencies.ReceiptVerifiers, dependencies.Logger, dependencies.Now),
		Export:        export.NewService(db, dependencies.ObjectStorage, dependencies.Now),
		Media:         media.NewService(db, dependencies.ObjectStorage, dependencies.Now),
		PagesByPath:   pagesByPath,
	}, nil
}
