package visits

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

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

// listScanTargets follows the column order of selectVisits.
func listScanTargets(v *api.Visit) []any {
	return []any{
		&v.ID, &v.UpdatedAt, &v.Date, &v.Status, &v.RoomID, &v.CheckedInAt, &v.StartedAt, &v.DischargedAt,
		&v.Version,
		&v.StaffID, &v.StaffName, &v.ProcedureType,
		&v.CustomerID, &v.CustomerName, &v.BirthDate, &v.Alerts,
		&v.AppointmentID, &v.StartAt, &v.IsAppointmentCancelled, &v.PreviousStatus, &v.PreviousRoomID,
	}
}

// collectVisits reuses one list of scan targets. pgx.RowToStructByName would build it for each row,
// which is a quarter of the board's allocations.
func collectVisits(rows pgx.Rows) ([]api.Visit, error) {
	visits := []api.Visit{}
	var visit api.Visit
	_, err := pgx.ForEachRow(rows, listScanTargets(&visit), func() error {
		visits = append(visits, visit)
		visit = api.Visit{} // The next row must not share this one's pointers.
		return nil
	})
	return visits, err
}

// GetVisit returns one of the clinic's visits.
func (h *Handler) GetVisit(ctx context.Context, request api.GetVisitRequestObject) (api.GetVisitResponseObject, error) {
	visit, err := loadVisit(ctx, h.Pool, auth.GetPrincipal(ctx).ClinicID, request.ID)
	return api.GetVisit200JSONResponse(visit), err
}

func loadVisit(ctx context.Context, db postgres.Querier, clinicID, id uuid.UUID) (api.Visit, error) {
	var visit api.Visit
	err := db.QueryRow(ctx, selectVisits+` WHERE v.clinic_id = $1 AND v.id = $2`, clinicID, id).Scan(listScanTargets(&visit)...)
	return visit, err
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
	matches, err := db.Query(ctx, selectVisits+`
		WHERE v.clinic_id = $1
		  AND (`+buildMatchSQL(`v.id`, `$2`)+` OR `+buildMatchSQL(`v.appointment_id`, `$3`)+` OR `+buildMatchSQL(`v.customer_id`, `$4`)+`)`,
		clinicID, rows.VisitIDs, rows.AppointmentIDs, rows.CustomerIDs)
	if err != nil {
		return nil, err
	}
	return collectVisits(matches)
}
