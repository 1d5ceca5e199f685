package appointments_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func formatInterval(interval api.FreeInterval) string {
	return interval.StartAt.In(newYork).Format("15:04") + "-" + interval.EndAt.In(newYork).Format("15:04")
}

func TestAvailableSlotsSkipAbsenceAndContinueNextDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()
	f.insertAbsence()

	slots := f.listSlots(api.ListAvailableSlotsParams{From: parseClinicTime("2027-01-27 15:30"), DurationMin: 60})

	assert.Equal(t, []string{"2027-01-27 16:00", "2027-01-27 16:30", "2027-01-27 17:00", "2027-01-28 09:00"}, mapSlice(slots, formatClinicTime))
}

func TestAvailableSlotsContinueIntoLaterWeeks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at) VALUES ($1, 3, '09:00', '10:00')`, f.ID)

	slots := f.listSlots(api.ListAvailableSlotsParams{From: parseClinicTime("2027-01-27 00:00"), DurationMin: 60})

	assert.Equal(t, []string{"2027-01-27 09:00", "2027-02-03 09:00", "2027-02-10 09:00", "2027-02-17 09:00"}, mapSlice(slots, formatClinicTime))
}

func TestAvailableSlotsStartAtNextQuarterHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()

	slots := f.listSlots(api.ListAvailableSlotsParams{From: parseClinicTime("2027-01-12 00:00"), DurationMin: 30})

	assert.Equal(t, "2027-01-12 10:45", formatClinicTime(slots[0]))
}

func TestAvailableSlotsIncludeTimeOfExcludedAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()
	appointment := f.bookAppointment("2027-01-27 09:00", 60)

	slots := f.listSlots(api.ListAvailableSlotsParams{From: appointment.StartAt, DurationMin: 60, ExcludedAppointmentID: &appointment.ID})

	assert.Equal(t, appointment.StartAt, slots[0])
}

func TestAvailableSlotsSkipCustomersOtherAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()
	f.InsertAppointment(f.customerID, "2027-01-27T09:00:00-05:00")

	slots := f.listSlots(api.ListAvailableSlotsParams{From: parseClinicTime("2027-01-27 09:00"), DurationMin: 30, CustomerID: &f.customerID})

	assert.Equal(t, "2027-01-27 09:30", formatClinicTime(slots[0]))
}

func TestFreeIntervalsExcludeOnlyOwnAppointments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()
	f.bookAppointment("2027-01-27 10:00", 30)

	periodsByStaffID := map[string][]string{}
	for _, interval := range f.listFreeIntervals("2027-01-27", nil) {
		key := interval.StaffID.String()
		periodsByStaffID[key] = append(periodsByStaffID[key], formatInterval(interval))
	}

	assert.Equal(t, []string{"09:00-10:00", "10:30-18:00"}, periodsByStaffID[f.staffID.String()])
	assert.Equal(t, []string{"09:00-18:00"}, periodsByStaffID[f.GetStaffID(apitest.Director).String()])
}

func TestFreeIntervalsAreEmptyOnClosedPastAndDistantDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()

	for _, date := range []string{"2027-01-17", "2027-01-11", "1000-01-01", "8999-12-31"} {
		assert.Empty(t, f.listFreeIntervals(date, nil), date)
	}
}

func TestFreeIntervalsUseDefaultHoursWithoutOpeningHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []string{"09:00-18:00"}, mapSlice(f.listFreeIntervals("2027-01-17", &f.staffID), formatInterval))
}

func TestCheckAvailabilityReportsTimeOutsideOpeningHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertWeekdayOpeningHours()

	assert.False(t, f.checkAvailability(parseClinicTime("2027-01-27 17:30"), 30).IsOutsideOpeningHours)
	assert.True(t, f.checkAvailability(parseClinicTime("2027-01-27 17:30"), 31).IsOutsideOpeningHours)
}

func TestNoTimeIsOutsideUnsetOpeningHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.False(t, f.checkAvailability(parseClinicTime("2027-01-27 22:00"), 30).IsOutsideOpeningHours)
}
