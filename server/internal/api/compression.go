package api

import (
	"bufio"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzhttp/writer"
	"github.com/klauspost/compress/gzhttp/writer/gzkp"
)

const compressedChunkBytes = 16 << 10

// newCompressionMiddleware uses gzhttp because it takes a compressor only for a large body. chi's middleware holds
// one, of about 1 MB, for the whole of each request.
func newCompressionMiddleware() (func(http.Handler) http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.EnableZstd(false),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.Implementation(writer.GzipWriterFactory{Levels: gzkp.Levels, New: newBufferedGzipWriter}),
	)
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	return func(next http.Handler) http.Handler { return wrap(next) }, nil
}

// bufferedGzipWriter joins the compressor's small writes, which net/http would send in chunks of 2 KB.
type bufferedGzipWriter struct {
	writer.GzipWriter
	buffer *bufio.Writer
}

func newBufferedGzipWriter(output io.Writer, level int) writer.GzipWriter {
	buffer := bufio.NewWriterSize(output, compressedChunkBytes)
	return bufferedGzipWriter{GzipWriter: gzkp.NewWriter(buffer, level), buffer: buffer}
}

func (w bufferedGzipWriter) Flush() error {
	return errors.Join(w.GzipWriter.Flush(), w.buffer.Flush())
}

func (w bufferedGzipWriter) Close() error {
	return errors.Join(w.GzipWriter.Close(), w.buffer.Flush())
}
