package clinics

import (
	"context"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// ListProcedureTypes returns the clinic's procedure types by name.
func (h *Handler) ListProcedureTypes(ctx context.Context, _ api.ListProcedureTypesRequestObject) (api.ListProcedureTypesResponseObject, error) {
	procedureTypes, err := postgres.QueryAll[api.ProcedureType](ctx, h.Pool, `
		SELECT id, name, default_duration_min, updated_at FROM procedure_types
		WHERE clinic_id = $1 ORDER BY lower(name)`, auth.GetPrincipal(ctx).ClinicID)
	return api.ListProcedureTypes200JSONResponse(procedureTypes), err
}
