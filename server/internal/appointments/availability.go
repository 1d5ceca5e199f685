package appointments

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
	"dayward/internal/schedule"
)

// period is the half-open interval [start, end).
type period struct {
	start, end time.Time
}

func newPeriod(start time.Time, durationMin int) period {
	return period{start, start.Add(time.Duration(durationMin) * time.Minute)}
}

// participantIDs selects whose time counts as occupied. A nil ID matches nothing.
type participantIDs struct {
	staffID, customerID, excludedAppointmentID *uuid.UUID
}

// occupiesTimeSQL is the condition that appointment a counts against availability.
const occupiesTimeSQL = `a.status IN ('booked', 'arrived') AND a.id IS DISTINCT FROM @excluded_appointment_id`

// The bounds of the window that buildAvailabilityArgs supplies.
var (
	windowStartSQL = postgres.HideFromPlanner(`@start_at::timestamptz`)
	windowEndSQL   = postgres.HideFromPlanner(`@end_at::timestamptz`)
)

func buildAvailabilityArgs(ctx context.Context, window period, participants participantIDs) pgx.NamedArgs {
	principal := auth.GetPrincipal(ctx)
	return pgx.NamedArgs{
		"clinic_id":               principal.ClinicID,
		"timezone":                principal.ClinicTimezone,
		"start_at":                window.start,
		"end_at":                  window.end,
		"staff_id":                participants.staffID,
		"customer_id":             participants.customerID,
		"excluded_appointment_id": participants.excludedAppointmentID,
	}
}

// CheckAvailability returns what an appointment at the given time would overlap.
func (h *Handler) CheckAvailability(ctx context.Context, request api.CheckAvailabilityRequestObject) (api.CheckAvailabilityResponseObject, error) {
	params := request.Params
	requested := newPeriod(params.StartAt, params.DurationMin)
	conflicts, err := queryConflicts(ctx, h.Pool, requested)
	if err != nil {
		return nil, err
	}
	overlaps, err := queryOverlaps(ctx, h.Pool, requested, participantIDs{params.StaffID, params.CustomerID, params.ExcludedAppointmentID})
	if err != nil {
		return nil, err
	}
	availability := api.Availability{Conflicts: conflicts, Overlaps: overlaps}
	err = h.Pool.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM opening_hours WHERE clinic_id = @clinic_id)
		  AND NOT tstzrange(@start_at, @end_at) <@ (`+selectOpenTime+`)`,
		buildAvailabilityArgs(ctx, requested, participantIDs{})).Scan(&availability.IsOutsideOpeningHours)
	return api.CheckAvailability200JSONResponse(availability), err
}

// queryConflicts returns the director absences and clinic events that overlap requested.
func queryConflicts(ctx context.Context, db postgres.Querier, requested period) ([]api.ScheduleEvent, error) {
	return postgres.QueryAll[api.ScheduleEvent](ctx, db, schedule.SelectEvents+`
		WHERE e.clinic_id = @clinic_id AND e.kind <> 'personal' AND `+windowStartSQL+` < e.end_at AND `+windowEndSQL+` > e.start_at
		ORDER BY e.start_at, e.id`, buildAvailabilityArgs(ctx, requested, participantIDs{}))
}

// queryOverlaps returns the participants' appointments and personal events that overlap requested.
// The name is a subquery, because the planner overestimates the row count and could scan customers for a join.
func queryOverlaps(ctx context.Context, db postgres.Querier, requested period, participants participantIDs) ([]api.Overlap, error) {
	return postgres.QueryAll[api.Overlap](ctx, db, `
		SELECT CASE a.customer_id WHEN @customer_id THEN 'customer_appointment' ELSE 'staff_appointment' END AS kind,
		  a.id, s.display_name AS staff_name, (SELECT name FROM customers WHERE id = a.customer_id) AS title,
		  a.start_at, `+endAtSQL+` AS end_at, false AS all_day
		FROM appointments a JOIN staff s ON s.id = a.staff_id
		WHERE a.clinic_id = @clinic_id AND (a.staff_id = @staff_id OR a.customer_id = @customer_id)
		  AND `+occupiesTimeSQL+` AND `+buildOverlapSQL(windowStartSQL, windowEndSQL)+`
		UNION ALL
		SELECT 'personal_event', e.id, s.display_name, e.title, e.start_at, e.end_at, e.all_day
		FROM schedule_events e JOIN staff s ON s.id = e.owner_staff_id
		WHERE e.clinic_id = @clinic_id AND e.kind = 'personal' AND e.owner_staff_id = @staff_id
		  AND `+windowStartSQL+` < e.end_at AND `+windowEndSQL+` > e.start_at
		ORDER BY start_at, id`, buildAvailabilityArgs(ctx, requested, participants))
}
