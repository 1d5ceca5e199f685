package app

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Config is the server's configuration. docs/deployment.md describes each variable.
type Config struct {
	DatabaseURL       string `env:"DATABASE_URL,notEmpty"`
	TokenSecret       string `env:"TOKEN_SECRET,notEmpty"`
	MediaDirectory    string `env:"MEDIA_DIRECTORY,notEmpty"`
	DefaultClinicCode string `env:"DEFAULT_CLINIC_CODE"`
	// TrustedProxies are the reverse proxies whose X-Forwarded-For names the client.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES" envDefault:"127.0.0.0/8,::1/128"`
}

// ParseConfig reads and checks the configuration in the environment.
func ParseConfig() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.TokenSecret) < minTokenSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET has %d characters; the minimum is %d", len(config.TokenSecret), minTokenSecretLength)
	}
	return config, nil
}
