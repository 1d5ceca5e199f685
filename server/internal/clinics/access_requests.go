package clinics

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/mail"
	"dayward/internal/postgres"
)

var errAlreadyMember = apierror.New(http.StatusConflict, "already_member", "the caller has an active membership")

const selectAccessRequests = `
	SELECT r.id, s.groupware_staff_id, s.display_name, r.role, r.note, r.status, r.requested_at
	FROM access_requests r
	JOIN staff s ON s.id = r.staff_id
	LEFT JOIN memberships m ON m.clinic_id = r.clinic_id AND m.staff_id = r.staff_id
	WHERE r.clinic_id = $1`

// selectPendingAccessRequests omits requesters whom the desktop program has made members meanwhile.
const selectPendingAccessRequests = selectAccessRequests + ` AND r.status = 'pending' AND m.status IS DISTINCT FROM 'active'`

// CreateAccessRequest stores the caller's request and mails the administrators. A retry mails nobody.
func (h *Handler) CreateAccessRequest(ctx context.Context, request api.CreateAccessRequestRequestObject) (api.CreateAccessRequestResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	if principal.Role != nil {
		return nil, errAlreadyMember
	}
	body, note := request.Body, strings.TrimSpace(request.Body.Note)
	stored, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.AccessRequest, error) {
		inserted, err := tx.Exec(ctx, `
			INSERT INTO access_requests (clinic_id, id, staff_id, role, note, requested_at) VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT DO NOTHING`, principal.ClinicID, body.ID, principal.StaffID, body.Role, note, h.Now())
		if err != nil {
			return api.AccessRequest{}, err
		}
		stored, err := postgres.QueryOne[api.AccessRequest](ctx, tx,
			selectAccessRequests+` AND r.id = $2 AND r.staff_id = $3 AND r.role = $4 AND r.note = $5`,
			principal.ClinicID, body.ID, principal.StaffID, body.Role, note)
		if err != nil || inserted.RowsAffected() == 0 {
			return stored, err
		}
		clinicName, err := loadClinicName(ctx, tx, principal.ClinicID)
		if err != nil {
			return stored, err
		}
		return stored, h.Mail.EnqueueForAdministrators(ctx, tx, principal.ClinicID, mail.BuildAccessRequestContent(clinicName, stored))
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apierror.ErrAlreadyExists
	}
	return api.CreateAccessRequest201JSONResponse(stored), err
}

// GetCurrentAccessRequest returns the caller's latest request, unless it predates a revocation.
func (h *Handler) GetCurrentAccessRequest(ctx context.Context, _ api.GetCurrentAccessRequestRequestObject) (api.GetCurrentAccessRequestResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	latest, err := postgres.QueryOne[api.AccessRequest](ctx, h.Pool, selectAccessRequests+`
		AND r.id = (SELECT id FROM access_requests WHERE clinic_id = $1 AND staff_id = $2 ORDER BY requested_at DESC LIMIT 1)
		AND (r.status <> 'approved' OR m.status = 'active')`, principal.ClinicID, principal.StaffID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GetCurrentAccessRequest200JSONResponse{}, nil
	}
	return api.GetCurrentAccessRequest200JSONResponse{AccessRequest: &latest}, err
}

// ListAccessRequests returns the pending requests, oldest first.
func (h *Handler) ListAccessRequests(ctx context.Context, _ api.ListAccessRequestsRequestObject) (api.ListAccessRequestsResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionAdminister)
	if err != nil {
		return nil, err
	}
	requests, err := postgres.QueryAll[api.AccessRequest](ctx, h.Pool, selectPendingAccessRequests+` ORDER BY r.requested_at`, principal.ClinicID)
	return api.ListAccessRequests200JSONResponse(requests), err
}

// ApproveAccessRequest activates the requester's membership. A returning member sets a new PIN.
func (h *Handler) ApproveAccessRequest(ctx context.Context, request api.ApproveAccessRequestRequestObject) (api.ApproveAccessRequestResponseObject, error) {
	return api.ApproveAccessRequest204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		decided, err := decideAccessRequest(ctx, tx, principal.ClinicID, request.ID, api.AccessRequestStatusApproved)
		if err != nil {
			return err
		}
		granted, err := tx.Exec(ctx, `
			INSERT INTO memberships (clinic_id, staff_id, role, status) VALUES ($1, $2, $3, 'active')
			ON CONFLICT (clinic_id, staff_id) DO UPDATE SET role = $3, status = 'active', pin_hash = NULL
			WHERE memberships.status <> 'active'`, principal.ClinicID, decided.StaffID, request.Body.Role)
		if err != nil {
			return err
		}
		if granted.RowsAffected() == 0 {
			return errAlreadyDecided
		}
		return h.Mail.EnqueueForStaff(ctx, tx, decided.StaffID, mail.BuildApprovalContent(decided.ClinicName, request.Body.Role))
	})
}

// RejectAccessRequest refuses a request. The requester may send another.
func (h *Handler) RejectAccessRequest(ctx context.Context, request api.RejectAccessRequestRequestObject) (api.RejectAccessRequestResponseObject, error) {
	return api.RejectAccessRequest204Response{}, h.transactAsAdministrator(ctx, func(tx pgx.Tx, principal auth.Principal) error {
		decided, err := decideAccessRequest(ctx, tx, principal.ClinicID, request.ID, api.AccessRequestStatusRejected)
		if err != nil {
			return err
		}
		return h.Mail.EnqueueForStaff(ctx, tx, decided.StaffID, mail.BuildRejectionContent(decided.ClinicName))
	})
}

type decidedRequest struct {
	StaffID    uuid.UUID
	ClinicName string
}

func decideAccessRequest(ctx context.Context, tx pgx.Tx, clinicID, id uuid.UUID, status api.AccessRequestStatus) (decidedRequest, error) {
	if err := rejectIfTrue(ctx, tx, errAlreadyDecided, `
		SELECT status <> 'pending' FROM access_requests WHERE clinic_id = $1 AND id = $2`, clinicID, id); err != nil {
		return decidedRequest{}, err
	}
	return postgres.QueryOne[decidedRequest](ctx, tx, `
		UPDATE access_requests r SET status = $2 FROM clinics c WHERE r.id = $1 AND c.id = r.clinic_id
		RETURNING r.staff_id, c.name AS clinic_name`, id, status)
}

// closeSupersededAccessRequest closes the pending request of a member whom the desktop program
// activated. After a revocation, it would otherwise be listed again.
func closeSupersededAccessRequest(ctx context.Context, tx pgx.Tx, clinicID, staffID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE access_requests SET status = 'approved'
		WHERE clinic_id = $1 AND staff_id = $2 AND status = 'pending'
		  AND EXISTS (SELECT FROM memberships WHERE clinic_id = $1 AND staff_id = $2 AND status = 'active')`, clinicID, staffID)
	return err
}

func loadClinicName(ctx context.Context, tx pgx.Tx, clinicID uuid.UUID) (name string, err error) {
	err = tx.QueryRow(ctx, `SELECT name FROM clinics WHERE id = $1`, clinicID).Scan(&name)
	return name, err
}
