// Package customers stores and searches customers.
package customers

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// Handler implements the customer operations.
type Handler struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

const customerColumns = `id, chart_no, name, birth_date, sex, coalesce(phone, '') AS phone,
	coalesce(memo, '') AS memo, array_remove(alerts, NULL) AS alerts, external_id, updated_at`

// CreateCustomer stores a customer. A trigger assigns the chart number.
func (h *Handler) CreateCustomer(ctx context.Context, request api.CreateCustomerRequestObject) (api.CreateCustomerResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	body := request.Body
	if err := h.validateBirthDate(principal, body.BirthDate); err != nil {
		return nil, err
	}
	args := buildCustomerArgs(principal.ClinicID, body.ID, api.CustomerDetails{
		Name: body.Name, BirthDate: body.BirthDate, Sex: body.Sex, Phone: body.Phone, Memo: body.Memo, Alerts: body.Alerts,
	})
	customer, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Customer, error) {
		return postgres.InsertOnce[api.Customer](ctx, tx, `
			INSERT INTO customers (id, clinic_id, name, birth_date, sex, phone, memo, alerts)
			VALUES (@id, @clinic_id, @name, @birth_date, @sex, @phone, @memo, @alerts)
			ON CONFLICT (id) DO NOTHING RETURNING `+customerColumns, `
			SELECT `+customerColumns+` FROM customers
			WHERE id = @id AND (clinic_id, name, birth_date, sex, phone, memo, alerts)
			  IS NOT DISTINCT FROM (@clinic_id, @name, @birth_date, @sex, @phone, @memo, @alerts)`, args)
	})
	return api.CreateCustomer201JSONResponse(customer), err
}

// GetCustomer returns one of the clinic's customers.
func (h *Handler) GetCustomer(ctx context.Context, request api.GetCustomerRequestObject) (api.GetCustomerResponseObject, error) {
	customer, err := postgres.QueryOne[api.Customer](ctx, h.Pool, `
		SELECT `+customerColumns+` FROM customers WHERE clinic_id = $1 AND id = $2`,
		auth.GetPrincipal(ctx).ClinicID, request.ID)
	return api.GetCustomer200JSONResponse(customer), err
}

// UpdateCustomer replaces a customer's details, unless the row has changed since it was read.
func (h *Handler) UpdateCustomer(ctx context.Context, request api.UpdateCustomerRequestObject) (api.UpdateCustomerResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	if err := h.validateBirthDate(principal, request.Body.BirthDate); err != nil {
		return nil, err
	}
	customer, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.Customer, error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "customers", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return api.Customer{}, err
		}
		return postgres.QueryOne[api.Customer](ctx, tx, `
			UPDATE customers
			SET name = @name, birth_date = @birth_date, sex = @sex, phone = @phone, memo = @memo, alerts = @alerts
			WHERE id = @id RETURNING `+customerColumns, buildCustomerArgs(principal.ClinicID, request.ID, *request.Body))
	})
	return api.UpdateCustomer200JSONResponse(customer), err
}

// validateBirthDate rejects a birthDate after the clinic's current date.
func (h *Handler) validateBirthDate(principal auth.Principal, birthDate *pgtype.Date) error {
	if birthDate == nil {
		return nil
	}
	location, err := time.LoadLocation(principal.ClinicTimezone)
	if err != nil {
		return err
	}
	if birthDate.Time.Format(time.DateOnly) > h.Now().In(location).Format(time.DateOnly) {
		return apierror.NewInvalidFields(map[string]string{"birth_date": "future"})
	}
	return nil
}

func buildCustomerArgs(clinicID, id uuid.UUID, details api.CustomerDetails) pgx.NamedArgs {
	return pgx.NamedArgs{
		"id":         id,
		"clinic_id":  clinicID,
		"name":       strings.Join(strings.Fields(details.Name), " "),
		"birth_date": details.BirthDate,
		"sex":        details.Sex,
		"phone":      strings.TrimSpace(details.Phone),
		"memo":       details.Memo,
		"alerts":     details.Alerts,
	}
}
