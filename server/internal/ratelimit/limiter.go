// Package ratelimit limits attempts per key, in the memory of one server process.
package ratelimit

import (
	"maps"
	"net/http"
	"sync"
	"time"

	"dayward/internal/apierror"
)

// ErrRateLimited means that the key has no attempt left in its window.
var ErrRateLimited = apierror.New(http.StatusTooManyRequests, "rate_limited", "too many attempts; retry later")

type counter struct {
	attemptCount int
	expiresAt    time.Time
}

// Limiter allows maxAttempts per key within a window that starts at the key's first attempt.
type Limiter struct {
	maxAttempts int
	window      time.Duration
	now         func() time.Time

	mutex       sync.Mutex
	counters    map[string]*counter
	nextPruneAt time.Time
}

// New returns a limiter that is safe for concurrent use.
func New(maxAttempts int, window time.Duration, now func() time.Time) *Limiter {
	return &Limiter{maxAttempts: maxAttempts, window: window, now: now, counters: map[string]*counter{}}
}

// ConsumeAttempt counts an attempt for key, or returns ErrRateLimited. To limit only failures,
// call it before the check, so that concurrent attempts count, and RefundAttempt on success.
func (l *Limiter) ConsumeAttempt(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.now()
	if now.After(l.nextPruneAt) {
		maps.DeleteFunc(l.counters, func(_ string, c *counter) bool { return now.After(c.expiresAt) })
		l.nextPruneAt = now.Add(l.window)
	}
	current := l.counters[key]
	if current == nil || now.After(current.expiresAt) {
		current = &counter{expiresAt: now.Add(l.window)}
		l.counters[key] = current
	}
	if current.attemptCount >= l.maxAttempts {
		return ErrRateLimited
	}
	current.attemptCount++
	return nil
}

// RefundAttempt reverses one successful ConsumeAttempt for key.
func (l *Limiter) RefundAttempt(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if current := l.counters[key]; current != nil && current.attemptCount > 1 {
		current.attemptCount--
	} else {
		delete(l.counters, key)
	}
}
