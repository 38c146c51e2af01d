package postgrestest

import (
	"context"
	"errors"
	"os"
	"sync"

	"github.com/jackc/pgx/v5"

	"lashfolio/server/dev/database"
)

// databasePool passes the database of a finished test to the next one, because DROP DATABASE waits for a checkpoint
// that takes longer than most tests. The last running test drops them all.
type databasePool struct {
	mutex         sync.Mutex
	acquiredCount int
	idleURLs      []string
}

var sharedPool databasePool

// acquireDatabase returns the URL of an empty database.
func (p *databasePool) acquireDatabase(ctx context.Context) (string, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleURLs) == 0 {
		databaseURL, err := database.CreateTemporary(ctx, os.Getenv("DATABASE_URL"))
		if err != nil {
			return "", err
		}
		p.idleURLs = append(p.idleURLs, databaseURL)
	}
	databaseURL := p.idleURLs[0]
	p.idleURLs = p.idleURLs[1:]
	p.acquiredCount++
	return databaseURL, nil
}

func (p *databasePool) releaseDatabase(ctx context.Context, databaseURL string) error {
	err := clearDatabase(ctx, databaseURL)

	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleURLs = append(p.idleURLs, databaseURL)
	p.acquiredCount--
	if p.acquiredCount == 0 {
		for _, idleURL := range p.idleURLs {
			err = errors.Join(err, database.Drop(ctx, idleURL))
		}
		p.idleURLs = nil
	}
	return err
}

func clearDatabase(ctx context.Context, databaseURL string) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	return errors.Join(err, conn.Close(ctx))
}
