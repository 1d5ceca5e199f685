package clinics

import (
	"cmp"
	"context"
	"net/http"
	"slices"

	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var (
	errInvalidInterval      = apierror.New(http.StatusUnprocessableEntity, "invalid_interval", "closes_at must be after opens_at")
	errOverlappingIntervals = apierror.New(http.StatusUnprocessableEntity, "overlapping_intervals", "two intervals of one iso_weekday overlap")
)

const selectOpeningHours = `
	SELECT iso_weekday, left(opens_at::text, 5) AS opens_at, left(closes_at::text, 5) AS closes_at
	FROM opening_hours WHERE clinic_id = $1 ORDER BY iso_weekday, opens_at`

// ListOpeningHours returns the week's open intervals in order.
func (h *Handler) ListOpeningHours(ctx context.Context, _ api.ListOpeningHoursRequestObject) (api.ListOpeningHoursResponseObject, error) {
	intervals, err := postgres.QueryAll[api.OpeningInterval](ctx, h.Pool, selectOpeningHours, auth.GetPrincipal(ctx).ClinicID)
	return api.ListOpeningHours200JSONResponse(intervals), err
}

// SetOpeningHours replaces the week. It writes only the rows that differ, which keeps the audit log exact.
func (h *Handler) SetOpeningHours(ctx context.Context, request api.SetOpeningHoursRequestObject) (api.SetOpeningHoursResponseObject, error) {
	intervals := sortIntervals(request.Body.Intervals)
	return api.SetOpeningHours204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		if err := validateIntervals(intervals); err != nil {
			return err
		}
		stored, err := postgres.QueryAll[api.OpeningInterval](ctx, tx, selectOpeningHours, principal.ClinicID)
		if err != nil || slices.Equal(stored, intervals) {
			return err
		}
		if !slices.Equal(stored, sortIntervals(request.Body.PreviousIntervals)) {
			return apierror.ErrStale
		}
		_, err = tx.Exec(ctx, `
			WITH week AS (SELECT * FROM jsonb_to_recordset($2) AS (iso_weekday int, opens_at time, closes_at time)),
			removed AS (
				DELETE FROM opening_hours
				WHERE clinic_id = $1 AND (iso_weekday, opens_at) NOT IN (SELECT iso_weekday, opens_at FROM week))
			INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at) SELECT $1, * FROM week
			ON CONFLICT (clinic_id, iso_weekday, opens_at) DO UPDATE SET closes_at = excluded.closes_at
			WHERE opening_hours.closes_at <> excluded.closes_at`, principal.ClinicID, intervals)
		return err
	})
}

// sortIntervals sorts in place, in the order of selectOpeningHours. HH:mm strings sort as times do.
func sortIntervals(intervals []api.OpeningInterval) []api.OpeningInterval {
	slices.SortFunc(intervals, func(a, b api.OpeningInterval) int {
		return cmp.Or(cmp.Compare(a.IsoWeekday, b.IsoWeekday), cmp.Compare(a.OpensAt, b.OpensAt))
	})
	return intervals
}

func validateIntervals(sortedIntervals []api.OpeningInterval) error {
	var previous api.OpeningInterval
	for _, interval := range sortedIntervals {
		if interval.ClosesAt <= interval.OpensAt {
			return errInvalidInterval
		}
		if interval.IsoWeekday == previous.IsoWeekday && interval.OpensAt < previous.ClosesAt {
			return errOverlappingIntervals
		}
		previous = interval
	}
	return nil
}
