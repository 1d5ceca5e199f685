package app

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"time"
)

const requestIDHeader = "X-Request-Id"

// logRequests gives each request an ID and logs its outcome. It logs the route pattern and not
// the URL, whose query may hold a customer's name.
func (s *services) logRequests(mux http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		requestID := rand.Text()
		w.Header().Set(requestIDHeader, requestID)
		recorder := &statusRecorder{ResponseWriter: w, status: http.StatusOK}

		mux.ServeHTTP(recorder, r)

		s.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("request_id", requestID),
			slog.String("route", r.Pattern),
			slog.Int("status", recorder.status),
			slog.Float64("duration_ms", float64(time.Since(startedAt).Microseconds())/1000))
	})
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

// Unwrap lets the WebSocket handler hijack the connection.
func (r *statusRecorder) Unwrap() http.ResponseWriter { return r.ResponseWriter }
