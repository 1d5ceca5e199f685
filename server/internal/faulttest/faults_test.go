package faulttest_test

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// faultCount repeats a fault, so that it interrupts writes at different steps.
const faultCount = 3

// terminateServerConnectionsSQL spares other databases and the test's own pool.
const terminateServerConnectionsSQL = `
	SELECT pg_terminate_backend(pid) FROM pg_stat_activity
	WHERE datname = current_database() AND application_name = '` + serverApplicationName + `'`

func TestAcknowledgedWritesSurviveKill(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	w := d.startWorkload(d.createFixture(apitest.Admin))

	for range faultCount {
		w.waitForProgress()
		require.NoError(t, d.process.Process.Kill())
		d.process = d.binary.StartProcess()
		w.serverURL.Store(&d.process.URL)
	}

	w.waitForProgress()
	w.assertWritesStoredOnce()
}

func TestAcknowledgedWritesSurviveConnectionLoss(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	w := d.startWorkload(d.createFixture(apitest.Admin))

	for range faultCount {
		w.waitForProgress()
		d.Exec(terminateServerConnectionsSQL)
	}

	w.waitForProgress()
	w.assertWritesStoredOnce()
}

func TestBoardCatchesUpAfterConnectionLoss(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f := d.createFixture(apitest.Admin)
	visitID := uuid.MustParse(f.records["$visit"].ID)
	stream := f.user.OpenStream()

	// The update commits after the LISTEN connection has ended, so its notification is lost.
	d.Exec(terminateServerConnectionsSQL + `; UPDATE visits SET procedure_type = 'Missed'`)

	stream.WaitForEvent(isResync)
	assert.Contains(t, string(d.sendRequest(f.buildRequest("getBoard")).body), "Missed")
	d.Exec(`UPDATE visits SET status = 'discharged' WHERE id = $1`, visitID)
	waitForVisitStatus(stream, visitID, api.VisitStatusDischarged)
}

func isResync(event api.StreamEvent) bool { return event.Type == api.StreamEventTypeResync }

func waitForVisitStatus(stream *apitest.Stream, visitID uuid.UUID, status api.VisitStatus) {
	stream.WaitForEvent(func(event api.StreamEvent) bool {
		return event.Visit != nil && event.Visit.ID == visitID && event.Visit.Status == status
	})
}

// blockMediaWrites puts a file at the path of the directory that every write needs, because
// permissions do not restrict root. It returns that path.
func (d *deployment) blockMediaWrites() string {
	d.t.Helper()
	stagingPath := filepath.Join(d.Config.MediaDirectory, "staging")
	require.NoError(d.t, os.WriteFile(stagingPath, nil, 0o600))
	return stagingPath
}

func TestUploadsReportUnwritableMediaDirectory(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f := d.createFixture(apitest.Admin)
	d.blockMediaWrites()
	auditEntryCount := d.countAuditEntries()

	for _, operationID := range []string{"uploadPhoto", "uploadConsentPdf"} {
		assert.Equal(t, outcome{http.StatusServiceUnavailable, "storage_unavailable"}, d.sendRequest(f.buildRequest(operationID)).outcome, operationID)
	}
	assert.Equal(t, auditEntryCount, d.countAuditEntries())
}

func TestAcknowledgedWritesSurviveUnwritableMediaDirectory(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	const failedUploadCount = 10
	stagingPath := d.blockMediaWrites()
	w := d.startWorkload(d.createFixture(apitest.Admin))
	require.Eventually(t, func() bool { return w.failureCount.Load() >= failedUploadCount }, waitTimeout, pollInterval)

	require.NoError(t, os.Remove(stagingPath))

	w.waitForProgress()
	w.assertWritesStoredOnce()
}

func TestStalledSubscriberDoesNotDelayOthers(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	f := d.createFixture(apitest.Admin)
	// 600 events of 25 kB exceed the stalled subscriber's socket buffers and its event queue.
	const eventCount = 600
	d.Exec(`UPDATE customers SET alerts = ARRAY[repeat('x', 25000)]`)
	stalledStream := f.SignIn(apitest.Coordinator).OpenStream()
	stream := f.user.OpenStream()

	for range eventCount {
		procedureType := uuid.NewString()
		d.Exec(`UPDATE visits SET procedure_type = $2 WHERE id = $1`, f.records["$visit"].ID, procedureType)

		stream.WaitForEvent(func(event api.StreamEvent) bool {
			return event.Visit != nil && event.Visit.ProcedureType == procedureType
		})
	}

	// A subscriber that has stalled is told to resync, or is disconnected after the write timeout.
	_, err := stalledStream.ReadUntilEvent(isResync)
	assert.NotErrorIs(t, err, context.DeadlineExceeded, "the buffers held every event, so the subscriber never stalled")
}
