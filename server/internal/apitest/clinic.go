package apitest

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dayward/dev/demo"
	"dayward/dev/fakes"
	"dayward/internal/api"
)

// Groupware staff IDs of the test logins, by their position in every Clinic.
const (
	Admin       = "dana"
	Director    = "hana"
	Clinician   = "omar"
	Nurse       = "priya"
	Coordinator = "leo"
	NonMember   = "sam"
)

// Clinic is a clinic in America/New_York with staff, one approved device and no other data.
type Clinic struct {
	*Server
	ID     uuid.UUID
	Code   string
	Device fakes.Device
}

// User is a signed-in staff member's API client.
type User struct {
	*api.ClientWithResponses
	StaffID uuid.UUID
	Session api.SignInResult
	// Header holds the credentials that the client sends.
	Header http.Header
	server *Server
}

// StartClinic starts a server and creates a clinic on it.
func StartClinic(t testing.TB, options ...Option) *Clinic {
	t.Helper()
	return StartServer(t, options...).CreateClinic()
}

// NewDevice returns random credentials of an unregistered device.
func NewDevice() fakes.Device {
	return fakes.Device{Code: rand.Text()[:4] + "-" + rand.Text()[:4], Secret: rand.Text() + rand.Text()}
}

// CreateClinic adds a clinic to the server.
func (s *Server) CreateClinic() *Clinic {
	s.t.Helper()
	clinic := &Clinic{Server: s, Code: rand.Text()[:8], Device: NewDevice()}
	require.NoError(s.t, pgx.BeginFunc(s.t.Context(), s.Pool, func(tx pgx.Tx) (err error) {
		clinic.ID, err = demo.InsertClinic(s.t.Context(), tx, clinic.Code, "Test Clinic", clinic.Device)
		return err
	}))
	return clinic
}

// BuildSignInBody returns valid credentials of staffID on the clinic's device.
func (c *Clinic) BuildSignInBody(staffID string) api.SignInJSONRequestBody {
	return api.SignInJSONRequestBody{
		GroupwareStaffID: staffID, Password: fakes.Logins.Password, DeviceCode: c.Device.Code, DeviceSecret: c.Device.Secret,
	}
}

// SignIn starts a session on the clinic's device. It ends that staff member's previous session there.
func (c *Clinic) SignIn(staffID string) *User {
	c.t.Helper()
	response := Must(c.NewClient(nil).SignInWithResponse(c.t.Context(), c.BuildSignInBody(staffID)))
	RequireStatus(c.t, response, http.StatusOK)
	session := *response.JSON200
	header := http.Header{"Authorization": {"Bearer " + session.AccessToken}, "X-Device-Code": {c.Device.Code}}
	return &User{ClientWithResponses: c.NewClient(header), StaffID: session.Profile.StaffID, Session: session, Header: header, server: c.Server}
}

// GetStaffID returns the staff.id of a test login.
func (c *Clinic) GetStaffID(groupwareStaffID string) uuid.UUID {
	return QueryValue[uuid.UUID](c.Server, `SELECT id FROM staff WHERE auth_subject = $1`, groupwareStaffID)
}

// InsertCustomer adds a customer by SQL.
func (c *Clinic) InsertCustomer(name string) uuid.UUID {
	return QueryValue[uuid.UUID](c.Server, `INSERT INTO customers (clinic_id, name) VALUES ($1, $2) RETURNING id`, c.ID, name)
}

// InsertRoom adds a treatment room by SQL.
func (c *Clinic) InsertRoom(name string) uuid.UUID {
	return QueryValue[uuid.UUID](c.Server, `INSERT INTO rooms (clinic_id, name, kind) VALUES ($1, $2, 'treatment') RETURNING id`, c.ID, name)
}

// InsertAppointment books 30 minutes with the director by SQL. startAt is an RFC 3339 time.
func (c *Clinic) InsertAppointment(customerID uuid.UUID, startAt string) uuid.UUID {
	return QueryValue[uuid.UUID](c.Server, `
		INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min)
		VALUES ($1, $2, $3, 'Consultation', $4, 30) RETURNING id`, c.ID, customerID, c.GetStaffID(Director), ParseTime(startAt))
}
