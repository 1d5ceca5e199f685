package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/apitest"
)

func TestUUIDsKeepTheirValueInBothDirections(t *testing.T) {
	t.Parallel()
	server, id := apitest.AttachServer(t, "", apitest.CreateEmptyDatabase(t)), uuid.New()

	assert.Equal(t, id.String(), apitest.QueryValue[string](server, `SELECT $1::uuid::text`, id))
	assert.Equal(t, id, apitest.QueryValue[uuid.UUID](server, `SELECT $1::text::uuid`, id.String()))
	assert.Equal(t, []uuid.UUID{id}, apitest.QueryValue[[]uuid.UUID](server, `SELECT $1::uuid[]`, []uuid.UUID{id}))
}

func TestNilUUIDPointerIsNull(t *testing.T) {
	t.Parallel()
	server := apitest.AttachServer(t, "", apitest.CreateEmptyDatabase(t))

	assert.Nil(t, apitest.QueryValue[*uuid.UUID](server, `SELECT $1::uuid`, (*uuid.UUID)(nil)))
}
