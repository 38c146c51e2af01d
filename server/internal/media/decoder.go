package media

import (
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"io"

	"golang.org/x/sync/semaphore"

	"lashfolio/server/internal/records"
)

// maxConcurrentDecodeCount bounds the memory of all uploads, because one photo takes at most 20 MiB to decode.
const maxConcurrentDecodeCount = 4

// decoder validates JPEG files and makes their thumbnails, maxConcurrentDecodeCount at a time.
type decoder struct {
	semaphore *semaphore.Weighted
}

type decodedPhoto struct {
	size      image.Point
	thumbnail []byte
}

func newDecoder() *decoder {
	return &decoder{semaphore: semaphore.NewWeighted(maxConcurrentDecodeCount)}
}

// decodePhoto checks the header before it allocates any pixels.
func (d *decoder) decodePhoto(ctx context.Context, file io.ReaderAt) (decodedPhoto, error) {
	if err := validateJPEGHeader(file); err != nil {
		return decodedPhoto{}, err
	}
	if err := d.semaphore.Acquire(ctx, 1); err != nil {
		return decodedPhoto{}, fmt.Errorf("wait for other photos to be decoded: %w", err)
	}
	defer d.semaphore.Release(1)

	pixels, err := jpeg.Decode(io.NewSectionReader(file, 0, records.MaxPhotoBytes))
	if err != nil {
		return decodedPhoto{}, records.Errorf(records.CodeInvalidPhoto, "file is a truncated or corrupt JPEG: %v", err)
	}
	thumbnail, err := encodeThumbnail(pixels)
	if err != nil {
		return decodedPhoto{}, err
	}
	return decodedPhoto{size: pixels.Bounds().Size(), thumbnail: thumbnail}, nil
}
