package media

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// decodeConcurrently decodes a photo while runningDecodeCount others are being decoded and never finish.
func decodeConcurrently(t *testing.T, runningDecodeCount int64) (err error) {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewRGBA(image.Rect(0, 0, 16, 16)), nil))
	synctest.Test(t, func(t *testing.T) {
		photoDecoder := newDecoder()
		require.True(t, photoDecoder.semaphore.TryAcquire(runningDecodeCount))
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()
		_, err = photoDecoder.decodePhoto(ctx, bytes.NewReader(file.Bytes()))
	})
	return err
}

func TestFourthPhotoIsDecodedAtOnce(t *testing.T) {
	t.Parallel()
	require.NoError(t, decodeConcurrently(t, 3))
}

func TestFifthPhotoWaitsForDecoder(t *testing.T) {
	t.Parallel()
	require.ErrorIs(t, decodeConcurrently(t, 4), context.DeadlineExceeded)
}
