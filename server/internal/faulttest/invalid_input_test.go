package faulttest_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/internal/apitest"
)

const (
	jsonBodyLimitBytes = 1 << 20
	// oversizedArrayBytes exceeds every array's limit, in a body that is within its own.
	oversizedArrayBytes = 400_000
)

// oversizedText exceeds every maxLength.
var oversizedText = strings.Repeat("x", 20_001)

// listInvalidValues returns, by name, replacements of a valid value that its schema must reject.
func listInvalidValues(valid any) map[string]any {
	switch valid := valid.(type) {
	case string:
		invalid := map[string]any{"NUL": valid + "\x00", "oversized": oversizedText, "wrong type": true}
		if _, err := time.Parse(time.RFC3339, valid); err == nil {
			invalid["earliest time"], invalid["latest time"] = "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"
			invalid["impossible time"] = "2027-02-30T10:00:00Z"
		}
		if _, err := time.Parse(time.DateOnly, valid); err == nil {
			invalid["earliest date"], invalid["latest date"] = "0000-01-01", "9999-12-31"
			invalid["impossible date"], invalid["infinite date"] = "2027-02-30", "infinity"
		}
		return invalid
	case float64:
		return map[string]any{"negative": -1, "beyond int64": 1e30, "beyond float64": json.Number("1e999"), "wrong type": "1"}
	case []any:
		itemBytes := len(apitest.Must(json.Marshal(valid[0])))
		return map[string]any{"oversized": slices.Repeat(valid[:1], oversizedArrayBytes/(itemBytes+1)), "null item": []any{nil}, "wrong type": "[]"}
	default:
		return map[string]any{"wrong type": "text"}
	}
}

// checkEveryOperation passes each operation's valid request to sendInvalidRequests. It then checks that
// nothing was written, and that the valid request succeeds, so each refusal was due to the invalid part.
func checkEveryOperation(t *testing.T, sendInvalidRequests func(*deployment, request)) {
	d := startDeployment(t)
	sharedFixture := d.createFixture(apitest.Admin)
	for operationID, operation := range getOperations() {
		f := sharedFixture
		if operation.method != http.MethodGet {
			f = d.createFixture(operation.getPermittedLogin())
		}
		auditEntryCount := d.countAuditEntries()

		sendInvalidRequests(d, f.buildRequest(operationID))

		assert.Equal(t, auditEntryCount, d.countAuditEntries(), "%s wrote audit entries", operationID)
		assert.Equal(t, operation.getSuccess(), d.sendRequest(f.buildRequest(operationID)).outcome, operationID)
	}
}

func assertRefused(t *testing.T, r request, received response, description string) {
	t.Helper()
	assert.Contains(t, []int{http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}, received.status, "%s: %s", r.OperationID, description)
}

func TestInvalidParametersAreRefused(t *testing.T) {
	t.Parallel()
	checkEveryOperation(t, func(d *deployment, r request) {
		for _, field := range listChildFields("", r.values["parameters"]) {
			invalidValues := listInvalidValues(field.value)
			delete(invalidValues, "wrong type") // Every parameter is text.
			invalidValues["invalid UTF-8"] = field.value.(string) + "\xff"
			for name, invalid := range invalidValues {
				field.setValue(invalid)
				assertRefused(t, r, d.sendRequest(r), field.path+": "+name)
			}
			field.setValue(field.value)
		}
		if r.header.Get(preconditionHeader) != "" {
			for _, invalid := range []string{"Tue, 12 Jan 2027 15:42:00 GMT", "2027-02-30T10:00:00Z", "\xff", oversizedText} {
				r.header.Set(preconditionHeader, invalid)
				assertRefused(t, r, d.sendRequest(r), fmt.Sprintf("%s: %.30q", preconditionHeader, invalid))
			}
		}
	})
}

// Every operation shares the authentication of these headers. HTTP cannot carry NUL in a header.
func TestInvalidCredentialHeadersAreRefused(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f := d.createFixture(apitest.Admin)

	for _, name := range []string{"Authorization", "X-Device-Code"} {
		for _, suffix := range []string{"\xff", oversizedText} {
			r := f.buildRequest("getBoard")
			r.header.Set(name, r.header.Get(name)+suffix)

			status := d.sendRequest(r).status

			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusUnprocessableEntity}, status, "%s: %.10q", name, suffix)
		}
	}
}

func TestInvalidBodyFieldsAreRefused(t *testing.T) {
	t.Parallel()
	checkEveryOperation(t, func(d *deployment, r request) {
		for _, field := range listChildFields("", r.values["body"]) {
			for name, invalid := range listInvalidValues(field.value) {
				field.setValue(invalid)
				assertRefused(t, r, d.sendRequest(r), field.path+": "+name)
			}
			field.setValue(field.value)
		}
	})
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	checkEveryOperation(t, func(d *deployment, r request) {
		if r.RequestBody == nil {
			return
		}
		valid := string(r.encodeJSON())
		malformedJSON := map[string]string{
			"empty": "", "null": "null", "array": "[]", "NUL": "\x00", "truncated": valid[:len(valid)-1],
			"trailing data": valid + "{}", "deeply nested": strings.Repeat("[", 20_000),
		}
		// encoding/json would assign this second key to the same struct field, without validation.
		for key, value := range r.values["body"].(map[string]any) {
			if _, isText := value.(string); isText {
				malformedJSON["upper-case "+key] = fmt.Sprintf(`%s,%q:%q}`, valid[:len(valid)-1], strings.ToUpper(key), oversizedText)
			}
		}
		for name, jsonBody := range malformedJSON {
			contentType, body := r.encodeBody([]byte(jsonBody))
			assertRefused(t, r, apitest.Must(r.sendBodyTo(d.URL, contentType, body)), name)
		}

		contentType, body := r.encodeBody([]byte(valid))
		assertRefused(t, r, apitest.Must(r.sendBodyTo(d.URL, "text/plain", body)), "wrong content type")
		assertRefused(t, r, apitest.Must(r.sendBodyTo(d.URL, contentType, body[:len(body)*3/4])), "truncated body")
	})
}

func TestOversizedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	checkEveryOperation(t, func(d *deployment, r request) {
		if r.RequestBody == nil {
			return
		}
		limitBytes, isUpload := r.Extensions["x-upload-limit-bytes"].(float64)
		if !isUpload {
			limitBytes = jsonBodyLimitBytes
		}
		contentType, body := r.encodeBody(append(r.encodeJSON(), bytes.Repeat([]byte(" "), int(limitBytes))...))

		received := apitest.Must(r.sendBodyTo(d.URL, contentType, body))

		assert.Equal(t, outcome{http.StatusRequestEntityTooLarge, "too_large"}, received.outcome, r.OperationID)
	})
}
