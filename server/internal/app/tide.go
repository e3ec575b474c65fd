package app

import (
	"cmp"

	"sunslate.app/server/internal/api/tideapi"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/dfo"
	"sunslate.app/server/internal/provider/kartverket"
	"sunslate.app/server/internal/provider/noaa"
	"sunslate.app/server/internal/provider/openmeteo"
	"sunslate.app/server/internal/router"
	"sunslate.app/server/internal/tide"
)

// TideSources are the providers of official predictions and of the model estimate.
type TideSources struct {
	NOAA       provider.Source
	DFO        provider.Source
	Kartverket provider.Source
	Marine     provider.Source
}

// NewTideSources returns the sources that settings name.
func NewTideSources(settings config.Config) TideSources {
	urls := settings.Tide
	return TideSources{
		NOAA:       newSource(settings, cmp.Or(urls.NOAAURL, noaa.PublicURL), noaa.Attributions),
		DFO:        newSource(settings, cmp.Or(urls.DFOURL, dfo.PublicURL), dfo.Attributions),
		Kartverket: newSource(settings, cmp.Or(urls.KartverketURL, kartverket.PublicURL), kartverket.Attributions),
		Marine:     newSource(settings, cmp.Or(urls.MarineURL, settings.Weather.ForecastURL), openmeteo.MarineAttributions),
	}
}

func (a *App) wireTide() error {
	sources := a.TideSources
	service := tide.NewService(a.Cache, a.Clock, openmeteo.NewClient(sources.Marine),
		noaa.NewClient(sources.NOAA), dfo.NewClient(sources.DFO), kartverket.NewClient(sources.Kartverket))
	router.Register(a.Router, tideapi.RegisterHandlersWithOptions, tideapi.NewStrictHandlerWithOptions, tide.NewHandler(service, a.Plans))
	return nil
}
