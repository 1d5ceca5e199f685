package charts

import (
	"context"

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
			WHERE (clinic_id, occurred_at, customer_id, staff_id, device_id, action)
				= (@clinic_id, @opened_at, @id, @staff_id, @device_id, 'read'))`,
		pgx.NamedArgs{
			"id": request.ID, "opened_at": openedAt,
			"clinic_id": principal.ClinicID, "staff_id": principal.StaffID, "device_id": principal.DeviceID,
		})
	if err == nil && result.RowsAffected() == 0 {
		err = h.requireRow(ctx, "customers", request.ID)
	}
	return api.RecordChartOpening204Response{}, err
}
