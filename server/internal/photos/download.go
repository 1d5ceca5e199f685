package photos

import (
	"context"
	"errors"
	"io/fs"
	"net/http"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/audit"
	"dayward/internal/auth"
)

var errObjectMissing = apierror.New(http.StatusNotFound, "photo_file_missing", "the photo's key names no file in the media directory")

// DownloadPhoto streams the image or thumbnail of one of the clinic's photos.
func (h *Handler) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	isFullSize := request.Variant == api.PhotoVariantImage
	var customerID uuid.UUID
	var key string
	if err := h.Pool.QueryRow(ctx, `
		SELECT customer_id, CASE WHEN $3 THEN object_key ELSE thumb_key END FROM photos WHERE clinic_id = $1 AND id = $2`,
		auth.GetPrincipal(ctx).ClinicID, request.ID, isFullSize).Scan(&customerID, &key); err != nil {
		return nil, err
	}
	if isFullSize {
		access := audit.Access{Action: audit.ActionRead, Entity: "photo", EntityID: request.ID, CustomerID: customerID}
		if err := audit.RecordAccess(ctx, h.Pool, access); err != nil {
			return nil, err
		}
	}
	if !fs.ValidPath(key) {
		return nil, errObjectMissing
	}
	file, err := h.Objects.OpenObject(key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errObjectMissing
	}
	return api.DownloadPhoto200ImageJpegResponse{Body: file}, err // The response closes file.
}
