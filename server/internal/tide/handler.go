package tide

import (
	"context"
	"math"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/tideapi"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/principal"
	"sunslate.app/server/internal/sealevel"
)

type handler struct {
	service *Service
	plans   *plan.Service
}

// NewHandler returns the handler of the tide operations.
func NewHandler(service *Service, plans *plan.Service) tideapi.StrictServerInterface {
	return handler{service: service, plans: plans}
}

func (h handler) GetTides(ctx context.Context, request tideapi.GetTidesRequestObject) (tideapi.GetTidesResponseObject, error) {
	if err := h.plans.RequirePro(ctx, principal.UserID(ctx), "Tide"); err != nil {
		return nil, err
	}
	tide, err := h.service.getReport(ctx, geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon})
	if err != nil {
		return nil, err
	}
	return tideapi.GetTides200JSONResponse(encodeReport(tide, h.service.getReportPeriod())), nil
}

// encodeReport returns the part of tide within period. A nil tide is an unsupported position.
func encodeReport(tide *report, period sealevel.Period) api.TideReport {
	response := api.TideReport{Extremes: []api.TidePoint{}, Curve: []api.TidePoint{}, Attributions: []api.Attribution{}}
	if tide == nil {
		return response
	}
	response.Supported = true
	response.Estimated = tide.station == nil
	response.Interpolated = tide.predictions.Value.IsInterpolated
	response.Distance = new(math.Round(tide.distanceKm * 1000))
	response.Datum = new(api.TideDatum(tide.datum))
	response.FetchedAt = &tide.predictions.FetchedAt
	response.Attributions = api.NewAttributions(tide.source)
	if tide.station != nil {
		response.Station = &api.TideStation{ID: tide.station.ID, Name: tide.station.Name}
	}
	for _, extreme := range tide.predictions.Value.Extremes {
		pointType := api.TidePointTypeL
		if extreme.IsHigh {
			pointType = api.TidePointTypeH
		}
		if period.Contains(extreme.Time) {
			response.Extremes = append(response.Extremes, encodePoint(extreme.Sample, pointType))
		}
	}
	for _, sample := range tide.predictions.Value.Curve {
		if period.Contains(sample.Time) {
			response.Curve = append(response.Curve, encodePoint(sample, api.TidePointTypeCurve))
		}
	}
	return response
}

func encodePoint(sample sealevel.Sample, pointType api.TidePointType) api.TidePoint {
	return api.TidePoint{Time: sample.Time.UTC(), Height: math.Round(sample.Height*1000) / 1000, Type: pointType}
}
