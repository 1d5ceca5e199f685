package postgres_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/internal/apitest"
)

func TestTimeInJSONIsReadableWhateverTheDatabasesTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.AttachServer(t, "", apitest.CreateEmptyDatabase(t))
	server.Exec(`ALTER DATABASE ` + apitest.QueryValue[string](server, `SELECT current_database()`) + ` SET timezone = 'Asia/Seoul'`)
	server.Pool.Reset()

	// In that year, the zone's offset was +08:27:52.
	row := apitest.QueryValue[struct{ Time time.Time }](server, `SELECT json_build_object('time', timestamptz '1900-01-01 00:00Z')`)

	assert.WithinDuration(t, apitest.ParseTime("1900-01-01T00:00:00Z"), row.Time, 0)
}
