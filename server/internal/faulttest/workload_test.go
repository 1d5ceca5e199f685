package faulttest_test

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/apitest"
)

// writer repeats one kind of write, with a new ID each time.
type writer struct {
	// writeRecord returns the record's ID once the server has acknowledged it.
	writeRecord func() string
	// selectIDs selects the records that writeRecord created, and none of the fixture's.
	selectIDs string
	// downloadOperationID is the operation that returns the record's file, if it has one.
	downloadOperationID string
	expectedFile        []byte

	acknowledgedIDs   []string
	acknowledgedCount atomic.Int64
}

// workload books appointments, uploads photos and signs consents concurrently, and retries as the app does.
type workload struct {
	*deployment
	fixture   *fixture
	serverURL atomic.Pointer[string]
	writers   []*writer
	// failureCount is the number of attempts that were not acknowledged.
	failureCount atomic.Int64
	stopWriters  func()
}

func (d *deployment) startWorkload(f *fixture) *workload {
	w := &workload{deployment: d, fixture: f}
	w.serverURL.Store(new(d.URL))
	w.writers = []*writer{
		{
			writeRecord: func() string { return w.createRecord("createAppointment") },
			selectIDs:   `SELECT id FROM appointments WHERE created_by IS NOT NULL`,
		},
		{
			writeRecord: func() string { return w.createRecord("uploadPhoto") },
			selectIDs:   `SELECT id FROM photos WHERE image_sha256 IS NOT NULL`, downloadOperationID: "downloadPhoto", expectedFile: sampleJPEG,
		},
		{
			writeRecord: w.signConsent,
			selectIDs:   `SELECT id FROM consent_documents WHERE pdf_sha256 IS NOT NULL`, downloadOperationID: "downloadConsentPdf", expectedFile: samplePDF,
		},
	}
	ctx, cancel := context.WithCancel(d.t.Context())
	var running sync.WaitGroup
	for _, writer := range w.writers {
		running.Go(func() {
			for ctx.Err() == nil {
				writer.acknowledgedIDs = append(writer.acknowledgedIDs, writer.writeRecord())
				writer.acknowledgedCount.Add(1)
			}
		})
	}
	w.stopWriters = func() {
		cancel()
		running.Wait()
	}
	d.t.Cleanup(w.stopWriters)
	return w
}

func (w *workload) createRecord(operationID string) string {
	r := w.fixture.buildRequest(operationID)
	w.sendUntilAnswered(r)
	return r.getField("body.id").value.(string)
}

func (w *workload) signConsent() string {
	id := w.createRecord("startConsent")
	r := w.fixture.buildRequest("uploadConsentPdf")
	r.getField("parameters.id").setValue(id)
	w.sendUntilAnswered(r)
	return id
}

// sendUntilAnswered repeats r after a transport failure or a server error. Any other answer must be success.
func (w *workload) sendUntilAnswered(r request) {
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline) && w.t.Context().Err() == nil; time.Sleep(pollInterval) {
		received, err := r.sendTo(*w.serverURL.Load())
		if err == nil && received.status < http.StatusInternalServerError {
			assert.Equal(w.t, r.getSuccess(), received.outcome, r.OperationID)
			return
		}
		w.failureCount.Add(1)
	}
	w.t.Errorf("%s was not answered within %s", r.OperationID, waitTimeout)
}

// waitForProgress returns once every writer has completed a write that it started after the call.
func (w *workload) waitForProgress() {
	w.t.Helper()
	for _, writer := range w.writers {
		targetCount := writer.acknowledgedCount.Load() + 2
		require.Eventually(w.t, func() bool { return writer.acknowledgedCount.Load() >= targetCount }, waitTimeout, time.Millisecond)
	}
}

// assertWritesStoredOnce stops the writers, and compares what was acknowledged with rows, audit entries and files.
func (w *workload) assertWritesStoredOnce() {
	w.t.Helper()
	w.stopWriters()
	assert.Positive(w.t, w.failureCount.Load(), "the fault interrupted no request")
	for _, writer := range w.writers {
		storedIDs := apitest.QueryValue[[]string](w.Server, `SELECT array_agg(id::text) FROM (`+writer.selectIDs+`) AS stored`)
		auditedIDs := apitest.QueryValue[[]string](w.Server, `
			SELECT array_agg(entity_id::text) FROM audit_log WHERE action = 'insert' AND entity_id IN (`+writer.selectIDs+`)`)
		assert.ElementsMatch(w.t, writer.acknowledgedIDs, storedIDs, writer.selectIDs)
		assert.ElementsMatch(w.t, writer.acknowledgedIDs, auditedIDs, writer.selectIDs)
		if writer.downloadOperationID == "" {
			continue
		}
		for _, id := range writer.acknowledgedIDs {
			assert.Equal(w.t, writer.expectedFile, w.fixture.downloadFile(*w.serverURL.Load(), writer.downloadOperationID, id))
		}
	}
}

func (f *fixture) downloadFile(serverURL, operationID, id string) []byte {
	r := f.buildRequest(operationID)
	r.getField("parameters.id").setValue(id)
	return apitest.Must(r.sendTo(serverURL)).body
}
