package charts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func (c chart) getSummary() api.ChartSummary {
	c.t.Helper()
	response := apitest.Must(c.user.GetChartSummaryWithResponse(c.t.Context(), c.customerID))
	apitest.RequireStatus(c.t, response, http.StatusOK)
	return *response.JSON200
}

func TestSummaryOfNewChartIsEmpty(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.ChartSummary{}, startChart(t).getSummary())
}

func TestSummaryPrefersActiveVisit(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.insertVisit(chart.customerID, "2027-01-12", "discharged")
	expectedID := chart.insertVisit(chart.customerID, "2027-01-12", "waiting")
	chart.InsertAppointment(chart.customerID, "2027-01-12T16:00:00-05:00")

	assert.Equal(t, expectedID, chart.getSummary().Visit.ID)
}

func TestSummaryUsesClinicDateAfterUTCMidnight(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	expectedID := chart.insertVisit(chart.customerID, "2027-01-12", "discharged")
	chart.InsertAppointment(chart.customerID, "2027-01-13T09:00:00-05:00")
	chart.Clock.Set(apitest.ParseTime("2027-01-12T21:00:00-05:00"))
	chart.user = chart.SignIn(apitest.Director)

	assert.Equal(t, expectedID, chart.getSummary().Visit.ID)
}

func TestNextAppointmentSkipsPastAndCancelledOnes(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.InsertAppointment(chart.customerID, "2027-01-12T09:00:00-05:00")
	cancelledID := chart.InsertAppointment(chart.customerID, "2027-01-14T09:00:00-05:00")
	chart.Exec(`UPDATE appointments SET status = 'cancelled', cancel_reason = 'Unwell' WHERE id = $1`, cancelledID)
	chart.InsertAppointment(chart.customerID, "2027-01-20T09:00:00-05:00")

	assert.WithinDuration(t, apitest.ParseTime("2027-01-20T09:00:00-05:00"), chart.getSummary().NextAppointment.OccursAt, 0)
}

func TestCustomerVisitsAreTheCheckedInOnesOfTheDate(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.insertVisit(chart.customerID, "2027-01-11", "discharged")
	expectedID := chart.insertVisit(chart.customerID, "2027-01-12", "waiting")
	chart.InsertAppointment(chart.customerID, "2027-01-12T16:00:00-05:00")

	visits := *apitest.Must(chart.user.ListCustomerVisitsWithResponse(t.Context(), chart.customerID,
		&api.ListCustomerVisitsParams{Date: apitest.ParseDate("2027-01-12")})).JSON200

	require.Len(t, visits, 1)
	assert.Equal(t, expectedID, visits[0].ID)
}

func TestAnotherClinicsChartIsNotFound(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("Healing well.")
	record := chart.postProcedure(chart.buildProcedure()).JSON201
	chart.user = chart.CreateClinic().SignIn(apitest.Director)
	user, ctx := chart.user, t.Context()

	for name, response := range map[string]apitest.Response{
		"summary":          apitest.Must(user.GetChartSummaryWithResponse(ctx, chart.customerID)),
		"opening":          chart.postOpening(apitest.StartTime),
		"visits":           apitest.Must(user.ListCustomerVisitsWithResponse(ctx, chart.customerID, &api.ListCustomerVisitsParams{Date: apitest.ParseDate("2027-01-12")})),
		"list notes":       apitest.Must(user.ListChartNotesWithResponse(ctx, chart.customerID, nil)),
		"get note":         apitest.Must(user.GetChartNoteWithResponse(ctx, note.ID)),
		"list versions":    apitest.Must(user.ListChartNoteVersionsWithResponse(ctx, note.ID, nil)),
		"create note":      chart.postNote(user, api.NewChartNote{ID: uuid.New(), Body: "Text."}),
		"update note":      chart.putNote(user, note, "Text."),
		"list procedures":  apitest.Must(user.ListProcedureRecordsWithResponse(ctx, chart.customerID, nil)),
		"get procedure":    apitest.Must(user.GetProcedureRecordWithResponse(ctx, record.ID)),
		"create procedure": chart.postProcedure(chart.buildProcedure()),
		"update procedure": chart.putWithoutMaterials(record),
	} {
		assert.Equal(t, http.StatusNotFound, response.StatusCode(), name)
	}
}
