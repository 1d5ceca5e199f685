package clinics

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/postgres"
)

// NewClinic is the input of CreateClinic.
type NewClinic struct {
	Name         string
	Timezone     string
	AdminStaffID string
}

// CreatedClinic is the result of CreateClinic.
type CreatedClinic struct {
	ID   uuid.UUID
	Code string
}

// CreateClinic creates a clinic and the active membership of its first administrator.
func CreateClinic(ctx context.Context, pool *pgxpool.Pool, input NewClinic) (CreatedClinic, error) {
	name, adminStaffID := strings.TrimSpace(input.Name), strings.TrimSpace(input.AdminStaffID)
	if name == "" || adminStaffID == "" {
		return CreatedClinic{}, errors.New("the clinic name and the administrator's staff ID must not be empty")
	}
	return postgres.TransactValue(ctx, pool, postgres.CLIActor, func(tx pgx.Tx) (CreatedClinic, error) {
		timezone, err := resolveTimezone(ctx, tx, input.Timezone)
		if err != nil {
			return CreatedClinic{}, err
		}
		return postgres.QueryOne[CreatedClinic](ctx, tx, `
			WITH clinic AS (INSERT INTO clinics (name, timezone) VALUES ($1, $2) RETURNING id, code),
			existing_staff AS (
				SELECT id FROM staff WHERE lower(groupware_staff_id) = lower($3) ORDER BY updated_at DESC LIMIT 1),
			new_staff AS (
				INSERT INTO staff (groupware_staff_id, display_name)
				SELECT $3, $3 WHERE NOT EXISTS (TABLE existing_staff) RETURNING id),
			membership AS (
				INSERT INTO memberships (clinic_id, staff_id, role, status)
				SELECT clinic.id, admin.id, 'admin', 'active' FROM clinic, (TABLE existing_staff UNION TABLE new_staff) admin)
			TABLE clinic`, name, timezone, adminStaffID)
	})
}

// resolveTimezone returns the canonical spelling of an IANA name that both PostgreSQL and Go know.
// It rejects abbreviations such as EST, which ignore daylight saving.
func resolveTimezone(ctx context.Context, tx pgx.Tx, input string) (string, error) {
	var name string
	err := tx.QueryRow(ctx, `
		SELECT name FROM pg_timezone_names
		WHERE lower(name) = lower(replace(btrim($1), ' ', '_')) AND (name LIKE '%/%' OR name = 'UTC')`, input).Scan(&name)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", fmt.Errorf("time zone %q is not an IANA name such as America/New_York", input)
	}
	if err != nil {
		return "", err
	}
	_, err = time.LoadLocation(name)
	return name, err
}
