package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"dayward/internal/apitest"
	"dayward/internal/mail"
)

// remoteHost is a name in httptest's certificate. newRemoteSender never resolves it.
const remoteHost = "example.com"

var sampleMessage = mail.Message{To: adminAddress, Content: mail.Content{Subject: "Subject", Body: "Text"}}

// getTLSConfigs returns a server configuration with httptest's certificate, and a client one that trusts it.
func getTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, &tls.Config{RootCAs: roots, ServerName: remoteHost}
}

func startSTARTTLSServer(t *testing.T) (smtpServer *apitest.SMTPServer, trustOption gomail.Option) {
	serverConfig, clientConfig := getTLSConfigs()
	return apitest.StartSMTPServer(t, func(server *smtp.Server) { server.TLSConfig = serverConfig }), gomail.WithTLSConfig(clientConfig)
}

func allowAuthWithoutTLS(server *smtp.Server) { server.AllowInsecureAuth = true }

func addCredentials(config mail.SMTPConfig) mail.SMTPConfig {
	config.Username, config.Password = apitest.SMTPUsername, apitest.SMTPPassword
	return config
}

func newSender(t *testing.T, config mail.SMTPConfig, options ...gomail.Option) *mail.SMTPSender {
	sender := apitest.Must(mail.NewSMTPSender(config))
	for _, option := range options {
		require.NoError(t, sender.ApplyClientOption(option))
	}
	return sender
}

// newRemoteSender returns a sender that is configured for remoteHost, and connects to config's loopback address.
func newRemoteSender(t *testing.T, config mail.SMTPConfig, options ...gomail.Option) *mail.SMTPSender {
	loopbackAddress := net.JoinHostPort(config.Host, strconv.Itoa(config.Port))
	dialLoopback := func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, loopbackAddress)
	}
	config.Host = remoteHost
	return newSender(t, config, append(options, gomail.WithDialContextFunc(dialLoopback))...)
}

func TestSenderAuthenticatesAfterSTARTTLS(t *testing.T) {
	t.Parallel()
	smtpServer, trustOption := startSTARTTLSServer(t)

	require.NoError(t, newRemoteSender(t, addCredentials(smtpServer.Config), trustOption).SendMessage(t.Context(), sampleMessage))

	assert.Equal(t, apitest.SMTPConnection{IsEncrypted: true, IsAuthenticated: true}, smtpServer.WaitForMail(adminAddress).Connection)
}

func TestSenderReportsWrongPassword(t *testing.T) {
	t.Parallel()
	smtpServer, trustOption := startSTARTTLSServer(t)
	config := addCredentials(smtpServer.Config)
	config.Password = "wrong"

	err := newRemoteSender(t, config, trustOption).SendMessage(t.Context(), sampleMessage)

	assert.ErrorContains(t, err, "SMTP AUTH failed: 535")
}

func TestSenderRefusesUntrustedCertificate(t *testing.T) {
	t.Parallel()
	smtpServer, _ := startSTARTTLSServer(t)

	err := newRemoteSender(t, addCredentials(smtpServer.Config)).SendMessage(t.Context(), sampleMessage)

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestSenderRefusesRemoteHostWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	smtpServer := apitest.StartSMTPServer(t, allowAuthWithoutTLS)

	err := newRemoteSender(t, addCredentials(smtpServer.Config)).SendMessage(t.Context(), sampleMessage)

	assert.ErrorContains(t, err, "does not support STARTTLS")
}

func TestSenderUsesImplicitTLSOnPort465(t *testing.T) {
	t.Parallel()
	serverConfig, clientConfig := getTLSConfigs()
	smtpServer := apitest.ServeSMTP(t, apitest.Must(tls.Listen("tcp", "127.0.0.1:0", serverConfig)))
	config := addCredentials(smtpServer.Config)
	config.Port = 465
	// Listening on port 465 requires privileges.
	sender := newSender(t, config, gomail.WithPort(smtpServer.Config.Port), gomail.WithTLSConfig(clientConfig))

	require.NoError(t, sender.SendMessage(t.Context(), sampleMessage))

	assert.Equal(t, apitest.SMTPConnection{IsEncrypted: true, IsAuthenticated: true}, smtpServer.WaitForMail(adminAddress).Connection)
}

func TestSenderAuthenticatesToLoopbackWithoutTLS(t *testing.T) {
	t.Parallel()
	smtpServer := apitest.StartSMTPServer(t, allowAuthWithoutTLS)

	require.NoError(t, newSender(t, addCredentials(smtpServer.Config)).SendMessage(t.Context(), sampleMessage))

	assert.Equal(t, apitest.SMTPConnection{IsAuthenticated: true}, smtpServer.WaitForMail(adminAddress).Connection)
}

func TestMalformedRecipientCancelsTheJob(t *testing.T) {
	t.Parallel()

	err := newSender(t, apitest.StartSMTPServer(t).Config).SendMessage(t.Context(), mail.Message{To: "not an address"})

	assert.ErrorAs(t, err, new(*river.JobCancelError))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	smtpServer := apitest.StartSMTPServer(t)
	message := sampleMessage
	message.Subject = "Zoé\r\nBcc: other@clinic.example"

	require.NoError(t, newSender(t, smtpServer.Config).SendMessage(t.Context(), message))

	assert.Empty(t, smtpServer.WaitForMail(adminAddress).Header.Get("Bcc"))
}

func TestNewSMTPSenderRejectsMalformedFromAddress(t *testing.T) {
	t.Parallel()

	_, err := mail.NewSMTPSender(mail.SMTPConfig{Host: "localhost", Port: 587, From: "not an address"})

	assert.ErrorContains(t, err, "MAIL_FROM")
}
