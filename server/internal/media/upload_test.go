package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

func TestUploadedPhotoArrivesInPull(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	upload.Position = "3"

	result := f.UploadPhoto(upload)

	assert.Equal(t, apitest.Object{
		"id": upload.ID, "setId": f.setID, "position": 3.0, "width": 80.0, "height": 60.0,
		"storageKey": result.StorageKey, "url": result.URL, "uploadState": "uploaded",
		"createdAt": "2026-09-14T12:00:00.000Z", "updatedAt": "2026-09-14T12:00:00.000Z", "deletedAt": nil,
	}, f.PullRecords()[upload.ID])
}

func TestUploadNotifiesOtherDevice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	socket := f.server.SignIn("anna").OpenSocket()

	f.uploadPhotos(1)

	socket.RequireEvent()
}

func TestRepeatedUploadReturnsFirstResultAndStoresNothingMore(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	firstResult := f.UploadPhoto(upload)

	assert.Equal(t, firstResult, f.UploadPhoto(upload))

	assert.Equal(t, 1, f.server.CountRecords("photo"))
	assert.Len(t, f.server.Bucket.ListKeys(t), 2, "the photo and its thumbnail")
}

func TestOverlappingUploadsOfOnePhotoKeepOneFile(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	finishSlowUpload := f.startPausedUpload(t, upload)
	fastResult := f.UploadPhoto(upload)

	var slowResult openapi.UploadPhotoResponse
	finishSlowUpload().Decode(&slowResult)
	f.runDeletionJobAfterOneHour(t)

	assert.Equal(t, fastResult, slowResult)
	assert.Contains(t, f.server.Bucket.ListKeys(t), fastResult.StorageKey)
	assert.Len(t, f.server.Bucket.ListKeys(t), 2, "the photo and its thumbnail")
}

func TestTwoPhotosAtOnePositionAreBothKept(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.UploadPhoto(f.NewUpload(f.setID))
	f.server.SignIn("anna").UploadPhoto(f.NewUpload(f.setID))

	assert.Len(t, f.PullPage("").Photos, 2)
}

func TestThirteenthPhotoIsRejected(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPhotos(12)

	f.SendUpload(f.NewUpload(f.setID)).RequireError(http.StatusConflict, "photo_limit_exceeded")
}

func TestPhotoLimitHoldsForOverlappingUploads(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	finishUpload := f.startPausedUpload(t, f.NewUpload(f.setID))
	f.uploadPhotos(12)

	finishUpload().RequireError(http.StatusConflict, "photo_limit_exceeded")
}

func TestTwelfthPhotoCanBeRepeated(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPhotos(11)
	upload := f.NewUpload(f.setID)
	f.UploadPhoto(upload)

	f.SendUpload(upload).RequireStatus(http.StatusOK)
}

func TestDeletedPhotoDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPhotos(11)
	twelfth := f.UploadPhoto(f.NewUpload(f.setID))
	f.ApplyChanges(apitest.NewDelete("photo", twelfth.ID.String()))

	f.SendUpload(f.NewUpload(f.setID)).RequireStatus(http.StatusOK)
}

func TestUploadToUnknownSetIsRejected(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.SendUpload(f.NewUpload(uuid.NewString())).RequireError(http.StatusNotFound, "parent_not_found")
}

func TestUploadToSetOfAnotherAccountIsRejected(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.server.SignIn("bella").SendUpload(f.NewUpload(f.setID)).RequireError(http.StatusNotFound, "parent_not_found")
}

func TestUploadToDeletedSetStoresNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.ApplyChanges(apitest.NewDelete("lashSet", f.setID))

	f.SendUpload(f.NewUpload(f.setID)).RequireError(http.StatusGone, "record_deleted")

	assert.Empty(t, f.server.Bucket.ListKeys(t))
}

func TestPhotoDeletedDuringItsUploadStaysDeleted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	finishUpload := f.startPausedUpload(t, upload)
	f.ApplyChanges(apitest.NewDelete("photo", upload.ID))

	finishUpload().RequireError(http.StatusGone, "record_deleted")

	assert.Equal(t, "2026-09-14T12:00:00.000Z", f.PullRecords()[upload.ID]["deletedAt"])
}

func TestUploadDuringStorageOutageCanBeRepeatedLater(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	f.server.Bucket.StartOutage()
	f.SendUpload(upload).RequireError(http.StatusServiceUnavailable, "service_unavailable")
	f.server.Bucket.EndOutage()

	result := f.UploadPhoto(upload)

	assert.Equal(t, upload.File, f.SendRequest(http.MethodGet, result.URL, nil).Body)
}
