package provider_test

import (
	"context"
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/providertest"
)

var dataRequest = provider.Request{Path: "/data"}

func TestGetSendsUserAgentAndEscapedQuery(t *testing.T) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusOK, "body"))
	client := provider.NewClient(server.Source, provider.Limits{})
	query := url.Values{"q": {"a&count=1#b"}}

	body, err := client.Get(t.Context(), provider.Request{Path: "/data", Query: query})

	require.NoError(t, err)
	assert.Equal(t, "body", string(body))
	received := server.ListRequests("/data")[0]
	assert.Equal(t, server.Source.UserAgent, received.UserAgent())
	assert.Equal(t, query, received.URL.Query())
}

func TestGetReportsStatusAndBodyOfFailure(t *testing.T) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusBadRequest, "reason"))

	_, err := provider.NewClient(server.Source, provider.Limits{}).Get(t.Context(), dataRequest)

	var statusError *provider.StatusError
	require.ErrorAs(t, err, &statusError)
	assert.Equal(t, &provider.StatusError{StatusCode: http.StatusBadRequest, Body: []byte("reason")}, statusError)
}

func TestGetRejectsOversizedBody(t *testing.T) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusOK, "12345"))

	_, err := provider.NewClient(server.Source, provider.Limits{MaxBodyBytes: 4}).Get(t.Context(), dataRequest)

	assert.ErrorContains(t, err, "body exceeds 4 bytes")
}

func TestTimeoutErrorOmitsQuery(t *testing.T) {
	server := providertest.NewServer(t, providertest.BlockUntilDisconnect())
	client := provider.NewClient(server.Source, provider.Limits{Timeout: 10 * time.Millisecond})

	_, err := client.Get(t.Context(), provider.Request{Path: "/data", Query: url.Values{"q": {"private"}}})

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), "private")
}

func TestConcurrencyLimitSerializesRequests(t *testing.T) {
	var activeCount, overlapCount atomic.Int32
	server := providertest.NewServer(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		if activeCount.Add(1) > 1 {
			overlapCount.Add(1)
		}
		time.Sleep(time.Millisecond)
		activeCount.Add(-1)
	}))
	client := provider.NewClient(server.Source, provider.Limits{Concurrency: 1})

	var callers sync.WaitGroup
	for range 20 {
		callers.Go(func() {
			_, err := client.Get(t.Context(), dataRequest)
			assert.NoError(t, err)
		})
	}
	callers.Wait()

	assert.Zero(t, overlapCount.Load())
}

func TestSharedQuotaCountsTheCostOfEveryClient(t *testing.T) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusOK, ""))
	limits := provider.Limits{Quotas: []*provider.Quota{provider.NewQuota(8, 24*time.Hour)}}
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	_, err := provider.NewClient(server.Source, limits).Get(ctx, provider.Request{Path: "/data", Cost: 2})
	require.NoError(t, err)

	_, err = provider.NewClient(server.Source, limits).Get(ctx, dataRequest)

	assert.ErrorContains(t, err, "wait for quota")
	assert.Len(t, server.ListRequests("/data"), 1)
}

func TestRateLimitResponsePausesRequests(t *testing.T) {
	cases := map[string]struct {
		retryAfter           string
		expectedRequestCount int
	}{
		"seconds":     {"3600", 1},
		"future date": {time.Now().Add(time.Hour).UTC().Format(http.TimeFormat), 1},
		"no header":   {"", 1},
		"past date":   {time.Now().Add(-time.Hour).UTC().Format(http.TimeFormat), 2},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := providertest.NewServer(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
				writer.Header().Set("Retry-After", testCase.retryAfter)
				writer.WriteHeader(http.StatusTooManyRequests)
			}))

			sendFailingRequests(t, server, 2)

			assert.Len(t, server.ListRequests("/data"), testCase.expectedRequestCount)
		})
	}
}

func TestRepeatedServerErrorsPauseRequests(t *testing.T) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusInternalServerError, ""))

	sendFailingRequests(t, server, 30)

	assert.Len(t, server.ListRequests("/data"), 10)
}

func TestRepeatedClientErrorsDoNotPauseRequests(t *testing.T) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusNotFound, ""))

	sendFailingRequests(t, server, 30)

	assert.Len(t, server.ListRequests("/data"), 30)
}

func sendFailingRequests(t *testing.T, server *providertest.Server, requestCount int) {
	t.Helper()
	client := provider.NewClient(server.Source, provider.Limits{})
	for range requestCount {
		_, err := client.Get(t.Context(), dataRequest)
		require.Error(t, err)
	}
}
