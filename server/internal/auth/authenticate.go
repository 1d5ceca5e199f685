package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/postgres"
)

// Authentication failures.
var (
	errInvalidToken       = apierror.New(http.StatusUnauthorized, "invalid_token", "the access token is absent, invalid or expired")
	ErrSessionEnded       = apierror.New(http.StatusUnauthorized, "session_ended", "the session has ended or belongs to another device")
	ErrMembershipRequired = apierror.New(http.StatusForbidden, "membership_required", "the operation requires an active membership")
	ErrDeviceRevoked      = newRevokedError(api.ErrorRevokedScopeDevice)
	errMembershipRevoked  = newRevokedError(api.ErrorRevokedScopeMembership)
)

func newRevokedError(scope api.ErrorRevokedScope) *apierror.Error {
	err := apierror.New(http.StatusForbidden, "revoked", fmt.Sprintf("the %s has been revoked", scope))
	err.Body.RevokedScope = &scope
	return err
}

// AuthenticateRequest verifies the bearer token and X-Device-Code against the database.
func AuthenticateRequest(r *http.Request, db postgres.Querier, tokens Tokens) (Principal, error) {
	sessionID, expiresAt, err := tokens.parseAccessToken(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		return Principal{}, err
	}
	principal, err := LoadPrincipal(r.Context(), db, sessionID, r.Header.Get("X-Device-Code"))
	principal.TokenExpiresAt = expiresAt
	return principal, err
}

// LoadPrincipal returns the principal of a live session on the approved device with deviceCode.
func LoadPrincipal(ctx context.Context, db postgres.Querier, sessionID uuid.UUID, deviceCode string) (Principal, error) {
	principal := Principal{SessionID: sessionID}
	var isEnded, isDeviceApproved, isMembershipRevoked bool
	err := db.QueryRow(ctx, `
		SELECT s.clinic_id, s.device_id, s.staff_id, CASE WHEN m.status = 'active' THEN m.role END,
		       c.director_staff_id IS NOT DISTINCT FROM s.staff_id, c.timezone,
		       s.ended, d.status = 'approved', m.status IS NOT DISTINCT FROM 'revoked'
		FROM sessions s
		JOIN devices d ON d.id = s.device_id
		JOIN clinics c ON c.id = s.clinic_id
		LEFT JOIN memberships m ON m.clinic_id = s.clinic_id AND m.staff_id = s.staff_id
		WHERE s.id = $1 AND d.device_code = $2`, sessionID, deviceCode,
	).Scan(&principal.ClinicID, &principal.DeviceID, &principal.StaffID, &principal.Role,
		&principal.IsDirector, &principal.ClinicTimezone, &isEnded, &isDeviceApproved, &isMembershipRevoked)

	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Principal{}, ErrSessionEnded
	case err != nil:
		return Principal{}, fmt.Errorf("load session: %w", err)
	case !isDeviceApproved:
		return Principal{}, ErrDeviceRevoked
	case isEnded && isMembershipRevoked:
		// A session that started after the revocation stays live, to request access again.
		return Principal{}, errMembershipRevoked
	case isEnded:
		return Principal{}, ErrSessionEnded
	}
	return principal, nil
}
