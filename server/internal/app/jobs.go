package app

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"

	"dayward/internal/mail"
	"dayward/internal/photos"
	"dayward/internal/visits"
)

const maxConcurrentJobs = 4

func (s *services) newJobClient() (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &mail.Worker{Sender: s.MailSender})
	river.AddWorker(workers, &photos.DeleteObjectsWorker{Pool: s.pool, Objects: s.objects})
	river.AddWorker(workers, &photos.CleanStagingWorker{Objects: s.objects})
	river.AddWorker(workers, &visits.NoShowWorker{Pool: s.pool, Now: s.Now})

	return river.NewClient(riverpgxv5.New(s.pool), &river.Config{
		Logger:       s.Logger,
		ErrorHandler: jobErrorLogger{s.Logger},
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: maxConcurrentJobs},
			mail.QueueName:     {MaxWorkers: maxConcurrentJobs},
		},
		Workers: workers,
		PeriodicJobs: []*river.PeriodicJob{
			newPeriodicJob(10*time.Minute, photos.CleanStagingArgs{}),
			newPeriodicJob(time.Minute, visits.NoShowArgs{}),
		},
	})
}

// newPeriodicJob runs args at start-up and every interval. The next run replaces a retry.
func newPeriodicJob(interval time.Duration, args river.JobArgs) *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
}

// jobErrorLogger logs a failed attempt as an error. River logs it only as information.
type jobErrorLogger struct {
	logger *slog.Logger
}

// HandleError implements river.ErrorHandler. The nil result keeps the job's retries.
func (l jobErrorLogger) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	l.logger.ErrorContext(ctx, "job failed", "job_kind", job.Kind, "attempt", job.Attempt, "error", err)
	return nil
}

// HandlePanic implements river.ErrorHandler.
func (l jobErrorLogger) HandlePanic(ctx context.Context, job *rivertype.JobRow, panicValue any, _ string) *river.ErrorHandlerResult {
	return l.HandleError(ctx, job, fmt.Errorf("panic: %v", panicValue))
}
