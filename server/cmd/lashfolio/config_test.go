package main

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestExampleFileListsEverySettingWithItsDefault(t *testing.T) {
	t.Parallel()
	settings, err := env.GetFieldParams(&productionConfig{})
	require.NoError(t, err)
	var expectedLines []string
	for _, setting := range settings {
		expectedLines = append(expectedLines, setting.Key+"="+setting.DefaultValue)
	}

	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)

	var settingLines []string
	for line := range strings.SplitSeq(string(example), "\n") {
		if line != "" && !strings.HasPrefix(line, "#") {
			settingLines = append(settingLines, line)
		}
	}
	assert.ElementsMatch(t, expectedLines, settingLines)
}

func TestEmptyEnvironmentIsReportedWithEachMissingSetting(t *testing.T) {
	t.Parallel()

	_, err := env.ParseAsWithOptions[productionConfig](env.Options{Environment: map[string]string{}})

	for _, name := range []string{"DATABASE_URL", "SESSION_SECRET", "GOOGLE_WEB_CLIENT_ID", "S3_SECRET_ACCESS_KEY"} {
		assert.ErrorContains(t, err, name)
	}
}
