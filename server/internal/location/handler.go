package location

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/locationapi"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the location operations.
func NewHandler(service *Service) locationapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListLocations(ctx context.Context, _ locationapi.ListLocationsRequestObject) (locationapi.ListLocationsResponseObject, error) {
	locations, err := h.service.List(ctx, principal.UserID(ctx))
	return locationapi.ListLocations200JSONResponse(toResponses(locations)), err
}

func (h handler) CreateLocation(ctx context.Context, request locationapi.CreateLocationRequestObject) (locationapi.CreateLocationResponseObject, error) {
	location, err := h.service.Create(ctx, principal.UserID(ctx), *request.Body)
	return locationapi.CreateLocation201JSONResponse(toResponse(location)), err
}

func (h handler) UpdateLocation(ctx context.Context, request locationapi.UpdateLocationRequestObject) (locationapi.UpdateLocationResponseObject, error) {
	location, err := h.service.Update(ctx, principal.UserID(ctx), request.ID, *request.Body)
	return locationapi.UpdateLocation200JSONResponse(toResponse(location)), err
}

func (h handler) ReorderLocations(ctx context.Context, request locationapi.ReorderLocationsRequestObject) (locationapi.ReorderLocationsResponseObject, error) {
	locations, err := h.service.Reorder(ctx, principal.UserID(ctx), request.Body.Ids)
	return locationapi.ReorderLocations200JSONResponse(toResponses(locations)), err
}

func (h handler) DeleteLocation(ctx context.Context, request locationapi.DeleteLocationRequestObject) (locationapi.DeleteLocationResponseObject, error) {
	return locationapi.DeleteLocation204Response{}, h.service.Delete(ctx, principal.UserID(ctx), request.ID)
}

func toResponse(location Location) api.Location {
	return api.Location{
		ID:        location.ID,
		Name:      location.Name,
		Lat:       location.Lat,
		Lon:       location.Lon,
		Timezone:  location.Timezone,
		Order:     location.SortOrder,
		CreatedAt: location.CreatedAt,
	}
}

func toResponses(locations []Location) []api.Location {
	responses := make([]api.Location, len(locations))
	for index, location := range locations {
		responses[index] = toResponse(location)
	}
	return responses
}
