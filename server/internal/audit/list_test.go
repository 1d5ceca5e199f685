package audit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/internal/api"
	"dayward/internal/apitest"
)

func listEntries(t *testing.T, admin *apitest.User, params api.ListAuditEntriesParams) *api.AuditPage {
	response := apitest.Must(admin.ListAuditEntriesWithResponse(t.Context(), &params))
	apitest.RequireStatus(t, response, http.StatusOK)
	return response.JSON200
}

func insertEntry(clinic *apitest.Clinic, occurredAt string) int64 {
	return apitest.QueryValue[int64](clinic.Server, `
		INSERT INTO audit_log (clinic_id, occurred_at, action, entity, entity_id)
		VALUES ($1, $2, 'update', 'clinic', $1) RETURNING id`, clinic.ID, apitest.ParseTime(occurredAt))
}

func collectIDs(entries []api.AuditEntry) (ids []int64) {
	for _, entry := range entries {
		ids = append(ids, entry.ID)
	}
	return ids
}

func TestStaffFilterNamesTheStaffMemberDeviceAndRecord(t *testing.T) {
	t.Parallel()
	admin := apitest.StartClinic(t).SignIn(apitest.Admin)
	apitest.Must(admin.CreateRoomWithResponse(t.Context(), api.CreateRoomJSONRequestBody{ID: uuid.New(), Name: "Lounge", Kind: api.RoomKindWaiting}))

	entries := listEntries(t, admin, api.ListAuditEntriesParams{StaffID: &admin.StaffID}).Items

	require.Len(t, entries, 1)
	assert.Equal(t, "Dana Okafor", *entries[0].StaffName)
	assert.Equal(t, "Front desk tablet", *entries[0].DeviceLabel)
	assert.Equal(t, "Lounge", *entries[0].EntityName)
}

func TestCustomerFilterShowsDesktopChangesNewestFirst(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	customerID := clinic.InsertCustomer("Mira Holt")
	clinic.InsertCustomer("Noah Fischer")
	clinic.Exec(`UPDATE customers SET phone = '555-0199'`)

	entries := listEntries(t, clinic.SignIn(apitest.Admin), api.ListAuditEntriesParams{CustomerID: &customerID}).Items

	require.Len(t, entries, 2)
	assert.Equal(t, api.AuditEntrySourceDesktop, entries[0].Source)
	assert.Equal(t, []string{"phone"}, entries[0].ChangedColumns)
}

func TestDateFilterUsesTheClinicsTimeZone(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	insertEntry(clinic, "2020-01-30T23:59:59-05:00")
	firstID := insertEntry(clinic, "2020-01-31T00:00:00-05:00")
	lastID := insertEntry(clinic, "2020-01-31T23:59:59-05:00")
	insertEntry(clinic, "2020-02-01T00:00:00-05:00")

	page := listEntries(t, clinic.SignIn(apitest.Admin), api.ListAuditEntriesParams{Date: new(apitest.ParseDate("2020-01-31"))})

	assert.Equal(t, []int64{lastID, firstID}, collectIDs(page.Items))
}

func TestPagesHoldEachOfTheClinicsEntriesOnce(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	clinic.CreateClinic()
	for range 70 {
		insertEntry(clinic, "2020-01-31T12:00:00Z")
	}
	admin := clinic.SignIn(apitest.Admin)

	page := listEntries(t, admin, api.ListAuditEntriesParams{})
	ids := collectIDs(page.Items)
	for page.NextCursor != nil {
		page = listEntries(t, admin, api.ListAuditEntriesParams{Cursor: page.NextCursor})
		ids = append(ids, collectIDs(page.Items)...)
	}

	assert.ElementsMatch(t, apitest.QueryValue[[]int64](clinic.Server, `SELECT array_agg(id) FROM audit_log WHERE clinic_id = $1`, clinic.ID), ids)
}

func TestAnotherClinicsCustomerHasNoEntries(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	customerID := clinic.CreateClinic().InsertCustomer("Mira Holt")

	assert.Empty(t, listEntries(t, clinic.SignIn(apitest.Admin), api.ListAuditEntriesParams{CustomerID: &customerID}).Items)
}

func TestOtherRolesCannotReadTheLog(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)
	for _, staffID := range []string{apitest.Director, apitest.Nurse, apitest.Coordinator} {
		response := apitest.Must(clinic.SignIn(staffID).ListAuditEntriesWithResponse(t.Context(), nil))

		apitest.RequireError(t, response, http.StatusForbidden, "forbidden")
	}
}

func TestLogIsAppendOnly(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, sql := range []string{`UPDATE audit_log SET source = 'job'`, `DELETE FROM audit_log`, `TRUNCATE audit_log`} {
		_, err := server.Pool.Exec(t.Context(), sql)

		require.ErrorContains(t, err, "append-only", sql)
	}
}
