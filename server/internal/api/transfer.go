package api

import (
	"errors"
	"io"
	"net/http"
	"time"
)

// transferIdleTimeout ends a file transfer that makes no progress. One that does may take any time.
const transferIdleTimeout = 30 * time.Second

// uploadReader is a request body that extends the connection's deadlines before each read.
type uploadReader struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (u uploadReader) Read(buffer []byte) (int, error) {
	deadline := time.Now().Add(transferIdleTimeout)
	if err := errors.Join(u.controller.SetReadDeadline(deadline), u.controller.SetWriteDeadline(deadline)); err != nil {
		return 0, err
	}
	return u.ReadCloser.Read(buffer)
}

// downloadWriter is a response body that extends the connection's deadline before each write.
type downloadWriter struct {
	response http.ResponseWriter
}

func (d downloadWriter) Write(data []byte) (int, error) {
	if err := http.NewResponseController(d.response).SetWriteDeadline(time.Now().Add(transferIdleTimeout)); err != nil {
		return 0, err
	}
	return d.response.Write(data)
}

// startDownload sends the headers, so that a browser shows the download while its first bytes are being prepared. That
// can outlast the server's write timeout, and an expired deadline cannot be extended.
func startDownload(w http.ResponseWriter) error {
	controller := http.NewResponseController(w)
	return errors.Join(controller.Flush(), controller.SetWriteDeadline(time.Time{}))
}

// abortDownload closes the connection, so that the client cannot take a partial file for a whole one.
func (h *handler) abortDownload(r *http.Request, err error) {
	if r.Context().Err() == nil {
		h.Logger.ErrorContext(r.Context(), "download failed", "route", getRoutePattern(r), "error", err)
	}
	panic(http.ErrAbortHandler)
}

// releaseResource logs a failure of release, which runs after the response and cannot change it.
func (h *handler) releaseResource(r *http.Request, release func() error) {
	if err := release(); err != nil {
		h.Logger.WarnContext(r.Context(), "resource not released", "route", getRoutePattern(r), "error", err)
	}
}
