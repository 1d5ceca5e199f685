package consents_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestDraftFillsPlaceholdersLiterally(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.Equal(t, "Mira <b>& Holt agrees to Laser toning.", f.startDraft().Snapshot.Blocks[0].Text)
}

func TestDraftKeepsNameAndLatinSpelling(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Exec(`UPDATE customers SET name = 'ليلى'`)
	body := f.buildNewConsent()
	body.LatinSpellings.Customer = new("Layla")

	snapshot := apitest.Must(f.user.StartConsentWithResponse(t.Context(), body)).JSON201.Snapshot

	assert.Equal(t, "ليلى", snapshot.CustomerName)
	assert.Equal(t, "Layla agrees to Laser toning.", snapshot.Blocks[0].Text)
}

func TestDraftRetryReturnsStoredRow(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := f.buildNewConsent()
	first := apitest.Must(f.user.StartConsentWithResponse(t.Context(), body))

	retry := apitest.Must(f.user.StartConsentWithResponse(t.Context(), body))

	apitest.RequireStatus(t, retry, http.StatusCreated)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestDraftIsNotListed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.startDraft()

	assert.Empty(t, f.listDocuments())
}

func TestDraftRequiresActiveTemplate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Exec(`UPDATE consent_templates SET active = false`)

	response := apitest.Must(f.user.StartConsentWithResponse(t.Context(), f.buildNewConsent()))

	apitest.RequireError(t, response, http.StatusConflict, "template_inactive")
}

func TestDraftRequiresReadableTemplate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.storeUnreadableBody()

	response := apitest.Must(f.user.StartConsentWithResponse(t.Context(), f.buildNewConsent()))

	apitest.RequireError(t, response, http.StatusConflict, "template_unreadable")
}

func TestDraftRejectsAnotherClinicsCustomer(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.customerID = f.CreateClinic().InsertCustomer("Noah Webb")

	response := apitest.Must(f.user.StartConsentWithResponse(t.Context(), f.buildNewConsent()))

	apitest.RequireError(t, response, http.StatusNotFound, "not_found")
}

func TestTemplateEditDuringSigningLeavesSnapshot(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	draft := f.startDraft()
	f.Exec(`UPDATE consent_templates SET title = 'New', body_html = 'New', required_checks = '{A,B,C}'`)

	apitest.RequireStatus(t, f.uploadPDF(draft.ID, buildSignature(), samplePDF), http.StatusOK)

	record := apitest.Must(f.user.GetConsentWithResponse(t.Context(), draft.ID)).JSON200
	assert.Equal(t, draft.Snapshot, *record.Snapshot)
}

func TestUploadRejectsInvalidSignature(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	draft := f.startDraft()
	for name, testCase := range map[string]struct {
		mutate       func(*api.ConsentSignature)
		expectedCode string
	}{
		"one check of two":  {func(s *api.ConsentSignature) { s.CheckedItems = []int{0} }, "checks_missing"},
		"one check twice":   {func(s *api.ConsentSignature) { s.CheckedItems = []int{0, 0} }, "checks_missing"},
		"cleared signature": {func(s *api.ConsentSignature) { s.Strokes = [][][]int{} }, "signature_missing"},
		"single dot":        {func(s *api.ConsentSignature) { s.Strokes = [][][]int{{{5, 5}, {7, 6}}} }, "signature_missing"},
		"distant dots":      {func(s *api.ConsentSignature) { s.Strokes = [][][]int{{{5, 5}}, {{900, 600}}} }, "signature_missing"},
		"point off canvas":  {func(s *api.ConsentSignature) { s.Strokes = [][][]int{{{5, 5}, {5000, 5}}} }, "invalid_request"},
		"backdated":         {func(s *api.ConsentSignature) { s.SignedAt = s.SignedAt.Add(-time.Hour) }, "signed_at_out_of_range"},
		"postdated":         {func(s *api.ConsentSignature) { s.SignedAt = s.SignedAt.Add(time.Hour) }, "signed_at_out_of_range"},
	} {
		t.Run(name, func(t *testing.T) {
			signature := buildSignature()
			testCase.mutate(&signature)

			apitest.RequireError(t, f.uploadPDF(draft.ID, signature, samplePDF), http.StatusUnprocessableEntity, testCase.expectedCode)
		})
	}
}

func TestUploadRejectsTruncatedPDF(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.uploadPDF(f.startDraft().ID, buildSignature(), "%PDF-1.7\nsam")

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_pdf")
}

func TestUploadRejectsOversizedPDF(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.uploadPDF(f.startDraft().ID, buildSignature(), strings.Repeat("x", 10<<20))

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, "too_large")
}

func TestUploadRequiresTheDraftsDevice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	draft := f.startDraft()
	f.Exec(`UPDATE consent_documents SET device_id = gen_random_uuid()`)

	apitest.RequireError(t, f.uploadPDF(draft.ID, buildSignature(), samplePDF), http.StatusNotFound, "not_found")
}

func TestStorageFailureLeavesDraftUntilRetry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	draft := f.startDraft()
	blockingFile := filepath.Join(f.Config.MediaDirectory, "consents")
	require.NoError(t, os.WriteFile(blockingFile, nil, 0o600))

	apitest.RequireError(t, f.uploadPDF(draft.ID, buildSignature(), samplePDF), http.StatusServiceUnavailable, "storage_unavailable")
	require.Empty(t, f.listDocuments())
	require.NoError(t, os.Remove(blockingFile))
	apitest.RequireStatus(t, f.uploadPDF(draft.ID, buildSignature(), samplePDF), http.StatusOK)

	assert.Len(t, f.listDocuments(), 1)
}

func TestUploadRetryReturnsTheSameDocument(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	document := f.signDocument()

	retry := f.uploadPDF(document.ID, buildSignature(), samplePDF)

	assert.Equal(t, document, retry.JSON200)
}

func TestUploadCannotReplaceSignedPDF(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.uploadPDF(f.signDocument().ID, buildSignature(), "%PDF-1.7\nother\n%%EOF")

	apitest.RequireError(t, response, http.StatusConflict, "already_signed")
}
