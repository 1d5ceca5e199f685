package visits_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestInsertedAppointmentHasExpectedVisitOnClinicDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.InsertAppointment(f.InsertCustomer("Mira Holt"), "2027-01-12T20:30:00-05:00")

	assert.Equal(t, []api.VisitStatus{"expected"}, f.listStatuses(today))
}

func TestReschedulingWithinDateKeepsOneVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)

	f.Exec(`UPDATE appointments SET start_at = '2027-01-12 16:00-05'`)

	visits := f.getBoard(today).Visits
	require.Len(t, visits, 1)
	assert.Equal(t, visit.ID, visits[0].ID)
	assert.Equal(t, apitest.ParseTime("2027-01-12T21:00:00Z"), *visits[0].StartAt)
}

func TestReschedulingToAnotherDateMovesVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)

	f.Exec(`UPDATE appointments SET start_at = start_at + interval '1 day'`)

	assert.Empty(t, f.listStatuses(today))
	assert.Equal(t, []api.VisitStatus{"expected"}, f.listStatuses(tomorrow))
}

func TestCancellingRemovesExpectedVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setAppointmentStatus(f.bookVisit(today), "cancelled")

	assert.Empty(t, f.listStatuses(today))
}

func TestSettingArrivedChecksVisitIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)

	f.setAppointmentStatus(visit, "arrived")

	visit = f.getVisit(visit.ID)
	assert.Equal(t, api.VisitStatusWaiting, visit.Status)
	assert.NotNil(t, visit.CheckedInAt)
}

func TestCancellingKeepsCheckedInVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	roomID := f.InsertRoom("Treatment 1")
	visit := f.moveVisit(f.bookVisit(today), api.VisitStatusWaiting, &roomID)

	f.setAppointmentStatus(visit, "cancelled")

	visit = f.getVisit(visit.ID)
	assert.Equal(t, &roomID, visit.RoomID)
	assert.True(t, visit.IsAppointmentCancelled)
}

func TestDeletingAppointmentRemovesExpectedVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)

	f.Exec(`DELETE FROM appointments`)

	assert.Empty(t, f.listStatuses(today))
}

func TestDeletingAppointmentKeepsDetailsOfCheckedInVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()

	f.Exec(`DELETE FROM appointments`)

	detached := f.getVisit(visit.ID)
	assert.Equal(t, "Consultation", detached.ProcedureType)
	assert.Equal(t, visit.StaffID, detached.StaffID)
}

func TestInsertedVisitReplacesGeneratedVisit(t *testing.T) {
	t.Parallel()
	for _, appointmentStatus := range []string{"booked", "arrived"} {
		t.Run(appointmentStatus, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			visit := f.bookVisit(today)
			f.setAppointmentStatus(visit, appointmentStatus)

			f.Exec(`INSERT INTO visits (appointment_id, customer_id, date, status) VALUES ($1, $2, $3, 'in_progress')`,
				visit.AppointmentID, visit.CustomerID, today)

			assert.Equal(t, []api.VisitStatus{"in_progress"}, f.listStatuses(today))
			assert.Equal(t, "arrived", f.getAppointmentStatus(visit))
		})
	}
}

func TestReassigningAppointmentReassignsVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)
	f.sendUpdate(visit, api.VisitDetails{Status: visit.Status, StaffID: new(f.GetStaffID(apitest.Nurse))})

	f.Exec(`UPDATE appointments SET staff_id = $1`, f.GetStaffID(apitest.Clinician))

	assert.Equal(t, new("Dr. Omar Haddad"), f.getVisit(visit.ID).StaffName)
}

func TestChangingTimezoneMovesExpectedVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)

	f.Exec(`UPDATE clinics SET timezone = 'Asia/Seoul'`)

	assert.Equal(t, []api.VisitStatus{"expected"}, f.listStatuses(tomorrow))
}
