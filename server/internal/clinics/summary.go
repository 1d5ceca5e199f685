package clinics

import (
	"context"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// GetAdminSummary returns what awaits an administrator: pending requests and unfinished setup.
func (h *Handler) GetAdminSummary(ctx context.Context, _ api.GetAdminSummaryRequestObject) (api.GetAdminSummaryResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return nil, err
	}
	summary, err := postgres.QueryOne[api.AdminSummary](ctx, h.Pool, `
		SELECT code AS clinic_code,
		       (SELECT count(*) FROM (`+selectPendingAccessRequests+`) pending) AS pending_access_request_count,
		       (SELECT count(*) FROM devices WHERE clinic_id = $1 AND status = 'pending') AS pending_device_count,
		       EXISTS (SELECT FROM rooms WHERE clinic_id = $1 AND NOT archived) AS has_rooms,
		       EXISTS (SELECT FROM opening_hours WHERE clinic_id = $1) AS has_opening_hours,
		       EXISTS (SELECT FROM consent_templates WHERE clinic_id = $1) AS has_consent_template
		FROM clinics WHERE id = $1`, principal.ClinicID)
	return api.GetAdminSummary200JSONResponse(summary), err
}
