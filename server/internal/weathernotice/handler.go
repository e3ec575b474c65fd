package weathernotice

import (
	"context"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/weathernoticeapi"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/weather"
)

var severityNames = map[weather.Severity]api.WeatherNoticeSeverity{
	weather.SeverityUnknown:  api.WeatherNoticeSeverityUnknown,
	weather.SeverityMinor:    api.WeatherNoticeSeverityMinor,
	weather.SeverityModerate: api.WeatherNoticeSeverityModerate,
	weather.SeveritySevere:   api.WeatherNoticeSeveritySevere,
	weather.SeverityExtreme:  api.WeatherNoticeSeverityExtreme,
}

type handler struct {
	service *Service
}

// NewHandler returns the handler of the weather notice operations.
func NewHandler(service *Service) weathernoticeapi.StrictServerInterface {
	return handler{service: service}
}

func (h handler) ListWeatherNotices(ctx context.Context, request weathernoticeapi.ListWeatherNoticesRequestObject) (weathernoticeapi.ListWeatherNoticesResponseObject, error) {
	point := geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon}
	report, err := h.service.GetReport(ctx, point.Cell())
	if err != nil {
		return nil, err
	}
	response := weathernoticeapi.ListWeatherNotices200JSONResponse{
		Covered:      report.Covered,
		Notices:      []api.WeatherNotice{},
		Attributions: []api.Attribution{},
	}
	if report.Covered {
		response.Attributions = api.NewAttributions(h.service.provider.Source())
	}
	for _, notice := range report.Notices {
		response.Notices = append(response.Notices, api.WeatherNotice{
			ID:          notice.ID,
			Event:       notice.Event,
			Severity:    severityNames[notice.Severity],
			Headline:    api.OmitEmpty(notice.Headline),
			Description: notice.Description,
			Instruction: api.OmitEmpty(notice.Instruction),
			Sender:      notice.Sender,
			Start:       notice.Start,
			End:         notice.End,
		})
	}
	return response, nil
}
