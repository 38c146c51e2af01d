package api

import (
	"net/http"
	"sync"

	"github.com/google/uuid"

	"lashfolio/server/internal/records"
)

// concurrencyRetrySeconds is the Retry-After of a request past a concurrency limit.
const concurrencyRetrySeconds = "1"

// accountLimiter bounds the total weight of each account's running requests of one kind, on this replica. It refuses
// instead of queueing, because a waiting request would hold a connection and its body.
type accountLimiter struct {
	requestKind string
	maxWeight   int64

	mutex            sync.Mutex
	weightsByAccount map[uuid.UUID]int64
}

type accountLimiters struct {
	pushes, pulls, uploads, exports *accountLimiter
}

func newAccountLimiters() accountLimiters {
	return accountLimiters{
		pushes:  newAccountLimiter("pushes", records.MaxPushBodyBytes),
		pulls:   newAccountLimiter("pulls", records.MaxConcurrentPullCount),
		uploads: newAccountLimiter("uploads", records.MaxConcurrentUploadCount),
		exports: newAccountLimiter("exports", records.MaxConcurrentExportCount),
	}
}

func newAccountLimiter(requestKind string, maxWeight int64) *accountLimiter {
	return &accountLimiter{requestKind: requestKind, maxWeight: maxWeight, weightsByAccount: map[uuid.UUID]int64{}}
}

// limitConcurrency must run after authenticate. DownloadExport has no session, so it calls its limiter itself.
func (h *handler) limitConcurrency(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if limiter, weight := h.limiters.findLimiter(r); limiter != nil {
			release, err := limiter.admitRequest(w, getSession(r).AccountID, weight)
			if err != nil {
				h.writeError(w, r, err)
				return
			}
			defer release()
		}
		next.ServeHTTP(w, r)
	})
}

// findLimiter returns nil for a route without a concurrency limit.
func (l accountLimiters) findLimiter(r *http.Request) (limiter *accountLimiter, weight int64) {
	switch r.Method + " " + getRoutePattern(r) {
	case "POST /sync", "DELETE /clients/{id}":
		return l.pushes, getPushWeight(r.ContentLength)
	case "GET /sync":
		return l.pulls, 1
	case "POST /photos":
		return l.uploads, 1
	default:
		return nil, 0
	}
}

// getPushWeight admits MaxConcurrentPushCount pushes of ordinary size, and fewer large ones.
func getPushWeight(contentLength int64) int64 {
	if contentLength < 0 {
		return records.MaxPushBodyBytes
	}
	return min(max(contentLength, records.MaxPushBodyBytes/records.MaxConcurrentPushCount), records.MaxPushBodyBytes)
}

// admitRequest fails with CodeRateLimited, and sets Retry-After, if weight would take the account past maxWeight.
func (l *accountLimiter) admitRequest(w http.ResponseWriter, accountID uuid.UUID, weight int64) (release func(), err error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.weightsByAccount[accountID]+weight > l.maxWeight {
		w.Header().Set("Retry-After", concurrencyRetrySeconds)
		return nil, records.Errorf(records.CodeRateLimited, "the account has too many running %s; see Retry-After", l.requestKind)
	}
	l.weightsByAccount[accountID] += weight
	return func() { l.releaseWeight(accountID, weight) }, nil
}

func (l *accountLimiter) releaseWeight(accountID uuid.UUID, weight int64) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.weightsByAccount[accountID] -= weight
	if l.weightsByAccount[accountID] == 0 {
		delete(l.weightsByAccount, accountID)
	}
}
