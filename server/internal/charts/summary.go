// Package charts stores chart notes and procedure records, and summarizes a customer's chart.
package charts

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// maxClockSkew is how far ahead of the server's clock a time reported by a device may be.
const maxClockSkew = 5 * time.Minute

// Handler implements the chart operations.
type Handler struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

const selectVisits = `
	SELECT v.id, v.date, v.status, rooms.name AS room_name,
		coalesce(v.procedure_type, appointments.procedure_type) AS procedure_type, v.checked_in_at
	FROM visits v
	LEFT JOIN rooms ON rooms.id = v.room_id
	LEFT JOIN appointments ON appointments.id = v.appointment_id`

// GetChartSummary returns today's most active visit, the next appointment, and the last procedure and consent.
func (h *Handler) GetChartSummary(ctx context.Context, request api.GetChartSummaryRequestObject) (api.GetChartSummaryResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	summary, err := postgres.QueryOne[api.ChartSummary](ctx, h.Pool, `
		SELECT
			(SELECT to_json(visit) FROM (`+selectVisits+`
				WHERE v.customer_id = @id AND v.date = (@now::timestamptz AT TIME ZONE @timezone)::date
				ORDER BY array_position('{in_progress,waiting,expected,discharged}', v.status), v.checked_in_at DESC
				LIMIT 1) visit) AS visit,
			(SELECT json_build_object('name', procedure_type, 'occurs_at', start_at) FROM appointments
				WHERE customer_id = @id AND status = 'booked' AND start_at >= @now
				ORDER BY start_at LIMIT 1) AS next_appointment,
			(SELECT json_build_object('name', name, 'occurs_at', performed_at) FROM procedure_records
				WHERE customer_id = @id
				ORDER BY performed_at DESC LIMIT 1) AS last_procedure,
			(SELECT json_build_object('name', coalesce(snapshot ->> 'title', template.title), 'occurs_at', signed_at) FROM consent_documents
				JOIN consent_templates template ON template.id = template_id
				WHERE customer_id = @id AND status = 'signed' AND isfinite(signed_at)
				ORDER BY signed_at DESC LIMIT 1) AS last_consent
		FROM customers WHERE clinic_id = @clinic_id AND id = @id`,
		pgx.NamedArgs{"id": request.ID, "clinic_id": principal.ClinicID, "now": h.Now(), "timezone": principal.ClinicTimezone})
	return api.GetChartSummary200JSONResponse(summary), err
}

// ListCustomerVisits returns the visits that a procedure on the date can belong to.
func (h *Handler) ListCustomerVisits(ctx context.Context, request api.ListCustomerVisitsRequestObject) (api.ListCustomerVisitsResponseObject, error) {
	visits, err := postgres.QueryAll[api.ChartVisit](ctx, h.Pool, selectVisits+`
		WHERE v.clinic_id = $1 AND v.customer_id = $2 AND v.date = $3 AND v.status <> 'expected'
		ORDER BY v.checked_in_at, v.id`, auth.GetPrincipal(ctx).ClinicID, request.ID, request.Params.Date.Time)
	if err == nil && len(visits) == 0 {
		err = h.requireRow(ctx, "customers", request.ID)
	}
	return api.ListCustomerVisits200JSONResponse(visits), err
}

// requireRow returns pgx.ErrNoRows unless the principal's clinic has the row. Lists call it only
// for an empty result, to tell an empty chart from another clinic's without a second round trip.
func (h *Handler) requireRow(ctx context.Context, table string, id uuid.UUID) error {
	sql := `SELECT FROM ` + pgx.Identifier{table}.Sanitize() + ` WHERE clinic_id = $1 AND id = $2`
	return h.Pool.QueryRow(ctx, sql, auth.GetPrincipal(ctx).ClinicID, id).Scan()
}
