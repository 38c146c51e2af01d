package fake

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"lashfolio/server/internal/media"
)

// StartS3Server serves a bucket from directory on loopback, until stopServer is called.
func StartS3Server(directory string) (config media.S3Config, stopServer func(), err error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return config, nil, fmt.Errorf("create directory %s: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return config, nil, fmt.Errorf("open S3 files in %s: %w", directory, err)
	}
	server := httptest.NewServer(gofakes3.New(backend, gofakes3.WithAutoBucket(true)).Server())
	config = media.S3Config{Endpoint: server.URL, Region: "local", Bucket: "lashfolio", AccessKeyID: "dev", SecretAccessKey: "dev"}
	return config, server.Close, nil
}
