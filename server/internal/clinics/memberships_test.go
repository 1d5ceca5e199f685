package clinics_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func revokeMembership(t *testing.T, admin *apitest.User, staffID uuid.UUID) apitest.Response {
	return apitest.Must(admin.RevokeMembershipWithResponse(t.Context(), staffID))
}

func getMembership(t *testing.T, admin *apitest.User, staffID uuid.UUID) api.Membership {
	for _, membership := range *apitest.Must(admin.ListMembershipsWithResponse(t.Context())).JSON200 {
		if membership.ID == staffID {
			return membership
		}
	}
	t.Fatalf("staff %s has no membership", staffID)
	return api.Membership{}
}

func setRole(t *testing.T, admin *apitest.User, membership api.Membership, role api.Role) apitest.Response {
	return apitest.Must(admin.SetMembershipRoleWithResponse(t.Context(), membership.ID,
		&api.SetMembershipRoleParams{IfUnmodifiedSince: membership.UpdatedAt}, api.SetMembershipRoleJSONRequestBody{Role: role}))
}

func TestRoleChangeAppliesToTheExistingSession(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, nurse := clinic.SignIn(apitest.Admin), clinic.SignIn(apitest.Nurse)

	setRole(t, admin, getMembership(t, admin, nurse.StaffID), api.RoleAdmin)

	assert.Contains(t, getProfile(t, nurse).Permissions, api.PermissionAdminister)
}

func TestRoleChangeIsStaleAfterAnother(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin := clinic.SignIn(apitest.Admin)
	membership := getMembership(t, admin, clinic.GetStaffID(apitest.Nurse))
	setRole(t, admin, membership, api.RoleClinician)

	apitest.RequireError(t, setRole(t, admin, membership, api.RoleAdmin), http.StatusConflict, "stale")
}

func TestLastAdministratorCannotChangeRole(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)

	response := setRole(t, admin, getMembership(t, admin, admin.StaffID), api.RoleNurse)

	apitest.RequireError(t, response, http.StatusConflict, "last_administrator")
}

func TestLastAdministratorCannotBeRevoked(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)

	apitest.RequireError(t, revokeMembership(t, admin, admin.StaffID), http.StatusConflict, "last_administrator")
}

func TestConcurrentRevocationsLeaveOneAdministrator(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.Exec(`UPDATE memberships SET role = 'admin'`)
	var admins []*apitest.User
	for _, staffID := range []string{apitest.Admin, apitest.Director, apitest.Clinician, apitest.Nurse, apitest.Coordinator} {
		admins = append(admins, clinic.SignIn(staffID))
	}

	var group sync.WaitGroup
	for _, admin := range admins {
		group.Go(func() { revokeMembership(t, admin, admin.StaffID) })
	}
	group.Wait()

	assert.Equal(t, 1, apitest.QueryValue[int](clinic.Server, `SELECT count(*) FROM memberships WHERE status = 'active'`))
}

func TestRevokedMemberGetsMembershipScope(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	nurse := clinic.SignIn(apitest.Nurse)

	revokeMembership(t, clinic.SignIn(apitest.Admin), nurse.StaffID)

	failure := apitest.RequireError(t, apitest.Must(nurse.ListRoomsWithResponse(t.Context())), http.StatusForbidden, "revoked")
	assert.Equal(t, new(api.ErrorRevokedScopeMembership), failure.RevokedScope)
}

func TestRevokedMembersSocketClosesWithinThreeSeconds(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	nurse := clinic.SignIn(apitest.Nurse)
	stream := nurse.OpenStream()

	revokeMembership(t, clinic.SignIn(apitest.Admin), nurse.StaffID)
	revokedAt := time.Now()

	assert.Equal(t, websocket.StatusPolicyViolation, stream.WaitForClose())
	assert.Less(t, time.Since(revokedAt), 3*time.Second)
}

func TestRevokedDirectorIsNoLongerTheDirector(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, directorID := clinic.SignIn(apitest.Admin), clinic.GetStaffID(apitest.Director)

	revokeMembership(t, admin, directorID)

	assert.False(t, getMembership(t, admin, directorID).IsDirector)
}

func TestSetDirectorMarksTheMembership(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin, staffID := clinic.SignIn(apitest.Admin), clinic.GetStaffID(apitest.Clinician)

	apitest.Must(admin.SetDirectorWithResponse(t.Context(), api.SetDirectorJSONRequestBody{StaffID: staffID}))

	assert.True(t, getMembership(t, admin, staffID).IsDirector)
}

func TestPinResetEndsTheSession(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	nurse := clinic.SignIn(apitest.Nurse)

	apitest.Must(clinic.SignIn(apitest.Admin).ResetMembershipPinWithResponse(t.Context(), nurse.StaffID))

	apitest.RequireError(t, apitest.Must(nurse.ListRoomsWithResponse(t.Context())), http.StatusUnauthorized, "session_ended")
}

func TestPinResetDeletesThePinInOneClinicOnly(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	otherClinicNurse := clinic.CreateClinic().SignIn(apitest.Nurse)

	apitest.Must(clinic.SignIn(apitest.Admin).ResetMembershipPinWithResponse(t.Context(), otherClinicNurse.StaffID))

	assert.False(t, clinic.SignIn(apitest.Nurse).Session.Profile.HasPin)
	assert.True(t, getProfile(t, otherClinicNurse).HasPin)
}

func TestStaffListHoldsActiveMembersByRoleThenName(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	admin := clinic.SignIn(apitest.Admin)
	revokeMembership(t, admin, clinic.GetStaffID(apitest.Coordinator))

	var names []string
	for _, member := range *apitest.Must(admin.ListStaffWithResponse(t.Context())).JSON200 {
		names = append(names, member.DisplayName)
	}

	assert.Equal(t, []string{"Dr. Hana Seo", "Dr. Omar Haddad", "Priya Nair", "Dana Okafor"}, names)
}
