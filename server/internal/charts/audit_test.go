package charts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func (c chart) postOpening(openedAt time.Time) *api.RecordChartOpeningResponse {
	return apitest.Must(c.user.RecordChartOpeningWithResponse(c.t.Context(), c.customerID, api.ChartOpening{OpenedAt: openedAt}))
}

func (c chart) listOpeningTimes() []time.Time {
	return apitest.QueryValue[[]time.Time](c.Server,
		`SELECT array_agg(occurred_at) FROM audit_log WHERE action = 'read' AND entity = 'customer' AND customer_id = $1 AND staff_id = $2`,
		c.customerID, c.user.StaffID)
}

func (c chart) countReads() int {
	return apitest.QueryValue[int](c.Server,
		`SELECT count(*) FROM audit_log WHERE entity = 'clinical_records' AND customer_id = $1 AND staff_id = $2`,
		c.customerID, c.user.StaffID)
}

func TestOfflineOpeningIsAuditedOnceAtItsOwnTime(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	openedAt := apitest.StartTime.Add(-2 * time.Hour).UTC()

	apitest.RequireStatus(t, chart.postOpening(openedAt), http.StatusNoContent)
	apitest.RequireStatus(t, chart.postOpening(openedAt), http.StatusNoContent)

	assert.Equal(t, []time.Time{openedAt}, chart.listOpeningTimes())
}

func TestFutureOpeningIsAuditedAtServerTime(t *testing.T) {
	t.Parallel()
	chart := startChart(t)

	chart.postOpening(apitest.StartTime.AddDate(1, 0, 0))

	assert.WithinDuration(t, apitest.StartTime, chart.listOpeningTimes()[0], time.Minute)
}

func TestEachReadOperationIsAudited(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	note := chart.createNote("Left cheek.")
	chart.putNote(chart.user, note, "Right cheek.")
	record := chart.postProcedure(chart.buildProcedure()).JSON201
	ctx := t.Context()

	for name, sendRequest := range map[string]func(*apitest.User) (apitest.Response, error){
		"list notes": func(user *apitest.User) (apitest.Response, error) {
			return user.ListChartNotesWithResponse(ctx, chart.customerID, nil)
		},
		"get note": func(user *apitest.User) (apitest.Response, error) {
			return user.GetChartNoteWithResponse(ctx, note.ID)
		},
		"list versions": func(user *apitest.User) (apitest.Response, error) {
			return user.ListChartNoteVersionsWithResponse(ctx, note.ID, nil)
		},
		"list procedures": func(user *apitest.User) (apitest.Response, error) {
			return user.ListProcedureRecordsWithResponse(ctx, chart.customerID, nil)
		},
		"get procedure": func(user *apitest.User) (apitest.Response, error) {
			return user.GetProcedureRecordWithResponse(ctx, record.ID)
		},
	} {
		chart.Clock.Set(chart.Clock.Now().Add(15 * time.Minute))
		chart.user = chart.SignIn(apitest.Director)
		expectedCount := chart.countReads() + 1

		apitest.RequireStatus(t, apitest.Must(sendRequest(chart.user)), http.StatusOK)

		assert.Equal(t, expectedCount, chart.countReads(), name)
	}
}

func TestRefetchesWithinAnIntervalAreAuditedOnce(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.createNote("Healing well.")

	chart.listNotes(nil)
	chart.listNotes(nil)

	assert.Equal(t, 1, chart.countReads())
}

func TestEachReaderIsAudited(t *testing.T) {
	t.Parallel()
	chart := startChart(t)
	chart.createNote("Healing well.")
	chart.listNotes(nil)
	chart.user = chart.SignIn(apitest.Nurse)

	chart.listNotes(nil)

	assert.Equal(t, 1, chart.countReads())
}
