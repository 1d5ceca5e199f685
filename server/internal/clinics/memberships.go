package clinics

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var errLastAdministrator = apierror.New(http.StatusConflict, "last_administrator", "the clinic must keep one active administrator")

// ListMemberships returns active, then revoked memberships by name.
func (h *Handler) ListMemberships(ctx context.Context, _ api.ListMembershipsRequestObject) (api.ListMembershipsResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return nil, err
	}
	memberships, err := postgres.QueryAll[api.Membership](ctx, h.Pool, `
		SELECT s.id, s.groupware_staff_id, s.display_name, m.role, m.status = 'active' AS is_active,
		       c.director_staff_id IS NOT DISTINCT FROM s.id AS is_director, m.pin_hash IS NOT NULL AS has_pin, m.updated_at
		FROM memberships m JOIN staff s ON s.id = m.staff_id JOIN clinics c ON c.id = m.clinic_id
		WHERE m.clinic_id = $1 AND m.status <> 'pending' ORDER BY is_active DESC, lower(s.display_name)`, principal.ClinicID)
	return api.ListMemberships200JSONResponse(memberships), err
}

// SetMembershipRole changes a role. It applies from the member's next request.
func (h *Handler) SetMembershipRole(ctx context.Context, request api.SetMembershipRoleRequestObject) (api.SetMembershipRoleResponseObject, error) {
	return api.SetMembershipRole204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		updatedAt, err := lockActiveMembership(ctx, tx, principal.ClinicID, request.ID)
		if err != nil {
			return err
		}
		if !updatedAt.Equal(request.Params.IfUnmodifiedSince) {
			return apierror.ErrStale
		}
		if _, err := tx.Exec(ctx, `UPDATE memberships SET role = $3 WHERE clinic_id = $1 AND staff_id = $2`,
			principal.ClinicID, request.ID, request.Body.Role); err != nil {
			return err
		}
		return requireAdministratorRemains(ctx, tx, principal.ClinicID)
	})
}

// RevokeMembership revokes a membership, and a trigger ends its sessions. A retry succeeds.
func (h *Handler) RevokeMembership(ctx context.Context, request api.RevokeMembershipRequestObject) (api.RevokeMembershipResponseObject, error) {
	return api.RevokeMembership204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		if err := closeSupersededAccessRequest(ctx, tx, principal.ClinicID, request.ID); err != nil {
			return err
		}
		revoked, err := tx.Exec(ctx, `
			WITH director AS (UPDATE clinics SET director_staff_id = NULL WHERE id = $1 AND director_staff_id = $2)
			UPDATE memberships SET status = 'revoked' WHERE clinic_id = $1 AND staff_id = $2`, principal.ClinicID, request.ID)
		if err != nil {
			return err
		}
		if revoked.RowsAffected() == 0 {
			return apierror.ErrNotFound
		}
		return requireAdministratorRemains(ctx, tx, principal.ClinicID)
	})
}

// ResetMembershipPin deletes a member's PIN and ends their sessions on all of the clinic's devices.
func (h *Handler) ResetMembershipPin(ctx context.Context, request api.ResetMembershipPinRequestObject) (api.ResetMembershipPinResponseObject, error) {
	return api.ResetMembershipPin204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		if _, err := lockActiveMembership(ctx, tx, principal.ClinicID, request.ID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			WITH ended AS (UPDATE sessions SET ended = true WHERE clinic_id = $1 AND staff_id = $2 AND NOT ended)
			UPDATE memberships SET pin_hash = NULL WHERE clinic_id = $1 AND staff_id = $2`, principal.ClinicID, request.ID)
		return err
	})
}

// SetDirector replaces the clinic's director.
func (h *Handler) SetDirector(ctx context.Context, request api.SetDirectorRequestObject) (api.SetDirectorResponseObject, error) {
	return api.SetDirector204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		if _, err := lockActiveMembership(ctx, tx, principal.ClinicID, request.Body.StaffID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE clinics SET director_staff_id = $2 WHERE id = $1`, principal.ClinicID, request.Body.StaffID)
		return err
	})
}

func lockActiveMembership(ctx context.Context, tx pgx.Tx, clinicID, staffID uuid.UUID) (updatedAt time.Time, err error) {
	err = tx.QueryRow(ctx, `
		SELECT updated_at FROM memberships WHERE clinic_id = $1 AND staff_id = $2 AND status = 'active' FOR NO KEY UPDATE`,
		clinicID, staffID).Scan(&updatedAt)
	return updatedAt, err
}

func requireAdministratorRemains(ctx context.Context, tx pgx.Tx, clinicID uuid.UUID) error {
	return rejectIfTrue(ctx, tx, errLastAdministrator, `
		SELECT NOT EXISTS (SELECT FROM memberships WHERE clinic_id = $1 AND role = 'admin' AND status = 'active')`, clinicID)
}
