// Package auth issues tokens, authenticates requests and decides what a role may do.
package auth

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/postgres"
)

// Principal is the staff member and device behind a request.
type Principal struct {
	SessionID uuid.UUID
	ClinicID  uuid.UUID
	DeviceID  uuid.UUID
	StaffID   uuid.UUID
	// Role is nil without an active membership.
	Role           *api.Role
	IsDirector     bool
	ClinicTimezone string
	TokenExpiresAt time.Time
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the request's principal. It panics in a public operation.
func GetPrincipal(ctx context.Context) Principal {
	return ctx.Value(principalKey{}).(Principal)
}

// RequirePermission returns the request's principal, or apierror.ErrForbidden if it lacks permission.
func RequirePermission(ctx context.Context, permission api.Permission) (Principal, error) {
	principal := GetPrincipal(ctx)
	if !principal.HasPermission(permission) {
		return Principal{}, apierror.ErrForbidden
	}
	return principal, nil
}

// permissionsByRole lists what each role may do beyond what every active member may.
var permissionsByRole = map[api.Role][]api.Permission{
	api.RoleAdmin: {
		api.PermissionAdminister, api.PermissionUndoVisitStep, api.PermissionWriteClinicalRecords,
		api.PermissionVoidConsent, api.PermissionDeleteAnyPhoto, api.PermissionEditClinicEvents,
		api.PermissionEditDirectorAbsences,
	},
	api.RoleClinician:   {api.PermissionWriteClinicalRecords, api.PermissionVoidConsent, api.PermissionDeleteAnyPhoto},
	api.RoleNurse:       {api.PermissionWriteClinicalRecords},
	api.RoleCoordinator: {api.PermissionUndoVisitStep},
}

// ListPermissions returns the principal's permissions as a non-nil slice.
func (p Principal) ListPermissions() []api.Permission {
	permissions := []api.Permission{}
	if p.Role == nil {
		return permissions
	}
	permissions = append(permissions, permissionsByRole[*p.Role]...)
	if p.IsDirector && *p.Role == api.RoleClinician {
		permissions = append(permissions, api.PermissionEditDirectorAbsences)
	}
	return permissions
}

// HasPermission reports whether the principal holds permission.
func (p Principal) HasPermission(permission api.Permission) bool {
	return slices.Contains(p.ListPermissions(), permission)
}

// Actor attributes a transaction to the principal.
func (p Principal) Actor() postgres.Actor {
	return postgres.NewAppActor(p.StaffID, p.DeviceID)
}
