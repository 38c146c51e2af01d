package media_test

import (
	"context"
	"io"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/media"
)

// fixture is a signed-in device whose account has one client with one set.
type fixture struct {
	*apitest.Device
	server   *apitest.Server
	storage  *pausableStorage
	clientID string
	setID    string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	storage := &pausableStorage{paused: make(chan struct{}), resumed: make(chan struct{})}
	server := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		storage.ObjectStorage = dependencies.ObjectStorage
		dependencies.ObjectStorage = storage
	})
	device := server.SignIn("anna")
	clientID, setID := device.CreateClientWithSet()
	return fixture{Device: device, server: server, storage: storage, clientID: clientID, setID: setID}
}

func (f fixture) uploadPhotos(photoCount int) {
	for range photoCount {
		f.UploadPhoto(f.NewUpload(f.setID))
	}
}

// startPausedUpload returns when upload has passed the server's first checks and is about to store its file.
func (f fixture) startPausedUpload(t *testing.T, upload apitest.Upload) (finishUpload func() apitest.Response) {
	t.Helper()
	f.storage.shouldPause.Store(true)
	waitForResponse := f.StartRequest(f.NewUploadRequest(upload))
	<-f.storage.paused
	return func() apitest.Response {
		close(f.storage.resumed)
		response, err := waitForResponse()
		require.NoError(t, err)
		return response
	}
}

// runDeletionJobAfterOneHour moves the rows back in time, because their table follows the database's clock.
func (f fixture) runDeletionJobAfterOneHour(t *testing.T) {
	t.Helper()
	f.server.RunStatement("UPDATE object_deletions SET delete_after = delete_after - interval '1 hour'")
	require.NoError(t, f.server.RunJob("delete_objects"))
}

// pausableStorage pauses one PutObject call after shouldPause is set.
type pausableStorage struct {
	media.ObjectStorage
	shouldPause atomic.Bool
	paused      chan struct{}
	resumed     chan struct{}
}

func (s *pausableStorage) PutObject(ctx context.Context, key string, body io.ReadSeeker) error {
	if s.shouldPause.Swap(false) {
		close(s.paused)
		select {
		case <-s.resumed:
		case <-ctx.Done():
		}
	}
	return s.ObjectStorage.PutObject(ctx, key, body)
}
