package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func listDays(t *testing.T, clinic *apitest.Clinic, month string, staffID *uuid.UUID) []api.CalendarDay {
	t.Helper()
	params := &api.ListCalendarDaysParams{Month: apitest.ParseDate(month), StaffID: staffID}
	response := apitest.Must(clinic.SignIn(apitest.Coordinator).ListCalendarDaysWithResponse(t.Context(), params))
	apitest.RequireStatus(t, response, http.StatusOK)
	return *response.JSON200
}

// getNonzeroCounts maps each day of the month that has appointments to their count.
func getNonzeroCounts(days []api.CalendarDay) map[int]int {
	counts := map[int]int{}
	for _, day := range days {
		if day.AppointmentCount > 0 {
			counts[day.Date.Time.Day()] = day.AppointmentCount
		}
	}
	return counts
}

func insertEvent(clinic *apitest.Clinic, kind, title, startAt, endAt string) {
	clinic.Exec(`INSERT INTO schedule_events (clinic_id, owner_staff_id, kind, title, start_at, end_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		clinic.ID, clinic.GetStaffID(apitest.Director), kind, title, apitest.ParseTime(startAt), apitest.ParseTime(endAt))
}

func TestEmptyClinicHasZeroOnEveryDay(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	other := clinic.CreateClinic()
	other.InsertAppointment(other.InsertCustomer("Mira Holt"), "2028-02-10T10:00:00-05:00")

	days := listDays(t, clinic, "2028-02-15", nil)

	assert.Len(t, days, 29)
	assert.Empty(t, getNonzeroCounts(days))
}

func TestEveningAppointmentCountsOnItsClinicDate(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertAppointment(clinic.InsertCustomer("Mira Holt"), "2027-01-31T20:30:00-05:00")

	assert.Equal(t, map[int]int{31: 1}, getNonzeroCounts(listDays(t, clinic, "2027-01-01", nil)))
	assert.Empty(t, getNonzeroCounts(listDays(t, clinic, "2027-02-01", nil)))
}

func TestDayBoundariesFollowDaylightSaving(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	customerID := clinic.InsertCustomer("Mira Holt")
	for _, startAt := range []string{"2027-03-14T00:00:00-05:00", "2027-03-14T23:59:00-04:00", "2027-03-15T00:00:00-04:00"} {
		clinic.InsertAppointment(customerID, startAt)
	}

	assert.Equal(t, map[int]int{14: 2, 15: 1}, getNonzeroCounts(listDays(t, clinic, "2027-03-01", nil)))
}

func TestCancelledAppointmentIsNotCounted(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	customerID := clinic.InsertCustomer("Mira Holt")
	clinic.InsertAppointment(customerID, "2027-01-20T10:00:00-05:00")
	clinic.Exec(`UPDATE appointments SET status = 'cancelled' WHERE id = $1`, clinic.InsertAppointment(customerID, "2027-01-20T11:00:00-05:00"))

	assert.Equal(t, map[int]int{20: 1}, getNonzeroCounts(listDays(t, clinic, "2027-01-01", nil)))
}

func TestStaffFilterCountsOnlyThatStaffMember(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	customerID, clinicianID := clinic.InsertCustomer("Mira Holt"), clinic.GetStaffID(apitest.Clinician)
	clinic.InsertAppointment(customerID, "2027-01-20T10:00:00-05:00")
	clinic.Exec(`UPDATE appointments SET staff_id = $2 WHERE id = $1`, clinic.InsertAppointment(customerID, "2027-01-21T10:00:00-05:00"), clinicianID)

	assert.Equal(t, map[int]int{21: 1}, getNonzeroCounts(listDays(t, clinic, "2027-01-01", &clinicianID)))
}

func TestAllDayAbsenceMarksExactlyItsThreeDays(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	insertEvent(clinic, "director_absence", "Conference", "2027-02-08T00:00:00-05:00", "2027-02-11T00:00:00-05:00")

	var markedDays []int
	for _, day := range listDays(t, clinic, "2027-02-01", nil) {
		if day.HasDirectorAbsence {
			markedDays = append(markedDays, day.Date.Time.Day())
		}
	}

	assert.Equal(t, []int{8, 9, 10}, markedDays)
}

func TestDayListsClinicEventsButNoPersonalEvent(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	insertEvent(clinic, "clinic_event", "Renovation", "2027-01-30T09:00:00-05:00", "2027-02-01T12:00:00-05:00")
	insertEvent(clinic, "personal", "Dentist", "2027-02-01T09:00:00-05:00", "2027-02-01T10:00:00-05:00")

	days := listDays(t, clinic, "2027-02-01", nil)

	assert.Equal(t, []string{"Renovation"}, days[0].ClinicEventTitles)
	assert.Empty(t, days[1].ClinicEventTitles)
}
