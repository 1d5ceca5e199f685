package apitest

import (
	"bufio"
	"encoding/json"
	"errors"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dayward/dev/fakes"
	"dayward/internal/groupware"
)

// Binary is the production binary and the environment that it runs in.
type Binary struct {
	Path string
	Env  []string
	t    testing.TB
}

// Process is a running `dayward serve`.
type Process struct {
	*exec.Cmd
	URL string
}

// BuildBinary compiles cmd/dayward into a directory outside the checkout, and configures it with
// databaseURL and a loopback groupware that accepts the test logins.
func BuildBinary(t testing.TB, databaseURL string) *Binary {
	t.Helper()
	path := filepath.Join(t.TempDir(), "dayward")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", path, "dayward/cmd/dayward").CombinedOutput()
	require.NoError(t, err, "%s", output)

	groupwareServer := httptest.NewServer(http.HandlerFunc(serveFakeGroupware))
	t.Cleanup(groupwareServer.Close)
	smtpConfig := StartSMTPServer(t).Config
	return &Binary{Path: path, t: t, Env: []string{
		"DATABASE_URL=" + databaseURL,
		"TOKEN_SECRET=" + strings.Repeat("s", 32),
		"MEDIA_DIRECTORY=" + t.TempDir(),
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
