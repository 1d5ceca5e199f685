package clinics

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var errRoomOccupied = apierror.New(http.StatusConflict, "room_occupied", "a visit that is not discharged has this room_id")

const roomColumns = `id, name, kind, sort, archived, updated_at`

// ListRooms returns the clinic's rooms in display order.
func (h *Handler) ListRooms(ctx context.Context, _ api.ListRoomsRequestObject) (api.ListRoomsResponseObject, error) {
	rooms, err := postgres.QueryAll[api.Room](ctx, h.Pool, `
		SELECT `+roomColumns+` FROM rooms WHERE clinic_id = $1 ORDER BY sort, name`, auth.GetPrincipal(ctx).ClinicID)
	return api.ListRooms200JSONResponse(rooms), err
}

// CreateRoom adds a room after the others.
func (h *Handler) CreateRoom(ctx context.Context, request api.CreateRoomRequestObject) (api.CreateRoomResponseObject, error) {
	body, name := request.Body, normalizeName(request.Body.Name)
	var room api.Room
	err := h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) (err error) {
		if err := requireUnusedRoomName(ctx, tx, principal.ClinicID, body.ID, name); err != nil {
			return err
		}
		room, err = postgres.InsertOnce[api.Room](ctx, tx, `
			INSERT INTO rooms (id, clinic_id, name, kind, sort)
			VALUES (@id, @clinic_id, @name, @kind, (SELECT coalesce(max(sort), 0) + 1 FROM rooms WHERE clinic_id = @clinic_id))
			ON CONFLICT (id) DO NOTHING RETURNING `+roomColumns, `
			SELECT `+roomColumns+` FROM rooms WHERE id = @id AND clinic_id = @clinic_id AND name = @name AND kind = @kind`,
			pgx.NamedArgs{"id": body.ID, "clinic_id": principal.ClinicID, "name": name, "kind": body.Kind})
		return err
	})
	return api.CreateRoom201JSONResponse(room), err
}

// UpdateRoom changes, archives or restores a room, unless the row has changed since it was read.
func (h *Handler) UpdateRoom(ctx context.Context, request api.UpdateRoomRequestObject) (api.UpdateRoomResponseObject, error) {
	body, name := request.Body, normalizeName(request.Body.Name)
	var room api.Room
	err := h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) (err error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "rooms", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return err
		}
		if body.Archived {
			err = requireUnoccupiedRoom(ctx, tx, principal.ClinicID, request.ID)
		} else {
			err = requireUnusedRoomName(ctx, tx, principal.ClinicID, request.ID, name)
		}
		if err != nil {
			return err
		}
		room, err = postgres.QueryOne[api.Room](ctx, tx, `
			UPDATE rooms SET name = $2, kind = $3, archived = $4 WHERE id = $1 RETURNING `+roomColumns,
			request.ID, name, body.Kind, body.Archived)
		return err
	})
	return api.UpdateRoom200JSONResponse(room), err
}

// SetRoomOrder stores the order of room_ids, which must include every room that is not archived.
func (h *Handler) SetRoomOrder(ctx context.Context, request api.SetRoomOrderRequestObject) (api.SetRoomOrderResponseObject, error) {
	roomIDs := request.Body.RoomIds
	return api.SetRoomOrder204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		if err := rejectIfTrue(ctx, tx, apierror.ErrNotFound, `
			SELECT NOT ARRAY(SELECT id FROM rooms WHERE clinic_id = $1) @> $2`, principal.ClinicID, roomIDs); err != nil {
			return err
		}
		if err := rejectIfTrue(ctx, tx, apierror.ErrStale, `
			SELECT NOT ARRAY(SELECT id FROM rooms WHERE clinic_id = $1 AND NOT archived) <@ $2`, principal.ClinicID, roomIDs); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			UPDATE rooms r SET sort = ordered.sort FROM unnest($1::uuid[]) WITH ORDINALITY AS ordered (id, sort)
			WHERE r.id = ordered.id AND r.sort <> ordered.sort`, roomIDs)
		return err
	})
}

// requireUnusedRoomName is not a unique index, which would reject the desktop program's rows.
func requireUnusedRoomName(ctx context.Context, tx pgx.Tx, clinicID, roomID uuid.UUID, name string) error {
	return rejectIfTrue(ctx, tx, errNameTaken, `
		SELECT EXISTS (SELECT FROM rooms WHERE clinic_id = $1 AND id <> $2 AND lower(name) = lower($3) AND NOT archived)`,
		clinicID, roomID, name)
}

// requireUnoccupiedRoom ignores the visit's date, because the board carries a visit over midnight.
func requireUnoccupiedRoom(ctx context.Context, tx pgx.Tx, clinicID, roomID uuid.UUID) error {
	return rejectIfTrue(ctx, tx, errRoomOccupied, `
		SELECT EXISTS (SELECT FROM visits WHERE clinic_id = $1 AND room_id = $2 AND status IN ('waiting', 'in_progress'))`,
		clinicID, roomID)
}
