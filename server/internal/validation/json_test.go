package validation

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apierror"
)

const consentIDs = `"id": "7f1c6f0e-3b0a-4c53-9f0e-5d1d2c3b4a59", "customer_id": "7f1c6f0e-3b0a-4c53-9f0e-5d1d2c3b4a59",
	"template_id": "7f1c6f0e-3b0a-4c53-9f0e-5d1d2c3b4a59"`

func decodeConsent(properties string) (api.NewConsent, error) {
	return DecodePart[api.NewConsent]("part", "NewConsent", []byte(`{`+consentIDs+`,`+properties+`}`))
}

func TestRepeatedKeyKeepsOnlyTheValidatedObject(t *testing.T) {
	t.Parallel()

	consent, err := decodeConsent(`"procedure_name": "Peel", "latin_spellings": {"customer": ""}, "latin_spellings": {}`)

	require.NoError(t, err)
	assert.Nil(t, consent.LatinSpellings.Customer)
}

func TestKeyThatFoldsToAPropertyIsRefused(t *testing.T) {
	t.Parallel()

	_, err := decodeConsent(`"procedure_name": "Peel", "latin_spellings": {"cu\u017ftomer": ""}`)

	assert.Equal(t, errInvalidKey, err)
}

func TestRequiredTextOfUnicodeSpacesIsRefused(t *testing.T) {
	t.Parallel()

	_, err := decodeConsent(`"procedure_name": "\u00a0\u3000", "latin_spellings": {}`)

	assert.Equal(t, apierror.NewInvalidFields(map[string]string{"procedure_name": "pattern"}), err)
}

func TestNULErrorNamesItsField(t *testing.T) {
	t.Parallel()

	_, err := decodeConsent(`"procedure_name": "Peel", "latin_spellings": {"customer": "Mira\u0000"}`)

	assert.Equal(t, apierror.NewInvalidFields(map[string]string{"latin_spellings.customer": "format"}), err)
}

func FuzzDecodedPartSatisfiesItsSchema(f *testing.F) {
	const valid = `{"kind": "progress", "body_area": "Cheek", "note": "", "taken_at": "2027-01-12T10:42:00-05:00"}`
	for _, content := range []string{
		valid, valid + valid, "null", `{"kind": []}`, strings.Replace(valid, "2027", "0000", 1),
		strings.Replace(valid, "}", `, "KIND": "other"}`, 1), strings.Replace(valid, "Cheek", "\\ud800\xff", 1),
	} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		details, err := DecodePart[api.PhotoDetails]("part", "PhotoDetails", content)
		if err != nil {
			require.Equal(t, http.StatusUnprocessableEntity, apierror.Classify(err).Status)
			return
		}

		encoded, err := json.Marshal(details)
		require.NoError(t, err)
		_, err = DecodePart[api.PhotoDetails]("part", "PhotoDetails", encoded)
		assert.NoError(t, err)
	})
}
