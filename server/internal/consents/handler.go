// Package consents stores consent templates, and the documents that customers sign from them.
package consents

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/objectstore"
)

// Handler implements the consent operations.
type Handler struct {
	Pool    *pgxpool.Pool
	Objects *objectstore.Store
	Now     func() time.Time
}
