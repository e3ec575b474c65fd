package aurora

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/auroraapi"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
	plans   *plan.Service
}

// NewHandler returns the handler of the aurora operations.
func NewHandler(service *Service, plans *plan.Service) auroraapi.StrictServerInterface {
	return handler{service: service, plans: plans}
}

func (h handler) GetKpForecast(ctx context.Context, _ auroraapi.GetKpForecastRequestObject) (auroraapi.GetKpForecastResponseObject, error) {
	if err := h.plans.RequirePro(ctx, principal.UserID(ctx), "Aurora"); err != nil {
		return nil, err
	}
	forecast, err := h.service.GetKpForecast(ctx)
	if err != nil {
		return nil, err
	}
	intervals := make([]api.KpInterval, len(forecast.Intervals))
	for index, interval := range forecast.Intervals {
		intervals[index] = api.KpInterval{Time: interval.Time, Kp: interval.Kp}
	}
	return auroraapi.GetKpForecast200JSONResponse{
		ObservedUntil: forecast.ObservedUntil,
		Intervals:     intervals,
		Attributions:  api.NewAttributions(h.service.provider.Source()),
	}, nil
}
