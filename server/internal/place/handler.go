package place

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/placeapi"
	"sunslate.app/server/internal/geo"
)

// maxNameLength is the longest name that a saved location accepts, in characters.
const maxNameLength = 80

type handler struct {
	search    *SearchService
	positions *PositionService
}

// NewHandler returns the handler of the place operations.
func NewHandler(search *SearchService, positions *PositionService) placeapi.StrictServerInterface {
	return handler{search: search, positions: positions}
}

func (h handler) SearchPlaces(ctx context.Context, request placeapi.SearchPlacesRequestObject) (placeapi.SearchPlacesResponseObject, error) {
	places, sources, err := h.search.SearchPlaces(ctx, request.Params.Q)
	if err != nil {
		return nil, err
	}
	results := make([]api.PlaceMatch, len(places))
	for index, place := range places {
		results[index] = api.PlaceMatch{
			Name:     truncateName(place.Name),
			Region:   api.OmitEmpty(place.Region),
			Country:  api.OmitEmpty(place.Country),
			Lat:      place.Lat,
			Lon:      place.Lon,
			Timezone: place.Timezone,
		}
	}
	return placeapi.SearchPlaces200JSONResponse{Results: results, Attributions: api.NewAttributions(sources...)}, nil
}

func (h handler) DescribePosition(ctx context.Context, request placeapi.DescribePositionRequestObject) (placeapi.DescribePositionResponseObject, error) {
	place, sources, err := h.positions.DescribePosition(ctx, geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon})
	if err != nil {
		return nil, err
	}
	return placeapi.DescribePosition200JSONResponse{
		Timezone:     place.Timezone,
		Name:         api.OmitEmpty(truncateName(place.Name)),
		Region:       api.OmitEmpty(place.Region),
		Country:      api.OmitEmpty(place.Country),
		Attributions: api.NewAttributions(sources...),
	}, nil
}

func truncateName(name string) string {
	characters := []rune(name)
	if len(characters) <= maxNameLength {
		return name
	}
	return string(characters[:maxNameLength-1]) + "…"
}
