package charts

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/auth"
)

// RecordChartOpening logs a chart's opening at the time it happened, which is earlier than the
// request if the device was offline.
func (h *Handler) RecordChartOpening(ctx context.Context, request api.RecordChartOpeningRequestObject) (api.RecordChartOpeningResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	openedAt := request.Body.OpenedAt
	if now := h.Now(); openedAt.After(now.Add(maxClockSkew)) {
		openedAt = now
	}
	result, err := h.Pool.Exec(ctx, `
		INSERT INTO audit_log (clinic_id, occurred_at, source, staff_id, device_id, action, entity, entity_id, customer_id)
		SELECT clinic_id, @opened_at, 'app', @staff_id, @device_id, 'read', 'customer', id, id
		FROM customers
		WHERE clinic_id = @clinic_id AND id = @id AND NOT EXISTS (
			SELECT FROM audit_log
			WHERE (clinic_id, occurred_at, customer_id, staff_id, device_id, action, entity)
				= (@clinic_id, @opened_at, @id, @staff_id, @device_id, 'read', 'customer'))`,
		pgx.NamedArgs{
			"id": request.ID, "opened_at": openedAt,
			"clinic_id": principal.ClinicID, "staff_id": principal.StaffID, "device_id": principal.DeviceID,
		})
	if err == nil && result.RowsAffected() == 0 {
		err = h.requireRow(ctx, "customers", request.ID)
	}
	return api.RecordChartOpening204Response{}, err
}

// recordRead logs that the principal read the notes or procedure records of the customer who owns
// row id of table. The index audit_log_clinical_reads drops repeats.
func (h *Handler) recordRead(ctx context.Context, table string, id uuid.UUID) error {
	principal := auth.GetPrincipal(ctx)
	_, err := h.Pool.Exec(ctx, `
		INSERT INTO audit_log (clinic_id, occurred_at, source, staff_id, device_id, action, entity, entity_id, customer_id)
		SELECT clinic_id, $2, 'app', $3, $4, 'read', 'clinical_records', customer_id, customer_id
		FROM `+pgx.Identifier{table}.Sanitize()+` WHERE id = $1
		ON CONFLICT DO NOTHING`, id, h.Now(), principal.StaffID, principal.DeviceID)
	return err
}
