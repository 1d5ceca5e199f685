package clinics_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func insertPendingDevice(clinic *apitest.Clinic) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](clinic.Server, `
		INSERT INTO devices (clinic_id, device_code, label) VALUES ($1, $2, 'iPad') RETURNING id`, clinic.ID, apitest.NewDevice().Code)
}

func setDeviceStatus(t *testing.T, admin *apitest.User, id uuid.UUID, status api.SetDeviceStatusJSONBodyStatus) apitest.Response {
	return apitest.Must(admin.SetDeviceStatusWithResponse(t.Context(), id, api.SetDeviceStatusJSONRequestBody{Status: status}))
}

func listDevices(t *testing.T, admin *apitest.User) []api.Device {
	return *apitest.Must(admin.ListDevicesWithResponse(t.Context())).JSON200
}

func TestDeviceStatusTransitions(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin := clinic.SignIn(apitest.Admin)
	for _, test := range []struct{ stored, requested, expected string }{
		{"pending", "approved", "approved"},
		{"pending", "rejected", "rejected"},
		{"pending", "revoked", "pending"},
		{"approved", "revoked", "revoked"},
		{"approved", "rejected", "approved"},
		{"rejected", "approved", "rejected"},
		{"revoked", "approved", "revoked"},
	} {
		id := insertPendingDevice(clinic)
		clinic.Exec(`UPDATE devices SET status = $2 WHERE id = $1`, id, test.stored)

		setDeviceStatus(t, admin, id, api.SetDeviceStatusJSONBodyStatus(test.requested))

		assert.Equal(t, test.expected, apitest.QueryValue[string](clinic.Server, `SELECT status FROM devices WHERE id = $1`, id), "%+v", test)
	}
}

func TestDeviceApprovalRetrySucceeds(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, id := clinic.SignIn(apitest.Admin), insertPendingDevice(clinic)
	setDeviceStatus(t, admin, id, "approved")

	apitest.RequireStatus(t, setDeviceStatus(t, admin, id, "approved"), http.StatusNoContent)
}

func TestCurrentDeviceCannotBeRevoked(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)

	response := setDeviceStatus(t, admin, listDevices(t, admin)[0].ID, "revoked")

	apitest.RequireError(t, response, http.StatusConflict, "current_device")
}

func TestLastSeenIsTheLatestSignIn(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.SignIn(apitest.Nurse)
	clinic.Clock.Advance(time.Hour)

	device := listDevices(t, clinic.SignIn(apitest.Admin))[0]

	assert.WithinDuration(t, clinic.Clock.Now(), *device.LastSeenAt, time.Minute)
}

func TestRenameDeviceNormalizesTheLabel(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	device := listDevices(t, admin)[0]

	response := apitest.Must(admin.RenameDeviceWithResponse(t.Context(), device.ID,
		&api.RenameDeviceParams{IfUnmodifiedSince: device.UpdatedAt}, api.RenameDeviceJSONRequestBody{Label: " Lounge  iPad "}))

	assert.Equal(t, "Lounge iPad", response.JSON200.Label)
}
