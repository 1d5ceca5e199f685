package visits

import (
	"context"
	"net/http"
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

var (
	errStatusMovesForward = newRuleError("status_moves_forward", "status precedes the stored status")
	errCheckInRequired    = newRuleError("check_in_required", "an expected visit can only move to waiting")
	errCheckInWrongDate   = newRuleError("check_in_wrong_date", "the visit's date is not the clinic's current date")
	errNothingToUndo      = newRuleError("nothing_to_undo", "the visit's status is expected")
	errUndoWrongDate      = newRuleError("undo_wrong_date", "the visit's date is not the clinic's current date")
	errVisitHasRecords    = newRuleError("visit_has_records", "the chart has records from the visit that the undo would delete")
)

func newRuleError(code, message string) error {
	return apierror.New(http.StatusUnprocessableEntity, code, message)
}

var statusOrder = []api.VisitStatus{
	api.VisitStatusExpected, api.VisitStatusWaiting, api.VisitStatusInProgress, api.VisitStatusDischarged,
}

// lockedVisit is the stored state that the rules read.
type lockedVisit struct {
	Status             api.VisitStatus
	RoomID             *uuid.UUID
	StaffID            *uuid.UUID
	PreviousStatus     api.VisitStatus
	PreviousRoomID     *uuid.UUID
	AppointmentStaffID *uuid.UUID
	// CanBeExpected is false for a walk-in, and for an appointment that is cancelled or a no-show.
	CanBeExpected bool
	IsToday       bool
	UpdatedAt     time.Time
}

// lockUnmodifiedVisit locks the visit's appointment and then the visit. It returns
// apierror.ErrStale if the visit's updated_at differs from expectedUpdatedAt.
func (h *Handler) lockUnmodifiedVisit(ctx context.Context, tx pgx.Tx, id uuid.UUID, expectedUpdatedAt time.Time) (lockedVisit, error) {
	principal := auth.GetPrincipal(ctx)
	visit, err := postgres.QueryOne[lockedVisit](ctx, tx, `
		SELECT v.status, v.room_id, v.updated_at, coalesce(v.staff_id, a.staff_id) AS staff_id, a.staff_id AS appointment_staff_id,
		  coalesce(a.status IN ('booked', 'arrived'), false) AS can_be_expected,
		  v.date = ($3::timestamptz AT TIME ZONE $4)::date AS is_today,`+previousStepColumns+`
		FROM visits v
		LEFT JOIN LATERAL (SELECT status, staff_id FROM appointments WHERE id = v.appointment_id FOR NO KEY UPDATE) a ON true
		WHERE v.clinic_id = $1 AND v.id = $2 FOR UPDATE OF v`, principal.ClinicID, id, h.Now(), principal.ClinicTimezone)
	if err == nil && !visit.UpdatedAt.Equal(expectedUpdatedAt) {
		err = apierror.ErrStale
	}
	return visit, err
}

func (v lockedVisit) checkTransition(status api.VisitStatus) error {
	switch {
	case slices.Index(statusOrder, status) < slices.Index(statusOrder, v.Status):
		return errStatusMovesForward
	case v.Status != api.VisitStatusExpected || status == api.VisitStatusExpected:
		return nil
	case status != api.VisitStatusWaiting:
		return errCheckInRequired
	case !v.IsToday:
		return errCheckInWrongDate
	default:
		return nil
	}
}

// UpdateVisit moves a visit forward or changes its assignment. A trigger marks the appointment arrived.
func (h *Handler) UpdateVisit(ctx context.Context, request api.UpdateVisitRequestObject) (api.UpdateVisitResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	details := *request.Body
	if details.Status == api.VisitStatusExpected || details.Status == api.VisitStatusDischarged {
		details.RoomID = nil
	}
	if details.ProcedureType != nil {
		details.ProcedureType = new(strings.TrimSpace(*details.ProcedureType))
	}
	visit, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Visit, error) {
		stored, err := h.lockUnmodifiedVisit(ctx, tx, request.ID, request.Params.IfUnmodifiedSince)
		if err != nil {
			return api.Visit{}, err
		}
		if err := stored.checkTransition(details.Status); err != nil {
			return api.Visit{}, err
		}
		if err := checkAssignment(ctx, tx, getIfChanged(details.RoomID, stored.RoomID), getIfChanged(details.StaffID, stored.StaffID)); err != nil {
			return api.Visit{}, err
		}
		if _, err := tx.Exec(ctx, `
			UPDATE visits SET status = @status, room_id = @room_id, staff_id = @staff_id,
			  procedure_type = coalesce(@procedure_type, procedure_type),
			  checked_in_at = CASE WHEN status = 'expected' AND @status = 'waiting' THEN @now ELSE checked_in_at END,
			  started_at = CASE WHEN status <> @status AND @status = 'in_progress' THEN @now ELSE started_at END,
			  discharged_at = CASE WHEN status <> @status AND @status = 'discharged' THEN @now ELSE discharged_at END
			WHERE id = @id`, pgx.NamedArgs{
			"id": request.ID, "now": h.Now(), "status": details.Status, "room_id": details.RoomID,
			"staff_id": getIfChanged(details.StaffID, stored.AppointmentStaffID), "procedure_type": details.ProcedureType,
		}); err != nil {
			return api.Visit{}, err
		}
		return loadVisit(ctx, tx, principal.ClinicID, request.ID)
	})
	return api.UpdateVisit200JSONResponse(visit), err
}

// UndoVisitStep returns a visit to its previous status and room. Triggers clear the step's
// timestamp and restore the appointment to booked.
func (h *Handler) UndoVisitStep(ctx context.Context, request api.UndoVisitStepRequestObject) (api.UndoVisitStepResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionUndoVisitStep)
	if err != nil {
		return nil, err
	}
	visit, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (*api.Visit, error) {
		stored, err := h.lockUnmodifiedVisit(ctx, tx, request.ID, request.Params.IfUnmodifiedSince)
		switch {
		case err != nil:
			return nil, err
		case stored.Status == api.VisitStatusExpected:
			return nil, errNothingToUndo
		case !stored.IsToday:
			return nil, errUndoWrongDate
		case stored.PreviousStatus == api.VisitStatusExpected && !stored.CanBeExpected:
			return nil, deleteVisitWithoutRecords(ctx, tx, request.ID)
		}
		if _, err := tx.Exec(ctx, `
			UPDATE visits SET status = $2, room_id = (SELECT id FROM rooms WHERE id = $3 AND NOT archived) WHERE id = $1`,
			request.ID, stored.PreviousStatus, stored.PreviousRoomID); err != nil {
			return nil, err
		}
		restored, err := loadVisit(ctx, tx, principal.ClinicID, request.ID)
		return &restored, err
	})
	return api.UndoVisitStep200JSONResponse{Visit: visit}, err
}

// deleteVisitWithoutRecords returns errVisitHasRecords if a procedure record refers to the visit.
// Notes, consents and photos have no visit_id, so those added since checked_in_at count as its records.
func deleteVisitWithoutRecords(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	result, err := tx.Exec(ctx, `
		DELETE FROM visits v
		WHERE id = $1
		  AND NOT EXISTS (SELECT FROM procedure_records WHERE customer_id = v.customer_id AND visit_id = v.id)
		  AND NOT EXISTS (SELECT FROM chart_notes WHERE customer_id = v.customer_id AND created_at >= v.checked_in_at)
		  AND NOT EXISTS (SELECT FROM consent_documents WHERE customer_id = v.customer_id AND signed_at >= v.checked_in_at)
		  AND NOT EXISTS (SELECT FROM photos WHERE customer_id = v.customer_id AND created_at >= v.checked_in_at)`, id)
	if err == nil && result.RowsAffected() == 0 {
		return errVisitHasRecords
	}
	return err
}
