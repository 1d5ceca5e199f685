package ratelimit

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubnetBits is the prefix length that one subscriber controls.
const ipv6SubnetBits = 64

type clientAddressKey struct{}

// WithClientAddress puts each request's client address in its context, for GetClientAddress.
func WithClientAddress(next http.Handler, trustedProxies []netip.Prefix) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		address := resolveClientAddress(r, trustedProxies)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientAddressKey{}, address)))
	})
}

// GetClientAddress returns the client's IPv4 address or IPv6 subnet, as a limiter key.
func GetClientAddress(ctx context.Context) string {
	address := ctx.Value(clientAddressKey{}).(netip.Addr)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
	}
	return address.String()
}

// resolveClientAddress reads X-Forwarded-For from the right for as long as a trusted proxy wrote
// the entry. The client chooses the entries before that.
func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	address := parseAddress(r.RemoteAddr)
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		forwardedAddress := parseAddress(strings.TrimSpace(entry))
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		if !isTrusted || !forwardedAddress.IsValid() {
			break
		}
		address = forwardedAddress
	}
	return address
}

// parseAddress accepts an address with or without a port. Invalid text gives the zero Addr.
func parseAddress(text string) netip.Addr {
	if addressPort, err := netip.ParseAddrPort(text); err == nil {
		return addressPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
