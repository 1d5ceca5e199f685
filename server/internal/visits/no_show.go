package visits

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"dayward/internal/postgres"
)

// NoShowArgs is the job that marks missed appointments.
type NoShowArgs struct{}

// Kind implements river.JobArgs.
func (NoShowArgs) Kind() string { return "mark_no_shows" }

// NoShowWorker sets no_show on appointments whose visit is still expected from before the
// clinic's current date. It is idempotent and does not depend on running at midnight.
type NoShowWorker struct {
	river.WorkerDefaults[NoShowArgs]
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Work implements river.Worker.
func (w *NoShowWorker) Work(ctx context.Context, _ *river.Job[NoShowArgs]) error {
	return postgres.Transact(ctx, w.Pool, postgres.JobActor, func(tx pgx.Tx) error {
		// After a lock wait PostgreSQL rereads only a, so the last condition skips a concurrent reschedule.
		_, err := tx.Exec(ctx, `
			UPDATE appointments a SET status = 'no_show'
			FROM visits v JOIN clinics c ON c.id = v.clinic_id
			WHERE v.appointment_id = a.id AND v.status = 'expected' AND a.status = 'booked'
			  AND v.date < ($1::timestamptz AT TIME ZONE c.timezone)::date
			  AND (a.start_at AT TIME ZONE c.timezone)::date < ($1::timestamptz AT TIME ZONE c.timezone)::date`, w.Now())
		return err
	})
}
