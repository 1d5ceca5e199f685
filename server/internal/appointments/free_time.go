package appointments

import (
	"context"
	"time"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
	"dayward/internal/schedule"
)

const (
	maxSlotCount = 4
	slotStep     = 30 * time.Minute
	// searchAlignment rounds up the start of a search, so that 10:42 offers 10:45.
	searchAlignment = 15 * time.Minute
)

// slotSearchDayCounts are the lengths of the windows that a slot search tries in turn. The cost grows
// with the window, and most searches end within the first.
var slotSearchDayCounts = []int{4, 60}

// selectOpenTime selects a multirange of the opening hours on the dates from @start_at to @end_at.
// An interval that daylight saving skips entirely is empty.
const selectOpenTime = `
	SELECT coalesce(range_agg(tstzrange(least(opening_at, closing_at), closing_at)), '{}')
	FROM generate_series(
	  date_trunc('day', @start_at::timestamptz AT TIME ZONE @timezone), @end_at::timestamptz AT TIME ZONE @timezone, '1 day') AS day
	JOIN (
	  SELECT iso_weekday, opens_at, closes_at FROM opening_hours WHERE clinic_id = @clinic_id
	  UNION ALL
	  SELECT generate_series(1, 7), time '09:00', time '18:00'
	  WHERE NOT EXISTS (SELECT FROM opening_hours WHERE clinic_id = @clinic_id)
	) AS hours ON iso_weekday = extract(isodow FROM day),
	LATERAL (
	  SELECT (day + opens_at) AT TIME ZONE @timezone AS opening_at, (day + closes_at) AT TIME ZONE @timezone AS closing_at
	) AS instants`

// queryFreeIntervals subtracts appointments and events from the opening hours within window, for
// participants.staffID or, if that is nil, for every active staff member. Each interval starts on a
// multiple of 5 minutes and lasts at least 10.
func (h *Handler) queryFreeIntervals(ctx context.Context, window period, participants participantIDs) ([]api.FreeInterval, error) {
	now := h.Now()
	if window.start.Before(now) {
		window.start = now
	}
	window.start = window.start.Add(searchAlignment - time.Nanosecond).Truncate(searchAlignment)
	if !window.start.Before(window.end) || window.start.After(schedule.GetHorizon(now)) {
		return []api.FreeInterval{}, nil
	}
	return postgres.QueryAll[api.FreeInterval](ctx, h.Pool, `
		WITH busy AS (
		  SELECT a.staff_id, a.customer_id = @customer_id AS blocks_all_staff, tstzrange(a.start_at, `+endAtSQL+`) AS period
		  FROM appointments a
		  WHERE a.clinic_id = @clinic_id AND (@staff_id::uuid IS NULL OR a.staff_id = @staff_id OR a.customer_id = @customer_id)
		    AND `+occupiesTimeSQL+` AND `+buildOverlapSQL(windowStartSQL, windowEndSQL)+`
		  UNION ALL
		  SELECT owner_staff_id, kind <> 'personal', tstzrange(start_at, end_at)
		  FROM schedule_events WHERE clinic_id = @clinic_id AND `+windowStartSQL+` < end_at AND `+windowEndSQL+` > start_at
		)
		SELECT m.staff_id, aligned.start_at, upper(free) AS end_at
		FROM memberships m,
		LATERAL unnest(
		  (`+selectOpenTime+`) * multirange(tstzrange(@start_at, @end_at))
		  - (SELECT coalesce(range_agg(period), '{}') FROM busy WHERE blocks_all_staff OR busy.staff_id = m.staff_id)) AS free,
		LATERAL date_bin('5 minutes', lower(free) + interval '5 minutes' - interval '1 microsecond', timestamptz 'epoch') AS aligned (start_at)
		WHERE m.clinic_id = @clinic_id AND m.status = 'active' AND (@staff_id::uuid IS NULL OR m.staff_id = @staff_id)
		  AND upper(free) >= aligned.start_at + interval '10 minutes'
		ORDER BY aligned.start_at, m.staff_id`, buildAvailabilityArgs(ctx, window, participants))
}

// ListFreeIntervals returns the staff's remaining free time on a clinic date.
func (h *Handler) ListFreeIntervals(ctx context.Context, request api.ListFreeIntervalsRequestObject) (api.ListFreeIntervalsResponseObject, error) {
	var day period
	if err := h.Pool.QueryRow(ctx, `SELECT $1::date::timestamp AT TIME ZONE $2, ($1::date + 1)::timestamp AT TIME ZONE $2`,
		request.Params.Date.Time, auth.GetPrincipal(ctx).ClinicTimezone).Scan(&day.start, &day.end); err != nil {
		return nil, err
	}
	intervals, err := h.queryFreeIntervals(ctx, day, participantIDs{staffID: request.Params.StaffID})
	return api.ListFreeIntervals200JSONResponse(intervals), err
}

// ListAvailableSlots returns the next start times at which an appointment fits.
func (h *Handler) ListAvailableSlots(ctx context.Context, request api.ListAvailableSlotsRequestObject) (api.ListAvailableSlotsResponseObject, error) {
	params := request.Params
	var slots api.ListAvailableSlots200JSONResponse
	for _, dayCount := range slotSearchDayCounts {
		intervals, err := h.queryFreeIntervals(ctx, period{params.From, params.From.AddDate(0, 0, dayCount)},
			participantIDs{&params.StaffID, params.CustomerID, params.ExcludedAppointmentID})
		if err != nil {
			return nil, err
		}
		if slots = listFirstSlots(intervals, time.Duration(params.DurationMin)*time.Minute); len(slots) == maxSlotCount {
			break
		}
	}
	return slots, nil
}

func listFirstSlots(intervals []api.FreeInterval, duration time.Duration) []time.Time {
	slots := []time.Time{}
	for _, interval := range intervals {
		lastStart := interval.EndAt.Add(-duration)
		for start := interval.StartAt; !start.After(lastStart) && len(slots) < maxSlotCount; start = start.Add(slotStep) {
			slots = append(slots, start)
		}
	}
	return slots
}
