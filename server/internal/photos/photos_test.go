package photos_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func (f fixture) listPhotoIDs(params api.ListPhotosParams) (ids []uuid.UUID, nextCursor *string) {
	f.t.Helper()
	response := apitest.Must(f.nurse.ListPhotosWithResponse(f.t.Context(), f.customerID, &params))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	for _, photo := range response.JSON200.Items {
		ids = append(ids, photo.ID)
	}
	return ids, response.JSON200.NextCursor
}

func TestListPhotosFilters(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	lateEvening := f.insertPhoto("progress", "Left  Cheek", "2027-01-10T23:30:00-05:00")
	procedure := f.insertPhoto("procedure", "", "2027-01-11T09:00:00-05:00")

	for name, testCase := range map[string]struct {
		params      api.ListPhotosParams
		expectedIDs []uuid.UUID
	}{
		"none, newest first":        {api.ListPhotosParams{}, []uuid.UUID{procedure, lateEvening}},
		"kind":                      {api.ListPhotosParams{Kind: new(api.PhotoKindProcedure)}, []uuid.UUID{procedure}},
		"body area as typed":        {api.ListPhotosParams{BodyArea: new(" left cheek")}, []uuid.UUID{lateEvening}},
		"date in the clinic's zone": {api.ListPhotosParams{Date: new(apitest.ParseDate("2027-01-10"))}, []uuid.UUID{lateEvening}},
	} {
		t.Run(name, func(t *testing.T) {
			ids, _ := f.listPhotoIDs(testCase.params)
			assert.Equal(t, testCase.expectedIDs, ids)
		})
	}
}

func TestListPhotosPagesThroughEqualTimestamps(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	var expectedIDs []uuid.UUID
	for range 45 {
		expectedIDs = append(expectedIDs, f.insertPhoto("progress", "Neck", "2027-01-11T09:00:00-05:00"))
	}

	firstIDs, cursor := f.listPhotoIDs(api.ListPhotosParams{})
	secondIDs, lastCursor := f.listPhotoIDs(api.ListPhotosParams{Cursor: cursor})

	assert.ElementsMatch(t, expectedIDs, append(firstIDs, secondIDs...))
	assert.Nil(t, lastCursor)
}

func TestFilterOptionsMergeSpellingsOfABodyArea(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertPhoto("progress", "Neck", "2027-01-10T09:00:00-05:00")
	f.insertPhoto("progress", "neck ", "2027-01-11T09:00:00-05:00")
	f.insertPhoto("progress", "", "2027-01-11T10:00:00-05:00")

	response := apitest.Must(f.nurse.GetPhotoFilterOptionsWithResponse(t.Context(), f.customerID))

	assert.JSONEq(t, `{"photo_count": 3, "dates": ["2027-01-11", "2027-01-10"], "body_areas": ["Neck"]}`, string(response.Body))
}

func TestAnotherClinicFindsNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	photo := f.storePhoto(f.buildUpload())
	otherAdmin, ctx := f.CreateClinic().SignIn(apitest.Admin), t.Context()

	for _, response := range []apitest.Response{
		apitest.Must(otherAdmin.ListPhotosWithResponse(ctx, f.customerID, &api.ListPhotosParams{})),
		apitest.Must(otherAdmin.GetPhotoFilterOptionsWithResponse(ctx, f.customerID)),
		apitest.Must(otherAdmin.GetProcedureAttachmentsWithResponse(ctx, f.insertProcedureRecord(f.customerID))),
		apitest.Must(otherAdmin.GetPhotoWithResponse(ctx, photo.ID)),
		apitest.Must(otherAdmin.DownloadPhotoWithResponse(ctx, photo.ID, api.PhotoVariantThumbnail)),
		apitest.Must(otherAdmin.DeletePhotoWithResponse(ctx, photo.ID)),
	} {
		apitest.RequireError(t, response, http.StatusNotFound, "not_found")
	}
}

func TestDownloadForbidsCaching(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.nurse.DownloadPhotoWithResponse(t.Context(), f.storePhoto(f.buildUpload()).ID, api.PhotoVariantImage))

	assert.Equal(t, "no-store", response.HTTPResponse.Header.Get("Cache-Control"))
}

func TestDownloadAuditsOnlyTheFullSizeImage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	photo := f.storePhoto(f.buildUpload())

	apitest.Must(f.nurse.DownloadPhotoWithResponse(t.Context(), photo.ID, api.PhotoVariantThumbnail))
	apitest.Must(f.nurse.DownloadPhotoWithResponse(t.Context(), photo.ID, api.PhotoVariantImage))

	assert.Equal(t, 1, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM audit_log WHERE action = 'read' AND entity_id = $1`, photo.ID))
}

func TestDownloadReportsAMissingFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	photoID := f.insertPhoto("progress", "", "2027-01-11T09:00:00-05:00")

	response := apitest.Must(f.nurse.DownloadPhotoWithResponse(t.Context(), photoID, api.PhotoVariantImage))

	apitest.RequireError(t, response, http.StatusNotFound, "photo_file_missing")
}

func (f fixture) sendUpdate(photo api.Photo, bodyArea string) *api.UpdatePhotoResponse {
	return apitest.Must(f.nurse.UpdatePhotoWithResponse(f.t.Context(), photo.ID, &api.UpdatePhotoParams{IfUnmodifiedSince: photo.UpdatedAt},
		api.PhotoDetails{Kind: photo.Kind, BodyArea: bodyArea, TakenAt: photo.TakenAt}))
}

func TestUpdatePhotoNormalizesTheBodyArea(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.sendUpdate(f.storePhoto(f.buildUpload()), " Right  cheek ")

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, "Right cheek", response.JSON200.BodyArea)
}

func TestUpdatePhotoIsStaleAfterAnotherEdit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	photo := f.storePhoto(f.buildUpload())
	f.sendUpdate(photo, "Right cheek")

	apitest.RequireError(t, f.sendUpdate(photo, "Neck"), http.StatusConflict, "stale")
}
