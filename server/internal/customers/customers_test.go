package customers_test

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

func buildNewCustomer(name string) api.NewCustomer {
	return api.NewCustomer{ID: uuid.New(), Name: name, Sex: api.SexUnknown}
}

func parseBirthDate(date string) *pgtype.Date {
	return &pgtype.Date{Time: apitest.Must(time.Parse(time.DateOnly, date)), Valid: true}
}

func TestCreateCustomerSkipsChartNumbersInUse(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`INSERT INTO customers (clinic_id, chart_no, name) VALUES ($1, 'DW1001', 'Imported')`, clinic.ID)

	response := apitest.Must(clinic.SignIn(apitest.Nurse).CreateCustomerWithResponse(t.Context(), buildNewCustomer("Mira Holt")))

	apitest.RequireStatus(t, response, http.StatusCreated)
	assert.Equal(t, "DW1002", response.JSON201.ChartNo)
}

func TestCreateCustomerRetryReturnsStoredRow(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	body := buildNewCustomer("Mira Holt")
	first := apitest.Must(user.CreateCustomerWithResponse(t.Context(), body))

	retry := apitest.Must(user.CreateCustomerWithResponse(t.Context(), body))

	apitest.RequireStatus(t, retry, http.StatusCreated)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestCreateCustomerRejectsSameIDWithDifferentContent(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	body := buildNewCustomer("Mira Holt")
	apitest.Must(user.CreateCustomerWithResponse(t.Context(), body))
	body.Phone = "555-0123"

	response := apitest.Must(user.CreateCustomerWithResponse(t.Context(), body))

	apitest.RequireError(t, response, http.StatusConflict, "already_exists")
}

func TestCreateCustomerRejectsBlankName(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	response := apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildNewCustomer("  ")))

	failure := apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
	assert.Equal(t, map[string]string{"name": "pattern"}, *failure.FieldErrors)
}

func TestUpdateCustomerAcceptsCurrentUpdatedAt(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	customer := apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildNewCustomer("Mira Holt"))).JSON201

	response := apitest.Must(user.UpdateCustomerWithResponse(t.Context(), customer.ID,
		&api.UpdateCustomerParams{IfUnmodifiedSince: customer.UpdatedAt}, api.CustomerDetails{Name: "Mira Lane", Sex: api.SexFemale}))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, "Mira Lane", response.JSON200.Name)
}

func TestUpdateCustomerIsStaleAfterDesktopWrite(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	customer := apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildNewCustomer("Mira Holt"))).JSON201
	clinic.Exec(`UPDATE customers SET phone = '555-0199' WHERE id = $1`, customer.ID)

	response := apitest.Must(user.UpdateCustomerWithResponse(t.Context(), customer.ID,
		&api.UpdateCustomerParams{IfUnmodifiedSince: customer.UpdatedAt}, api.CustomerDetails{Name: "Mira Lane", Sex: api.SexFemale}))

	apitest.RequireError(t, response, http.StatusConflict, "stale")
}

func TestGetCustomerHidesAnotherClinicsCustomer(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	otherCustomerID := clinic.CreateClinic().InsertCustomer("Mira Holt")

	response := apitest.Must(clinic.SignIn(apitest.Nurse).GetCustomerWithResponse(t.Context(), otherCustomerID))

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}

func TestCreateCustomerRejectsFutureBirthDate(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	response := apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildCustomerWithIdentity("Mira Holt", "2088-04-02", "")))

	failure := apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
	assert.Equal(t, map[string]string{"birth_date": "future"}, *failure.FieldErrors)
}

func TestBirthDateSurvivesTwoPhoneChanges(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	customer := apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildCustomerWithIdentity("Mira Holt", "1990-01-01", ""))).JSON201

	for _, phone := range []string{"555-0101", "555-0102"} {
		customer = apitest.Must(user.UpdateCustomerWithResponse(t.Context(), customer.ID,
			&api.UpdateCustomerParams{IfUnmodifiedSince: customer.UpdatedAt},
			api.CustomerDetails{Name: customer.Name, BirthDate: customer.BirthDate, Sex: customer.Sex, Phone: phone})).JSON200
	}

	assert.Equal(t, parseBirthDate("1990-01-01"), customer.BirthDate)
}

func TestAlertsDistinguishNoneKnownFromNotAsked(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	for _, alerts := range []*[]string{nil, {}, {"Allergy: latex"}} {
		body := buildNewCustomer("Mira Holt")
		body.Alerts = alerts
		assert.Equal(t, alerts, apitest.Must(user.CreateCustomerWithResponse(t.Context(), body)).JSON201.Alerts)
	}
}
