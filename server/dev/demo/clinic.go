package demo

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"dayward/dev/fakes"
	"dayward/internal/access"
)

// Timezone is the time zone of every clinic that InsertClinic creates.
const Timezone = "America/New_York"

// InsertClinic creates a clinic with an approved device and a membership for each test login
// that has a role. The account hana is the director.
func InsertClinic(ctx context.Context, tx pgx.Tx, code, name string, device fakes.Device) (uuid.UUID, error) {
	pinHash, err := bcrypt.GenerateFromPassword([]byte(fakes.Logins.PIN), bcrypt.MinCost)
	if err != nil {
		return uuid.Nil, err
	}
	clinicID := uuid.New()
	batch := &pgx.Batch{}
	batch.Queue(`INSERT INTO clinics (id, code, name, timezone) VALUES ($1, $2, $3, $4)`, clinicID, code, name, Timezone)
	batch.Queue(`
		INSERT INTO devices (clinic_id, device_code, secret_hash, label, status)
		VALUES ($1, $2, $3, 'Front desk tablet', 'approved')`, clinicID, device.Code, access.HashDeviceSecret(device.Secret))
	for _, account := range fakes.Logins.Accounts {
		if account.Role == "" {
			continue
		}
		batch.Queue(`
			INSERT INTO staff (auth_subject, groupware_staff_id, display_name, email)
			VALUES ($1, $1, $2, $1 || '@clinic.example') ON CONFLICT DO NOTHING`, account.StaffID, account.DisplayName)
		batch.Queue(`
			INSERT INTO memberships (clinic_id, staff_id, role, status, pin_hash)
			SELECT $1, id, $3, 'active', $4 FROM staff WHERE auth_subject = $2`,
			clinicID, account.StaffID, account.Role, string(pinHash))
	}
	batch.Queue(`UPDATE clinics SET director_staff_id = (SELECT id FROM staff WHERE auth_subject = 'hana') WHERE id = $1`, clinicID)
	return clinicID, tx.SendBatch(ctx, batch).Close()
}
