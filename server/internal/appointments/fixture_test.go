package appointments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// fixture is a clinic with one customer, seen by its coordinator.
type fixture struct {
	*apitest.Clinic
	t          *testing.T
	user       *apitest.User
	customerID uuid.UUID
	staffID    uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	clinic := apitest.StartClinic(t)
	return &fixture{
		Clinic: clinic, t: t, user: clinic.SignIn(apitest.Coordinator),
		customerID: clinic.InsertCustomer("Minji Kim"), staffID: clinic.GetStaffID(apitest.Clinician),
	}
}

var newYork = apitest.Must(time.LoadLocation("America/New_York"))

// parseClinicTime parses "2027-01-27 15:30" in the clinic's time zone and returns it in UTC.
func parseClinicTime(value string) time.Time {
	return apitest.Must(time.ParseInLocation("2006-01-02 15:04", value, newYork)).UTC()
}

func formatClinicTime(value time.Time) string { return value.In(newYork).Format("2006-01-02 15:04") }

func (f *fixture) buildBody(start string, durationMin int) api.NewAppointment {
	return api.NewAppointment{
		ID: uuid.New(), CustomerID: f.customerID, StaffID: f.staffID, ProcedureType: "Consultation",
		StartAt: parseClinicTime(start), DurationMin: durationMin,
	}
}

func (f *fixture) sendCreate(body api.NewAppointment) *api.CreateAppointmentResponse {
	return apitest.Must(f.user.CreateAppointmentWithResponse(f.t.Context(), body))
}

func (f *fixture) createAppointment(body api.NewAppointment) api.SavedAppointment {
	f.t.Helper()
	response := f.sendCreate(body)
	apitest.RequireStatus(f.t, response, http.StatusCreated)
	return *response.JSON201
}

func (f *fixture) bookAppointment(start string, durationMin int) api.Appointment {
	f.t.Helper()
	return f.createAppointment(f.buildBody(start, durationMin)).Appointment
}

// sendUpdate saves appointment's current fields, without an override.
func (f *fixture) sendUpdate(appointment api.Appointment) *api.UpdateAppointmentResponse {
	return apitest.Must(f.user.UpdateAppointmentWithResponse(f.t.Context(), appointment.ID,
		&api.UpdateAppointmentParams{IfUnmodifiedSince: appointment.UpdatedAt}, api.AppointmentDetails{
			CustomerID: appointment.Customer.ID, StaffID: appointment.StaffID, ProcedureType: appointment.ProcedureType,
			StartAt: appointment.StartAt, DurationMin: appointment.DurationMin, Memo: appointment.Memo,
		}))
}

func (f *fixture) sendCancel(appointment api.Appointment, reason string) *api.CancelAppointmentResponse {
	return apitest.Must(f.user.CancelAppointmentWithResponse(f.t.Context(), appointment.ID,
		&api.CancelAppointmentParams{IfUnmodifiedSince: appointment.UpdatedAt}, api.CancelAppointmentJSONRequestBody{Reason: reason}))
}

func (f *fixture) listAppointments(date string) []api.Appointment {
	return *apitest.Must(f.user.ListAppointmentsWithResponse(f.t.Context(), &api.ListAppointmentsParams{Date: apitest.ParseDate(date)})).JSON200
}

// insertEvent adds an event by SQL. A personal event belongs to f.staffID.
func (f *fixture) insertEvent(kind api.ScheduleEventKind, start, end time.Time) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](f.Server, `
		INSERT INTO schedule_events (clinic_id, owner_staff_id, kind, title, start_at, end_at)
		VALUES ($1, CASE $3::text WHEN 'personal' THEN $2::uuid END, $3, 'Event', $4, $5) RETURNING id`, f.ID, f.staffID, kind, start, end)
}

// insertAbsence adds a director absence on 27 January from 14:00 to 16:00.
func (f *fixture) insertAbsence() uuid.UUID {
	return f.insertEvent(api.ScheduleEventKindDirectorAbsence, parseClinicTime("2027-01-27 14:00"), parseClinicTime("2027-01-27 16:00"))
}

// bookDuringAbsence adds that absence, and overrides it with an appointment from 15:30 to 16:30.
func (f *fixture) bookDuringAbsence() api.Appointment {
	f.t.Helper()
	f.insertAbsence()
	body := f.buildBody("2027-01-27 15:30", 60)
	body.OverrideConflict = true
	return f.createAppointment(body).Appointment
}

func (f *fixture) insertWeekdayOpeningHours() {
	f.Exec(`INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at)
		SELECT $1, generate_series(1, 5), time '09:00', time '18:00'`, f.ID)
}

func (f *fixture) checkAvailability(start time.Time, durationMin int) api.Availability {
	f.t.Helper()
	response := apitest.Must(f.user.CheckAvailabilityWithResponse(f.t.Context(),
		&api.CheckAvailabilityParams{StartAt: start, DurationMin: durationMin, StaffID: &f.staffID}))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return *response.JSON200
}

func (f *fixture) listSlots(params api.ListAvailableSlotsParams) []time.Time {
	f.t.Helper()
	params.StaffID = f.staffID
	response := apitest.Must(f.user.ListAvailableSlotsWithResponse(f.t.Context(), &params))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return *response.JSON200
}

func (f *fixture) listFreeIntervals(date string, staffID *uuid.UUID) []api.FreeInterval {
	f.t.Helper()
	response := apitest.Must(f.user.ListFreeIntervalsWithResponse(f.t.Context(),
		&api.ListFreeIntervalsParams{Date: apitest.ParseDate(date), StaffID: staffID}))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return *response.JSON200
}

func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func listOverlapKinds(overlaps []api.Overlap) []api.OverlapKind {
	return mapSlice(overlaps, func(overlap api.Overlap) api.OverlapKind { return overlap.Kind })
}
