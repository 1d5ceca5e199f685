package charts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func (c chart) listVersionBodies(noteID uuid.UUID) (bodies []string) {
	response := apitest.Must(c.user.ListChartNoteVersionsWithResponse(c.t.Context(), noteID, nil))
	apitest.RequireStatus(c.t, response, http.StatusOK)
	for _, version := range response.JSON200.Items {
		bodies = append(bodies, version.Body)
	}
	return bodies
}

func TestCreateNoteRecordsAuthorAndServerTime(t *testing.T) {
	t.Parallel()
	note := startChart(t).createNote("Healing well.")

	assert.Equal(t, "Dr. Hana Seo", note.AuthorName)
	assert.WithinDuration(t, apitest.StartTime, note.CreatedAt, time.Minute)
}

func TestCreateNoteRetryStoresOneNote(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("Healing well.")

	retry := chart.postNote(chart.user, api.NewChartNote{ID: note.ID, Body: note.Body})

	apitest.RequireStatus(t, retry, http.StatusCreated)
	assert.Equal(t, []api.ChartNote{note}, chart.listNotes(nil).Items)
}

func TestCreateNoteIsForbiddenToCoordinator(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	response := chart.postNote(chart.SignIn(apitest.Coordinator), api.NewChartNote{ID: uuid.New(), Body: "Healing well."})

	apitest.RequireError(t, response, http.StatusForbidden, "forbidden")
}

func TestCreateNoteRejectsBlankBody(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	response := chart.postNote(chart.user, api.NewChartNote{ID: uuid.New(), Body: " \n"})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
}

func TestAuthorEditsNoteJustBefore24Hours(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("Left cheek.")
	chart.Clock.Set(note.CreatedAt.Add(24*time.Hour - time.Minute))

	response := chart.putNote(chart.SignIn(apitest.Director), note, "Right cheek.")

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, "Right cheek.", response.JSON200.Body)
}

func TestAuthorCannotEditNoteAfter24Hours(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("Left cheek.")
	chart.Clock.Set(note.CreatedAt.Add(24 * time.Hour))

	response := chart.putNote(chart.SignIn(apitest.Director), note, "Right cheek.")

	apitest.RequireError(t, response, http.StatusConflict, "note_edit_period_ended")
}

func TestAdminCannotEditAnotherAuthorsNote(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	response := chart.putNote(chart.SignIn(apitest.Admin), chart.createNote("Left cheek."), "Right cheek.")

	apitest.RequireError(t, response, http.StatusForbidden, "not_note_author")
}

func TestEditNoteIsStaleAfterDesktopWrite(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("Left cheek.")
	chart.Exec(`UPDATE chart_notes SET body = 'Both cheeks.' WHERE id = $1`, note.ID)

	apitest.RequireError(t, chart.putNote(chart.user, note, "Right cheek."), http.StatusConflict, "stale")
}

func TestEditsKeepEarlierVersionsNewestFirst(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := *chart.putNote(chart.user, chart.createNote("First."), "Second.").JSON200

	chart.putNote(chart.user, note, "Third.")

	assert.Equal(t, []string{"Second.", "First."}, chart.listVersionBodies(note.ID))
}

func TestDesktopEditKeepsVersionAndSetsEditedAt(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("First.")

	chart.Exec(`UPDATE chart_notes SET body = 'Second.' WHERE id = $1`, note.ID)

	assert.Equal(t, []string{"First."}, chart.listVersionBodies(note.ID))
	assert.NotNil(t, chart.listNotes(nil).Items[0].EditedAt)
}

func TestEditWithSameBodyChangesNothing(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("First.")

	assert.Equal(t, &note, chart.putNote(chart.user, note, "First. ").JSON200)
}

func TestAddendumIsLinkedInBothDirections(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	original := chart.createNote("Sent for histology.")

	chart.postNote(chart.SignIn(apitest.Nurse), api.NewChartNote{ID: uuid.New(), Body: "Benign.", AddendumToID: &original.ID})

	notes := chart.listNotes(nil).Items
	require.Len(t, notes, 2)
	assert.Equal(t, original.ID, notes[0].AddendumTo.ID)
	assert.Equal(t, 1, notes[1].AddendumCount)
}

func TestAddendumRejectsAnotherCustomersNote(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	original := chart.createNote("Sent for histology.")
	chart.customerID = chart.InsertCustomer("Owen Price")

	response := chart.postNote(chart.user, api.NewChartNote{ID: uuid.New(), Body: "Benign.", AddendumToID: &original.ID})

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}
