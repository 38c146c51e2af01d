package testservices

import (
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"

	"lashfolio/server/internal/jobs"
)

// JobQueue is a queue that no other test uses. Config reaches it through the Proxy.
type JobQueue struct {
	*Proxy

	Config jobs.Config
}

// CreateJobQueue uses the disposable Redis server at TEST_REDIS_URL, or else miniredis.
func CreateJobQueue(t *testing.T) *JobQueue {
	t.Helper()
	redisURL := os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	proxy, proxyURL := startProxy(t, redisURL)
	return &JobQueue{Proxy: proxy, Config: jobs.Config{RedisURL: proxyURL, QueueName: "test-" + uuid.NewString()}}
}
