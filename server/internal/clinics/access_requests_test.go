package clinics_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func sendAccessRequest(t *testing.T, user *apitest.User) *api.CreateAccessRequestResponse {
	body := api.CreateAccessRequestJSONRequestBody{ID: uuid.New(), Role: api.RoleNurse, Note: " From Monday "}
	return apitest.Must(user.CreateAccessRequestWithResponse(t.Context(), body))
}

func approveAccessRequest(t *testing.T, admin *apitest.User, id uuid.UUID) apitest.Response {
	return apitest.Must(admin.ApproveAccessRequestWithResponse(t.Context(), id, api.ApproveAccessRequestJSONRequestBody{Role: api.RoleCoordinator}))
}

func getCurrentRequest(t *testing.T, user *apitest.User) *api.AccessRequest {
	return apitest.Must(user.GetCurrentAccessRequestWithResponse(t.Context())).JSON200.AccessRequest
}

func getProfile(t *testing.T, user *apitest.User) *api.Profile {
	return apitest.Must(user.GetProfileWithResponse(t.Context())).JSON200
}

func listAccessRequests(t *testing.T, admin *apitest.User) []api.AccessRequest {
	return *apitest.Must(admin.ListAccessRequestsWithResponse(t.Context())).JSON200
}

func insertClinicianMembership(clinic *apitest.Clinic, staffID uuid.UUID) {
	clinic.Exec(`INSERT INTO memberships (clinic_id, staff_id, role, status) VALUES ($1, $2, 'clinician', 'active')`, clinic.ID, staffID)
}

func TestAccessRequestIsListedForAdministrator(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	sendAccessRequest(t, clinic.SignIn(apitest.NonMember))

	requests := listAccessRequests(t, clinic.SignIn(apitest.Admin))

	require.Len(t, requests, 1)
	assert.Equal(t, "From Monday", requests[0].Note)
}

func TestPendingRequestGrantsNoAccess(t *testing.T) {
	t.Parallel()
	requester := apitest.StartClinic(t).SignIn(apitest.NonMember)
	sendAccessRequest(t, requester)

	response := apitest.Must(requester.ListRoomsWithResponse(t.Context()))

	apitest.RequireError(t, response, http.StatusForbidden, "membership_required")
}

func TestSecondPendingRequestIsRefused(t *testing.T) {
	t.Parallel()
	requester := apitest.StartClinic(t).SignIn(apitest.NonMember)
	sendAccessRequest(t, requester)

	apitest.RequireError(t, sendAccessRequest(t, requester), http.StatusConflict, "already_exists")
}

func TestMemberCannotRequestAccess(t *testing.T) {
	t.Parallel()

	response := sendAccessRequest(t, apitest.StartClinic(t).SignIn(apitest.Nurse))

	apitest.RequireError(t, response, http.StatusConflict, "already_member")
}

func TestApprovalGivesTheExistingSessionTheChosenRole(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	requester := clinic.SignIn(apitest.NonMember)

	approveAccessRequest(t, clinic.SignIn(apitest.Admin), sendAccessRequest(t, requester).JSON201.ID)

	assert.Equal(t, new(api.RoleCoordinator), getProfile(t, requester).Role)
}

func TestRejectedRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, id := clinic.SignIn(apitest.Admin), sendAccessRequest(t, clinic.SignIn(apitest.NonMember)).JSON201.ID
	apitest.Must(admin.RejectAccessRequestWithResponse(t.Context(), id))

	apitest.RequireError(t, approveAccessRequest(t, admin, id), http.StatusConflict, "already_decided")
}

func TestRejectedRequesterCanRequestAgain(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	requester := clinic.SignIn(apitest.NonMember)
	apitest.Must(clinic.SignIn(apitest.Admin).RejectAccessRequestWithResponse(t.Context(), sendAccessRequest(t, requester).JSON201.ID))

	sendAccessRequest(t, requester)

	assert.Equal(t, api.AccessRequestStatusPending, getCurrentRequest(t, requester).Status)
}

func TestRevokedMemberHasNoCurrentRequest(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, requester := clinic.SignIn(apitest.Admin), clinic.SignIn(apitest.NonMember)
	approveAccessRequest(t, admin, sendAccessRequest(t, requester).JSON201.ID)

	revokeMembership(t, admin, requester.StaffID)

	assert.Nil(t, getCurrentRequest(t, clinic.SignIn(apitest.NonMember)))
}

func TestReturningMemberHasNoPin(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin := clinic.SignIn(apitest.Admin)
	revokeMembership(t, admin, clinic.GetStaffID(apitest.Nurse))
	requester := clinic.SignIn(apitest.Nurse)

	approveAccessRequest(t, admin, sendAccessRequest(t, requester).JSON201.ID)

	assert.False(t, getProfile(t, requester).HasPin)
}

func TestApprovalKeepsTheRoleThatTheDesktopProgramGranted(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	requester := clinic.SignIn(apitest.NonMember)
	id := sendAccessRequest(t, requester).JSON201.ID
	insertClinicianMembership(clinic, requester.StaffID)

	apitest.RequireError(t, approveAccessRequest(t, clinic.SignIn(apitest.Admin), id), http.StatusConflict, "already_decided")

	assert.Equal(t, new(api.RoleClinician), getProfile(t, requester).Role)
}

func TestRevocationDoesNotListASupersededRequest(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, requester := clinic.SignIn(apitest.Admin), clinic.SignIn(apitest.NonMember)
	sendAccessRequest(t, requester)
	insertClinicianMembership(clinic, requester.StaffID)

	revokeMembership(t, admin, requester.StaffID)

	assert.Empty(t, listAccessRequests(t, admin))
}

func TestRevocationRetryKeepsANewRequest(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, staffID := clinic.SignIn(apitest.Admin), clinic.GetStaffID(apitest.Nurse)
	revokeMembership(t, admin, staffID)
	sendAccessRequest(t, clinic.SignIn(apitest.Nurse))

	revokeMembership(t, admin, staffID)

	assert.Len(t, listAccessRequests(t, admin), 1)
}
