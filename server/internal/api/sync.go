package api

import (
	"encoding/json"
	"net/http"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
	"lashfolio/server/internal/syncer"
)

func (h *handler) PullRecords(w http.ResponseWriter, r *http.Request, params openapi.PullRecordsParams) {
	page, err := h.Syncer.PullRecords(r.Context(), getSession(r).AccountID, params.Since)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	body, err := encodePullResponse(page, h.Syncer.FormatCursor(page.Account.ID, page.Cursor))
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeEncodedJSON(w, r, http.StatusOK, body)
}

func (h *handler) PushChanges(w http.ResponseWriter, r *http.Request) {
	result, err := h.applyPush(w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	response := openapi.PushResponse{
		Cursor:  h.Syncer.FormatCursor(getSession(r).AccountID, result.Cursor),
		Results: make([]openapi.ChangeResult, len(result.Changes)),
	}
	for index, changeResult := range result.Changes {
		response.Results[index] = convertChangeResult(changeResult)
	}
	h.writeJSON(w, r, http.StatusOK, response)
}

// applyPush returns before the response is written, so that a slow client holds none of the memory for decoding.
func (h *handler) applyPush(w http.ResponseWriter, r *http.Request) (syncer.PushResult, error) {
	body, release, err := h.readPushBody(w, r)
	if err != nil {
		return syncer.PushResult{}, err
	}
	defer release()
	// The syncer validates each change, so that an invalid one does not fail the request.
	var request openapi.PushRequest
	if err := json.Unmarshal(body, &request); err != nil || request.Changes == nil {
		return syncer.PushResult{}, records.Errorf(records.CodeInvalidRequest, "the body does not match PushRequest")
	}
	return h.Syncer.PushChanges(r.Context(), getSession(r).AccountID, request)
}

func (h *handler) DeleteClient(w http.ResponseWriter, r *http.Request, clientID openapi.RecordID) {
	key := records.Key{Entity: records.EntityClient, ID: clientID}
	if err := h.Syncer.DeleteRecord(r.Context(), getSession(r).AccountID, key); err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func convertChangeResult(result syncer.ChangeResult) openapi.ChangeResult {
	if result.Rejection != nil {
		return openapi.ChangeResult{
			ID:     result.ChangeID,
			Status: openapi.ChangeResultStatusRejected,
			Error:  new(convertError(result.Rejection)),
		}
	}
	return openapi.ChangeResult{ID: result.ChangeID, Status: openapi.ChangeResultStatusApplied}
}
