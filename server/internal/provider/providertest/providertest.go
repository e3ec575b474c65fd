// Package providertest runs loopback servers that stand in for data providers in tests.
package providertest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/provider"
)

// Server records the requests that it receives. Its handlers can be replaced during a test.
type Server struct {
	// Source points a client at the server.
	Source provider.Source

	mutex          sync.Mutex
	defaultHandler http.Handler
	pathHandlers   map[string]http.Handler
	requests       map[string][]*http.Request
}

// NewServer starts a server that passes requests to handler until the test ends.
func NewServer(t testing.TB, handler http.Handler) *Server {
	server := &Server{
		defaultHandler: handler,
		pathHandlers:   map[string]http.Handler{},
		requests:       map[string][]*http.Request{},
	}
	listener := httptest.NewServer(http.HandlerFunc(server.handleRequest))
	t.Cleanup(listener.Close)
	server.Source = provider.Source{
		BaseURL:      listener.URL,
		UserAgent:    "Sunslate (test)",
		Attributions: []provider.Attribution{{Text: "Test data"}},
	}
	return server
}

func (s *Server) handleRequest(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	path := request.URL.Path
	s.requests[path] = append(s.requests[path], request)
	handler := s.pathHandlers[path]
	s.mutex.Unlock()
	if handler == nil {
		handler = s.defaultHandler
	}
	handler.ServeHTTP(writer, request)
}

// SetHandler replaces the handler of one path. A nil handler restores the default.
func (s *Server) SetHandler(path string, handler http.Handler) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pathHandlers[path] = handler
}

// ListRequests returns the requests received for path, oldest first.
func (s *Server) ListRequests(path string) []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests[path])
}

// RespondWith returns a handler that always sends status and body.
func RespondWith(status int, body string) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	})
}

// BlockUntilDisconnect returns a handler that never answers.
func BlockUntilDisconnect() http.Handler {
	return http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
}

// RespondWithSample returns a handler that sends the recorded response at name, which is relative
// to the samples directory of REFERENCE_DATA_DIR.
func RespondWithSample(t testing.TB, name string) http.Handler {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIR")
	require.NotEmpty(t, directory, "REFERENCE_DATA_DIR must be set")
	body, err := os.ReadFile(filepath.Join(directory, "samples", name))
	require.NoError(t, err)
	return RespondWith(http.StatusOK, string(body))
}
