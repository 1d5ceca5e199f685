package customers_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func searchCustomers(t *testing.T, user *apitest.User, query string) api.CustomerSearchResult {
	t.Helper()
	response := apitest.Must(user.SearchCustomersWithResponse(t.Context(), &api.SearchCustomersParams{Q: &query}))
	apitest.RequireStatus(t, response, http.StatusOK)
	return *response.JSON200
}

func listNames(customers []api.CustomerSummary) (names []string) {
	for _, customer := range customers {
		names = append(names, customer.Name)
	}
	return names
}

func TestSearchFindsTheOnlyMatchingCustomer(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`
		INSERT INTO customers (clinic_id, chart_no, name, phone) SELECT $1, * FROM (VALUES
			('10482', 'Mira Holt', '(201) 555-0123'), ('09917', 'Zoé Hébert', NULL), ('A-77', '김하윤', '010-8642-8642'),
			(NULL, 'Sean O’Connor', '+353 1 496 7788'), ('B1', 'Łucja Żak', NULL), ('B2', 'Пётр Ильин', NULL),
			('B3', '山田 太郎', NULL), ('B4', 'Anne-Marie van der Berg', NULL), ('B5', 'مُحَمَّد', NULL)) AS customer`, clinic.ID)
	user := clinic.SignIn(apitest.Nurse)

	queriesByName := map[string][]string{
		"Mira Holt": {
			"2015550123", "555-0123", "0123", "201.555", "+1 (201) 555-0123", "５５５０１２３", "10482", "#10482", "104",
			" mira  HOLT ", "holt mira", "Holt, Mira", "miraholt", "holtmira", "ho mi", "olt", "holt 0123",
		},
		"Zoé Hébert":              {"hebert", "He\u0301bert", "ZOÉ", "9917"},
		"김하윤":                     {"하윤", "김", "윤", "김 하윤", "하윤 김", "\u1112\u1161\u110b\u1172\u11ab", "a77", "A-77", "+82 10 8642 8642"},
		"Sean O’Connor":           {"o'connor", "oconnor", "O Connor", "oʼconnor", "dw1001", "1001", "4967788"},
		"Łucja Żak":               {"lucja zak", "ŁUC"},
		"Пётр Ильин":              {"петр", "ИЛЬИН"},
		"山田 太郎":                   {"田", "山田太郎", "太郎　山田"},
		"Anne-Marie van der Berg": {"annemarie", "vanderberg", "berg anne marie"},
		"مُحَمَّد":                {"محمد"},
	}
	for expectedName, queries := range queriesByName {
		for _, query := range queries {
			assert.Equal(t, []string{expectedName}, listNames(searchCustomers(t, user, query).Customers), "query %q", query)
		}
	}
}

func TestSearchTreatsSQLAndPatternCharactersAsText(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertCustomer("Mira Holt")
	user := clinic.SignIn(apitest.Nurse)

	for _, query := range []string{"%", "_", `\`, "^", "' OR true --"} {
		assert.Empty(t, searchCustomers(t, user, query).Customers, "query %q", query)
	}
}

func TestSearchRanksExactNameThenPrefixThenWordThenSubstring(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	for _, name := range []string{"Akim Bello", "Ben Kim", "Kimberly Stone", "Kim"} {
		clinic.InsertCustomer(name)
	}

	result := searchCustomers(t, clinic.SignIn(apitest.Nurse), "kim")

	assert.Equal(t, []string{"Kim", "Kimberly Stone", "Ben Kim", "Akim Bello"}, listNames(result.Customers))
}

func TestSearchRanksExactChartNumberThenPhoneEnding(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`
		INSERT INTO customers (clinic_id, chart_no, name, phone) SELECT $1, * FROM (VALUES
			('1', 'A middle', '201 4417 000'), ('2', 'B ending', '555-4417'), ('4417', 'C chart', NULL)) AS customer`, clinic.ID)

	result := searchCustomers(t, clinic.SignIn(apitest.Nurse), "4417")

	assert.Equal(t, []string{"C chart", "B ending", "A middle"}, listNames(result.Customers))
}

func TestSearchKeepsExactMatchFirstWhenResultsAreTruncated(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`INSERT INTO customers (clinic_id, name) SELECT $1, 'Lee Anna' FROM generate_series(1, 60)`, clinic.ID)
	clinic.InsertCustomer("Ann Lee")

	result := searchCustomers(t, clinic.SignIn(apitest.Nurse), "lee ann")

	assert.Equal(t, "Ann Lee", result.Customers[0].Name)
}

func TestSearchTruncatesAfter50Results(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`INSERT INTO customers (clinic_id, name) SELECT $1, 'Lee Anna' FROM generate_series(1, 51)`, clinic.ID)

	result := searchCustomers(t, clinic.SignIn(apitest.Nurse), "lee ann")

	assert.Len(t, result.Customers, 50)
	assert.True(t, result.HasMore)
}

func TestSearchCountsCustomerOnceWhenSeveralTiersMatch(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`INSERT INTO customers (clinic_id, name) SELECT $1, 'Kim' FROM generate_series(1, 49)`, clinic.ID)
	clinic.InsertCustomer("Akim Bello")

	result := searchCustomers(t, clinic.SignIn(apitest.Nurse), "kim")

	assert.Equal(t, []string{"Kim", "Akim Bello"}, listNames(result.Customers[48:]))
	assert.False(t, result.HasMore)
}

func TestBlankSearchListsOnlyOwnClinicByName(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertCustomer("Zoé Hébert")
	clinic.InsertCustomer("Élodie Marchand")
	clinic.CreateClinic().InsertCustomer("Mira Holt")

	result := searchCustomers(t, clinic.SignIn(apitest.Nurse), "")

	assert.Equal(t, []string{"Élodie Marchand", "Zoé Hébert"}, listNames(result.Customers))
	assert.False(t, result.HasMore)
}

func TestSearchFindsNameAfterDesktopUpdate(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE customers SET name = 'Mira Lane' WHERE id = $1`, clinic.InsertCustomer("Mira Holt"))

	assert.Equal(t, []string{"Mira Lane"}, listNames(searchCustomers(t, clinic.SignIn(apitest.Nurse), "lane").Customers))
}

func TestSearchFindsDesktopNameLongerThanAnIndexEntry(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`
		INSERT INTO customers (clinic_id, name)
		SELECT $1, 'Holt ' || string_agg(md5(index::text), ' ') FROM generate_series(1, 300) AS index`, clinic.ID)

	assert.Len(t, searchCustomers(t, clinic.SignIn(apitest.Nurse), "holt").Customers, 1)
}

func TestListCustomerSummariesKeepsOrderAndOmitsAnotherClinic(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	firstID, secondID := clinic.InsertCustomer("Mira Holt"), clinic.InsertCustomer("Zoé Hébert")
	ids := secondID.String() + "," + clinic.CreateClinic().InsertCustomer("Ben Kim").String() + "," + firstID.String()

	response := apitest.Must(clinic.SignIn(apitest.Nurse).ListCustomerSummariesWithResponse(t.Context(), &api.ListCustomerSummariesParams{Ids: ids}))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, []string{"Zoé Hébert", "Mira Holt"}, listNames(*response.JSON200))
}
