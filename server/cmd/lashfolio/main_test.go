package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionBinaryLinksNoDevOrTestPackage(t *testing.T) {
	t.Parallel()

	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	packagePaths := strings.Fields(string(output))
	require.Contains(t, packagePaths, "lashfolio/server/internal/app")
	for _, packagePath := range packagePaths {
		assert.NotRegexp(t, `^lashfolio/server/(dev|.*test$)|gofakes3|miniredis|go-smtp|testify`, packagePath)
	}
}
