// Package calendar summarizes appointments and events by day.
package calendar

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// Handler implements the calendar operations.
type Handler struct {
	Pool *pgxpool.Pool
}

// ListCalendarDays returns the appointment count and the events of each clinic date in a month.
// Each count is one index-only range scan, so no appointment's time is converted to a date.
func (h *Handler) ListCalendarDays(ctx context.Context, request api.ListCalendarDaysRequestObject) (api.ListCalendarDaysResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	month := request.Params.Month.Time
	firstDate := month.AddDate(0, 0, 1-month.Day())
	// Each variant gets its own reusable plan, which "@staff_id IS NULL OR" would prevent.
	staffCondition := ``
	if request.Params.StaffID != nil {
		staffCondition = ` AND a.staff_id = @staff_id`
	}
	days, err := postgres.QueryAll[api.CalendarDay](ctx, h.Pool, `
		WITH days AS (
			SELECT midnight::date AS date, midnight AT TIME ZONE @timezone AS start_at,
				(midnight + interval '1 day') AT TIME ZONE @timezone AS end_at
			FROM generate_series(@first_date::date::timestamp, @last_date::date::timestamp, '1 day') AS midnight),
		events AS MATERIALIZED (
			SELECT id, kind, title, start_at, end_at FROM schedule_events
			WHERE clinic_id = @clinic_id AND kind <> 'personal'
			  AND end_at > (SELECT min(start_at) FROM days) AND start_at < (SELECT max(end_at) FROM days))
		SELECT d.date,
			(SELECT count(*) FROM appointments a
			 WHERE a.clinic_id = @clinic_id AND a.start_at >= d.start_at AND a.start_at < d.end_at
			   AND a.status <> 'cancelled'`+staffCondition+`) AS appointment_count,
			EXISTS (SELECT FROM events e
			 WHERE e.kind = 'director_absence' AND e.start_at < d.end_at AND e.end_at > d.start_at) AS has_director_absence,
			ARRAY(SELECT e.title FROM events e
			 WHERE e.kind = 'clinic_event' AND e.start_at < d.end_at AND e.end_at > d.start_at
			 ORDER BY e.start_at, e.id) AS clinic_event_titles
		FROM days d ORDER BY d.date`,
		pgx.NamedArgs{
			"clinic_id": principal.ClinicID, "timezone": principal.ClinicTimezone, "staff_id": request.Params.StaffID,
			"first_date": firstDate, "last_date": firstDate.AddDate(0, 1, -1),
		})
	return api.ListCalendarDays200JSONResponse(days), err
}
