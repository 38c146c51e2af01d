package media_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func TestDownloadReturnsUploadedBytes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	f.UploadPhoto(upload)

	response := f.server.SignIn("anna").SendRequest(http.MethodGet, "/photos/"+upload.ID, nil)

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, upload.File, response.Body)
}

func TestThumbnailFitsLongSideOf400Pixels(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ photoSize, expectedSize image.Point }{
		"landscape":      {image.Pt(2048, 1536), image.Pt(400, 300)},
		"portrait":       {image.Pt(600, 800), image.Pt(300, 400)},
		"never enlarged": {image.Pt(320, 240), image.Pt(320, 240)},
		"one pixel high": {image.Pt(2048, 1), image.Pt(400, 1)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			upload := f.NewUpload(f.setID)
			upload.File = apitest.EncodeJPEG(t, testCase.photoSize.X, testCase.photoSize.Y)

			response := f.SendRequest(http.MethodGet, f.UploadPhoto(upload).URL+"?size=thumbnail", nil)

			thumbnail, err := jpeg.Decode(bytes.NewReader(response.Body))
			require.NoError(t, err)
			assert.Equal(t, testCase.expectedSize, thumbnail.Bounds().Size())
		})
	}
}

func TestDownloadWithUnknownSizeIsRejected(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	photo := f.UploadPhoto(f.NewUpload(f.setID))

	f.SendRequest(http.MethodGet, photo.URL+"?size=large", nil).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestPhotoOfAnotherAccountIsNotFound(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	photo := f.UploadPhoto(f.NewUpload(f.setID))

	f.server.SignIn("bella").SendRequest(http.MethodGet, photo.URL, nil).RequireError(http.StatusNotFound, "record_not_found")
}

func TestUploadWithSameIDByAnotherAccountLeavesPhotoUnchanged(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	photo := f.UploadPhoto(upload)
	bella := f.server.SignIn("bella")
	_, bellaSetID := bella.CreateClientWithSet()

	bella.UploadPhoto(apitest.Upload{ID: upload.ID, SetID: bellaSetID, Position: "0", File: apitest.EncodeJPEG(t, 10, 10)})

	assert.Equal(t, upload.File, f.SendRequest(http.MethodGet, photo.URL, nil).Body)
}

func TestDeletedPhotoIsNotFoundBeforeItsFileIsRemoved(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	photo := f.UploadPhoto(f.NewUpload(f.setID))
	f.ApplyChanges(apitest.NewDelete("photo", photo.ID.String()))

	f.SendRequest(http.MethodGet, photo.URL, nil).RequireError(http.StatusNotFound, "record_not_found")
}

func TestDownloadDuringStorageOutageIsUnavailable(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	photo := f.UploadPhoto(f.NewUpload(f.setID))
	f.server.Bucket.StartOutage()

	f.SendRequest(http.MethodGet, photo.URL, nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}
