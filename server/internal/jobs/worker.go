// Package jobs runs the server's periodic background work on asynq.
//
// A task has no payload. What is due is recorded in PostgreSQL, and each run claims its own rows, so a task may be
// lost, repeated, or enqueued by every replica.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	taskTimeout = 5 * time.Minute
	// workerConcurrency leaves room for the other jobs while runs of one job wait for an unresponsive service.
	workerConcurrency = 8
)

// Config locates the job queue. Deployments that share a Redis database need different queue names.
type Config struct {
	RedisURL  string `env:"REDIS_URL,notEmpty"`
	QueueName string `env:"JOB_QUEUE_NAME" envDefault:"lashfolio"`
}

// Job is an idempotent function that runs once per Interval. A failed run is not retried before the next one.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Worker enqueues and processes jobs.
type Worker struct {
	scheduler *asynq.Scheduler
	server    *asynq.Server
}

// StartWorker starts processing in the background. It succeeds while Redis is down, and connects when Redis is back.
func StartWorker(config Config, jobs []Job, logger *slog.Logger) (*Worker, error) {
	redisOptions, err := asynq.ParseRedisURI(config.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[:password@]host:port[/database]")
	}
	queueLogger := asynqLogger{logger: logger}
	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{Logger: queueLogger, LogLevel: asynq.ErrorLevel})
	server := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency: workerConcurrency,
		Queues:      map[string]int{config.QueueName: 1},
		Logger:      queueLogger,
		LogLevel:    asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})

	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		task := asynq.NewTask(job.Name, nil, asynq.Queue(config.QueueName), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	if err := server.Start(handlers); err != nil {
		return nil, fmt.Errorf("start job server: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start job scheduler: %w", err)
	}
	return &Worker{scheduler: scheduler, server: server}, nil
}

// Stop waits for running jobs, for at most asynq's shutdown timeout, and closes the Redis connections.
func (w *Worker) Stop() {
	w.scheduler.Shutdown()
	w.server.Shutdown()
}
