package media

import (
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"runtime"

	"golang.org/x/sync/semaphore"

	"lashfolio/server/internal/records"
)

// maxDecodingBytes admits four baseline photos of 2048 × 2048 pixels, the largest that the app sends.
const maxDecodingBytes = 80 << 20

// decoder validates JPEG files, and bounds the memory of those that are being decoded at once.
type decoder struct {
	memorySemaphore *semaphore.Weighted
}

type decodedPhoto struct {
	size      image.Point
	thumbnail []byte
}

func newDecoder() *decoder {
	return &decoder{memorySemaphore: semaphore.NewWeighted(maxDecodingBytes)}
}

// decodePhoto checks the header before it allocates any pixels. A file that needs more than maxDecodingBytes is
// decoded alone.
func (d *decoder) decodePhoto(ctx context.Context, file io.ReaderAt) (decodedPhoto, error) {
	header, err := readJPEGHeader(file)
	if err != nil {
		return decodedPhoto{}, err
	}
	reservedBytes := min(header.estimateDecodingBytes(), maxDecodingBytes)
	if err := d.memorySemaphore.Acquire(ctx, reservedBytes); err != nil {
		return decodedPhoto{}, fmt.Errorf("wait for %d bytes of decoding memory: %w", reservedBytes, err)
	}
	defer d.memorySemaphore.Release(reservedBytes)
	if reservedBytes == maxDecodingBytes {
		// The collector would otherwise run only after the next such file has doubled the heap.
		defer runtime.GC()
	}

	pixels, err := decodePixels(ctx, file)
	if err != nil {
		return decodedPhoto{}, err
	}
	thumbnail, err := encodeThumbnail(pixels)
	if err != nil {
		return decodedPhoto{}, err
	}
	return decodedPhoto{size: header.size, thumbnail: thumbnail}, nil
}

// decodePixels stops when ctx ends, because the time of a progressive file grows with its number of scans.
func decodePixels(ctx context.Context, file io.ReaderAt) (image.Image, error) {
	pixels, err := jpeg.Decode(contextReader{ctx: ctx, reader: io.NewSectionReader(file, 0, records.MaxPhotoBytes)})
	if ctx.Err() != nil {
		return nil, fmt.Errorf("decode photo: %w", ctx.Err())
	}
	if err != nil {
		return nil, records.Errorf(records.CodeInvalidPhoto, "file is a truncated or corrupt JPEG: %v", err)
	}
	return pixels, nil
}

// contextReader fails each read after ctx has ended.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (c contextReader) Read(buffer []byte) (int, error) {
	if err := c.ctx.Err(); err != nil {
		return 0, err
	}
	return c.reader.Read(buffer)
}
