package customers

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

const maxSearchResults = 50

const summaryColumns = `id, chart_no, name, birth_date, coalesce(phone, '') AS phone`

// SearchCustomers runs the query's tiers from the best kind of match to the weakest, and stops once
// it has enough rows. No tier sorts all of its matches, so a common name is as fast as a rare one.
func (h *Handler) SearchCustomers(ctx context.Context, request api.SearchCustomersRequestObject) (api.SearchCustomersResponseObject, error) {
	query, err := h.parseSearchQuery(ctx, request.Params.Q)
	if err != nil {
		return nil, err
	}
	args := query.buildArgs()
	args["clinic_id"] = auth.GetPrincipal(ctx).ClinicID

	customers, foundIDs := []api.CustomerSummary{}, []uuid.UUID{}
	for _, tier := range query.listTiers() {
		args["found_ids"] = foundIDs
		matches, err := postgres.QueryAll[api.CustomerSummary](ctx, h.Pool, tier.buildSQL(), tier.getExecMode(), args)
		if err != nil {
			return nil, err
		}
		customers = append(customers, matches...)
		if len(customers) > maxSearchResults {
			return api.SearchCustomers200JSONResponse{Customers: customers[:maxSearchResults], HasMore: true}, nil
		}
		for _, match := range matches {
			foundIDs = append(foundIDs, match.ID)
		}
	}
	return api.SearchCustomers200JSONResponse{Customers: customers}, nil
}

// parseSearchQuery normalizes input with the function that normalizes the stored names.
func (h *Handler) parseSearchQuery(ctx context.Context, input *string) (query searchQuery, err error) {
	if input == nil || strings.TrimSpace(*input) == "" {
		return searchQuery{isBlank: true}, nil
	}
	err = h.Pool.QueryRow(ctx, `SELECT normalize_search_text($1)`, *input).Scan(&query.text)
	return query, err
}

// ListCustomerSummaries returns the clinic's customers with the given IDs, in that order.
func (h *Handler) ListCustomerSummaries(ctx context.Context, request api.ListCustomerSummariesRequestObject) (api.ListCustomerSummariesResponseObject, error) {
	customers, err := postgres.QueryAll[api.CustomerSummary](ctx, h.Pool, `
		SELECT `+summaryColumns+`
		FROM unnest(string_to_array($2, ',')::uuid[]) WITH ORDINALITY AS requested (id, index) JOIN customers USING (id)
		WHERE clinic_id = $1 ORDER BY requested.index`,
		auth.GetPrincipal(ctx).ClinicID, request.Params.Ids)
	return api.ListCustomerSummaries200JSONResponse(customers), err
}
