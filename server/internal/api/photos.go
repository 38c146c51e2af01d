package api

import (
	"io"
	"net/http"
	"strconv"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
	"lashfolio/server/internal/tempfile"
)

func (h *handler) UploadPhoto(w http.ResponseWriter, r *http.Request) {
	file, err := tempfile.Create()
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	defer h.releaseResource(r, file.Close)
	upload, err := readUpload(w, r, file)
	if err != nil {
		h.writeError(w, r, err)
		return
	}

	storageKey, err := h.Media.UploadPhoto(r.Context(), getSession(r).AccountID, upload)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.UploadPhotoResponse{
		ID:         upload.ID,
		StorageKey: storageKey,
		URL:        media.BuildPhotoURL(upload.ID),
	})
}

func (h *handler) GetPhoto(w http.ResponseWriter, r *http.Request, photoID openapi.RecordID, params openapi.GetPhotoParams) {
	if params.Size != nil && !params.Size.Valid() {
		h.writeError(w, r, records.Errorf(records.CodeInvalidRequest, "size must be thumbnail or absent"))
		return
	}
	isThumbnail := params.Size != nil
	object, err := h.Media.OpenPhoto(r.Context(), getSession(r).AccountID, photoID, isThumbnail)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	defer h.releaseResource(r, object.Body.Close)

	w.Header().Set("Content-Type", "image/jpeg")
	w.Header().Set("Content-Length", strconv.FormatInt(object.SizeBytes, 10))
	if _, err := io.Copy(downloadWriter{response: w}, object.Body); err != nil {
		h.abortDownload(r, err)
	}
}
