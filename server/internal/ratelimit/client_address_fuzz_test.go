package ratelimit

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzClientCannotChooseItsAddress(f *testing.F) {
	for _, header := range []string{"", "198.51.100.1", "127.0.0.1, 127.0.0.1", ",,", "[::1]:80", "fe80::1%eth0", "unknown\x00"} {
		f.Add(header)
	}
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	f.Fuzz(func(t *testing.T, clientHeader string) {
		// The proxy appends its peer's address to the header that the client sent.
		request := &http.Request{RemoteAddr: "127.0.0.1:4000", Header: http.Header{"X-Forwarded-For": {clientHeader + ", 203.0.113.7"}}}

		assert.Equal(t, netip.MustParseAddr("203.0.113.7"), resolveClientAddress(request, trustedProxies))
	})
}
