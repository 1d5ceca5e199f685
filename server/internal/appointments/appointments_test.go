package appointments_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func listIDs(appointments []api.Appointment) []uuid.UUID {
	return mapSlice(appointments, func(appointment api.Appointment) uuid.UUID { return appointment.ID })
}

func TestEveningAppointmentIsListedOnItsClinicDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.bookAppointment("2027-01-31 20:30", 30)

	assert.Len(t, f.listAppointments("2027-01-31"), 1)
	assert.Empty(t, f.listAppointments("2027-02-01"))
}

func TestListAppointmentsLoadsDesktopRowWithNulls(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.InsertAppointment(f.customerID, "2027-01-27T10:00:00-05:00")

	assert.Equal(t, []uuid.UUID{id}, listIDs(f.listAppointments("2027-01-27")))
}

func TestListCustomerAppointmentsPagesThroughEqualStartTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedIDs []uuid.UUID
	for range 35 {
		expectedIDs = append(expectedIDs, f.InsertAppointment(f.customerID, "2027-01-27T10:00:00-05:00"))
	}

	first := apitest.Must(f.user.ListCustomerAppointmentsWithResponse(t.Context(), f.customerID, nil)).JSON200
	require.NotNil(t, first.NextCursor)
	second := apitest.Must(f.user.ListCustomerAppointmentsWithResponse(t.Context(), f.customerID,
		&api.ListCustomerAppointmentsParams{Cursor: first.NextCursor})).JSON200

	assert.ElementsMatch(t, expectedIDs, listIDs(append(first.Items, second.Items...)))
	assert.Nil(t, second.NextCursor)
}

func TestListAffectedAppointmentsReturnsOverlappingBookedOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment("2027-01-27 13:30", 30)
	overlapping := f.bookAppointment("2027-01-27 13:45", 30)
	f.sendCancel(f.bookAppointment("2027-01-27 15:00", 30), "Unwell")
	f.bookAppointment("2027-01-27 16:00", 30)

	response := apitest.Must(f.user.ListAffectedAppointmentsWithResponse(t.Context(), f.insertAbsence()))

	assert.Equal(t, []uuid.UUID{overlapping.ID}, listIDs(*response.JSON200))
}

func TestPersonalEventAffectsOnlyItsOwnersAppointments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	owned := f.bookAppointment("2027-01-27 10:00", 30)
	f.InsertAppointment(f.customerID, "2027-01-27T10:00:00-05:00")
	eventID := f.insertEvent(api.ScheduleEventKindPersonal, owned.StartAt, owned.EndAt)

	response := apitest.Must(f.user.ListAffectedAppointmentsWithResponse(t.Context(), eventID))

	assert.Equal(t, []uuid.UUID{owned.ID}, listIDs(*response.JSON200))
}
