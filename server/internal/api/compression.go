package api

import (
	"compress/gzip"
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
)

// newCompressionMiddleware uses gzhttp because it takes a compressor only for a large body. chi's middleware holds
// one, of about 1 MB, for the whole of each request.
func newCompressionMiddleware() (func(http.Handler) http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.EnableZstd(false), gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	return func(next http.Handler) http.Handler { return wrap(next) }, nil
}
