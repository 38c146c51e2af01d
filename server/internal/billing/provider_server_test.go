package billing

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	testAccountID = uuid.MustParse("7d0c1f5e-3b7a-4c55-9a41-0f6b2d8e9c13")
	testNow       = time.Date(2026, 9, 14, 10, 0, 0, 0, time.UTC)
	testPeriodEnd = time.Date(2026, 10, 14, 10, 0, 0, 0, time.UTC)
)

type jsonObject = map[string]any

// providerServer is a local HTTP server that records its requests and gives each the same JSON response.
type providerServer struct {
	url   string
	close func()

	mutex    sync.Mutex
	status   int
	header   http.Header
	body     jsonObject
	requests []*http.Request
}

func startProviderServer(t *testing.T, body jsonObject) *providerServer {
	t.Helper()
	provider := &providerServer{status: http.StatusOK, header: http.Header{"Content-Type": {"application/json"}}, body: body}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		provider.mutex.Lock()
		defer provider.mutex.Unlock()
		provider.requests = append(provider.requests, request)
		for name := range provider.header {
			writer.Header().Set(name, provider.header.Get(name))
		}
		writer.WriteHeader(provider.status)
		assert.NoError(t, json.NewEncoder(writer).Encode(provider.body))
	}))
	t.Cleanup(server.Close)
	provider.url, provider.close = server.URL, server.Close
	return provider
}

func (s *providerServer) setResponse(status int, body jsonObject) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.status, s.body = status, body
}

func (s *providerServer) setHeader(name, value string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.header.Set(name, value)
}

func (s *providerServer) getRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

// requireProviderFailure requires an error that leaves the account's Pro status as it is.
func requireProviderFailure(t *testing.T, err error) {
	t.Helper()
	require.Error(t, err)
	require.NotErrorIs(t, err, ErrInvalidReceipt)
}
