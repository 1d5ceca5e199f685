package customers_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const maxQueryLength = 100

// The query is parsed partly in SQL, so the target is the whole operation.
func FuzzSearchAcceptsAnyText(f *testing.F) {
	for _, query := range []string{"kim 4417", "+1 (555) 010-0", `%_\`, "'; --", "^a", "김 ﷺ ½", "\u0301\u200b", "\U0010ffff", "a\u1680\u0085b"} {
		f.Add(query)
	}
	clinic := apitest.StartClinic(f)
	clinic.InsertCustomer("Mira Holt")
	user := clinic.SignIn(apitest.Nurse)
	f.Fuzz(func(t *testing.T, query string) {
		if !utf8.ValidString(query) || strings.ContainsRune(query, 0) || len(query) > maxQueryLength {
			t.Skip("the API rejects this text")
		}

		response := apitest.Must(user.SearchCustomersWithResponse(t.Context(), &api.SearchCustomersParams{Q: &query}))

		apitest.RequireStatus(t, response, http.StatusOK)
	})
}
