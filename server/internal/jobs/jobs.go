// Package jobs runs the server's periodic background work on asynq.
//
// A task has no payload. What is due is recorded in PostgreSQL, and each run claims its own rows, so a task may be
// lost, repeated, or enqueued by every replica.
package jobs

import (
	"context"
	"time"

	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/billing"
	"lashfolio/server/internal/export"
	"lashfolio/server/internal/mail"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/syncer"
)

// Job is an idempotent function that runs once per Interval. A failed run is not retried before the next one.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Queue is the boundary to the job queue.
type Queue interface {
	// StartJobs runs jobs in the background until stopJobs is called.
	StartJobs(jobs []Job) (stopJobs func(), err error)
}

// Services is what the jobs call.
type Services struct {
	Auth    *auth.Service
	Billing *billing.Service
	Export  *export.Service
	Media   *media.Service
	Outbox  *mail.Outbox
	Syncer  *syncer.Service
}

// ListJobs returns every job of the server.
func ListJobs(services Services) []Job {
	return []Job{
		{Name: "send_mail", Interval: 15 * time.Second, Run: services.Outbox.SendDueMessages},
		{Name: "delete_objects", Interval: 30 * time.Second, Run: services.Media.DeleteDueObjects},
		{Name: "check_subscriptions", Interval: time.Minute, Run: services.Billing.CheckDueSubscriptions},
		{Name: "delete_expired_change_ids", Interval: time.Hour, Run: services.Syncer.DeleteExpiredChangeIDs},
		{Name: "delete_expired_sessions", Interval: time.Hour, Run: services.Auth.DeleteExpiredSessions},
		{Name: "delete_expired_export_tokens", Interval: time.Hour, Run: services.Export.DeleteExpiredTokens},
	}
}
