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

	Config jobs.RedisConfig
}

// CreateJobQueue uses the disposable Redis server at TEST_REDIS_URL, or else miniredis.
func CreateJobQueue(tb testing.TB) *JobQueue {
	tb.Helper()
	redisURL := os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(tb).Addr()
	}
	proxy, proxyURL := startProxy(tb, redisURL)
	return &JobQueue{Proxy: proxy, Config: jobs.RedisConfig{URL: proxyURL, QueueName: "test-" + uuid.NewString()}}
}
