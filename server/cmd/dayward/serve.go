package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"dayward/internal/app"
	"dayward/internal/groupware"
	"dayward/internal/mail"
)

// dependencyConfig configures the production implementations of app.Dependencies.
type dependencyConfig struct {
	ListenAddress   string  `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	GroupwareURL    url.URL `env:"GROUPWARE_URL,notEmpty"`
	GroupwareAPIKey string  `env:"GROUPWARE_API_KEY,notEmpty"`
	SMTP            mail.SMTPConfig
}

func runServer(ctx context.Context) error {
	config, configErr := app.ParseConfig()
	settings, settingsErr := env.ParseAs[dependencyConfig]()
	if err := errors.Join(configErr, settingsErr); err != nil {
		return err
	}
	isLoopback := settings.GroupwareURL.Hostname() == "localhost" || net.ParseIP(settings.GroupwareURL.Hostname()).IsLoopback()
	if settings.GroupwareURL.Scheme != "https" && !isLoopback {
		return errors.New("GROUPWARE_URL receives passwords, so it must be an https or loopback URL")
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return app.Run(ctx, config, app.Dependencies{
		Listener:   listener,
		Groupware:  groupware.HTTPClient{URL: settings.GroupwareURL.String(), APIKey: settings.GroupwareAPIKey},
		MailSender: mailSender,
		Now:        time.Now,
		Logger:     slog.New(slog.NewJSONHandler(os.Stderr, nil)),
	})
}
