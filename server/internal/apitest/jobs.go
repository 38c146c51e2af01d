package apitest

import (
	"slices"
	"sync"

	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/jobs"
)

// manualJobQueue keeps the jobs of the first replica, and runs one only when a test calls RunJob.
type manualJobQueue struct {
	startOnce sync.Once
	started   chan struct{}
	jobs      []jobs.Job
}

func newManualJobQueue() *manualJobQueue {
	return &manualJobQueue{started: make(chan struct{})}
}

func (q *manualJobQueue) StartJobs(serverJobs []jobs.Job) (stopJobs func(), err error) {
	q.startOnce.Do(func() {
		q.jobs = serverJobs
		close(q.started)
	})
	return func() {}, nil
}

// RunJob runs one of the server's jobs to its end, and returns the job's error.
func (s *Server) RunJob(name string) error {
	s.tb.Helper()
	<-s.jobQueue.started
	index := slices.IndexFunc(s.jobQueue.jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqualf(s.tb, -1, index, "no job is named %s", name)
	return s.jobQueue.jobs[index].Run(s.tb.Context())
}
