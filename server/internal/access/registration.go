package access

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/mail"
	"dayward/internal/postgres"
	"dayward/internal/ratelimit"
)

var (
	errDeviceCodeTaken    = apierror.New(http.StatusConflict, "device_code_taken", "device_code is registered with another device_secret")
	errClinicCodeRequired = apierror.New(http.StatusUnprocessableEntity, "clinic_code_required", "clinic_code is required on this server")
	errClinicCodeUnknown  = apierror.New(http.StatusUnprocessableEntity, "clinic_code_unknown", "no clinic has this clinic_code")
)

// RequestDeviceRegistration makes a new, rejected or revoked device pending, and mails the
// administrators. Other devices are unchanged.
func (h *Handler) RequestDeviceRegistration(ctx context.Context, request api.RequestDeviceRegistrationRequestObject) (api.RequestDeviceRegistrationResponseObject, error) {
	if err := h.RateLimits.registrationsByAddress.ConsumeAttempt(ratelimit.GetClientAddress(ctx)); err != nil {
		return nil, err
	}
	body := request.Body
	secretHash := HashDeviceSecret(body.DeviceSecret)
	actor := postgres.NewAppActor(uuid.Nil, uuid.Nil)
	registration, err := postgres.TransactValue(ctx, h.Pool, actor, func(tx pgx.Tx) (api.DeviceRegistration, error) {
		clinicID, err := h.resolveClinicID(ctx, tx, body.ClinicCode)
		if err != nil {
			return api.DeviceRegistration{}, err
		}
		requested, err := tx.Exec(ctx, `
			INSERT INTO devices (clinic_id, device_code, secret_hash, label, requested_at) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (device_code) DO UPDATE SET clinic_id = $1, label = $4, requested_at = $5, status = 'pending'
			WHERE devices.secret_hash = $3 AND devices.status IN ('rejected', 'revoked')`,
			clinicID, body.DeviceCode, secretHash, strings.TrimSpace(body.Label), h.Now())
		if err != nil {
			return api.DeviceRegistration{}, err
		}
		registration, err := postgres.QueryOne[api.DeviceRegistration](ctx, tx, selectRegistration+` AND d.secret_hash = $2`, body.DeviceCode, secretHash)
		if err != nil || requested.RowsAffected() == 0 {
			return registration, err
		}
		return registration, h.Mail.EnqueueForAdministrators(ctx, tx, clinicID, mail.BuildDeviceRequestContent(registration.ClinicName))
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errDeviceCodeTaken
	}
	return api.RequestDeviceRegistration200JSONResponse(registration), err
}

// GetDeviceRegistration returns the status that the device gate polls. Only unknown codes count against the limit.
func (h *Handler) GetDeviceRegistration(ctx context.Context, request api.GetDeviceRegistrationRequestObject) (api.GetDeviceRegistrationResponseObject, error) {
	address := ratelimit.GetClientAddress(ctx)
	if err := h.RateLimits.unknownCodesByAddress.ConsumeAttempt(address); err != nil {
		return nil, err
	}
	registration, err := postgres.QueryOne[api.DeviceRegistration](ctx, h.Pool, selectRegistration, request.Code)
	if err == nil {
		h.RateLimits.unknownCodesByAddress.RefundAttempt(address)
	}
	return api.GetDeviceRegistration200JSONResponse(registration), err
}

const selectRegistration = `
	SELECT d.status, c.name AS clinic_name FROM devices d JOIN clinics c ON c.id = d.clinic_id WHERE d.device_code = $1`

// resolveClinicID picks the clinic with requestedCode, else the default clinic, else the only clinic.
func (h *Handler) resolveClinicID(ctx context.Context, tx pgx.Tx, requestedCode *string) (uuid.UUID, error) {
	code := h.DefaultClinicCode
	if requestedCode != nil {
		code = cmp.Or(strings.TrimSpace(*requestedCode), code)
	}
	clinics, err := postgres.QueryAll[struct{ ID uuid.UUID }](ctx, tx, `
		SELECT id FROM clinics WHERE $1 = '' OR code = upper(translate($1, ' -', '')) LIMIT 2`, code)
	switch {
	case err != nil:
		return uuid.Nil, err
	case len(clinics) == 1:
		return clinics[0].ID, nil
	case code == "":
		return uuid.Nil, errClinicCodeRequired
	default:
		return uuid.Nil, errClinicCodeUnknown
	}
}

// HashDeviceSecret returns the stored form of a device secret. The secret is random, so a fast hash suffices.
func HashDeviceSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
