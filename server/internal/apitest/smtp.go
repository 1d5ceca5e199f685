package apitest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"dayward/internal/app"
	"dayward/internal/mail"
)

const (
	mailTimeout     = 20 * time.Second
	mailBufferCount = 100
)

// The only credentials that an SMTPServer accepts. It also accepts mail without any.
const (
	SMTPUsername = "dayward"
	SMTPPassword = "smtp-test-password"
)

// SMTPConnection is the state of the connection that delivered a message.
type SMTPConnection struct {
	IsEncrypted, IsAuthenticated bool
}

// ReceivedMail is a decoded message. To is the envelope's recipient.
type ReceivedMail struct {
	To, Subject, Body string
	Header            netmail.Header
	Connection        SMTPConnection
}

// SMTPServer is a real SMTP listener on loopback.
type SMTPServer struct {
	Config mail.SMTPConfig
	// FailureCount is how many of the next sessions get a temporary failure.
	FailureCount atomic.Int32
	received     chan ReceivedMail
	t            testing.TB
}

// StartSMTPServer listens until the test ends.
func StartSMTPServer(t testing.TB, options ...func(*smtp.Server)) *SMTPServer {
	return ServeSMTP(t, Must(net.Listen("tcp", "127.0.0.1:0")), options...)
}

// ServeSMTP is StartSMTPServer on the caller's loopback listener.
func ServeSMTP(t testing.TB, listener net.Listener, options ...func(*smtp.Server)) *SMTPServer {
	s := &SMTPServer{
		Config:   mail.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "dayward@clinic.example"},
		received: make(chan ReceivedMail, mailBufferCount),
		t:        t,
	}
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := conn.TLSConnectionState()
		return &smtpSession{server: s, connection: SMTPConnection{IsEncrypted: isEncrypted}}, nil
	}))
	for _, option := range options {
		option(server)
	}
	go func() { _ = server.Serve(listener) }() // Returns when the listener closes.
	t.Cleanup(func() { _ = listener.Close() })
	return s
}

// ConfigureSender is the Option that makes a server send its mail here.
func (s *SMTPServer) ConfigureSender(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.MailSender = Must(mail.NewSMTPSender(s.Config))
}

// WaitForMail skips messages until one is addressed to recipient, and returns it.
func (s *SMTPServer) WaitForMail(recipient string) ReceivedMail {
	s.t.Helper()
	timeout := time.After(mailTimeout)
	for {
		select {
		case message := <-s.received:
			if message.To == recipient {
				return message
			}
		case <-timeout:
			require.FailNow(s.t, "no mail received", "recipient %s, timeout %s", recipient, mailTimeout)
		}
	}
}

// CountUnreadMail returns how many received messages WaitForMail has not consumed.
func (s *SMTPServer) CountUnreadMail() int { return len(s.received) }

type smtpSession struct {
	server     *SMTPServer
	connection SMTPConnection
	recipient  string
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != SMTPUsername || password != SMTPPassword {
			return smtp.ErrAuthFailed
		}
		s.connection.IsAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.server.FailureCount.Add(-1) >= 0 {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure"}
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	message := Must(netmail.ReadMessage(data))
	s.server.received <- ReceivedMail{
		To:         s.recipient,
		Subject:    Must(new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))),
		Body:       string(Must(io.ReadAll(quotedprintable.NewReader(message.Body)))),
		Header:     message.Header,
		Connection: s.connection,
	}
	return nil
}

func (*smtpSession) Reset() {}

func (*smtpSession) Logout() error { return nil }
