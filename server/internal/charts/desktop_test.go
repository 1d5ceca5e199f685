package charts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

// desktopInserts adds one row to each table of the specification, naming exactly the specification's
// columns, with NULL wherever docs/desktop-integration.md allows it. Every row has the ID @id.
var desktopInserts = []struct{ table, sql string }{
	{"staff", `(id, auth_subject, groupware_staff_id, display_name) VALUES (@id, NULL, 'desk', 'Desk User')`},
	{"clinics", `(id, name, timezone, director_staff_id) VALUES (@id, 'Desk Clinic', 'Asia/Seoul', NULL)`},
	{"memberships", `(staff_id, clinic_id, role, status, pin_hash) VALUES (@id, @clinic_id, 'clinician', 'active', NULL)`},
	{"devices", `(id, clinic_id, device_code, label, status, requested_at) VALUES (@id, @clinic_id, 'DESK-0001', 'Desk', 'pending', now())`},
	{"rooms", `(id, clinic_id, name, kind, sort) VALUES (@id, @clinic_id, 'Laser', 'treatment', 1)`},
	{"customers", `(id, clinic_id, chart_no, name, birth_date, sex, phone, memo, external_id, updated_at)
		VALUES (@id, @clinic_id, '77', 'Owen Price', NULL, 'unknown', NULL, NULL, NULL, now())`},
	{"appointments", `(id, clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min, status,
			cancel_reason, memo, override_conflict, created_by, updated_at)
		VALUES (@id, @clinic_id, @id, @id, 'Consultation', '2027-01-12T15:00Z', 30, 'booked', NULL, NULL, false, NULL, now())`},
	{"visits", `(id, appointment_id, customer_id, date, status, room_id, checked_in_at, started_at, discharged_at)
		VALUES (@id, @id, @id, '2027-01-12', 'waiting', NULL, NULL, NULL, NULL)`},
	{"schedule_events", `(id, clinic_id, owner_staff_id, kind, title, start_at, end_at, all_day)
		VALUES (@id, @clinic_id, NULL, 'clinic_event', 'Training', '2027-01-12T20:00Z', '2027-01-12T21:00Z', false)`},
	{"chart_notes", `(id, customer_id, author_id, body, created_at, edited_at) VALUES (@id, @id, @id, repeat('Long. ', 10000), now(), NULL)`},
	{"procedure_records", `(id, customer_id, visit_id, name, detail, performed_by, performed_at, attachment_keys)
		VALUES (@id, @id, @id, 'Laser toning', NULL, @id, now(), '{}')`},
	{"consent_templates", `(id, clinic_id, title, body_html, required_checks, version, active)
		VALUES (@id, @clinic_id, 'Laser consent', '<p>Risks</p>', '{}', 1, true)`},
	{"consent_documents", `(id, customer_id, template_id, template_version, procedure_name, signed_at, witness_staff_id, pdf_key, status)
		VALUES (@id, @id, @id, 1, 'Laser toning', now(), @id, 'desktop/consent.pdf', 'signed')`},
	{"photos", `(id, customer_id, kind, body_area, taken_at, note, object_key, thumb_key, uploaded_by, upload_state)
		VALUES (@id, @id, 'progress', NULL, now(), NULL, 'desktop/photo.jpg', 'desktop/thumbnail.jpg', @id, 'done')`},
}

// insertDesktopRows runs desktopInserts and returns the rows' shared ID.
func insertDesktopRows(t *testing.T, clinic *apitest.Clinic) uuid.UUID {
	t.Helper()
	id := uuid.New()
	for _, insert := range desktopInserts {
		_, err := clinic.Pool.Exec(t.Context(), "INSERT INTO "+insert.table+" "+insert.sql, pgx.NamedArgs{"id": id, "clinic_id": clinic.ID})
		require.NoError(t, err, insert.table)
	}
	return id
}

func TestInsertWithOnlySpecifiedColumnsIsAuditedAsDesktop(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	id := insertDesktopRows(t, clinic)

	assert.ElementsMatch(t, []string{
		"clinic", "membership", "device", "room", "customer", "appointment", "visit", "schedule_event",
		"chart_note", "procedure_record", "consent_template", "consent_document", "photo",
	}, apitest.QueryValue[[]string](clinic.Server,
		`SELECT array_agg(entity) FROM audit_log WHERE entity_id = $1 AND action = 'insert' AND source = 'desktop'`, id))
}

func TestChartOfDesktopRowsLoadsEveryTab(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	id := insertDesktopRows(t, clinic)
	user, ctx := clinic.SignIn(apitest.Nurse), t.Context()

	for name, response := range map[string]apitest.Response{
		"info":         apitest.Must(user.GetCustomerWithResponse(ctx, id)),
		"summary":      apitest.Must(user.GetChartSummaryWithResponse(ctx, id)),
		"notes":        apitest.Must(user.ListChartNotesWithResponse(ctx, id, nil)),
		"procedures":   apitest.Must(user.ListProcedureRecordsWithResponse(ctx, id, nil)),
		"appointments": apitest.Must(user.ListCustomerAppointmentsWithResponse(ctx, id, nil)),
		"documents":    apitest.Must(user.ListConsentDocumentsWithResponse(ctx, id, nil)),
		"photos":       apitest.Must(user.ListPhotosWithResponse(ctx, id, &api.ListPhotosParams{})),
	} {
		assert.Equal(t, http.StatusOK, response.StatusCode(), name)
		assert.Contains(t, string(response.GetBody()), id.String(), name)
	}
}
