package api_test

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/apitest"
)

// sendBeforeReading writes the whole request and only then reads the response, as OkHttp and NSURLSession do.
func sendBeforeReading(t *testing.T, request *http.Request) (status int) {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", request.URL.Host)
	require.NoError(t, err)
	defer func() { assert.NoError(t, connection.Close()) }()
	// The default buffer of a loopback socket can take a whole body that the server never reads.
	require.NoError(t, connection.(*net.TCPConn).SetWriteBuffer(64<<10))
	require.NoError(t, connection.SetDeadline(time.Now().Add(apitest.Timeout)))

	require.NoError(t, request.Write(connection))
	response, err := http.ReadResponse(bufio.NewReader(connection), request)
	require.NoError(t, err)
	_, err = io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestUploadPastConcurrencyLimitGetsItsResponseAfterSendingItsBody(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	for range 2 {
		startStalledPost(t, anna, "/photos", 100)
	}

	status := sendBeforeReading(t, anna.NewRequest(http.MethodPost, "/photos", make([]byte, 10<<20)))

	assert.Equal(t, http.StatusTooManyRequests, status)
}

func TestUploadWithExpiredTokenGetsItsResponseAfterSendingItsBody(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anna := server.SignIn("anna")
	server.Clock.Advance(24 * time.Hour)

	status := sendBeforeReading(t, anna.NewRequest(http.MethodPost, "/photos", make([]byte, 2<<20)))

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestPushPastConcurrencyLimitGetsItsResponseAfterSendingItsBody(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	startStalledPost(t, anna, "/sync", 100)

	status := sendBeforeReading(t, anna.NewRequest(http.MethodPost, "/sync", make([]byte, 2<<20)))

	assert.Equal(t, http.StatusTooManyRequests, status)
}

func TestOversizedPushGetsItsResponseAfterSendingItsBody(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")

	status := sendBeforeReading(t, anna.NewRequest(http.MethodPost, "/sync", make([]byte, 3<<20)))

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}

func TestOversizedChunkedUploadGetsItsResponseAfterSendingItsBody(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")
	request := anna.NewUploadRequest(apitest.Upload{File: make([]byte, 12<<20)})
	request.ContentLength = -1

	assert.Equal(t, http.StatusRequestEntityTooLarge, sendBeforeReading(t, request))
}

func TestRefusedBodyHoldsNoShareOfConcurrencyLimit(t *testing.T) {
	t.Parallel()
	anna := apitest.StartServer(t).SignIn("anna")

	statusLine, _ := sendPostHeader(t, anna, "/sync", 3<<20)

	require.Equal(t, "HTTP/1.1 413 Request Entity Too Large\r\n", statusLine)
	sendEmptyPush(anna).RequireStatus(http.StatusOK)
}
