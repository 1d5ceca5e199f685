package clinics_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dayward/internal/apitest"
	"dayward/internal/clinics"
)

func TestNewClinicsAdministratorKeepsTheirStaffRow(t *testing.T) {
	t.Parallel()
	clinic := apitest.StartClinic(t)

	created := apitest.Must(clinics.CreateClinic(t.Context(), clinic.Pool, clinics.NewClinic{Name: "Lakeside", Timezone: "UTC", AdminStaffID: "PRIYA"}))

	adminID := apitest.QueryValue[uuid.UUID](clinic.Server, `SELECT staff_id FROM memberships WHERE clinic_id = $1`, created.ID)
	assert.Equal(t, clinic.GetStaffID(apitest.Nurse), adminID)
}

func TestNewClinicRequiresAnAdministrator(t *testing.T) {
	t.Parallel()

	_, err := clinics.CreateClinic(t.Context(), apitest.StartServer(t).Pool, clinics.NewClinic{Name: "Lakeside", Timezone: "UTC", AdminStaffID: " "})

	assert.ErrorContains(t, err, "must not be empty")
}
