package provider

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	defaultConcurrency  = 8
	defaultTimeout      = 15 * time.Second
	defaultMaxBodyBytes = 4 << 20
	maxErrorBodyBytes   = 1024
)

// Limits bound the load that a Client puts on its service and on this server. A zero field
// takes its default.
type Limits struct {
	// Concurrency is the number of simultaneous requests; further ones queue. Default 8.
	Concurrency int
	// Quotas must all have room for a request. Clients may share a quota.
	Quotas []*Quota
	// Timeout covers one request from connecting to the last byte. Default 15 s.
	Timeout time.Duration
	// MaxBodyBytes is the largest decompressed response. Default 4 MiB.
	MaxBodyBytes int64
	// RefusesRedirects makes a redirect a *StatusError, so only the configured host is requested.
	RefusesRedirects bool
}

// Request is a GET request relative to the source's base URL.
type Request struct {
	Path   string
	Query  url.Values
	Accept string
	// Cost is the number of calls that the request counts as in each quota. Default 1.
	Cost int
	// ErrorHeader names a response header that marks a failure despite status 200.
	ErrorHeader string
}

// StatusError reports a response whose status is not 200.
type StatusError struct {
	StatusCode int
	// Body is the first kilobyte of the response.
	Body []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %.200q", e.StatusCode, e.Body)
}

// Client sends requests to one source. Each Client has its own connections and queue, so a
// service that hangs delays only its own callers. It never retries: the cache decides when to
// ask again.
type Client struct {
	source       Source
	httpClient   *http.Client
	slots        *semaphore.Weighted
	quotas       []*Quota
	maxBodyBytes int64
	breaker      circuitBreaker
}

// NewClient returns a client for source that stays within limits.
func NewClient(source Source, limits Limits) *Client {
	concurrency := cmp.Or(limits.Concurrency, defaultConcurrency)
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = concurrency
	httpClient := &http.Client{Transport: transport, Timeout: cmp.Or(limits.Timeout, defaultTimeout)}
	if limits.RefusesRedirects {
		httpClient.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	}
	return &Client{
		source:       source,
		httpClient:   httpClient,
		slots:        semaphore.NewWeighted(int64(concurrency)),
		quotas:       limits.Quotas,
		maxBodyBytes: cmp.Or(limits.MaxBodyBytes, defaultMaxBodyBytes),
	}
}

// Source returns the source that the client was created for.
func (c *Client) Source() Source {
	return c.source
}

// HasQuota reports whether the service limits the number of calls.
func (c *Client) HasQuota() bool {
	return len(c.quotas) > 0
}

// GetJSON sends request and decodes the response into target.
func (c *Client) GetJSON(ctx context.Context, request Request, target any) error {
	body, err := c.Get(ctx, request)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(body, target); err != nil {
		return fmt.Errorf("decode response of GET %s: %w", request.Path, err)
	}
	return nil
}

// Get sends request and returns the body of a 200 response. Any other status is a *StatusError.
func (c *Client) Get(ctx context.Context, request Request) ([]byte, error) {
	body, err := c.sendWithinLimits(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("GET %s: %w", request.Path, err)
	}
	return body, nil
}

func (c *Client) sendWithinLimits(ctx context.Context, request Request) ([]byte, error) {
	if err := c.slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a request slot: %w", err)
	}
	defer c.slots.Release(1)

	if err := c.breaker.checkClosed(); err != nil {
		return nil, err
	}
	for _, quota := range c.quotas {
		if err := quota.limiter.WaitN(ctx, cmp.Or(request.Cost, 1)); err != nil {
			return nil, fmt.Errorf("wait for quota: %w", err)
		}
	}
	body, err := c.send(ctx, request)
	// A request that its caller cancelled says nothing about the service.
	if ctx.Err() == nil {
		c.breaker.recordResult(err)
	}
	return body, err
}

func (c *Client) send(ctx context.Context, request Request) ([]byte, error) {
	address := c.source.BaseURL + request.Path
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, err
	}
	httpRequest.URL.RawQuery = request.Query.Encode()
	httpRequest.Header.Set("User-Agent", c.source.UserAgent)
	httpRequest.Header.Set("Accept", cmp.Or(request.Accept, "*/*"))

	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		// The *url.Error wrapper quotes the query, which would put search text in the log.
		return nil, errors.Unwrap(err)
	}
	defer func() { _ = response.Body.Close() }()
	c.breaker.applyRetryAfter(response)

	body, err := io.ReadAll(io.LimitReader(response.Body, c.maxBodyBytes+1))
	switch {
	case err != nil:
		return nil, fmt.Errorf("read body: %w", err)
	case int64(len(body)) > c.maxBodyBytes:
		return nil, fmt.Errorf("body exceeds %d bytes", c.maxBodyBytes)
	case response.StatusCode != http.StatusOK:
		return nil, &StatusError{StatusCode: response.StatusCode, Body: bytes.Clone(body[:min(len(body), maxErrorBodyBytes)])}
	case len(response.Header.Values(request.ErrorHeader)) > 0:
		return nil, fmt.Errorf("%s: %.200q", request.ErrorHeader, response.Header.Get(request.ErrorHeader))
	}
	return body, nil
}
