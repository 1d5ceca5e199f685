// Package audit records and lists access to clinic data. Triggers record the writes.
package audit

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dayward/internal/auth"
)

// Action is a kind of access that changes no row.
type Action string

// The audit_log.action values that operations record themselves.
const (
	ActionRead   Action = "read"
	ActionExport Action = "export"
)

// Access identifies the customer record that was accessed.
type Access struct {
	Action     Action
	Entity     string
	EntityID   uuid.UUID
	CustomerID uuid.UUID
}

// RecordAccess logs an access by the request's principal. Call it before returning the data.
func RecordAccess(ctx context.Context, pool *pgxpool.Pool, access Access) error {
	principal := auth.GetPrincipal(ctx)
	_, err := pool.Exec(ctx, `
		INSERT INTO audit_log (clinic_id, source, staff_id, device_id, action, entity, entity_id, customer_id)
		VALUES ($1, 'app', $2, $3, $4, $5, $6, $7)`,
		principal.ClinicID, principal.StaffID, principal.DeviceID,
		access.Action, access.Entity, access.EntityID, access.CustomerID)
	return err
}
