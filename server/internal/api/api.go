// Package api serves the routes of openapi.yaml. A handler decodes its request, calls one service and encodes the
// result.
package api

import (
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"golang.org/x/sync/semaphore"

	"lashfolio/server/internal/accounts"
	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/billing"
	"lashfolio/server/internal/export"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/records"
	"lashfolio/server/internal/syncer"
)

// Config holds the rate limits, which each replica counts by itself.
type Config struct {
	// AddressRequestsPerMinute applies to each route without a session token, for each client address.
	AddressRequestsPerMinute int `env:"ADDRESS_REQUESTS_PER_MINUTE" envDefault:"120"`
	// AccountRequestsPerMinute applies to all other routes together, for each account.
	AccountRequestsPerMinute int `env:"ACCOUNT_REQUESTS_PER_MINUTE" envDefault:"3000"`
	// TrustedProxyCount is the number of reverse proxies that append to X-Forwarded-For.
	TrustedProxyCount int `env:"TRUSTED_PROXY_COUNT" envDefault:"0"`
}

// Services is what the handlers call.
type Services struct {
	Specification *openapi.Specification
	Logger        *slog.Logger
	DB            *postgres.DB
	Auth          *auth.Service
	Syncer        *syncer.Service
	Notifier      *syncer.Notifier
	Accounts      *accounts.Service
	Billing       *billing.Service
	Export        *export.Service
	Media         *media.Service
	// PagesByPath holds the public web pages, which are not part of the API.
	PagesByPath map[string]http.Handler
}

// handler implements openapi.ServerInterface.
type handler struct {
	Services
	limiters           accountLimiters
	pushBytesSemaphore *semaphore.Weighted
}

// NewRouter returns the handler of all routes.
func NewRouter(config Config, services Services) (http.Handler, error) {
	h := &handler{
		Services:           services,
		limiters:           newAccountLimiters(),
		pushBytesSemaphore: semaphore.NewWeighted(maxDecodedPushBytes),
	}
	compressResponses, err := newCompressionMiddleware()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(
		discardRefusedBodies,
		resolveClientAddress(config.TrustedProxyCount),
		h.logRequests,
		h.recoverPanics,
		setDefaultHeaders,
	)
	router.NotFound(h.rejectUnknownRoute)
	router.MethodNotAllowed(h.rejectUnknownRoute)
	for path, page := range services.PagesByPath {
		router.Method(http.MethodGet, path, page)
		router.Method(http.MethodHead, path, page)
	}

	openapi.HandlerWithOptions(h, openapi.ChiServerOptions{
		BaseRouter: router.With(
			skipForStreams(limitDuration),
			skipForStreams(compressResponses),
			h.authenticate,
			h.limitRate(config),
			h.limitConcurrency,
		),
		ErrorHandlerFunc: h.rejectInvalidParameter,
	})
	return router, nil
}

func (h *handler) rejectUnknownRoute(w http.ResponseWriter, r *http.Request) {
	h.writeError(w, r, records.Errorf(records.CodeRouteNotFound, "no route has this method and path"))
}

// rejectInvalidParameter replaces the generated handler, whose response quotes the parameter's value.
func (h *handler) rejectInvalidParameter(w http.ResponseWriter, r *http.Request, _ error) {
	h.writeError(w, r, records.Errorf(records.CodeInvalidRequest, "a parameter of %s is malformed", getRoutePattern(r)))
}
