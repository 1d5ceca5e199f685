package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"text/tabwriter"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/clinics"
	"dayward/internal/postgres"
)

func createClinic(ctx context.Context, args []string, output io.Writer) error {
	var input clinics.NewClinic
	flags := flag.NewFlagSet("clinic create", flag.ContinueOnError)
	flags.StringVar(&input.Name, "name", "", "the clinic's name")
	flags.StringVar(&input.Timezone, "timezone", "", "an IANA time zone, such as America/New_York")
	flags.StringVar(&input.AdminStaffID, "admin", "", "the first administrator's groupware staff ID")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote values that contain spaces", flags.Arg(0))
	}
	return withDatabase(ctx, func(pool *pgxpool.Pool) error {
		clinic, err := clinics.CreateClinic(ctx, pool, input)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(output, clinic.Code)
		return err
	})
}

func listDevices(ctx context.Context, output io.Writer) error {
	type deviceRow struct {
		DeviceCode, Status, ClinicName, Label string
		RequestedAt                           time.Time
	}
	return withDatabase(ctx, func(pool *pgxpool.Pool) error {
		devices, err := postgres.QueryAll[deviceRow](ctx, pool, `
			SELECT d.device_code, d.status, c.name AS clinic_name, d.label, d.requested_at
			FROM devices d JOIN clinics c ON c.id = d.clinic_id ORDER BY c.name, d.requested_at`)
		if err != nil {
			return err
		}
		table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
		fmt.Fprintln(table, "CODE\tSTATUS\tCLINIC\tREQUESTED\tLABEL")
		for _, device := range devices {
			// An anonymous caller chose the label, so %q keeps control characters off the terminal.
			fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%q\n",
				device.DeviceCode, device.Status, device.ClinicName, device.RequestedAt.Format(time.RFC3339), device.Label)
		}
		return table.Flush()
	})
}

func setDeviceStatus(ctx context.Context, typedCode, status string, output io.Writer) error {
	return withDatabase(ctx, func(pool *pgxpool.Pool) error {
		var code string
		err := postgres.Transact(ctx, pool, postgres.CLIActor, func(tx pgx.Tx) error {
			return tx.QueryRow(ctx, `
				UPDATE devices SET status = $2 WHERE replace(device_code, '-', '') = upper(translate($1, ' -', ''))
				RETURNING device_code`, typedCode, status).Scan(&code)
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("no device has the code %q", typedCode)
		}
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(output, code, status)
		return err
	})
}

// withDatabase runs command on the migrated database at DATABASE_URL.
func withDatabase(ctx context.Context, command func(*pgxpool.Pool) error) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	pool, err := postgres.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	return command(pool)
}
