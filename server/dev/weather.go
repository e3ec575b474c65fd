package main

import (
	"cmp"
	"context"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/provider"
)

// newWeatherFeature uses the fake for every weather provider whose address is not set, and adds
// POST /dev/weather, whose body is a fakeweather.Override, and POST /dev/kp, whose body is a
// fakeweather.KpOverride.
func newWeatherFeature(flags options) feature {
	if flags.usesLiveProviders {
		return feature{configure: configureLiveWeather}
	}
	var control fakeweather.Control
	return feature{
		configure: func(ctx context.Context, dependencies *app.Dependencies) (err error) {
			control.Provider = fakeweather.NewProvider(dependencies.Clock)
			control.BaseURL = startFakeProvider(ctx, control.Provider)
			dependencies.WeatherSources, err = newFakeWeatherSources(dependencies.Config, control.BaseURL)
			return err
		},
		addControls: func(routes gin.IRouter, application *app.App) {
			control.Cache = application.Cache
			routes.POST("/weather", newOverrideHandler(control.ApplyOverride))
			routes.POST("/kp", newOverrideHandler(control.ApplyKpOverride))
		},
	}
}

func newOverrideHandler[Override any](applyOverride func(context.Context, Override) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		var override Override
		if err := c.ShouldBindJSON(&override); err != nil {
			writeControlResult(c, err)
			return
		}
		writeControlResult(c, applyOverride(c.Request.Context(), override))
	}
}

func configureLiveWeather(_ context.Context, dependencies *app.Dependencies) (err error) {
	urls := &dependencies.Config.Weather
	if urls.ForecastURL == "" {
		urls.ForecastURL = "https://api.open-meteo.com"
		urls.SeasonalURL = cmp.Or(urls.SeasonalURL, "https://seasonal-api.open-meteo.com")
		urls.ArchiveURL = cmp.Or(urls.ArchiveURL, "https://archive-api.open-meteo.com")
	}
	urls.GeocodingURL = cmp.Or(urls.GeocodingURL, "https://geocoding-api.open-meteo.com")
	dependencies.WeatherSources, err = app.NewWeatherSources(dependencies.Config)
	return err
}

func newFakeWeatherSources(settings config.Config, fakeURL string) (app.WeatherSources, error) {
	urls := &settings.Weather
	for _, url := range []*config.BaseURL{&urls.ForecastURL, &urls.SeasonalURL, &urls.ArchiveURL, &urls.GeocodingURL, &urls.PhotonURL, &urls.NWSURL, &urls.SWPCURL} {
		*url = cmp.Or(*url, config.BaseURL(fakeURL))
	}
	sources, err := app.NewWeatherSources(settings)
	for _, source := range []*provider.Source{&sources.Forecast, &sources.Ensemble, &sources.Archive, &sources.Geocoding, &sources.Photon, &sources.NWS, &sources.SWPC} {
		if source.BaseURL == fakeURL {
			source.Attributions = sampleAttributions
		}
	}
	return sources, err
}
