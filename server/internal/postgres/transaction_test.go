package postgres_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/apitest"
	"dayward/internal/postgres"
)

func TestTransactYieldsToDesktopProgramInDeadlock(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	firstID, secondID := clinic.InsertCustomer("First"), clinic.InsertCustomer("Second")
	const appendMemo = `UPDATE customers SET memo = concat(memo, $2::text) WHERE id = $1`
	desktop := apitest.Must(clinic.Pool.Begin(t.Context()))
	apitest.Must(desktop.Exec(t.Context(), appendMemo, secondID, "desktop;"))

	firstRowLocked := make(chan struct{}, 10)
	result := make(chan error)
	go func() {
		result <- postgres.Transact(t.Context(), clinic.Pool, postgres.JobActor, func(tx pgx.Tx) error {
			if _, err := tx.Exec(t.Context(), appendMemo, firstID, "app;"); err != nil {
				return err
			}
			firstRowLocked <- struct{}{}
			_, err := tx.Exec(t.Context(), appendMemo, secondID, "app;")
			return err
		})
	}()
	<-firstRowLocked
	apitest.Must(desktop.Exec(t.Context(), appendMemo, firstID, "desktop;"))
	require.NoError(t, desktop.Commit(t.Context()))

	require.NoError(t, <-result)
	assert.Equal(t, []string{"desktop;app;"}, apitest.QueryValue[[]string](clinic.Server, `SELECT array_agg(DISTINCT memo) FROM customers`))
}
