package app

import (
	"sunslate.app/server/internal/api/auroraapi"
	"sunslate.app/server/internal/aurora"
	"sunslate.app/server/internal/provider/swpc"
	"sunslate.app/server/internal/router"
)

func (a *App) wireAurora() error {
	service := aurora.NewService(a.Cache, swpc.NewClient(a.WeatherSources.SWPC), a.Clock)
	router.Register(a.Router, auroraapi.RegisterHandlersWithOptions, auroraapi.NewStrictHandlerWithOptions, aurora.NewHandler(service, a.Plans))
	return nil
}
