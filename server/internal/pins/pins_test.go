package pins_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"dayward/dev/fakes"
	"dayward/internal/access"
	"dayward/internal/api"
	"dayward/internal/apitest"
)

const otherPIN = "135790"

func verifyPIN(t *testing.T, user *apitest.User, pin string, keepSession bool) *api.VerifyPinResponse {
	return apitest.Must(user.VerifyPinWithResponse(t.Context(), api.VerifyPinJSONRequestBody{Pin: pin, KeepSession: &keepSession}))
}

func submitWrongPINs(t *testing.T, user *apitest.User, attemptCount int, keepSession bool) {
	t.Helper()
	for range attemptCount {
		require.False(t, verifyPIN(t, user, otherPIN, keepSession).JSON200.IsCorrect)
	}
}

func setPIN(t *testing.T, user *apitest.User, pin string, password *string) *api.SetPinResponse {
	return apitest.Must(user.SetPinWithResponse(t.Context(), api.SetPinJSONRequestBody{Pin: pin, Password: password}))
}

func verifyPassword(t *testing.T, user *apitest.User, password string) *api.VerifyPasswordResponse {
	return apitest.Must(user.VerifyPasswordWithResponse(t.Context(), api.VerifyPasswordJSONRequestBody{Password: password}))
}

func getProfile(t *testing.T, user *apitest.User) *api.GetProfileResponse {
	return apitest.Must(user.GetProfileWithResponse(t.Context()))
}

func TestFirstPINIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE memberships SET pin_hash = NULL`)
	user := clinic.SignIn(apitest.Nurse)

	apitest.RequireStatus(t, setPIN(t, user, otherPIN, nil), http.StatusNoContent)

	pinHash := apitest.QueryValue[string](clinic.Server, `SELECT pin_hash FROM memberships WHERE staff_id = $1`, user.StaffID)
	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(pinHash), []byte(otherPIN)))
}

func TestPINMustHaveSixDigits(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	for _, pin := range []string{"", "12345", "1234567", "12345a", "123456\n"} {
		apitest.RequireError(t, setPIN(t, user, pin, &fakes.Logins.Password), http.StatusUnprocessableEntity, "invalid_request")
	}
}

func TestReplacingPINRequiresPassword(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	for _, password := range []*string{nil, new("wrong password")} {
		apitest.RequireError(t, setPIN(t, user, otherPIN, password), http.StatusForbidden, "wrong_password")
	}
	require.True(t, verifyPIN(t, user, fakes.Logins.PIN, false).JSON200.IsCorrect)
}

func TestReplacingPINEndsSessionsOnOtherDevices(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	otherSession := clinic.SignIn(apitest.Nurse)
	clinic.Device = apitest.NewDevice()
	clinic.Exec(`INSERT INTO devices (clinic_id, device_code, secret_hash, label, status) VALUES ($1, $2, $3, 'Second', 'approved')`,
		clinic.ID, clinic.Device.Code, access.HashDeviceSecret(clinic.Device.Secret))
	user := clinic.SignIn(apitest.Nurse)

	apitest.RequireStatus(t, setPIN(t, user, otherPIN, &fakes.Logins.Password), http.StatusNoContent)

	apitest.RequireError(t, getProfile(t, otherSession), http.StatusUnauthorized, "session_ended")
}

func TestReplacedPINUnlocksTheSession(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	apitest.RequireStatus(t, setPIN(t, user, otherPIN, &fakes.Logins.Password), http.StatusNoContent)

	require.True(t, verifyPIN(t, user, otherPIN, false).JSON200.IsCorrect)
}

func TestFifthWrongPINEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user, otherUser := clinic.SignIn(apitest.Nurse), clinic.SignIn(apitest.Admin)

	submitWrongPINs(t, user, 5, false)

	apitest.RequireError(t, getProfile(t, user), http.StatusUnauthorized, "session_ended")
	apitest.RequireStatus(t, getProfile(t, otherUser), http.StatusOK)
}

func TestCorrectPINRestoresAttempts(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	submitWrongPINs(t, user, 4, false)

	require.True(t, verifyPIN(t, user, fakes.Logins.PIN, false).JSON200.IsCorrect)

	require.Equal(t, 4, verifyPIN(t, user, otherPIN, false).JSON200.RemainingAttemptCount)
}

func TestConcurrentWrongPINsAreAllCounted(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { verifyPIN(t, user, otherPIN, false) })
	}
	group.Wait()

	apitest.RequireError(t, getProfile(t, user), http.StatusUnauthorized, "session_ended")
}

func TestKeptSessionAcceptsNoPINUntilPasswordIsVerified(t *testing.T) {
	t.Parallel()
	user := apitest.StartClinic(t).SignIn(apitest.Nurse)
	submitWrongPINs(t, user, 5, true)
	require.False(t, verifyPIN(t, user, fakes.Logins.PIN, true).JSON200.IsCorrect)

	apitest.RequireStatus(t, verifyPassword(t, user, fakes.Logins.Password), http.StatusNoContent)

	require.True(t, verifyPIN(t, user, fakes.Logins.PIN, true).JSON200.IsCorrect)
}

func TestWrongPasswordsAreRateLimitedPerSession(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	for range 10 {
		apitest.RequireError(t, verifyPassword(t, user, "wrong password"), http.StatusForbidden, "wrong_password")
	}

	apitest.RequireError(t, verifyPassword(t, user, fakes.Logins.Password), http.StatusTooManyRequests, "rate_limited")
	apitest.RequireStatus(t, verifyPassword(t, clinic.SignIn(apitest.Admin), fakes.Logins.Password), http.StatusNoContent)
}

func TestPasswordOfReassignedStaffIDIsRefused(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	clinic.Exec(`UPDATE staff SET auth_subject = 'previous-holder' WHERE id = $1`, user.StaffID)

	apitest.RequireError(t, verifyPassword(t, user, fakes.Logins.Password), http.StatusForbidden, "wrong_password")
}

func TestGroupwareOutageIsNotAWrongPassword(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	user := clinic.SignIn(apitest.Nurse)
	clinic.Groupware.IsUnavailable.Store(true)

	apitest.RequireError(t, verifyPassword(t, user, fakes.Logins.Password), http.StatusBadGateway, "groupware_unavailable")
}
