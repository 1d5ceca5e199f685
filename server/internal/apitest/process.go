package apitest

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dayward/dev/fakes"
	"dayward/internal/app"
	"dayward/internal/groupware"
)

// Binary is the production binary and the environment that it runs in.
type Binary struct {
	Path   string
	Env    []string
	SMTP   *SMTPServer
	config app.Config
	t      testing.TB
}

// Process is a running `dayward serve`.
type Process struct {
	*exec.Cmd
	URL string
}

// BuildBinary is CompileBinary followed by ConfigureBinary.
func BuildBinary(t testing.TB, databaseURL string) *Binary {
	t.Helper()
	path, err := CompileBinary(t.TempDir())
	require.NoError(t, err)
	return ConfigureBinary(t, path, databaseURL)
}

// CompileBinary builds cmd/dayward into directory, and returns its path.
func CompileBinary(directory string) (string, error) {
	path := filepath.Join(directory, "dayward")
	if output, err := exec.Command("go", "build", "-o", path, "dayward/cmd/dayward").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/dayward: %w: %s", err, output)
	}
	return path, nil
}

// ConfigureBinary gives the binary at path databaseURL, a temporary media directory, an SMTP server
// and a loopback groupware that accepts the test logins.
func ConfigureBinary(t testing.TB, path, databaseURL string) *Binary {
	t.Helper()
	groupwareServer := httptest.NewServer(http.HandlerFunc(serveFakeGroupware))
	t.Cleanup(groupwareServer.Close)
	smtpServer := StartSMTPServer(t)
	smtpConfig := smtpServer.Config
	config := app.Config{DatabaseURL: databaseURL, TokenSecret: strings.Repeat("s", 32), MediaDirectory: t.TempDir()}
	return &Binary{Path: path, SMTP: smtpServer, config: config, t: t, Env: []string{
		"DATABASE_URL=" + config.DatabaseURL,
		"TOKEN_SECRET=" + config.TokenSecret,
		"MEDIA_DIRECTORY=" + config.MediaDirectory,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"GROUPWARE_URL=" + groupwareServer.URL,
		"GROUPWARE_API_KEY=test",
		"SMTP_HOST=" + smtpConfig.Host,
		"SMTP_PORT=" + strconv.Itoa(smtpConfig.Port),
		"MAIL_FROM=" + smtpConfig.From,
	}}
}

// NewCommand returns a command that runs the binary with args.
func (b *Binary) NewCommand(args ...string) *exec.Cmd {
	command := exec.CommandContext(b.t.Context(), b.Path, args...)
	command.Env = append(command.Environ(), b.Env...)
	command.Dir = filepath.Dir(b.Path)
	return command
}

// StartProcess runs the server until the test ends, and returns once it has logged its URL.
func (b *Binary) StartProcess() *Process {
	b.t.Helper()
	command := b.NewCommand("serve")
	logLines := bufio.NewScanner(Must(command.StderrPipe()))
	require.NoError(b.t, command.Start())
	b.t.Cleanup(func() { _ = command.Wait() }) // The test's context has killed the process.

	var entry struct{ URL string }
	for entry.URL == "" {
		require.True(b.t, logLines.Scan(), "the server exited during start-up")
		require.NoError(b.t, json.Unmarshal(logLines.Bytes(), &entry), logLines.Text())
	}
	go func() {
		// A full pipe would block the server's logger.
		for logLines.Scan() {
			continue
		}
	}()
	return &Process{Cmd: command, URL: entry.URL}
}

// ConnectToProcess returns the Server through which a test calls process. It has no Clock or Groupware.
func (b *Binary) ConnectToProcess(process *Process) *Server {
	server := AttachServer(b.t, process.URL, b.config.DatabaseURL)
	server.Config = b.config
	return server
}

func serveFakeGroupware(w http.ResponseWriter, r *http.Request) {
	var credentials map[string]string
	if err := json.NewDecoder(r.Body).Decode(&credentials); err != nil {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	account, err := new(fakes.FakeGroupwareClient).Authenticate(r.Context(), credentials["staff_id"], credentials["password"])
	if errors.Is(err, groupware.ErrInvalidCredentials) {
		w.WriteHeader(http.StatusUnauthorized)
		return
	}
	_ = json.NewEncoder(w).Encode(account) // Fails only if the client has disconnected.
}
