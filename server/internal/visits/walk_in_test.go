package visits_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestWalkInWaitsWithOwnStaffAndProcedure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildWalkIn()
	body.StaffID = new(f.GetStaffID(apitest.Nurse))

	visit := f.createWalkIn(body)

	assert.Equal(t, api.VisitStatusWaiting, visit.Status)
	assert.Equal(t, new("Priya Nair"), visit.StaffName)
	assert.Equal(t, "Skin check", visit.ProcedureType)
}

func TestWalkInIsOnClinicDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setClock("2027-01-12T23:30:00-05:00")

	visit := f.createWalkIn(f.buildWalkIn())

	assert.Equal(t, []api.Visit{visit}, f.getBoard(today).Visits)
}

func TestWalkInRetryReturnsStoredVisit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildWalkIn()
	first := f.createWalkIn(body)

	assert.Equal(t, first, f.createWalkIn(body))
}

func TestWalkInRejectsSameIDWithDifferentContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildWalkIn()
	f.createWalkIn(body)
	body.ProcedureType = "Consultation"

	response := apitest.Must(f.user.CreateWalkInWithResponse(t.Context(), body))

	apitest.RequireError(t, response, http.StatusConflict, "already_exists")
}

func TestWalkInOfAnotherClinicsCustomerIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildWalkIn()
	body.CustomerID = f.CreateClinic().InsertCustomer("Mira Holt")

	response := apitest.Must(f.user.CreateWalkInWithResponse(t.Context(), body))

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}
