package media_test

import (
	"io"
	"net/http"
	"net/http/httptest"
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

func TestS3StorageDeletesOnlyObjectsWithPrefix(t *testing.T) {
	t.Parallel()
	bucket := testservices.CreateBucket(t)
	storage := media.NewS3Storage(bucket.Config)
	require.NoError(t, storage.PutObject(t.Context(), "photos/a.jpg", strings.NewReader("a")))
	require.NoError(t, storage.PutObject(t.Context(), "photos/a.thumbnail.jpg", strings.NewReader("a")))
	require.NoError(t, storage.PutObject(t.Context(), "photos/b.jpg", strings.NewReader("b")))

	require.NoError(t, storage.DeleteObjects(t.Context(), "photos/a"))

	assert.Equal(t, []string{"photos/b.jpg"}, bucket.ListKeys(t))
}

func TestS3StorageAcceptsDeletionOfUnknownPrefix(t *testing.T) {
	t.Parallel()
	storage := media.NewS3Storage(testservices.CreateBucket(t).Config)

	require.NoError(t, storage.DeleteObjects(t.Context(), "photos/unknown/"))
}

func TestS3StorageTimesOutWhenBodyStalls(t *testing.T) {
	t.Parallel()
	stallingServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Length", "7")
		assert.NoError(t, http.NewResponseController(w).Flush())
		<-r.Context().Done()
	}))
	t.Cleanup(stallingServer.Close)
	config := media.S3Config{Endpoint: stallingServer.URL, Region: "local", Bucket: "test", AccessKeyID: "test", SecretAccessKey: "test"}
	object, err := media.NewS3Storage(config).GetObject(t.Context(), "photos/a.jpg")
	require.NoError(t, err)

	_, err = io.ReadAll(object.Body)

	require.NoError(t, object.Body.Close())
	require.ErrorContains(t, err, "timeout")
}
