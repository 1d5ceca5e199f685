package mail_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

const (
	adminAddress     = "dana@clinic.example"
	requesterAddress = "sam@clinic.example"
)

func startClinicWithSMTP(t *testing.T) (*apitest.Clinic, *apitest.SMTPServer) {
	smtpServer := apitest.StartSMTPServer(t)
	return apitest.StartClinic(t, smtpServer.ConfigureSender), smtpServer
}

func requestAccess(t *testing.T, clinic *apitest.Clinic, id uuid.UUID) {
	body := api.CreateAccessRequestJSONRequestBody{ID: id, Role: api.RoleNurse, Note: "I treat Mira Holt"}
	apitest.RequireStatus(t, apitest.Must(clinic.SignIn(apitest.NonMember).CreateAccessRequestWithResponse(t.Context(), body)), http.StatusCreated)
}

func countMailJobs(clinic *apitest.Clinic) int {
	return apitest.QueryValue[int](clinic.Server, `SELECT count(*) FROM river_job WHERE kind = 'send_mail'`)
}

func TestAccessRequestIsMailedToAdministrator(t *testing.T) {
	t.Parallel()
	clinic, smtpServer := startClinicWithSMTP(t)

	requestAccess(t, clinic, uuid.New())

	assert.Equal(t, "Sam Whitlock asks for access to Test Clinic", smtpServer.WaitForMail(adminAddress).Subject)
}

func TestAccessRequestMailOmitsTheNote(t *testing.T) {
	t.Parallel()
	clinic, smtpServer := startClinicWithSMTP(t)

	requestAccess(t, clinic, uuid.New())

	assert.NotContains(t, smtpServer.WaitForMail(adminAddress).Body, "Mira Holt")
}

func TestAccessRequestRetryEnqueuesNoSecondMail(t *testing.T) {
	t.Parallel()
	clinic, id := apitest.StartClinic(t), uuid.New()

	requestAccess(t, clinic, id)
	requestAccess(t, clinic, id)

	assert.Equal(t, 1, countMailJobs(clinic))
}

func TestApprovalIsMailedToRequester(t *testing.T) {
	t.Parallel()
	clinic, smtpServer := startClinicWithSMTP(t)
	id := uuid.New()
	requestAccess(t, clinic, id)

	apitest.Must(clinic.SignIn(apitest.Admin).ApproveAccessRequestWithResponse(t.Context(), id, api.ApproveAccessRequestJSONRequestBody{Role: api.RoleCoordinator}))

	assert.Contains(t, smtpServer.WaitForMail(requesterAddress).Body, "as a coordinator")
}

func TestRejectionIsMailedToRequester(t *testing.T) {
	t.Parallel()
	clinic, smtpServer := startClinicWithSMTP(t)
	id := uuid.New()
	requestAccess(t, clinic, id)

	apitest.Must(clinic.SignIn(apitest.Admin).RejectAccessRequestWithResponse(t.Context(), id))

	assert.Contains(t, smtpServer.WaitForMail(requesterAddress).Subject, "was rejected")
}

func TestMailIsDeliveredAfterAnOutage(t *testing.T) {
	t.Parallel()
	clinic, smtpServer := startClinicWithSMTP(t)
	smtpServer.FailureCount.Store(1)

	requestAccess(t, clinic, uuid.New())

	assert.Contains(t, smtpServer.WaitForMail(adminAddress).Subject, "asks for access")
}

func TestDeviceRequestsShareOneMail(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	for range 3 {
		device := apitest.NewDevice()
		apitest.Must(clinic.NewClient(nil).RequestDeviceRegistrationWithResponse(t.Context(),
			api.RequestDeviceRegistrationJSONRequestBody{DeviceCode: device.Code, DeviceSecret: device.Secret, Label: "iPad"}))
	}

	// The requests may fall on both sides of a deduplication period's boundary.
	assert.Contains(t, []int{1, 2}, countMailJobs(clinic))
}
