package photos

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// uploadTimeout is below orphanAge, so an upload cannot commit after its objects were cleaned up.
const uploadTimeout = 10 * time.Minute

var (
	errUnknownPhotographer = apierror.New(http.StatusForbidden, "unknown_photographer", "photographer_id has had no session on this device")
	errPhotoDeleted        = apierror.New(http.StatusGone, "photo_deleted", "the photo with this id was deleted")
)

// upload is one attempt to store a photo. Its keys are unique, so it never overwrites an object.
type upload struct {
	details      api.NewPhoto
	imageKey     string
	thumbnailKey string
	imageSHA256  []byte
}

// UploadPhoto writes both objects to disk and then commits the record.
func (h *Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, uploadTimeout)
	defer cancel()
	defer discardParts(request.Body)
	principal := auth.GetPrincipal(ctx)

	details, err := readDetailsPart(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.checkPhotographer(ctx, principal, details); err != nil {
		return nil, err
	}
	keyPrefix := fmt.Sprintf("photos/%s/%s", principal.ClinicID, uuid.New())
	attempt := upload{details: details, imageKey: keyPrefix + ".jpg", thumbnailKey: keyPrefix + ".thumb.jpg"}

	// If the process dies before the commit, this job finds the objects unreferenced and deletes them.
	cleanUp := DeleteObjectsArgs{Keys: []string{attempt.imageKey, attempt.thumbnailKey}}
	if _, err := h.Jobs.Insert(ctx, cleanUp, &river.InsertOpts{ScheduledAt: time.Now().Add(orphanAge)}); err != nil {
		return nil, err
	}

	if attempt.imageSHA256, err = h.storeJPEGPart(request.Body, imagePart, attempt.imageKey); err == nil {
		_, err = h.storeJPEGPart(request.Body, thumbnailPart, attempt.thumbnailKey)
	}
	if err != nil {
		h.discardObjects(attempt)
		return nil, err
	}
	photo, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Photo, error) {
		return h.insertPhoto(ctx, tx, principal, attempt)
	})
	// After an internal error the commit may have succeeded, so the job decides.
	isRetry := err == nil && photo.ObjectKey != attempt.imageKey
	isRefused := err != nil && apierror.Classify(err).Status < http.StatusInternalServerError
	if isRetry || isRefused {
		h.discardObjects(attempt)
	}
	return api.UploadPhoto201JSONResponse(photo), err
}

func (h *Handler) checkPhotographer(ctx context.Context, principal auth.Principal, details api.NewPhoto) error {
	var photographer auth.Principal
	err := h.Pool.QueryRow(ctx, `
		SELECT role FROM memberships
		WHERE clinic_id = $1 AND staff_id = $2 AND EXISTS (SELECT FROM sessions WHERE device_id = $3 AND staff_id = $2)`,
		principal.ClinicID, details.PhotographerID, principal.DeviceID).Scan(&photographer.Role)
	if errors.Is(err, pgx.ErrNoRows) {
		return errUnknownPhotographer
	}
	if err == nil && details.ProcedureRecordID != nil && !photographer.HasPermission(api.PermissionWriteClinicalRecords) {
		return apierror.ErrForbidden
	}
	return err
}

func (h *Handler) insertPhoto(ctx context.Context, tx pgx.Tx, principal auth.Principal, attempt upload) (api.Photo, error) {
	details := attempt.details
	args := h.buildPhotoArgs(principal, details.ID)
	addDetailArgs(args, api.PhotoDetails{Kind: details.Kind, BodyArea: details.BodyArea, Note: details.Note, TakenAt: details.TakenAt})
	args["customer_id"], args["uploaded_by"] = details.CustomerID, details.PhotographerID
	args["object_key"], args["thumb_key"], args["image_sha256"] = attempt.imageKey, attempt.thumbnailKey, attempt.imageSHA256

	// A retry is matched without the details, which may have been edited since the first attempt.
	photo, err := postgres.InsertOnce[api.Photo](ctx, tx, `
		INSERT INTO photos (id, clinic_id, customer_id, kind, body_area, note, taken_at,
		  object_key, thumb_key, uploaded_by, image_sha256, created_at)
		VALUES (@id, @clinic_id, @customer_id, @kind, @body_area, @note, least(@taken_at, @now::timestamptz),
		  @object_key, @thumb_key, @uploaded_by, @image_sha256, @now)
		ON CONFLICT (id) DO NOTHING RETURNING `+photoColumns,
		selectPhotoSQL+` AND customer_id = @customer_id AND image_sha256 = @image_sha256`, args)
	if err != nil || photo.ObjectKey != attempt.imageKey {
		return photo, err
	}
	// Checked after the insert, which waits for a concurrent deletion to commit.
	var isDeleted bool
	if err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM deleted_photos WHERE id = $1)`, photo.ID).Scan(&isDeleted); err != nil {
		return photo, err
	}
	if isDeleted {
		return photo, errPhotoDeleted
	}
	if details.ProcedureRecordID != nil {
		err = attachPhoto(ctx, tx, photo, *details.ProcedureRecordID)
	}
	return photo, err
}

// discardObjects ignores failures, because the attempt's clean-up job repeats the deletion.
func (h *Handler) discardObjects(attempt upload) {
	_ = h.Objects.DeleteObject(attempt.imageKey)
	_ = h.Objects.DeleteObject(attempt.thumbnailKey)
}
