package mail

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/riverqueue/river"
	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout is below the server's shutdown timeout, which waits for running jobs.
const smtpTimeout = 10 * time.Second

// SMTPConfig is the mail server's address and credentials.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender opens one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender checks config without connecting. Port 465 uses implicit TLS; any other port
// requires STARTTLS, unless the host is loopback.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	authOption := gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover)
	switch {
	case config.Port == gomail.DefaultPortSSL:
		options = append(options, gomail.WithSSL())
	case config.Host == "localhost" || net.ParseIP(config.Host).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without TLS, discovery skips PLAIN and LOGIN, which are all that most relays offer.
		authOption = gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlainNoEnc, gomail.SMTPAuthLoginNoEnc, gomail.SMTPAuthCramMD5)
	}
	if config.Username != "" {
		options = append(options, authOption, gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// SendMessage implements Sender. A malformed recipient address cancels the job.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return err
	}
	if err := email.To(message.To); err != nil {
		return river.JobCancel(err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, email)
}
