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

// maxDecodingCount bounds the memory of all uploads, because one photo takes at most 20 MiB to decode.
const maxDecodingCount = 4

// decoder validates JPEG files, maxDecodingCount at a time.
type decoder struct {
	semaphore *semaphore.Weighted
}

type decodedPhoto struct {
	size      image.Point
	thumbnail []byte
}

func newDecoder() *decoder {
	return &decoder{semaphore: semaphore.NewWeighted(maxDecodingCount)}
}

// decodePhoto checks the header before it allocates any pixels.
func (d *decoder) decodePhoto(ctx context.Context, file io.ReaderAt) (decodedPhoto, error) {
	size, err := readJPEGSize(file)
	if err != nil {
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
	return decodedPhoto{size: size, thumbnail: thumbnail}, nil
}
