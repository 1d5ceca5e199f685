// Package clinics manages a clinic's staff, devices and settings.
package clinics

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/text/unicode/norm"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/mail"
	"dayward/internal/postgres"
)

var (
	errAlreadyDecided = apierror.New(http.StatusConflict, "already_decided", "the stored status does not allow this decision")
	errNameTaken      = apierror.New(http.StatusConflict, "name_taken", "another record has this name")
)

// Handler implements the access request, membership, device and settings operations.
type Handler struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
	Mail mail.Queue
}

// transactAsAdministrator requires the administer permission and runs body with the clinic's row
// locked. The lock serializes administrators' writes, so rules that span rows need no other.
func (h *Handler) transactAsAdministrator(ctx context.Context, body func(pgx.Tx, auth.Principal) error) error {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return err
	}
	return postgres.Transact(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM clinics WHERE id = $1 FOR NO KEY UPDATE`, principal.ClinicID); err != nil {
			return err
		}
		return body(tx, principal)
	})
}

// rejectIfTrue returns rejection if conditionSQL selects true.
func rejectIfTrue(ctx context.Context, tx pgx.Tx, rejection error, conditionSQL string, args ...any) error {
	var isRejected bool
	if err := tx.QueryRow(ctx, conditionSQL, args...).Scan(&isRejected); err != nil || !isRejected {
		return err
	}
	return rejection
}

// normalizeName makes names that look the same compare equal.
func normalizeName(name string) string {
	return norm.NFC.String(strings.Join(strings.Fields(name), " "))
}
