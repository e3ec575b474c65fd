package calendarfeed

import (
	"context"
	"io"
	"net/http"

	"sunslate.app/server/internal/api/calendarapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the calendar feed operations.
func NewHandler(service *Service) calendarapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) GetCalendarFeed(ctx context.Context, _ calendarapi.GetCalendarFeedRequestObject) (calendarapi.GetCalendarFeedResponseObject, error) {
	feed, err := h.service.Get(ctx, principal.UserID(ctx))
	return calendarapi.GetCalendarFeed200JSONResponse(feed), err
}

func (h handler) UpdateCalendarFeedFilter(ctx context.Context, request calendarapi.UpdateCalendarFeedFilterRequestObject) (calendarapi.UpdateCalendarFeedFilterResponseObject, error) {
	feed, err := h.service.UpdateFilter(ctx, principal.UserID(ctx), *request.Body)
	return calendarapi.UpdateCalendarFeedFilter200JSONResponse(feed), err
}

func (h handler) RotateCalendarFeedAddress(ctx context.Context, _ calendarapi.RotateCalendarFeedAddressRequestObject) (calendarapi.RotateCalendarFeedAddressResponseObject, error) {
	feed, err := h.service.RotateAddress(ctx, principal.UserID(ctx))
	return calendarapi.RotateCalendarFeedAddress200JSONResponse(feed), err
}

func (h handler) RevokeCalendarFeedAddress(ctx context.Context, _ calendarapi.RevokeCalendarFeedAddressRequestObject) (calendarapi.RevokeCalendarFeedAddressResponseObject, error) {
	return calendarapi.RevokeCalendarFeedAddress204Response{}, h.service.RevokeAddress(ctx, principal.UserID(ctx))
}

func (h handler) ExportCalendarFeed(ctx context.Context, request calendarapi.ExportCalendarFeedRequestObject) (calendarapi.ExportCalendarFeedResponseObject, error) {
	calendar, err := h.service.Export(ctx, request.Token)
	return calendarResponse(calendar), err
}

// calendarResponse replaces the generated response, whose Content-Type names no charset.
type calendarResponse string

func (r calendarResponse) VisitExportCalendarFeedResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/calendar; charset=utf-8")
	writer.Header().Set("Cache-Control", "private, no-cache")
	_, err := io.WriteString(writer, string(r))
	return err
}
