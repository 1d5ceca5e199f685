package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/ratelimit"
)

func TestLimiterRefusesAttemptsAboveTheMaximum(t *testing.T) {
	limiter := ratelimit.New(2, time.Minute, time.Now)
	require.NoError(t, limiter.ConsumeAttempt("a"))
	require.NoError(t, limiter.ConsumeAttempt("a"))

	assert.ErrorIs(t, limiter.ConsumeAttempt("a"), ratelimit.ErrRateLimited)
}

func TestLimiterCountsEachKeySeparately(t *testing.T) {
	limiter := ratelimit.New(1, time.Minute, time.Now)
	require.NoError(t, limiter.ConsumeAttempt("a"))

	assert.NoError(t, limiter.ConsumeAttempt("b"))
}

func TestLimiterAllowsAttemptsAfterTheWindow(t *testing.T) {
	now := time.Now()
	limiter := ratelimit.New(1, time.Minute, func() time.Time { return now })
	require.NoError(t, limiter.ConsumeAttempt("a"))

	now = now.Add(time.Minute + time.Second)

	assert.NoError(t, limiter.ConsumeAttempt("a"))
}

func TestRefundRestoresOnlyOneAttempt(t *testing.T) {
	limiter := ratelimit.New(2, time.Minute, time.Now)
	require.NoError(t, limiter.ConsumeAttempt("a"))
	require.NoError(t, limiter.ConsumeAttempt("a"))

	limiter.RefundAttempt("a")

	require.NoError(t, limiter.ConsumeAttempt("a"))
	assert.ErrorIs(t, limiter.ConsumeAttempt("a"), ratelimit.ErrRateLimited)
}
