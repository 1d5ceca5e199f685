package clinics_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

type week = []api.OpeningInterval

var (
	mondayMorning = api.OpeningInterval{IsoWeekday: 1, OpensAt: "09:00", ClosesAt: "13:00"}
	mondayEvening = api.OpeningInterval{IsoWeekday: 1, OpensAt: "14:00", ClosesAt: "24:00"}
	mondayAllDay  = api.OpeningInterval{IsoWeekday: 1, OpensAt: "09:00", ClosesAt: "18:00"}
)

func setOpeningHours(t *testing.T, admin *apitest.User, previous, next week) apitest.Response {
	return apitest.Must(admin.SetOpeningHoursWithResponse(t.Context(), api.SetOpeningHoursJSONRequestBody{PreviousIntervals: previous, Intervals: next}))
}

func TestSetOpeningHoursReplacesTheWeek(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	previous := week{}
	for _, next := range []week{{mondayAllDay}, {mondayMorning, mondayEvening}, {mondayEvening}, {}} {
		apitest.RequireStatus(t, setOpeningHours(t, admin, previous, next), http.StatusNoContent)

		assert.Equal(t, next, *apitest.Must(admin.ListOpeningHoursWithResponse(t.Context())).JSON200)
		previous = next
	}
}

func TestSetOpeningHoursRetrySucceeds(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	setOpeningHours(t, admin, week{}, week{mondayEvening, mondayMorning})

	apitest.RequireStatus(t, setOpeningHours(t, admin, week{}, week{mondayEvening, mondayMorning}), http.StatusNoContent)
}

func TestSetOpeningHoursIsStaleAfterAnotherChange(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	setOpeningHours(t, admin, week{}, week{mondayMorning})

	apitest.RequireError(t, setOpeningHours(t, admin, week{}, week{mondayAllDay}), http.StatusConflict, "stale")
}

func TestSetOpeningHoursRejectsOverlap(t *testing.T) {
	t.Parallel()

	response := setOpeningHours(t, apitest.StartClinic(t).SignIn(apitest.Admin), week{}, week{mondayEvening, mondayAllDay})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "overlapping_intervals")
}

func TestSetOpeningHoursRejectsClosingBeforeOpening(t *testing.T) {
	t.Parallel()

	response := setOpeningHours(t, apitest.StartClinic(t).SignIn(apitest.Admin), week{}, week{{IsoWeekday: 1, OpensAt: "09:00", ClosesAt: "05:00"}})

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_interval")
}
