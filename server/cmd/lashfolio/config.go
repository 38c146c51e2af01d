package main

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"lashfolio/server/internal/app"
	"lashfolio/server/internal/auth"
)

type productionConfig struct {
	// An empty Host listens on every interface.
	Host              string `env:"HOST"`
	Port              string `env:"PORT" envDefault:"8080"`
	GoogleWebClientID string `env:"GOOGLE_WEB_CLIENT_ID,notEmpty"`
	App               app.Config
}

func newDependencies(ctx context.Context, config productionConfig, logger *slog.Logger) (app.Dependencies, error) {
	identityVerifier, err := auth.NewGoogleVerifier(ctx, config.GoogleWebClientID, http.DefaultTransport)
	if err != nil {
		return app.Dependencies{}, err
	}
	return app.Dependencies{IdentityVerifier: identityVerifier, Logger: logger, Now: time.Now}, nil
}
