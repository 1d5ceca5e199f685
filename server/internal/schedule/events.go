// Package schedule stores clinic events, director absences and personal events.
package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// maxRangeDays bounds the size of a list.
const maxRangeDays = 366

// Handler implements the schedule event operations.
type Handler struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// SelectEvents selects api.ScheduleEvent rows from schedule_events, aliased e.
const SelectEvents = `
	SELECT e.id, e.owner_staff_id, s.display_name AS owner_name, e.kind, e.title, e.start_at, e.end_at, e.all_day, e.updated_at
	FROM schedule_events e LEFT JOIN staff s ON s.id = e.owner_staff_id`

// IsListedSQL is false for the personal event, aliased e, of a member who is not active. Nobody
// could delete such an event, because only its owner may.
const IsListedSQL = `(e.kind <> 'personal' OR (
	SELECT m.status = 'active' FROM memberships m WHERE m.clinic_id = e.clinic_id AND m.staff_id = e.owner_staff_id))`

// ListScheduleEvents returns the events that overlap an inclusive range of clinic dates.
func (h *Handler) ListScheduleEvents(ctx context.Context, request api.ListScheduleEventsRequestObject) (api.ListScheduleEventsResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	from, to := request.Params.From.Time, request.Params.To.Time
	if to.Before(from) || to.After(from.AddDate(0, 0, maxRangeDays)) {
		return nil, apierror.NewInvalidFields(map[string]string{"to": "range"})
	}
	events, err := postgres.QueryAll[api.ScheduleEvent](ctx, h.Pool, SelectEvents+`
		WHERE e.clinic_id = @clinic_id AND `+IsListedSQL+`
		  AND e.end_at > @from::date::timestamp AT TIME ZONE @timezone
		  AND e.start_at < (@to::date + 1)::timestamp AT TIME ZONE @timezone
		ORDER BY e.start_at, e.id`,
		pgx.NamedArgs{"clinic_id": principal.ClinicID, "timezone": principal.ClinicTimezone, "from": from, "to": to})
	return api.ListScheduleEvents200JSONResponse(events), err
}

// GetScheduleEvent returns one of the clinic's events.
func (h *Handler) GetScheduleEvent(ctx context.Context, request api.GetScheduleEventRequestObject) (api.GetScheduleEventResponseObject, error) {
	event, err := queryEvent(ctx, h.Pool, request.ID)
	return api.GetScheduleEvent200JSONResponse(event), err
}

func queryEvent(ctx context.Context, db postgres.Querier, id uuid.UUID) (api.ScheduleEvent, error) {
	return postgres.QueryOne[api.ScheduleEvent](ctx, db, SelectEvents+` WHERE e.clinic_id = $1 AND e.id = $2`,
		auth.GetPrincipal(ctx).ClinicID, id)
}
