package customers

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

	customers, isFound := []api.CustomerSummary{}, map[uuid.UUID]bool{}
	for tiers := query.listTiers(); len(tiers) > 0 && len(customers) <= maxSearchResults; {
		var matches []api.CustomerSummary
		if matches, tiers, err = h.queryNextTiers(ctx, tiers, args); err != nil {
			return nil, err
		}
		for _, match := range matches {
			if !isFound[match.ID] {
				isFound[match.ID] = true
				customers = append(customers, match)
			}
		}
	}
	return api.SearchCustomers200JSONResponse{
		Customers: customers[:min(len(customers), maxSearchResults)], HasMore: len(customers) > maxSearchResults,
	}, nil
}

// queryNextTiers makes one round trip: for all the leading btree lookups, or else for the first tier.
func (h *Handler) queryNextTiers(ctx context.Context, tiers []searchTier, args pgx.NamedArgs) (matches []api.CustomerSummary, remaining []searchTier, err error) {
	if first := tiers[0]; !first.isBtreeLookup {
		matches, err = postgres.QueryAll[api.CustomerSummary](ctx, h.Pool, first.buildSQL(), first.getExecMode(), args)
		return matches, tiers[1:], err
	}
	batch := &pgx.Batch{}
	for remaining = tiers; len(remaining) > 0 && remaining[0].isBtreeLookup; remaining = remaining[1:] {
		batch.Queue(remaining[0].buildSQL(), args).Query(func(rows pgx.Rows) (err error) {
			matches, err = pgx.AppendRows(matches, rows, pgx.RowToStructByName[api.CustomerSummary])
			return err
		})
	}
	err = h.Pool.SendBatch(ctx, batch).Close()
	return matches, remaining, err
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
