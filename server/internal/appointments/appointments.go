// Package appointments books, changes and cancels appointments, and computes availability.
package appointments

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

const maxAffectedAppointments = 500

// Handler implements the appointment and availability operations.
type Handler struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// endAtSQL is the exclusive end of the appointment aliased a.
const endAtSQL = `a.start_at + a.duration_min * interval '1 minute'`

// buildOverlapSQL returns the condition that appointment a overlaps the period between two SQL
// expressions. The lower bound on start_at, from the maximum duration, limits the index scan.
func buildOverlapSQL(startSQL, endSQL string) string {
	return `a.start_at < ` + endSQL + ` AND ` + endAtSQL + ` > ` + startSQL +
		` AND a.start_at > ` + startSQL + ` - interval '480 minutes'`
}

const selectAppointments = `
	SELECT a.id, a.staff_id, s.display_name AS staff_name, a.procedure_type, a.start_at, ` + endAtSQL + ` AS end_at,
	  a.duration_min, a.status, v.status AS visit_status, coalesce(a.cancel_reason, '') AS cancel_reason,
	  coalesce(a.memo, '') AS memo, a.override_conflict, a.updated_at,
	  CASE a.status WHEN 'booked' THEN a.start_at END AS editable_until,
	  json_build_object('id', c.id, 'chart_no', c.chart_no, 'name', c.name, 'birth_date', c.birth_date,
	    'phone', coalesce(c.phone, '')) AS customer
	FROM appointments a
	JOIN customers c ON c.id = a.customer_id
	JOIN staff s ON s.id = a.staff_id
	LEFT JOIN visits v ON v.appointment_id = a.id`

func queryAppointment(ctx context.Context, db postgres.Querier, clinicID, id uuid.UUID) (api.Appointment, error) {
	return postgres.QueryOne[api.Appointment](ctx, db, selectAppointments+` WHERE a.clinic_id = $1 AND a.id = $2`, clinicID, id)
}

// GetAppointment returns one of the clinic's appointments.
func (h *Handler) GetAppointment(ctx context.Context, request api.GetAppointmentRequestObject) (api.GetAppointmentResponseObject, error) {
	appointment, err := queryAppointment(ctx, h.Pool, auth.GetPrincipal(ctx).ClinicID, request.ID)
	return api.GetAppointment200JSONResponse(appointment), err
}

// ListAppointments returns the appointments that start on a clinic date.
func (h *Handler) ListAppointments(ctx context.Context, request api.ListAppointmentsRequestObject) (api.ListAppointmentsResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	appointments, err := postgres.QueryAll[api.Appointment](ctx, h.Pool, selectAppointments+`
		WHERE a.clinic_id = @clinic_id
		  AND a.start_at >= @date::date::timestamp AT TIME ZONE @timezone
		  AND a.start_at < (@date::date + 1)::timestamp AT TIME ZONE @timezone
		ORDER BY a.start_at, a.id`,
		pgx.NamedArgs{"clinic_id": principal.ClinicID, "timezone": principal.ClinicTimezone, "date": request.Params.Date.Time})
	return api.ListAppointments200JSONResponse(appointments), err
}

// ListCustomerAppointments returns one page of a customer's appointments, latest first.
func (h *Handler) ListCustomerAppointments(ctx context.Context, request api.ListCustomerAppointmentsRequestObject) (api.ListCustomerAppointmentsResponseObject, error) {
	clinicID := auth.GetPrincipal(ctx).ClinicID
	appointments, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.Appointment]{
		SQL: selectAppointments + `
			WHERE a.clinic_id = @clinic_id AND a.customer_id = @customer_id
			  AND (a.start_at, a.id) < (@cursor_time, @cursor_id)
			ORDER BY a.start_at DESC, a.id DESC LIMIT @page_limit`,
		Args:       pgx.NamedArgs{"clinic_id": clinicID, "customer_id": request.ID},
		Cursor:     request.Params.Cursor,
		GetSortKey: func(row api.Appointment) (time.Time, string) { return row.StartAt, row.ID.String() },
	})
	if err == nil && len(appointments) == 0 {
		err = h.Pool.QueryRow(ctx, `SELECT FROM customers WHERE clinic_id = $1 AND id = $2`, clinicID, request.ID).Scan()
	}
	return api.ListCustomerAppointments200JSONResponse{Items: appointments, NextCursor: nextCursor}, err
}

// ListAffectedAppointments returns the booked appointments that overlap an event and have not ended.
func (h *Handler) ListAffectedAppointments(ctx context.Context, request api.ListAffectedAppointmentsRequestObject) (api.ListAffectedAppointmentsResponseObject, error) {
	clinicID := auth.GetPrincipal(ctx).ClinicID
	appointments, err := postgres.QueryAll[api.Appointment](ctx, h.Pool, selectAppointments+`
		JOIN schedule_events e ON e.clinic_id = a.clinic_id AND `+buildOverlapSQL("e.start_at", "e.end_at")+`
		WHERE e.clinic_id = $1 AND e.id = $2 AND a.status = 'booked' AND `+endAtSQL+` > $3
		  AND (e.kind <> 'personal' OR e.owner_staff_id = a.staff_id)
		ORDER BY a.start_at, a.id LIMIT $4`, clinicID, request.ID, h.Now(), maxAffectedAppointments)
	if err == nil && len(appointments) == 0 {
		err = h.Pool.QueryRow(ctx, `SELECT FROM schedule_events WHERE clinic_id = $1 AND id = $2`, clinicID, request.ID).Scan()
	}
	return api.ListAffectedAppointments200JSONResponse(appointments), err
}
