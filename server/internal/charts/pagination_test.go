package charts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/postgres"
)

func TestPagesListEachNoteOnceDespiteEqualTimesAndNewNotes(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.insertNotes(2*postgres.PageSize + 5)
	expectedIDs := apitest.QueryValue[[]uuid.UUID](chart.Server, `SELECT array_agg(id ORDER BY created_at DESC, id DESC) FROM chart_notes`)

	var listedIDs []uuid.UUID
	var cursor *string
	for range 3 {
		page := chart.listNotes(cursor)
		for _, note := range page.Items {
			listedIDs = append(listedIDs, note.ID)
		}
		cursor = page.NextCursor
		chart.createNote("Written between two pages.")
	}

	assert.Equal(t, expectedIDs, listedIDs)
}

func TestFullLastPageHasNoNextCursor(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.insertNotes(postgres.PageSize)

	assert.Nil(t, chart.listNotes(nil).NextCursor)
}

func TestMalformedCursorIsRejected(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	for _, cursor := range []string{"page-2", "2027-01-12T10:00:00Z", "2027-01-12T10:00:00Z_x", "2027-01-12T10:00:00Z_\x00"} {
		response := apitest.Must(chart.user.ListChartNotesWithResponse(t.Context(), chart.customerID, &api.ListChartNotesParams{Cursor: &cursor}))
		apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
	}
}
