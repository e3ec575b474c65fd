package category

import (
	"context"

	"sunslate.app/server/internal/api/categoriesapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the category operations.
func NewHandler(service *Service) categoriesapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListCategories(ctx context.Context, _ categoriesapi.ListCategoriesRequestObject) (categoriesapi.ListCategoriesResponseObject, error) {
	categories, err := h.service.List(ctx, principal.UserID(ctx))
	return categoriesapi.ListCategories200JSONResponse(categories), err
}

func (h handler) CreateCategory(ctx context.Context, request categoriesapi.CreateCategoryRequestObject) (categoriesapi.CreateCategoryResponseObject, error) {
	created, err := h.service.Create(ctx, principal.UserID(ctx), *request.Body)
	return categoriesapi.CreateCategory201JSONResponse(created), err
}

func (h handler) UpdateCategory(ctx context.Context, request categoriesapi.UpdateCategoryRequestObject) (categoriesapi.UpdateCategoryResponseObject, error) {
	updated, err := h.service.Update(ctx, principal.UserID(ctx), request.ID, *request.Body)
	return categoriesapi.UpdateCategory200JSONResponse(updated), err
}

func (h handler) DeleteCategory(ctx context.Context, request categoriesapi.DeleteCategoryRequestObject) (categoriesapi.DeleteCategoryResponseObject, error) {
	return categoriesapi.DeleteCategory204Response{}, h.service.Delete(ctx, principal.UserID(ctx), request.ID)
}
