package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/hibiken/asynq"
)

const (
	taskTimeout = 2 * time.Minute
	// workerCount leaves room for the other jobs while runs of one job wait for an unresponsive service.
	workerCount = 16
)

// RedisConfig locates the job queue. Deployments that share a Redis database need different queue names.
type RedisConfig struct {
	URL       string `env:"REDIS_URL,notEmpty"`
	QueueName string `env:"REDIS_QUEUE_NAME" envDefault:"lashfolio"`
}

// RedisQueue is the Queue on asynq.
type RedisQueue struct {
	connectionOptions asynq.RedisConnOpt
	name              string
	logger            *slog.Logger
}

// NewRedisQueue validates config. It opens no connection.
func NewRedisQueue(config RedisConfig, logger *slog.Logger) (*RedisQueue, error) {
	connectionOptions, err := parseRedisURL(config.URL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[[user]:password@]host:port[/database]")
	}
	return &RedisQueue{connectionOptions: connectionOptions, name: config.QueueName, logger: logger}, nil
}

// parseRedisURL adds the user name, which asynq's parser drops.
func parseRedisURL(redisURL string) (asynq.RedisConnOpt, error) {
	parsedURL, err := url.Parse(redisURL)
	if err != nil {
		return nil, err
	}
	options, err := asynq.ParseRedisURI(redisURL)
	if clientOptions, ok := options.(asynq.RedisClientOpt); ok {
		clientOptions.Username = parsedURL.User.Username()
		return clientOptions, err
	}
	return options, err
}

// StartJobs succeeds while Redis is down, and the jobs start when it is back. stopJobs waits briefly for running jobs.
func (q *RedisQueue) StartJobs(jobs []Job) (stopJobs func(), err error) {
	logger := asynqLogger{logger: q.logger}
	scheduler := asynq.NewScheduler(q.connectionOptions, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.ErrorLevel})
	server := asynq.NewServer(q.connectionOptions, asynq.Config{
		Concurrency:  workerCount,
		Queues:       map[string]int{q.name: 1},
		Logger:       logger,
		LogLevel:     asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(q.logFailure),
	})

	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		task := asynq.NewTask(job.Name, nil, asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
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
	return func() {
		scheduler.Shutdown()
		server.Shutdown()
	}, nil
}

func (q *RedisQueue) logFailure(ctx context.Context, task *asynq.Task, err error) {
	q.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
}
