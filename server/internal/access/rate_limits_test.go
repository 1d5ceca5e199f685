package access_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/app"
)

func attemptSignIn(t *testing.T, clinic *apitest.Clinic, staffID string) apitest.Response {
	return postSignIn(t, clinic, clinic.BuildSignInBody(staffID))
}

func sendWrongPasswords(t *testing.T, clinic *apitest.Clinic, staffID string, attemptCount int) {
	client, body := clinic.NewClient(nil), clinic.BuildSignInBody(staffID)
	body.Password = "wrong"
	for range attemptCount {
		apitest.Must(client.SignInWithResponse(t.Context(), body))
	}
}

func TestTenFailuresBlockTheStaffIDInAnySpelling(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	sendWrongPasswords(t, clinic, " PRIYA ", 10)

	apitest.RequireError(t, attemptSignIn(t, clinic, apitest.Nurse), http.StatusTooManyRequests, "rate_limited")
}

func TestSignInLimitExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	sendWrongPasswords(t, clinic, apitest.Nurse, 10)

	clinic.Clock.Advance(5 * time.Minute)

	apitest.RequireStatus(t, attemptSignIn(t, clinic, apitest.Nurse), http.StatusOK)
}

func TestOneAccountsFailuresBlockNoOtherAccount(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	sendWrongPasswords(t, clinic, apitest.Nurse, 60)

	apitest.RequireStatus(t, attemptSignIn(t, clinic, apitest.Coordinator), http.StatusOK)
}

func TestFailuresAcrossStaffIDsBlockOnlyThatDevice(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	for index := range 5 {
		sendWrongPasswords(t, clinic, fmt.Sprint("unknown", index), 10)
	}

	apitest.RequireError(t, attemptSignIn(t, clinic, apitest.Nurse), http.StatusTooManyRequests, "rate_limited")
	apitest.RequireStatus(t, attemptSignIn(t, clinic.CreateClinic(), apitest.Nurse), http.StatusOK)
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	for range 11 {
		apitest.RequireStatus(t, attemptSignIn(t, clinic, apitest.Nurse), http.StatusOK)
	}
}

func TestGroupwareOutageDoesNotCountAsFailure(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Groupware.IsUnavailable.Store(true)
	sendWrongPasswords(t, clinic, apitest.Nurse, 10)

	clinic.Groupware.IsUnavailable.Store(false)

	apitest.RequireStatus(t, attemptSignIn(t, clinic, apitest.Nurse), http.StatusOK)
}

func TestDeviceRequestsAreLimitedPerAddressBehindAProxy(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t, func(config *app.Config, _ *app.Dependencies) {
		config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	device := apitest.NewDevice()
	requestFrom := func(address string) apitest.Response {
		return apitest.Must(clinic.NewClient(http.Header{"X-Forwarded-For": {address}}).RequestDeviceRegistrationWithResponse(t.Context(),
			api.RequestDeviceRegistrationJSONRequestBody{DeviceCode: device.Code, DeviceSecret: device.Secret, Label: "iPad"}))
	}

	for range 60 {
		requestFrom("192.0.2.1")
	}

	apitest.RequireError(t, requestFrom("192.0.2.1"), http.StatusTooManyRequests, "rate_limited")
	apitest.RequireStatus(t, requestFrom("192.0.2.2"), http.StatusOK)
}

func TestUnknownDeviceCodesAreLimited(t *testing.T) {
	t.Parallel()
	client, code := apitest.StartServer(t).NewClient(nil), apitest.NewDevice().Code
	for range 600 {
		apitest.Must(client.GetDeviceRegistrationWithResponse(t.Context(), code))
	}

	response := apitest.Must(client.GetDeviceRegistrationWithResponse(t.Context(), code))

	apitest.RequireError(t, response, http.StatusTooManyRequests, "rate_limited")
}

func TestPollingARegisteredDeviceIsNotLimited(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	client := clinic.NewClient(nil)

	for range 601 {
		apitest.RequireStatus(t, apitest.Must(client.GetDeviceRegistrationWithResponse(t.Context(), clinic.Device.Code)), http.StatusOK)
	}
}
