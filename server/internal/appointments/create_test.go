package appointments_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestCreateAppointmentReturnsCustomerStaffAndVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	appointment := f.bookAppointment("2027-01-27 10:00", 30)

	assert.Equal(t, "Minji Kim", appointment.Customer.Name)
	assert.Equal(t, "Dr. Omar Haddad", appointment.StaffName)
	assert.Equal(t, new(api.VisitStatusExpected), appointment.VisitStatus)
	assert.Equal(t, "2027-01-27 10:30", formatClinicTime(appointment.EndAt))
}

func TestCreateAppointmentRetryIgnoresLaterConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildBody("2027-01-27 15:30", 60)
	first := f.createAppointment(body)
	f.insertAbsence()

	assert.Equal(t, first, f.createAppointment(body))
}

func TestCreateAppointmentRejectsSameIDWithDifferentContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildBody("2027-01-27 10:00", 30)
	f.createAppointment(body)
	body.DurationMin = 45

	apitest.RequireError(t, f.sendCreate(body), http.StatusConflict, "already_exists")
}

func TestCreateAppointmentListsConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	absenceID := f.insertAbsence()

	failure := apitest.RequireError(t, f.sendCreate(f.buildBody("2027-01-27 15:30", 60)), http.StatusUnprocessableEntity, "conflict")

	require.Len(t, *failure.Conflicts, 1)
	assert.Equal(t, absenceID, (*failure.Conflicts)[0].ID)
}

func TestConflictingAppointmentIsNotStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertAbsence()

	apitest.RequireStatus(t, f.sendCreate(f.buildBody("2027-01-27 15:30", 60)), http.StatusUnprocessableEntity)

	assert.Empty(t, f.listAppointments("2027-01-27"))
}

func TestCreateAppointmentStoresOverride(t *testing.T) {
	t.Parallel()

	assert.True(t, newFixture(t).bookDuringAbsence().OverrideConflict)
}

func TestAllDayAbsenceConflictsUntilMidnightAfterItsLastDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	apitest.RequireStatus(t, apitest.Must(f.SignIn(apitest.Admin).CreateScheduleEventWithResponse(t.Context(), api.NewScheduleEvent{
		ID: uuid.New(), Kind: api.ScheduleEventKindDirectorAbsence, Title: "Conference", AllDay: true,
		StartAt: parseClinicTime("2027-02-08 12:00"), EndAt: parseClinicTime("2027-02-10 12:00"),
	})), http.StatusCreated)

	apitest.RequireError(t, f.sendCreate(f.buildBody("2027-02-10 17:00", 30)), http.StatusUnprocessableEntity, "conflict")
	apitest.RequireStatus(t, f.sendCreate(f.buildBody("2027-02-11 00:00", 30)), http.StatusCreated)
}

func TestCreateAppointmentAcceptsEarlierToday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apitest.RequireStatus(t, f.sendCreate(f.buildBody("2027-01-12 00:00", 30)), http.StatusCreated)
}

func TestCreateAppointmentRejectsEarlierDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apitest.RequireError(t, f.sendCreate(f.buildBody("2027-01-11 23:59", 30)), http.StatusUnprocessableEntity, "date_in_past")
}

func TestCreateAppointmentRejectsDistantYear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apitest.RequireError(t, f.sendCreate(f.buildBody("8999-12-31 18:50", 30)), http.StatusUnprocessableEntity, "date_too_distant")
}

func TestCreateAppointmentLimitsDuration(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedStatusByDuration := map[int]int{
		9: http.StatusUnprocessableEntity, 10: http.StatusCreated, 480: http.StatusCreated, 481: http.StatusUnprocessableEntity,
	}

	for durationMin, expectedStatus := range expectedStatusByDuration {
		apitest.RequireStatus(t, f.sendCreate(f.buildBody("2027-01-27 10:00", durationMin)), expectedStatus)
	}
}

func TestCreateAppointmentRejectsRevokedStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, f.staffID)

	apitest.RequireError(t, f.sendCreate(f.buildBody("2027-01-27 10:00", 30)), http.StatusUnprocessableEntity, "staff_inactive")
}

func TestCreateAppointmentRejectsAnotherClinicsCustomer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildBody("2027-01-27 10:00", 30)
	body.CustomerID = f.CreateClinic().InsertCustomer("Mira Holt")

	apitest.RequireError(t, f.sendCreate(body), http.StatusNotFound, "not_found")
}

func TestConcurrentBookingsBothSaveAndOneWarns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bodies := []api.NewAppointment{f.buildBody("2027-01-27 10:00", 30), f.buildBody("2027-01-27 10:00", 30)}
	bodies[1].CustomerID = f.InsertCustomer("Mira Holt")
	responses := make([]*api.CreateAppointmentResponse, len(bodies))

	var group sync.WaitGroup
	for index, body := range bodies {
		group.Go(func() { responses[index] = f.sendCreate(body) })
	}
	group.Wait()

	var overlaps []api.Overlap
	for _, response := range responses {
		apitest.RequireStatus(t, response, http.StatusCreated)
		overlaps = append(overlaps, response.JSON201.Overlaps...)
	}
	assert.Contains(t, listOverlapKinds(overlaps), api.OverlapKindStaffAppointment)
}

func TestCustomerBookedWithAnotherDoctorOnlyWarns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment("2027-01-27 10:00", 30)
	body := f.buildBody("2027-01-27 10:15", 30)
	body.StaffID = f.GetStaffID(apitest.Director)

	saved := f.createAppointment(body)

	assert.Equal(t, []api.OverlapKind{api.OverlapKindCustomerAppointment}, listOverlapKinds(saved.Overlaps))
}

func TestPersonalEventOnlyWarns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertEvent(api.ScheduleEventKindPersonal, parseClinicTime("2027-01-27 09:00"), parseClinicTime("2027-01-27 11:00"))

	saved := f.createAppointment(f.buildBody("2027-01-27 10:00", 30))

	assert.Equal(t, []api.OverlapKind{api.OverlapKindPersonalEvent}, listOverlapKinds(saved.Overlaps))
}

func TestCancelledAppointmentDoesNotWarn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendCancel(f.bookAppointment("2027-01-27 10:00", 30), "Unwell")

	assert.Empty(t, f.createAppointment(f.buildBody("2027-01-27 10:00", 30)).Overlaps)
}
