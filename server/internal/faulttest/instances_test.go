package faulttest_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// The tests in this file are not parallel, which keeps the suite within PostgreSQL's default connection limit.

// startTwoInstances starts two processes concurrently on the database, and returns the second one's URL.
func startTwoInstances(t *testing.T, databaseURL string) (d *deployment, secondURL string) {
	t.Helper()
	binary := configureBinary(t, databaseURL)
	var processes [2]*apitest.Process
	var starting sync.WaitGroup
	for index := range processes {
		starting.Go(func() { processes[index] = binary.StartProcess() })
	}
	starting.Wait()
	if t.Failed() {
		t.FailNow()
	}
	return newDeployment(t, binary, processes[0]), processes[1].URL
}

func TestInstancesMigrateAnEmptyDatabaseConcurrently(t *testing.T) {
	d, secondURL := startTwoInstances(t, apitest.CreateEmptyDatabase(t))

	r := d.createFixture(apitest.Admin).buildRequest("getBoard")

	assert.Equal(t, http.StatusOK, d.sendRequest(r).status)
	assert.Equal(t, http.StatusOK, apitest.Must(r.sendTo(secondURL)).status)
}

func TestEventsCrossInstances(t *testing.T) {
	d, secondURL := startTwoInstances(t, apitest.CreateDatabase(t))
	f := d.createFixture(apitest.Admin)
	d.waitUntilTrue(`SELECT count(*) = 2 FROM pg_stat_activity
		WHERE datname = current_database() AND state = 'idle' AND query = 'listen "dayward_changes"'`)
	stream := f.user.OpenStream()
	discharge := f.buildRequest("updateVisit")
	discharge.getField("body.status").setValue(api.VisitStatusDischarged)

	assert.Equal(t, http.StatusOK, apitest.Must(discharge.sendTo(secondURL)).status)

	waitForVisitStatus(stream, uuid.MustParse(f.records["$visit"].ID), api.VisitStatusDischarged)
}

func TestInstancesShareMedia(t *testing.T) {
	d, secondURL := startTwoInstances(t, apitest.CreateDatabase(t))
	f := d.createFixture(apitest.Admin)
	upload := f.buildRequest("uploadPhoto")

	assert.Equal(t, http.StatusCreated, d.sendRequest(upload).status)

	assert.Equal(t, sampleJPEG, f.downloadFile(secondURL, "downloadPhoto", upload.getField("body.id").value.(string)))
}

func TestAcknowledgedWritesSurviveFailover(t *testing.T) {
	d, secondURL := startTwoInstances(t, apitest.CreateDatabase(t))
	w := d.startWorkload(d.createFixture(apitest.Admin))
	w.waitForProgress()

	require.NoError(t, d.process.Process.Kill())
	require.Eventually(t, func() bool { return w.failureCount.Load() > 0 }, waitTimeout, pollInterval)
	w.serverURL.Store(&secondURL)

	w.waitForProgress()
	w.assertWritesStoredOnce()
}

func TestJobsRunOnceAcrossInstances(t *testing.T) {
	d, secondURL := startTwoInstances(t, apitest.CreateDatabase(t))
	const mailCount = 10
	for index := range mailCount {
		r := d.createFixture(apitest.NonMember).buildRequest("createAccessRequest")
		assert.Equal(t, http.StatusCreated, apitest.Must(r.sendTo([]string{d.URL, secondURL}[index%2])).status)
	}

	d.waitUntilTrue(`
		SELECT count(*) FILTER (WHERE kind = 'send_mail') = $1 AND bool_or(kind = 'clean_staging_directory') IS TRUE
		FROM river_job WHERE state = 'completed'`, mailCount)

	assert.Equal(t, mailCount, d.binary.SMTP.CountUnreadMail())
	assert.Equal(t, 1, apitest.QueryValue[int](d.Server, `SELECT count(*) FROM river_job WHERE kind = 'clean_staging_directory'`))
}

func TestOneOfTwentyConcurrentUpdatesWins(t *testing.T) {
	d, secondURL := startTwoInstances(t, apitest.CreateDatabase(t))
	f := d.createFixture(apitest.Admin)
	const writerCount = 20

	for _, update := range []struct{ operationID, fieldPath, selectValue string }{
		{"updateCustomer", "body.memo", `SELECT memo FROM customers WHERE id = $1`},
		{"updateVisit", "body.procedure_type", `SELECT procedure_type FROM visits WHERE id = $1`},
	} {
		t.Run(update.operationID, func(t *testing.T) {
			var mutex sync.Mutex
			valuesByOutcome := map[outcome][]string{}
			var writers sync.WaitGroup
			for index := range writerCount {
				r, value := f.buildRequest(update.operationID), uuid.NewString()
				r.getField(update.fieldPath).setValue(value)
				writers.Go(func() {
					received := apitest.Must(r.sendTo([]string{d.URL, secondURL}[index%2]))
					mutex.Lock()
					defer mutex.Unlock()
					valuesByOutcome[received.outcome] = append(valuesByOutcome[received.outcome], value)
				})
			}
			writers.Wait()

			storedValue := apitest.QueryValue[string](d.Server, update.selectValue, f.buildRequest(update.operationID).getField("parameters.id").value)
			assert.Equal(t, []string{storedValue}, valuesByOutcome[outcome{status: http.StatusOK}])
			assert.Len(t, valuesByOutcome[outcome{http.StatusConflict, "stale"}], writerCount-1)
		})
	}
}
