package customers

import (
	"context"

	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// FindDuplicateCustomers returns the other customers with the same name and the same birth date
// or phone. A shared phone alone is no duplicate: families share one.
func (h *Handler) FindDuplicateCustomers(ctx context.Context, request api.FindDuplicateCustomersRequestObject) (api.FindDuplicateCustomersResponseObject, error) {
	body := request.Body
	name, err := h.parseSearchQuery(ctx, &body.Name)
	if err != nil {
		return nil, err
	}
	duplicates, err := postgres.QueryAll[api.Customer](ctx, h.Pool, `
		SELECT `+customerColumns+` FROM customers
		WHERE clinic_id = @clinic_id AND id <> @id AND `+isSameName+`
		  AND (birth_date = @birth_date
		    OR right(nullif(search_phone, ''), @digit_count) = right(extract_digits(@phone), @digit_count))
		ORDER BY chart_no LIMIT 10`,
		pgx.NamedArgs{
			"clinic_id": auth.GetPrincipal(ctx).ClinicID, "id": body.ID, "text": name.text,
			"birth_date": body.BirthDate, "phone": body.Phone, "digit_count": significantPhoneDigits,
		})
	return api.FindDuplicateCustomers200JSONResponse(duplicates), err
}
