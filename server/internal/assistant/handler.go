package assistant

import (
	"context"

	"sunslate.app/server/internal/api/assistantapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the assistant operations.
func NewHandler(service *Service) assistantapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) SendAssistantMessage(ctx context.Context, request assistantapi.SendAssistantMessageRequestObject) (assistantapi.SendAssistantMessageResponseObject, error) {
	reply, err := h.service.Reply(ctx, principal.UserID(ctx), *request.Body)
	return assistantapi.SendAssistantMessage200JSONResponse(reply), err
}

func (h handler) GetAssistantUsage(ctx context.Context, _ assistantapi.GetAssistantUsageRequestObject) (assistantapi.GetAssistantUsageResponseObject, error) {
	usage, err := h.service.GetUsage(ctx, principal.UserID(ctx))
	return assistantapi.GetAssistantUsage200JSONResponse(usage), err
}
