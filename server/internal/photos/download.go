package photos

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/audit"
	"dayward/internal/auth"
)

// contentSniffBytes is the most that http.DetectContentType reads.
const contentSniffBytes = 512

var (
	errObjectMissing         = apierror.New(http.StatusNotFound, "photo_file_missing", "the key names no file in the media directory")
	errUnsupportedAttachment = apierror.New(http.StatusUnprocessableEntity, "unsupported_attachment", "the attachment is not a JPEG or PNG of up to 10 MiB")
)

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
	file, err := h.openObject(key)
	return api.DownloadPhoto200ImageJpegResponse{Body: file}, err // The response closes file.
}

// DownloadProcedureAttachment streams an image that the desktop program attached without a photo record.
func (h *Handler) DownloadProcedureAttachment(ctx context.Context, request api.DownloadProcedureAttachmentRequestObject) (api.DownloadProcedureAttachmentResponseObject, error) {
	access := audit.Access{Action: audit.ActionRead, Entity: "procedure_record", EntityID: request.ID}
	if err := h.Pool.QueryRow(ctx, `
		SELECT customer_id FROM procedure_records WHERE clinic_id = $1 AND id = $2 AND $3 = ANY (attachment_keys)`,
		auth.GetPrincipal(ctx).ClinicID, request.ID, request.Params.Key).Scan(&access.CustomerID); err != nil {
		return nil, err
	}
	file, err := h.openObject(request.Params.Key)
	if err != nil {
		return nil, err
	}
	if err = checkDisplayableImage(file); err == nil {
		err = audit.RecordAccess(ctx, h.Pool, access)
	}
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return api.DownloadProcedureAttachment200ApplicationOctetStreamResponse{Body: file}, nil // The response closes file.
}

func (h *Handler) openObject(key string) (*os.File, error) {
	if !fs.ValidPath(key) {
		return nil, errObjectMissing
	}
	file, err := h.Objects.OpenObject(key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errObjectMissing
	}
	return file, err
}

// checkDisplayableImage does not move file's offset. The size limit bounds the app's memory.
func checkDisplayableImage(file *os.File) error {
	info, err := file.Stat()
	if err != nil {
		return err
	}
	if info.IsDir() || info.Size() > imagePart.maxBytes {
		return errUnsupportedAttachment
	}
	header, err := io.ReadAll(io.NewSectionReader(file, 0, contentSniffBytes))
	if err != nil {
		return err
	}
	if contentType := http.DetectContentType(header); contentType != "image/jpeg" && contentType != "image/png" {
		return errUnsupportedAttachment
	}
	return nil
}
