// Package apptest runs the real server on its own PostgreSQL database for a test, and validates
// every response against the OpenAPI file.
package apptest

import (
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/clock/clocktest"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/database/databasetest"
)

// StartTime is the initial time of a test server's clock.
var StartTime = time.Date(2027, time.June, 15, 12, 0, 0, 0, time.UTC)

// Option changes the dependencies before the server is wired.
type Option = func(dependencies *app.Dependencies)

// Server is a running server that stops when the test ends.
type Server struct {
	App   *app.App
	Clock *clocktest.Clock
	// URL is the server's loopback address, for tests that need a real connection.
	URL string
	t   testing.TB
}

// New starts a server on a new database.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings, err := config.Load(NewEnvironment(t))
	require.NoError(t, err)

	clock := clocktest.New(StartTime)
	dependencies := app.Dependencies{
		Config:     settings,
		DB:         databasetest.Open(t, settings.DatabaseURL),
		Clock:      clock,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		BcryptCost: bcrypt.MinCost,
	}
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	return startServer(t, dependencies, clock)
}

// NewEnvironment returns valid environment variables that name a new database.
func NewEnvironment(t testing.TB) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":             databasetest.Create(t),
		"JWT_SECRET":               rand.Text() + rand.Text(),
		"UPLOAD_DIRECTORY":         t.TempDir(),
		"AUTH_REQUESTS_PER_MINUTE": "100000",
	}
}

// NewReplica starts a second server that shares the database, clock and settings, and no memory.
func (s *Server) NewReplica() *Server {
	s.t.Helper()
	dependencies := s.App.Dependencies
	dependencies.DB = databasetest.Open(s.t, dependencies.Config.DatabaseURL)
	return startServer(s.t, dependencies, s.Clock)
}

// RunJob runs a scheduled job to completion.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunJob(s.t.Context(), name))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var count int64
	require.NoError(s.t, s.App.DB.WithContext(s.t.Context()).Table(table).Count(&count).Error)
	return int(count)
}

func startServer(t testing.TB, dependencies app.Dependencies, clock *clocktest.Clock) *Server {
	t.Helper()
	application, err := app.New(dependencies)
	require.NoError(t, err)
	t.Cleanup(application.StartJobs())
	listener := httptest.NewServer(application.Router)
	t.Cleanup(listener.Close)
	return &Server{App: application, Clock: clock, URL: listener.URL, t: t}
}
