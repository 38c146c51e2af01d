package main

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"lashfolio/server/internal/app"
	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/billing"
	"lashfolio/server/internal/jobs"
	"lashfolio/server/internal/mail"
	"lashfolio/server/internal/media"
)

type productionConfig struct {
	// An empty Host listens on every interface.
	Host              string `env:"HOST"`
	Port              string `env:"PORT" envDefault:"8080"`
	GoogleWebClientID string `env:"GOOGLE_WEB_CLIENT_ID,notEmpty"`
	App               app.Config
	AppStore          billing.AppStoreConfig
	GooglePlay        billing.GooglePlayConfig
	S3                media.S3Config
	SMTP              mail.SMTPConfig
	Redis             jobs.RedisConfig
}

func newDependencies(ctx context.Context, config productionConfig, logger *slog.Logger) (app.Dependencies, error) {
	identityVerifier, err := auth.NewGoogleVerifier(ctx, config.GoogleWebClientID, http.DefaultTransport)
	if err != nil {
		return app.Dependencies{}, err
	}
	appStoreVerifier, err := billing.NewAppStoreVerifier(config.AppStore, time.Now)
	if err != nil {
		return app.Dependencies{}, err
	}
	googlePlayVerifier, err := billing.NewGooglePlayVerifier(ctx, config.GooglePlay, time.Now)
	if err != nil {
		return app.Dependencies{}, err
	}
	mailer, err := mail.NewSMTPMailer(config.SMTP)
	if err != nil {
		return app.Dependencies{}, err
	}
	jobQueue, err := jobs.NewRedisQueue(config.Redis, logger)
	if err != nil {
		return app.Dependencies{}, err
	}
	return app.Dependencies{
		IdentityVerifier: identityVerifier,
		ReceiptVerifiers: map[string]billing.Verifier{
			billing.ProviderAppStore:   appStoreVerifier,
			billing.ProviderGooglePlay: googlePlayVerifier,
		},
		ObjectStorage: media.NewS3Storage(config.S3),
		Mailer:        mailer,
		JobQueue:      jobQueue,
		Logger:        logger,
		Now:           time.Now,
	}, nil
}
