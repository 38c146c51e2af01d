package media

import (
	"context"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"
	"io"

	"golang.org/x/sync/semaphore"

	"lashfolio/server/internal/records"
)

// maxDecodingPixelCount admits one photo of the largest size at a time, or four of the size that the app sends.
const maxDecodingPixelCount = records.MaxPhotoSidePixels * records.MaxPhotoSidePixels

const (
	jpegMarkerBytes        = 2
	baselineFrameMarker    = 0xFFC0
	progressiveFrameMarker = 0xFFC2
)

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

// decodePhoto checks the dimensions in the header before it allocates any pixels.
func (d *decoder) decodePhoto(ctx context.Context, file io.ReaderAt) (decodedPhoto, error) {
	size, err := readPhotoSize(file)
	if err != nil {
		return decodedPhoto{}, err
	}
	pixelCount := int64(size.X * size.Y)
	// The app sends baseline files. A progressive one takes up to ten times the memory, so it is decoded alone.
	if !isBaselineJPEG(file) {
		pixelCount = maxDecodingPixelCount
	}
	if err := d.pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return decodedPhoto{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer d.pixelSemaphore.Release(pixelCount)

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

func readPhotoSize(file io.ReaderAt) (image.Point, error) {
	header, err := jpeg.DecodeConfig(io.NewSectionReader(file, 0, records.MaxPhotoBytes))
	if err != nil {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto, "file is not a JPEG: %v", err)
	}
	size := image.Pt(header.Width, header.Height)
	if min(size.X, size.Y) < 1 || getLongSide(size) > records.MaxPhotoSidePixels {
		return image.Point{}, records.Errorf(records.CodeInvalidPhoto,
			"file is %d × %d pixels; each side must be 1 to %d", size.X, size.Y, records.MaxPhotoSidePixels)
	}
	return size, nil
}

// isBaselineJPEG skips segments until the frame header, whose type jpeg.DecodeConfig does not report.
func isBaselineJPEG(file io.ReaderAt) bool {
	var segment struct{ Marker, Length uint16 }
	for offset := int64(jpegMarkerBytes); ; offset += jpegMarkerBytes + int64(segment.Length) {
		if binary.Read(io.NewSectionReader(file, offset, records.MaxPhotoBytes), binary.BigEndian, &segment) != nil {
			return false
		}
		// Table and metadata segments all have greater markers than the frame headers that package jpeg supports.
		if segment.Marker <= progressiveFrameMarker {
			return segment.Marker == baselineFrameMarker
		}
	}
}
