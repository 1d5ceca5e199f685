package consents_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const samplePDF = "%PDF-1.7\nsample\n%%EOF"

// fixture is a clinic with one customer, one template that has two checks, and a signed-in clinician.
type fixture struct {
	*apitest.Clinic
	t          *testing.T
	user       *apitest.User
	customerID uuid.UUID
	templateID uuid.UUID
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	clinic := apitest.StartClinic(t)
	return &fixture{
		Clinic: clinic, t: t, user: clinic.SignIn(apitest.Clinician), customerID: clinic.InsertCustomer("Mira <b>& Holt"),
		templateID: apitest.QueryValue[uuid.UUID](clinic.Server, `
			INSERT INTO consent_templates (clinic_id, title, body_html, required_checks)
			VALUES ($1, 'Laser consent', '<p>[Customer name] agrees to [Procedure].</p>', '{Read,Understood}') RETURNING id`, clinic.ID),
	}
}

func (f *fixture) buildNewConsent() api.NewConsent {
	return api.NewConsent{ID: uuid.New(), CustomerID: f.customerID, TemplateID: f.templateID, ProcedureName: "Laser toning"}
}

func (f *fixture) startDraft() *api.ConsentDraft {
	response := apitest.Must(f.user.StartConsentWithResponse(f.t.Context(), f.buildNewConsent()))
	apitest.RequireStatus(f.t, response, http.StatusCreated)
	return response.JSON201
}

func buildSignature() api.ConsentSignature {
	return api.ConsentSignature{
		SignedAt: apitest.StartTime, CheckedItems: []int{1, 0}, Strokes: api.SignatureStrokes{{{100, 300}, {400, 350}}},
	}
}

func (f *fixture) uploadPDF(id uuid.UUID, signature api.ConsentSignature, pdf string) *api.UploadConsentPdfResponse {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(f.t, writer.WriteField("signature", string(apitest.Must(json.Marshal(signature)))))
	require.NoError(f.t, writer.WriteField("pdf", pdf))
	require.NoError(f.t, writer.Close())
	return apitest.Must(f.user.UploadConsentPdfWithBodyWithResponse(f.t.Context(), id, writer.FormDataContentType(), &body))
}

func (f *fixture) signDocument() *api.ConsentSummary {
	response := f.uploadPDF(f.startDraft().ID, buildSignature(), samplePDF)
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return response.JSON200
}

func (f *fixture) listDocuments() []api.ConsentSummary {
	response := apitest.Must(f.user.ListConsentDocumentsWithResponse(f.t.Context(), f.customerID, nil))
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return response.JSON200.Items
}

func (f *fixture) voidDocument(user *apitest.User, document *api.ConsentSummary, reason string) *api.VoidConsentResponse {
	return apitest.Must(user.VoidConsentWithResponse(f.t.Context(), document.ID,
		&api.VoidConsentParams{IfUnmodifiedSince: document.UpdatedAt}, api.VoidConsentJSONRequestBody{Reason: reason}))
}

func (f *fixture) storeUnreadableBody() {
	f.Exec(`UPDATE consent_templates SET body_html = repeat('<div>', 600) || 'I <s>do not</s> agree.'`)
}

func (f *fixture) getTemplate() *api.ConsentTemplate {
	return apitest.Must(f.user.GetConsentTemplateWithResponse(f.t.Context(), f.templateID)).JSON200
}
