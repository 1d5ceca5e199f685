package access

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"dayward/internal/apierror"
	"dayward/internal/groupware"
	"dayward/internal/ratelimit"
)

// RateLimits guard the public operations. A clinic shares one IP address, so sign-in is limited
// by the approved device that it requires, and never by address.
type RateLimits struct {
	signInFailuresByAccount *ratelimit.Limiter
	signInFailuresByDevice  *ratelimit.Limiter
	registrationsByAddress  *ratelimit.Limiter
	unknownCodesByAddress   *ratelimit.Limiter
}

// NewRateLimits returns limits with no attempt counted.
func NewRateLimits(now func() time.Time) RateLimits {
	return RateLimits{
		signInFailuresByAccount: ratelimit.New(10, 5*time.Minute, now),
		signInFailuresByDevice:  ratelimit.New(50, 5*time.Minute, now),
		registrationsByAddress:  ratelimit.New(60, 10*time.Minute, now),
		// An unregistered device polls its code 12 times a minute.
		unknownCodesByAddress: ratelimit.New(600, time.Minute, now),
	}
}

// authenticateAccount checks credentials in the groupware. Only wrong credentials count against the limits.
func (h *Handler) authenticateAccount(ctx context.Context, deviceID uuid.UUID, typedStaffID, password string) (groupware.Account, error) {
	staffID := strings.TrimSpace(typedStaffID)
	deviceKey := deviceID.String()
	accountKey := deviceKey + strings.ToLower(staffID)
	// The account's limit comes first, so that one blocked account cannot exhaust the device's.
	if err := h.RateLimits.signInFailuresByAccount.ConsumeAttempt(accountKey); err != nil {
		return groupware.Account{}, err
	}
	if err := h.RateLimits.signInFailuresByDevice.ConsumeAttempt(deviceKey); err != nil {
		h.RateLimits.signInFailuresByAccount.RefundAttempt(accountKey)
		return groupware.Account{}, err
	}
	account, err := h.Groupware.Authenticate(ctx, staffID, password)
	if errors.Is(err, groupware.ErrInvalidCredentials) {
		return groupware.Account{}, errInvalidCredentials
	}
	h.RateLimits.signInFailuresByAccount.RefundAttempt(accountKey)
	h.RateLimits.signInFailuresByDevice.RefundAttempt(deviceKey)
	if err != nil {
		return groupware.Account{}, fmt.Errorf("%w: %w", apierror.ErrGroupwareUnavailable, err)
	}
	return account, nil
}
