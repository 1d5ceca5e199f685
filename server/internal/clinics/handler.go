// Package clinics manages a clinic's staff and settings.
package clinics

import "github.com/jackc/pgx/v5/pgxpool"

// Handler implements the staff, room and procedure type operations.
type Handler struct {
	Pool *pgxpool.Pool
}
