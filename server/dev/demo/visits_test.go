package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/dev/demo"
	"dayward/internal/apitest"
	"dayward/internal/app"
	"dayward/internal/postgres"
)

func TestSeedHasVisitsInEveryStatusAtAnyTime(t *testing.T) {
	t.Parallel()
	for name, now := range map[string]string{
		"after midnight":         "2027-01-12T00:02:00-05:00",
		"closed day, late night": "2027-01-10T23:58:00-05:00",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			config := app.Config{MediaDirectory: t.TempDir(), DatabaseURL: apitest.CreateDatabase(t)}

			require.NoError(t, demo.SeedIfEmpty(t.Context(), config, apitest.ParseTime(now)))

			pool := apitest.Must(postgres.Connect(t.Context(), config.DatabaseURL))
			defer pool.Close()
			var countByStatus map[string]int
			require.NoError(t, pool.QueryRow(t.Context(), `
				SELECT json_object_agg(status, count) FROM (
				  SELECT status, count(*) FROM visits
				  WHERE date = $1 OR (date < $1 AND status <> 'discharged') GROUP BY status) AS counts`, now[:10]).Scan(&countByStatus))
			assert.Equal(t, map[string]int{"expected": 14, "waiting": 3, "in_progress": 2, "discharged": 6}, countByStatus)
		})
	}
}
