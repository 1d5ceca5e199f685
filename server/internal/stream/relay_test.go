package stream_test

import (
	"net/url"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
	"dayward/internal/app"
)

const startAt = "2027-01-12T11:00:00-05:00"

func hasType(eventType api.StreamEventType) func(api.StreamEvent) bool {
	return func(event api.StreamEvent) bool { return event.Type == eventType }
}

func waitForVisit(stream *apitest.Stream, matches func(api.Visit) bool) api.Visit {
	return *stream.WaitForEvent(func(event api.StreamEvent) bool { return event.Visit != nil && matches(*event.Visit) }).Visit
}

func withPoolSize(connectionCount int) apitest.Option {
	return func(config *app.Config, _ *app.Dependencies) {
		databaseURL := apitest.Must(url.Parse(config.DatabaseURL))
		parameters := databaseURL.Query()
		parameters.Set("pool_max_conns", strconv.Itoa(connectionCount))
		databaseURL.RawQuery = parameters.Encode()
		config.DatabaseURL = databaseURL.String()
	}
}

func TestStreamSendsVisitOfInsertedAppointment(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	stream := clinic.SignIn(apitest.Nurse).OpenStream()

	clinic.InsertAppointment(clinic.InsertCustomer("Mira Holt"), startAt)

	visit := stream.WaitForEvent(hasType(api.StreamEventTypeVisitUpdated)).Visit
	assert.Equal(t, "Mira Holt", visit.CustomerName)
	assert.Equal(t, api.VisitStatusExpected, visit.Status)
}

func TestStreamSendsNewerVisitWhenRelatedRowChanges(t *testing.T) {
	t.Parallel()
	for entity, sql := range map[string]string{
		"appointment": `UPDATE appointments SET procedure_type = 'Changed'`,
		"customer":    `UPDATE customers SET name = 'Changed'`,
	} {
		t.Run(entity, func(t *testing.T) {
			t.Parallel()
			clinic := apitest.StartClinic(t)
			stream := clinic.SignIn(apitest.Nurse).OpenStream()
			clinic.InsertAppointment(clinic.InsertCustomer("Mira Holt"), startAt)
			original := stream.WaitForEvent(hasType(api.StreamEventTypeVisitUpdated)).Visit

			clinic.Exec(sql)

			changed := waitForVisit(stream, func(visit api.Visit) bool {
				return visit.ProcedureType == "Changed" || visit.CustomerName == "Changed"
			})
			assert.Greater(t, changed.Version, original.Version)
		})
	}
}

func TestStreamSendsRemovalWhenAppointmentIsCancelled(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.InsertAppointment(clinic.InsertCustomer("Mira Holt"), startAt)
	visitID := apitest.QueryValue[uuid.UUID](clinic.Server, `SELECT id FROM visits`)
	stream := clinic.SignIn(apitest.Nurse).OpenStream()

	clinic.Exec(`UPDATE appointments SET status = 'cancelled'`)

	assert.Equal(t, visitID, *stream.WaitForEvent(hasType(api.StreamEventTypeVisitRemoved)).ID)
}

func TestStreamSendsVisitWhileRequestsHoldEveryConnection(t *testing.T) {
	t.Parallel()
	const poolSize = 3
	clinic := apitest.StartClinic(t, withPoolSize(poolSize))
	user := clinic.SignIn(apitest.Nurse)
	stream := user.OpenStream()
	var requests sync.WaitGroup
	defer requests.Wait()
	lock := apitest.Must(clinic.Pool.Begin(t.Context()))
	defer func() { apitest.MustSucceed(lock.Rollback(t.Context())) }()
	apitest.Must(lock.Exec(t.Context(), `LOCK TABLE sessions`))
	for range poolSize {
		requests.Go(func() { apitest.Must(user.GetCustomerWithResponse(t.Context(), uuid.New())) })
	}
	require.Eventually(t, func() bool {
		return apitest.QueryValue[int](clinic.Server, `
			SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) == poolSize
	}, 10*time.Second, 10*time.Millisecond)

	clinic.InsertAppointment(clinic.InsertCustomer("Mira Holt"), startAt)

	assert.Equal(t, "Mira Holt", stream.WaitForEvent(hasType(api.StreamEventTypeVisitUpdated)).Visit.CustomerName)
}

func TestStreamOmitsAnotherClinicsChanges(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	otherClinic := clinic.CreateClinic()
	otherStream := otherClinic.SignIn(apitest.Nurse).OpenStream()
	stream := clinic.SignIn(apitest.Nurse).OpenStream()

	customerID := otherClinic.InsertCustomer("Mira Holt")
	appointmentID := otherClinic.InsertAppointment(customerID, startAt)
	visitID := *otherStream.WaitForEvent(hasType(api.StreamEventTypeVisitUpdated)).ID
	clinic.InsertRoom("Treatment 1")

	stream.WaitForEvent(func(event api.StreamEvent) bool {
		assert.NotContains(t, []*uuid.UUID{&customerID, &appointmentID, &visitID}, event.ID)
		return isRoomChange(event)
	})
}
