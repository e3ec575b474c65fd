package notice

import (
	"context"

	"sunslate.app/server/internal/api/notificationsapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the notification operations.
func NewHandler(service *Service) notificationsapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListScoreNotices(ctx context.Context, request notificationsapi.ListScoreNoticesRequestObject) (notificationsapi.ListScoreNoticesResponseObject, error) {
	page, err := h.service.List(ctx, principal.UserID(ctx), request.Params.After)
	return notificationsapi.ListScoreNotices200JSONResponse(page), err
}

func (h handler) GetNotificationSettings(ctx context.Context, _ notificationsapi.GetNotificationSettingsRequestObject) (notificationsapi.GetNotificationSettingsResponseObject, error) {
	settings, err := h.service.GetSettings(ctx, principal.UserID(ctx))
	return notificationsapi.GetNotificationSettings200JSONResponse(settings), err
}

func (h handler) UpdateNotificationSettings(ctx context.Context, request notificationsapi.UpdateNotificationSettingsRequestObject) (notificationsapi.UpdateNotificationSettingsResponseObject, error) {
	err := h.service.UpdateSettings(ctx, principal.UserID(ctx), *request.Body)
	return notificationsapi.UpdateNotificationSettings200JSONResponse(*request.Body), err
}
