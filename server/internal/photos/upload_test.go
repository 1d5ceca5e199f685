package photos_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestUploadStoresBothObjects(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()

	photo := f.storePhoto(body)

	assert.Equal(t, body.image, apitest.Must(f.nurse.DownloadPhotoWithResponse(t.Context(), photo.ID, api.PhotoVariantImage)).Body)
	assert.Equal(t, body.thumbnail, apitest.Must(f.nurse.DownloadPhotoWithResponse(t.Context(), photo.ID, api.PhotoVariantThumbnail)).Body)
}

func TestUploadKeepsImagesWithTheSameFileNameApart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	imagesByKey := map[string][]byte{}

	for _, width := range []int{40, 50, 60} {
		body := f.buildUpload()
		body.image = apitest.EncodeJPEG(width, 30)
		imagesByKey[f.storePhoto(body).ObjectKey] = body.image
	}

	assert.Equal(t, 3, f.countPhotos())
	assert.Len(t, imagesByKey, 3)
	for key, image := range imagesByKey {
		assert.Equal(t, image, apitest.Must(os.ReadFile(filepath.Join(f.Config.MediaDirectory, key))))
	}
}

func TestUploadRetryAfterLostResponseStoresNothingMore(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	first := f.storePhoto(body)

	retry := f.storePhoto(body)

	assert.Equal(t, first, retry)
	assert.Equal(t, 1, f.countPhotos())
	assert.ElementsMatch(t, []string{first.ObjectKey, first.ThumbKey}, f.listFiles())
}

func TestUploadRejectsAnotherImageUnderAStoredID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	f.storePhoto(body)
	body.image = apitest.EncodeJPEG(10, 10)

	apitest.RequireError(t, f.sendUpload(f.nurse, body), http.StatusConflict, "already_exists")
}

func TestUploadRetryOfDeletedPhotoIsGone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	apitest.Must(f.nurse.DeletePhotoWithResponse(t.Context(), f.storePhoto(body).ID))

	apitest.RequireError(t, f.sendUpload(f.nurse, body), http.StatusGone, "photo_deleted")
	assert.Zero(t, f.countPhotos())
}

func TestUploadCreditsAPhotographerWhoseSessionEnded(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Exec(`UPDATE sessions SET ended = true`)

	response := f.sendUpload(f.SignIn(apitest.Coordinator), f.buildUpload())

	apitest.RequireStatus(t, response, http.StatusCreated)
	assert.Equal(t, f.nurse.StaffID, response.JSON201.UploadedBy)
}

func TestUploadStoresAFutureTimeAsNow(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	body.details.TakenAt = apitest.StartTime.AddDate(1, 0, 0)

	assert.WithinDuration(t, apitest.StartTime, f.storePhoto(body).TakenAt, time.Minute)
}

func TestRefusedUploadLeavesNoRecordOrFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherClinicCustomerID := f.CreateClinic().InsertCustomer("Other")
	otherCustomerRecordID := f.insertProcedureRecord(f.InsertCustomer("Noah Webb"))
	absentStaffID := f.GetStaffID(apitest.Admin)

	for name, testCase := range map[string]struct {
		changeBody     func(*uploadBody)
		expectedStatus int
		expectedCode   string
	}{
		"not a JPEG":           {func(b *uploadBody) { b.image = []byte("\x89PNG") }, 422, "invalid_image"},
		"truncated JPEG":       {func(b *uploadBody) { b.image = b.image[:len(b.image)-10] }, 422, "invalid_image"},
		"too many pixels":      {func(b *uploadBody) { b.image = apitest.EncodeJPEG(4097, 1) }, 422, "invalid_image"},
		"large thumbnail":      {func(b *uploadBody) { b.thumbnail = apitest.EncodeJPEG(1, 801) }, 422, "invalid_image"},
		"too many bytes":       {func(b *uploadBody) { b.image = bytes.Repeat([]byte{0}, 10<<20+1) }, 413, "too_large"},
		"no thumbnail":         {func(b *uploadBody) { b.thumbnail = nil }, 422, "invalid_request"},
		"unknown kind":         {func(b *uploadBody) { b.details.Kind = "selfie" }, 422, "invalid_request"},
		"long note":            {func(b *uploadBody) { b.details.Note = strings.Repeat("a", 2001) }, 422, "invalid_request"},
		"NUL in note":          {func(b *uploadBody) { b.details.Note = "a\x00" }, 422, "invalid_request"},
		"other clinic":         {func(b *uploadBody) { b.details.CustomerID = otherClinicCustomerID }, 404, "not_found"},
		"other chart's record": {func(b *uploadBody) { b.details.ProcedureRecordID = &otherCustomerRecordID }, 404, "not_found"},
		"no session on device": {func(b *uploadBody) { b.details.PhotographerID = absentStaffID }, 403, "unknown_photographer"},
	} {
		t.Run(name, func(t *testing.T) {
			body := f.buildUpload()
			testCase.changeBody(&body)

			apitest.RequireError(t, f.sendUpload(f.nurse, body), testCase.expectedStatus, testCase.expectedCode)
			assert.Zero(t, f.countPhotos())
			assert.Empty(t, f.listFiles())
		})
	}
}

func TestUploadReportsAnUnwritableMediaDirectory(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.writeFile("staging") // A file where the store needs a directory.
	body := f.buildUpload()
	body.image = append(body.image, bytes.Repeat([]byte{0}, 4<<20)...)

	apitest.RequireError(t, f.sendUpload(f.nurse, body), http.StatusServiceUnavailable, "storage_unavailable")
	assert.Zero(t, f.countPhotos())
}
