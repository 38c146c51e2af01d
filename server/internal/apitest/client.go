package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/openapi"
)

// Timeout bounds each wait of a test. A passing test never reaches it.
const Timeout = 30 * time.Second

// Object is a JSON object.
type Object = map[string]any

// Client sends requests to one server, with SessionToken as the Bearer token if it is set.
type Client struct {
	URL          string
	SessionToken string

	tb         testing.TB
	httpClient *http.Client
}

// NewClient returns a Client without a session for the server at serverURL.
func NewClient(tb testing.TB, serverURL string) *Client {
	tb.Helper()
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 256}, Timeout: Timeout}
	tb.Cleanup(httpClient.CloseIdleConnections)
	return &Client{URL: serverURL, tb: tb, httpClient: httpClient}
}

// NewRequest builds a request. A body of type []byte is sent as it is, nil sends none, and any other value is encoded
// as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	c.tb.Helper()
	encodedBody, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		encodedBody, err = json.Marshal(body)
		require.NoError(c.tb, err)
	}
	request, err := http.NewRequestWithContext(c.tb.Context(), method, c.URL+path, bytes.NewReader(encodedBody))
	require.NoError(c.tb, err)
	if c.SessionToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.SessionToken)
	}
	return request
}

// SendRequest is Do for NewRequest(method, path, body).
func (c *Client) SendRequest(method, path string, body any) Response {
	c.tb.Helper()
	return c.Do(c.NewRequest(method, path, body))
}

// Do sends request, and fails the test if no response arrives.
func (c *Client) Do(request *http.Request) Response {
	c.tb.Helper()
	response, err := c.TryRequest(request)
	require.NoError(c.tb, err)
	return response
}

// TryRequest sends request, and returns the transport's error instead of failing the test.
func (c *Client) TryRequest(request *http.Request) (Response, error) {
	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	body, err := io.ReadAll(response.Body)
	err = errors.Join(err, response.Body.Close())
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body, tb: c.tb}, err
}

// StartRequest sends request in the background. The returned function waits for the result of TryRequest.
func (c *Client) StartRequest(request *http.Request) (waitForResponse func() (Response, error)) {
	var (
		group    sync.WaitGroup
		response Response
		err      error
	)
	group.Go(func() { response, err = c.TryRequest(request) })
	return func() (Response, error) {
		group.Wait()
		return response, err
	}
}

// Response is a response whose body has been read.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte

	tb testing.TB
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.tb.Helper()
	require.Equalf(r.tb, expectedStatus, r.StatusCode, "body: %.500s", r.Body)
}

// Decode requires status 200, and decodes the JSON body into target.
func (r Response) Decode(target any) {
	r.tb.Helper()
	r.RequireStatus(http.StatusOK)
	require.NoError(r.tb, json.Unmarshal(r.Body, target))
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) {
	r.tb.Helper()
	r.RequireStatus(expectedStatus)
	var body openapi.ErrorResponse
	require.NoError(r.tb, json.Unmarshal(r.Body, &body))
	require.Equal(r.tb, expectedCode, string(body.Error.Code))
}
