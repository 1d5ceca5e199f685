package appointments

import (
	"context"
	"net/http"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
	"dayward/internal/schedule"
)

const minCancelReasonLength = 2

var (
	errDateInPast    = apierror.New(http.StatusUnprocessableEntity, "date_in_past", "start_at is before the clinic's current date")
	errStaffInactive = apierror.New(http.StatusUnprocessableEntity, "staff_inactive", "staff_id has no active membership")
	errNotEditable   = apierror.New(http.StatusConflict, "appointment_not_editable", "the appointment is not booked, or start_at has passed")
	errNotBooked     = apierror.New(http.StatusConflict, "appointment_not_booked", "the appointment's status is not booked")
)

// CreateAppointment books an appointment. A retry returns the stored row without applying the
// rules again, because they may refuse what an earlier attempt stored.
func (h *Handler) CreateAppointment(ctx context.Context, request api.CreateAppointmentRequestObject) (api.CreateAppointmentResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	body := request.Body
	details := api.AppointmentDetails{
		CustomerID: body.CustomerID, StaffID: body.StaffID, ProcedureType: body.ProcedureType, StartAt: body.StartAt,
		DurationMin: body.DurationMin, Memo: body.Memo, OverrideConflict: body.OverrideConflict,
	}
	args := buildAppointmentArgs(principal, body.ID, details)
	appointment, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Appointment, error) {
		result, err := tx.Exec(ctx, `
			INSERT INTO appointments
			  (id, clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min, memo, override_conflict, created_by)
			VALUES
			  (@id, @clinic_id, @customer_id, @staff_id, @procedure_type, @start_at, @duration_min, @memo, @override_conflict, @created_by)
			ON CONFLICT (id) DO NOTHING`, args)
		if err != nil {
			return api.Appointment{}, err
		}
		if result.RowsAffected() == 0 {
			err = requireSameContent(ctx, tx, args)
		} else {
			err = h.checkBookingRules(ctx, tx, details, true)
		}
		if err != nil {
			return api.Appointment{}, err
		}
		return queryAppointment(ctx, tx, principal.ClinicID, body.ID)
	})
	if err != nil {
		return nil, err
	}
	saved, err := h.attachOverlaps(ctx, appointment)
	return api.CreateAppointment201JSONResponse(saved), err
}

// UpdateAppointment changes a booked appointment that has not started.
func (h *Handler) UpdateAppointment(ctx context.Context, request api.UpdateAppointmentRequestObject) (api.UpdateAppointmentResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	appointment, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Appointment, error) {
		stored, err := lockAppointment(ctx, tx, request.ID, request.Params.IfUnmodifiedSince)
		if err != nil {
			return api.Appointment{}, err
		}
		if stored.EditableUntil == nil || !h.Now().Before(*stored.EditableUntil) {
			return api.Appointment{}, errNotEditable
		}
		details := *request.Body
		isSamePeriod := details.StartAt.Equal(stored.StartAt) && details.DurationMin == stored.DurationMin
		details.OverrideConflict = details.OverrideConflict || (stored.OverrideConflict && isSamePeriod)
		if err := h.checkBookingRules(ctx, tx, details, details.StaffID != stored.StaffID); err != nil {
			return api.Appointment{}, err
		}
		if _, err := tx.Exec(ctx, `
			UPDATE appointments
			SET customer_id = @customer_id, staff_id = @staff_id, procedure_type = @procedure_type, start_at = @start_at,
			  duration_min = @duration_min, memo = @memo, override_conflict = @override_conflict
			WHERE id = @id`, buildAppointmentArgs(principal, request.ID, details)); err != nil {
			return api.Appointment{}, err
		}
		return queryAppointment(ctx, tx, principal.ClinicID, request.ID)
	})
	if err != nil {
		return nil, err
	}
	saved, err := h.attachOverlaps(ctx, appointment)
	return api.UpdateAppointment200JSONResponse(saved), err
}

// CancelAppointment cancels a booked appointment, even after its start time.
func (h *Handler) CancelAppointment(ctx context.Context, request api.CancelAppointmentRequestObject) (api.CancelAppointmentResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	// The schema's pattern recognizes only ASCII whitespace.
	reason := strings.TrimSpace(request.Body.Reason)
	if utf8.RuneCountInString(reason) < minCancelReasonLength {
		return nil, apierror.NewInvalidFields(map[string]string{"reason": "pattern"})
	}
	appointment, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Appointment, error) {
		stored, err := lockAppointment(ctx, tx, request.ID, request.Params.IfUnmodifiedSince)
		if err != nil {
			return api.Appointment{}, err
		}
		if stored.Status != api.AppointmentStatusBooked {
			return api.Appointment{}, errNotBooked
		}
		if _, err := tx.Exec(ctx, `UPDATE appointments SET status = 'cancelled', cancel_reason = $2 WHERE id = $1`, request.ID, reason); err != nil {
			return api.Appointment{}, err
		}
		return queryAppointment(ctx, tx, principal.ClinicID, request.ID)
	})
	return api.CancelAppointment200JSONResponse(appointment), err
}

// checkBookingRules refuses a past or distant date, a newly assigned staff member who is not
// active, and a conflict that details does not override.
func (h *Handler) checkBookingRules(ctx context.Context, tx pgx.Tx, details api.AppointmentDetails, isNewAssignment bool) error {
	principal := auth.GetPrincipal(ctx)
	if details.StartAt.After(schedule.GetHorizon(h.Now())) {
		return schedule.ErrDateTooDistant
	}
	var isDateInPast, isStaffActive bool
	if err := tx.QueryRow(ctx, `
		SELECT (@start_at::timestamptz AT TIME ZONE @timezone)::date < (@now::timestamptz AT TIME ZONE @timezone)::date,
		  status = 'active'
		FROM memberships WHERE clinic_id = @clinic_id AND staff_id = @staff_id`,
		pgx.NamedArgs{
			"clinic_id": principal.ClinicID, "timezone": principal.ClinicTimezone, "now": h.Now(),
			"staff_id": details.StaffID, "start_at": details.StartAt,
		}).Scan(&isDateInPast, &isStaffActive); err != nil {
		return err
	}
	switch {
	case isDateInPast:
		return errDateInPast
	case isNewAssignment && !isStaffActive:
		return errStaffInactive
	case details.OverrideConflict:
		return nil
	}
	conflicts, err := queryConflicts(ctx, tx, newPeriod(details.StartAt, details.DurationMin))
	if err != nil || len(conflicts) == 0 {
		return err
	}
	conflictError := apierror.New(http.StatusUnprocessableEntity, "conflict", "the appointment overlaps the events in conflicts")
	conflictError.Body.Conflicts = &conflicts
	return conflictError
}

// attachOverlaps runs after the commit, so that of two concurrent bookings the later one sees the other.
func (h *Handler) attachOverlaps(ctx context.Context, appointment api.Appointment) (api.SavedAppointment, error) {
	overlaps, err := queryOverlaps(ctx, h.Pool, period{appointment.StartAt, appointment.EndAt}, participantIDs{
		staffID: &appointment.StaffID, customerID: &appointment.Customer.ID, excludedAppointmentID: &appointment.ID,
	})
	return api.SavedAppointment{Appointment: appointment, Overlaps: overlaps}, err
}

func lockAppointment(ctx context.Context, tx pgx.Tx, id uuid.UUID, expectedUpdatedAt time.Time) (api.Appointment, error) {
	clinicID := auth.GetPrincipal(ctx).ClinicID
	if err := postgres.LockUnmodifiedRow(ctx, tx, "appointments", clinicID, id, expectedUpdatedAt); err != nil {
		return api.Appointment{}, err
	}
	return queryAppointment(ctx, tx, clinicID, id)
}

// requireSameContent returns apierror.ErrAlreadyExists unless the stored row equals args.
func requireSameContent(ctx context.Context, tx pgx.Tx, args pgx.NamedArgs) error {
	var isSame bool
	err := tx.QueryRow(ctx, `
		SELECT (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min, memo)
		  IS NOT DISTINCT FROM (@clinic_id, @customer_id, @staff_id, @procedure_type, @start_at, @duration_min, @memo)
		FROM appointments WHERE id = @id`, args).Scan(&isSame)
	if err == nil && !isSame {
		return apierror.ErrAlreadyExists
	}
	return err
}

func buildAppointmentArgs(principal auth.Principal, id uuid.UUID, details api.AppointmentDetails) pgx.NamedArgs {
	return pgx.NamedArgs{
		"id":                id,
		"clinic_id":         principal.ClinicID,
		"created_by":        principal.StaffID,
		"customer_id":       details.CustomerID,
		"staff_id":          details.StaffID,
		"procedure_type":    strings.TrimSpace(details.ProcedureType),
		"start_at":          details.StartAt,
		"duration_min":      details.DurationMin,
		"memo":              strings.TrimSpace(details.Memo),
		"override_conflict": details.OverrideConflict,
	}
}
