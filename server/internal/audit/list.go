package audit

import (
	"context"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// Handler implements the audit log operation.
type Handler struct {
	Pool *pgxpool.Pool
}

// A revoked device can register with another clinic, so its label is read only within the entry's.
const selectEntries = `
	SELECT a.id, a.occurred_at, a.source, a.action, a.entity, a.changed_columns,
	       (SELECT display_name FROM staff WHERE id = a.staff_id) AS staff_name,
	       (SELECT label FROM devices WHERE id = a.device_id AND clinic_id = a.clinic_id) AS device_label,
	       (SELECT name FROM customers WHERE id = a.customer_id) AS customer_name,
	       CASE a.entity
	         WHEN 'membership' THEN (SELECT display_name FROM staff WHERE id = a.entity_id)
	         WHEN 'access_request' THEN (
	           SELECT s.display_name FROM access_requests r JOIN staff s ON s.id = r.staff_id WHERE r.id = a.entity_id)
	         WHEN 'device' THEN (SELECT label FROM devices WHERE id = a.entity_id AND clinic_id = a.clinic_id)
	         WHEN 'room' THEN (SELECT name FROM rooms WHERE id = a.entity_id)
	         WHEN 'procedure_type' THEN (SELECT name FROM procedure_types WHERE id = a.entity_id)
	         WHEN 'consent_template' THEN (SELECT title FROM consent_templates WHERE id = a.entity_id)
	       END AS entity_name
	FROM audit_log a`

// ListAuditEntries returns one page of the clinic's log, newest first.
func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return nil, err
	}
	conditions, args := buildFilter(principal, request.Params)
	entries, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.AuditEntry]{
		SQL: selectEntries + ` WHERE ` + conditions + `
			AND (a.occurred_at, a.id) < (@cursor_time, @cursor_id) ORDER BY a.occurred_at DESC, a.id DESC LIMIT @page_limit`,
		Args:   args,
		Cursor: request.Params.Cursor,
		GetSortKey: func(entry api.AuditEntry) (time.Time, string) {
			return entry.OccurredAt, strconv.FormatInt(entry.ID, 10)
		},
	})
	return api.ListAuditEntries200JSONResponse{Items: entries, NextCursor: nextCursor}, err
}

// buildFilter includes only the conditions in use, so that each combination gets its own plan.
func buildFilter(principal auth.Principal, params api.ListAuditEntriesParams) (conditions string, args pgx.NamedArgs) {
	conditions, args = `a.clinic_id = @clinic_id`, pgx.NamedArgs{"clinic_id": principal.ClinicID}
	if params.CustomerID != nil {
		conditions += ` AND a.customer_id = @customer_id`
		args["customer_id"] = *params.CustomerID
	}
	if params.StaffID != nil {
		conditions += ` AND a.staff_id = @staff_id`
		args["staff_id"] = *params.StaffID
	}
	if params.Date != nil {
		conditions += `
			AND a.occurred_at >= @date::date::timestamp AT TIME ZONE @timezone
			AND a.occurred_at < (@date::date + 1)::timestamp AT TIME ZONE @timezone`
		args["date"], args["timezone"] = params.Date.Time, principal.ClinicTimezone
	}
	return conditions, args
}
