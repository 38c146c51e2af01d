package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"

	"lashfolio/server/internal/records"
)

// maxRequestBytes limits every JSON body other than a push.
const maxRequestBytes = 64 << 10

// decodeRequest validates the body against the schema named schemaName, and decodes it into request.
func (h *handler) decodeRequest(w http.ResponseWriter, r *http.Request, schemaName string, request any) error {
	body, err := readBody(w, r, maxRequestBytes)
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return records.Errorf(records.CodeInvalidRequest, "the body is not valid JSON")
	}
	if err := h.Specification.Validate(schemaName, value); err != nil {
		return records.Errorf(records.CodeInvalidRequest, "the body does not match %s: %v", schemaName, err)
	}
	if err := json.Unmarshal(body, request); err != nil {
		return fmt.Errorf("decode %s: %w", schemaName, err)
	}
	return nil
}

func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	errTooLarge := records.Errorf(records.CodePayloadTooLarge, "the body exceeds %d bytes", maxBytes)
	if r.ContentLength > maxBytes {
		return nil, errTooLarge
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, errTooLarge
	}
	if err != nil {
		return nil, records.Errorf(records.CodeInvalidRequest, "the body is incomplete")
	}
	return body, nil
}

func (h *handler) writeJSON(w http.ResponseWriter, r *http.Request, status int, response any) {
	body, err := json.Marshal(response)
	if err != nil {
		h.writeError(w, r, fmt.Errorf("encode %T: %w", response, err))
		return
	}
	h.writeEncodedJSON(w, r, status, body)
}

func (h *handler) writeEncodedJSON(w http.ResponseWriter, r *http.Request, status int, body []byte) {
	w.Header().Set("Content-Type", "application/json")
	// With its length, a response is complete when it is flushed, before the handler returns.
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	w.WriteHeader(status)
	if _, err := w.Write(body); err != nil {
		h.Logger.InfoContext(r.Context(), "response not delivered", "route", getRoutePattern(r), "error", err)
	}
}
