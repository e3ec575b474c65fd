package apptest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
)

// Response is a recorded response.
type Response struct {
	Status int
	Header http.Header
	// Body holds the bytes as sent, so it is compressed when Content-Encoding says so.
	Body []byte
	t    testing.TB
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	content, err := response.decompressBody()
	require.NoError(response.t, err)
	var body Body
	require.NoError(response.t, json.Unmarshal(content, &body))
	return body
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
}

// RequireError stops the test unless the response is the expected error, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	body := Decode[api.ErrorBody](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "response body: %s", r.Body)
	return body
}

// RequireInvalidField stops the test unless the response is a validation error that names field,
// and returns that field's message.
func (r *Response) RequireInvalidField(field string) string {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, "validation_failed")
	require.NotNil(r.t, body.Fields)
	require.Contains(r.t, *body.Fields, field)
	return (*body.Fields)[field]
}

func (r *Response) decompressBody() ([]byte, error) {
	if r.Header.Get("Content-Encoding") != "gzip" || len(r.Body) == 0 {
		return r.Body, nil
	}
	reader, err := gzip.NewReader(bytes.NewReader(r.Body))
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}
