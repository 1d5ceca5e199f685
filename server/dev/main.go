// Command dev runs the server with fake services on a database of demo data.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"dayward/dev/demo"
	"dayward/dev/devdb"
	"dayward/dev/fakes"
	"dayward/internal/app"
)

var (
	address           = flag.String("address", "127.0.0.1:8080", "the address to listen on")
	temporaryDatabase = flag.String("temporary-database", "", "use a new database with this name, and drop it on exit")
	startTime         = flag.String("start-time", "", "start the clock at this RFC 3339 time")
	defaultClinicCode = flag.String("default-clinic-code", demo.ClinicCode, "the clinic that a new device joins; if empty, the device asks for a code")
)

func main() {
	var logLevel slog.Level
	flag.TextVar(&logLevel, "log-level", slog.LevelInfo, "the lowest level to log")
	flag.Parse()
	slog.SetLogLoggerLevel(logLevel)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	clock := &fakes.Clock{}
	if *startTime != "" {
		now, err := time.Parse(time.RFC3339, *startTime)
		if err != nil {
			return fmt.Errorf("parse -start-time: %w", err)
		}
		clock.Set(now)
	}
	databaseServer, err := devdb.GetServer()
	if err != nil {
		return err
	}
	databaseName := databaseServer.DatabaseName()
	if *temporaryDatabase != "" {
		databaseName = *temporaryDatabase
	}
	config := app.Config{
		DatabaseURL:       databaseServer.BuildURL(databaseName),
		TokenSecret:       "development-token-secret-0123456789",
		MediaDirectory:    filepath.Join(".media", databaseName),
		DefaultClinicCode: *defaultClinicCode,
	}
	if *temporaryDatabase != "" {
		deleteData := func() error {
			return errors.Join(databaseServer.DropDatabase(context.WithoutCancel(ctx), databaseName), os.RemoveAll(config.MediaDirectory))
		}
		if err := deleteData(); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, deleteData()) }()
	}
	if err := databaseServer.EnsureDatabase(ctx, databaseName, "template0"); err != nil {
		return err
	}
	if err := demo.SeedIfEmpty(ctx, config, clock.Now()); err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}
	listener, err := net.Listen("tcp", *address)
	if err != nil {
		return err
	}
	return app.Run(ctx, config, app.Dependencies{
		Listener:   listener,
		Groupware:  &fakes.FakeGroupwareClient{},
		MailSender: fakes.LoggingMailSender{Logger: slog.Default()},
		Now:        clock.Now,
		Logger:     slog.Default(),
	})
}
