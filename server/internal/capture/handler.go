package capture

import (
	"context"
	"mime/multipart"

	"github.com/gin-gonic/gin/binding"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/capturesapi"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/principal"
)

// maxFormMemoryBytes exceeds the operation's x-max-body-bytes, so no part goes to a temporary file.
const maxFormMemoryBytes = 32 << 20

var errMalformedUpload = apperror.InvalidField("image", "Send the image as one file.")

type handler struct {
	service *Service
}

// NewHandler returns the handler of the capture operations.
func NewHandler(service *Service) capturesapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListShootCaptures(ctx context.Context, request capturesapi.ListShootCapturesRequestObject) (capturesapi.ListShootCapturesResponseObject, error) {
	captures, err := h.service.List(ctx, principal.UserID(ctx), request.ID)
	return capturesapi.ListShootCaptures200JSONResponse(captures), err
}

func (h handler) AttachCapture(ctx context.Context, request capturesapi.AttachCaptureRequestObject) (capturesapi.AttachCaptureResponseObject, error) {
	upload, err := parseUpload(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := upload.Image.Bytes()
	if err != nil {
		return nil, err
	}
	details := api.ScoutCapture{
		ID:           request.CaptureID,
		LocationName: upload.LocationName,
		Lat:          upload.Lat,
		Lon:          upload.Lon,
		Timezone:     upload.Timezone,
		EventType:    upload.EventType,
		EventTime:    upload.EventTime,
		SavedAt:      upload.SavedAt,
	}
	return capturesapi.AttachCapture204Response{}, h.service.Attach(ctx, principal.UserID(ctx), request.ID, details, image)
}

func (h handler) RemoveCapture(ctx context.Context, request capturesapi.RemoveCaptureRequestObject) (capturesapi.RemoveCaptureResponseObject, error) {
	return capturesapi.RemoveCapture204Response{}, h.service.Remove(ctx, principal.UserID(ctx), request.ID, request.CaptureID)
}

func (h handler) GetCaptureImage(ctx context.Context, request capturesapi.GetCaptureImageRequestObject) (capturesapi.GetCaptureImageResponseObject, error) {
	image, sizeBytes, err := h.service.OpenImage(ctx, principal.UserID(ctx), request.ID, request.CaptureID)
	return capturesapi.GetCaptureImage200ImageJpegResponse{Body: image, ContentLength: sizeBytes}, err
}

// parseUpload reads a form whose fields the router has validated against the OpenAPI schema.
func parseUpload(body *multipart.Reader) (upload api.CaptureUpload, err error) {
	form, err := body.ReadForm(maxFormMemoryBytes)
	if err != nil || len(form.File) != 1 || len(form.File["image"]) != 1 {
		return upload, errMalformedUpload
	}
	if err := binding.MapFormWithTag(&upload, form.Value, "json"); err != nil {
		return upload, errMalformedUpload
	}
	upload.Image.InitFromMultipart(form.File["image"][0])
	return upload, nil
}
