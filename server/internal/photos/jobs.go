package photos

import (
	"context"
	"io/fs"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"dayward/internal/objectstore"
)

// orphanAge is when the files of an interrupted upload are deleted. It is measured on the system
// clock, which River's schedule and file modification times follow.
const orphanAge = time.Hour

// DeleteObjectsArgs is the job that deletes the objects of a deleted photo or an interrupted upload.
type DeleteObjectsArgs struct {
	Keys []string `json:"keys"`
}

// Kind implements river.JobArgs.
func (DeleteObjectsArgs) Kind() string { return "delete_photo_objects" }

// DeleteObjectsWorker deletes those of the job's keys that no row references. It never scans the
// media directory, so it cannot reach files that the desktop program is still writing.
type DeleteObjectsWorker struct {
	river.WorkerDefaults[DeleteObjectsArgs]
	Pool    *pgxpool.Pool
	Objects *objectstore.Store
}

// Work implements river.Worker.
func (w *DeleteObjectsWorker) Work(ctx context.Context, job *river.Job[DeleteObjectsArgs]) error {
	var unreferencedKeys []string
	if err := w.Pool.QueryRow(ctx, `
		SELECT array_agg(key) FROM unnest($1::text[]) AS key
		WHERE NOT EXISTS (SELECT FROM photos WHERE object_key = key OR thumb_key = key)
		  AND NOT EXISTS (SELECT FROM procedure_records WHERE attachment_keys @> ARRAY[key])
		  AND NOT EXISTS (SELECT FROM consent_documents WHERE pdf_key = key)`, job.Args.Keys).Scan(&unreferencedKeys); err != nil {
		return err
	}
	for _, key := range unreferencedKeys {
		if !fs.ValidPath(key) {
			continue // The desktop program wrote a key that names no file in the media directory.
		}
		if err := w.Objects.DeleteObject(key); err != nil {
			return err
		}
	}
	return nil
}

// CleanStagingArgs is the job that deletes partly written files.
type CleanStagingArgs struct{}

// Kind implements river.JobArgs.
func (CleanStagingArgs) Kind() string { return "clean_staging_directory" }

// CleanStagingWorker deletes the staging files that a terminated process left behind.
type CleanStagingWorker struct {
	river.WorkerDefaults[CleanStagingArgs]
	Objects *objectstore.Store
}

// Work implements river.Worker.
func (w *CleanStagingWorker) Work(context.Context, *river.Job[CleanStagingArgs]) error {
	return w.Objects.DeleteStagingFiles(time.Now().Add(-orphanAge))
}
