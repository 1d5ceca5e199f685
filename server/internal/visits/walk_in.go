package visits

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// CreateWalkIn stores a waiting visit that has no appointment.
func (h *Handler) CreateWalkIn(ctx context.Context, request api.CreateWalkInRequestObject) (api.CreateWalkInResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	body := request.Body
	args := pgx.NamedArgs{
		"id": body.ID, "clinic_id": principal.ClinicID, "customer_id": body.CustomerID, "staff_id": body.StaffID, "room_id": body.RoomID,
		"procedure_type": strings.TrimSpace(body.ProcedureType), "now": h.Now(), "timezone": principal.ClinicTimezone,
	}
	visit, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Visit, error) {
		if err := checkAssignment(ctx, tx, body.RoomID, body.StaffID); err != nil {
			return api.Visit{}, err
		}
		if _, err := postgres.InsertOnce[struct{ ID uuid.UUID }](ctx, tx, `
			INSERT INTO visits (id, clinic_id, customer_id, staff_id, room_id, procedure_type, status, checked_in_at, date)
			VALUES (@id, @clinic_id, @customer_id, @staff_id, @room_id, @procedure_type, 'waiting', @now,
			  (@now::timestamptz AT TIME ZONE @timezone)::date)
			ON CONFLICT (id) DO NOTHING RETURNING id`, `
			SELECT id FROM visits
			WHERE id = @id AND (clinic_id, customer_id, staff_id, room_id, procedure_type)
			  IS NOT DISTINCT FROM (@clinic_id, @customer_id, @staff_id, @room_id, @procedure_type)`, args); err != nil {
			return api.Visit{}, err
		}
		return loadVisit(ctx, tx, principal.ClinicID, body.ID)
	})
	return api.CreateWalkIn201JSONResponse(visit), err
}
