package api

import (
	"context"
	"net/http"
	"strings"

	"lashfolio/server/internal/auth"
)

type sessionContextKey struct{}

// authenticate requires a session on every route that openapi.yaml does not declare public.
func (h *handler) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if h.isPublic(r) {
			next.ServeHTTP(w, r)
			return
		}
		session, err := h.Auth.Authenticate(r.Context(), getBearerToken(r))
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionContextKey{}, session)))
	})
}

func (h *handler) isPublic(r *http.Request) bool {
	return h.Specification.IsPublic(r.Method, getRoutePattern(r))
}

// getSession returns the session that authenticate found. It panics on a public route.
func getSession(r *http.Request) auth.Session {
	return r.Context().Value(sessionContextKey{}).(auth.Session)
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
