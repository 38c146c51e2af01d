package api

import "net/http"

func (h *handler) GetLiveness(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

func (h *handler) HeadLiveness(w http.ResponseWriter, r *http.Request) {
	h.GetLiveness(w, r)
}

func (h *handler) GetReadiness(w http.ResponseWriter, r *http.Request) {
	if err := h.DB.Ping(r.Context()); err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func isHealthCheck(r *http.Request) bool {
	routePattern := getRoutePattern(r)
	return routePattern == "/healthz" || routePattern == "/readyz"
}
