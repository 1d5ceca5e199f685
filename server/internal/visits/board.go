// Package visits runs the live board.
package visits

import (
	"context"
	"time"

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
		  AND @date = (@now::timestamptz AT TIME ZONE @timezone)::date`, args).Query(func(rows pgx.Rows) (err error) {
		board.Visits, err = collectVisits(rows)
		return err
	})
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
