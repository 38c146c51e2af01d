package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/jobs"
	"lashfolio/server/internal/testservices"
)

// countingWriter counts log lines, which slog writes one at a time.
type countingWriter struct {
	lineCount atomic.Int64
}

func (w *countingWriter) Write(line []byte) (int, error) {
	w.lineCount.Add(1)
	return len(line), nil
}

// startCountingJob runs a job that returns result once a second.
func startCountingJob(t *testing.T, config jobs.RedisConfig, result error) (runCount, logLineCount *atomic.Int64) {
	t.Helper()
	runCount = &atomic.Int64{}
	job := jobs.Job{Name: "count_runs", Interval: time.Second, Run: func(context.Context) error {
		runCount.Add(1)
		return result
	}}
	logOutput := &countingWriter{}
	queue, err := jobs.NewRedisQueue(config, slog.New(slog.NewTextHandler(logOutput, nil)))
	require.NoError(t, err)
	stopJobs, err := queue.StartJobs([]jobs.Job{job})
	require.NoError(t, err)
	t.Cleanup(stopJobs)
	return runCount, &logOutput.lineCount
}

func waitForCount(t *testing.T, counter *atomic.Int64, expectedCount int64) {
	t.Helper()
	require.Eventually(t, func() bool { return counter.Load() >= expectedCount }, 30*time.Second, 20*time.Millisecond)
}

func TestRedisQueueRunsJobRepeatedly(t *testing.T) {
	t.Parallel()

	runCount, _ := startCountingJob(t, testservices.CreateJobQueue(t).Config, nil)

	waitForCount(t, runCount, 2)
}

func TestRedisQueueRunsJobAgainAfterFailure(t *testing.T) {
	t.Parallel()

	runCount, _ := startCountingJob(t, testservices.CreateJobQueue(t).Config, errors.New("connection refused"))

	waitForCount(t, runCount, 2)
}

func TestRedisQueueLogsFailedRun(t *testing.T) {
	t.Parallel()

	_, logLineCount := startCountingJob(t, testservices.CreateJobQueue(t).Config, errors.New("connection refused"))

	waitForCount(t, logLineCount, 1)
}

func TestRedisQueueStartsDuringRedisOutage(t *testing.T) {
	t.Parallel()
	queue := testservices.CreateJobQueue(t)
	queue.StartOutage()
	runCount, logLineCount := startCountingJob(t, queue.Config, nil)
	waitForCount(t, logLineCount, 1)

	queue.EndOutage()

	waitForCount(t, runCount, 1)
}

func TestRedisQueueResumesAfterRedisOutage(t *testing.T) {
	t.Parallel()
	queue := testservices.CreateJobQueue(t)
	runCount, logLineCount := startCountingJob(t, queue.Config, nil)
	waitForCount(t, runCount, 1)
	queue.StartOutage()
	waitForCount(t, logLineCount, 1)
	runCountDuringOutage := runCount.Load()

	queue.EndOutage()

	waitForCount(t, runCount, runCountDuringOutage+1)
}

func TestRedisQueueAuthenticatesWithUserName(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.RequireUserAuth("lashfolio", "hunter2")
	config := jobs.RedisConfig{URL: "redis://lashfolio:hunter2@" + redisServer.Addr(), QueueName: "test"}

	runCount, _ := startCountingJob(t, config, nil)

	waitForCount(t, runCount, 1)
}

func TestNewRedisQueueErrorOmitsRedisPassword(t *testing.T) {
	t.Parallel()

	_, err := jobs.NewRedisQueue(jobs.RedisConfig{URL: "redis://:hunter2@invalid host"}, slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
