package pins

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

const maxPINFailures = 5

const resetFailuresSQL = `UPDATE sessions SET pin_failure_count = 0 WHERE id = $1`

// SetPin stores the first PIN or, given the password, replaces it.
func (h *Handler) SetPin(ctx context.Context, request api.SetPinRequestObject) (api.SetPinResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	hasPassword := request.Body.Password != nil
	if hasPassword {
		if err := h.checkPassword(ctx, principal, *request.Body.Password); err != nil {
			return nil, err
		}
	}
	pinHash, err := bcrypt.GenerateFromPassword([]byte(request.Body.Pin), bcrypt.DefaultCost)
	if err != nil {
		return nil, err
	}
	return api.SetPin204Response{}, postgres.Transact(ctx, h.pool, principal.Actor(), func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `
			UPDATE memberships SET pin_hash = $3 WHERE clinic_id = $1 AND staff_id = $2 AND (pin_hash IS NULL OR $4)`,
			principal.ClinicID, principal.StaffID, string(pinHash), hasPassword)
		if err != nil {
			return err
		}
		if result.RowsAffected() == 0 {
			return errWrongPassword
		}
		// Other devices hold an offline verifier of the previous PIN.
		if _, err := tx.Exec(ctx, `UPDATE sessions SET ended = true WHERE clinic_id = $1 AND staff_id = $2 AND id <> $3 AND NOT ended`,
			principal.ClinicID, principal.StaffID, principal.SessionID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, resetFailuresSQL, principal.SessionID)
		return err
	})
}

// VerifyPin counts the attempt before the comparison, so concurrent requests cannot exceed maxPINFailures.
func (h *Handler) VerifyPin(ctx context.Context, request api.VerifyPinRequestObject) (api.VerifyPinResponseObject, error) {
	sessionID := auth.GetPrincipal(ctx).SessionID
	failureCount, pinHash := maxPINFailures, ""
	err := h.pool.QueryRow(ctx, `
		UPDATE sessions s SET pin_failure_count = s.pin_failure_count + 1 FROM memberships m
		WHERE s.id = $1 AND s.pin_failure_count < $2 AND m.clinic_id = s.clinic_id AND m.staff_id = s.staff_id
		RETURNING s.pin_failure_count, coalesce(m.pin_hash, '')`, sessionID, maxPINFailures).Scan(&failureCount, &pinHash)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, err
	}

	if bcrypt.CompareHashAndPassword([]byte(pinHash), []byte(request.Body.Pin)) == nil {
		_, err := h.pool.Exec(ctx, resetFailuresSQL, sessionID)
		return api.VerifyPin200JSONResponse{IsCorrect: true, RemainingAttemptCount: maxPINFailures}, err
	}
	keepsSession := request.Body.KeepSession != nil && *request.Body.KeepSession
	if failureCount == maxPINFailures && !keepsSession {
		if _, err := h.pool.Exec(ctx, `UPDATE sessions SET ended = true WHERE id = $1`, sessionID); err != nil {
			return nil, err
		}
	}
	return api.VerifyPin200JSONResponse{RemainingAttemptCount: maxPINFailures - failureCount}, nil
}
