package schedule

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

const horizonYears = 10

// ErrDateTooDistant refuses a time beyond GetHorizon, which is most likely a mistyped year.
var ErrDateTooDistant = apierror.New(http.StatusUnprocessableEntity, "date_too_distant", "the time is more than 10 years from now")

// GetHorizon returns the latest time that an event or appointment may have.
func GetHorizon(now time.Time) time.Time { return now.AddDate(horizonYears, 0, 0) }

// The stored values of an event's derived columns. An all-day period extends to whole clinic days.
const (
	ownerSQL = `CASE @kind::text WHEN 'personal' THEN @staff_id::uuid
		WHEN 'director_absence' THEN (SELECT director_staff_id FROM clinics WHERE id = @clinic_id) END`
	startAtSQL = `CASE WHEN @all_day
		THEN (@start_at::timestamptz AT TIME ZONE @timezone)::date::timestamp AT TIME ZONE @timezone ELSE @start_at END`
	endAtSQL = `CASE WHEN @all_day
		THEN (((@end_at::timestamptz - interval '1 microsecond') AT TIME ZONE @timezone)::date + 1)::timestamp AT TIME ZONE @timezone
		ELSE @end_at END`
)

// CreateScheduleEvent stores an event.
func (h *Handler) CreateScheduleEvent(ctx context.Context, request api.CreateScheduleEventRequestObject) (api.CreateScheduleEventResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	body := request.Body
	details := api.ScheduleEventDetails{Kind: body.Kind, Title: body.Title, StartAt: body.StartAt, EndAt: body.EndAt, AllDay: body.AllDay}
	if err := h.checkDetails(principal, details); err != nil {
		return nil, err
	}
	event, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ScheduleEvent, error) {
		const values = `@clinic_id, @kind, @title, @all_day, ` + ownerSQL + `, ` + startAtSQL + `, ` + endAtSQL
		if _, err := postgres.InsertOnce[struct{ ID uuid.UUID }](ctx, tx, `
			INSERT INTO schedule_events (id, clinic_id, kind, title, all_day, owner_staff_id, start_at, end_at)
			VALUES (@id, `+values+`) ON CONFLICT (id) DO NOTHING RETURNING id`, `
			SELECT id FROM schedule_events
			WHERE id = @id AND (clinic_id, kind, title, all_day, owner_staff_id, start_at, end_at) IS NOT DISTINCT FROM (`+values+`)`,
			buildEventArgs(principal, body.ID, details)); err != nil {
			return api.ScheduleEvent{}, err
		}
		return queryEvent(ctx, tx, body.ID)
	})
	return api.CreateScheduleEvent201JSONResponse(event), err
}

// UpdateScheduleEvent replaces an event. The caller must be permitted both its stored and its new kind.
func (h *Handler) UpdateScheduleEvent(ctx context.Context, request api.UpdateScheduleEventRequestObject) (api.UpdateScheduleEventResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	if err := h.checkDetails(principal, *request.Body); err != nil {
		return nil, err
	}
	event, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ScheduleEvent, error) {
		if err := lockEditableEvent(ctx, tx, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return api.ScheduleEvent{}, err
		}
		if _, err := tx.Exec(ctx, `
			UPDATE schedule_events
			SET kind = @kind, title = @title, all_day = @all_day, start_at = `+startAtSQL+`, end_at = `+endAtSQL+`,
			  owner_staff_id = CASE kind WHEN @kind THEN owner_staff_id ELSE `+ownerSQL+` END
			WHERE id = @id`, buildEventArgs(principal, request.ID, *request.Body)); err != nil {
			return api.ScheduleEvent{}, err
		}
		return queryEvent(ctx, tx, request.ID)
	})
	return api.UpdateScheduleEvent200JSONResponse(event), err
}

// DeleteScheduleEvent deletes an event, unless it has changed since it was read.
func (h *Handler) DeleteScheduleEvent(ctx context.Context, request api.DeleteScheduleEventRequestObject) (api.DeleteScheduleEventResponseObject, error) {
	err := postgres.Transact(ctx, h.Pool, auth.GetPrincipal(ctx).Actor(), func(tx pgx.Tx) error {
		if err := lockEditableEvent(ctx, tx, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `DELETE FROM schedule_events WHERE id = $1`, request.ID)
		return err
	})
	return api.DeleteScheduleEvent204Response{}, err
}

func (h *Handler) checkDetails(principal auth.Principal, details api.ScheduleEventDetails) error {
	switch {
	case !canEditEvent(principal, details.Kind, &principal.StaffID):
		return apierror.ErrForbidden
	case !details.EndAt.After(details.StartAt):
		return apierror.NewInvalidFields(map[string]string{"end_at": "range"})
	case details.EndAt.After(GetHorizon(h.Now())), GetHorizon(details.StartAt).Before(h.Now()):
		return ErrDateTooDistant
	default:
		return nil
	}
}

func lockEditableEvent(ctx context.Context, tx pgx.Tx, id uuid.UUID, expectedUpdatedAt time.Time) error {
	principal := auth.GetPrincipal(ctx)
	if err := postgres.LockUnmodifiedRow(ctx, tx, "schedule_events", principal.ClinicID, id, expectedUpdatedAt); err != nil {
		return err
	}
	event, err := queryEvent(ctx, tx, id)
	if err == nil && !canEditEvent(principal, event.Kind, event.OwnerStaffID) {
		return apierror.ErrForbidden
	}
	return err
}

// canEditEvent applies the role rules. An absence whose ownerStaffID is nil is the current director's.
func canEditEvent(principal auth.Principal, kind api.ScheduleEventKind, ownerStaffID *uuid.UUID) bool {
	isOwner := ownerStaffID == nil || *ownerStaffID == principal.StaffID
	if kind == api.ScheduleEventKindPersonal {
		return isOwner
	}
	return principal.HasPermission(api.PermissionEditClinicEvents) ||
		(kind == api.ScheduleEventKindDirectorAbsence && isOwner && principal.HasPermission(api.PermissionEditDirectorAbsences))
}

func buildEventArgs(principal auth.Principal, id uuid.UUID, details api.ScheduleEventDetails) pgx.NamedArgs {
	return pgx.NamedArgs{
		"id":        id,
		"clinic_id": principal.ClinicID,
		"timezone":  principal.ClinicTimezone,
		"staff_id":  principal.StaffID,
		"kind":      details.Kind,
		"title":     strings.TrimSpace(details.Title),
		"start_at":  details.StartAt,
		"end_at":    details.EndAt,
		"all_day":   details.AllDay,
	}
}
