package ratelimit_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"dayward/internal/ratelimit"
)

func TestClientAddressTrustsOnlyProxies(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	for name, test := range map[string]struct{ remoteAddress, forwardedFor, expected string }{
		"direct connection":           {"192.0.2.1:1000", "", "192.0.2.1"},
		"header of an untrusted peer": {"192.0.2.1:1000", "198.51.100.7", "192.0.2.1"},
		"trusted proxy":               {"127.0.0.1:1000", "198.51.100.7", "198.51.100.7"},
		"entry that the client wrote": {"127.0.0.1:1000", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		"entry with a port":           {"127.0.0.1:1000", "198.51.100.7:4000", "198.51.100.7"},
		"malformed entry":             {"127.0.0.1:1000", "unknown", "127.0.0.1"},
		"IPv6 subnet":                 {"[2001:db8::1234]:1000", "", "2001:db8::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodGet, "/", nil)
			request.RemoteAddr = test.remoteAddress
			request.Header.Set("X-Forwarded-For", test.forwardedFor)
			var actual string
			handler := http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { actual = ratelimit.GetClientAddress(r.Context()) })

			ratelimit.WithClientAddress(handler, trustedProxies).ServeHTTP(httptest.NewRecorder(), request)

			assert.Equal(t, test.expected, actual)
		})
	}
}
