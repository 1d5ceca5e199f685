package photos

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// GetProcedureAttachments resolves a procedure record's attachment_keys to photos.
func (h *Handler) GetProcedureAttachments(ctx context.Context, request api.GetProcedureAttachmentsRequestObject) (api.GetProcedureAttachmentsResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	var customerID uuid.UUID
	var keys []string
	if err := h.Pool.QueryRow(ctx, `
		SELECT customer_id, coalesce(array_remove(attachment_keys, NULL), '{}') FROM procedure_records
		WHERE clinic_id = $1 AND id = $2`, principal.ClinicID, request.ID).Scan(&customerID, &keys); err != nil {
		return nil, err
	}
	args := h.buildPhotoArgs(principal, customerID)
	args["keys"] = keys
	photos, err := postgres.QueryAll[api.Photo](ctx, h.Pool, `
		SELECT `+photoColumns+` FROM photos
		WHERE customer_id = @id AND object_key = ANY (@keys) ORDER BY taken_at DESC, id DESC`, args)
	otherKeys := slices.DeleteFunc(keys, func(key string) bool {
		return slices.ContainsFunc(photos, func(photo api.Photo) bool { return photo.ObjectKey == key })
	})
	return api.GetProcedureAttachments200JSONResponse{Photos: photos, OtherKeys: otherKeys}, err
}

// attachPhoto returns pgx.ErrNoRows if procedureRecordID belongs to another customer. A record that
// was deleted while the photo was queued is not an error, so the photo still reaches the chart.
func attachPhoto(ctx context.Context, tx pgx.Tx, photo api.Photo, procedureRecordID uuid.UUID) error {
	return tx.QueryRow(ctx, `
		WITH attached AS (
		  UPDATE procedure_records SET attachment_keys = array_append(attachment_keys, $3) WHERE customer_id = $1 AND id = $2)
		SELECT WHERE NOT EXISTS (SELECT FROM procedure_records WHERE id = $2 AND customer_id <> $1)`,
		photo.CustomerID, procedureRecordID, photo.ObjectKey).Scan()
}
