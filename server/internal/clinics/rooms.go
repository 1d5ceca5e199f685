package clinics

import (
	"context"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// ListRooms returns the clinic's rooms in display order.
func (h *Handler) ListRooms(ctx context.Context, _ api.ListRoomsRequestObject) (api.ListRoomsResponseObject, error) {
	rooms, err := postgres.QueryAll[api.Room](ctx, h.Pool, `
		SELECT id, name, kind, sort, archived, updated_at FROM rooms WHERE clinic_id = $1 ORDER BY sort, name`, auth.GetPrincipal(ctx).ClinicID)
	return api.ListRooms200JSONResponse(rooms), err
}
