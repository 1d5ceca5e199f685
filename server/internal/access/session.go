package access

import (
	"context"
	"time"

	"dayward/internal/api"
	"dayward/internal/auth"
)

// sessionIdleLifetime is how long a refresh token stays valid without use.
const sessionIdleLifetime = 7 * 24 * time.Hour

// RefreshSession issues an access token and extends the session.
func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	body := request.Body
	sessionID, err := h.Tokens.ParseRefreshToken(body.RefreshToken)
	if err != nil {
		return nil, err
	}
	if _, err := auth.LoadPrincipal(ctx, h.Pool, sessionID, body.DeviceCode); err != nil {
		return nil, err
	}
	now := h.Now()
	result, err := h.Pool.Exec(ctx, `
		UPDATE sessions s SET refreshed_at = $3 FROM devices d
		WHERE s.id = $1 AND d.id = s.device_id AND d.secret_hash = $2 AND s.refreshed_at > $4`,
		sessionID, HashDeviceSecret(body.DeviceSecret), now, now.Add(-sessionIdleLifetime))
	if err != nil {
		return nil, err
	}
	if result.RowsAffected() == 0 {
		return nil, auth.ErrSessionEnded
	}
	accessToken, err := h.Tokens.IssueAccessToken(sessionID)
	return api.RefreshSession200JSONResponse{AccessToken: accessToken}, err
}

// SignOut ends the current session.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	_, err := h.Pool.Exec(ctx, `UPDATE sessions SET ended = true WHERE id = $1`, auth.GetPrincipal(ctx).SessionID)
	return api.SignOut204Response{}, err
}

// GetProfile returns the signed-in staff member.
func (h *Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.loadProfile(ctx, auth.GetPrincipal(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

func (h *Handler) loadProfile(ctx context.Context, principal auth.Principal) (api.Profile, error) {
	profile := api.Profile{
		StaffID:     principal.StaffID,
		Role:        principal.Role,
		Permissions: principal.ListPermissions(),
		Clinic:      api.Clinic{ID: principal.ClinicID, Timezone: principal.ClinicTimezone},
	}
	err := h.Pool.QueryRow(ctx, `
		SELECT s.groupware_staff_id, s.display_name, m.pin_hash IS NOT NULL, c.name
		FROM staff s
		JOIN clinics c ON c.id = $2
		LEFT JOIN memberships m ON m.clinic_id = c.id AND m.staff_id = s.id
		WHERE s.id = $1`, principal.StaffID, principal.ClinicID,
	).Scan(&profile.GroupwareStaffID, &profile.DisplayName, &profile.HasPin, &profile.Clinic.Name)
	return profile, err
}
