// Package visits runs the live board.
package visits

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
	"dayward/internal/schedule"
)

// Handler implements the board and visit operations.
type Handler struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// A discharged visit without started_at was discharged straight from waiting.
const previousStepColumns = `
	CASE WHEN v.status IN ('expected', 'waiting') THEN 'expected'
	  WHEN v.status = 'discharged' AND v.started_at IS NOT NULL THEN 'in_progress'
	  ELSE 'waiting' END AS previous_status,
	CASE WHEN v.status IN ('expected', 'waiting') THEN NULL
	  WHEN v.status = 'discharged' AND v.started_at IS NOT NULL THEN v.in_progress_room_id
	  ELSE v.waiting_room_id END AS previous_room_id`

// selectVisits selects api.Visit rows from visits, aliased v.
const selectVisits = `
	SELECT v.id, v.updated_at, v.date, v.status, v.room_id, v.checked_in_at, v.started_at, v.discharged_at,
	  (extract(epoch FROM greatest(v.updated_at, a.updated_at, c.updated_at)) * 1000000)::bigint AS version,
	  s.id AS staff_id, s.display_name AS staff_name, coalesce(v.procedure_type, a.procedure_type, '') AS procedure_type,
	  v.customer_id, c.name AS customer_name, c.birth_date, array_remove(coalesce(c.alerts, '{}'), NULL) AS alerts,
	  v.appointment_id, a.start_at, coalesce(a.status = 'cancelled', false) AS is_appointment_cancelled,` + previousStepColumns + `
	FROM visits v
	JOIN customers c ON c.id = v.customer_id
	LEFT JOIN appointments a ON a.id = v.appointment_id
	LEFT JOIN staff s ON s.id = coalesce(v.staff_id, a.staff_id)`

// GetBoard returns a date's visits and events and the clinic's rooms, in one round trip.
func (h *Handler) GetBoard(ctx context.Context, request api.GetBoardRequestObject) (api.GetBoardResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	args := pgx.NamedArgs{
		"clinic_id": principal.ClinicID, "timezone": principal.ClinicTimezone, "date": request.Params.Date.Time, "now": h.Now(),
	}
	var board api.Board
	batch := &pgx.Batch{}
	batch.Queue(`SELECT (@now::timestamptz AT TIME ZONE @timezone)::date`, args).QueryRow(func(row pgx.Row) error {
		return row.Scan(&board.Today)
	})
	batch.Queue(selectVisits+` WHERE v.clinic_id = @clinic_id AND v.date = @date
		UNION ALL `+selectVisits+`
		WHERE v.clinic_id = @clinic_id AND v.date < @date AND v.status IN ('waiting', 'in_progress')
		  AND @date = (@now::timestamptz AT TIME ZONE @timezone)::date`, args).Query(collectInto(&board.Visits))
	batch.Queue(`
		SELECT id, name, kind, sort, archived, updated_at FROM rooms
		WHERE clinic_id = @clinic_id ORDER BY sort, name, id`, args).Query(collectInto(&board.Rooms))
	batch.Queue(schedule.SelectEvents+`
		WHERE e.clinic_id = @clinic_id AND `+schedule.IsListedSQL+`
		  AND e.end_at > `+postgres.HideFromPlanner(`@date::date::timestamp AT TIME ZONE @timezone`)+`
		  AND e.start_at < `+postgres.HideFromPlanner(`(@date::date + 1)::timestamp AT TIME ZONE @timezone`)+`
		ORDER BY e.start_at, e.id`, args).Query(collectInto(&board.Events))
	err := h.Pool.SendBatch(ctx, batch).Close()
	return api.GetBoard200JSONResponse(board), err
}

func collectInto[T any](destination *[]T) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, pgx.RowToStructByName[T])
		return err
	}
}

// GetVisit returns one of the clinic's visits.
func (h *Handler) GetVisit(ctx context.Context, request api.GetVisitRequestObject) (api.GetVisitResponseObject, error) {
	visit, err := loadVisit(ctx, h.Pool, auth.GetPrincipal(ctx).ClinicID, request.ID)
	return api.GetVisit200JSONResponse(visit), err
}

func loadVisit(ctx context.Context, db postgres.Querier, clinicID, id uuid.UUID) (api.Visit, error) {
	return postgres.QueryOne[api.Visit](ctx, db, selectVisits+` WHERE v.clinic_id = $1 AND v.id = $2`, clinicID, id)
}

// ChangedRows identifies rows that an api.Visit is built from.
type ChangedRows struct {
	VisitIDs, AppointmentIDs, CustomerIDs []uuid.UUID
}

// ListAffected returns the clinic's existing visits that are built from any of rows.
func ListAffected(ctx context.Context, db postgres.Querier, clinicID uuid.UUID, rows ChangedRows) ([]api.Visit, error) {
	if len(rows.VisitIDs)+len(rows.AppointmentIDs)+len(rows.CustomerIDs) == 0 {
		return nil, nil
	}
	buildMatchSQL := func(column, parameter string) string {
		return column + ` = ANY (` + postgres.HideFromPlanner(parameter+`::uuid[]`) + `::uuid[])`
	}
	return postgres.QueryAll[api.Visit](ctx, db, selectVisits+`
		WHERE v.clinic_id = $1
		  AND (`+buildMatchSQL(`v.id`, `$2`)+` OR `+buildMatchSQL(`v.appointment_id`, `$3`)+` OR `+buildMatchSQL(`v.customer_id`, `$4`)+`)`,
		clinicID, rows.VisitIDs, rows.AppointmentIDs, rows.CustomerIDs)
}
