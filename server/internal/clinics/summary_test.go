package clinics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func getSummary(t *testing.T, clinic *apitest.Clinic) *api.AdminSummary {
	return apitest.Must(clinic.SignIn(apitest.Admin).GetAdminSummaryWithResponse(t.Context())).JSON200
}

func TestSummaryCountsTheClinicsPendingRequests(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	for _, requestedClinic := range []*apitest.Clinic{clinic, clinic.CreateClinic()} {
		sendAccessRequest(t, requestedClinic.SignIn(apitest.NonMember))
		insertPendingDevice(requestedClinic)
	}

	assert.Equal(t, &api.AdminSummary{ClinicCode: clinic.Code, PendingAccessRequestCount: 1, PendingDeviceCount: 1}, getSummary(t, clinic))
}

func TestSummaryReportsCompletedSetupSteps(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	clinic.InsertRoom("Lounge")

	assert.Equal(t, &api.AdminSummary{ClinicCode: clinic.Code, HasRooms: true}, getSummary(t, clinic))
}
