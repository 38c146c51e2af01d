package apitest

import (
	"sync/atomic"
	"time"
)

var startTime = time.Date(2026, time.September, 14, 12, 0, 0, 0, time.UTC)

// Clock is the server's clock. It starts at 2026-09-14T12:00:00Z and moves only through Advance.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return startTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}
