// Package photos stores clinical photos and attaches them to procedure records.
package photos

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/objectstore"
	"dayward/internal/postgres"
)

// ownDeletionPeriod is how long after the upload a photographer of any role may delete a photo.
const ownDeletionPeriod = 24 * time.Hour

// Handler implements the photo operations.
type Handler struct {
	Pool    *pgxpool.Pool
	Objects *objectstore.Store
	Jobs    *river.Client[pgx.Tx]
	Now     func() time.Time
}

// photoColumns selects an api.Photo from photos. It requires the arguments of buildPhotoArgs.
const photoColumns = `id, customer_id, kind, coalesce(body_area, '') AS body_area, coalesce(note, '') AS note,
	taken_at, (taken_at AT TIME ZONE @timezone)::date AS taken_on, object_key, thumb_key, uploaded_by,
	(SELECT display_name FROM staff WHERE staff.id = uploaded_by) AS photographer_name,
	@can_delete_any OR (uploaded_by = @staff_id AND created_at > @own_deletion_start) AS can_delete, updated_at`

const selectPhotoSQL = `SELECT ` + photoColumns + ` FROM photos WHERE clinic_id = @clinic_id AND id = @id`

// buildPhotoArgs returns the arguments of photoColumns, with @clinic_id, @now and @id.
func (h *Handler) buildPhotoArgs(principal auth.Principal, id uuid.UUID) pgx.NamedArgs {
	now := h.Now()
	return pgx.NamedArgs{
		"id":                 id,
		"now":                now,
		"clinic_id":          principal.ClinicID,
		"staff_id":           principal.StaffID,
		"timezone":           principal.ClinicTimezone,
		"can_delete_any":     principal.HasPermission(api.PermissionDeleteAnyPhoto),
		"own_deletion_start": now.Add(-ownDeletionPeriod),
	}
}

func addDetailArgs(args pgx.NamedArgs, details api.PhotoDetails) {
	args["kind"] = details.Kind
	args["body_area"] = strings.Join(strings.Fields(details.BodyArea), " ")
	args["note"] = details.Note
	args["taken_at"] = details.TakenAt
}

// GetPhoto returns the record of one of the clinic's photos.
func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	photo, err := postgres.QueryOne[api.Photo](ctx, h.Pool, selectPhotoSQL, h.buildPhotoArgs(auth.GetPrincipal(ctx), request.ID))
	return api.GetPhoto200JSONResponse(photo), err
}

// UpdatePhoto replaces a photo's details, unless the row has changed since it was read.
func (h *Handler) UpdatePhoto(ctx context.Context, request api.UpdatePhotoRequestObject) (api.UpdatePhotoResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	args := h.buildPhotoArgs(principal, request.ID)
	addDetailArgs(args, *request.Body)
	photo, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Photo, error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "photos", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return api.Photo{}, err
		}
		return postgres.QueryOne[api.Photo](ctx, tx, `
			UPDATE photos SET kind = @kind, body_area = @body_area, note = @note, taken_at = least(@taken_at, @now::timestamptz)
			WHERE id = @id RETURNING `+photoColumns, args)
	})
	return api.UpdatePhoto200JSONResponse(photo), err
}

// DeletePhoto removes the record, and in the same transaction enqueues the deletion of its objects.
func (h *Handler) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	err := postgres.Transact(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) error {
		photo, err := postgres.QueryOne[api.Photo](ctx, tx, selectPhotoSQL+` FOR UPDATE`, h.buildPhotoArgs(principal, request.ID))
		if errors.Is(err, pgx.ErrNoRows) {
			// A repeated deletion succeeds.
			return tx.QueryRow(ctx, `SELECT FROM deleted_photos WHERE clinic_id = $1 AND id = $2`, principal.ClinicID, request.ID).Scan()
		}
		if err != nil {
			return err
		}
		if !photo.CanDelete {
			return apierror.ErrForbidden
		}
		if _, err := tx.Exec(ctx, `
			WITH deleted AS (DELETE FROM photos WHERE id = $1)
			UPDATE procedure_records SET attachment_keys = array_remove(attachment_keys, $3)
			WHERE customer_id = $2 AND $3 = ANY (attachment_keys)`, photo.ID, photo.CustomerID, photo.ObjectKey); err != nil {
			return err
		}
		_, err = h.Jobs.InsertTx(ctx, tx, DeleteObjectsArgs{Keys: []string{photo.ObjectKey, photo.ThumbKey}}, nil)
		return err
	})
	return api.DeletePhoto204Response{}, err
}
