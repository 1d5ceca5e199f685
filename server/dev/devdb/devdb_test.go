package devdb

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMaintenanceConnectionIgnoresPoolParameters(t *testing.T) {
	server, err := GetServer()
	require.NoError(t, err)
	parameters := server.url.Query()
	parameters.Set("pool_max_conns", "20")
	server.url.RawQuery = parameters.Encode()

	err = server.WithConnection(t.Context(), func(conn *pgx.Conn) error { return conn.Ping(t.Context()) })

	assert.NoError(t, err)
}
