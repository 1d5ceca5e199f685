package clinics

import (
	"context"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

const selectOpeningHours = `
	SELECT iso_weekday, left(opens_at::text, 5) AS opens_at, left(closes_at::text, 5) AS closes_at
	FROM opening_hours WHERE clinic_id = $1 ORDER BY iso_weekday, opens_at`

// ListOpeningHours returns the week's open intervals in order.
func (h *Handler) ListOpeningHours(ctx context.Context, _ api.ListOpeningHoursRequestObject) (api.ListOpeningHoursResponseObject, error) {
	intervals, err := postgres.QueryAll[api.OpeningInterval](ctx, h.Pool, selectOpeningHours, auth.GetPrincipal(ctx).ClinicID)
	return api.ListOpeningHours200JSONResponse(intervals), err
}
