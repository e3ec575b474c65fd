package apptest

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/textproto"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Form is an encoded multipart request body.
type Form struct {
	ContentType string
	Body        []byte
}

// EncodeForm encodes each []byte of fields as a file declared image/jpeg, and any other value as text.
func EncodeForm(t testing.TB, fields Object) Form {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		content, isFile := value.([]byte)
		if !isFile {
			require.NoError(t, writer.WriteField(name, fmt.Sprint(value)))
			continue
		}
		part, err := writer.CreatePart(textproto.MIMEHeader{
			"Content-Disposition": {multipart.FileContentDisposition(name, "capture.jpg")},
			"Content-Type":        {"image/jpeg"},
		})
		require.NoError(t, err)
		_, err = part.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return Form{ContentType: writer.FormDataContentType(), Body: body.Bytes()}
}

// EncodeJPEG returns a black image of the given width.
func EncodeJPEG(t testing.TB, width int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 8)), nil))
	return encoded.Bytes()
}

// NewCaptureForm returns a valid body for attaching a capture, with each of overrides applied.
func NewCaptureForm(t testing.TB, overrides ...Object) Form {
	t.Helper()
	return EncodeForm(t, mergeObjects(Object{
		"locationName": "Baker Beach",
		"lat":          37.7936,
		"lon":          -122.4836,
		"timezone":     "America/Los_Angeles",
		"eventType":    "sunset",
		"eventTime":    "2027-06-17T03:34:00.000Z",
		"savedAt":      StartTime.Add(-time.Hour).Format(time.RFC3339),
		"image":        EncodeJPEG(t, 8),
	}, overrides...))
}
