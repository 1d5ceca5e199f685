package access

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/groupware"
	"dayward/internal/postgres"
)

var (
	errDeviceNotApproved  = apierror.New(http.StatusForbidden, "device_not_approved", "device_code and device_secret match no approved device")
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "groupware_staff_id or password is wrong")
)

// SignIn starts a session and ends the staff member's previous one on the device.
func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	body := request.Body
	device, err := h.findApprovedDevice(ctx, body.DeviceCode, body.DeviceSecret)
	if err != nil {
		return nil, err
	}
	account, err := h.authenticateAccount(ctx, device.ID, body.GroupwareStaffID, body.Password)
	if err != nil {
		return nil, err
	}

	principal, err := postgres.TransactValue(ctx, h.Pool, postgres.NewAppActor(uuid.Nil, device.ID), func(tx pgx.Tx) (auth.Principal, error) {
		staffID, err := upsertStaff(ctx, tx, account)
		if err != nil {
			return auth.Principal{}, err
		}
		var sessionID uuid.UUID
		if err := tx.QueryRow(ctx, `
			WITH previous AS (UPDATE sessions SET ended = true WHERE device_id = $2 AND staff_id = $3 AND NOT ended)
			INSERT INTO sessions (clinic_id, device_id, staff_id, refreshed_at) VALUES ($1, $2, $3, $4) RETURNING id`,
			device.ClinicID, device.ID, staffID, h.Now()).Scan(&sessionID); err != nil {
			return auth.Principal{}, err
		}
		return auth.LoadPrincipal(ctx, tx, sessionID, body.DeviceCode)
	})
	if err != nil {
		return nil, err
	}
	result, err := h.buildSignInResult(ctx, principal)
	return api.SignIn200JSONResponse(result), err
}

type deviceRow struct {
	ID       uuid.UUID
	ClinicID uuid.UUID
	Status   api.DeviceStatus
}

func (h *Handler) findApprovedDevice(ctx context.Context, code, secret string) (deviceRow, error) {
	device, err := postgres.QueryOne[deviceRow](ctx, h.Pool, `
		SELECT id, clinic_id, status FROM devices WHERE device_code = $1 AND secret_hash = $2`, code, HashDeviceSecret(secret))
	switch {
	case err != nil && !errors.Is(err, pgx.ErrNoRows):
		return deviceRow{}, err
	case device.Status == api.DeviceStatusApproved:
		return device, nil
	case device.Status == api.DeviceStatusRevoked:
		return deviceRow{}, auth.ErrDeviceRevoked
	default:
		return deviceRow{}, errDeviceNotApproved
	}
}

// upsertStaff identifies staff by subject, so a reassigned staff ID inherits no access.
// A row that was created before its first sign-in has no subject, and is claimed by staff ID.
func upsertStaff(ctx context.Context, tx pgx.Tx, account groupware.Account) (uuid.UUID, error) {
	if _, err := tx.Exec(ctx, `
		UPDATE staff SET auth_subject = $1
		WHERE id = (SELECT id FROM staff WHERE auth_subject IS NULL AND lower(groupware_staff_id) = lower($2) LIMIT 1)
		  AND NOT EXISTS (SELECT FROM staff WHERE auth_subject = $1)`, account.Subject, account.StaffID); err != nil {
		return uuid.Nil, err
	}
	var staffID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO staff (auth_subject, groupware_staff_id, display_name, email) VALUES ($1, $2, $3, nullif($4, ''))
		ON CONFLICT (auth_subject) DO UPDATE SET groupware_staff_id = $2, display_name = $3, email = nullif($4, '')
		RETURNING id`, account.Subject, account.StaffID, account.DisplayName, account.Email).Scan(&staffID)
	return staffID, err
}

func (h *Handler) buildSignInResult(ctx context.Context, principal auth.Principal) (result api.SignInResult, err error) {
	result.Membership = api.SignInResultMembershipActive
	if principal.Role == nil {
		result.Membership = api.SignInResultMembershipNone
	}
	if result.AccessToken, err = h.Tokens.IssueAccessToken(principal.SessionID); err != nil {
		return result, err
	}
	if result.RefreshToken, err = h.Tokens.IssueRefreshToken(principal.SessionID); err != nil {
		return result, err
	}
	result.Profile, err = h.loadProfile(ctx, principal)
	return result, err
}
