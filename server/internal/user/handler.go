package user

import (
	"context"

	"sunslate.app/server/internal/api/accountapi"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
	clock   clock.Clock
}

// NewHandler returns the handler of the account operations.
func NewHandler(service *Service, clock clock.Clock) accountapi.StrictServerInterface {
	return handler{service: service, clock: clock}
}

func (h handler) GetMe(ctx context.Context, _ accountapi.GetMeRequestObject) (accountapi.GetMeResponseObject, error) {
	user, err := h.service.Get(ctx, principal.UserID(ctx))
	if err != nil {
		return nil, err
	}
	return accountapi.GetMe200JSONResponse(user.ToResponse(h.clock.Now())), nil
}

func (h handler) UpdateMe(ctx context.Context, request accountapi.UpdateMeRequestObject) (accountapi.UpdateMeResponseObject, error) {
	user, err := h.service.Update(ctx, principal.UserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return accountapi.UpdateMe200JSONResponse(user.ToResponse(h.clock.Now())), nil
}

func (h handler) DeleteMe(ctx context.Context, _ accountapi.DeleteMeRequestObject) (accountapi.DeleteMeResponseObject, error) {
	return accountapi.DeleteMe204Response{}, h.service.Delete(ctx, principal.UserID(ctx))
}
