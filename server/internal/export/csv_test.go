package export_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/openapi"
)

const timestampCells = "2026-09-14T09:00:00.000Z,2026-09-14T09:00:00.000Z"

// decodeNonEmptyCells returns the non-empty cells of the only record in csvText, by header.
func decodeNonEmptyCells(t *testing.T, csvText string) map[string]string {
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
	}, decodeNonEmptyCells(t, downloadFiles(t, anna)["clients.csv"]))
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
