package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// s3ReadTimeout ends a request when S3 sends nothing, before the headers or within the body.
const s3ReadTimeout = 10 * time.Second

// ErrObjectNotFound means that no object has the requested key.
var ErrObjectNotFound = errors.New("object not found")

// Object is an open download. The caller closes Body.
type Object struct {
	Body      io.ReadCloser
	SizeBytes int64
}

// ObjectStorage is the boundary to the private bucket that holds the JPEG files.
type ObjectStorage interface {
	PutObject(ctx context.Context, key string, body io.ReadSeeker) error
	// GetObject returns ErrObjectNotFound for an unknown key.
	GetObject(ctx context.Context, key string) (Object, error)
	// DeleteObjects removes every object whose key starts with prefix, and succeeds if there is none.
	DeleteObjects(ctx context.Context, prefix string) error
}

// S3Config locates an existing bucket. Endpoint is empty for Amazon S3, and the base URL of any other S3 server.
type S3Config struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// NewS3Client uses only the credentials in config. The SDK's default chain would query a cloud metadata address.
func NewS3Client(config S3Config) *s3.Client {
	options := s3.Options{
		Region: config.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}, nil
		}),
		HTTPClient: awshttp.NewBuildableClient().WithReadTimeout(s3ReadTimeout).WithTransportOptions(func(transport *http.Transport) {
			// The read timeout also runs while a connection is idle, which shortens it for the next request.
			transport.IdleConnTimeout = s3ReadTimeout / 2
		}),
		// Several S3-compatible servers reject the checksums that the SDK adds by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
	}
	return s3.New(options)
}

// S3Storage is the ObjectStorage on an S3 bucket.
type S3Storage struct {
	client *s3.Client
	bucket string
}

// NewS3Storage sends no request, so the server starts and syncs records while S3 is down.
func NewS3Storage(config S3Config) *S3Storage {
	return &S3Storage{client: NewS3Client(config), bucket: config.Bucket}
}

// PutObject stores body from its current offset.
func (s *S3Storage) PutObject(ctx context.Context, key string, body io.ReadSeeker) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: body, ContentType: aws.String("image/jpeg")}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// GetObject opens the object for streaming.
func (s *S3Storage) GetObject(ctx context.Context, key string) (Object, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		return Object{}, fmt.Errorf("get object %s: %w", key, ErrObjectNotFound)
	}
	if err != nil {
		return Object{}, fmt.Errorf("get object %s: %w", key, err)
	}
	return Object{Body: output.Body, SizeBytes: aws.ToInt64(output.ContentLength)}, nil
}

// DeleteObjects removes the objects one by one. The batch call needs a checksum on which S3-compatible servers disagree.
func (s *S3Storage) DeleteObjects(ctx context.Context, prefix string) error {
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &prefix})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects with prefix %s: %w", prefix, err)
		}
		for _, object := range page.Contents {
			if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key}); err != nil {
				return fmt.Errorf("delete object %s: %w", *object.Key, err)
			}
		}
	}
	return nil
}
