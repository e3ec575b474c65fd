package app

import (
	"cmp"
	"errors"

	"sunslate.app/server/internal/api/forecastapi"
	"sunslate.app/server/internal/api/placeapi"
	"sunslate.app/server/internal/api/weathernoticeapi"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/forecast"
	"sunslate.app/server/internal/place"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/nws"
	"sunslate.app/server/internal/provider/openmeteo"
	"sunslate.app/server/internal/provider/photon"
	"sunslate.app/server/internal/provider/swpc"
	"sunslate.app/server/internal/router"
	"sunslate.app/server/internal/weathernotice"
)

// WeatherSources are the providers of forecasts, past weather, places, weather notices and Kp.
type WeatherSources struct {
	Forecast  provider.Source
	Ensemble  provider.Source
	Archive   provider.Source
	Geocoding provider.Source
	// Photon has no BaseURL when landmark search and position names are disabled.
	Photon provider.Source
	NWS    provider.Source
	SWPC   provider.Source
}

// NewWeatherSources returns the sources that settings name. Open-Meteo and Photon have no default
// address, because their public instances restrict commercial use.
func NewWeatherSources(settings config.Config) (WeatherSources, error) {
	urls := settings.Weather
	if urls.ForecastURL == "" || urls.GeocodingURL == "" {
		return WeatherSources{}, errors.New("OPEN_METEO_FORECAST_URL and OPEN_METEO_GEOCODING_URL must be set; see docs/data-sources.md")
	}
	return WeatherSources{
		Forecast: newSource(settings, urls.ForecastURL, openmeteo.ForecastAttributions),
		// One self-hosted instance serves all three APIs.
		Ensemble:  newSource(settings, cmp.Or(urls.SeasonalURL, urls.ForecastURL), openmeteo.EnsembleAttributions),
		Archive:   newSource(settings, cmp.Or(urls.ArchiveURL, urls.ForecastURL), openmeteo.ArchiveAttributions),
		Geocoding: newSource(settings, urls.GeocodingURL, openmeteo.GeocodingAttributions),
		Photon:    newSource(settings, urls.PhotonURL, photon.Attributions),
		NWS:       newSource(settings, cmp.Or(urls.NWSURL, nws.PublicURL), nws.Attributions),
		SWPC:      newSource(settings, cmp.Or(urls.SWPCURL, swpc.PublicURL), swpc.Attributions),
	}, nil
}

func (a *App) wireWeather() error {
	sources := a.WeatherSources
	// Time zones come from the forecast host too, so both share one client and its limits.
	forecastClient := openmeteo.NewClient(sources.Forecast)

	a.Forecasts = forecast.NewService(a.Cache, forecastClient, openmeteo.NewClient(sources.Ensemble))
	router.Register(a.Router, forecastapi.RegisterHandlersWithOptions, forecastapi.NewStrictHandlerWithOptions, forecast.NewHandler(a.Forecasts))

	geocoders := []place.Geocoder{openmeteo.NewClient(sources.Geocoding)}
	var reverseGeocoder place.ReverseGeocoder
	if sources.Photon.BaseURL != "" {
		photonClient := photon.NewClient(sources.Photon)
		geocoders, reverseGeocoder = append(geocoders, photonClient), photonClient
	}
	search := place.NewSearchService(a.Cache, forecastClient, geocoders...)
	positions := place.NewPositionService(a.Cache, forecastClient, reverseGeocoder)
	router.Register(a.Router, placeapi.RegisterHandlersWithOptions, placeapi.NewStrictHandlerWithOptions, place.NewHandler(search, positions))

	notices := weathernotice.NewService(a.Cache, nws.NewClient(sources.NWS), a.Clock)
	router.Register(a.Router, weathernoticeapi.RegisterHandlersWithOptions, weathernoticeapi.NewStrictHandlerWithOptions, weathernotice.NewHandler(notices))
	return nil
}
