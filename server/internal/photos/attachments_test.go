package photos_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const desktopKey = "desktop/Scan 1.jpg"

// attachDesktopFile returns the ID of a new procedure record whose only attachment is content.
func (f fixture) attachDesktopFile(content []byte) uuid.UUID {
	require.NoError(f.t, os.WriteFile(f.writeFile(desktopKey), content, 0o600))
	return f.insertProcedureRecord(f.customerID, desktopKey)
}

func (f fixture) downloadAttachment(user *apitest.User, recordID uuid.UUID) *api.DownloadProcedureAttachmentResponse {
	return apitest.Must(user.DownloadProcedureAttachmentWithResponse(f.t.Context(), recordID, &api.DownloadProcedureAttachmentParams{Key: desktopKey}))
}

func TestDownloadAttachmentReturnsADesktopImage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	content := apitest.EncodeJPEG(64, 48)

	response := f.downloadAttachment(f.nurse, f.attachDesktopFile(content))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, content, response.Body)
}

func TestDownloadAttachmentIsAudited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	recordID := f.attachDesktopFile(apitest.EncodeJPEG(64, 48))

	f.downloadAttachment(f.nurse, recordID)

	assert.Equal(t, 1, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM audit_log WHERE action = 'read' AND entity_id = $1`, recordID))
}

func TestDownloadAttachmentRefusesWhatTheAppCannotShow(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for name, content := range map[string][]byte{
		"PDF":         []byte("%PDF-1.7"),
		"empty file":  nil,
		"over 10 MiB": append(apitest.EncodeJPEG(64, 48), make([]byte, 10<<20)...),
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, f.downloadAttachment(f.nurse, f.attachDesktopFile(content)), http.StatusUnprocessableEntity, "unsupported_attachment")
		})
	}
}

func TestDownloadAttachmentRequiresTheKeyInTheRecord(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.attachDesktopFile(apitest.EncodeJPEG(64, 48))

	response := f.downloadAttachment(f.nurse, f.insertProcedureRecord(f.customerID))

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}

func TestDownloadAttachmentIsHiddenFromAnotherClinic(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.downloadAttachment(f.CreateClinic().SignIn(apitest.Admin), f.attachDesktopFile(apitest.EncodeJPEG(64, 48)))

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}

func TestUploadKeepsAPhotoWhoseProcedureRecordWasDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	body.details.ProcedureRecordID = new(uuid.New())

	f.storePhoto(body)

	assert.Equal(t, 1, f.countPhotos())
}

func TestUploadAttachesToAProcedureRecordOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	recordID := f.insertProcedureRecord(f.customerID, "desktop/scan.pdf")
	body := f.buildUpload()
	body.details.ProcedureRecordID = &recordID
	f.storePhoto(body)

	photo := f.storePhoto(body)

	assert.Equal(t, []string{"desktop/scan.pdf", photo.ObjectKey}, apitest.QueryValue[[]string](f.Server, `SELECT attachment_keys FROM procedure_records`))
}

func TestAttachmentsSeparatePhotosFromOtherKeys(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	photo := f.storePhoto(f.buildUpload())
	recordID := f.insertProcedureRecord(f.customerID, "desktop/scan.pdf", photo.ObjectKey)

	response := apitest.Must(f.nurse.GetProcedureAttachmentsWithResponse(t.Context(), recordID))

	assert.Equal(t, &api.ProcedureAttachments{Photos: []api.Photo{photo}, OtherKeys: []string{"desktop/scan.pdf"}}, response.JSON200)
}

func TestCoordinatorCannotAttachToAProcedureRecord(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildUpload()
	body.details.ProcedureRecordID = new(f.insertProcedureRecord(f.customerID))
	body.details.PhotographerID = f.SignIn(apitest.Coordinator).StaffID

	apitest.RequireError(t, f.sendUpload(f.nurse, body), http.StatusForbidden, "forbidden")
}
