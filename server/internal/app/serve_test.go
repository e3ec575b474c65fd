package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
)

func isListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}

func TestShutdownCompletesRunningRequest(t *testing.T) {
	log := &apptest.LogBuffer{}
	dependencies := apptest.New(t).App.Dependencies
	dependencies.Config.Host, dependencies.Config.Port = "127.0.0.1", 0
	dependencies.Logger = slog.New(slog.NewTextHandler(log, nil))
	application, err := app.New(dependencies)
	require.NoError(t, err)

	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	respondDuringShutdown := func(writer http.ResponseWriter, request *http.Request) {
		startShutdown()
		assert.Eventually(t, func() bool { return !isListening(request.Host) }, 10*time.Second, 10*time.Millisecond)
		writer.WriteHeader(http.StatusNoContent)
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, http.HandlerFunc(respondDuringShutdown)) }()

	response, err := http.Get(log.WaitForServerURL(t))

	require.NoError(t, err)
	assert.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
