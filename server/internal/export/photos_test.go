package export

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/postgres"
)

func TestPhotoPathHasOneSafeDirectoryForAnyClientName(t *testing.T) {
	t.Parallel()
	for clientName, expectedDirectory := range map[string]string{
		"Mara Vint":             "Mara Vint 7d0c1f5e",
		"Łucja 李":               "Łucja 李 7d0c1f5e",
		`../Mara\Vint: "VIP"?`:  "Mara Vint VIP 7d0c1f5e",
		"💅":                     "7d0c1f5e",
		strings.Repeat("é", 80): strings.Repeat("é", 40) + " 7d0c1f5e",
	} {
		path := buildPhotoPath(postgres.SnapshotPhoto{
			ID:         uuid.MustParse("00000000-0000-4000-8000-000000000001"),
			SetDate:    "2026-09-14",
			ClientID:   uuid.MustParse("7d0c1f5e-3b7a-4c55-9a41-0f6b2d8e9c13"),
			ClientName: clientName,
		})

		assert.Equal(t, "photos/"+expectedDirectory+"/2026-09-14 00000000-0000-4000-8000-000000000001.jpg", path)
	}
}
