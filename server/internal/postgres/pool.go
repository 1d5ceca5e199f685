// Package postgres holds the connection pool, migrations, transactions and row helpers.
package postgres

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// minDefaultPoolSize raises pgx's default of one connection per core. A connection that waits for
// a commit or a lock uses no core, and reads must not queue behind a few of those.
const minDefaultPoolSize = 10

// Connect opens a pool and verifies that the database is reachable.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	return ConnectWithTracer(ctx, databaseURL, nil)
}

// ConnectWithTracer is Connect with a tracer, which may be nil, on every connection.
func ConnectWithTracer(ctx context.Context, databaseURL string, tracer pgx.QueryTracer) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = max(config.MaxConns, minDefaultPoolSize)
	}
	config.ConnConfig.Tracer = tracer
	// The default of 4 assumes spinning disks and makes the planner scan whole tables in joins.
	config.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// JSON built in SQL uses this zone, and a historical offset with seconds is not valid RFC 3339.
	config.ConnConfig.RuntimeParams["timezone"] = "UTC"
	config.AfterConnect = func(_ context.Context, conn *pgx.Conn) error {
		conn.TypeMap().RegisterType(&pgtype.Type{
			Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// NewSingleConnectionPool returns a separate pool with the settings of template, which connects on first use.
func NewSingleConnectionPool(ctx context.Context, template *pgxpool.Pool) (*pgxpool.Pool, error) {
	config := template.Config()
	config.MaxConns, config.MinConns, config.MinIdleConns = 1, 0, 0
	return pgxpool.NewWithConfig(ctx, config)
}
