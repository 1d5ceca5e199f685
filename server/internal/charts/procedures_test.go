package charts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

var expiryDate = pgtype.Date{Time: time.Date(2028, time.March, 31, 0, 0, 0, 0, time.UTC), Valid: true}

func (c chart) buildProcedure() api.NewProcedureRecord {
	return api.NewProcedureRecord{
		ID: uuid.New(), Name: "Dermal filler", PerformedBy: c.user.StaffID, PerformedAt: apitest.StartTime,
		Materials: []api.MaterialDetails{
			{Product: " Filler ", Lot: "A1", ExpiresOn: &expiryDate, Quantity: 0.55, Unit: "mL"},
			{Product: "Cannula", Quantity: 2},
		},
	}
}

func (c chart) postProcedure(body api.NewProcedureRecord) *api.CreateProcedureRecordResponse {
	return apitest.Must(c.user.CreateProcedureRecordWithResponse(c.t.Context(), c.customerID, body))
}

func (c chart) putWithoutMaterials(record *api.ProcedureRecord) *api.UpdateProcedureRecordResponse {
	return apitest.Must(c.user.UpdateProcedureRecordWithResponse(c.t.Context(), record.ID,
		&api.UpdateProcedureRecordParams{IfUnmodifiedSince: record.UpdatedAt},
		api.ProcedureRecordDetails{
			Name: record.Name, PerformedBy: record.PerformedBy, PerformedAt: record.PerformedAt, Materials: []api.MaterialDetails{},
		}))
}

func TestCreateProcedureKeepsMaterialsInOrder(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	apitest.RequireStatus(t, chart.postProcedure(chart.buildProcedure()), http.StatusCreated)

	page := apitest.Must(chart.user.ListProcedureRecordsWithResponse(t.Context(), chart.customerID, nil)).JSON200
	assert.Equal(t, []api.Material{
		{Product: "Filler", Lot: "A1", ExpiresOn: &expiryDate, Quantity: 0.55, Unit: "mL"},
		{Product: "Cannula", Quantity: 2},
	}, page.Items[0].Materials)
}

func TestCreateProcedureRetryReturnsStoredRecord(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	body := chart.buildProcedure()
	first := chart.postProcedure(body)

	retry := chart.postProcedure(body)

	apitest.RequireStatus(t, retry, http.StatusCreated)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestCreateProcedureRejectsFutureTime(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	body := chart.buildProcedure()
	body.PerformedAt = apitest.StartTime.Add(time.Hour)

	apitest.RequireError(t, chart.postProcedure(body), http.StatusUnprocessableEntity, "performed_in_future")
}

func TestCreateProcedureRejectsAnotherCustomersVisit(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	body := chart.buildProcedure()
	body.VisitID = new(chart.insertVisit(chart.InsertCustomer("Owen Price"), "2027-01-12", "waiting"))

	apitest.RequireError(t, chart.postProcedure(body), http.StatusNotFound, "not_found")
}

func TestCoordinatorCannotWriteProcedures(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	record := chart.postProcedure(chart.buildProcedure()).JSON201
	chart.user = chart.SignIn(apitest.Coordinator)

	apitest.RequireError(t, chart.postProcedure(chart.buildProcedure()), http.StatusForbidden, "forbidden")
	apitest.RequireError(t, chart.putWithoutMaterials(record), http.StatusForbidden, "forbidden")
}

func TestUpdateProcedureReplacesMaterials(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	response := chart.putWithoutMaterials(chart.postProcedure(chart.buildProcedure()).JSON201)

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Empty(t, response.JSON200.Materials)
}

func TestUpdateProcedureIsStaleAfterDesktopChangesMaterials(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	record := chart.postProcedure(chart.buildProcedure()).JSON201
	chart.Exec(`UPDATE procedure_records SET materials = materials || '{"product": "Gauze", "quantity": 4}'`)

	apitest.RequireError(t, chart.putWithoutMaterials(record), http.StatusConflict, "stale")
}

func TestDatabaseRejectsMalformedMaterials(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	apitest.RequireStatus(t, chart.postProcedure(chart.buildProcedure()), http.StatusCreated)

	for _, materials := range []string{
		`{}`, `["Gauze"]`, `[{"quantity": 1}]`, `[{"product": "Gauze"}]`, `[{"product": "Gauze", "quantity": "NaN"}]`,
		`[{"product": "Gauze", "quantity": 1, "expires_on": "soon"}]`,
	} {
		_, err := chart.Pool.Exec(t.Context(), `UPDATE procedure_records SET materials = $1`, materials)
		assert.Error(t, err, materials)
	}
}
