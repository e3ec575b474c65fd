package shoot

import (
	"context"
	"errors"

	"sunslate.app/server/internal/api/shootsapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the shoot operations.
func NewHandler(service *Service) shootsapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListShoots(ctx context.Context, _ shootsapi.ListShootsRequestObject) (shootsapi.ListShootsResponseObject, error) {
	shoots, err := h.service.List(ctx, principal.UserID(ctx))
	return shootsapi.ListShoots200JSONResponse(shoots), err
}

func (h handler) CreateShoot(ctx context.Context, request shootsapi.CreateShootRequestObject) (shootsapi.CreateShootResponseObject, error) {
	created, err := h.service.Create(ctx, principal.UserID(ctx), *request.Body)
	return shootsapi.CreateShoot201JSONResponse(created), err
}

func (h handler) GetShoot(ctx context.Context, request shootsapi.GetShootRequestObject) (shootsapi.GetShootResponseObject, error) {
	found, err := h.service.Get(ctx, principal.UserID(ctx), request.ID)
	return shootsapi.GetShoot200JSONResponse(found), err
}

func (h handler) UpdateShoot(ctx context.Context, request shootsapi.UpdateShootRequestObject) (shootsapi.UpdateShootResponseObject, error) {
	updated, err := h.service.Update(ctx, principal.UserID(ctx), request.ID, *request.Body)
	return shootsapi.UpdateShoot200JSONResponse(updated), err
}

func (h handler) ListShootScores(ctx context.Context, request shootsapi.ListShootScoresRequestObject) (shootsapi.ListShootScoresResponseObject, error) {
	samples, err := h.service.ListScores(ctx, principal.UserID(ctx), request.ID)
	return shootsapi.ListShootScores200JSONResponse(samples), err
}

func (h handler) DeleteShoot(ctx context.Context, request shootsapi.DeleteShootRequestObject) (shootsapi.DeleteShootResponseObject, error) {
	deleted, err := h.service.Delete(ctx, principal.UserID(ctx), request.ID)
	if errors.Is(err, errDeleted) {
		return shootsapi.DeleteShoot204Response{}, nil
	}
	return shootsapi.DeleteShoot200JSONResponse(deleted), err
}
