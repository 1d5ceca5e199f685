// Package demo seeds a busy clinic and an empty one. All people in it are invented.
package demo

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/dev/fakes"
	"dayward/internal/app"
	"dayward/internal/objectstore"
	"dayward/internal/postgres"
)

// ClinicCode is the busy clinic's code.
const ClinicCode = "RIVERSIDE"

// The scripts run in name order. They read the temporary table demo (clinic_id, now), and their
// session's time zone is the clinic's.
//
//go:embed sql/*.sql
var scripts embed.FS

// SeedIfEmpty migrates the database and, if it has no clinic, fills it with data around now.
func SeedIfEmpty(ctx context.Context, config app.Config, now time.Time) error {
	pool, err := postgres.Connect(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	objects, err := objectstore.Open(config.MediaDirectory)
	if err != nil {
		return err
	}
	defer objects.Close()
	// A plain transaction, so that the audit log attributes the data to the desktop program.
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		var hasClinic bool
		if err := tx.QueryRow(ctx, `SELECT EXISTS (TABLE clinics)`).Scan(&hasClinic); err != nil || hasClinic {
			return err
		}
		if _, err := InsertClinic(ctx, tx, "HILLTOP", "Hilltop Clinic", fakes.Logins.Devices["empty"]); err != nil {
			return err
		}
		clinicID, err := InsertClinic(ctx, tx, ClinicCode, "Riverside Skin Clinic", fakes.Logins.Devices["riverside"])
		if err != nil {
			return err
		}
		if err := runScripts(ctx, tx, clinicID, now); err != nil {
			return err
		}
		if err := signConsentDraft(ctx, tx, objects); err != nil {
			return err
		}
		return insertPhotos(ctx, tx, objects, clinicID, now)
	})
}

func runScripts(ctx context.Context, tx pgx.Tx, clinicID uuid.UUID, now time.Time) error {
	if _, err := tx.Exec(ctx, `
		CREATE TEMPORARY TABLE demo ON COMMIT DROP AS
		SELECT $1::uuid AS clinic_id, $2::timestamptz AS now, set_config('timezone', $3, true) AS timezone`,
		clinicID, now, Timezone); err != nil {
		return err
	}
	paths, err := fs.Glob(scripts, "sql/*.sql")
	if err != nil {
		return err
	}
	for _, path := range paths {
		script, err := scripts.ReadFile(path)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, string(script)); err != nil {
			return fmt.Errorf("run %s: %w", path, err)
		}
	}
	return nil
}
