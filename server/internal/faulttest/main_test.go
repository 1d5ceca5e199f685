// Package faulttest_test runs the production binary as separate processes. It checks every operation
// in openapi.yaml for authorization and invalid input, and injects faults during writes.
package faulttest_test

import (
	"log"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dayward/internal/apitest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
	// serverApplicationName identifies the server's connections in pg_stat_activity.
	serverApplicationName = "dayward_under_test"
)

var binaryPath string

func TestMain(m *testing.M) {
	directory := apitest.Must(os.MkdirTemp("", "dayward-faulttest"))
	defer os.RemoveAll(directory)
	var err error
	if binaryPath, err = apitest.CompileBinary(directory); err != nil {
		log.Panic(err)
	}
	m.Run()
}

// deployment is a database, a media directory and the first server process on them.
type deployment struct {
	*apitest.Server
	t       *testing.T
	binary  *apitest.Binary
	process *apitest.Process
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	binary := configureBinary(t, apitest.CreateDatabase(t))
	return newDeployment(t, binary, binary.StartProcess())
}

func configureBinary(t *testing.T, databaseURL string) *apitest.Binary {
	t.Helper()
	binary := apitest.ConfigureBinary(t, binaryPath, databaseURL)
	binary.Env = append(binary.Env, "PGAPPNAME="+serverApplicationName)
	return binary
}

func newDeployment(t *testing.T, binary *apitest.Binary, process *apitest.Process) *deployment {
	return &deployment{Server: binary.ConnectToProcess(process), t: t, binary: binary, process: process}
}

// waitUntilTrue polls sql, which selects one boolean.
func (d *deployment) waitUntilTrue(sql string, args ...any) {
	d.t.Helper()
	require.Eventually(d.t, func() bool { return apitest.QueryValue[bool](d.Server, sql, args...) }, waitTimeout, pollInterval, sql)
}

func (d *deployment) countAuditEntries() int {
	return apitest.QueryValue[int](d.Server, `SELECT count(*) FROM audit_log`)
}
