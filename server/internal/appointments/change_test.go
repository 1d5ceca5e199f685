package appointments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestUpdateAppointmentMovesItToAnotherDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-27 10:00", 30)
	appointment.StartAt = parseClinicTime("2027-01-28 11:00")

	apitest.RequireStatus(t, f.sendUpdate(appointment), http.StatusOK)

	assert.Empty(t, f.listAppointments("2027-01-27"))
	assert.Len(t, f.listAppointments("2027-01-28"), 1)
}

func TestUpdateAppointmentKeepsOverrideForSamePeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookDuringAbsence()
	appointment.Memo = "Bring the referral"

	response := f.sendUpdate(appointment)

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.True(t, response.JSON200.Appointment.OverrideConflict)
}

func TestUpdateAppointmentRequiresNewOverrideForNewTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookDuringAbsence()
	appointment.StartAt = parseClinicTime("2027-01-27 15:00")

	apitest.RequireError(t, f.sendUpdate(appointment), http.StatusUnprocessableEntity, "conflict")
}

func TestUpdateAppointmentClearsOverrideAtFreeTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookDuringAbsence()
	appointment.StartAt = parseClinicTime("2027-01-27 16:00")

	response := f.sendUpdate(appointment)

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.False(t, response.JSON200.Appointment.OverrideConflict)
}

func TestUpdateAppointmentMayKeepRevokedStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-27 10:00", 30)
	f.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, f.staffID)

	apitest.RequireStatus(t, f.sendUpdate(appointment), http.StatusOK)
}

func TestUpdateAppointmentCannotAssignRevokedStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-27 10:00", 30)
	appointment.StaffID = f.GetStaffID(apitest.Nurse)
	f.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, appointment.StaffID)

	apitest.RequireError(t, f.sendUpdate(appointment), http.StatusUnprocessableEntity, "staff_inactive")
}

func TestUpdateAppointmentIsStaleAfterDesktopWrite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-27 10:00", 30)
	f.Exec(`UPDATE appointments SET memo = 'Desktop' WHERE id = $1`, appointment.ID)

	apitest.RequireError(t, f.sendUpdate(appointment), http.StatusConflict, "stale")
}

func TestUpdateAppointmentRejectsPassedStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-12 10:00", 60)
	appointment.StartAt = parseClinicTime("2027-01-13 10:00")

	apitest.RequireError(t, f.sendUpdate(appointment), http.StatusConflict, "appointment_not_editable")
}

func TestUpdateAppointmentRejectsCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cancelled := f.sendCancel(f.bookAppointment("2027-01-27 10:00", 30), "Unwell").JSON200

	apitest.RequireError(t, f.sendUpdate(*cancelled), http.StatusConflict, "appointment_not_editable")
}

func TestCancelAppointmentAcceptsPassedStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendCancel(f.bookAppointment("2027-01-12 09:00", 30), "Unwell")

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, api.AppointmentStatusCancelled, response.JSON200.Status)
}

func TestCancelAppointmentStoresTrimmedReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendCancel(f.bookAppointment("2027-01-27 10:00", 30), " 변심 ")

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, "변심", response.JSON200.CancelReason)
}

func TestCancelAppointmentRequiresTwoCharactersAfterTrimming(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-27 10:00", 30)

	for _, reason := range []string{"", "   ", " x ", "병", "x\u00a0", "\u3000\u3000"} {
		apitest.RequireError(t, f.sendCancel(appointment, reason), http.StatusUnprocessableEntity, "invalid_request")
	}
}

func TestCancelAppointmentRejectsArrived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment("2027-01-12 11:00", 30)
	f.Exec(`UPDATE appointments SET status = 'arrived'`)

	response := f.sendCancel(f.listAppointments("2027-01-12")[0], "Unwell")

	apitest.RequireError(t, response, http.StatusConflict, "appointment_not_booked")
}

func TestAnotherClinicCannotReadOrChangeAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment("2027-01-27 10:00", 30)
	f.user = f.CreateClinic().SignIn(apitest.Admin)

	for _, response := range []apitest.Response{
		apitest.Must(f.user.GetAppointmentWithResponse(t.Context(), appointment.ID)),
		apitest.Must(f.user.ListCustomerAppointmentsWithResponse(t.Context(), f.customerID, nil)),
		apitest.Must(f.user.ListAffectedAppointmentsWithResponse(t.Context(), f.insertAbsence())),
		f.sendUpdate(appointment),
		f.sendCancel(appointment, "Unwell"),
	} {
		apitest.RequireError(t, response, http.StatusNotFound, "not_found")
	}
}
