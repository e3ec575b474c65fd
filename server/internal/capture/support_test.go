package capture_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

// form is an encoded multipart request body.
type form struct {
	contentType string
	body        []byte
}

func encodeJPEG(t *testing.T, width int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 8)), nil))
	return encoded.Bytes()
}

func newFields() map[string]string {
	return map[string]string{
		"locationName": "Baker Beach",
		"lat":          "37.7936",
		"lon":          "-122.4836",
		"timezone":     "America/Los_Angeles",
		"eventType":    "sunset",
		"eventTime":    "2027-06-17T03:34:00.000Z",
		"savedAt":      "2027-06-15T11:00:00.000Z",
	}
}

// encodeForm declares content as image/jpeg, whatever it is.
func encodeForm(t *testing.T, fields map[string]string, content []byte) form {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	part, err := writer.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("image", "capture.jpg")},
		"Content-Type":        {"image/jpeg"},
	})
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return form{contentType: writer.FormDataContentType(), body: body.Bytes()}
}

func newValidForm(t *testing.T) form {
	return encodeForm(t, newFields(), encodeJPEG(t, 8))
}

func (f form) send(user *apptest.User, path string) *apptest.Response {
	return user.WithHeader("Content-Type", f.contentType).Put(path, f.body)
}

func newCapturePath(shoot api.Shoot) string {
	return apptest.ShootPath(shoot) + "/captures/" + uuid.NewString()
}

// attachCapture returns the path of the new capture.
func attachCapture(t *testing.T, user *apptest.User, shoot api.Shoot) string {
	path := newCapturePath(shoot)
	newValidForm(t).send(user, path).RequireStatus(http.StatusNoContent)
	return path
}

func listCaptures(user *apptest.User, shoot api.Shoot) []api.ShootCapture {
	return apptest.Decode[[]api.ShootCapture](user.Get(apptest.ShootPath(shoot)+"/captures"), http.StatusOK)
}

func countFiles(t *testing.T, server *apptest.Server) int {
	entries, err := os.ReadDir(server.App.Config.UploadDirectory)
	require.NoError(t, err)
	return len(entries)
}

// newBoardShoot starts a server with one shoot, which the board's owner created.
func newBoardShoot(t *testing.T) (*apptest.Server, apptest.Board, api.Shoot) {
	server := apptest.New(t)
	board := server.NewBoard()
	return server, board, board.Owner.CreateShoot(apptest.Object{"boardId": board.ID})
}
