package consents_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestGetConsentReturnsStrokes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.user.GetConsentWithResponse(t.Context(), f.signDocument().ID))

	assert.Equal(t, buildSignature().Strokes, response.JSON200.Signature.Strokes)
}

func TestGetConsentLoadsDesktopDocument(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	id := apitest.QueryValue[uuid.UUID](f.Server, `
			INSERT INTO consent_documents (customer_id, template_id, template_version, procedure_name, signed_at, witness_staff_id, pdf_key, status)
			VALUES ($1, $2, 1, 'Peel', now(), $3, 'desktop/1.pdf', 'signed') RETURNING id`, f.customerID, f.templateID, f.user.StaffID)

	response := apitest.Must(f.user.GetConsentWithResponse(t.Context(), id))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, "Laser consent", response.JSON200.Summary.Title)
	assert.Nil(t, response.JSON200.Snapshot)
}

func TestDownloadReturnsUploadedBytes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.user.DownloadConsentPdfWithResponse(t.Context(), f.signDocument().ID))

	assert.Equal(t, samplePDF, string(response.Body))
}

func TestDownloadIsAudited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	apitest.Must(f.user.DownloadConsentPdfWithResponse(t.Context(), f.signDocument().ID))

	assert.Equal(t, f.user.StaffID, apitest.QueryValue[uuid.UUID](f.Server, `SELECT staff_id FROM audit_log WHERE action = 'export'`))
}

func TestDownloadRefusesAlteredFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	document := f.signDocument()
	key := apitest.QueryValue[string](f.Server, `SELECT pdf_key FROM consent_documents`)
	require.NoError(t, os.WriteFile(filepath.Join(f.Config.MediaDirectory, key), []byte("altered"), 0o600))

	response := apitest.Must(f.user.DownloadConsentPdfWithResponse(t.Context(), document.ID))

	apitest.RequireError(t, response, http.StatusInternalServerError, "pdf_damaged")
}

func TestAnotherClinicCannotReadDocuments(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	document := f.signDocument()
	outsider := f.CreateClinic().SignIn(apitest.Admin)

	for _, response := range []apitest.Response{
		apitest.Must(outsider.GetConsentWithResponse(t.Context(), document.ID)),
		apitest.Must(outsider.DownloadConsentPdfWithResponse(t.Context(), document.ID)),
		apitest.Must(outsider.ListConsentDocumentsWithResponse(t.Context(), f.customerID, nil)),
	} {
		apitest.RequireError(t, response, http.StatusNotFound, "not_found")
	}
}

func TestSQLCannotChangeSignedDocument(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.signDocument()

	for _, statement := range []string{
		`UPDATE consent_documents SET procedure_name = 'Other'`,
		`UPDATE consent_documents SET status = 'draft'`,
		`UPDATE consent_documents SET status = 'voided'`,
		`UPDATE consent_documents SET status = 'voided', void_reason = 'Error', pdf_key = 'other'`,
		`DELETE FROM consent_documents`,
		`TRUNCATE consent_documents`,
	} {
		_, err := f.Pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "can only be voided", statement)
	}
}

func TestSQLCannotRestoreVoidedDocument(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.voidDocument(f.user, f.signDocument(), "Wrong procedure")

	_, err := f.Pool.Exec(t.Context(), `UPDATE consent_documents SET status = 'signed'`)

	assert.ErrorContains(t, err, "can only be voided")
}

func TestVoidedDocumentStaysListed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	apitest.RequireStatus(t, f.voidDocument(f.user, f.signDocument(), "Wrong procedure"), http.StatusOK)

	document := f.listDocuments()[0]
	assert.Equal(t, api.ConsentSummaryStatusVoided, document.Status)
	assert.Equal(t, "Wrong procedure", *document.VoidReason)
}

func TestVoidRequiresReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	apitest.RequireError(t, f.voidDocument(f.user, f.signDocument(), " "), http.StatusUnprocessableEntity, "invalid_request")
}

func TestVoidRequiresPermission(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	apitest.RequireError(t, f.voidDocument(f.SignIn(apitest.Nurse), f.signDocument(), "Error"), http.StatusForbidden, "forbidden")
}
