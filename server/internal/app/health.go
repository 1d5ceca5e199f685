package app

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"dayward/internal/apierror"
)

const readinessTimeout = 2 * time.Second

var errNotReady = apierror.New(http.StatusServiceUnavailable, "not_ready", "the database is unreachable")

func serveLiveness(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

func (s *services) serveReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := s.pool.Ping(ctx); err != nil {
		s.writeError(w, r, fmt.Errorf("%w: %w", errNotReady, err))
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
