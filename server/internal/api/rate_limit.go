package api

import (
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"lashfolio/server/internal/records"
)

func resolveClientAddress(trustedProxyCount int) func(http.Handler) http.Handler {
	if trustedProxyCount > 0 {
		return middleware.ClientIPFromXFFTrustedProxies(trustedProxyCount)
	}
	return middleware.ClientIPFromRemoteAddr
}

// limitRate must run after authenticate. The limiters set Retry-After.
func (h *handler) limitRate(config Config) func(http.Handler) http.Handler {
	addressLimiter := httprate.NewRateLimiter(config.AddressRequestsPerMinute, time.Minute)
	accountLimiter := httprate.NewRateLimiter(config.AccountRequestsPerMinute, time.Minute)
	isOverLimit := func(w http.ResponseWriter, r *http.Request) bool {
		switch {
		case isHealthCheck(r):
			return false
		case h.isPublic(r):
			address := httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
			return addressLimiter.OnLimit(w, r, address+" "+getRoutePattern(r))
		default:
			return accountLimiter.OnLimit(w, r, getSession(r).AccountID.String())
		}
	}

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if isOverLimit(w, r) {
				h.writeError(w, r, records.Errorf(records.CodeRateLimited, "too many requests; see Retry-After"))
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}
