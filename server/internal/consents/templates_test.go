package consents_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func buildNewTemplate() api.NewConsentTemplate {
	return api.NewConsentTemplate{ID: uuid.New(), Title: "Peel", RequiredChecks: []string{"Read"}, Blocks: []api.ConsentBlock{
		{Kind: api.ConsentBlockKindHeading, Text: "Risks"},
		{Kind: api.ConsentBlockKindParagraph, Text: "If a<b & <script>", Bold: true},
		{Kind: api.ConsentBlockKindListItem, Text: "Redness"},
		{Kind: api.ConsentBlockKindListItem, Text: "No scars", Spans: []api.ConsentSpan{{Text: "No", Strikethrough: true}, {Text: " scars"}}},
	}}
}

func TestCreateTemplateReturnsItsBlocks(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := buildNewTemplate()

	response := apitest.Must(f.SignIn(apitest.Admin).CreateConsentTemplateWithResponse(t.Context(), body))

	apitest.RequireStatus(t, response, http.StatusCreated)
	assert.Equal(t, body.Blocks, response.JSON201.Blocks)
}

func TestCreateTemplateRejectsSpansThatDifferFromText(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	body := buildNewTemplate()
	body.Blocks[0].Spans = []api.ConsentSpan{{Text: "Benefits"}}

	response := apitest.Must(f.SignIn(apitest.Admin).CreateConsentTemplateWithResponse(t.Context(), body))

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, "invalid_request")
}

func TestCreateTemplateRetryReturnsStoredRow(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	admin, body := f.SignIn(apitest.Admin), buildNewTemplate()
	first := apitest.Must(admin.CreateConsentTemplateWithResponse(t.Context(), body))

	retry := apitest.Must(admin.CreateConsentTemplateWithResponse(t.Context(), body))

	apitest.RequireStatus(t, retry, http.StatusCreated)
	assert.Equal(t, first.JSON201, retry.JSON201)
}

func TestCreateTemplateRequiresAdministrator(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.user.CreateConsentTemplateWithResponse(t.Context(), buildNewTemplate()))

	apitest.RequireError(t, response, http.StatusForbidden, "forbidden")
}

func TestUpdateTemplateIncrementsVersion(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.SignIn(apitest.Admin).UpdateConsentTemplateWithResponse(t.Context(), f.templateID,
		&api.UpdateConsentTemplateParams{IfUnmodifiedSince: f.getTemplate().UpdatedAt},
		api.ConsentTemplateDetails{Title: "Peel", Blocks: buildNewTemplate().Blocks, RequiredChecks: []string{}}))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, 2, response.JSON200.Version)
}

func TestDesktopContentChangeIncrementsVersion(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.Exec(`UPDATE consent_templates SET required_checks = '{Read,NULL}', version = 1`)

	assert.Equal(t, 2, f.getTemplate().Version)
}

func TestDeactivationKeepsVersion(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.SignIn(apitest.Admin).SetConsentTemplateActiveWithResponse(t.Context(), f.templateID,
		&api.SetConsentTemplateActiveParams{IfUnmodifiedSince: f.getTemplate().UpdatedAt},
		api.SetConsentTemplateActiveJSONRequestBody{Active: false}))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.False(t, response.JSON200.Active)
	assert.Equal(t, 1, response.JSON200.Version)
}

func TestUnreadableTemplateIsFlaggedAndHasNoBlocks(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.storeUnreadableBody()

	template := f.getTemplate()

	assert.True(t, template.Unreadable)
	assert.Empty(t, template.Blocks)
}

func TestListTemplatesHidesOtherClinics(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := apitest.Must(f.CreateClinic().SignIn(apitest.Nurse).ListConsentTemplatesWithResponse(t.Context()))

	assert.Empty(t, *response.JSON200)
}
