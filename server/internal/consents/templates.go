package consents

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

const templateColumns = `id, title, body_html, array_remove(required_checks, NULL) AS required_checks, version, active, updated_at`

type templateRow struct {
	ID             uuid.UUID
	Title          string
	BodyHTML       string
	RequiredChecks []string
	Version        int
	Active         bool
	UpdatedAt      time.Time
}

func (r templateRow) parseTemplate() (api.ConsentTemplate, error) {
	blocks, err := parseBodyHTML(r.BodyHTML)
	isUnreadable := errors.Is(err, errUnreadableBody)
	if isUnreadable {
		blocks, err = []api.ConsentBlock{}, nil
	}
	return api.ConsentTemplate{
		ID: r.ID, Title: normalizeLine(r.Title), Blocks: blocks, Unreadable: isUnreadable, RequiredChecks: normalizeChecks(r.RequiredChecks),
		Version: r.Version, Active: r.Active, UpdatedAt: r.UpdatedAt,
	}, err
}

// ListConsentTemplates returns every template of the clinic.
func (h *Handler) ListConsentTemplates(ctx context.Context, _ api.ListConsentTemplatesRequestObject) (api.ListConsentTemplatesResponseObject, error) {
	rows, err := postgres.QueryAll[templateRow](ctx, h.Pool, `
		SELECT `+templateColumns+` FROM consent_templates WHERE clinic_id = $1 ORDER BY active DESC, lower(title), id`,
		auth.GetPrincipal(ctx).ClinicID)
	if err != nil {
		return nil, err
	}
	templates := make(api.ListConsentTemplates200JSONResponse, len(rows))
	for index, row := range rows {
		if templates[index], err = row.parseTemplate(); err != nil {
			return nil, err
		}
	}
	return templates, nil
}

// GetConsentTemplate returns one of the clinic's templates.
func (h *Handler) GetConsentTemplate(ctx context.Context, request api.GetConsentTemplateRequestObject) (api.GetConsentTemplateResponseObject, error) {
	template, err := loadTemplate(ctx, h.Pool, auth.GetPrincipal(ctx).ClinicID, request.ID)
	return api.GetConsentTemplate200JSONResponse(template), err
}

// CreateConsentTemplate stores an active template at version 1.
func (h *Handler) CreateConsentTemplate(ctx context.Context, request api.CreateConsentTemplateRequestObject) (api.CreateConsentTemplateResponseObject, error) {
	body := request.Body
	template, err := h.writeTemplate(ctx, func(tx pgx.Tx) (templateRow, error) {
		args, err := buildTemplateArgs(auth.GetPrincipal(ctx).ClinicID, body.ID, api.ConsentTemplateDetails{
			Title: body.Title, Blocks: body.Blocks, RequiredChecks: body.RequiredChecks,
		})
		if err != nil {
			return templateRow{}, err
		}
		return postgres.InsertOnce[templateRow](ctx, tx, `
			INSERT INTO consent_templates (id, clinic_id, title, body_html, required_checks)
			VALUES (@id, @clinic_id, @title, @body_html, @required_checks)
			ON CONFLICT (id) DO NOTHING RETURNING `+templateColumns, `
			SELECT `+templateColumns+` FROM consent_templates
			WHERE (id, clinic_id, title, body_html, required_checks) = (@id, @clinic_id, @title, @body_html, @required_checks)`, args)
	})
	return api.CreateConsentTemplate201JSONResponse(template), err
}

// UpdateConsentTemplate replaces a template's content. A trigger increments its version.
func (h *Handler) UpdateConsentTemplate(ctx context.Context, request api.UpdateConsentTemplateRequestObject) (api.UpdateConsentTemplateResponseObject, error) {
	clinicID := auth.GetPrincipal(ctx).ClinicID
	template, err := h.writeTemplate(ctx, func(tx pgx.Tx) (templateRow, error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "consent_templates", clinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return templateRow{}, err
		}
		args, err := buildTemplateArgs(clinicID, request.ID, *request.Body)
		if err != nil {
			return templateRow{}, err
		}
		return postgres.QueryOne[templateRow](ctx, tx, `
			UPDATE consent_templates SET title = @title, body_html = @body_html, required_checks = @required_checks
			WHERE id = @id RETURNING `+templateColumns, args)
	})
	return api.UpdateConsentTemplate200JSONResponse(template), err
}

// SetConsentTemplateActive decides whether staff can start new documents from a template.
func (h *Handler) SetConsentTemplateActive(ctx context.Context, request api.SetConsentTemplateActiveRequestObject) (api.SetConsentTemplateActiveResponseObject, error) {
	clinicID := auth.GetPrincipal(ctx).ClinicID
	template, err := h.writeTemplate(ctx, func(tx pgx.Tx) (templateRow, error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "consent_templates", clinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return templateRow{}, err
		}
		return postgres.QueryOne[templateRow](ctx, tx, `
			UPDATE consent_templates SET active = $2 WHERE id = $1 RETURNING `+templateColumns, request.ID, request.Body.Active)
	})
	return api.SetConsentTemplateActive200JSONResponse(template), err
}

// writeTemplate requires the administer permission, and runs write in a transaction.
func (h *Handler) writeTemplate(ctx context.Context, write func(pgx.Tx) (templateRow, error)) (api.ConsentTemplate, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return api.ConsentTemplate{}, err
	}
	row, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), write)
	if err != nil {
		return api.ConsentTemplate{}, err
	}
	return row.parseTemplate()
}

func loadTemplate(ctx context.Context, db postgres.Querier, clinicID, id uuid.UUID) (api.ConsentTemplate, error) {
	row, err := postgres.QueryOne[templateRow](ctx, db, `
		SELECT `+templateColumns+` FROM consent_templates WHERE clinic_id = $1 AND id = $2`, clinicID, id)
	if err != nil {
		return api.ConsentTemplate{}, err
	}
	return row.parseTemplate()
}

func buildTemplateArgs(clinicID, id uuid.UUID, details api.ConsentTemplateDetails) (pgx.NamedArgs, error) {
	if slices.ContainsFunc(details.Blocks, hasMismatchedSpans) {
		return nil, apierror.NewInvalidFields(map[string]string{"blocks": "format"})
	}
	return pgx.NamedArgs{
		"id":              id,
		"clinic_id":       clinicID,
		"title":           normalizeLine(details.Title),
		"body_html":       renderBodyHTML(details.Blocks),
		"required_checks": normalizeChecks(details.RequiredChecks),
	}, nil
}

// hasMismatchedSpans reports whether block has spans that do not concatenate to its text.
func hasMismatchedSpans(block api.ConsentBlock) bool {
	var text strings.Builder
	for _, span := range block.Spans {
		text.WriteString(span.Text)
	}
	return len(block.Spans) > 0 && text.String() != block.Text
}
