package customers_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func buildCustomerWithIdentity(name, birthDate, phone string) api.NewCustomer {
	customer := buildNewCustomer(name)
	customer.Phone = phone
	if birthDate != "" {
		customer.BirthDate = parseBirthDate(birthDate)
	}
	return customer
}

func findDuplicates(t *testing.T, user *apitest.User, customer api.NewCustomer) []api.Customer {
	t.Helper()
	response := apitest.Must(user.FindDuplicateCustomersWithResponse(t.Context(), customer))
	apitest.RequireStatus(t, response, http.StatusOK)
	return *response.JSON200
}

func TestDuplicateNeedsSameNameWithBirthDateOrPhone(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildCustomerWithIdentity("Mira Holt", "1988-04-02", "(201) 555-0123")))
	apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildNewCustomer("Ben Kim")))

	for _, testCase := range []struct {
		title, name, birthDate, phone string
		expectedCount                 int
	}{
		{"other case and spacing", " mira  HOLT ", "1988-04-02", "", 1},
		{"other word order", "Holt, Míra", "1988-04-02", "", 1},
		{"phone with a country code", "Mira Holt", "", "+1 201 555 0123", 1},
		{"child who shares the phone", "Tess Holt", "2019-06-11", "(201) 555-0123", 0},
		{"twin whose name is an anagram", "Amir Holt", "1988-04-02", "", 0},
		{"name alone", "Mira Holt", "1990-01-01", "555-9999", 0},
		{"birth date and phone both missing", "Ben Kim", "", "", 0},
	} {
		duplicates := findDuplicates(t, user, buildCustomerWithIdentity(testCase.name, testCase.birthDate, testCase.phone))
		assert.Len(t, duplicates, testCase.expectedCount, testCase.title)
	}
}

func TestCustomerIsNotItsOwnDuplicate(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	customer := buildCustomerWithIdentity("Mira Holt", "1988-04-02", "")
	apitest.Must(user.CreateCustomerWithResponse(t.Context(), customer))

	assert.Empty(t, findDuplicates(t, user, customer))
}

func TestAnotherClinicsCustomerIsNoDuplicate(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`INSERT INTO customers (clinic_id, name, birth_date) VALUES ($1, 'Mira Holt', '1988-04-02')`, clinic.CreateClinic().ID)

	assert.Empty(t, findDuplicates(t, clinic.SignIn(apitest.Nurse), buildCustomerWithIdentity("Mira Holt", "1988-04-02", "")))
}

func TestChildWhoSharesAPhoneCanBeCreated(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildCustomerWithIdentity("Mira Holt", "1988-04-02", "555-0123")))

	response := apitest.Must(user.CreateCustomerWithResponse(t.Context(), buildCustomerWithIdentity("Tess Holt", "2019-06-11", "555-0123")))

	apitest.RequireStatus(t, response, http.StatusCreated)
}
