package api

import (
	"fmt"
	"net/http"

	"lashfolio/server/internal/records"
)

// maxDecodedPushBytes bounds the bodies of all pushes that a replica applies at once. One account can take half.
const maxDecodedPushBytes = 2 * records.MaxPushBodyBytes

// readPushBody returns when the replica has the memory to decode the body. The caller calls release after the push.
func (h *handler) readPushBody(w http.ResponseWriter, r *http.Request) (body []byte, release func(), err error) {
	body, err = readBody(w, r, records.MaxPushBodyBytes)
	if err != nil {
		return nil, nil, err
	}
	// A decoded object takes about 350 bytes, however short its text. No other value exceeds 25 times its text.
	if objectCount := countJSONObjects(body); objectCount > records.MaxPushObjectCount {
		return nil, nil, records.Errorf(records.CodePayloadTooLarge, "the body has %d JSON objects; the limit is %d",
			objectCount, records.MaxPushObjectCount)
	}
	byteCount := int64(len(body))
	if err := h.pushBytesSemaphore.Acquire(r.Context(), byteCount); err != nil {
		return nil, nil, fmt.Errorf("wait for the memory to decode %d bytes: %w", byteCount, err)
	}
	return body, func() { h.pushBytesSemaphore.Release(byteCount) }, nil
}

// countJSONObjects counts the opening braces outside strings, without allocating.
func countJSONObjects(document []byte) (objectCount int) {
	var isInString, isEscaped bool
	for _, character := range document {
		switch {
		case isEscaped:
			isEscaped = false
		case character == '\\':
			isEscaped = true
		case character == '"':
			isInString = !isInString
		case character == '{' && !isInString:
			objectCount++
		}
	}
	return objectCount
}
