package pages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lashfolio/server/internal/apitest"
)

func TestPageIsPublicHTML(t *testing.T) {
	t.Parallel()
	for path, expectedHeading := range map[string]string{
		"/privacy":        "<h1>Privacy policy</h1>",
		"/terms":          "<h1>Terms of use</h1>",
		"/delete-account": "<h1>Delete your account</h1>",
	} {
		t.Run(path, func(t *testing.T) {
			t.Parallel()

			response := apitest.StartServer(t).SendRequest(http.MethodGet, path, nil)

			response.RequireStatus(http.StatusOK)
			assert.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
			assert.Contains(t, string(response.Body), expectedHeading)
		})
	}
}

func TestDeletionPageLinksToConfiguredSupportAddress(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).SendRequest(http.MethodGet, "/delete-account", nil)

	assert.Contains(t, string(response.Body), `href="mailto:support@example.com"`)
}

func TestPageEmbedsHeadingFont(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).SendRequest(http.MethodGet, "/terms", nil)

	assert.Contains(t, string(response.Body), "url('data:font/ttf;base64,AAEAAA")
}
