package clinics

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var errCurrentDevice = apierror.New(http.StatusConflict, "current_device", "a device cannot change its own status")

// previousDeviceStatus maps each decision to the only status that it may replace.
var previousDeviceStatus = map[api.DeviceStatus]api.DeviceStatus{
	api.DeviceStatusApproved: api.DeviceStatusPending,
	api.DeviceStatusRejected: api.DeviceStatusPending,
	api.DeviceStatusRevoked:  api.DeviceStatusApproved,
}

const selectDevices = `
	SELECT d.id, d.device_code, d.label, d.status, d.requested_at, d.updated_at, d.id = $2 AS is_current,
	       (SELECT max(refreshed_at) FROM sessions WHERE device_id = d.id AND clinic_id = d.clinic_id) AS last_seen_at
	FROM devices d WHERE d.clinic_id = $1`

// ListDevices returns the clinic's devices, pending ones first.
func (h *Handler) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return nil, err
	}
	devices, err := postgres.QueryAll[api.Device](ctx, h.Pool, selectDevices+`
		ORDER BY array_position('{pending,approved,revoked,rejected}', d.status), lower(d.label), d.requested_at`,
		principal.ClinicID, principal.DeviceID)
	return api.ListDevices200JSONResponse(devices), err
}

// RenameDevice replaces a device's label, unless the row has changed since it was read.
func (h *Handler) RenameDevice(ctx context.Context, request api.RenameDeviceRequestObject) (api.RenameDeviceResponseObject, error) {
	var device api.Device
	err := h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) (err error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "devices", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE devices SET label = $2 WHERE id = $1`, request.ID, normalizeName(request.Body.Label)); err != nil {
			return err
		}
		device, err = postgres.QueryOne[api.Device](ctx, tx, selectDevices+` AND d.id = $3`, principal.ClinicID, principal.DeviceID, request.ID)
		return err
	})
	return api.RenameDevice200JSONResponse(device), err
}

// SetDeviceStatus approves, rejects or revokes a device; a retry succeeds. Refusing the caller's
// own device leaves the clinic at least one from which to approve others.
func (h *Handler) SetDeviceStatus(ctx context.Context, request api.SetDeviceStatusRequestObject) (api.SetDeviceStatusResponseObject, error) {
	status := api.DeviceStatus(request.Body.Status)
	return api.SetDeviceStatus204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		if request.ID == principal.DeviceID {
			return errCurrentDevice
		}
		if err := rejectIfTrue(ctx, tx, errAlreadyDecided, `
			SELECT status NOT IN ($3, $4) FROM devices WHERE clinic_id = $1 AND id = $2 FOR NO KEY UPDATE`,
			principal.ClinicID, request.ID, previousDeviceStatus[status], status); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE devices SET status = $2 WHERE id = $1`, request.ID, status)
		return err
	})
}
