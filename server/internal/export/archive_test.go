package export_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"encoding/json"
	"io"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/openapi"
)

const timestampCells = "2026-09-14T09:00:00.000Z,2026-09-14T09:00:00.000Z"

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

// decodeFilledCells returns the non-empty cells of the only record in csvText, by header.
func decodeFilledCells(t *testing.T, csvText string) map[string]string {
	t.Helper()
	rows, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(csvText, "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	require.Len(t, rows, 2)
	cells := map[string]string{}
	for columnIndex, header := range rows[0] {
		if cell := rows[1][columnIndex]; cell != "" {
			cells[header] = cell
		}
	}
	return cells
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

func TestClientsCSVHoldsEveryFieldAsText(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewCreate("client", apitest.Object{
		"name": `Zoë "Zo" Vint`, "phone": "07700900142", "email": "zoe@example.com", "handle": "zoe.v",
		"hasAllergy": true, "allergyDetails": "Latex, tape", "allergyCheckedDate": "2026-09-01",
		"preferences": "=1+1", "notes": "Line 1\nLine 2", "eyeShape": "deep_set", "lashCondition": "fine",
		"healthConditions": []string{"dry_eyes", "pregnant"}, "healthDetails": "Drops", "birthDate": "1995-04-23",
		"consentDate": "2026-09-02", "hasPhotoConsent": false, "isArchived": true,
	}))

	assert.Equal(t,
		"\uFEFFid,name,phone,email,handle,has_allergy,allergy_details,allergy_checked_date,preferences,notes,"+
			"eye_shape,lash_condition,created_at,updated_at,health_conditions,health_details,birth_date,consent_date,"+
			"has_photo_consent,is_archived,superseded_allergy_details\r\n"+
			clientID+`,"Zoë ""Zo"" Vint",'07700900142,zoe@example.com,zoe.v,true,"Latex, tape",2026-09-01,'=1+1,`+
			"\"Line 1\r\nLine 2\",deep_set,fine,"+timestampCells+`,"dry_eyes, pregnant",Drops,1995-04-23,2026-09-02,false,true,`+"\r\n",
		downloadFiles(t, anna)["clients.csv"])
}

func TestClientsCSVLeavesAbsentFieldsEmpty(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate())

	assert.Equal(t, map[string]string{
		"id": clientID, "name": "Mara Vint", "has_allergy": "false",
		"created_at": "2026-09-14T09:00:00.000Z", "updated_at": "2026-09-14T09:00:00.000Z",
	}, decodeFilledCells(t, downloadFiles(t, anna)["clients.csv"]))
}

func TestClientsCSVIsSortedByName(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	for _, name := range []string{"Zara", "mara", "Lena"} {
		anna.ApplyChanges(apitest.NewCreate("client", apitest.Object{"name": name}))
	}

	assert.Regexp(t, `(?s),Lena,.*,mara,.*,Zara,`, downloadFiles(t, anna)["clients.csv"])
}

func TestSetsCSVHoldsEveryFieldWithClientNameAndZones(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewCreate("client", apitest.Object{"name": "@mara"}))
	setID := anna.CreateRecord(apitest.NewLashSetCreate(clientID).WithPayload(apitest.Object{
		"styleName": "Wispy", "visitType": "infill", "map": lashMap, "products": "Primer", "glue": "Sky", "glueBatch": "00412",
		"durationMin": 90, "retentionPercent": 0, "humidityPercent": 55, "notes": "-1 mm next time",
		"reactionDetails": "Redness", "tint": apitest.Object{"shade": "Blue-black", "durationMin": 5},
		"lift": apitest.Object{"shieldSize": "M1", "liftingDurationMin": 8, "settingDurationMin": 6},
	}))

	assert.Equal(t,
		"\uFEFFid,client_id,client_name,date,style_name,type,visit_type,map,products,glue,glue_batch,duration_min,"+
			"retention_percent,humidity_percent,notes,created_at,updated_at,map_layers,reaction_details,lift,tint\r\n"+
			setID+","+clientID+",'@mara,2026-09-14,Wispy,classic,infill,L1 8 C 0.15 | R8 12.5 CC 0.07,Primer,Sky,'00412,90,0,55,"+
			"'-1 mm next time,"+timestampCells+
			",5D fans | 7 spikes +2 mm D 0.07 | classics 0.15 | brown in zones 6-8 | bottom 6 mm J 0.1,Redness,"+
			"shield M1 | lifting 8 min | setting 6 min,tinted | Blue-black | 5 min\r\n",
		downloadFiles(t, anna)["sets.csv"])
}

func TestPatchTestsCSVHoldsEveryFieldWithClientName(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	clientID := anna.CreateRecord(apitest.NewClientCreate())
	patchTestID := anna.CreateRecord(apitest.NewPatchTestCreate(clientID).WithPayload(apitest.Object{"productName": "Sky", "notes": "Left eye"}))

	assert.Equal(t,
		"\uFEFFid,client_id,client_name,date,result,product_name,notes,created_at,updated_at\r\n"+
			patchTestID+","+clientID+",Mara Vint,2026-09-12,passed,Sky,Left eye,"+timestampCells+"\r\n",
		downloadFiles(t, anna)["patch_tests.csv"])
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

	assert.Equal(t, "Latex", decodeFilledCells(t, files["clients.csv"])["superseded_allergy_details"])
	assert.Equal(t, anna.PullRecords()[clientID]["supersededValues"], decodeRecords(t, files).Clients[0]["supersededValues"])
}

func TestEachFieldOfTheSpecificationHasACSVColumn(t *testing.T) {
	t.Parallel()
	files := downloadFiles(t, apitest.StartServer(t).SignIn("anna"))
	specification, err := openapi.GetSpec()
	require.NoError(t, err)

	for schemaName, fileName := range map[string]string{
		"ClientFields": "clients.csv", "LashSetFields": "sets.csv", "PatchTestFields": "patch_tests.csv",
	} {
		headers := strings.Split(strings.ReplaceAll(strings.TrimSpace(files[fileName]), "_", ""), ",")
		for fieldName := range specification.Components.Schemas[schemaName].Value.Properties {
			assert.Contains(t, headers, strings.ToLower(fieldName), fileName)
		}
	}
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
