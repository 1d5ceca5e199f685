package charts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// chart is one customer of a new clinic, opened by the director.
type chart struct {
	*apitest.Clinic
	t          *testing.T
	customerID uuid.UUID
	user       *apitest.User
}

func startChart(t *testing.T) chart {
	t.Helper()
	clinic := apitest.StartClinic(t)
	return chart{Clinic: clinic, t: t, customerID: clinic.InsertCustomer("Mira Holt"), user: clinic.SignIn(apitest.Director)}
}

func (c chart) postNote(user *apitest.User, body api.NewChartNote) *api.CreateChartNoteResponse {
	return apitest.Must(user.CreateChartNoteWithResponse(c.t.Context(), c.customerID, body))
}

func (c chart) createNote(body string) api.ChartNote {
	c.t.Helper()
	response := c.postNote(c.user, api.NewChartNote{ID: uuid.New(), Body: body})
	apitest.RequireStatus(c.t, response, http.StatusCreated)
	return *response.JSON201
}

func (c chart) putNote(user *apitest.User, note api.ChartNote, body string) *api.UpdateChartNoteResponse {
	return apitest.Must(user.UpdateChartNoteWithResponse(c.t.Context(), note.ID,
		&api.UpdateChartNoteParams{IfUnmodifiedSince: note.UpdatedAt}, api.ChartNoteDetails{Body: body}))
}

func (c chart) listNotes(cursor *string) api.ChartNotePage {
	c.t.Helper()
	response := apitest.Must(c.user.ListChartNotesWithResponse(c.t.Context(), c.customerID, &api.ListChartNotesParams{Cursor: cursor}))
	apitest.RequireStatus(c.t, response, http.StatusOK)
	return *response.JSON200
}

// insertNotes adds noteCount notes by SQL. Groups of seven share a created_at.
func (c chart) insertNotes(noteCount int) {
	c.Exec(`INSERT INTO chart_notes (customer_id, author_id, body, created_at)
		SELECT $1, $2, repeat('Healing well. ', 20), $3::timestamptz - index / 7 * interval '1 hour'
		FROM generate_series(1, $4) index`, c.customerID, c.user.StaffID, apitest.StartTime, noteCount)
}

func (c chart) insertVisit(customerID uuid.UUID, date, status string) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](c.Server,
		`INSERT INTO visits (customer_id, date, status) VALUES ($1, $2, $3) RETURNING id`, customerID, date, status)
}
