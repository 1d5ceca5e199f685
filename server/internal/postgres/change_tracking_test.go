package postgres_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/apitest"
	"dayward/internal/postgres"
)

const lastAuditRow = ` FROM audit_log WHERE entity = 'customer' ORDER BY id DESC LIMIT 1`

func TestUpdatedAtAdvancesWithinOneTransaction(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertCustomer("Mira Holt")
	var first, second time.Time

	require.NoError(t, pgx.BeginFunc(t.Context(), clinic.Pool, func(tx pgx.Tx) error {
		const update = `UPDATE customers SET updated_at = now() RETURNING updated_at`
		require.NoError(t, tx.QueryRow(t.Context(), update).Scan(&first))
		return tx.QueryRow(t.Context(), update).Scan(&second)
	}))

	assert.Greater(t, second, first)
}

func TestUpdateWithOlderUpdatedAtIsRejected(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertCustomer("Mira Holt")

	_, err := clinic.Pool.Exec(t.Context(), `UPDATE customers SET phone = '1', updated_at = now() - interval '1 hour'`)

	assert.ErrorContains(t, err, "older than the stored value")
}

func TestAuditLogNamesChangedColumns(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertCustomer("Mira Holt")

	clinic.Exec(`UPDATE customers SET phone = '555-0123', name = name`)

	assert.Equal(t, []string{"phone"}, apitest.QueryValue[[]string](clinic.Server, `SELECT changed_columns`+lastAuditRow))
}

func TestAuditLogRecordsActorOfTransaction(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertCustomer("Mira Holt")
	staffID := clinic.GetStaffID(apitest.Nurse)

	require.NoError(t, postgres.Transact(t.Context(), clinic.Pool, postgres.NewAppActor(staffID, uuid.Nil), func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), `UPDATE customers SET phone = '555-0123'`)
		return err
	}))

	assert.Equal(t, staffID, apitest.QueryValue[uuid.UUID](clinic.Server, `SELECT staff_id`+lastAuditRow))
}

func TestActorDoesNotOutliveItsTransaction(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	require.NoError(t, postgres.Transact(t.Context(), clinic.Pool, postgres.JobActor, func(pgx.Tx) error { return nil }))

	clinic.InsertCustomer("Mira Holt")

	assert.Equal(t, "desktop", apitest.QueryValue[string](clinic.Server, `SELECT source`+lastAuditRow))
}
