package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

func TestFormPhotoIsPulledWithItsClientAndCanBeDownloaded(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	upload := anna.NewFormPhotoUpload(anna.CreateRecord(apitest.NewClientCreate()))

	photo := anna.UploadPhoto(upload)

	page := anna.PullPage("")
	assert.Empty(t, page.Photos)
	assert.Subset(t, page.FormPhotos[0], apitest.Object{"id": upload.ID, "clientId": upload.ClientID, "url": photo.URL, "width": 80.0})
	assert.Equal(t, upload.File, anna.SendRequest(http.MethodGet, photo.URL, nil).Body)
}

func TestAnotherAccountCanNeitherReadNorAddAFormPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna, bella := server.SignIn("anna"), server.SignIn("bella")
	clientID := anna.CreateRecord(apitest.NewClientCreate())
	photo := anna.UploadPhoto(anna.NewFormPhotoUpload(clientID))

	bella.SendRequest(http.MethodGet, photo.URL, nil).RequireError(http.StatusNotFound, "record_not_found")
	bella.SendUpload(bella.NewFormPhotoUpload(clientID)).RequireError(http.StatusNotFound, "parent_not_found")
}

func TestClientTakes12FormPhotosBesideItsSets(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID, _ := anna.CreateClientWithSet()
	for range 12 {
		anna.UploadPhoto(anna.NewFormPhotoUpload(clientID))
	}

	anna.SendUpload(anna.NewFormPhotoUpload(clientID)).RequireError(http.StatusConflict, "photo_limit_exceeded")
}

func TestDeletingAClientRemovesTheObjectsOfItsFormPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate())
	anna.UploadPhoto(anna.NewFormPhotoUpload(clientID))

	anna.ApplyChanges(apitest.NewDelete("client", clientID))

	require.NoError(t, server.RunJob("delete_objects"))
	assert.Empty(t, server.Bucket.ListKeys(t))
}

func TestUploadWithASetAndAClientIsRejected(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID, setID := anna.CreateClientWithSet()
	upload := anna.NewUpload(setID)
	upload.ClientID = clientID

	anna.SendUpload(upload).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUploadKeepsAPastCreatedAtAndClampsAFutureOne(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate())

	for createdAt, expectedCreatedAt := range map[string]string{
		"2026-09-14T10:00:00.000Z": "2026-09-14T10:00:00.000Z",
		"2036-01-01T00:00:00.000Z": "2026-09-14T12:00:00.000Z",
	} {
		upload := anna.NewFormPhotoUpload(clientID)
		upload.CreatedAt = createdAt

		anna.UploadPhoto(upload)

		assert.Equal(t, expectedCreatedAt, anna.PullRecords()[upload.ID]["createdAt"])
	}
}
