package appointments_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const (
	randomSeed = 20270112
	gridStep   = 5 * time.Minute
	// The clinic is open through the night, so that every clock change lies within its opening hours.
	opensAt, closesAt = "00:30", "06:00"
)

// clockChanges covers skipped and repeated hours, a 30-minute shift and an offset of 45 minutes.
var clockChanges = []struct{ timezone, date string }{
	{"America/New_York", "2027-03-14"},
	{"America/New_York", "2027-11-07"},
	{"Europe/London", "2027-03-28"},
	{"Europe/London", "2027-10-31"},
	{"Australia/Lord_Howe", "2027-04-04"},
	{"Australia/Lord_Howe", "2027-10-03"},
	{"Pacific/Chatham", "2027-09-26"},
	{"Asia/Kathmandu", "2027-06-01"},
}

type busyPeriod struct{ start, end time.Time }

// scenario is a clinic with random appointments and events around a clock change.
type scenario struct {
	*fixture
	random   *rand.Rand
	location *time.Location
	date     string
	midnight time.Time
	// conflicts holds the absences and clinic events; overlaps the appointments and personal events.
	conflicts, overlaps []busyPeriod
}

func runScenarios(t *testing.T, check func(*testing.T, *scenario)) {
	for index, change := range clockChanges {
		t.Run(fmt.Sprintf("%s on %s", change.timezone, change.date), func(t *testing.T) {
			t.Parallel()
			location := apitest.Must(time.LoadLocation(change.timezone))
			s := &scenario{
				fixture: newFixture(t), random: rand.New(rand.NewPCG(randomSeed, uint64(index))), location: location,
				date: change.date, midnight: apitest.Must(time.ParseInLocation(time.DateOnly, change.date, location)).UTC(),
			}
			s.Exec(`UPDATE clinics SET timezone = $1`, change.timezone)
			s.Exec(`INSERT INTO opening_hours (clinic_id, iso_weekday, opens_at, closes_at)
				SELECT $1, generate_series(1, 7), $2::text::time, $3::text::time`, s.ID, opensAt, closesAt)
			for range 8 {
				s.insertRandomPeriods()
				check(t, s)
			}
		})
	}
}

// insertRandomPeriods replaces the clinic's appointments and events.
func (s *scenario) insertRandomPeriods() {
	s.Exec(`DELETE FROM appointments; DELETE FROM schedule_events`)
	s.conflicts, s.overlaps = nil, nil
	for _, kind := range []api.ScheduleEventKind{api.ScheduleEventKindDirectorAbsence, api.ScheduleEventKindClinicEvent} {
		event := s.generatePeriod()
		s.insertEvent(kind, event.start, event.end)
		s.conflicts = append(s.conflicts, event)
	}
	personal, appointment := s.generatePeriod(), s.generatePeriod()
	// The longest appointment checks the lower bound of the index scan.
	longest := busyPeriod{s.midnight.Add(-7 * time.Hour), s.midnight.Add(time.Hour)}
	s.insertEvent(api.ScheduleEventKindPersonal, personal.start, personal.end)
	for _, booked := range []busyPeriod{appointment, longest} {
		s.Exec(`INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min)
			VALUES ($1, $2, $3, 'Consultation', $4, $5)`, s.ID, s.customerID, s.staffID, booked.start, int(booked.end.Sub(booked.start).Minutes()))
	}
	s.overlaps = []busyPeriod{personal, appointment, longest}
}

func (s *scenario) generatePeriod() busyPeriod {
	start := s.midnight.Add(time.Duration(s.random.IntN(84)) * gridStep)
	return busyPeriod{start, start.Add(time.Duration(2+s.random.IntN(10)) * gridStep)}
}

func countOverlaps(periods []busyPeriod, start, end time.Time) (overlapCount int) {
	for _, other := range periods {
		if start.Before(other.end) && end.After(other.start) {
			overlapCount++
		}
	}
	return overlapCount
}

// isFree is the reference implementation: it reads the wall clock at every grid step of the period.
func (s *scenario) isFree(start time.Time, duration time.Duration) bool {
	end := start.Add(duration)
	for instant := start; instant.Before(end); instant = instant.Add(gridStep) {
		if wallClock := instant.In(s.location).Format("15:04"); wallClock < opensAt || wallClock >= closesAt {
			return false
		}
	}
	return countOverlaps(slices.Concat(s.conflicts, s.overlaps), start, end) == 0
}

func TestOverlapBoundariesFollowFormula(t *testing.T) {
	t.Parallel()
	runScenarios(t, func(t *testing.T, s *scenario) {
		for _, busy := range slices.Concat(s.conflicts, s.overlaps) {
			durationMin := 10 + s.random.IntN(471)
			duration := time.Duration(durationMin) * time.Minute
			shift := time.Duration(s.random.IntN(3)-1) * time.Second
			for _, start := range []time.Time{busy.start.Add(shift - duration), busy.end.Add(shift)} {
				availability := s.checkAvailability(start, durationMin)

				require.Len(t, availability.Conflicts, countOverlaps(s.conflicts, start, start.Add(duration)), "%s for %s", start, duration)
				require.Len(t, availability.Overlaps, countOverlaps(s.overlaps, start, start.Add(duration)), "%s for %s", start, duration)
			}
		}
	})
}

func TestAvailableSlotsAreFreeAndBeginWithEarliest(t *testing.T) {
	t.Parallel()
	runScenarios(t, func(t *testing.T, s *scenario) {
		duration := time.Duration(2+s.random.IntN(23)) * gridStep
		from := s.midnight.Add(time.Duration(s.random.IntN(20)) * 15 * time.Minute)
		expectedFirst := from
		for !s.isFree(expectedFirst, duration) {
			expectedFirst = expectedFirst.Add(gridStep)
		}

		slots := s.listSlots(api.ListAvailableSlotsParams{From: from, DurationMin: int(duration.Minutes())})

		require.Len(t, slots, 4)
		require.Equal(t, expectedFirst, slots[0])
		require.IsIncreasing(t, slots)
		for _, slot := range slots {
			require.True(t, s.isFree(slot, duration), "%s for %s", slot, duration)
		}
	})
}

func TestFreeIntervalsCoverExactlyTheFreeTime(t *testing.T) {
	t.Parallel()
	runScenarios(t, func(t *testing.T, s *scenario) {
		const minDuration = 10 * time.Minute

		intervals := s.listFreeIntervals(s.date, &s.staffID)

		for start := s.midnight; start.Before(s.midnight.Add(12 * time.Hour)); start = start.Add(gridStep) {
			isListed := slices.ContainsFunc(intervals, func(interval api.FreeInterval) bool {
				return !start.Before(interval.StartAt) && !start.Add(minDuration).After(interval.EndAt)
			})
			require.Equal(t, s.isFree(start, minDuration), isListed, "%s", start)
		}
	})
}
