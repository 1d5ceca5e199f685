// Package devdb creates and drops the databases that development and tests use.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const defaultURL = "postgres://localhost:5432/dayward_dev"

// Server is the PostgreSQL server that DATABASE_URL names.
type Server struct {
	url *url.URL
}

// GetServer reads DATABASE_URL, or uses the development default.
func GetServer() (Server, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || parsed.Scheme == "" {
		return Server{}, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	return Server{url: parsed}, nil
}

// DatabaseName is the database that DATABASE_URL names.
func (s Server) DatabaseName() string { return strings.TrimPrefix(s.url.Path, "/") }

// BuildURL returns the URL of another database on the server.
func (s Server) BuildURL(name string) string {
	databaseURL := *s.url
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// WithConnection runs use on a connection to the maintenance database.
func (s Server) WithConnection(ctx context.Context, use func(*pgx.Conn) error) error {
	// The pool's parser removes parameters such as pool_max_conns, which PostgreSQL would reject.
	config, err := pgxpool.ParseConfig(s.BuildURL("postgres"))
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	conn, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("cannot connect to PostgreSQL at %s; start it or set DATABASE_URL (%s)", s.url.Host, cause)
	}
	return errors.Join(use(conn), conn.Close(ctx))
}

// EnsureDatabase creates the database from template unless it exists.
func (s Server) EnsureDatabase(ctx context.Context, name, template string) error {
	return s.WithConnection(ctx, func(conn *pgx.Conn) error {
		var exists bool
		if err := conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists); err != nil || exists {
			return err
		}
		_, err := conn.Exec(ctx, `CREATE DATABASE `+pgx.Identifier{name}.Sanitize()+` TEMPLATE `+pgx.Identifier{template}.Sanitize())
		return err
	})
}

// DropDatabase drops the database, if it exists, and ends its connections.
func (s Server) DropDatabase(ctx context.Context, name string) error {
	return s.WithConnection(ctx, func(conn *pgx.Conn) error {
		_, err := conn.Exec(ctx, `DROP DATABASE IF EXISTS `+pgx.Identifier{name}.Sanitize()+` WITH (FORCE)`)
		return err
	})
}
