package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/openapi"
)

// Upload holds the parts of an upload request.
type Upload struct {
	ID       string
	SetID    string
	Position string
	// ClientID and CreatedAt, like SetID, are left out of the request when they are empty.
	ClientID  string
	CreatedAt string
	// File is left out of the request when it is nil.
	File []byte
}

// EncodeJPEG returns a black JPEG.
func EncodeJPEG(tb testing.TB, width, height int) []byte {
	tb.Helper()
	var encoded bytes.Buffer
	require.NoError(tb, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

// NewUpload returns a valid upload of an 80 × 60 photo with a new id.
func (d *Device) NewUpload(setID string) Upload {
	d.tb.Helper()
	return Upload{ID: uuid.NewString(), SetID: setID, Position: "0", File: EncodeJPEG(d.tb, 80, 60)}
}

// NewFormPhotoUpload is NewUpload for a form photo.
func (d *Device) NewFormPhotoUpload(clientID string) Upload {
	d.tb.Helper()
	upload := d.NewUpload("")
	upload.ClientID = clientID
	return upload
}

// NewUploadRequest builds the multipart request for upload.
func (d *Device) NewUploadRequest(upload Upload) *http.Request {
	d.tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if upload.File != nil {
		part, err := form.CreateFormFile("file", "photo.jpg")
		require.NoError(d.tb, err)
		_, err = part.Write(upload.File)
		require.NoError(d.tb, err)
	}
	fields := map[string]string{"setId": upload.SetID, "clientId": upload.ClientID, "createdAt": upload.CreatedAt}
	maps.DeleteFunc(fields, func(_, value string) bool { return value == "" })
	fields["id"], fields["position"] = upload.ID, upload.Position
	for name, value := range fields {
		require.NoError(d.tb, form.WriteField(name, value))
	}
	require.NoError(d.tb, form.Close())

	request := d.NewRequest(http.MethodPost, "/photos", body.Bytes())
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// SendUpload sends upload, and returns the response.
func (d *Device) SendUpload(upload Upload) Response {
	d.tb.Helper()
	return d.Do(d.NewUploadRequest(upload))
}

// UploadPhoto sends upload, and fails the test if it is rejected.
func (d *Device) UploadPhoto(upload Upload) openapi.UploadPhotoResponse {
	d.tb.Helper()
	var response openapi.UploadPhotoResponse
	d.SendUpload(upload).Decode(&response)
	return response
}

// CreateClientWithSet returns the ids of a new client and its one set.
func (d *Device) CreateClientWithSet() (clientID, setID string) {
	d.tb.Helper()
	clientID = d.CreateRecord(NewClientCreate())
	return clientID, d.CreateRecord(NewLashSetCreate(clientID))
}
