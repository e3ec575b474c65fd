package app

import (
	"sunslate.app/server/internal/api/preferenceapi"
	"sunslate.app/server/internal/preference"
	"sunslate.app/server/internal/router"
)

func (a *App) wirePreferences() error {
	a.Preferences = preference.NewService(a.DB, a.Clock)
	router.Register(a.Router, preferenceapi.RegisterHandlersWithOptions, preferenceapi.NewStrictHandlerWithOptions, preference.NewHandler(a.Preferences))
	return nil
}
