package access_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/dev/fakes"
	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/app"
)

func registerDevice(t *testing.T, server *apitest.Server, device fakes.Device, clinicCode string) *api.RequestDeviceRegistrationResponse {
	t.Helper()
	return apitest.Must(server.NewClient(nil).RequestDeviceRegistrationWithResponse(t.Context(), api.RequestDeviceRegistrationJSONRequestBody{
		DeviceCode: device.Code, DeviceSecret: device.Secret, Label: "Tablet", ClinicCode: &clinicCode,
	}))
}

func getDeviceClinicID(server *apitest.Server, device fakes.Device) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](server, `SELECT clinic_id FROM devices WHERE device_code = $1`, device.Code)
}

func TestUnregisteredDeviceIsNotFound(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(nil)

	response := apitest.Must(client.GetDeviceRegistrationWithResponse(t.Context(), apitest.NewDevice().Code))

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}

func TestRegistrationIsPendingAtTheOnlyClinic(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	response := registerDevice(t, clinic.Server, apitest.NewDevice(), "")

	assert.Equal(t, &api.DeviceRegistration{Status: api.DeviceStatusPending, ClinicName: "Test Clinic"}, response.JSON200)
}

func TestRegistrationRequiresClinicCodeAmongSeveralClinics(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.CreateClinic()

	response := registerDevice(t, clinic.Server, apitest.NewDevice(), "")

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "clinic_code_required")
}

func TestRegistrationAcceptsClinicCodeAsTyped(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t).CreateClinic()
	device := apitest.NewDevice()

	registerDevice(t, clinic.Server, device, " "+strings.ToLower(clinic.Code[:4]+"-"+clinic.Code[4:]))

	assert.Equal(t, clinic.ID, getDeviceClinicID(clinic.Server, device))
}

func TestRegistrationRejectsUnknownClinicCode(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	response := registerDevice(t, clinic.Server, apitest.NewDevice(), "NOWHERE")

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "clinic_code_unknown")
}

func TestRegistrationGoesToDefaultClinic(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t, func(config *app.Config, _ *app.Dependencies) { config.DefaultClinicCode = "MAIN" }).CreateClinic()
	clinic.Exec(`UPDATE clinics SET code = 'MAIN' WHERE id = $1`, clinic.ID)
	device := apitest.NewDevice()

	registerDevice(t, clinic.Server, device, "")

	assert.Equal(t, clinic.ID, getDeviceClinicID(clinic.Server, device))
}

func TestRegistrationWithAnotherSecretChangesNothing(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE devices SET status = 'revoked'`)

	response := registerDevice(t, clinic.Server, fakes.Device{Code: clinic.Device.Code, Secret: apitest.NewDevice().Secret}, "")

	apitest.RequireError(t, response, http.StatusConflict, "device_code_taken")
	assert.Equal(t, "revoked", apitest.QueryValue[string](clinic.Server, `SELECT status FROM devices`))
}

func TestRepeatedRegistrationStatus(t *testing.T) {
	t.Parallel()
	for storedStatus, expectedStatus := range map[api.DeviceStatus]api.DeviceStatus{
		api.DeviceStatusRejected: api.DeviceStatusPending,
		api.DeviceStatusRevoked:  api.DeviceStatusPending,
		api.DeviceStatusApproved: api.DeviceStatusApproved,
	} {
		t.Run(string(storedStatus), func(t *testing.T) {
			t.Parallel()
			clinic := apitest.StartClinic(t)
			clinic.Exec(`UPDATE devices SET status = $1`, storedStatus)

			response := registerDevice(t, clinic.Server, clinic.Device, "")

			assert.Equal(t, expectedStatus, response.JSON200.Status)
		})
	}
}
