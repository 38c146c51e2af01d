package export_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/media"
)

var lashMap = apitest.Object{
	"zones": []any{
		apitest.Object{"eye": "L", "index": 1.0, "lengthMm": 8.0, "curl": "C", "thicknessMm": 0.15},
		apitest.Object{"eye": "R", "index": 8.0, "lengthMm": 12.5, "curl": "CC", "thicknessMm": 0.07},
	},
	"strokes":  []any{apitest.Object{"color": "#241B19", "width": 3.0, "points": []any{[]any{0.25, 0.5}}}},
	"fanSize":  5.0,
	"spikes":   apitest.Object{"count": 7.0, "extraLengthMm": 2.0, "curl": "D", "thicknessMm": 0.07},
	"classics": apitest.Object{"thicknessMm": 0.15},
	"accent":   apitest.Object{"color": "brown", "startIndex": 6.0, "endIndex": 8.0},
	"bottom":   apitest.Object{"lengthMm": 6.0, "curl": "J", "thicknessMm": 0.1},
}

type recordsFile struct {
	Clients, LashSets, PatchTests, SavedMaps, Photos, FormPhotos []apitest.Object
}

// downloadFiles returns the content of each entry of the device's export, by path.
func downloadFiles(t *testing.T, device *apitest.Device) map[string]string {
	t.Helper()
	response := device.SendRequest(http.MethodGet, device.CreateExportURL(), nil)
	response.RequireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, entry := range archive.File {
		content, err := fs.ReadFile(archive, entry.Name)
		require.NoError(t, err)
		files[entry.Name] = string(content)
	}
	return files
}

func decodeRecords(t *testing.T, files map[string]string) recordsFile {
	t.Helper()
	var decoded recordsFile
	require.NoError(t, json.Unmarshal([]byte(files["records.json"]), &decoded))
	return decoded
}

func TestEmptyAccountExportsFourFiles(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")

	files := downloadFiles(t, anna)

	assert.Equal(t, []string{"clients.csv", "patch_tests.csv", "records.json", "sets.csv"}, slices.Sorted(maps.Keys(files)))
	assert.JSONEq(t, `{
		"formatVersion": 1,
		"account": {"accountId": "`+anna.User.AccountID.String()+`", "email": "anna@example.com", "createdAt": "2026-09-14T12:00:00.000Z"},
		"clients": [], "lashSets": [], "patchTests": [], "savedMaps": [], "photos": [], "formPhotos": []
	}`, files["records.json"])
}

func TestRecordsJSONHoldsEveryFieldThatSyncDoes(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"notes": "=1+1"}))
	anna.ApplyChanges(
		apitest.NewClientCreate(),
		apitest.NewLashSetCreate(clientID).WithPayload(apitest.Object{"map": lashMap}),
		apitest.NewPatchTestCreate(clientID),
		apitest.NewSavedMapCreate(),
	)
	pulledRecords := anna.PullRecords()

	exported := decodeRecords(t, downloadFiles(t, anna))

	exportedRecords := slices.Concat(exported.Clients, exported.LashSets, exported.PatchTests, exported.SavedMaps)
	require.Len(t, exportedRecords, 5)
	for _, record := range exportedRecords {
		expected := pulledRecords[record["id"].(string)]
		delete(expected, "deletedAt")
		delete(record, "clientName")
		assert.Equal(t, expected, record)
	}
}

func TestRecordsJSONNamesFileOfEachPhoto(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	_, setID := anna.CreateClientWithSet()
	first, second := anna.NewUpload(setID), anna.NewUpload(setID)
	second.Position, second.File = "1", apitest.EncodeJPEG(t, 20, 20)
	anna.UploadPhoto(first)
	anna.UploadPhoto(second)

	files := downloadFiles(t, anna)

	photos := decodeRecords(t, files).Photos
	require.Len(t, photos, 2)
	assert.Equal(t, string(first.File), files[photos[0]["file"].(string)])
	assert.Equal(t, string(second.File), files[photos[1]["file"].(string)])
}

func TestFormPhotoIsExportedInTheDirectoryOfItsClient(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate())
	upload := anna.NewFormPhotoUpload(clientID)
	anna.UploadPhoto(upload)

	files := downloadFiles(t, anna)

	expectedPath := "photos/Mara Vint " + clientID[:8] + "/form " + upload.ID + ".jpg"
	assert.Subset(t, decodeRecords(t, files).FormPhotos[0], apitest.Object{"clientId": clientID, "file": expectedPath})
	assert.Equal(t, string(upload.File), files[expectedPath])
}

func TestSupersededAllergyDetailsAreExported(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate().WithPayload(apitest.Object{"allergyDetails": "Latex"}))
	anna.ApplyChanges(apitest.NewUpdate("client", clientID, "2026-09-14T10:00:00.000Z", apitest.Object{"allergyDetails": "Tape"}).
		WithPreviousValues(apitest.Object{"allergyDetails": nil}))

	files := downloadFiles(t, anna)

	assert.Equal(t, "Latex", decodeNonEmptyCells(t, files["clients.csv"])["superseded_allergy_details"])
	assert.Equal(t, anna.PullRecords()[clientID]["supersededValues"], decodeRecords(t, files).Clients[0]["supersededValues"])
}

func TestPhotoThatIsNoLongerStoredIsReplacedByNotice(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	_, setID := anna.CreateClientWithSet()
	photo := anna.UploadPhoto(anna.NewUpload(setID))
	require.NoError(t, media.NewS3Storage(server.Bucket.Config).DeleteObjects(t.Context(), photo.StorageKey))

	files := downloadFiles(t, anna)

	assert.Contains(t, files[decodeRecords(t, files).Photos[0]["file"].(string)+".missing.txt"], "no longer stored")
}

func TestStorageOutageFailsDownloadInsteadOfOmittingPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	_, setID := anna.CreateClientWithSet()
	anna.UploadPhoto(anna.NewUpload(setID))
	server.Bucket.StartOutage()
	browser := apitest.NewClient(t, server.URL)

	_, err := browser.TryRequest(browser.NewRequest(http.MethodGet, anna.CreateExportURL(), nil))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestExportOmitsDeletedRecords(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	emptyExport := downloadFiles(t, anna)
	clientID, setID := anna.CreateClientWithSet()
	anna.UploadPhoto(anna.NewUpload(setID))

	anna.ApplyChanges(apitest.NewDelete("client", clientID))

	assert.Equal(t, emptyExport, downloadFiles(t, anna))
}

func TestExportOmitsRecordsOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna, bella := server.SignIn("anna"), server.SignIn("bella")
	emptyExport := downloadFiles(t, anna)

	clientID, setID := bella.CreateClientWithSet()
	bella.ApplyChanges(apitest.NewPatchTestCreate(clientID), apitest.NewSavedMapCreate())
	bella.UploadPhoto(bella.NewUpload(setID))

	assert.Equal(t, emptyExport, downloadFiles(t, anna))
}
