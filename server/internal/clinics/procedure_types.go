package clinics

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

const procedureTypeColumns = `id, name, default_duration_min, updated_at`

// ListProcedureTypes returns the clinic's procedure types by name.
func (h *Handler) ListProcedureTypes(ctx context.Context, _ api.ListProcedureTypesRequestObject) (api.ListProcedureTypesResponseObject, error) {
	procedureTypes, err := postgres.QueryAll[api.ProcedureType](ctx, h.Pool, `
		SELECT `+procedureTypeColumns+` FROM procedure_types
		WHERE clinic_id = $1 ORDER BY lower(name)`, auth.GetPrincipal(ctx).ClinicID)
	return api.ListProcedureTypes200JSONResponse(procedureTypes), err
}

// CreateProcedureType adds a procedure type.
func (h *Handler) CreateProcedureType(ctx context.Context, request api.CreateProcedureTypeRequestObject) (api.CreateProcedureTypeResponseObject, error) {
	body, name := request.Body, normalizeName(request.Body.Name)
	var procedureType api.ProcedureType
	err := h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) (err error) {
		if err := requireUnusedProcedureTypeName(ctx, tx, principal.ClinicID, body.ID, name); err != nil {
			return err
		}
		procedureType, err = postgres.InsertOnce[api.ProcedureType](ctx, tx, `
			INSERT INTO procedure_types (id, clinic_id, name, default_duration_min) VALUES (@id, @clinic_id, @name, @duration)
			ON CONFLICT (id) DO NOTHING RETURNING `+procedureTypeColumns, `
			SELECT `+procedureTypeColumns+` FROM procedure_types
			WHERE id = @id AND clinic_id = @clinic_id AND name = @name AND default_duration_min = @duration`,
			pgx.NamedArgs{"id": body.ID, "clinic_id": principal.ClinicID, "name": name, "duration": body.DefaultDurationMin})
		return err
	})
	return api.CreateProcedureType201JSONResponse(procedureType), err
}

// UpdateProcedureType changes a procedure type, unless the row has changed since it was read.
func (h *Handler) UpdateProcedureType(ctx context.Context, request api.UpdateProcedureTypeRequestObject) (api.UpdateProcedureTypeResponseObject, error) {
	name := normalizeName(request.Body.Name)
	var procedureType api.ProcedureType
	err := h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) (err error) {
		if err := postgres.LockUnmodifiedRow(ctx, tx, "procedure_types", principal.ClinicID, request.ID, request.Params.IfUnmodifiedSince); err != nil {
			return err
		}
		if err := requireUnusedProcedureTypeName(ctx, tx, principal.ClinicID, request.ID, name); err != nil {
			return err
		}
		procedureType, err = postgres.QueryOne[api.ProcedureType](ctx, tx, `
			UPDATE procedure_types SET name = $2, default_duration_min = $3 WHERE id = $1 RETURNING `+procedureTypeColumns,
			request.ID, name, request.Body.DefaultDurationMin)
		return err
	})
	return api.UpdateProcedureType200JSONResponse(procedureType), err
}

// DeleteProcedureType deletes a procedure type. Appointments store its name as text, and keep it.
func (h *Handler) DeleteProcedureType(ctx context.Context, request api.DeleteProcedureTypeRequestObject) (api.DeleteProcedureTypeResponseObject, error) {
	return api.DeleteProcedureType204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		deleted, err := tx.Exec(ctx, `DELETE FROM procedure_types WHERE clinic_id = $1 AND id = $2`, principal.ClinicID, request.ID)
		if err == nil && deleted.RowsAffected() == 0 {
			return apierror.ErrNotFound
		}
		return err
	})
}

func requireUnusedProcedureTypeName(ctx context.Context, tx pgx.Tx, clinicID, id uuid.UUID, name string) error {
	return rejectIfTrue(ctx, tx, errNameTaken, `
		SELECT EXISTS (SELECT FROM procedure_types WHERE clinic_id = $1 AND id <> $2 AND lower(name) = lower($3))`, clinicID, id, name)
}
