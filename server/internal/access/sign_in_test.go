package access_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func postSignIn(t *testing.T, clinic *apitest.Clinic, body api.SignInJSONRequestBody) *api.SignInResponse {
	t.Helper()
	return apitest.Must(clinic.NewClient(nil).SignInWithResponse(t.Context(), body))
}

func TestSignInReturnsPermissionsOfRole(t *testing.T) {
	t.Parallel()

	profile := apitest.StartClinic(t).SignIn(apitest.Coordinator).Session.Profile

	assert.Equal(t, []api.Permission{api.PermissionUndoVisitStep}, profile.Permissions)
}

func TestSignInAcceptsStaffIDAsTyped(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	user := clinic.SignIn(" Priya ")

	assert.Equal(t, clinic.GetStaffID(apitest.Nurse), user.StaffID)
}

func TestSignInWithoutMembershipReportsNone(t *testing.T) {
	t.Parallel()

	session := apitest.StartClinic(t).SignIn(apitest.NonMember).Session

	assert.Equal(t, api.SignInResultMembershipNone, session.Membership)
}

func TestReassignedStaffIDInheritsNoMembership(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE staff SET auth_subject = 'former-employee' WHERE auth_subject = $1`, apitest.Admin)

	session := clinic.SignIn(apitest.Admin).Session

	assert.Equal(t, api.SignInResultMembershipNone, session.Membership)
}

func TestRenamedStaffIDKeepsItsMembership(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE staff SET groupware_staff_id = 'previous-id' WHERE auth_subject = $1`, apitest.Nurse)

	session := clinic.SignIn(apitest.Nurse).Session

	assert.Equal(t, api.SignInResultMembershipActive, session.Membership)
}

func TestSignInEndsThePreviousSessionOnTheDevice(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	previous := clinic.SignIn(apitest.Nurse)

	clinic.SignIn(apitest.Nurse)

	apitest.RequireError(t, requestProfile(t, previous), http.StatusUnauthorized, "session_ended")
}

func TestSignInRejectsWrongPassword(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	body := clinic.BuildSignInBody(apitest.Nurse)
	body.Password = "wrong"

	apitest.RequireError(t, postSignIn(t, clinic, body), http.StatusUnauthorized, "invalid_credentials")
}

func TestSignInReportsGroupwareOutage(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Groupware.IsUnavailable.Store(true)

	apitest.RequireError(t, postSignIn(t, clinic, clinic.BuildSignInBody(apitest.Nurse)), http.StatusBadGateway, "groupware_unavailable")
}

func TestSignInRequiresDeviceSecret(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	body := clinic.BuildSignInBody(apitest.Nurse)
	body.DeviceSecret = apitest.NewDevice().Secret

	apitest.RequireError(t, postSignIn(t, clinic, body), http.StatusForbidden, "device_not_approved")
}

func TestSignInRequiresApprovedDevice(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE devices SET status = 'pending'`)

	apitest.RequireError(t, postSignIn(t, clinic, clinic.BuildSignInBody(apitest.Nurse)), http.StatusForbidden, "device_not_approved")
}
