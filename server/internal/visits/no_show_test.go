package visits_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/visits"
)

const afterMidnight = "2027-01-13T00:01:00-05:00"

func (f *fixture) runNoShowJob(now string) {
	f.t.Helper()
	f.setClock(now)
	worker := visits.NoShowWorker{Pool: f.Pool, Now: f.Clock.Now}
	require.NoError(f.t, worker.Work(f.t.Context(), nil))
}

func TestNoShowJobMarksOnlyBookedAppointments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)
	f.bookVisit(today)
	f.setAppointmentStatus(f.bookVisit(today), "cancelled")
	f.checkInVisit()

	f.runNoShowJob(afterMidnight)

	assert.Equal(t, []string{"arrived", "cancelled", "no_show", "no_show"},
		apitest.QueryValue[[]string](f.Server, `SELECT array_agg(status ORDER BY status) FROM appointments`))
}

func TestNoShowJobKeepsLateVisitUntilClinicMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)

	f.runNoShowJob("2027-01-12T23:58:00-05:00")

	assert.Equal(t, []api.VisitStatus{"expected"}, f.listStatuses(today))
}

func TestNoShowJobSkipsAppointmentMovedToNextDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)
	f.Exec(`UPDATE appointments SET start_at = start_at + interval '1 day'`)

	f.runNoShowJob(afterMidnight)

	assert.Equal(t, "booked", f.getAppointmentStatus(visit))
}

func TestNoShowJobCatchesUpAfterDowntime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.bookVisit(today)

	f.runNoShowJob("2027-01-16T09:00:00-05:00")

	assert.Equal(t, "no_show", f.getAppointmentStatus(visit))
}

func TestNoShowJobIsIdempotent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookVisit(today)

	f.runNoShowJob(afterMidnight)
	f.runNoShowJob(afterMidnight)

	assert.Equal(t, 1, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM audit_log WHERE entity = 'appointment' AND source = 'job'`))
}
