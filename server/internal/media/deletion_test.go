package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func TestDeletionJobRemovesFilesOfDeletedRecord(t *testing.T) {
	t.Parallel()
	for _, entity := range []string{"photo", "lashSet", "client"} {
		t.Run(entity, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			photo := f.UploadPhoto(f.NewUpload(f.setID))
			idsByEntity := map[string]string{"photo": photo.ID.String(), "lashSet": f.setID, "client": f.clientID}
			f.ApplyChanges(apitest.NewDelete(entity, idsByEntity[entity]))

			require.NoError(t, f.server.RunJob("delete_objects"))

			assert.Empty(t, f.server.Bucket.ListKeys(t))
			assert.Zero(t, f.server.CountRows("object_deletions"))
		})
	}
}

func TestDeletionJobKeepsFilesOfLivePhoto(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPhotos(1)

	f.runDeletionJobAfterOneHour(t)

	assert.Len(t, f.server.Bucket.ListKeys(t), 2, "the photo and its thumbnail")
}

func TestDeletionJobContinuesPastOneBatch(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPhotos(12)
	f.setID = f.CreateRecord(apitest.NewLashSetCreate(f.clientID))
	f.uploadPhotos(12)
	f.ApplyChanges(apitest.NewDelete("client", f.clientID))

	require.NoError(t, f.server.RunJob("delete_objects"))

	assert.Empty(t, f.server.Bucket.ListKeys(t))
}

func TestDeletionJobRetriesAfterStorageOutage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPhotos(1)
	f.server.Bucket.StartOutage()
	f.ApplyChanges(apitest.NewDelete("client", f.clientID))
	require.Error(t, f.server.RunJob("delete_objects"))
	f.server.Bucket.EndOutage()

	f.runDeletionJobAfterOneHour(t)

	assert.Empty(t, f.server.Bucket.ListKeys(t))
}

func TestDeletionJobRemovesFilesOfUploadThatNeverCommitted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	finishUpload := f.startPausedUpload(t, f.NewUpload(f.setID))
	f.ApplyChanges(apitest.NewDelete("client", f.clientID))
	// A run before the files exist must leave the upload's row for later.
	require.NoError(t, f.server.RunJob("delete_objects"))
	finishUpload().RequireError(http.StatusGone, "record_deleted")
	require.NotEmpty(t, f.server.Bucket.ListKeys(t))

	f.runDeletionJobAfterOneHour(t)

	assert.Empty(t, f.server.Bucket.ListKeys(t))
}
