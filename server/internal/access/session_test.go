package access_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/dev/fakes"
	"dayward/internal/api"
	"dayward/internal/apitest"
)

const oneDay = 24 * time.Hour

func postRefresh(t *testing.T, user *apitest.User, device fakes.Device) *api.RefreshSessionResponse {
	t.Helper()
	return apitest.Must(user.RefreshSessionWithResponse(t.Context(), api.RefreshSessionJSONRequestBody{
		RefreshToken: user.Session.RefreshToken, DeviceCode: device.Code, DeviceSecret: device.Secret,
	}))
}

func requestProfile(t *testing.T, user *apitest.User) *api.GetProfileResponse {
	t.Helper()
	return apitest.Must(user.GetProfileWithResponse(t.Context()))
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)

	clinic.Clock.Advance(15 * time.Minute)

	apitest.RequireError(t, requestProfile(t, user), http.StatusUnauthorized, "invalid_token")
}

func TestAccessTokenIsBoundToDevice(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)

	user.Header.Set("X-Device-Code", clinic.CreateClinic().Device.Code)

	apitest.RequireError(t, requestProfile(t, user), http.StatusUnauthorized, "session_ended")
}

func TestRefreshTokenIsNotAnAccessToken(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	user.Header.Set("Authorization", "Bearer "+user.Session.RefreshToken)

	apitest.RequireError(t, requestProfile(t, user), http.StatusUnauthorized, "invalid_token")
}

func TestRefreshIssuesWorkingAccessToken(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	clinic.Clock.Advance(time.Hour)

	user.Header.Set("Authorization", "Bearer "+postRefresh(t, user, clinic.Device).JSON200.AccessToken)

	apitest.RequireStatus(t, requestProfile(t, user), http.StatusOK)
}

func TestRefreshTokenStaysValidWhileInUse(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	clinic.Clock.Advance(6 * oneDay)
	postRefresh(t, user, clinic.Device)

	clinic.Clock.Advance(6 * oneDay)

	apitest.RequireStatus(t, postRefresh(t, user, clinic.Device), http.StatusOK)
}

func TestRefreshTokenExpiresAfter7DaysUnused(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)

	clinic.Clock.Advance(7 * oneDay)

	apitest.RequireError(t, postRefresh(t, user, clinic.Device), http.StatusUnauthorized, "session_ended")
}

func TestRefreshRequiresDeviceSecret(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	response := postRefresh(t, clinic.SignIn(apitest.Nurse), fakes.Device{Code: clinic.Device.Code, Secret: apitest.NewDevice().Secret})

	apitest.RequireError(t, response, http.StatusUnauthorized, "session_ended")
}

func TestSignOutInvalidatesRefreshToken(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)

	apitest.Must(user.SignOutWithResponse(t.Context()))

	apitest.RequireError(t, postRefresh(t, user, clinic.Device), http.StatusUnauthorized, "session_ended")
}

func TestRevocationNamesItsScope(t *testing.T) {
	t.Parallel()
	for expectedScope, revokeSQL := range map[api.ErrorRevokedScope]string{
		api.ErrorRevokedScopeDevice:     `UPDATE devices SET status = 'revoked'`,
		api.ErrorRevokedScopeMembership: `UPDATE memberships SET status = 'revoked' WHERE role = 'nurse'`,
	} {
		t.Run(string(expectedScope), func(t *testing.T) {
			t.Parallel()
			clinic := apitest.StartClinic(t)
			user := clinic.SignIn(apitest.Nurse)

			clinic.Exec(revokeSQL)

			failure := apitest.RequireError(t, requestProfile(t, user), http.StatusForbidden, "revoked")
			assert.Equal(t, expectedScope, *failure.RevokedScope)
		})
	}
}

func TestRefreshReportsRevokedMembership(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)

	clinic.Exec(`UPDATE memberships SET status = 'revoked' WHERE staff_id = $1`, user.StaffID)

	apitest.RequireError(t, postRefresh(t, user, clinic.Device), http.StatusForbidden, "revoked")
}

func TestApprovingRevokedDeviceDoesNotRestoreSessions(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	clinic.Exec(`UPDATE devices SET status = 'revoked'`)

	clinic.Exec(`UPDATE devices SET status = 'approved'`)

	apitest.RequireError(t, requestProfile(t, user), http.StatusUnauthorized, "session_ended")
}
