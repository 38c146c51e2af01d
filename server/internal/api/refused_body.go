package api

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
)

const (
	// maxDiscardedBytes exceeds the largest body of any route, so that it also covers a body that gets a 413.
	maxDiscardedBytes = 2 * maxUploadBodyBytes
	// discardTimeout is enough for a photo on a slow network, and no longer than an idle connection stays open.
	discardTimeout = 2 * time.Minute
)

// discardRefusedBodies sends an error response at once, and then reads the rest of the request's body. A phone reads no
// response until it has sent its whole body, so it would report a connection that closes earlier as a network error.
//
// It must be the first middleware, so that the request has released everything but its connection by then.
func discardRefusedBodies(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body := r.Body
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		if recorder.Status() >= http.StatusBadRequest && discardBody(w, body) != nil {
			// The connection must close, or the rest of the body would be parsed as its next request.
			panic(http.ErrAbortHandler)
		}
	})
}

func discardBody(w http.ResponseWriter, body io.ReadCloser) error {
	controller := http.NewResponseController(w)
	deadline := time.Now().Add(discardTimeout)
	if err := errors.Join(controller.EnableFullDuplex(), controller.Flush(), controller.SetReadDeadline(deadline)); err != nil {
		return err
	}
	_, err := io.Copy(io.Discard, http.MaxBytesReader(w, body, maxDiscardedBytes))
	return err
}
