package apitest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dayward/dev/devdb"
	"dayward/internal/postgres"
	"dayward/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := ensureTemplate()
	require.NoError(t, err)
	return cloneDatabase(t, template)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, template string) string {
	t.Helper()
	server := Must(devdb.GetServer())
	name := "dayward_test_" + strings.ToLower(rand.Text())
	require.NoError(t, server.EnsureDatabase(t.Context(), name, template))
	t.Cleanup(func() { require.NoError(t, server.DropDatabase(context.Background(), name)) })
	return server.BuildURL(name)
}

// ensureTemplate returns a migrated database, named after the migrations' hash so that runs share it.
var ensureTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	server := Must(devdb.GetServer())
	hash := sha256.New()
	for _, path := range Must(fs.Glob(migrations.Files, "*.sql")) {
		hash.Write(Must(migrations.Files.ReadFile(path)))
	}
	name := fmt.Sprintf("dayward_template_%x", hash.Sum(nil)[:6])

	// Packages are tested in separate processes; the lock lets one of them build the template.
	return name, server.WithConnection(ctx, func(conn *pgx.Conn) error {
		if _, err := conn.Exec(ctx, `SELECT pg_advisory_lock(hashtext($1))`, name); err != nil {
			return err
		}
		var exists bool
		if err := conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists); err != nil || exists {
			return err
		}
		if err := createMigratedDatabase(ctx, server, name+"_partial"); err != nil {
			return err
		}
		_, err := conn.Exec(ctx, fmt.Sprintf(`ALTER DATABASE %s_partial RENAME TO %[1]s`, name))
		return err
	})
})

func createMigratedDatabase(ctx context.Context, server devdb.Server, name string) error {
	if err := server.DropDatabase(ctx, name); err != nil {
		return err
	}
	if err := server.EnsureDatabase(ctx, name, "template0"); err != nil {
		return err
	}
	pool, err := postgres.Connect(ctx, server.BuildURL(name))
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.Migrate(ctx, pool)
}
