package visits_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestBoardListsOnlyEventsOfItsDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`
		INSERT INTO schedule_events (clinic_id, kind, title, start_at, end_at) VALUES
		($1, 'clinic_event', 'Deep clean', '2027-01-11 00:00-05', '2027-01-12 00:00-05'),
		($1, 'clinic_event', 'Training', '2027-01-12 22:00-05', '2027-01-12 23:00-05')`, f.ID)

	events := f.getBoard(today).Events

	require.Len(t, events, 1)
	assert.Equal(t, "Training", events[0].Title)
}

func TestBoardOmitsRevokedMembersPersonalEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ownerID := f.GetStaffID(apitest.Clinician)
	f.Exec(`
		INSERT INTO schedule_events (clinic_id, owner_staff_id, kind, title, start_at, end_at)
		VALUES ($1, $2, 'personal', 'Dentist', '2027-01-12 14:00-05', '2027-01-12 15:00-05')`, f.ID, ownerID)
	require.Len(t, f.getBoard(today).Events, 1)

	f.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, ownerID)

	assert.Empty(t, f.getBoard(today).Events)
}

func TestBoardLoadsVisitWithOnlyRequiredColumns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Exec(`INSERT INTO visits (customer_id, date, status) VALUES ($1, $2, 'discharged')`, f.InsertCustomer("Mira Holt"), today)

	assert.Equal(t, []api.VisitStatus{"discharged"}, f.listStatuses(today))
}

func TestBoardListsEachVisitAsItIsStored(t *testing.T) {
	f := newFixture(t)
	expected := []api.Visit{
		f.bookVisit(today),
		f.checkInVisit(),
		f.moveVisit(f.checkInVisit(), api.VisitStatusInProgress, new(f.InsertRoom("Laser room"))),
	}

	assert.ElementsMatch(t, expected, f.getBoard(today).Visits)
}

func TestBoardCarriesOverCheckedInVisitsAtMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)
	f.checkInVisit()
	f.moveVisit(f.checkInVisit(), api.VisitStatusDischarged, nil)

	f.setClock("2027-01-13T00:01:00-05:00")

	assert.Equal(t, []api.VisitStatus{"waiting"}, f.listStatuses(tomorrow))
}

func TestFutureBoardOmitsCheckedInVisits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.checkInVisit()

	assert.Empty(t, f.listStatuses(tomorrow))
}

func TestVersionIsLatestUpdatedAtInMicroseconds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)

	f.Exec(`UPDATE customers SET alerts = '{Latex}'`)

	customer := apitest.Must(f.user.GetCustomerWithResponse(t.Context(), visit.CustomerID)).JSON200
	assert.Equal(t, customer.UpdatedAt.UnixMicro(), f.getVisit(visit.ID).Version)
}
