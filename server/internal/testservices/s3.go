package testservices

import (
	"context"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/media"
)

// Bucket is an empty S3 bucket that is deleted when its test ends. Config reaches it through the Proxy.
type Bucket struct {
	*Proxy

	Config media.S3Config
	client *s3.Client
}

// CreateBucket uses TEST_S3_ENDPOINT with TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY, or else gofakes3.
func CreateBucket(tb testing.TB) *Bucket {
	tb.Helper()
	config := media.S3Config{
		Endpoint:        os.Getenv("TEST_S3_ENDPOINT"),
		Region:          "us-east-1",
		Bucket:          "test-" + uuid.NewString(),
		AccessKeyID:     os.Getenv("TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
	}
	if config.Endpoint == "" {
		server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
		tb.Cleanup(server.Close)
		config.Endpoint, config.AccessKeyID, config.SecretAccessKey = server.URL, "test", "test"
	}

	bucket := &Bucket{Config: config, client: media.NewS3Client(config)}
	_, err := bucket.client.CreateBucket(tb.Context(), &s3.CreateBucketInput{Bucket: &config.Bucket})
	require.NoError(tb, err)
	tb.Cleanup(func() { bucket.deleteBucket(tb) })
	bucket.Proxy, bucket.Config.Endpoint = startProxy(tb, config.Endpoint)
	return bucket
}

// ListKeys returns the key of every object, also during an outage.
func (b *Bucket) ListKeys(tb testing.TB) []string {
	tb.Helper()
	var keys []string
	paginator := s3.NewListObjectsV2Paginator(b.client, &s3.ListObjectsV2Input{Bucket: &b.Config.Bucket})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(context.WithoutCancel(tb.Context()))
		require.NoError(tb, err)
		for _, object := range page.Contents {
			keys = append(keys, *object.Key)
		}
	}
	return keys
}

func (b *Bucket) deleteBucket(tb testing.TB) {
	tb.Helper()
	ctx := context.WithoutCancel(tb.Context())
	for _, key := range b.ListKeys(tb) {
		_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.Config.Bucket, Key: &key})
		require.NoError(tb, err)
	}
	_, err := b.client.DeleteBucket(ctx, &s3.DeleteBucketInput{Bucket: &b.Config.Bucket})
	require.NoError(tb, err)
}
