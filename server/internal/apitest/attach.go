package apitest

import (
	"testing"

	"dayward/internal/app"
	"dayward/internal/postgres"
)

// AttachServer returns the Server for a database and a server that the caller manages.
// Its Clock and Groupware are nil.
func AttachServer(t testing.TB, serverURL, databaseURL string) *Server {
	t.Helper()
	pool := Must(postgres.Connect(t.Context(), databaseURL))
	t.Cleanup(pool.Close)
	return &Server{URL: serverURL, Config: app.Config{DatabaseURL: databaseURL}, Pool: pool, t: t}
}
