package media_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

const tenMebibytes = 10 << 20

// padFile appends zeros, which a decoder ignores after the end of the image.
func padFile(file []byte, byteCount int) []byte {
	return slices.Concat(file, make([]byte, byteCount-len(file)))
}

func readTestFile(t *testing.T, name string) []byte {
	t.Helper()
	file, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return file
}

func TestUploadWithMetadataBeforeFrameHeaderIsAccepted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	exifSegment := []byte("\xFF\xE1\x00\x08Exif\x00\x00")
	upload.File = slices.Insert(upload.File, 2, exifSegment...)

	f.SendUpload(upload).RequireStatus(http.StatusOK)
}

func TestUploadIsRejectedByContent(t *testing.T) {
	t.Parallel()
	var pngFile bytes.Buffer
	require.NoError(t, png.Encode(&pngFile, image.NewGray(image.Rect(0, 0, 80, 60))))
	jpegFile := apitest.EncodeJPEG(t, 800, 600)
	wideFile := apitest.EncodeJPEG(t, 2049, 80)

	testCases := map[string]struct {
		file            []byte
		expectedMessage string
	}{
		"empty file":     {[]byte{}, "not a JPEG"},
		"PNG":            {pngFile.Bytes(), "not a JPEG"},
		"truncated JPEG": {jpegFile[:len(jpegFile)/2], "truncated or corrupt"},
		"progressive":    {readTestFile(t, "progressive.jpg"), "must be a baseline JPEG"},
		"CMYK":           {readTestFile(t, "cmyk.jpg"), "in YCbCr or grayscale"},
		"too wide":       {wideFile, "2049 × 80 pixels"},
		"too high":       {apitest.EncodeJPEG(t, 80, 2049), "80 × 2049 pixels"},
		"dimensions are checked before pixel data": {wideFile[:len(wideFile)/2], "2049 × 80 pixels"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			upload := f.NewUpload(f.setID)
			upload.File = testCase.file

			response := f.SendUpload(upload)

			response.RequireError(http.StatusBadRequest, "invalid_photo")
			assert.Contains(t, string(response.Body), testCase.expectedMessage)
			assert.Empty(t, f.server.Bucket.ListKeys(t))
		})
	}
}

func TestUploadWithInvalidPartNamesThatPart(t *testing.T) {
	t.Parallel()
	for partName, invalidate := range map[string]func(*apitest.Upload){
		"id":       func(upload *apitest.Upload) { upload.ID = "photo-1" },
		"setId":    func(upload *apitest.Upload) { upload.SetID = "" },
		"position": func(upload *apitest.Upload) { upload.Position = "-1" },
		"file":     func(upload *apitest.Upload) { upload.File = nil },
	} {
		t.Run(partName, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			upload := f.NewUpload(f.setID)
			invalidate(&upload)

			response := f.SendUpload(upload)

			response.RequireError(http.StatusBadRequest, "invalid_request")
			assert.Contains(t, string(response.Body), `"`+partName+" must be")
		})
	}
}

func TestUploadThatIsNotMultipartIsRejected(t *testing.T) {
	t.Parallel()

	createFixture(t).SendRequest(http.MethodPost, "/photos", apitest.Object{}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUploadAtBothSizeLimitsIsAccepted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	upload.File = padFile(apitest.EncodeJPEG(t, 2048, 80), tenMebibytes)

	f.SendUpload(upload).RequireStatus(http.StatusOK)
}

func TestUploadOneByteOverLimitIsRejected(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	upload.File = padFile(upload.File, tenMebibytes+1)

	f.SendUpload(upload).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestOversizedUploadWithoutContentLengthIsRejected(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	upload := f.NewUpload(f.setID)
	upload.File = padFile(upload.File, tenMebibytes+20_000)
	request := f.NewUploadRequest(upload)
	request.ContentLength = -1

	f.Do(request).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestOversizedContentLengthIsRejectedBeforeBodyArrives(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	request := f.NewUploadRequest(f.NewUpload(f.setID))
	stalledBody, bodyWriter := io.Pipe()
	t.Cleanup(func() { require.NoError(t, bodyWriter.Close()) })
	request.Body, request.ContentLength = stalledBody, 5*tenMebibytes

	f.Do(request).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}
