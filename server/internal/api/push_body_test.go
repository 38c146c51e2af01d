package api_test

import (
	"net/http"
	"strings"
	"testing"

	"lashfolio/server/internal/apitest"
)

// buildPushBody returns a push without changes, whose unknown property holds item itemCount times.
func buildPushBody(item string, itemCount int) []byte {
	return []byte(`{"changes":[],"padding":[` + strings.Repeat(item+",", itemCount) + `0]}`)
}

func TestPushIsLimitedTo50000Objects(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")

	anna.SendRequest(http.MethodPost, "/sync", buildPushBody(`{}`, 49_999)).RequireStatus(http.StatusOK)
	anna.SendRequest(http.MethodPost, "/sync", buildPushBody(`{}`, 50_000)).
		RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestBracesInTextDoNotCountAsObjects(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")

	anna.SendRequest(http.MethodPost, "/sync", buildPushBody(`"{\"{\\"`, 50_000)).RequireStatus(http.StatusOK)
}

func TestObjectsAfterEscapedBackslashAreCounted(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")

	anna.SendRequest(http.MethodPost, "/sync", buildPushBody(`"\\",{}`, 50_000)).
		RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}
