package pins

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/groupware"
)

var errWrongPassword = apierror.New(http.StatusForbidden, "wrong_password", "password is absent or wrong")

// VerifyPassword unlocks without a PIN, and restores the session's PIN attempts.
func (h *Handler) VerifyPassword(ctx context.Context, request api.VerifyPasswordRequestObject) (api.VerifyPasswordResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	if err := h.checkPassword(ctx, principal, request.Body.Password); err != nil {
		return nil, err
	}
	_, err := h.pool.Exec(ctx, resetFailuresSQL, principal.SessionID)
	return api.VerifyPassword204Response{}, err
}

func (h *Handler) checkPassword(ctx context.Context, principal auth.Principal, password string) error {
	var groupwareStaffID, subject string
	if err := h.pool.QueryRow(ctx, `SELECT groupware_staff_id, auth_subject FROM staff WHERE id = $1`, principal.StaffID).
		Scan(&groupwareStaffID, &subject); err != nil {
		return err
	}
	limitKey := principal.SessionID.String()
	if err := h.passwordLimiter.ConsumeAttempt(limitKey); err != nil {
		return err
	}
	account, err := h.groupware.Authenticate(ctx, groupwareStaffID, password)
	// Another subject means that the groupware has reassigned the staff ID.
	if errors.Is(err, groupware.ErrInvalidCredentials) || (err == nil && account.Subject != subject) {
		return errWrongPassword
	}
	h.passwordLimiter.RefundAttempt(limitKey)
	if err != nil {
		return fmt.Errorf("%w: %w", apierror.ErrGroupwareUnavailable, err)
	}
	return nil
}
