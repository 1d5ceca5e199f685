package faulttest_test

import (
	_ "embed"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dayward/dev/fakes"
	"dayward/internal/apitest"
	"dayward/internal/postgres"
)

//go:embed testdata/records.sql
var insertRecordsSQL string

var (
	sampleJPEG = apitest.EncodeJPEG(64, 48)
	samplePDF  = []byte("%PDF-1.7\nsample\n%%EOF")
)

// record is a row that a placeholder refers to.
type record struct {
	Placeholder string
	ID          string
	UpdatedAt   time.Time
}

// fixture is a clinic with one record of each kind, and a signed-in user.
type fixture struct {
	*apitest.Clinic
	user *apitest.User
	// records and values are keyed by placeholder. values holds those that name no record.
	records map[string]record
	values  map[string]string
}

// createFixture adds a clinic and signs in as staffID. apitest.NonMember gets a pending membership.
func (d *deployment) createFixture(staffID string) *fixture {
	d.t.Helper()
	now := time.Now().UTC()
	clinic := d.CreateClinic()
	// The process runs on the system clock. Near local noon, the clinic's date cannot change during a test.
	d.Exec(`UPDATE clinics SET timezone = $2 WHERE id = $1`, clinic.ID, fmt.Sprintf("Etc/GMT%+d", now.Hour()-12))
	user := clinic.SignIn(staffID)
	for key, content := range map[string][]byte{"sample.jpg": sampleJPEG, "sample.pdf": samplePDF} {
		require.NoError(d.t, os.WriteFile(filepath.Join(d.Config.MediaDirectory, key), content, 0o600))
	}
	records, err := postgres.QueryAll[record](d.t.Context(), d.Pool, insertRecordsSQL, pgx.NamedArgs{
		"clinic_id": clinic.ID, "user_id": user.StaffID, "today": now.Format(time.DateOnly), "new_device_code": apitest.NewDevice().Code,
	})
	require.NoError(d.t, err)

	f := &fixture{Clinic: clinic, user: user, records: map[string]record{}, values: map[string]string{
		"$today":           now.Format(time.DateOnly),
		"$now":             now.Format(time.RFC3339),
		"$tomorrow_start":  now.Add(24 * time.Hour).Format(time.RFC3339),
		"$tomorrow_end":    now.Add(25 * time.Hour).Format(time.RFC3339),
		"$uuid_cursor":     now.Format(time.RFC3339) + "_" + clinic.ID.String(),
		"$integer_cursor":  now.Format(time.RFC3339) + "_1",
		"$clinic_code":     clinic.Code,
		"$device_code":     clinic.Device.Code,
		"$device_secret":   clinic.Device.Secret,
		"$new_device_code": apitest.NewDevice().Code,
		"$login":           staffID,
		"$password":        fakes.Logins.Password,
		"$pin":             fakes.Logins.PIN,
		"$refresh_token":   user.Session.RefreshToken,
	}}
	for _, inserted := range records {
		f.records[inserted.Placeholder] = inserted
	}
	return f
}
