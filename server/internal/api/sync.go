package api

import (
	"encoding/json"
	"net/http"

	"lashfolio/server/internal/openapi"
	"lashfolio/server/internal/records"
)

func (h *handler) PullRecords(w http.ResponseWriter, r *http.Request, params openapi.PullRecordsParams) {
	page, err := h.Syncer.PullRecords(r.Context(), getSession(r).AccountID, params.Since)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	body, err := encodePullResponse(page)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeEncodedJSON(w, r, http.StatusOK, body)
}

func (h *handler) PushChanges(w http.ResponseWriter, r *http.Request) {
	results, err := h.applyPush(w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeJSON(w, r, http.StatusOK, openapi.PushResponse{Results: results})
}

// applyPush returns before the response is written, so that a slow client holds none of the memory for decoding.
func (h *handler) applyPush(w http.ResponseWriter, r *http.Request) ([]openapi.ChangeResult, error) {
	body, release, err := h.readPushBody(w, r)
	if err != nil {
		return nil, err
	}
	defer release()
	changes, err := decodeChanges(body)
	if err != nil {
		return nil, err
	}
	rejections, err := h.Syncer.PushChanges(r.Context(), getSession(r).AccountID, changes)
	if err != nil {
		return nil, err
	}

	results := make([]openapi.ChangeResult, len(changes))
	for index, change := range changes {
		results[index] = newChangeResult(change, rejections[index])
	}
	return results, nil
}

func (h *handler) DeleteClient(w http.ResponseWriter, r *http.Request, clientID openapi.RecordID) {
	key := records.Key{Entity: records.EntityClient, ID: clientID}
	if err := h.Syncer.DeleteRecord(r.Context(), getSession(r).AccountID, key); err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// decodeChanges leaves the validation of each change to the syncer, so that an invalid one does not fail the request.
func decodeChanges(body []byte) ([]map[string]any, error) {
	var request openapi.PushRequest
	if err := json.Unmarshal(body, &request); err != nil || request.Changes == nil {
		return nil, records.Errorf(records.CodeInvalidRequest, "the body must be JSON with an array of objects in changes")
	}
	return request.Changes, nil
}

func newChangeResult(change map[string]any, rejection error) openapi.ChangeResult {
	changeID, _ := change["id"].(string)
	if rejection != nil {
		return openapi.ChangeResult{
			ID:     changeID,
			Status: openapi.ChangeResultStatusRejected,
			Error:  new(convertError(rejection)),
		}
	}
	return openapi.ChangeResult{ID: changeID, Status: openapi.ChangeResultStatusApplied}
}
