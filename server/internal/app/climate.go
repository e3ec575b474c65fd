package app

import (
	"sunslate.app/server/internal/api/climateapi"
	"sunslate.app/server/internal/climate"
	"sunslate.app/server/internal/provider/openmeteo"
	"sunslate.app/server/internal/router"
)

func (a *App) wireClimate() error {
	service := climate.NewService(a.Cache, openmeteo.NewArchiveClient(a.WeatherSources.Archive), a.Clock)
	router.Register(a.Router, climateapi.RegisterHandlersWithOptions, climateapi.NewStrictHandlerWithOptions, climate.NewHandler(service, a.Plans))
	return nil
}
