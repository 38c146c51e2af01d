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

// maxDecodingPixelCount admits one photo of the largest size at a time, or four of the size that the app sends.
const maxDecodingPixelCount = records.MaxPhotoSidePixels * records.MaxPhotoSidePixels

// decoder validates JPEG files. It bounds memory by the number of pixels that are being decoded at once.
type decoder struct {
	pixelSemaphore *semaphore.Weighted
}

type decodedPhoto struct {
	size      image.Point
	thumbnail []byte
}

func newDecoder() *decoder {
	return &decoder{pixelSemaphore: semaphore.NewWeighted(maxDecodingPixelCount)}
}

// decodePhoto checks the dimensions in the header before it allocates any pixels. It leaves file at its start.
func (d *decoder) decodePhoto(ctx context.Context, file io.ReadSeeker) (decodedPhoto, error) {
	size, err := readPhotoSize(file)
	if err != nil {
		return decodedPhoto{}, err
	}
	pixelCount := int64(size.X * size.Y)
	if err := d.pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return decodedPhoto{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer d.pixelSemaphore.Release(pixelCount)

	pixels, err := jpeg.Decode(file)
	if err != nil {
		return decodedPhoto{}, records.Errorf(records.CodeInvalidPhoto, "file is a truncated or corrupt JPEG: %v", err)
	}
	thumbnail, err := encodeThumbnail(pixels)
	if err != nil {
		return decodedPhoto{}, err
	}
	return decodedPhoto{size: size, thumbnail: thumbnail}, rewindFile(file)
}

func readPhotoSize(file io.ReadSeeker) (image.Point, error) {
	header, err := jpeg.DecodeConfig(file)
	if err != nil {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto, "file is not a JPEG: %v", err)
	}
	size := image.Pt(header.Width, header.Height)
	if min(size.X, size.Y) < 1 || getLongSide(size) > records.MaxPhotoSidePixels {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto,
			"file is %d × %d pixels; each side must be 1 to %d", size.X, size.Y, records.MaxPhotoSidePixels)
	}
	return size, rewindFile(file)
}

func rewindFile(file io.Seeker) error {
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind uploaded file: %w", err)
	}
	return nil
}
