package media_test

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/media"
	"lashfolio/server/internal/testservices"
)

func TestS3StorageReturnsStoredObject(t *testing.T) {
	t.Parallel()
	storage := media.NewS3Storage(testservices.CreateBucket(t).Config)
	require.NoError(t, storage.PutObject(t.Context(), "photos/a.jpg", strings.NewReader("content")))

	object, err := storage.GetObject(t.Context(), "photos/a.jpg")

	require.NoError(t, err)
	content, err := io.ReadAll(object.Body)
	require.NoError(t, err)
	require.NoError(t, object.Body.Close())
	assert.Equal(t, "content", string(content))
	assert.Equal(t, int64(7), object.SizeBytes)
}

func TestS3StorageReportsUnknownKey(t *testing.T) {
	t.Parallel()
	storage := media.NewS3Storage(testservices.CreateBucket(t).Config)

	_, err := storage.GetObject(t.Context(), "photos/unknown.jpg")

	require.ErrorIs(t, err, media.ErrObjectNotFound)
}

func TestS3StorageDoesNotReportOutageAsUnknownKey(t *testing.T) {
	t.Parallel()
	bucket := testservices.CreateBucket(t)
	bucket.StartOutage()

	_, err := media.NewS3Storage(bucket.Config).GetObject(t.Context(), "photos/a.jpg")

	require.Error(t, err)
	require.NotErrorIs(t, err, media.ErrObjectNotFound)
}

func TestS3StorageDeletesOnlyNamedObject(t *testing.T) {
	t.Parallel()
	bucket := testservices.CreateBucket(t)
	storage := media.NewS3Storage(bucket.Config)
	require.NoError(t, storage.PutObject(t.Context(), "photos/a.jpg", strings.NewReader("a")))
	require.NoError(t, storage.PutObject(t.Context(), "photos/b.jpg", strings.NewReader("b")))

	require.NoError(t, storage.DeleteObject(t.Context(), "photos/a.jpg"))

	assert.Equal(t, []string{"photos/b.jpg"}, bucket.ListKeys(t))
}

func TestS3StorageAcceptsDeletionOfUnknownKey(t *testing.T) {
	t.Parallel()
	storage := media.NewS3Storage(testservices.CreateBucket(t).Config)

	require.NoError(t, storage.DeleteObject(t.Context(), "photos/unknown.jpg"))
}
