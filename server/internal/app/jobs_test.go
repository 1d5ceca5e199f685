package app_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/app"
)

func TestFailedJobIsLoggedAsAnError(t *testing.T) {
	t.Parallel()
	logFile := apitest.Must(os.Create(filepath.Join(t.TempDir(), "log")))
	t.Cleanup(func() { _ = logFile.Close() })
	smtpServer := apitest.StartSMTPServer(t)
	smtpServer.FailureCount.Store(1)
	requester := apitest.StartClinic(t, smtpServer.ConfigureSender, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	}).SignIn(apitest.NonMember)

	apitest.Must(requester.CreateAccessRequestWithResponse(t.Context(), api.CreateAccessRequestJSONRequestBody{ID: uuid.New(), Role: api.RoleNurse}))

	assert.Eventually(t, func() bool {
		return strings.Contains(string(apitest.Must(os.ReadFile(logFile.Name()))), `level=ERROR msg="job failed" job_kind=send_mail`)
	}, 20*time.Second, 20*time.Millisecond)
}
