// Package app wires the feature packages into a running server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"
	_ "time/tzdata" // Clinic time zones must resolve on hosts without a zone database.

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"dayward/internal/auth"
	"dayward/internal/groupware"
	"dayward/internal/mail"
	"dayward/internal/objectstore"
	"dayward/internal/postgres"
	"dayward/internal/stream"
)

const (
	shutdownTimeout   = 15 * time.Second
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 150 * time.Second // Above the app's 120 s upload timeout.
	idleTimeout       = 2 * time.Minute
)

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	Listener   net.Listener
	Groupware  groupware.Client
	MailSender mail.Sender
	Now        func() time.Time
	Logger     *slog.Logger
	// QueryTracer observes every SQL statement. It may be nil.
	QueryTracer pgx.QueryTracer
}

// services are the shared resources that handlers and workers are built from.
type services struct {
	Dependencies
	config    Config
	pool      *pgxpool.Pool
	relayPool *pgxpool.Pool
	objects   *objectstore.Store
	tokens    auth.Tokens
	hub       *stream.Hub
	jobs      *river.Client[pgx.Tx]
}

// Run migrates the database and serves until ctx ends, then finishes requests and jobs in progress.
func Run(ctx context.Context, config Config, dependencies Dependencies) error {
	pool, err := postgres.ConnectWithTracer(ctx, config.DatabaseURL, dependencies.QueryTracer)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	relayPool, err := postgres.NewSingleConnectionPool(ctx, pool)
	if err != nil {
		return err
	}
	defer relayPool.Close()
	objects, err := objectstore.Open(config.MediaDirectory)
	if err != nil {
		return err
	}
	defer objects.Close()

	s := &services{
		Dependencies: dependencies,
		config:       config,
		pool:         pool,
		relayPool:    relayPool,
		objects:      objects,
		tokens:       auth.Tokens{Secret: []byte(config.TokenSecret), Now: dependencies.Now},
		hub:          &stream.Hub{},
	}
	if s.jobs, err = s.newJobClient(); err != nil {
		return fmt.Errorf("create the job client: %w", err)
	}
	return s.serve(ctx)
}

func (s *services) serve(ctx context.Context) error {
	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	handler, err := s.newHTTPHandler(ctx.Done())
	if err != nil {
		return err
	}
	// Cancelling River's context would abort running jobs; Stop lets them finish.
	if err := s.jobs.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start the job client: %w", err)
	}
	listener := &stream.Listener{RequestPool: s.pool, RelayPool: s.relayPool, Hub: s.hub, Logger: s.Logger}
	background.Go(func() { listener.Listen(ctx) })

	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout}
	serveResult := make(chan error, 1)
	background.Go(func() { serveResult <- server.Serve(s.Listener) })
	s.Logger.Info("server started", "url", "http://"+s.Listener.Addr().String())

	select {
	case err = <-serveResult:
	case <-ctx.Done():
	}
	shutdownCtx, cancelShutdown := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancelShutdown()
	return errors.Join(err, server.Shutdown(shutdownCtx), s.jobs.Stop(shutdownCtx))
}
