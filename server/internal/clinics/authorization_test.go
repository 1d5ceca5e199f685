package clinics_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// callOperationsWithIDs creates records in owner, and calls as user each operation that names one.
func callOperationsWithIDs(t *testing.T, user *apitest.User, owner *apitest.Clinic) map[string]apitest.Response {
	ctx, ownerAdmin := t.Context(), owner.SignIn(apitest.Admin)
	requestID := sendAccessRequest(t, owner.SignIn(apitest.NonMember)).JSON201.ID
	staffID := apitest.QueryValue[uuid.UUID](owner.Server, `
		WITH member AS (INSERT INTO staff (groupware_staff_id, display_name) VALUES ('ines', 'Inés') RETURNING id)
		INSERT INTO memberships (clinic_id, staff_id, role, status) SELECT $1, id, 'nurse', 'active' FROM member RETURNING staff_id`, owner.ID)
	deviceID := insertPendingDevice(owner)
	room := createRoom(t, ownerAdmin, uuid.New(), "Lounge").JSON201
	procedureType := createProcedureType(t, ownerAdmin, "Skin check").JSON201

	return map[string]apitest.Response{
		"approveAccessRequest": approveAccessRequest(t, user, requestID),
		"rejectAccessRequest":  apitest.Must(user.RejectAccessRequestWithResponse(ctx, requestID)),
		"setMembershipRole":    setRole(t, user, getMembership(t, ownerAdmin, staffID), api.RoleAdmin),
		"resetMembershipPin":   apitest.Must(user.ResetMembershipPinWithResponse(ctx, staffID)),
		"setDirector":          apitest.Must(user.SetDirectorWithResponse(ctx, api.SetDirectorJSONRequestBody{StaffID: staffID})),
		"revokeMembership":     revokeMembership(t, user, staffID),
		"setDeviceStatus":      setDeviceStatus(t, user, deviceID, "approved"),
		"renameDevice": apitest.Must(user.RenameDeviceWithResponse(ctx, deviceID,
			&api.RenameDeviceParams{IfUnmodifiedSince: apitest.StartTime}, api.RenameDeviceJSONRequestBody{Label: "iPad"})),
		"updateRoom":   archiveRoom(t, user, room),
		"setRoomOrder": setRoomOrder(t, user, room.ID),
		"updateProcedureType": apitest.Must(user.UpdateProcedureTypeWithResponse(ctx, procedureType.ID,
			&api.UpdateProcedureTypeParams{IfUnmodifiedSince: procedureType.UpdatedAt},
			api.UpdateProcedureTypeJSONRequestBody{Name: "Peel", DefaultDurationMin: 45})),
		"deleteProcedureType": apitest.Must(user.DeleteProcedureTypeWithResponse(ctx, procedureType.ID)),
	}
}

func TestOtherRolesAreForbidden(t *testing.T) {
	t.Parallel()
	for _, staffID := range []string{apitest.Director, apitest.Nurse, apitest.Coordinator} {
		t.Run(staffID, func(t *testing.T) {
			t.Parallel()
			ctx, clinic := t.Context(), apitest.StartClinic(t)
			user := clinic.SignIn(staffID)

			responses := callOperationsWithIDs(t, user, clinic)
			responses["getAdminSummary"] = apitest.Must(user.GetAdminSummaryWithResponse(ctx))
			responses["listAccessRequests"] = apitest.Must(user.ListAccessRequestsWithResponse(ctx))
			responses["listMemberships"] = apitest.Must(user.ListMembershipsWithResponse(ctx))
			responses["listDevices"] = apitest.Must(user.ListDevicesWithResponse(ctx))
			responses["createRoom"] = createRoom(t, user, uuid.New(), "Reception")
			responses["createProcedureType"] = createProcedureType(t, user, "Peel")
			responses["setOpeningHours"] = setOpeningHours(t, user, week{}, week{mondayAllDay})

			for operationID, response := range responses {
				assert.Equal(t, http.StatusForbidden, response.StatusCode(), operationID)
			}
		})
	}
}

func TestAnotherClinicsIDsAreNotFound(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	responses := callOperationsWithIDs(t, clinic.SignIn(apitest.Admin), clinic.CreateClinic())

	for operationID, response := range responses {
		assert.Equal(t, http.StatusNotFound, response.StatusCode(), operationID)
	}
}

func TestListsOmitAnotherClinicsRows(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	sendAccessRequest(t, clinic.CreateClinic().SignIn(apitest.NonMember))
	admin := clinic.SignIn(apitest.Admin)

	assert.Empty(t, listAccessRequests(t, admin))
	assert.Len(t, *apitest.Must(admin.ListMembershipsWithResponse(t.Context())).JSON200, 5)
	assert.Len(t, listDevices(t, admin), 1)
}
