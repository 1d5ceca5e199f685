// Package pins sets and checks the PINs that unlock a signed-in device.
package pins

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/groupware"
	"dayward/internal/ratelimit"
)

const (
	maxPasswordFailures   = 10
	passwordFailureWindow = 5 * time.Minute
)

// Handler implements the PIN operations.
type Handler struct {
	pool            *pgxpool.Pool
	groupware       groupware.Client
	passwordLimiter *ratelimit.Limiter
}

// NewHandler returns a Handler whose rate limit reads the time from now.
func NewHandler(pool *pgxpool.Pool, groupwareClient groupware.Client, now func() time.Time) *Handler {
	return &Handler{
		pool:            pool,
		groupware:       groupwareClient,
		passwordLimiter: ratelimit.New(maxPasswordFailures, passwordFailureWindow, now),
	}
}
