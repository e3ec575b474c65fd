package apptest

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// Object is a JSON object in a request body.
type Object = map[string]any

// Client sends requests to the router. It is safe for concurrent use.
type Client struct {
	server *Server
	header http.Header
	// getAccessToken is nil for an anonymous client.
	getAccessToken func() string
}

// Anonymous returns a client that sends no token.
func (s *Server) Anonymous() Client {
	return Client{server: s, header: http.Header{}}
}

// WithToken returns a client that always sends accessToken.
func (s *Server) WithToken(accessToken string) Client {
	return s.Anonymous().WithHeader("Authorization", "Bearer "+accessToken)
}

// WithHeader returns a copy of the client that also sends the given header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) *Response {
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) *Response {
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) *Response {
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) *Response {
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) *Response {
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends a request, and fails the test if the response violates the OpenAPI file.
func (c Client) Send(method, path string, body any) *Response {
	t := c.server.t
	content, contentType := EncodeBody(t, body)
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(content))
	if body != nil {
		request.Header.Set("Content-Type", contentType)
	}
	if c.getAccessToken != nil {
		request.Header.Set("Authorization", "Bearer "+c.getAccessToken())
	}
	maps.Copy(request.Header, c.header)

	recorder := httptest.NewRecorder()
	c.server.App.Router.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: t}
	assert.NoError(t, validateResponse(request, response), "response to %s %s violates the OpenAPI file", method, path)
	return response
}

// EncodeBody encodes a request body as JSON, unless it is nil, a []byte or a Form.
func EncodeBody(t testing.TB, body any) (content []byte, contentType string) {
	switch body := body.(type) {
	case nil:
		return nil, ""
	case Form:
		return body.Body, body.ContentType
	case []byte:
		return body, "application/json"
	default:
		encoded, err := json.Marshal(body)
		assert.NoError(t, err, "encode request body")
		return encoded, "application/json"
	}
}

// SendConcurrently calls send from requestCount goroutines and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
