package charts

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var errPerformedInFuture = apierror.New(http.StatusUnprocessableEntity, "performed_in_future", "performed_at is after the server's time")

// procedureColumns reads a procedure_records row with the alias record.
const procedureColumns = `record.id, record.name, coalesce(record.detail, '') AS detail, record.performed_by,
	record.performed_at, record.visit_id, record.updated_at,
	(SELECT display_name FROM staff WHERE id = record.performed_by) AS performer_name,
	(SELECT date FROM visits WHERE id = record.visit_id) AS visit_date,
	(SELECT coalesce(json_agg(material), '[]') FROM list_materials(record.materials) material) AS materials`

// ListProcedureRecords returns one page of a customer's procedure records.
func (h *Handler) ListProcedureRecords(ctx context.Context, request api.ListProcedureRecordsRequestObject) (api.ListProcedureRecordsResponseObject, error) {
	records, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.ProcedureRecord]{
		SQL: `SELECT ` + procedureColumns + ` FROM procedure_records record
			WHERE clinic_id = @clinic_id AND customer_id = @customer_id AND (performed_at, id) < (@cursor_time, @cursor_id)
			ORDER BY performed_at DESC, id DESC LIMIT @page_limit`,
		Args:       pgx.NamedArgs{"clinic_id": auth.GetPrincipal(ctx).ClinicID, "customer_id": request.ID},
		Cursor:     request.Params.Cursor,
		GetSortKey: func(record api.ProcedureRecord) (time.Time, string) { return record.PerformedAt, record.ID.String() },
	})
	if err != nil {
		return nil, err
	}
	if len(records) == 0 {
		err = h.requireRow(ctx, "customers", request.ID)
	} else {
		err = h.recordRead(ctx, "procedure_records", records[0].ID)
	}
	return api.ListProcedureRecords200JSONResponse{Items: records, NextCursor: nextCursor}, err
}

// GetProcedureRecord returns one of the clinic's procedure records.
func (h *Handler) GetProcedureRecord(ctx context.Context, request api.GetProcedureRecordRequestObject) (api.GetProcedureRecordResponseObject, error) {
	record, err := postgres.QueryOne[api.ProcedureRecord](ctx, h.Pool, `
		SELECT `+procedureColumns+` FROM procedure_records record WHERE clinic_id = $1 AND id = $2`,
		auth.GetPrincipal(ctx).ClinicID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetProcedureRecord200JSONResponse(record), h.recordRead(ctx, "procedure_records", record.ID)
}

// CreateProcedureRecord stores a procedure. Foreign keys keep its visit and performer within the chart and clinic.
func (h *Handler) CreateProcedureRecord(ctx context.Context, request api.CreateProcedureRecordRequestObject) (api.CreateProcedureRecordResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionWriteClinicalRecords)
	if err != nil {
		return nil, err
	}
	body := request.Body
	args, err := h.buildProcedureArgs(body.ID, api.ProcedureRecordDetails{
		Name: body.Name, Detail: body.Detail, PerformedBy: body.PerformedBy, PerformedAt: body.PerformedAt,
		VisitID: body.VisitID, Materials: body.Materials,
	})
	if err != nil {
		return nil, err
	}
	args["clinic_id"], args["customer_id"] = principal.ClinicID, request.ID
	record, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ProcedureRecord, error) {
		return postgres.InsertOnce[api.ProcedureRecord](ctx, tx, `
			INSERT INTO procedure_records AS record
				(id, clinic_id, customer_id, name, detail, performed_by, performed_at, visit_id, materials)
			VALUES (@id, @clinic_id, @customer_id, @name, @detail, @performed_by, @performed_at, @visit_id, @materials)
			ON CONFLICT (id) DO NOTHING RETURNING `+procedureColumns, `
			SELECT `+procedureColumns+` FROM procedure_records record
			WHERE id = @id AND (clinic_id, customer_id, name, detail, performed_by, performed_at, visit_id, materials)
			  IS NOT DISTINCT FROM (@clinic_id, @customer_id, @name, @detail, @performed_by, @performed_at, @visit_id, @materials)`, args)
	})
	return api.CreateProcedureRecord201JSONResponse(record), err
}

// UpdateProcedureRecord replaces a record's details, unless the row has changed since it was read.
func (h *Handler) UpdateProcedureRecord(ctx context.Context, request api.UpdateProcedureRecordRequestObject) (api.UpdateProcedureRecordResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionWriteClinicalRecords)
	if err != nil {
		return nil, err
	}
	args, err := h.buildProcedureArgs(request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	record, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ProcedureRecord, error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "procedure_records", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return api.ProcedureRecord{}, err
		}
		return postgres.QueryOne[api.ProcedureRecord](ctx, tx, `
			UPDATE procedure_records record
			SET name = @name, detail = @detail, performed_by = @performed_by, performed_at = @performed_at,
				visit_id = @visit_id, materials = @materials
			WHERE id = @id RETURNING `+procedureColumns, args)
	})
	return api.UpdateProcedureRecord200JSONResponse(record), err
}

// buildProcedureArgs validates performed_at and trims the text of details.
func (h *Handler) buildProcedureArgs(id uuid.UUID, details api.ProcedureRecordDetails) (pgx.NamedArgs, error) {
	if details.PerformedAt.After(h.Now().Add(maxClockSkew)) {
		return nil, errPerformedInFuture
	}
	materials := make([]api.MaterialDetails, len(details.Materials))
	for index, material := range details.Materials {
		material.Product = strings.TrimSpace(material.Product)
		material.Lot = strings.TrimSpace(material.Lot)
		material.Unit = strings.TrimSpace(material.Unit)
		materials[index] = material
	}
	return pgx.NamedArgs{
		"id":           id,
		"name":         strings.TrimSpace(details.Name),
		"detail":       strings.TrimSpace(details.Detail),
		"performed_by": details.PerformedBy,
		"performed_at": details.PerformedAt,
		"visit_id":     details.VisitID,
		"materials":    materials,
	}, nil
}
