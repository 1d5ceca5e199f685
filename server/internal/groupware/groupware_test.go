package groupware_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/groupware"
)

func authenticateAgainst(t *testing.T, handler http.HandlerFunc) (groupware.Account, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	return groupware.HTTPClient{URL: server.URL, APIKey: "key"}.Authenticate(t.Context(), "dana", "secret")
}

func TestAuthenticateFollowsContract(t *testing.T) {
	account, err := authenticateAgainst(t, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		assert.JSONEq(t, `{"staff_id": "dana", "password": "secret"}`, string(body))
		assert.Equal(t, "Bearer key", r.Header.Get("Authorization"))
		_, _ = io.WriteString(w, `{"subject": "u-1", "staff_id": "dana", "display_name": "Dana Okafor"}`)
	})

	require.NoError(t, err)
	assert.Equal(t, groupware.Account{Subject: "u-1", StaffID: "dana", DisplayName: "Dana Okafor"}, account)
}

func TestAuthenticateMaps401ToInvalidCredentials(t *testing.T) {
	_, err := authenticateAgainst(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusUnauthorized) })

	assert.ErrorIs(t, err, groupware.ErrInvalidCredentials)
}

func TestAuthenticateRejectsAccountWithoutSubject(t *testing.T) {
	_, err := authenticateAgainst(t, func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, `{}`) })

	assert.ErrorContains(t, err, "lacks subject")
}

func TestAuthenticateDoesNotFollowRedirect(t *testing.T) {
	_, err := authenticateAgainst(t, func(w http.ResponseWriter, r *http.Request) {
		http.Redirect(w, r, "/elsewhere", http.StatusTemporaryRedirect)
	})

	assert.ErrorContains(t, err, "status 307")
}
