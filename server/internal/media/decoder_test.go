package media

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// decodeBesidePhotos decodes file while photoCount photos from the app are being decoded and never finish.
func decodeBesidePhotos(t *testing.T, file []byte, photoCount int64) (err error) {
	t.Helper()
	appPhoto := jpegHeader{size: image.Pt(2048, 2048), isBaseline: true}
	synctest.Test(t, func(t *testing.T) {
		photoDecoder := newDecoder()
		require.True(t, photoDecoder.memorySemaphore.TryAcquire(photoCount*appPhoto.estimateDecodingBytes()))
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()
		_, err = photoDecoder.decodePhoto(ctx, bytes.NewReader(file))
	})
	return err
}

func encodeBaselineJPEG(t *testing.T) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewRGBA(image.Rect(0, 0, 16, 16)), nil))
	return file.Bytes()
}

// readProgressiveJPEG returns a file of 2304 × 2304 pixels, which needs more than maxDecodingBytes.
func readProgressiveJPEG(t *testing.T) []byte {
	t.Helper()
	file, err := os.ReadFile("testdata/progressive.jpg")
	require.NoError(t, err)
	return file
}

func TestFourthPhotoIsDecodedAtOnce(t *testing.T) {
	t.Parallel()
	require.NoError(t, decodeBesidePhotos(t, encodeBaselineJPEG(t), 3))
}

func TestFifthPhotoWaitsForDecoder(t *testing.T) {
	t.Parallel()
	require.ErrorIs(t, decodeBesidePhotos(t, encodeBaselineJPEG(t), 4), context.DeadlineExceeded)
}

func TestPhotoOverMemoryLimitIsDecodedAlone(t *testing.T) {
	t.Parallel()
	require.NoError(t, decodeBesidePhotos(t, readProgressiveJPEG(t), 0))
	require.ErrorIs(t, decodeBesidePhotos(t, readProgressiveJPEG(t), 1), context.DeadlineExceeded)
}

func TestCanceledDecodingIsNotReportedAsInvalidPhoto(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := decodePixels(ctx, bytes.NewReader(encodeBaselineJPEG(t)))

	require.EqualError(t, err, "decode photo: context canceled")
}
