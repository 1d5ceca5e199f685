package consents

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var (
	errTemplateInactive   = apierror.New(http.StatusConflict, "template_inactive", "the template is deactivated")
	errTemplateUnreadable = apierror.New(http.StatusConflict, "template_unreadable", errUnreadableBody.Error())
)

const draftColumns = `id, customer_id, witness_staff_id, snapshot`

// StartConsent creates a draft. Its snapshot is the only source for the screen, the PDF and validation.
func (h *Handler) StartConsent(ctx context.Context, request api.StartConsentRequestObject) (api.StartConsentResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	body := *request.Body
	draft, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ConsentDraft, error) {
		snapshot, err := buildSnapshot(ctx, tx, principal, body)
		if err != nil {
			return api.ConsentDraft{}, err
		}
		return postgres.InsertOnce[api.ConsentDraft](ctx, tx, `
			INSERT INTO consent_documents (id, clinic_id, customer_id, template_id, template_version, procedure_name,
			  witness_staff_id, snapshot, device_id, started_at)
			VALUES (@id, @clinic_id, @customer_id, @template_id, @template_version, @procedure_name,
			  @witness_staff_id, @snapshot, @device_id, @now)
			ON CONFLICT (id) DO NOTHING RETURNING `+draftColumns, `
			SELECT `+draftColumns+` FROM consent_documents
			WHERE (id, customer_id, witness_staff_id, device_id, snapshot, status)
			  = (@id, @customer_id, @witness_staff_id, @device_id, @snapshot, 'draft')`,
			pgx.NamedArgs{
				"id": body.ID, "clinic_id": principal.ClinicID, "customer_id": body.CustomerID, "template_id": body.TemplateID,
				"template_version": snapshot.TemplateVersion, "procedure_name": snapshot.ProcedureName,
				"witness_staff_id": principal.StaffID, "snapshot": snapshot, "device_id": principal.DeviceID, "now": h.Now(),
			})
	})
	return api.StartConsent201JSONResponse(draft), err
}

func buildSnapshot(ctx context.Context, tx pgx.Tx, principal auth.Principal, body api.NewConsent) (api.ConsentSnapshot, error) {
	template, err := loadTemplate(ctx, tx, principal.ClinicID, body.TemplateID)
	if err != nil {
		return api.ConsentSnapshot{}, err
	}
	if !template.Active {
		return api.ConsentSnapshot{}, errTemplateInactive
	}
	if template.Unreadable {
		return api.ConsentSnapshot{}, errTemplateUnreadable
	}
	snapshot := api.ConsentSnapshot{
		Blocks: template.Blocks, RequiredChecks: template.RequiredChecks, TemplateVersion: template.Version,
		Timezone: principal.ClinicTimezone, ProcedureName: normalizeLine(body.ProcedureName),
		Guardian: body.Guardian, LatinSpellings: body.LatinSpellings,
	}
	if err := tx.QueryRow(ctx, `
		SELECT customers.name, customers.chart_no, clinics.name, staff.display_name
		FROM customers JOIN clinics ON clinics.id = customers.clinic_id, staff
		WHERE customers.clinic_id = $1 AND customers.id = $2 AND staff.id = $3`,
		principal.ClinicID, body.CustomerID, principal.StaffID,
	).Scan(&snapshot.CustomerName, &snapshot.ChartNo, &snapshot.ClinicName, &snapshot.WitnessName); err != nil {
		return api.ConsentSnapshot{}, err
	}

	// The text on screen must equal the text in the PDF, so both use the name that can be printed.
	printedName := snapshot.CustomerName
	if body.LatinSpellings.Customer != nil {
		printedName = *body.LatinSpellings.Customer
	}
	values := placeholderValues{customerName: normalizeLine(printedName), procedureName: snapshot.ProcedureName}
	snapshot.Title = values.fillText(template.Title)
	for index, block := range snapshot.Blocks {
		snapshot.Blocks[index] = values.fillBlock(block)
	}
	for index, check := range snapshot.RequiredChecks {
		snapshot.RequiredChecks[index] = values.fillText(check)
	}
	return snapshot, nil
}
