package photos

import (
	"context"
	"time"

	"dayward/internal/api"
	"dayward/internal/auth"
	"dayward/internal/postgres"
)

// ListPhotos returns one page of a customer's photos, newest first.
func (h *Handler) ListPhotos(ctx context.Context, request api.ListPhotosRequestObject) (api.ListPhotosResponseObject, error) {
	principal, params := auth.GetPrincipal(ctx), request.Params
	args := h.buildPhotoArgs(principal, request.ID)
	args["kind"], args["body_area"] = params.Kind, params.BodyArea
	if params.Date != nil {
		args["date"] = params.Date.Time
	}
	photos, nextCursor, err := postgres.QueryPage(ctx, h.Pool, postgres.PageQuery[api.Photo]{
		SQL: `
			SELECT ` + photoColumns + ` FROM photos
			WHERE clinic_id = @clinic_id AND customer_id = @id
			  AND (@kind::text IS NULL OR kind = @kind)
			  AND (@date::date IS NULL OR (taken_at AT TIME ZONE @timezone)::date = @date)
			  AND (@body_area::text IS NULL OR normalize_body_area(body_area) = normalize_body_area(@body_area))
			  AND (taken_at, id) < (@cursor_time, @cursor_id) ORDER BY taken_at DESC, id DESC LIMIT @page_limit`,
		Args:       args,
		Cursor:     params.Cursor,
		GetSortKey: func(photo api.Photo) (time.Time, string) { return photo.TakenAt, photo.ID.String() },
	})
	if err == nil && len(photos) == 0 {
		// An unknown customer gives 404.
		err = h.Pool.QueryRow(ctx, `SELECT FROM customers WHERE clinic_id = $1 AND id = $2`, principal.ClinicID, request.ID).Scan()
	}
	return api.ListPhotos200JSONResponse{Items: photos, NextCursor: nextCursor}, err
}

// GetPhotoFilterOptions returns the dates and body areas that a customer has photos of.
func (h *Handler) GetPhotoFilterOptions(ctx context.Context, request api.GetPhotoFilterOptionsRequestObject) (api.GetPhotoFilterOptionsResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	options, err := postgres.QueryOne[api.PhotoFilterOptions](ctx, h.Pool, `
		SELECT
		  (SELECT count(*) FROM photos WHERE customer_id = $2) AS photo_count,
		  ARRAY(SELECT DISTINCT (taken_at AT TIME ZONE $3)::date FROM photos WHERE customer_id = $2 ORDER BY 1 DESC) AS dates,
		  ARRAY(
		    SELECT DISTINCT ON (normalize_body_area(body_area)) body_area FROM photos
		    WHERE customer_id = $2 AND normalize_body_area(body_area) <> ''
		    ORDER BY normalize_body_area(body_area), taken_at) AS body_areas
		FROM customers WHERE clinic_id = $1 AND id = $2`, principal.ClinicID, request.ID, principal.ClinicTimezone)
	return api.GetPhotoFilterOptions200JSONResponse(options), err
}
