package charts

import (
	"context"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"dayward/internal/api"
	"dayward/internal/apierror"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

var (
	errNotNoteAuthor   = apierror.New(http.StatusForbidden, "not_note_author", "only the note's author may edit it")
	errEditPeriodEnded = apierror.New(http.StatusConflict, "note_edit_period_ended", "the note's editable_until has passed")
)

// noteColumns reads a chart_notes row with the alias note.
const noteColumns = `note.id, note.author_id, note.body, note.created_at, note.edited_at, note.updated_at,
	note.created_at + interval '24 hours' AS editable_until,
	(SELECT display_name FROM staff WHERE id = note.author_id) AS author_name,
	(SELECT count(*) FROM chart_notes WHERE addendum_to_id = note.id) AS addendum_count,
	(SELECT json_build_object('id', original.id, 'author_name', display_name, 'created_at', original.created_at)
		FROM chart_notes original JOIN staff ON staff.id = original.author_id
		WHERE original.id = note.addendum_to_id) AS addendum_to`

const selectNoteByID = `SELECT ` + noteColumns + ` FROM chart_notes note WHERE clinic_id = $1 AND id = $2`

// ListChartNotes returns one page of a customer's notes.
func (h *Handler) ListChartNotes(ctx context.Context, request api.ListChartNotesRequestObject) (api.ListChartNotesResponseObject, error) {
	notes, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.ChartNote]{
		SQL: `SELECT ` + noteColumns + ` FROM chart_notes note
			WHERE clinic_id = @clinic_id AND customer_id = @customer_id AND (created_at, id) < (@cursor_time, @cursor_id)
			ORDER BY created_at DESC, id DESC LIMIT @page_limit`,
		Args:       pgx.NamedArgs{"clinic_id": auth.GetPrincipal(ctx).ClinicID, "customer_id": request.ID},
		Cursor:     request.Params.Cursor,
		GetSortKey: func(note api.ChartNote) (time.Time, string) { return note.CreatedAt, note.ID.String() },
	})
	if err != nil {
		return nil, err
	}
	if len(notes) == 0 {
		err = h.requireRow(ctx, "customers", request.ID)
	} else {
		err = h.recordRead(ctx, "chart_notes", notes[0].ID)
	}
	return api.ListChartNotes200JSONResponse{Items: notes, NextCursor: nextCursor}, err
}

// GetChartNote returns one of the clinic's notes.
func (h *Handler) GetChartNote(ctx context.Context, request api.GetChartNoteRequestObject) (api.GetChartNoteResponseObject, error) {
	note, err := postgres.QueryOne[api.ChartNote](ctx, h.Pool, selectNoteByID, auth.GetPrincipal(ctx).ClinicID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetChartNote200JSONResponse(note), h.recordRead(ctx, "chart_notes", note.ID)
}

// CreateChartNote stores a note by the principal. A foreign key keeps an addendum on its original's chart.
func (h *Handler) CreateChartNote(ctx context.Context, request api.CreateChartNoteRequestObject) (api.CreateChartNoteResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionWriteClinicalRecords)
	if err != nil {
		return nil, err
	}
	args := pgx.NamedArgs{
		"id": request.Body.ID, "clinic_id": principal.ClinicID, "customer_id": request.ID, "author_id": principal.StaffID,
		"body": strings.TrimSpace(request.Body.Body), "addendum_to_id": request.Body.AddendumToID, "now": h.Now(),
	}
	note, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ChartNote, error) {
		return postgres.InsertOnce[api.ChartNote](ctx, tx, `
			INSERT INTO chart_notes AS note (id, clinic_id, customer_id, author_id, body, addendum_to_id, created_at)
			VALUES (@id, @clinic_id, @customer_id, @author_id, @body, @addendum_to_id, @now)
			ON CONFLICT (id) DO NOTHING RETURNING `+noteColumns, `
			SELECT `+noteColumns+` FROM chart_notes note
			WHERE id = @id AND (clinic_id, customer_id, author_id, body, addendum_to_id)
			  IS NOT DISTINCT FROM (@clinic_id, @customer_id, @author_id, @body, @addendum_to_id)`, args)
	})
	return api.CreateChartNote201JSONResponse(note), err
}

// UpdateChartNote lets the author replace the body before editable_until. A trigger keeps the old body.
func (h *Handler) UpdateChartNote(ctx context.Context, request api.UpdateChartNoteRequestObject) (api.UpdateChartNoteResponseObject, error) {
	principal, err := auth.RequirePermission(ctx, api.PermissionWriteClinicalRecords)
	if err != nil {
		return nil, err
	}
	body, now := strings.TrimSpace(request.Body.Body), h.Now()
	note, err := postgres.TransactValue(ctx, h.Pool, principal.Actor(), func(tx pgx.Tx) (api.ChartNote, error) {
		stored, err := postgres.QueryOne[api.ChartNote](ctx, tx, selectNoteByID+` FOR NO KEY UPDATE`, principal.ClinicID, request.ID)
		switch {
		case err != nil:
			return stored, err
		case stored.AuthorID != principal.StaffID:
			return stored, errNotNoteAuthor
		case !now.Before(stored.EditableUntil):
			return stored, errEditPeriodEnded
		case !stored.UpdatedAt.Equal(request.Params.IfUnmodifiedSince):
			return stored, apierror.ErrStale
		case stored.Body == body:
			return stored, nil
		}
		return postgres.QueryOne[api.ChartNote](ctx, tx, `
			UPDATE chart_notes note SET body = $2, edited_at = $3 WHERE id = $1 RETURNING `+noteColumns, request.ID, body, now)
	})
	return api.UpdateChartNote200JSONResponse(note), err
}

// ListChartNoteVersions returns one page of the bodies that edits replaced.
func (h *Handler) ListChartNoteVersions(ctx context.Context, request api.ListChartNoteVersionsRequestObject) (api.ListChartNoteVersionsResponseObject, error) {
	versions, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.ChartNoteVersion]{
		SQL: `SELECT id, body, written_at FROM chart_note_versions
			WHERE note_id = (SELECT id FROM chart_notes WHERE clinic_id = @clinic_id AND id = @note_id)
				AND (written_at, id) < (@cursor_time, @cursor_id)
			ORDER BY written_at DESC, id DESC LIMIT @page_limit`,
		Args:   pgx.NamedArgs{"clinic_id": auth.GetPrincipal(ctx).ClinicID, "note_id": request.ID},
		Cursor: request.Params.Cursor,
		GetSortKey: func(version api.ChartNoteVersion) (time.Time, string) {
			return version.WrittenAt, strconv.FormatInt(version.ID, 10)
		},
	})
	if err != nil {
		return nil, err
	}
	if len(versions) == 0 {
		err = h.requireRow(ctx, "chart_notes", request.ID)
	} else {
		err = h.recordRead(ctx, "chart_notes", request.ID)
	}
	return api.ListChartNoteVersions200JSONResponse{Items: versions, NextCursor: nextCursor}, err
}
