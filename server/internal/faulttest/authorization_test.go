package faulttest_test

import (
	"cmp"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/apitest"
)

// getPermittedLogin returns a test login that may call the operation.
func (o operation) getPermittedLogin() string {
	if slices.Contains(o.callers, apitest.Admin) {
		return apitest.Admin
	}
	return apitest.NonMember
}

func TestOperationsWithoutTokenAreRefused(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f := d.createFixture(apitest.Admin)

	for operationID, operation := range getOperations() {
		if slices.Contains(operation.callers, anonymous) {
			continue
		}
		r := f.buildRequest(operationID)
		r.header.Del("Authorization")

		assert.Equal(t, outcome{http.StatusUnauthorized, "invalid_token"}, d.sendRequest(r).outcome, operationID)
	}
}

func TestPublicOperationsNeedNoToken(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)

	for operationID, operation := range getOperations() {
		if !slices.Contains(operation.callers, anonymous) {
			continue
		}
		r := d.createFixture(apitest.Admin).buildRequest(operationID)
		r.header = http.Header{}

		assert.Equal(t, operation.getSuccess(), d.sendRequest(r).outcome, operationID)
	}
}

func TestOperationsFromRevokedDeviceAreRefused(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f := d.createFixture(apitest.Admin)
	d.Exec(`UPDATE devices SET status = 'revoked' WHERE device_code = $1`, f.Device.Code)

	for operationID, operation := range getOperations() {
		expected := outcome{http.StatusForbidden, "revoked"}
		if operation.acceptsRevokedDevice {
			expected = operation.getSuccess()
		}

		assert.Equal(t, expected, d.sendRequest(f.buildRequest(operationID)).outcome, operationID)
	}
}

// The login apitest.NonMember has a pending membership with the admin role.
func TestOperationsAdmitOnlyTheirCallers(t *testing.T) {
	t.Parallel()
	for _, login := range signedIn {
		t.Run(login, func(t *testing.T) {
			t.Parallel()
			d := startDeployment(t)
			f := d.createFixture(login)

			for operationID, operation := range getOperations() {
				isPermitted := slices.Contains(operation.callers, login)
				expected := cmp.Or(operation.roleRefusal, outcome{http.StatusForbidden, "forbidden"})
				if isPermitted {
					expected = operation.getSuccess()
				} else if login == apitest.NonMember {
					expected = outcome{http.StatusForbidden, "membership_required"}
				}

				received := d.sendRequest(f.buildRequest(operationID))

				assert.Equal(t, expected, received.outcome, "%s: %s", operationID, received.body)
				if isPermitted && operation.method != http.MethodGet {
					f = d.createFixture(login) // The write has changed the previous one.
				}
			}
		})
	}
}

// Each ID in a request is replaced in turn, while the others stay valid.
func TestAnotherClinicsIDRevealsAndChangesNothing(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	fixtures := map[string]*fixture{apitest.Admin: d.createFixture(apitest.Admin), apitest.NonMember: d.createFixture(apitest.NonMember)}
	otherClinic := d.createFixture(apitest.Admin)
	auditEntryCount := d.countAuditEntries()

	for operationID, operation := range getOperations() {
		for _, field := range parseRequest(operation).listFields() {
			placeholder, _ := field.value.(string)
			foreignRecord, isID := otherClinic.records[strings.Replace(placeholder, newIDPrefix, "$", 1)]
			if !isID {
				continue
			}
			sendWithID := func(id string) response {
				r := fixtures[operation.getPermittedLogin()].buildRequest(operationID)
				r.getField(field.path).setValue(id)
				return d.sendRequest(r)
			}

			received := sendWithID(foreignRecord.ID)

			if strings.HasPrefix(placeholder, newIDPrefix) {
				assert.Equal(t, outcome{http.StatusConflict, "already_exists"}, received.outcome, "%s %s", operationID, field.path)
				continue
			}
			expected := cmp.Or(operation.foreignIDOutcomes[field.path], outcome{http.StatusNotFound, "not_found"})
			assert.Equal(t, expected, received.outcome, "%s %s", operationID, field.path)
			if field.path == operation.ignoredUnknownIDPath {
				continue
			}
			assert.Equal(t, string(sendWithID(uuid.NewString()).body), string(received.body), "%s %s differs from an unknown ID", operationID, field.path)
		}
	}
	assert.Equal(t, auditEntryCount, d.countAuditEntries())
}

func TestResponsesOmitAnotherClinicsRecords(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f, otherClinic := d.createFixture(apitest.Admin), d.createFixture(apitest.Admin)

	for operationID, operation := range getOperations() {
		if operation.method != http.MethodGet {
			continue
		}
		r := f.buildRequest(operationID)
		for _, parameter := range operation.specParameters {
			if !parameter.Value.Required {
				delete(r.values["parameters"].(map[string]any), parameter.Value.Name)
			}
		}

		received := d.sendRequest(r)

		assert.Equal(t, operation.getSuccess(), received.outcome, operationID)
		for placeholder, foreignRecord := range otherClinic.records {
			assert.NotContains(t, string(received.body), foreignRecord.ID, "%s returns another clinic's %s", operationID, placeholder)
		}
	}
}
