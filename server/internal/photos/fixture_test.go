package photos_test

import (
	"bytes"
	"encoding/json"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// fixture is a clinic with one customer and a signed-in nurse.
type fixture struct {
	*apitest.Clinic
	t          testing.TB
	nurse      *apitest.User
	customerID uuid.UUID
}

type uploadBody struct {
	details   api.NewPhoto
	image     []byte
	thumbnail []byte
}

func startFixture(t testing.TB) fixture {
	t.Helper()
	clinic := apitest.StartClinic(t)
	return fixture{Clinic: clinic, t: t, nurse: clinic.SignIn(apitest.Nurse), customerID: clinic.InsertCustomer("Mira Holt")}
}

func (f fixture) buildUpload() uploadBody {
	return uploadBody{
		details: api.NewPhoto{
			ID: uuid.New(), CustomerID: f.customerID, PhotographerID: f.nurse.StaffID,
			Kind: api.PhotoKindProgress, BodyArea: "Left cheek", TakenAt: apitest.StartTime,
		},
		image:     apitest.EncodeJPEG(64, 48),
		thumbnail: apitest.EncodeJPEG(16, 12),
	}
}

// encodeForm omits a nil thumbnail.
func (b uploadBody) encodeForm() (contentType string, content *bytes.Buffer) {
	content = &bytes.Buffer{}
	form := multipart.NewWriter(content)
	apitest.MustSucceed(json.NewEncoder(apitest.Must(form.CreateFormField("details"))).Encode(b.details))
	apitest.Must(apitest.Must(form.CreateFormFile("image", "photo.jpg")).Write(b.image))
	if b.thumbnail != nil {
		apitest.Must(apitest.Must(form.CreateFormFile("thumbnail", "photo.jpg")).Write(b.thumbnail))
	}
	apitest.MustSucceed(form.Close())
	return form.FormDataContentType(), content
}

func (f fixture) sendUpload(user *apitest.User, body uploadBody) *api.UploadPhotoResponse {
	contentType, content := body.encodeForm()
	return apitest.Must(user.UploadPhotoWithBodyWithResponse(f.t.Context(), contentType, content))
}

func (f fixture) storePhoto(body uploadBody) api.Photo {
	f.t.Helper()
	response := f.sendUpload(f.nurse, body)
	apitest.RequireStatus(f.t, response, http.StatusCreated)
	return *response.JSON201
}

// insertPhoto adds a row with only the columns that the desktop program knows.
func (f fixture) insertPhoto(kind, bodyArea, takenAt string) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](f.Server, `
		INSERT INTO photos (customer_id, kind, body_area, taken_at, object_key, thumb_key, uploaded_by)
		VALUES ($1, $2, nullif($3, ''), $4, 'desktop/a.jpg', 'desktop/a.small.jpg', $5) RETURNING id`,
		f.customerID, kind, bodyArea, apitest.ParseTime(takenAt), f.nurse.StaffID)
}

func (f fixture) insertProcedureRecord(customerID uuid.UUID, attachmentKeys ...string) uuid.UUID {
	return apitest.QueryValue[uuid.UUID](f.Server, `
		INSERT INTO procedure_records (customer_id, name, performed_by, attachment_keys)
		VALUES ($1, 'Laser toning', $2, coalesce($3::text[], '{}')) RETURNING id`, customerID, f.nurse.StaffID, attachmentKeys)
}

func (f fixture) countPhotos() int {
	return apitest.QueryValue[int](f.Server, `SELECT count(*) FROM photos`)
}

func (f fixture) writeFile(key string) string {
	path := filepath.Join(f.Config.MediaDirectory, key)
	require.NoError(f.t, os.MkdirAll(filepath.Dir(path), 0o700))
	require.NoError(f.t, os.WriteFile(path, []byte("content"), 0o600))
	return path
}

// listFiles returns the key of every file in the media directory.
func (f fixture) listFiles() (keys []string) {
	require.NoError(f.t, fs.WalkDir(os.DirFS(f.Config.MediaDirectory), ".", func(key string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			keys = append(keys, key)
		}
		return err
	}))
	return keys
}
