package consents

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/audit"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

const documentEntity = "consent_document"

// selectSummaries selects the signed and voided documents of @clinic_id. Those that the desktop
// program wrote have no snapshot, so they show the template's and the witness's current names.
const selectSummaries = `
	SELECT document.id, coalesce(document.snapshot ->> 'title', template.title) AS title, document.procedure_name,
	  document.template_version, document.status, document.signed_at,
	  coalesce(document.snapshot ->> 'witness_name', witness.display_name) AS witness_name,
	  document.void_reason, document.voided_at, voiding_staff.display_name AS voided_by_name, document.updated_at
	FROM consent_documents AS document
	JOIN consent_templates AS template ON template.id = document.template_id
	JOIN staff AS witness ON witness.id = document.witness_staff_id
	LEFT JOIN staff AS voiding_staff ON voiding_staff.id = document.voided_by
	WHERE document.clinic_id = @clinic_id AND document.status <> 'draft'`

// ListConsentDocuments returns one page of a customer's documents.
func (h *Handler) ListConsentDocuments(ctx context.Context, request api.ListConsentDocumentsRequestObject) (api.ListConsentDocumentsResponseObject, error) {
	clinicID := auth.GetPrincipal(ctx).ClinicID
	items, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.ConsentSummary]{
		SQL: selectSummaries + `
			AND document.customer_id = @customer_id
			AND (coalesce(document.signed_at, 'epoch'), document.id) < (@cursor_time, @cursor_id)
			ORDER BY coalesce(document.signed_at, 'epoch') DESC, document.id DESC LIMIT @page_limit`,
		Args:       pgx.NamedArgs{"clinic_id": clinicID, "customer_id": request.ID},
		Cursor:     request.Params.Cursor,
		GetSortKey: getSummarySortKey,
	})
	if err == nil && len(items) == 0 {
		// An unknown customer gives 404, not an empty list.
		err = h.Pool.QueryRow(ctx, `SELECT FROM customers WHERE clinic_id = $1 AND id = $2`, clinicID, request.ID).Scan()
	}
	return api.ListConsentDocuments200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func getSummarySortKey(summary api.ConsentSummary) (time.Time, string) {
	if summary.SignedAt == nil {
		return time.Unix(0, 0), summary.ID.String()
	}
	return *summary.SignedAt, summary.ID.String()
}

// GetConsent returns what was signed, and audits the read.
func (h *Handler) GetConsent(ctx context.Context, request api.GetConsentRequestObject) (api.GetConsentResponseObject, error) {
	summary, err := loadSummary(ctx, h.Pool, auth.GetPrincipal(ctx).ClinicID, request.ID)
	if err != nil {
		return nil, err
	}
	record := api.GetConsent200JSONResponse{Summary: summary}
	var customerID uuid.UUID
	if err := h.Pool.QueryRow(ctx, `
		SELECT customer_id, snapshot, CASE WHEN signature_strokes IS NOT NULL THEN
		  jsonb_build_object('signed_at', signed_at, 'checked_items', checked_items, 'strokes', signature_strokes) END
		FROM consent_documents WHERE id = $1`, request.ID).Scan(&customerID, &record.Snapshot, &record.Signature); err != nil {
		return nil, err
	}
	return record, audit.RecordAccess(ctx, h.Pool, audit.Access{
		Action: audit.ActionRead, Entity: documentEntity, EntityID: request.ID, CustomerID: customerID,
	})
}

// VoidConsent marks a signed document voided. Its content and PDF remain.
func (h *Handler) VoidConsent(ctx context.Context, request api.VoidConsentRequestObject) (api.VoidConsentResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionVoidConsent)
	if err != nil {
		return nil, err
	}
	summary, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ConsentSummary, error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "consent_documents", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return api.ConsentSummary{}, err
		}
		// A trigger rejects a document that is already voided. loadSummary rejects a draft.
		if _, err := tx.Exec(ctx, `
			UPDATE consent_documents SET status = 'voided', void_reason = $2, voided_at = $3, voided_by = $4
			WHERE id = $1 AND status <> 'draft'`,
			request.ID, normalizeLines(request.Body.Reason), h.Now(), principal.StaffID); err != nil {
			return api.ConsentSummary{}, err
		}
		return loadSummary(ctx, tx, principal.ClinicID, request.ID)
	})
	return api.VoidConsent200JSONResponse(summary), err
}

func loadSummary(ctx context.Context, db postgres.Querier, clinicID, id uuid.UUID) (api.ConsentSummary, error) {
	return postgres.QueryOne[api.ConsentSummary](ctx, db, selectSummaries+` AND document.id = @id`,
		pgx.NamedArgs{"clinic_id": clinicID, "id": id})
}
