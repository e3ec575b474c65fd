package app

import (
	"sunslate.app/server/internal/api/locationapi"
	"sunslate.app/server/internal/location"
	"sunslate.app/server/internal/router"
)

func (a *App) wireLocations() error {
	a.Locations = location.NewService(a.DB, a.Plans, a.Clock)
	router.Register(a.Router, locationapi.RegisterHandlersWithOptions, locationapi.NewStrictHandlerWithOptions, location.NewHandler(a.Locations))
	return nil
}
