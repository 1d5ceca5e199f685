package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func buildEvent(kind api.ScheduleEventKind) api.NewScheduleEvent {
	return api.NewScheduleEvent{
		ID: uuid.New(), Kind: kind, Title: "Training",
		StartAt: apitest.ParseTime("2027-01-27T14:00:00-05:00"), EndAt: apitest.ParseTime("2027-01-27T16:00:00-05:00"),
	}
}

func sendCreate(t *testing.T, user *apitest.User, body api.NewScheduleEvent) *api.CreateScheduleEventResponse {
	return apitest.Must(user.CreateScheduleEventWithResponse(t.Context(), body))
}

func sendUpdate(t *testing.T, user *apitest.User, event api.ScheduleEvent) *api.UpdateScheduleEventResponse {
	return apitest.Must(user.UpdateScheduleEventWithResponse(t.Context(), event.ID,
		&api.UpdateScheduleEventParams{IfUnmodifiedSince: event.UpdatedAt},
		api.ScheduleEventDetails{Kind: event.Kind, Title: event.Title, StartAt: event.StartAt, EndAt: event.EndAt, AllDay: event.AllDay}))
}

func sendDelete(t *testing.T, user *apitest.User, event api.ScheduleEvent) *api.DeleteScheduleEventResponse {
	return apitest.Must(user.DeleteScheduleEventWithResponse(t.Context(), event.ID, &api.DeleteScheduleEventParams{IfUnmodifiedSince: event.UpdatedAt}))
}

func TestCreateScheduleEventFollowsRoles(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	kinds := []api.ScheduleEventKind{api.ScheduleEventKindPersonal, api.ScheduleEventKindDirectorAbsence, api.ScheduleEventKindClinicEvent}
	const created, forbidden = http.StatusCreated, http.StatusForbidden
	expectedStatusesByStaffID := map[string][]int{
		apitest.Admin:       {created, created, created},
		apitest.Director:    {created, created, forbidden},
		apitest.Clinician:   {created, forbidden, forbidden},
		apitest.Nurse:       {created, forbidden, forbidden},
		apitest.Coordinator: {created, forbidden, forbidden},
	}

	for staffID, expectedStatuses := range expectedStatusesByStaffID {
		user := clinic.SignIn(staffID)
		for index, kind := range kinds {
			assert.Equal(t, expectedStatuses[index], sendCreate(t, user, buildEvent(kind)).StatusCode(), "%s creates %s", staffID, kind)
		}
	}
}

func TestAbsenceBelongsToDirector(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	event := sendCreate(t, clinic.SignIn(apitest.Admin), buildEvent(api.ScheduleEventKindDirectorAbsence)).JSON201

	assert.Equal(t, new(clinic.GetStaffID(apitest.Director)), event.OwnerStaffID)
}

func TestAllDayEventCoversWholeDaysAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	body := buildEvent(api.ScheduleEventKindPersonal)
	body.AllDay, body.StartAt, body.EndAt = true, apitest.ParseTime("2027-03-13T22:00:00-05:00"), apitest.ParseTime("2027-03-15T00:00:00-04:00")

	event := sendCreate(t, apitest.StartClinic(t).SignIn(apitest.Nurse), body).JSON201

	assert.Equal(t, apitest.ParseTime("2027-03-13T05:00:00Z"), event.StartAt)
	assert.Equal(t, apitest.ParseTime("2027-03-15T04:00:00Z"), event.EndAt)
}

func TestCreateScheduleEventRetryReturnsStoredRow(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	body := buildEvent(api.ScheduleEventKindPersonal)
	body.AllDay = true
	first := sendCreate(t, user, body)

	retry := sendCreate(t, user, body)

	apitest.RequireStatus(t, retry, http.StatusCreated)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestCreateScheduleEventRejectsEmptyPeriod(t *testing.T) {
	t.Parallel()
	body := buildEvent(api.ScheduleEventKindPersonal)
	body.EndAt = body.StartAt

	response := sendCreate(t, apitest.StartClinic(t).SignIn(apitest.Nurse), body)

	failure := apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
	assert.Equal(t, map[string]string{"end_at": "range"}, *failure.FieldErrors)
}

func TestCreateScheduleEventRejectsDistantYear(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	earlyStart, lateEnd := buildEvent(api.ScheduleEventKindPersonal), buildEvent(api.ScheduleEventKindPersonal)
	earlyStart.StartAt = earlyStart.StartAt.AddDate(-11, 0, 0)
	lateEnd.EndAt = lateEnd.EndAt.AddDate(10, 0, 0)

	for _, body := range []api.NewScheduleEvent{earlyStart, lateEnd} {
		apitest.RequireError(t, sendCreate(t, user, body), http.StatusUnprocessableEntity, "date_too_distant")
	}
}

func TestDirectorCannotDeletePreviousDirectorsAbsence(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	event := *sendCreate(t, clinic.SignIn(apitest.Director), buildEvent(api.ScheduleEventKindDirectorAbsence)).JSON201
	newDirector := clinic.SignIn(apitest.Clinician)
	clinic.Exec(`UPDATE clinics SET director_staff_id = $1`, newDirector.StaffID)

	apitest.RequireError(t, sendDelete(t, newDirector, event), http.StatusForbidden, "forbidden")
}

func TestChangingKindReassignsOwner(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	event := *sendCreate(t, admin, buildEvent(api.ScheduleEventKindPersonal)).JSON201
	event.Kind = api.ScheduleEventKindClinicEvent

	response := sendUpdate(t, admin, event)

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Nil(t, response.JSON200.OwnerStaffID)
}

func TestOwnerCannotTurnPersonalEventIntoClinicEvent(t *testing.T) {
	t.Parallel()
	nurse := apitest.StartClinic(t).SignIn(apitest.Nurse)
	event := *sendCreate(t, nurse, buildEvent(api.ScheduleEventKindPersonal)).JSON201
	event.Kind = api.ScheduleEventKindClinicEvent

	apitest.RequireError(t, sendUpdate(t, nurse, event), http.StatusForbidden, "forbidden")
}

func TestColleaguesPersonalEventIsReadOnly(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	event := *sendCreate(t, clinic.SignIn(apitest.Nurse), buildEvent(api.ScheduleEventKindPersonal)).JSON201
	admin := clinic.SignIn(apitest.Admin)

	apitest.RequireError(t, sendUpdate(t, admin, event), http.StatusForbidden, "forbidden")
	apitest.RequireError(t, sendDelete(t, admin, event), http.StatusForbidden, "forbidden")
}

func TestDirectorDeletesOwnAbsence(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	event := *sendCreate(t, clinic.SignIn(apitest.Admin), buildEvent(api.ScheduleEventKindDirectorAbsence)).JSON201
	director := clinic.SignIn(apitest.Director)

	apitest.RequireStatus(t, sendDelete(t, director, event), http.StatusNoContent)

	apitest.RequireError(t, apitest.Must(director.GetScheduleEventWithResponse(t.Context(), event.ID)), http.StatusNotFound, "not_found")
}

func TestChangesAreStaleAfterDesktopWrite(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	nurse := clinic.SignIn(apitest.Nurse)
	event := *sendCreate(t, nurse, buildEvent(api.ScheduleEventKindPersonal)).JSON201
	clinic.Exec(`UPDATE schedule_events SET title = 'Desktop'`)

	apitest.RequireError(t, sendUpdate(t, nurse, event), http.StatusConflict, "stale")
	apitest.RequireError(t, sendDelete(t, nurse, event), http.StatusConflict, "stale")
}

func TestAnotherClinicCannotChangeEvent(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	event := *sendCreate(t, clinic.SignIn(apitest.Admin), buildEvent(api.ScheduleEventKindClinicEvent)).JSON201
	otherAdmin := clinic.CreateClinic().SignIn(apitest.Admin)

	apitest.RequireError(t, sendUpdate(t, otherAdmin, event), http.StatusNotFound, "not_found")
	apitest.RequireError(t, sendDelete(t, otherAdmin, event), http.StatusNotFound, "not_found")
}
