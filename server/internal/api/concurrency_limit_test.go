package api_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/postgres/postgrestest"
)

// sendPostHeader announces a body of byteCount bytes, which never arrives, and returns the server's first line.
func sendPostHeader(t *testing.T, device *apitest.Device, path string, byteCount int) (statusLine string, abortPost func()) {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(device.URL, "http://"))
	require.NoError(t, err)
	abortPost = sync.OnceFunc(func() { assert.NoError(t, connection.Close()) })
	t.Cleanup(abortPost)
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n"+
		"Content-Type: multipart/form-data; boundary=b\r\nExpect: 100-continue\r\n\r\n", path, device.SessionToken, byteCount)
	require.NoError(t, err)
	statusLine, err = bufio.NewReader(connection).ReadString('\n')
	require.NoError(t, err)
	return statusLine, abortPost
}

// startStalledPost returns when the server waits for the body.
func startStalledPost(t *testing.T, device *apitest.Device, path string, byteCount int) (abortPost func()) {
	t.Helper()
	statusLine, abortPost := sendPostHeader(t, device, path, byteCount)
	require.Equal(t, "HTTP/1.1 100 Continue\r\n", statusLine)
	return abortPost
}

func sendEmptyPush(device *apitest.Device) apitest.Response {
	return device.SendRequest(http.MethodPost, "/sync", []byte(`{"changes":[]}`))
}

func TestFourthConcurrentPushIsServed(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	for range 3 {
		startStalledPost(t, anna, "/sync", 100)
	}

	sendEmptyPush(anna).RequireStatus(http.StatusOK)
}

func TestFifthConcurrentPushIsRefusedForOneSecond(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	for range 4 {
		startStalledPost(t, anna, "/sync", 100)
	}

	response := sendEmptyPush(anna)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestLargestPushRunsAloneInItsAccount(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	startStalledPost(t, anna, "/sync", 2<<20)

	sendEmptyPush(anna).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAccountsAtTheirPushLimitDoNotDelayAnother(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, subject := range []string{"anna", "bella", "cara"} {
		startStalledPost(t, server.SignIn(subject), "/sync", 2<<20)
	}

	sendEmptyPush(server.SignIn("dana")).RequireStatus(http.StatusOK)
}

func TestAbortedPushFreesItsShareOfLimit(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	abortPost := startStalledPost(t, anna, "/sync", 2<<20)

	abortPost()

	require.Eventually(t, func() bool { return sendEmptyPush(anna).StatusCode == http.StatusOK }, apitest.Timeout, 5*time.Millisecond)
}

func TestThirdConcurrentUploadIsRefused(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	_, setID := anna.CreateClientWithSet()
	for range 2 {
		startStalledPost(t, anna, "/photos", 100)
	}

	anna.SendUpload(anna.NewUpload(setID)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

// readLockStatement stops each pull and export at its first read of a record.
const readLockStatement = "LOCK records IN ACCESS EXCLUSIVE MODE"

func TestGetPastConcurrencyLimitIsRefused(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		getPath      func(*apitest.Device) string
		requestCount int
	}{
		"ninth pull":   {func(*apitest.Device) string { return "/sync" }, 9},
		"third export": {(*apitest.Device).CreateExportURL, 3},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) { config.Database.MaxConnections = 9 })
			anna := server.SignIn("anna")
			path := testCase.getPath(anna)
			lock := postgrestest.HoldLocks(t, server.Config.Database.URL, readLockStatement)

			statuses := make(chan int, testCase.requestCount)
			for range testCase.requestCount {
				go func() {
					response, err := anna.TryRequest(anna.NewRequest(http.MethodGet, path, nil))
					assert.NoError(t, err)
					statuses <- response.StatusCode
				}()
			}

			assert.Equal(t, http.StatusTooManyRequests, <-statuses)
			lock.Release()
			for range testCase.requestCount - 1 {
				assert.Equal(t, http.StatusOK, <-statuses)
			}
		})
	}
}
