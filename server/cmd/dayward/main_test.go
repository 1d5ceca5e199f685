package main

import (
	"io"
	"net/http"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dayward/dev/fakes"
	"dayward/internal/api"
	"dayward/internal/apitest"
)

func TestProductionBinaryStartsClinicOnEmptyDatabase(t *testing.T) {
	binary := apitest.BuildBinary(t, apitest.CreateEmptyDatabase(t))
	client := apitest.Must(api.NewClientWithResponses(binary.StartProcess().URL))
	device := apitest.NewDevice()

	output := apitest.Must(binary.NewCommand("clinic", "create", "--name", "Lakeside", "--timezone", "europe/paris", "--admin", "Dana").Output())
	clinicCode := strings.TrimSpace(string(output))
	apitest.RequireStatus(t, apitest.Must(client.RequestDeviceRegistrationWithResponse(t.Context(), api.RequestDeviceRegistrationJSONRequestBody{
		DeviceCode: device.Code, DeviceSecret: device.Secret, Label: "Front desk", ClinicCode: &clinicCode,
	})), http.StatusOK)
	require.NoError(t, binary.NewCommand("device", "approve", strings.ToLower(device.Code)).Run())
	response := apitest.Must(client.SignInWithResponse(t.Context(), api.SignInJSONRequestBody{
		GroupwareStaffID: "dana", Password: fakes.Logins.Password, DeviceCode: device.Code, DeviceSecret: device.Secret,
	}))

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, new(api.RoleAdmin), response.JSON200.Profile.Role)
	assert.Equal(t, "Europe/Paris", response.JSON200.Profile.Clinic.Timezone)
}

func TestServerExitsCleanlyOnSIGTERM(t *testing.T) {
	process := apitest.BuildBinary(t, apitest.CreateDatabase(t)).StartProcess()

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, process.Wait())
}

func TestProductionBinaryImportsNothingFromDev(t *testing.T) {
	packages := apitest.Must(exec.Command("go", "list", "-deps", ".").Output())

	assert.NotContains(t, string(packages), "dayward/dev")
}

func TestServeNamesMissingVariable(t *testing.T) {
	t.Setenv("TOKEN_SECRET", "")

	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, io.Discard), "TOKEN_SECRET")
}

func TestServeRefusesGroupwareURLWithoutTLS(t *testing.T) {
	command := apitest.BuildBinary(t, apitest.CreateDatabase(t)).NewCommand("serve")
	command.Env = append(command.Env, "GROUPWARE_URL=http://groupware.invalid/authenticate")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "must be an https or loopback URL")
}

func TestDeviceApproveNamesUnknownCode(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))

	assert.EqualError(t, runCommand(t.Context(), []string{"device", "approve", "AB12-CD34"}, io.Discard), `no device has the code "AB12-CD34"`)
}

func TestClinicCreateRejectsTimeZoneAbbreviation(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))

	err := runCommand(t.Context(), []string{"clinic", "create", "--name", "Lakeside", "--timezone", "EST", "--admin", "dana"}, io.Discard)

	assert.ErrorContains(t, err, `time zone "EST" is not an IANA name`)
}

func TestDeviceListShowsRevokedDevice(t *testing.T) {
	clinic := apitest.StartClinic(t)
	t.Setenv("DATABASE_URL", clinic.Config.DatabaseURL)
	require.NoError(t, runCommand(t.Context(), []string{"device", "revoke", clinic.Device.Code}, io.Discard))
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"device", "list"}, &output))

	assert.Regexp(t, clinic.Device.Code+` +revoked +Test Clinic`, output.String())
}
