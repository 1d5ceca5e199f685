package fakes

import (
	"sync/atomic"
	"time"
)

// Clock runs at real speed from a chosen time. The zero value returns the system time.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) { c.offset.Store(int64(time.Until(now))) }

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
