package consents

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/audit"
	"dayward/internal/auth"
	"dayward/internal/postgres"
	"dayward/internal/validation"
)

var (
	errAlreadySigned = apierror.New(http.StatusConflict, "already_signed", "the document was signed with a different PDF")
	errInvalidPDF    = apierror.New(http.StatusUnprocessableEntity, "invalid_pdf", "the pdf part is not a complete PDF file")
	errPDFDamaged    = apierror.New(http.StatusInternalServerError, "pdf_damaged", "the stored PDF is unreadable or differs from pdf_sha256")
)

type signingState struct {
	IsDraft            bool
	RequiredCheckCount int
	StartedAt          time.Time
	PDFSHA256          []byte
}

// UploadConsentPdf stores the file, and only then marks the document signed.
func (h *Handler) UploadConsentPdf(ctx context.Context, request api.UploadConsentPdfRequestObject) (api.UploadConsentPdfResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	signature, pdf, err := readSignedUpload(request.Body)
	if err != nil {
		return nil, err
	}
	hash := sha256.Sum256(pdf)
	summary, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ConsentSummary, error) {
		state, err := postgres.QueryOne[signingState](ctx, tx, `
			SELECT status = 'draft' AS is_draft, jsonb_array_length(snapshot -> 'required_checks') AS required_check_count,
			  started_at, pdf_sha256
			FROM consent_documents WHERE clinic_id = $1 AND id = $2 AND device_id = $3 FOR NO KEY UPDATE`,
			principal.ClinicID, request.ID, principal.DeviceID)
		if err != nil {
			return api.ConsentSummary{}, err
		}
		if state.IsDraft {
			err = h.signDraft(ctx, tx, request.ID, state, signature, pdf)
		} else if !bytes.Equal(state.PDFSHA256, hash[:]) {
			err = errAlreadySigned
		}
		if err != nil {
			return api.ConsentSummary{}, err
		}
		return loadSummary(ctx, tx, principal.ClinicID, request.ID)
	})
	return api.UploadConsentPdf200JSONResponse(summary), err
}

// signDraft requires the draft's row lock, which makes it the only writer of the object. After a
// rollback, the retry overwrites that object.
func (h *Handler) signDraft(ctx context.Context, tx pgx.Tx, id uuid.UUID, state signingState, signature api.ConsentSignature, pdf []byte) error {
	if err := errors.Join(
		validateCheckedItems(signature.CheckedItems, state.RequiredCheckCount),
		validateStrokes(signature.Strokes),
		validateSignedAt(signature.SignedAt, state.StartedAt, h.Now()),
	); err != nil {
		return err
	}
	key := fmt.Sprintf("consents/%s/%s.pdf", auth.GetPrincipal(ctx).ClinicID, id)
	if err := h.Objects.WriteObject(key, bytes.NewReader(pdf)); err != nil {
		return err
	}
	hash := sha256.Sum256(pdf)
	_, err := tx.Exec(ctx, `
		UPDATE consent_documents
		SET status = 'signed', signed_at = $2, pdf_key = $3, pdf_sha256 = $4,
		  checked_items = coalesce($5::int[], '{}'), signature_strokes = $6
		WHERE id = $1`, id, signature.SignedAt, key, hash[:], signature.CheckedItems, signature.Strokes)
	return err
}

func readSignedUpload(reader *multipart.Reader) (signature api.ConsentSignature, pdf []byte, err error) {
	signatureJSON, err := readNextPart(reader, "signature")
	if err != nil {
		return signature, nil, err
	}
	if signature, err = validation.DecodePart[api.ConsentSignature]("signature", "ConsentSignature", signatureJSON); err != nil {
		return signature, nil, err
	}
	if pdf, err = readNextPart(reader, "pdf"); err != nil {
		return signature, nil, err
	}
	if !bytes.HasPrefix(pdf, []byte("%PDF-")) || !bytes.HasSuffix(bytes.TrimSpace(pdf), []byte("%%EOF")) {
		return signature, nil, errInvalidPDF
	}
	return signature, pdf, nil
}

func readNextPart(reader *multipart.Reader, expectedName string) (content []byte, err error) {
	part, err := reader.NextPart()
	if err == nil {
		content, err = io.ReadAll(part)
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apierror.ErrTooLarge
	}
	if err != nil || part.FormName() != expectedName {
		return nil, apierror.NewInvalidFields(map[string]string{expectedName: "required"})
	}
	return content, nil
}

// DownloadConsentPdf returns the stored file after verifying its hash, and audits the export.
func (h *Handler) DownloadConsentPdf(ctx context.Context, request api.DownloadConsentPdfRequestObject) (api.DownloadConsentPdfResponseObject, error) {
	var customerID uuid.UUID
	var key string
	var expectedHash []byte
	if err := h.Pool.QueryRow(ctx, `
		SELECT customer_id, coalesce(pdf_key, ''), pdf_sha256 FROM consent_documents
		WHERE clinic_id = $1 AND id = $2 AND status <> 'draft'`,
		auth.GetPrincipal(ctx).ClinicID, request.ID).Scan(&customerID, &key, &expectedHash); err != nil {
		return nil, err
	}
	pdf, err := h.readObject(key)
	if err != nil {
		return nil, fmt.Errorf("%w: document %s: %w", errPDFDamaged, request.ID, err)
	}
	// A document that the desktop program wrote has no hash.
	if hash := sha256.Sum256(pdf); expectedHash != nil && !bytes.Equal(hash[:], expectedHash) {
		return nil, fmt.Errorf("%w: document %s", errPDFDamaged, request.ID)
	}
	err = audit.RecordAccess(ctx, h.Pool, audit.Access{
		Action: audit.ActionExport, Entity: documentEntity, EntityID: request.ID, CustomerID: customerID,
	})
	return api.DownloadConsentPdf200ApplicationPdfResponse{Body: bytes.NewReader(pdf), ContentLength: int64(len(pdf))}, err
}

func (h *Handler) readObject(key string) ([]byte, error) {
	file, err := h.Objects.OpenObject(key)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}
