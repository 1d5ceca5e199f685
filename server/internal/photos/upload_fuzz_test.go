package photos_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/apitest"
)

func FuzzUploadStoresOrRefusesAnyImage(f *testing.F) {
	valid := apitest.EncodeJPEG(8, 8)
	for _, content := range [][]byte{valid, valid[:len(valid)/2], []byte("\xff\xd8\xff\xd9"), []byte("\r\n--"), {}} {
		f.Add(content)
	}
	clinic := startFixture(f)
	f.Fuzz(func(t *testing.T, content []byte) {
		body := clinic.buildUpload()
		body.image = content
		contentType, form := body.encodeForm()

		response := apitest.Must(clinic.nurse.UploadPhotoWithBodyWithResponse(t.Context(), contentType, form))

		assert.Contains(t, []int{http.StatusCreated, http.StatusUnprocessableEntity}, response.StatusCode(), string(response.Body))
	})
}
