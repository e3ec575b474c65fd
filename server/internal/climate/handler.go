package climate

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/climateapi"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
	plans   *plan.Service
}

// NewHandler returns the handler of the climate operations.
func NewHandler(service *Service, plans *plan.Service) climateapi.StrictServerInterface {
	return handler{service: service, plans: plans}
}

func (h handler) GetClimate(ctx context.Context, request climateapi.GetClimateRequestObject) (climateapi.GetClimateResponseObject, error) {
	if err := h.plans.RequirePro(ctx, principal.UserID(ctx), "the Seasonal Planner"); err != nil {
		return nil, err
	}
	summary, err := h.service.GetSummary(ctx, geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon}.Cell())
	if err != nil {
		return nil, err
	}
	response := climateapi.GetClimate200JSONResponse{
		FirstYear:    summary.FirstYear,
		LastYear:     summary.LastYear,
		Attributions: api.NewAttributions(h.service.archive.Source()),
	}
	for index, averages := range summary.Months {
		response.Months = append(response.Months, api.ClimateMonth{
			Month:           index + 1,
			ClearDayPercent: averages.ClearDayPercent,
			RainDayPercent:  averages.RainDayPercent,
			DailyPrecip:     averages.DailyPrecip,
			TempLow:         averages.TempLow,
			TempHigh:        averages.TempHigh,
		})
	}
	return response, nil
}
