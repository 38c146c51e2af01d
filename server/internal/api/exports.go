package api

import (
	"mime"
	"net/http"
	"time"

	"lashfolio/server/internal/openapi"
)

func (h *handler) CreateExport(w http.ResponseWriter, r *http.Request) {
	token, err := h.Export.CreateToken(r.Context(), getSession(r).ID)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.CreateExportResponse{URL: "/exports/" + token})
}

func (h *handler) DownloadExport(w http.ResponseWriter, r *http.Request, token string, params openapi.DownloadExportParams) {
	accountID, err := h.Export.GetAccountID(r.Context(), token)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	release, err := h.limiters.exports.admitRequest(w, accountID, 1)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	defer release()

	var userDate *time.Time
	if params.Date != nil {
		userDate = &params.Date.Time
	}
	fileName := h.Export.BuildFileName(userDate)
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	if err := startDownload(w); err != nil {
		h.abortDownload(r, err)
	}
	if err := h.Export.WriteArchive(r.Context(), accountID, downloadWriter{response: w}); err != nil {
		h.abortDownload(r, err)
	}
}
