package api

import (
	"mime"
	"net/http"
	"time"

	"lashfolio/server/internal/openapi"
)

func (h *handler) CreateExport(w http.ResponseWriter, r *http.Request) {
	token, err := h.Export.CreateToken(r.Context(), getSession(r).AccountID)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.CreateExportResponse{URL: "/exports/" + token})
}

func (h *handler) DownloadExport(w http.ResponseWriter, r *http.Request, token string) {
	// Opening a large archive can outlast the server's write timeout, and an expired deadline cannot be extended.
	if err := http.NewResponseController(w).SetWriteDeadline(time.Time{}); err != nil {
		h.writeError(w, r, err)
		return
	}
	archive, err := h.Export.OpenArchive(r.Context(), token)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	defer h.releaseResource(r, archive.Close)

	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": archive.FileName()}))
	if err := archive.WriteZIP(r.Context(), downloadWriter{response: w}); err != nil {
		h.abortDownload(r, err)
	}
}
