package app_test

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/app"
)

// sendRawRequest bypasses the generated client, which cannot build an invalid request.
func sendRawRequest(t *testing.T, method, url string, header http.Header, body string) int {
	t.Helper()
	request := apitest.Must(http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body)))
	request.Header = header.Clone()
	request.Header.Set("Content-Type", "application/json")
	request.Close = true
	response := apitest.Must(http.DefaultClient.Do(request))
	defer response.Body.Close()
	return response.StatusCode
}

func TestUpdateWithoutIfUnmodifiedSinceGives428(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	status := sendRawRequest(t, http.MethodPut, clinic.URL+"/customers/"+uuid.NewString(), clinic.SignIn(apitest.Nurse).Header, `{}`)

	assert.Equal(t, http.StatusPreconditionRequired, status)
}

func TestValidationErrorOmitsSubmittedValue(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	response := apitest.Must(user.CreateCustomerWithResponse(t.Context(), api.NewCustomer{ID: uuid.New(), Name: "Mira Holt", Sex: "private-value"}))

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
	assert.NotContains(t, string(response.Body), "private-value")
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`ALTER TABLE procedure_types RENAME TO missing`)

	response := apitest.Must(clinic.SignIn(apitest.Nurse).ListProcedureTypesWithResponse(t.Context()))

	assert.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, string(response.Body))
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	response := apitest.Must(user.GetProfileWithResponse(t.Context()))

	assert.Equal(t, "no-store", response.HTTPResponse.Header.Get("Cache-Control"))
}

func TestRequestLogNamesRoutePatternUnderResponsesRequestID(t *testing.T) {
	t.Parallel()
	logFile := apitest.Must(os.Create(filepath.Join(t.TempDir(), "log")))
	t.Cleanup(func() { _ = logFile.Close() })
	user := apitest.StartClinic(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	}).SignIn(apitest.Nurse)

	response := apitest.Must(user.GetCustomerWithResponse(t.Context(), uuid.New()))

	routesByRequestID := map[any]any{}
	for line := range strings.Lines(string(apitest.Must(os.ReadFile(logFile.Name())))) {
		var entry map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &entry))
		routesByRequestID[entry["request_id"]] = entry["route"]
	}
	assert.Equal(t, "GET /customers/{id}", routesByRequestID[response.HTTPResponse.Header.Get("X-Request-Id")])
}

func TestHealthEndpointsNeedNoCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, path := range []string{"/health/live", "/health/ready"} {
		status := sendRawRequest(t, http.MethodGet, server.URL+path, http.Header{}, "")
		assert.Equal(t, http.StatusNoContent, status, path)
	}
}
