package visits_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const (
	today    = "2027-01-12"
	tomorrow = "2027-01-13"
)

// fixture is a clinic with a signed-in coordinator.
type fixture struct {
	*apitest.Clinic
	t    *testing.T
	user *apitest.User
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	clinic := apitest.StartClinic(t)
	return &fixture{Clinic: clinic, t: t, user: clinic.SignIn(apitest.Coordinator)}
}

// bookVisit inserts an appointment at 11:00 on date by SQL, and returns its visit.
func (f *fixture) bookVisit(date string) api.Visit {
	appointmentID := f.InsertAppointment(f.InsertCustomer("Mira Holt"), date+"T11:00:00-05:00")
	return f.getVisit(apitest.QueryValue[uuid.UUID](f.Server, `SELECT id FROM visits WHERE appointment_id = $1`, appointmentID))
}

func (f *fixture) getVisit(id uuid.UUID) api.Visit {
	f.t.Helper()
	response := apitest.Must(f.user.GetVisitWithResponse(f.t.Context(), id))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return *response.JSON200
}

func (f *fixture) getBoard(date string) api.Board {
	f.t.Helper()
	params := &api.GetBoardParams{Date: apitest.ParseDate(date)}
	response := apitest.Must(f.user.GetBoardWithResponse(f.t.Context(), params))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return *response.JSON200
}

func (f *fixture) listStatuses(date string) (statuses []api.VisitStatus) {
	for _, visit := range f.getBoard(date).Visits {
		statuses = append(statuses, visit.Status)
	}
	return statuses
}

func (f *fixture) sendUpdate(visit api.Visit, details api.VisitDetails) *api.UpdateVisitResponse {
	return apitest.Must(f.user.UpdateVisitWithResponse(f.t.Context(), visit.ID, &api.UpdateVisitParams{IfUnmodifiedSince: visit.UpdatedAt}, details))
}

func (f *fixture) moveVisit(visit api.Visit, status api.VisitStatus, roomID *uuid.UUID) api.Visit {
	f.t.Helper()
	response := f.sendUpdate(visit, api.VisitDetails{Status: status, RoomID: roomID, StaffID: visit.StaffID})
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return *response.JSON200
}

// checkInVisit books a visit for today and checks it in without a room.
func (f *fixture) checkInVisit() api.Visit {
	return f.moveVisit(f.bookVisit(today), api.VisitStatusWaiting, nil)
}

func (f *fixture) sendUndo(visit api.Visit) *api.UndoVisitStepResponse {
	return apitest.Must(f.user.UndoVisitStepWithResponse(f.t.Context(), visit.ID, &api.UndoVisitStepParams{IfUnmodifiedSince: visit.UpdatedAt}))
}

// undoStep returns nil if the undo deleted the visit.
func (f *fixture) undoStep(visit api.Visit) *api.Visit {
	f.t.Helper()
	response := f.sendUndo(visit)
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return response.JSON200.Visit
}

func (f *fixture) buildWalkIn() api.NewWalkIn {
	return api.NewWalkIn{ID: uuid.New(), CustomerID: f.InsertCustomer("Amara Diallo"), ProcedureType: "Skin check"}
}

func (f *fixture) createWalkIn(body api.NewWalkIn) api.Visit {
	f.t.Helper()
	response := apitest.Must(f.user.CreateWalkInWithResponse(f.t.Context(), body))
	apitest.RequireStatus(f.t, response, http.StatusCreated)
	return *response.JSON201
}

func (f *fixture) getAppointmentStatus(visit api.Visit) string {
	return apitest.QueryValue[string](f.Server, `SELECT status FROM appointments WHERE id = $1`, visit.AppointmentID)
}

func (f *fixture) setAppointmentStatus(visit api.Visit, status string) {
	f.Exec(`UPDATE appointments SET status = $2 WHERE id = $1`, visit.AppointmentID, status)
}

// setClock moves the server's clock and replaces the access token that this expires.
func (f *fixture) setClock(now string) {
	f.Clock.Set(apitest.ParseTime(now))
	f.user = f.SignIn(apitest.Coordinator)
}
