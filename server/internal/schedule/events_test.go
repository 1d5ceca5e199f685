package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func sendList(t *testing.T, user *apitest.User, from, to string) *api.ListScheduleEventsResponse {
	params := &api.ListScheduleEventsParams{From: apitest.ParseDate(from), To: apitest.ParseDate(to)}
	return apitest.Must(user.ListScheduleEventsWithResponse(t.Context(), params))
}

func TestListHoldsEventsThatOverlapTheClinicDates(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`
		INSERT INTO schedule_events (clinic_id, kind, title, start_at, end_at) VALUES
		($1, 'clinic_event', 'Ends at the start', '2027-01-26 20:00-05', '2027-01-27 00:00-05'),
		($1, 'clinic_event', 'Spans the start', '2027-01-26 20:00-05', '2027-01-27 00:01-05'),
		($1, 'clinic_event', 'Last evening', '2027-01-28 23:30-05', '2027-01-29 01:00-05'),
		($1, 'clinic_event', 'Starts at the end', '2027-01-29 00:00-05', '2027-01-29 01:00-05')`, clinic.ID)

	var titles []string
	for _, event := range *sendList(t, clinic.SignIn(apitest.Nurse), "2027-01-27", "2027-01-28").JSON200 {
		titles = append(titles, event.Title)
	}

	assert.Equal(t, []string{"Spans the start", "Last evening"}, titles)
}

func TestListHoldsColleaguesPersonalEvent(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	event := *sendCreate(t, clinic.SignIn(apitest.Clinician), buildEvent(api.ScheduleEventKindPersonal)).JSON201

	response := sendList(t, clinic.SignIn(apitest.Nurse), "2027-01-27", "2027-01-27")

	assert.Equal(t, []api.ScheduleEvent{event}, *response.JSON200)
}

func TestListOmitsRevokedMembersPersonalEvent(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	director := clinic.SignIn(apitest.Director)
	apitest.RequireStatus(t, sendCreate(t, director, buildEvent(api.ScheduleEventKindPersonal)), http.StatusCreated)
	absence := *sendCreate(t, director, buildEvent(api.ScheduleEventKindDirectorAbsence)).JSON201

	clinic.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, director.StaffID)

	assert.Equal(t, []api.ScheduleEvent{absence}, *sendList(t, clinic.SignIn(apitest.Nurse), "2027-01-27", "2027-01-27").JSON200)
}

func TestListRejectsReversedOrOverlongRange(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	for _, to := range []string{"2026-12-31", "2028-01-03"} {
		failure := apitest.RequireError(t, sendList(t, user, "2027-01-01", to), http.StatusUnprocessableEntity, "invalid_request")
		assert.Equal(t, map[string]string{"to": "range"}, *failure.FieldErrors)
	}
}
