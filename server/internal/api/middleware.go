package api

import (
	"context"
	"fmt"
	"net/http"
	"runtime/debug"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// requestTimeout is longer than the app's own 15 seconds.
const requestTimeout = 20 * time.Second

// streamRoutePatterns are the routes that transfer files or stay open. They set their own deadlines.
var streamRoutePatterns = []string{"/photos", "/photos/{id}", "/exports/{token}", "/sync/events"}

// getRoutePattern returns the path of the matched route as openapi.yaml spells it, without ids or tokens.
func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

func skipForStreams(wrap func(http.Handler) http.Handler) func(http.Handler) http.Handler {
	return middleware.Maybe(wrap, func(r *http.Request) bool {
		return !slices.Contains(streamRoutePatterns, getRoutePattern(r))
	})
}

func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

func (h *handler) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		if !isHealthCheck(r) {
			h.Logger.InfoContext(r.Context(), "request served",
				"method", r.Method, "route", getRoutePattern(r), "status", recorder.Status(),
				"duration_ms", time.Since(startTime).Milliseconds())
		}
	})
}

func (h *handler) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
