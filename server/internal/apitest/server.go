// Package apitest runs the whole server on a temporary database, and talks to it over HTTP as a device does.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lashfolio/server/dev/fake"
	"lashfolio/server/internal/api"
	"lashfolio/server/internal/app"
	"lashfolio/server/internal/auth"
	"lashfolio/server/internal/mail"
	"lashfolio/server/internal/media"
	"lashfolio/server/internal/pages"
	"lashfolio/server/internal/postgres"
	"lashfolio/server/internal/postgres/postgrestest"
	"lashfolio/server/internal/testservices"
)

// Option changes a server's settings or fakes before it starts.
type Option func(config *app.Config, dependencies *app.Dependencies)

// Server is one running replica. Its Client sends requests without a session.
type Server struct {
	*Client
	Config app.Config
	Clock  *Clock
	Bucket *testservices.Bucket
	SMTP   *testservices.SMTPServer
	// Pool reaches the server's database directly, for setup and assertions that the API does not offer.
	Pool *pgxpool.Pool
	// Stop shuts the replica down and waits for it. It also runs when the test ends.
	Stop func()

	dependencies app.Dependencies
	jobQueue     *manualJobQueue
}

// StartServer starts a server on a new database.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	databaseURL := postgrestest.CreateDatabase(tb)
	pool, err := pgxpool.New(tb.Context(), databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)

	bucket := testservices.CreateBucket(tb)
	smtpServer := testservices.StartSMTPServer(tb)
	mailer, err := mail.NewSMTPMailer(smtpServer.Config)
	require.NoError(tb, err)
	jobQueue := newManualJobQueue()

	clock := &Clock{}
	server := &Server{
		Clock:    clock,
		Pool:     pool,
		Bucket:   bucket,
		SMTP:     smtpServer,
		jobQueue: jobQueue,
		Config: app.Config{
			Database: postgres.Config{URL: databaseURL, MaxConnections: 4},
			Auth:     auth.Config{SessionSecret: "a session secret of at least 32 bytes"},
			API:      api.Config{AddressRequestsPerMinute: 1_000_000, AccountRequestsPerMinute: 1_000_000},
			Pages:    pages.Config{SupportEmail: "support@example.com"},
		},
		dependencies: app.Dependencies{
			IdentityVerifier: fake.IdentityVerifier{},
			ReceiptVerifiers: fake.NewReceiptVerifiers(clock.Now),
			ObjectStorage:    media.NewS3Storage(bucket.Config),
			Mailer:           mailer,
			JobQueue:         jobQueue,
			Logger:           slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
			Now:              clock.Now,
		},
	}
	for _, applyOption := range options {
		applyOption(&server.Config, &server.dependencies)
	}
	server.startApp(tb)
	return server
}

// StartReplica starts another server with the same database, clock and fakes.
func (s *Server) StartReplica() *Server {
	s.tb.Helper()
	replica := *s
	replica.startApp(s.tb)
	return &replica
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.tb.Helper()
	var rowCount int
	require.NoError(s.tb, s.Pool.QueryRow(s.tb.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// CountRecords returns the number of records and tombstones of entity, in all accounts.
func (s *Server) CountRecords(entity string) int {
	s.tb.Helper()
	return s.CountRows("records WHERE entity = '" + entity + "'")
}

// SetPro changes the Pro status of the device's account without a purchase.
func (s *Server) SetPro(device *Device, isPro bool) {
	s.tb.Helper()
	s.RunStatement("UPDATE accounts SET is_pro = $2 WHERE id = $1", device.User.AccountID, isPro)
}

// SignInAsPro is SignIn for an account without the free limits.
func (s *Server) SignInAsPro(subject string) *Device {
	s.tb.Helper()
	device := s.SignIn(subject)
	s.SetPro(device, true)
	return device
}

// RunStatement runs SQL on the server's database, and fails the test on an error.
func (s *Server) RunStatement(sql string, args ...any) {
	s.tb.Helper()
	_, err := s.Pool.Exec(s.tb.Context(), sql, args...)
	require.NoError(s.tb, err)
}

func (s *Server) startApp(tb testing.TB) {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	s.Client = NewClient(tb, "http://"+listener.Addr().String())

	ctx, cancel := context.WithCancel(context.WithoutCancel(tb.Context()))
	runErrors := make(chan error, 1)
	go func() { runErrors <- app.Run(ctx, listener, s.Config, s.dependencies) }()
	s.Stop = sync.OnceFunc(func() {
		// Shutdown waits 5 seconds for a connection that was dialed and never used.
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-runErrors)
	})
	tb.Cleanup(s.Stop)
}
