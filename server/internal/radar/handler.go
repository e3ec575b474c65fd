package radar

import (
	"bytes"
	"context"
	"fmt"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/radarapi"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/principal"
)

type handler struct {
	service *Service
	plans   *plan.Service
}

// NewHandler returns the handler of the radar operations.
func NewHandler(service *Service, plans *plan.Service) radarapi.StrictServerInterface {
	return handler{service: service, plans: plans}
}

func (h handler) GetRadar(ctx context.Context, request radarapi.GetRadarRequestObject) (radarapi.GetRadarResponseObject, error) {
	if err := h.plans.RequirePro(ctx, principal.UserID(ctx), "Radar"); err != nil {
		return nil, err
	}
	report, err := h.service.GetReport(ctx, principal.UserID(ctx), geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon})
	if err != nil {
		return nil, err
	}
	response := radarapi.GetRadar200JSONResponse{
		Frames:       []api.RadarFrame{},
		MaxZoom:      maxZoom,
		Legend:       []api.RadarLegendStop{},
		Attributions: api.NewAttributions(report.Sources...),
	}
	for _, frame := range report.Frames {
		kind := api.RadarFrameKindPast
		if frame.IsForecast() {
			kind = api.RadarFrameKindForecast
		}
		tileURL := "/radar/tiles/" + frame.Token + "/{z}/{x}/{y}"
		response.Frames = append(response.Frames, api.RadarFrame{Time: frame.Time.UTC(), Kind: kind, TileURL: tileURL})
	}
	for _, stop := range report.Legend {
		response.Legend = append(response.Legend, api.RadarLegendStop{Dbz: stop.DBZ, Color: fmt.Sprintf("#%06X", stop.RGB)})
	}
	return response, nil
}

func (h handler) GetRadarTile(ctx context.Context, request radarapi.GetRadarTileRequestObject) (radarapi.GetRadarTileResponseObject, error) {
	image, err := h.service.GetTile(ctx, request.Token, Tile{Z: request.Z, X: request.X, Y: request.Y})
	return radarapi.GetRadarTile200ImagePngResponse{
		Body:          bytes.NewReader(image),
		ContentLength: int64(len(image)),
		Headers:       radarapi.GetRadarTile200ResponseHeaders{CacheControl: "private, max-age=3600"},
	}, err
}
