// Package apitest runs the real server on a temporary database, for tests that call it over HTTP.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"dayward/dev/fakes"
	"dayward/internal/app"
	"dayward/internal/postgres"
)

// StartTime is where each server's clock starts: Tuesday 10:42 in the clinics' time zone.
var StartTime = ParseTime("2027-01-12T10:42:00-05:00")

// Server is a running server and the means to control it.
type Server struct {
	URL       string
	Config    app.Config
	Clock     *fakes.Clock
	Groupware *fakes.FakeGroupwareClient
	// Pool connects to the database directly, as the desktop program does.
	Pool *pgxpool.Pool
	t    testing.TB
}

// Option changes a server's configuration or dependencies before it starts.
type Option func(*app.Config, *app.Dependencies)

// StartServer runs a server until the test ends.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener := Must(net.Listen("tcp", "127.0.0.1:0"))
	server := &Server{
		URL:       "http://" + listener.Addr().String(),
		Config:    app.Config{DatabaseURL: CreateDatabase(t), TokenSecret: "test-token-secret", MediaDirectory: t.TempDir()},
		Clock:     &fakes.Clock{},
		Groupware: &fakes.FakeGroupwareClient{},
		t:         t,
	}
	server.Clock.Set(StartTime)
	dependencies := app.Dependencies{
		Listener:   listener,
		Groupware:  server.Groupware,
		MailSender: fakes.LoggingMailSender{Logger: slog.New(slog.DiscardHandler)},
		Now:        server.Clock.Now,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
	}
	for _, option := range options {
		option(&server.Config, &dependencies)
	}
	server.Pool = Must(postgres.Connect(t.Context(), server.Config.DatabaseURL))
	t.Cleanup(server.Pool.Close)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() {
		result <- app.Run(ctx, server.Config, dependencies)
		_ = listener.Close() // Fails waiting requests if Run ended during start-up.
	}()
	t.Cleanup(func() {
		cancel()
		require.NoError(t, <-result)
	})
	waitUntilServing(t, server.URL)
	return server
}

// Exec runs SQL as the desktop program would.
func (s *Server) Exec(sql string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, args...)
	require.NoError(s.t, err)
}

// QueryValue returns the single value that sql selects.
func QueryValue[T any](s *Server, sql string, args ...any) (value T) {
	s.t.Helper()
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), sql, args...).Scan(&value))
	return value
}
