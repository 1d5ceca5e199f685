package clinics

import (
	"context"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// ListStaff returns the clinic's active staff, clinicians first.
func (h *Handler) ListStaff(ctx context.Context, _ api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	staff, err := postgres.QueryAll[api.StaffMember](ctx, h.Pool, `
		SELECT s.id, s.display_name, m.role, c.director_staff_id IS NOT DISTINCT FROM s.id AS is_director, m.updated_at
		FROM memberships m JOIN staff s ON s.id = m.staff_id JOIN clinics c ON c.id = m.clinic_id
		WHERE m.clinic_id = $1 AND m.status = 'active'
		ORDER BY array_position('{clinician,nurse,coordinator,admin}', m.role), s.display_name`, auth.GetPrincipal(ctx).ClinicID)
	return api.ListStaff200JSONResponse(staff), err
}
