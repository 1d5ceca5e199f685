package photos_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/apitest"
	"dayward/internal/objectstore"
	"dayward/internal/photos"
)

func (f fixture) openObjectStore() *objectstore.Store {
	objects := apitest.Must(objectstore.Open(f.Config.MediaDirectory))
	f.t.Cleanup(func() { require.NoError(f.t, objects.Close()) })
	return objects
}

func TestDeletePhotoRemovesRecordAttachmentAndObjects(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	body.details.ProcedureRecordID = new(f.insertProcedureRecord(f.customerID))
	photo := f.storePhoto(body)

	apitest.RequireStatus(t, apitest.Must(f.nurse.DeletePhotoWithResponse(t.Context(), photo.ID)), http.StatusNoContent)

	assert.Zero(t, f.countPhotos())
	assert.Empty(t, apitest.QueryValue[[]string](f.Server, `SELECT attachment_keys FROM procedure_records`))
	assert.Eventually(t, func() bool { return len(f.listFiles()) == 0 }, 20*time.Second, 20*time.Millisecond)
}

func TestDeletePhotoCanBeRepeated(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	photo := f.storePhoto(f.buildUpload())
	apitest.Must(f.nurse.DeletePhotoWithResponse(t.Context(), photo.ID))

	apitest.RequireStatus(t, apitest.Must(f.nurse.DeletePhotoWithResponse(t.Context(), photo.ID)), http.StatusNoContent)
}

func TestDeletePhotoPermissions(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		staffID        string
		photoAge       time.Duration
		expectedStatus int
	}{
		"photographer within 24 hours": {apitest.Nurse, 23 * time.Hour, http.StatusNoContent},
		"photographer after 24 hours":  {apitest.Nurse, 25 * time.Hour, http.StatusForbidden},
		"another coordinator":          {apitest.Coordinator, 0, http.StatusForbidden},
		"clinician at any time":        {apitest.Clinician, 100 * time.Hour, http.StatusNoContent},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			photo := f.storePhoto(f.buildUpload())
			f.Clock.Set(apitest.StartTime.Add(testCase.photoAge))

			response := apitest.Must(f.SignIn(testCase.staffID).DeletePhotoWithResponse(t.Context(), photo.ID))

			apitest.RequireStatus(t, response, testCase.expectedStatus)
		})
	}
}

func TestUploadSchedulesTheCleanUpOfItsKeysInAnHour(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	photo := f.storePhoto(f.buildUpload())

	scheduledAt := apitest.QueryValue[time.Time](f.Server, `
		SELECT scheduled_at FROM river_job WHERE args -> 'keys' ?& $1`, []string{photo.ObjectKey, photo.ThumbKey})
	assert.WithinDuration(t, time.Now().Add(time.Hour), scheduledAt, time.Minute)
}

func TestDeleteObjectsKeepsEveryReferencedKey(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertPhoto("progress", "", "2027-01-11T09:00:00-05:00")
	f.insertProcedureRecord(f.customerID, "desktop/scan.jpg")
	f.Exec(`
		WITH template AS (INSERT INTO consent_templates (clinic_id, title, body_html) VALUES ($1, 'Laser', 'Text') RETURNING id)
		INSERT INTO consent_documents (customer_id, template_id, template_version, procedure_name, witness_staff_id, pdf_key, status, signed_at)
		SELECT $2, id, 1, 'Laser', $3, 'consents/a.pdf', 'signed', now() FROM template`, f.ID, f.customerID, f.nurse.StaffID)
	referencedKeys := []string{"desktop/a.jpg", "desktop/a.small.jpg", "desktop/scan.jpg", "consents/a.pdf"}
	keys := append([]string{"photos/interrupted.jpg"}, referencedKeys...)
	for _, key := range keys {
		f.writeFile(key)
	}
	worker := photos.DeleteObjectsWorker{Pool: f.Pool, Objects: f.openObjectStore()}

	require.NoError(t, worker.Work(t.Context(), &river.Job[photos.DeleteObjectsArgs]{Args: photos.DeleteObjectsArgs{Keys: keys}}))

	assert.ElementsMatch(t, referencedKeys, f.listFiles())
}

func TestCleanStagingDeletesOnlyStagingFilesOlderThanAnHour(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for key, ageMinutes := range map[string]time.Duration{"staging/old": 61, "staging/recent": 59, "consents/old.pdf": 600, "photos/desktop.jpg": 600} {
		require.NoError(t, os.Chtimes(f.writeFile(key), time.Time{}, time.Now().Add(-ageMinutes*time.Minute)))
	}
	worker := photos.CleanStagingWorker{Objects: f.openObjectStore()}

	require.NoError(t, worker.Work(t.Context(), nil))

	assert.ElementsMatch(t, []string{"staging/recent", "consents/old.pdf", "photos/desktop.jpg"}, f.listFiles())
}
