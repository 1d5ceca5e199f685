package visits_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestCheckInMarksAppointmentArrived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	visit := f.checkInVisit()

	assert.Equal(t, "arrived", f.getAppointmentStatus(visit))
}

func TestCheckInRecordsServerTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	visit := f.checkInVisit()

	assert.WithinDuration(t, f.Clock.Now(), *visit.CheckedInAt, time.Minute)
}

func TestCheckInIsRefusedOnAnotherDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendUpdate(f.bookVisit(tomorrow), api.VisitDetails{Status: api.VisitStatusWaiting})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "check_in_wrong_date")
}

func TestExpectedVisitCannotSkipCheckIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendUpdate(f.bookVisit(today), api.VisitDetails{Status: api.VisitStatusInProgress})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "check_in_required")
}

func TestStatusCannotMoveBackward(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendUpdate(f.checkInVisit(), api.VisitDetails{Status: api.VisitStatusExpected})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "status_moves_forward")
}

func TestDischargeFromWaitingFreesRoom(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	roomID := f.InsertRoom("Treatment 1")
	visit := f.moveVisit(f.bookVisit(today), api.VisitStatusWaiting, &roomID)

	visit = f.moveVisit(visit, api.VisitStatusDischarged, &roomID)

	assert.Equal(t, api.VisitStatusDischarged, visit.Status)
	assert.Nil(t, visit.RoomID)
}

func TestRoomChangeKeepsCheckInTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()

	moved := f.moveVisit(visit, api.VisitStatusWaiting, new(f.InsertRoom("Treatment 1")))

	assert.Equal(t, visit.CheckedInAt, moved.CheckedInAt)
}

func TestRoomChangeIsStaleAfterDischarge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.moveVisit(visit, api.VisitStatusDischarged, nil)

	response := f.sendUpdate(visit, api.VisitDetails{Status: api.VisitStatusWaiting, RoomID: new(f.InsertRoom("Treatment 1"))})

	apitest.RequireError(t, response, http.StatusConflict, "stale")
}

func TestOneOfConcurrentUpdatesSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)
	statusCodes := make([]int, 20)

	var clients sync.WaitGroup
	for index := range statusCodes {
		clients.Go(func() {
			statusCodes[index] = f.sendUpdate(visit, api.VisitDetails{Status: api.VisitStatusWaiting}).StatusCode()
		})
	}
	clients.Wait()

	countByStatusCode := map[int]int{}
	for _, statusCode := range statusCodes {
		countByStatusCode[statusCode]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, countByStatusCode)
}

func TestStaffChangeAppliesToVisitOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()

	response := f.sendUpdate(visit, api.VisitDetails{Status: visit.Status, StaffID: new(f.GetStaffID(apitest.Nurse))})

	assert.Equal(t, new("Priya Nair"), response.JSON200.StaffName)
	assert.Equal(t, *visit.StaffID, apitest.QueryValue[uuid.UUID](f.Server, `SELECT staff_id FROM appointments`))
}

func TestArchivedRoomCannotBeAssigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	roomID := f.InsertRoom("Treatment 1")
	f.Exec(`UPDATE rooms SET archived = true`)

	response := f.sendUpdate(f.bookVisit(today), api.VisitDetails{Status: api.VisitStatusWaiting, RoomID: &roomID})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "room_archived")
}

func TestRevokedStaffCannotBeAssigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	staffID := f.GetStaffID(apitest.Nurse)
	f.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, staffID)

	response := f.sendUpdate(f.checkInVisit(), api.VisitDetails{Status: api.VisitStatusWaiting, StaffID: &staffID})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "staff_inactive")
}

func TestVisitOfRevokedStaffStillMoves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, visit.StaffID)

	assert.Equal(t, api.VisitStatusInProgress, f.moveVisit(visit, api.VisitStatusInProgress, nil).Status)
}

func TestAnotherClinicsRoomIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherRoomID := f.CreateClinic().InsertRoom("Treatment 1")

	response := f.sendUpdate(f.bookVisit(today), api.VisitDetails{Status: api.VisitStatusWaiting, RoomID: &otherRoomID})

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}

func TestAnotherClinicsVisitIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.checkInVisit()
	f.user = f.CreateClinic().SignIn(apitest.Coordinator)

	apitest.RequireError(t, apitest.Must(f.user.GetVisitWithResponse(t.Context(), visit.ID)), http.StatusNotFound, "not_found")
	apitest.RequireError(t, f.sendUpdate(visit, api.VisitDetails{Status: api.VisitStatusDischarged}), http.StatusNotFound, "not_found")
	apitest.RequireError(t, f.sendUndo(visit), http.StatusNotFound, "not_found")
	assert.Empty(t, f.getBoard(today).Visits)
}
