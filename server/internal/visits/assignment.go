package visits

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/auth"
)

var (
	errRoomArchived  = newRuleError("room_archived", "room_id names an archived room")
	errStaffInactive = newRuleError("staff_inactive", "staff_id has no active membership")
)

// getIfChanged returns id, or nil if it equals storedID.
func getIfChanged(id, storedID *uuid.UUID) *uuid.UUID {
	if id != nil && storedID != nil && *id == *storedID {
		return nil
	}
	return id
}

// checkAssignment rejects an archived room and an inactive staff member. It skips a nil ID, and
// leaves an ID from outside the clinic to the foreign keys.
func checkAssignment(ctx context.Context, tx pgx.Tx, roomID, staffID *uuid.UUID) error {
	if roomID == nil && staffID == nil {
		return nil
	}
	var isRoomArchived, isStaffInactive bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM rooms WHERE clinic_id = $1 AND id = $2 AND archived),
		  EXISTS (SELECT FROM memberships WHERE clinic_id = $1 AND staff_id = $3 AND status <> 'active')`,
		auth.GetPrincipal(ctx).ClinicID, roomID, staffID).Scan(&isRoomArchived, &isStaffInactive)
	switch {
	case isRoomArchived:
		return errRoomArchived
	case isStaffInactive:
		return errStaffInactive
	default:
		return err
	}
}
