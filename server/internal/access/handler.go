// Package access registers devices and manages sessions.
package access

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/auth"
	"dayward/internal/groupware"
	"dayward/internal/mail"
)

// Handler implements the device registration and session operations.
type Handler struct {
	Pool              *pgxpool.Pool
	Now               func() time.Time
	Tokens            auth.Tokens
	Groupware         groupware.Client
	DefaultClinicCode string
	Mail              mail.Queue
	RateLimits        RateLimits
}
